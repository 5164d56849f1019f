// Exposes the compiled kernels to Node, as native/kernels/NativeKernels.cpp exposes them to Hermes.
#include <node_api.h>
#include <stdlib.h>

#include "kernel_runtime.h"

typedef struct {
    KernelInstance* instance;
    const KernelFunction* function;
} BoundFunction;

static napi_value throw_kernel_error(napi_env env, const KernelFunction* function, const char* reason) {
    char message[KERNEL_ERROR_CAPACITY];
    kernel_format_error(function, reason, message);
    napi_throw_error(env, NULL, message);
    return NULL;
}

static napi_value call_function(napi_env env, napi_callback_info info) {
    napi_value values[KERNEL_MAX_PARAMETERS];
    size_t value_count = KERNEL_MAX_PARAMETERS;
    BoundFunction* bound;
    napi_get_cb_info(env, info, &value_count, values, NULL, (void**)&bound);

    double arguments[KERNEL_MAX_PARAMETERS];
    for (size_t index = 0; index < bound->function->parameter_count; index++) {
        if (napi_get_value_double(env, values[index], &arguments[index]) != napi_ok) {
            return throw_kernel_error(env, bound->function, KERNEL_ARGUMENT_ERROR);
        }
    }

    double number;
    const char* trap = kernel_call(bound->instance, bound->function, arguments, &number);
    if (trap) {
        return throw_kernel_error(env, bound->function, trap);
    }
    napi_value result = NULL;
    if (bound->function->has_result) {
        napi_create_double(env, number, &result);
    }
    return result;
}

// An instance lives until the process exits.
static napi_value create_instance(napi_env env, napi_callback_info info) {
    KernelInstance* instance = kernel_create_instance();
    BoundFunction* bound = calloc(kernel_function_count, sizeof(BoundFunction));
    if (!instance || !bound) {
        napi_throw_error(env, NULL, KERNEL_ALLOCATION_ERROR);
        return NULL;
    }

    napi_value result, memory, array_table, functions;
    napi_create_external_arraybuffer(env, kernel_get_memory(instance), kernel_memory_size, NULL, NULL, &memory);
    napi_create_string_utf8(env, kernel_array_table, NAPI_AUTO_LENGTH, &array_table);
    napi_create_object(env, &functions);
    for (size_t index = 0; index < kernel_function_count; index++) {
        const char* name = kernel_functions[index].name;
        bound[index] = (BoundFunction){instance, &kernel_functions[index]};
        napi_value function;
        napi_create_function(env, name, NAPI_AUTO_LENGTH, call_function, &bound[index], &function);
        napi_set_named_property(env, functions, name, function);
    }

    napi_create_object(env, &result);
    napi_set_named_property(env, result, "memory", memory);
    napi_set_named_property(env, result, "arrayTable", array_table);
    napi_set_named_property(env, result, "functions", functions);
    return result;
}

NAPI_MODULE_INIT() {
    napi_value function;
    napi_create_function(env, "createInstance", NAPI_AUTO_LENGTH, create_instance, NULL, &function);
    napi_set_named_property(env, exports, "createInstance", function);
    return exports;
}
