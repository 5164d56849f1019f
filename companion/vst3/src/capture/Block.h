#pragma once

#include <cstdint>
#include <optional>
#include <vector>

#include "settings/layouts.h"
#include "settings/timecode.h"

namespace cupola {

/// What the host said about one call to process().
struct BlockInfo {
    int sampleCount = 0;
    int channelCount = 0;
    Arrangement arrangement = 0;
    int sampleRate = 0;
    bool isPlaying = false;
    std::int64_t position = 0;
    /// The host's free-running sample clock, which also advances while the transport is stopped.
    std::optional<std::int64_t> continuousTime;
    HostTimecode timecode;

    /// Set by BlockRing: samples per channel that this instance was given before the block, lost ones included.
    std::int64_t sequence = 0;
    /// Set by BlockRing: orders the blocks of all instances by when they were captured.
    std::uint64_t captureIndex = 0;
};

struct Block : BlockInfo {
    /// One whole channel after another.
    std::vector<float> samples;

    const float* getChannel(int channel) const { return samples.data() + static_cast<std::size_t>(channel) * sampleCount; }
};

}
