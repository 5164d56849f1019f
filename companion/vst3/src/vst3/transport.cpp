#include "vst3/transport.h"

#include "wire/limits.h"

namespace cupola {

namespace {

constexpr std::uint32_t MAX_FRAMES_PER_SECOND = 120;
constexpr int SECONDS_PER_DAY = 24 * 3600;

HostTimecode readTimecode(const v3_process_context& context) {
    const auto [framesPerSecond, flags] = context.frame_rate;
    if ((context.state & V3_PROCESS_CTX_SMPTE_VALID) == 0 || framesPerSecond <= 1 || framesPerSecond > MAX_FRAMES_PER_SECOND) {
        return {};
    }
    const int nominalRate = static_cast<int>(framesPerSecond);
    const bool isPulledDown = (flags & FRAME_RATE_PULL_DOWN) != 0;
    const bool dropFrame = (flags & FRAME_RATE_DROP) != 0 && (nominalRate == 30 || nominalRate == 60);
    return {
        .frameRate = isPulledDown ? FrameRate{nominalRate * 1000, 1001, dropFrame} : FrameRate{nominalRate, 1, dropFrame},
        .offsetSubframes = context.smpte_offset_subframes % (SECONDS_PER_DAY * nominalRate * SUBFRAMES_PER_FRAME),
    };
}

}

BlockInfo readTransport(const v3_process_context* context) {
    BlockInfo info;
    if (context == nullptr) {
        return info;
    }
    info.isPlaying = (context->state & V3_PROCESS_CTX_PLAYING) != 0;
    // Half the limit leaves room for an offset into the block.
    info.position = std::clamp(context->project_time_in_samples, -MAX_POSITION / 2, MAX_POSITION / 2);
    if ((context->state & V3_PROCESS_CTX_CONT_TIME_VALID) != 0) {
        info.continuousTime = context->continuous_time_in_samples;
    }
    info.timecode = readTimecode(*context);
    return info;
}

}
