#pragma once

#include <CupolaSpecsJSI.h>

#include <memory>

namespace facebook::react {

/** Exposes the compiled kernels to JavaScript. native/specs/NativeKernels.ts documents the methods. */
class NativeKernels : public NativeKernelsCxxSpec<NativeKernels> {
public:
    explicit NativeKernels(std::shared_ptr<CallInvoker> jsInvoker);

    jsi::Object createInstance(jsi::Runtime& runtime);
    void copyText(jsi::Runtime& runtime, jsi::String text, jsi::ArrayBuffer target, int32_t byteOffset, int32_t maxLength);
};

} // namespace facebook::react
