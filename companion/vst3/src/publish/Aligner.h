#pragma once

#include "publish/StemQueue.h"

namespace cupola {

/// The same stretch of time in every track.
struct AlignedSpan {
    int sampleCount = 0;
    /// One for each track, the lead first. A stem that is silent or absent has a null block.
    std::vector<Slice> slices;
};

/// Cuts the blocks of a lead track and its stems into sample-aligned spans.
class Aligner {
public:
    explicit Aligner(std::shared_ptr<Tap> lead) : lead_(std::move(lead)) {}

    /// A stem that was also in the previous list keeps its queued audio.
    void setStems(const std::vector<std::shared_ptr<Tap>>& taps);

    bool isStemPresent(std::size_t stemIndex) const { return stems_[stemIndex].isPresent(); }

    /// Returns nothing when the lead has no more audio, or while a stem is late.
    /// A stretch that any track has lost is skipped, which shows in the sequence of the lead's block.
    std::optional<AlignedSpan> readSpan();

    /// Stops waiting for late stems in the lead's audio before `sequence`.
    void flushUntil(std::int64_t sequence) { flushSequence_ = sequence; }

    void handleIdleLead();

private:
    std::optional<std::vector<StemMatch>> matchStems();
    AlignedSpan consumeSpan(const std::vector<StemMatch>& matches);

    std::shared_ptr<Tap> lead_;
    Slice leadSlice_;
    std::int64_t flushSequence_ = 0;
    std::vector<StemQueue> stems_;
};

}
