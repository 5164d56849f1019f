#include "publish/Aligner.h"

#include "wire/limits.h"

namespace cupola {

void Aligner::setStems(const std::vector<std::shared_ptr<Tap>>& taps) {
    std::vector<StemQueue> stems;
    stems.reserve(taps.size());
    for (const std::shared_ptr<Tap>& tap : taps) {
        const auto existing = std::ranges::find(stems_, tap, &StemQueue::getTap);
        stems.push_back(existing != stems_.end() ? std::move(*existing) : StemQueue(tap));
    }
    stems_ = std::move(stems);
}

std::optional<AlignedSpan> Aligner::readSpan() {
    while (true) {
        if (!leadSlice_.block || leadSlice_.getSampleCount() == 0) {
            leadSlice_ = {lead_->ring.popBlock()};
        }
        const std::optional<std::vector<StemMatch>> matches = leadSlice_.block ? matchStems() : std::nullopt;
        if (!matches) {
            return std::nullopt;
        }
        AlignedSpan span = consumeSpan(*matches);
        if (std::ranges::count(*matches, StemMatch::Kind::lost, &StemMatch::kind) == 0) {
            return span;
        }
    }
}

void Aligner::handleIdleLead() {
    std::ranges::for_each(stems_, &StemQueue::handleIdleLead);
}

std::optional<std::vector<StemMatch>> Aligner::matchStems() {
    const bool canWait = leadSlice_.block->sequence >= flushSequence_;
    std::vector<StemMatch> matches;
    for (StemQueue& stem : stems_) {
        matches.push_back(stem.findMatch(leadSlice_, lead_->ring, canWait));
    }
    if (std::ranges::count(matches, StemMatch::Kind::pending, &StemMatch::kind) > 0) {
        return std::nullopt;
    }
    return matches;
}

AlignedSpan Aligner::consumeSpan(const std::vector<StemMatch>& matches) {
    AlignedSpan span{std::min(leadSlice_.getSampleCount(), MAX_FRAME_SAMPLES), {leadSlice_}};
    for (const StemMatch& match : matches) {
        span.sampleCount = std::min(span.sampleCount, match.sampleCount);
        span.slices.push_back(match.slice);
    }
    for (std::size_t index = 0; index < stems_.size(); ++index) {
        if (matches[index].kind == StemMatch::Kind::audio) {
            stems_[index].consumeSamples(span.sampleCount);
        }
    }
    leadSlice_.offset += span.sampleCount;
    return span;
}

}
