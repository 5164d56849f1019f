#include "publish/StemQueue.h"

#include <utility>

namespace cupola {

namespace {

/// How far a stem may run ahead of the lead track.
constexpr int MAX_QUEUED_SECONDS = 3;

/// How far a stem may run behind the lead track.
constexpr double TOLERANCE_SECONDS = 0.5;

/// Samples from the start of `from` to the start of `to`, if both are on the same clock.
std::optional<std::int64_t> getDistance(const Slice& from, const Slice& to) {
    if (from.block->isPlaying != to.block->isPlaying || !from.getTime() || !to.getTime()) {
        return std::nullopt;
    }
    return *to.getTime() - *from.getTime();
}

}

std::optional<std::int64_t> Slice::getTime() const {
    const std::optional<std::int64_t> blockTime = block->isPlaying ? block->position : block->continuousTime;
    return blockTime ? std::optional(*blockTime + offset) : std::nullopt;
}

StemQueue::StemQueue(std::shared_ptr<Tap> tap) : tap_(std::move(tap)), seenLostBlockCount_(tap_->ring.getLostBlockCount()) {}

StemMatch StemQueue::findMatch(const Slice& lead, const BlockRing& leadRing, bool canWait) {
    const int tolerance = static_cast<int>(TOLERANCE_SECONDS * lead.block->sampleRate);
    // Read before the stem's ring, so that a stem is never judged late for blocks that arrived during this call.
    const std::int64_t leadEndSequence = leadRing.getEndSequence();
    const std::int64_t leadBacklog = leadEndSequence - (lead.block->sequence + lead.block->sampleCount);

    const std::optional<std::int64_t> distanceToAudio = seekAudio(lead, lead.getSampleCount() + leadBacklog + tolerance);
    if (distanceToAudio == 0) {
        isPresent_ = true;
        return {StemMatch::Kind::audio, slices_.front().getSampleCount(), slices_.front()};
    }

    observeRing(leadRing, tolerance);
    const bool hasPassedLead = distanceToAudio || findSearchEnd(lead) != slices_.end() || getQueuedSampleCount() > tolerance;
    const bool isRunning = tap_->isActive && leadEndSequence < waitDeadline_;
    if (canWait && isRunning && !hasPassedLead && leadBacklog < tolerance) {
        return {StemMatch::Kind::pending};
    }
    const std::int64_t sampleCount = lead.getSampleCount();
    return {classifyMiss(lead, tolerance), static_cast<int>(std::min(sampleCount, distanceToAudio.value_or(sampleCount)))};
}

void StemQueue::consumeSamples(int sampleCount) {
    slices_.front().offset += sampleCount;
    if (slices_.front().getSampleCount() == 0) {
        slices_.pop_front();
    }
}

void StemQueue::handleIdleLead() {
    fillQueue();
    std::erase_if(slices_, [](const Slice& slice) { return !slice.block->isPlaying; });
    if (isFull()) {
        slices_.clear();
        hasDroppedAudio_ = true;
    }
    isPresent_ |= tap_->isActive;
    // The host may resume with the lead first, so the next miss waits for the stem.
    seenEndSequence_.reset();
}

void StemQueue::fillQueue() {
    while (!isFull()) {
        std::shared_ptr<const Block> block = tap_->ring.popBlock();
        if (!block) {
            return;
        }
        slices_.push_back({std::move(block)});
    }
}

bool StemQueue::isFull() const {
    return !slices_.empty() && getQueuedSampleCount() > MAX_QUEUED_SECONDS * slices_.back().block->sampleRate;
}

/// Includes lost samples between the queued blocks.
std::int64_t StemQueue::getQueuedSampleCount() const {
    if (slices_.empty()) {
        return 0;
    }
    const Block& newest = *slices_.back().block;
    return newest.sequence + newest.sampleCount - slices_.front().block->sequence;
}

/// Returns 0 with the match at the front of the queue, or else what findDistanceToAudio returns.
std::optional<std::int64_t> StemQueue::seekAudio(const Slice& lead, std::int64_t maxDistance) {
    while (true) {
        fillQueue();
        if (seekTime(lead)) {
            return 0;
        }
        if (const std::optional<std::int64_t> distance = findDistanceToAudio(lead, maxDistance)) {
            return distance;
        }
        if (seekStoppedBlock(lead)) {
            return 0;
        }
        if (!isFull()) {
            return std::nullopt;
        }
        // Nothing queued is of use, and the match may be behind it in the ring.
        slices_.clear();
    }
}

/// A stopped lead must not search past a playback that began after it, because it has yet to reach those blocks.
StemQueue::Iterator StemQueue::findSearchEnd(const Slice& lead) {
    if (lead.block->isPlaying) {
        return slices_.end();
    }
    return std::ranges::find_if(slices_, [&](const Slice& slice) {
        return slice.block->isPlaying && slice.block->captureIndex > lead.block->captureIndex;
    });
}

/// A loop queues the same position more than once. The oldest is the pass that the lead is on.
bool StemQueue::seekTime(const Slice& lead) {
    const Iterator end = findSearchEnd(lead);
    for (Iterator slice = slices_.begin(); slice != end; ++slice) {
        const std::optional<std::int64_t> distance = getDistance(*slice, lead);
        if (distance && *distance >= 0 && *distance < slice->getSampleCount()) {
            slice->offset += static_cast<int>(*distance);
            slices_.erase(slices_.begin(), slice);
            return true;
        }
    }
    return false;
}

/// With the transport stopped and no shared clock, blocks are paired in order of arrival.
bool StemQueue::seekStoppedBlock(const Slice& lead) {
    if (lead.block->isPlaying) {
        return false;
    }
    const Iterator end = findSearchEnd(lead);
    const Iterator stopped = std::find_if(slices_.begin(), end, [](const Slice& slice) { return !slice.block->isPlaying; });
    if (stopped == end) {
        return false;
    }
    slices_.erase(slices_.begin(), stopped);
    return true;
}

/// Returns how soon after the start of `lead` the stem's audio resumes, if that is within `maxDistance` samples.
std::optional<std::int64_t> StemQueue::findDistanceToAudio(const Slice& lead, std::int64_t maxDistance) {
    for (const Slice& slice : slices_) {
        const std::optional<std::int64_t> distance = getDistance(lead, slice);
        if (distance && *distance > 0 && *distance <= maxDistance) {
            return distance;
        }
    }
    return std::nullopt;
}

void StemQueue::observeRing(const BlockRing& leadRing, int tolerance) {
    const std::int64_t endSequence = tap_->ring.getEndSequence();
    const std::int64_t lostBlockCount = tap_->ring.getLostBlockCount();
    const std::int64_t deadline = leadRing.getEndSequence() + tolerance;
    if (endSequence != seenEndSequence_) {
        waitDeadline_ = deadline;
    }
    if (lostBlockCount != seenLostBlockCount_ || hasDroppedAudio_) {
        lossDeadline_ = deadline;
    }
    seenEndSequence_ = endSequence;
    seenLostBlockCount_ = lostBlockCount;
    hasDroppedAudio_ = false;
}

StemMatch::Kind StemQueue::classifyMiss(const Slice& lead, int tolerance) {
    const std::int64_t sequence = lead.block->sequence;
    if (!tap_->isActive) {
        isPresent_ = false;
        absenceDeadline_.reset();
    } else if (!isPresent_) {
        // A stem that the host never processes still belongs on the meters.
        absenceDeadline_ = absenceDeadline_.value_or(sequence + tolerance);
        isPresent_ = sequence >= *absenceDeadline_;
    }
    if (!isPresent_) {
        return StemMatch::Kind::absent;
    }
    return sequence < lossDeadline_ ? StemMatch::Kind::lost : StemMatch::Kind::silent;
}

}
