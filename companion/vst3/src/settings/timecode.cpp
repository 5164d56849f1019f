#include "settings/timecode.h"

namespace cupola {

namespace {

/// Drop-frame timecode skips 2 labels in 30 at the start of each minute that is not a multiple of ten.
std::int64_t countFrames(const Timecode& timecode, const FrameRate& frameRate) {
    const int labelsPerSecond = (frameRate.numerator + frameRate.denominator - 1) / frameRate.denominator;
    const int minuteCount = 60 * timecode.hours + timecode.minutes;
    const int droppedLabelCount = frameRate.dropFrame ? labelsPerSecond / 15 * (minuteCount - minuteCount / 10) : 0;
    return (60 * minuteCount + timecode.seconds) * labelsPerSecond + timecode.frames - droppedLabelCount;
}

}

// Saved sessions hold the name, and some hosts also the index: append only, and never rename.
const std::vector<FrameRateChoice>& getFrameRateChoices() {
    static const std::vector<FrameRateChoice> choices{
        {"Auto", std::nullopt},
        {"23.976", FrameRate{24000, 1001, false}},
        {"24", FrameRate{24, 1, false}},
        {"25", FrameRate{25, 1, false}},
        {"29.97", FrameRate{30000, 1001, false}},
        {"29.97 drop", FrameRate{30000, 1001, true}},
        {"30", FrameRate{30, 1, false}},
        {"30 drop", FrameRate{30, 1, true}},
        {"47.952", FrameRate{48000, 1001, false}},
        {"48", FrameRate{48, 1, false}},
        {"50", FrameRate{50, 1, false}},
        {"59.94", FrameRate{60000, 1001, false}},
        {"59.94 drop", FrameRate{60000, 1001, true}},
        {"60", FrameRate{60, 1, false}},
    };
    return choices;
}

std::int64_t getStartOffset(const Timecode& offset, std::int32_t hostOffsetSubframes, const FrameRate& frameRate, int sampleRate) {
    const std::int64_t subframeCount = countFrames(offset, frameRate) * SUBFRAMES_PER_FRAME + hostOffsetSubframes;
    const std::int64_t dividend = subframeCount * sampleRate * frameRate.denominator;
    const std::int64_t divisor = SUBFRAMES_PER_FRAME * frameRate.numerator;
    return dividend / divisor + (dividend % divisor > 0 ? 1 : 0);
}

}
