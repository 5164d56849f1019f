#include "NativeKernels.h"

#include <algorithm>

#include "kernel_runtime.h"

namespace facebook::react {
namespace {

/** Owns an instance. The ArrayBuffer and every bound function share it, so it lives as long as any of them. */
class KernelMemory : public jsi::MutableBuffer {
public:
    KernelInstance* getInstance() const {
        return instance_.get();
    }

    size_t size() const override {
        return kernel_memory_size;
    }

    uint8_t* data() override {
        return kernel_get_memory(getInstance());
    }

private:
    std::unique_ptr<KernelInstance, decltype(&kernel_destroy_instance)> instance_{kernel_create_instance(), kernel_destroy_instance};
};

[[noreturn]] void throwKernelError(jsi::Runtime& runtime, const KernelFunction* function, const char* reason) {
    char message[KERNEL_ERROR_CAPACITY];
    kernel_format_error(function, reason, message);
    throw jsi::JSError(runtime, message);
}

jsi::Function bindFunction(jsi::Runtime& runtime, std::shared_ptr<KernelMemory> memory, const KernelFunction* function) {
    auto callKernel = [memory, function](jsi::Runtime& caller, const jsi::Value&, const jsi::Value* values, size_t valueCount) {
        double arguments[KERNEL_MAX_PARAMETERS];
        for (size_t index = 0; index < function->parameter_count; index++) {
            if (index >= valueCount || !values[index].isNumber()) {
                throwKernelError(caller, function, KERNEL_ARGUMENT_ERROR);
            }
            arguments[index] = values[index].getNumber();
        }

        double result = 0;
        if (const char* trap = kernel_call(memory->getInstance(), function, arguments, &result)) {
            throwKernelError(caller, function, trap);
        }
        return function->has_result ? jsi::Value(result) : jsi::Value::undefined();
    };
    auto name = jsi::PropNameID::forAscii(runtime, function->name);
    return jsi::Function::createFromHostFunction(runtime, name, function->parameter_count, callKernel);
}

} // namespace

NativeKernels::NativeKernels(std::shared_ptr<CallInvoker> jsInvoker) : NativeKernelsCxxSpec(std::move(jsInvoker)) {}

jsi::Object NativeKernels::createInstance(jsi::Runtime& runtime) {
    auto memory = std::make_shared<KernelMemory>();
    if (!memory->getInstance()) {
        throw jsi::JSError(runtime, KERNEL_ALLOCATION_ERROR);
    }

    jsi::Object functions(runtime);
    for (size_t index = 0; index < kernel_function_count; index++) {
        const KernelFunction* function = &kernel_functions[index];
        functions.setProperty(runtime, function->name, bindFunction(runtime, memory, function));
    }

    jsi::Object instance(runtime);
    instance.setProperty(runtime, "memory", jsi::ArrayBuffer(runtime, memory));
    instance.setProperty(runtime, "arrayTable", jsi::String::createFromAscii(runtime, kernel_array_table));
    instance.setProperty(runtime, "functions", functions);
    return instance;
}

void NativeKernels::copyText(jsi::Runtime& runtime, jsi::String text, jsi::ArrayBuffer target, int32_t byteOffset, int32_t maxLength) {
    if (byteOffset < 0 || maxLength < 0 || static_cast<size_t>(byteOffset) + static_cast<size_t>(maxLength) > target.size(runtime)) {
        throw jsi::JSError(runtime, "copyText: byteOffset and maxLength must lie within target.");
    }

    uint8_t* output = target.data(runtime) + byteOffset;
    uint8_t* const outputEnd = output + maxLength;
    // The engine passes its own storage, in one or more segments of 8-bit or 16-bit characters.
    auto appendSegment = [&](bool isAscii, const void* characters, size_t length) {
        size_t count = std::min(length, static_cast<size_t>(outputEnd - output));
        output = isAscii ? std::copy_n(static_cast<const uint8_t*>(characters), count, output)
                         : std::copy_n(static_cast<const char16_t*>(characters), count, output);
    };
    text.getStringData(runtime, appendSegment);
}

} // namespace facebook::react
