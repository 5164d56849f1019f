#pragma once

#include <deque>

#include "capture/Tap.h"

namespace cupola {

/// The part of a block from `offset` to its end.
struct Slice {
    std::shared_ptr<const Block> block;
    int offset = 0;

    int getSampleCount() const { return block->sampleCount - offset; }

    /// What instances have in common: the position while playing, and otherwise the host's continuous time, if it has one.
    std::optional<std::int64_t> getTime() const;
};

/// What a stem has for the start of a slice of the lead track.
struct StemMatch {
    enum class Kind {
        audio,
        /// The host did not process the stem, as some hosts do with a silent track.
        silent,
        /// The stem has not started, or is switched off.
        absent,
        /// Its audio did not fit in its ring.
        lost,
        /// Its audio may still arrive.
        pending,
    };

    Kind kind = Kind::absent;
    /// How long `kind` holds. It may reach past the end of the lead's slice.
    int sampleCount = 0;
    /// Set for Kind::audio.
    Slice slice{};
};

/// Buffers one stem's blocks until the lead track reaches them.
/// A host may process a stem before or after the master, in blocks of another size, or ahead to compensate for latency.
class StemQueue {
public:
    explicit StemQueue(std::shared_ptr<Tap> tap);

    const std::shared_ptr<Tap>& getTap() const { return tap_; }

    /// Whether the stem belongs in the session.
    bool isPresent() const { return isPresent_; }

    /// Drops the blocks before the match. Never returns Kind::pending unless `canWait`.
    StemMatch findMatch(const Slice& lead, const BlockRing& leadRing, bool canWait);

    /// Advances past `sampleCount` samples of the latest Kind::audio match.
    void consumeSamples(int sampleCount);

    /// Keeps the queue from going stale while the host does not process the lead track.
    void handleIdleLead();

private:
    using Iterator = std::deque<Slice>::iterator;

    void fillQueue();
    bool isFull() const;
    std::int64_t getQueuedSampleCount() const;
    Iterator findSearchEnd(const Slice& lead);
    std::optional<std::int64_t> seekAudio(const Slice& lead, std::int64_t maxDistance);
    bool seekTime(const Slice& lead);
    bool seekStoppedBlock(const Slice& lead);
    std::optional<std::int64_t> findDistanceToAudio(const Slice& lead, std::int64_t maxDistance);
    void observeRing(const BlockRing& leadRing, int tolerance);
    StemMatch::Kind classifyMiss(const Slice& lead, int tolerance);

    std::shared_ptr<Tap> tap_;
    std::deque<Slice> slices_;
    bool isPresent_ = false;
    bool hasDroppedAudio_ = false;
    std::optional<std::int64_t> seenEndSequence_ = 0;
    std::int64_t seenLostBlockCount_;

    // Deadlines are sequences of the lead track, not clock times, so that they hold at any processing speed.
    std::int64_t waitDeadline_ = 0;
    std::int64_t lossDeadline_ = 0;
    std::optional<std::int64_t> absenceDeadline_;
};

}
