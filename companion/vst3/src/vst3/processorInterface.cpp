// IAudioProcessor and its two extensions.
#include <bit>
#include <cmath>

#include "vst3/Plugin.h"

namespace cupola {

namespace {

/// Keeps a host from suspending the plug-in while its track is silent.
constexpr std::uint32_t INFINITE_TAIL = 0xffff'ffff;

constexpr std::uint32_t NEVER_PREFETCHABLE = 0;

/// Any arrangement is accepted if it is the same on both buses. Otherwise the narrower one is offered for both.
v3_result V3_API setBusArrangements(void* self, Arrangement* inputs, int inputCount, Arrangement* outputs, int outputCount) {
    if (inputCount != 1 || outputCount != 1) {
        return V3_FALSE;
    }
    Plugin::fromInterface(self).getProcessor().setArrangement(std::popcount(*inputs) <= std::popcount(*outputs) ? *inputs : *outputs);
    return *inputs == *outputs ? V3_TRUE : V3_FALSE;
}

v3_result V3_API getBusArrangement(void* self, std::int32_t, std::int32_t busIndex, Arrangement* arrangement) {
    if (busIndex != 0) {
        return V3_INVALID_ARG;
    }
    *arrangement = Plugin::fromInterface(self).getProcessor().getArrangement();
    return V3_OK;
}

v3_result V3_API setUpProcessing(void* self, v3_process_setup* setup) {
    getTap(self).sampleRate = static_cast<int>(std::lround(setup->sample_rate));
    return V3_OK;
}

v3_result V3_API processBlock(void* self, v3_process_data* data) {
    Plugin::fromInterface(self).getProcessor().processBlock(*data);
    return V3_OK;
}

v3_result V3_API getPrefetchableSupport(void*, std::uint32_t* support) {
    *support = NEVER_PREFETCHABLE;
    return V3_OK;
}

}

const Vtable<v3_audio_processor> PROCESSOR_VTABLE{
    PLUGIN_UNKNOWN,
    {
        .set_bus_arrangements = setBusArrangements,
        .get_bus_arrangement = getBusArrangement,
        .can_process_sample_size = returnConstant<V3_TRUE>,
        .get_latency_samples = returnConstant<0>,
        .setup_processing = setUpProcessing,
        .set_processing = returnConstant<V3_OK>,
        .process = processBlock,
        .get_tail_samples = returnConstant<INFINITE_TAIL>,
    },
};

const Vtable<v3_process_context_requirements> CONTEXT_REQUIREMENTS_VTABLE{
    PLUGIN_UNKNOWN,
    {.get_process_context_requirements = returnConstant<V3_PROCESS_CTX_NEED_CONTINUOUS_TIME | V3_PROCESS_CTX_NEED_FRAME_RATE |
                                                        V3_PROCESS_CTX_NEED_TRANSPORT_STATE>},
};

const Vtable<PrefetchMethods> PREFETCH_VTABLE{PLUGIN_UNKNOWN, {.get_prefetchable_support = getPrefetchableSupport}};

}
