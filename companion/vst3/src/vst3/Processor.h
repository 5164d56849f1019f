#pragma once

#include "capture/Tap.h"
#include "vst3/abi.h"

namespace cupola {

/// The audio thread's work: pass the audio through, and copy it to the tap. No method locks, allocates or makes a system call.
class Processor {
public:
    explicit Processor(Tap& tap);

    Arrangement getArrangement() const { return arrangement_; }
    void setArrangement(Arrangement arrangement);

    /// Some hosts resend each saved parameter value in the first block after loading a session. That is no button press.
    void ignoreRestoredActions() { isRestoring_ = true; }

    void processBlock(const v3_process_data& data);

private:
    template <typename Sample>
    void captureBlock(const v3_process_data& data, const Sample* const* inputs);

    void applyParameterChanges(const v3_process_data& data);
    void applyParameterQueue(v3_param_value_queue** queue, v3_param_changes** outputChanges, bool isRestoring);
    void reportStatus(v3_param_changes** outputChanges);

    Tap& tap_;
    std::atomic<Arrangement> arrangement_ = DEFAULT_ARRANGEMENT;
    std::atomic<bool> isRestoring_ = false;
    double reportedStatusValue_ = 0;
};

}
