#include "vst3/Processor.h"

#include <bit>
#include <cstring>

#include "vst3/transport.h"
#include "wire/limits.h"

namespace cupola {

namespace {

/// To flush a plug-in, Ardour switches it to all 16 channels and "plays" silence through it, whatever the transport does.
constexpr Arrangement FLUSH_ARRANGEMENT = 0xffff;

template <typename Sample>
bool isSilent(const Sample* const* channels, int channelCount, int sampleCount) {
    return std::all_of(channels, channels + channelCount, [&](const Sample* samples) {
        return std::count(samples, samples + sampleCount, 0) == sampleCount;
    });
}

/// Copies bytes, so that every bit pattern survives.
template <typename Sample>
void passThrough(const v3_process_data& data, const Sample* const* inputs, Sample* const* outputs) {
    for (int channel = 0; channel < data.outputs->num_channels; ++channel) {
        if (channel >= data.inputs->num_channels) {
            std::fill_n(outputs[channel], data.nframes, Sample{0});
        } else if (outputs[channel] != inputs[channel]) {
            std::memcpy(outputs[channel], inputs[channel], data.nframes * sizeof(Sample));
        }
    }
    data.outputs->channel_silence_bitset = data.inputs->channel_silence_bitset;
}

bool addOutputChange(v3_param_changes** changes, ParameterId parameterId, double normalised) {
    auto id = static_cast<v3_param_id>(parameterId);
    std::int32_t index = 0;
    v3_param_value_queue** queue = changes != nullptr ? v3_cpp_obj(changes)->add_param_data(changes, &id, &index) : nullptr;
    return queue != nullptr && v3_cpp_obj(queue)->add_point(queue, 0, normalised, &index) == V3_OK;
}

/// A host leaves out the buffers when it only delivers parameter changes, or has deactivated the bus.
bool hasBuffers(int busCount, const v3_audio_bus_buffers* bus) {
    return busCount > 0 && bus->num_channels > 0 && bus->channel_buffers_32 != nullptr && bus->channel_buffers_32[0] != nullptr;
}

}

Processor::Processor(Tap& tap) : tap_(tap) {
    // The first call builds the table, and must not be left to the audio thread.
    getParameters();
}

void Processor::setArrangement(Arrangement arrangement) {
    arrangement_ = arrangement;
    if (arrangement != FLUSH_ARRANGEMENT) {
        tap_.arrangement = arrangement;
    }
}

void Processor::processBlock(const v3_process_data& data) {
    applyParameterChanges(data);
    reportStatus(data.output_params);
    if (data.nframes <= 0 || !hasBuffers(data.num_input_buses, data.inputs) || !hasBuffers(data.num_output_buses, data.outputs)) {
        return;
    }
    if (data.symbolic_sample_size == V3_SAMPLE_64) {
        captureBlock(data, data.inputs->channel_buffers_64);
        passThrough(data, data.inputs->channel_buffers_64, data.outputs->channel_buffers_64);
    } else {
        captureBlock(data, data.inputs->channel_buffers_32);
        passThrough(data, data.inputs->channel_buffers_32, data.outputs->channel_buffers_32);
    }
}

template <typename Sample>
void Processor::captureBlock(const v3_process_data& data, const Sample* const* inputs) {
    BlockInfo info = readTransport(data.ctx);
    info.arrangement = arrangement_;
    info.channelCount = std::min({std::popcount(info.arrangement), data.inputs->num_channels, MAX_SOURCE_CHANNELS});
    info.sampleCount = data.nframes;
    info.sampleRate = tap_.sampleRate;

    if (info.arrangement == FLUSH_ARRANGEMENT) {
        const bool wasNarrower = std::popcount(tap_.arrangement.load()) < info.channelCount;
        if (wasNarrower && isSilent(inputs, info.channelCount, info.sampleCount)) {
            return;
        }
        tap_.arrangement = info.arrangement;
    }
    tap_.ring.pushBlock(info, inputs);
}

void Processor::applyParameterChanges(const v3_process_data& data) {
    v3_param_changes** changes = data.input_params;
    const int queueCount = changes != nullptr ? v3_cpp_obj(changes)->get_param_count(changes) : 0;
    const bool isRestoring = isRestoring_.exchange(false);
    for (int queueIndex = 0; queueIndex < queueCount; ++queueIndex) {
        if (v3_param_value_queue** queue = v3_cpp_obj(changes)->get_param_data(changes, queueIndex)) {
            applyParameterQueue(queue, data.output_params, isRestoring);
        }
    }
}

void Processor::applyParameterQueue(v3_param_value_queue** queue, v3_param_changes** outputChanges, bool isRestoring) {
    const Parameter* parameter = findParameter(v3_cpp_obj(queue)->get_param_id(queue));
    if (parameter == nullptr) {
        return;
    }
    for (int pointIndex = 0; pointIndex < v3_cpp_obj(queue)->get_point_count(queue); ++pointIndex) {
        std::int32_t sampleOffset = 0;
        double normalised = 0;
        v3_cpp_obj(queue)->get_point(queue, pointIndex, &sampleOffset, &normalised);
        const int choiceIndex = parameter->toIndex(normalised);

        if (parameter->kind == ParameterKind::setting) {
            tap_.settings.setIndex(parameter->id, choiceIndex);
        } else if (parameter->kind == ParameterKind::action && choiceIndex != 0) {
            auto& isRequested = parameter->id == ParameterId::allowTablet ? tap_.isAllowRequested : tap_.isForgetRequested;
            isRequested = !isRestoring;
            addOutputChange(outputChanges, parameter->id, 0);
        }
    }
}

void Processor::reportStatus(v3_param_changes** outputChanges) {
    const double value = getParameter(ParameterId::status).toNormalised(tap_.status.getPlainValue());
    if (value != reportedStatusValue_ && addOutputChange(outputChanges, ParameterId::status, value)) {
        reportedStatusValue_ = value;
    }
}

}
