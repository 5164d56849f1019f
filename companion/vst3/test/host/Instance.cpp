#include "Instance.h"

#include <bit>
#include <cstring>

#include "realtimeGuard.h"

namespace cupola::test {

namespace {

void requireSuccess(v3_result result, const std::string& callName) {
    if (result != V3_OK) {
        throw std::runtime_error(callName + " returned " + std::to_string(result) + ".");
    }
}

}

Instance::Instance(v3_plugin_factory** factory, HostApplication& application, ProcessChecks& checks, const Json& options)
    : checks_(checks),
      firstChannel_(options.value("firstChannel", 0)),
      prefetchSampleCount_(options.value("prefetchSampleCount", 0)),
      maxBlockSize_(options.value("maxBlockSize", 8192)),
      isDoublePrecision_(options.value("isDoublePrecision", false)) {
    for (const std::string& text : options.value("repeatedSamples", std::vector<std::string>())) {
        repeatedSamples_.push_back(std::stod(text));
    }
    v3_class_info info;
    requireSuccess(v3_cpp_obj(factory)->get_class_info(factory, 0, &info), "get_class_info");
    void* component = nullptr;
    requireSuccess(v3_cpp_obj(factory)->create_instance(factory, info.class_id, v3_component_iid, &component), "create_instance");
    component_ = static_cast<v3_component**>(component);
    requireSuccess(v3_cpp_obj_initialize(component_, reinterpret_cast<v3_funknown**>(application.getInterface())), "initialize");
    requireSuccess(v3_cpp_obj_query_interface(component_, v3_audio_processor_iid, &processor_), "query_interface");
    requireSuccess(v3_cpp_obj_query_interface(component_, v3_edit_controller_iid, &controller_), "query_interface");
    requireSuccess(v3_cpp_obj_query_interface(controller_, INFO_LISTENER_IID, &infoListener_), "query_interface");

    v3_process_setup setup{V3_REALTIME, isDoublePrecision_ ? V3_SAMPLE_64 : V3_SAMPLE_32, maxBlockSize_, options.value("sampleRate", 48e3)};
    requireSuccess(v3_cpp_obj(processor_)->setup_processing(processor_, &setup), "setup_processing");
}

Instance::~Instance() {
    setActive(false);
    v3_cpp_obj_terminate(component_);
    v3_cpp_obj_unref(infoListener_);
    v3_cpp_obj_unref(controller_);
    v3_cpp_obj_unref(processor_);
    v3_cpp_obj_unref(component_);
}

void Instance::setTrackInfo(const Json& attributes) {
    AttributeList list;
    list.attributes = attributes;
    v3_cpp_obj(infoListener_)->set_channel_context_infos(infoListener_, list.getInterface());
}

std::string Instance::saveState() {
    MemoryStream stream;
    requireSuccess(v3_cpp_obj(component_)->get_state(component_, stream.getInterface()), "get_state");
    return stream.bytes;
}

bool Instance::loadState(const std::string& state) {
    MemoryStream stream;
    stream.bytes = state;
    return v3_cpp_obj(component_)->set_state(component_, stream.getInterface()) == V3_OK;
}

v3_param_id Instance::findParameter(const std::string& title) {
    for (int index = 0; index < v3_cpp_obj(controller_)->get_parameter_count(controller_); ++index) {
        v3_param_info info;
        v3_cpp_obj(controller_)->get_parameter_info(controller_, index, &info);
        if (readHostString(info.title) == title) {
            return info.param_id;
        }
    }
    throw std::runtime_error("No parameter has the title " + title + ".");
}

double Instance::editParameter(v3_param_id id, const std::string& text) {
    v3_str_128 input;
    writeHostString(text, input);
    double normalised = 0;
    requireSuccess(v3_cpp_obj(controller_)->get_parameter_value_for_string(controller_, id, input, &normalised), "Parsing " + text);
    v3_cpp_obj(controller_)->set_parameter_normalised(controller_, id, normalised);
    return normalised;
}

void Instance::setActive(bool isActive) {
    v3_cpp_obj(component_)->set_active(component_, isActive);
    isActive_ = isActive;
}

void Instance::setArrangement(v3_speaker_arrangement arrangement) {
    requireSuccess(v3_cpp_obj(processor_)->set_bus_arrangements(processor_, &arrangement, 1, &arrangement, 1), "set_bus_arrangements");
    channelCount_ = std::popcount(arrangement);
}

void Instance::flushParameter(v3_param_id id, double normalised) {
    ParameterChanges changes;
    changes.addQueue(id).value = normalised;
    displayedValues_[id] = normalised;
    v3_process_data data{};
    data.input_params = changes.getInterface();
    callProcess(data);
}

Json Instance::describeParameter(v3_param_id id) {
    v3_edit_controller* controller = v3_cpp_obj(controller_);
    const double normalised = displayedValues_.contains(id) ? displayedValues_[id] : controller->get_parameter_normalised(controller_, id);
    v3_str_128 text;
    controller->get_parameter_string_for_value(controller_, id, normalised, text);
    return {{"text", readHostString(text)}, {"plainValue", controller->normalised_parameter_to_plain(controller_, id, normalised)}};
}

void Instance::processCycle(v3_process_context context, int sampleCount, v3_process_mode mode) {
    const bool isPlaying = (context.state & V3_PROCESS_CTX_PLAYING) != 0;
    context.project_time_in_samples += isPlaying ? prefetchSampleCount_ : 0;
    for (int offset = 0; isActive_ && offset < sampleCount; offset += maxBlockSize_) {
        const int blockSize = std::min(maxBlockSize_, sampleCount - offset);
        if (isDoublePrecision_) {
            processBlock<double>(context, blockSize, mode);
        } else {
            processBlock<float>(context, blockSize, mode);
        }
        context.project_time_in_samples += isPlaying ? blockSize : 0;
        context.continuous_time_in_samples += blockSize;
    }
}

template <typename Sample>
void Instance::processBlock(v3_process_context& context, int sampleCount, v3_process_mode mode) {
    const bool isPlaying = (context.state & V3_PROCESS_CTX_PLAYING) != 0;
    const std::int64_t startTime = isPlaying ? context.project_time_in_samples : context.continuous_time_in_samples;
    std::vector<Sample> input(channelCount_ * sampleCount);
    std::vector<Sample> output(input.size(), 1);
    std::vector<Sample*> inputChannels;
    std::vector<Sample*> outputChannels;
    for (int channel = 0; channel < channelCount_; ++channel) {
        inputChannels.push_back(&input[channel * sampleCount]);
        outputChannels.push_back(&output[channel * sampleCount]);
        for (int offset = 0; offset < sampleCount; ++offset) {
            inputChannels.back()[offset] = static_cast<Sample>(getInputSample(channel, startTime + offset));
        }
    }
    const std::vector<Sample> expectedOutput = input;

    // The two sample sizes share a union.
    v3_audio_bus_buffers inputBus{channelCount_, 0, {reinterpret_cast<float**>(inputChannels.data())}};
    v3_audio_bus_buffers outputBus{channelCount_, 0, {reinterpret_cast<float**>(outputChannels.data())}};
    const int sampleSize = isDoublePrecision_ ? V3_SAMPLE_64 : V3_SAMPLE_32;
    v3_process_data data{mode, sampleSize, sampleCount, 1, 1, &inputBus, &outputBus, nullptr, nullptr, nullptr, nullptr, &context};
    callProcess(data);

    ++checks_.blockCount;
    if (std::memcmp(output.data(), expectedOutput.data(), output.size() * sizeof(Sample)) != 0) {
        ++checks_.alteredBlockCount;
    }
}

/// By default, the ramp of test/protocol/programme.ts.
double Instance::getInputSample(int channel, std::int64_t time) const {
    if (!repeatedSamples_.empty()) {
        return repeatedSamples_[time % repeatedSamples_.size()];
    }
    return static_cast<double>((time % 48000 * 173 + (firstChannel_ + channel) * 1000003) % 16777216 - 8388608) / 8388608;
}

void Instance::callProcess(v3_process_data& data) {
    ParameterChanges outputChanges;
    data.output_params = outputChanges.getInterface();
    checks_.forbiddenCallCount += countForbiddenCalls([&] { v3_cpp_obj(processor_)->process(processor_, &data); });
    for (int index = 0; index < outputChanges.queueCount; ++index) {
        displayedValues_[outputChanges.queues[index].id] = outputChanges.queues[index].value;
    }
}

}
