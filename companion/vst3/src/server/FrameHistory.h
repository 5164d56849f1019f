#pragma once

#include <deque>

#include "wire/FrameBuilder.h"

namespace cupola {

/// The most recent frames of a stream, which each receiver reads at its own pace.
class FrameHistory {
public:
    void addFrame(EncodedFrame frame);

    /// Returns the oldest frame that starts at or after `sequence`, or null.
    const EncodedFrame* findFrame(std::int64_t sequence) const;

    std::int64_t getEndSequence() const { return frames_.empty() ? 0 : frames_.back().sequence + frames_.back().sampleCount; }

private:
    std::deque<EncodedFrame> frames_;
    std::int64_t sampleCount_ = 0;
    std::size_t byteCount_ = 0;
};

}
