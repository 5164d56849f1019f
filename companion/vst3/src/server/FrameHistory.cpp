#include "server/FrameHistory.h"

namespace cupola {

namespace {

constexpr int HISTORY_SECONDS = 10;
constexpr std::size_t MAX_HISTORY_BYTES = 256 << 20;

}

void FrameHistory::addFrame(EncodedFrame frame) {
    const std::int64_t maxSampleCount = HISTORY_SECONDS * frame.session->sampleRate;
    sampleCount_ += frame.sampleCount;
    byteCount_ += frame.message->size();
    frames_.push_back(std::move(frame));

    while (sampleCount_ > maxSampleCount || byteCount_ > MAX_HISTORY_BYTES) {
        sampleCount_ -= frames_.front().sampleCount;
        byteCount_ -= frames_.front().message->size();
        frames_.pop_front();
    }
}

const EncodedFrame* FrameHistory::findFrame(std::int64_t sequence) const {
    const auto frame = std::ranges::lower_bound(frames_, sequence, {}, &EncodedFrame::sequence);
    return frame == frames_.end() ? nullptr : &*frame;
}

}
