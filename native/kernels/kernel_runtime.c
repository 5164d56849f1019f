#include "kernel_runtime.h"

#include <setjmp.h>
#include <stdio.h>
#include <stdlib.h>

// Generated at build time. It is included here so that no build system has to list a file that does not exist yet.
#include "kernels.inc"

const size_t kernel_memory_size = KERNEL_MEMORY_BYTES;

static _Thread_local sigjmp_buf trap_target;
static _Thread_local const char* trap_reason;

void wasm_rt_trap(const char* reason) {
    trap_reason = reason;
    siglongjmp(trap_target, 1);
}

/** AssemblyScript calls this for `throw` and for a failed assertion. */
void w2c_env_abort(struct w2c_env* environment, u32 message, u32 file, u32 line, u32 column) {
    wasm_rt_trap("it threw an error");
}

KernelInstance* kernel_create_instance(void) {
    KernelInstance* instance = calloc(1, sizeof(KernelInstance));
    if (instance) {
        // Start-up cannot trap: it takes no input, and the build has already run it.
        wasm2c_kernels_instantiate(instance, NULL);
    }
    return instance;
}

void kernel_destroy_instance(KernelInstance* instance) {
    free(instance);
}

uint8_t* kernel_get_memory(KernelInstance* instance) {
    return instance->w2c_memory.data;
}

const char* kernel_call(KernelInstance* instance, const KernelFunction* function, const double* arguments, double* result) {
    // Plain setjmp saves the signal mask on iOS and Android, which costs a system call.
    if (sigsetjmp(trap_target, 0)) {
        return trap_reason;
    }
    *result = function->invoke(instance, arguments);
    return NULL;
}

void kernel_format_error(const KernelFunction* function, const char* reason, char message[KERNEL_ERROR_CAPACITY]) {
    snprintf(message, KERNEL_ERROR_CAPACITY, "Kernel %s failed: %s.", function->name, reason);
}
