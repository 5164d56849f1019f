#pragma once

#include <atomic>
#include <map>

#include "hostObjects.h"

namespace cupola::test {

/// What every call to process() is checked for.
struct ProcessChecks {
    std::atomic<int> blockCount = 0;
    std::atomic<int> alteredBlockCount = 0;
    std::atomic<int> forbiddenCallCount = 0;
};

/// One plug-in instance on a track that plays a test signal. The fields of `options` are listed in support/TestHost.ts.
class Instance {
public:
    Instance(v3_plugin_factory** factory, HostApplication& application, ProcessChecks& checks, const Json& options);
    ~Instance();

    // The host's main thread may call these during processing.
    void setTrackInfo(const Json& attributes);
    std::string saveState();
    bool loadState(const std::string& state);
    v3_param_id findParameter(const std::string& title);
    double editParameter(v3_param_id id, const std::string& text);

    // These must not overlap each other.
    void setActive(bool isActive);
    void setArrangement(v3_speaker_arrangement arrangement);
    void flushParameter(v3_param_id id, double normalised);
    Json describeParameter(v3_param_id id);
    void processCycle(v3_process_context context, int sampleCount, v3_process_mode mode);

private:
    template <typename Sample>
    void processBlock(v3_process_context& context, int sampleCount, v3_process_mode mode);
    double getInputSample(int channel, std::int64_t time) const;
    void callProcess(v3_process_data& data);

    v3_component** component_ = nullptr;
    v3_audio_processor** processor_ = nullptr;
    v3_edit_controller** controller_ = nullptr;
    InfoListenerMethods** infoListener_ = nullptr;
    ProcessChecks& checks_;

    int firstChannel_;
    int prefetchSampleCount_;
    int maxBlockSize_;
    bool isDoublePrecision_;
    std::vector<double> repeatedSamples_;
    int channelCount_ = 0;
    bool isActive_ = false;
    /// What a generic panel would show: the latest edit, or the latest value that process() reported.
    std::map<v3_param_id, double> displayedValues_;
};

}
