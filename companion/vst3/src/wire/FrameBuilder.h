#pragma once

#include <memory>

#include "wire/Session.h"
#include "wire/framing.h"

namespace cupola {

/// Where a run of samples starts, in the stream and in the host's session.
struct FrameStart {
    std::shared_ptr<const Session> session;
    std::int64_t sequence = 0;
    std::int64_t position = 0;
    bool isPlaying = false;

    bool operator==(const FrameStart&) const = default;
};

struct EncodedFrame {
    std::shared_ptr<const Session> session;
    std::int64_t sequence = 0;
    int sampleCount = 0;
    /// Shared by every receiver's send queue.
    std::shared_ptr<const Bytes> message;
};

/// Joins consecutive runs of samples into one audio message.
class FrameBuilder {
public:
    FrameBuilder(FrameStart start, std::size_t channelCount);

    int getSampleCount() const { return sampleCount_; }

    /// Whether a run at `next` continues this frame with no jump, gap or change of session, and fits in it.
    bool canAppend(const FrameStart& next, int sampleCount) const;

    /// `channels` has one pointer for each channel of the session. A null pointer is silence.
    void appendSamples(std::span<const float* const> channels, int sampleCount);

    EncodedFrame encodeFrame() const;

private:
    struct Channel {
        Bytes pcm;
        bool hasSignal = false;
        bool isClipped = false;

        void appendSamples(const float* samples, int sampleCount);
    };

    FrameStart start_;
    std::vector<Channel> channels_;
    int sampleCount_ = 0;
};

}
