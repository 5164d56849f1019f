#pragma once

#include <optional>

#include "wire/Session.h"

namespace cupola {

constexpr int SUBFRAMES_PER_FRAME = 80;

/// The timecode settings of the host's session.
struct HostTimecode {
    FrameRate frameRate;
    std::int32_t offsetSubframes = 0;

    bool operator==(const HostTimecode&) const = default;
};

struct Timecode {
    int hours = 0;
    int minutes = 0;
    int seconds = 0;
    int frames = 0;

    bool operator==(const Timecode&) const = default;
};

/// A value of the Frame rate parameter.
struct FrameRateChoice {
    std::string name;
    /// Empty for Auto.
    std::optional<FrameRate> frameRate;
};

const std::vector<FrameRateChoice>& getFrameRateChoices();

/// Returns the first sample, counted from 00:00:00:00, at or after `offset` plus `hostOffsetSubframes`.
std::int64_t getStartOffset(const Timecode& offset, std::int32_t hostOffsetSubframes, const FrameRate& frameRate, int sampleRate);

}
