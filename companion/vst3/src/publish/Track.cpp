#include "publish/Track.h"

#include <bit>

#include "utility/text.h"
#include "wire/limits.h"

namespace cupola {

namespace {

Source readSource(const Tap& tap) {
    const TrackInfo info = tap.trackInfo.load();
    const auto roleChoice = static_cast<RoleChoice>(tap.settings.getIndex(ParameterId::role));
    const bool isMaster = roleChoice == RoleChoice::master || (roleChoice == RoleChoice::automatic && info.isMasterBus);
    const char* defaultLabel = isMaster ? "Master" : "Stem";
    const int groupIndex = tap.settings.getIndex(ParameterId::group);

    Source source;
    source.id = tap.sourceId.load();
    source.label = info.name.empty() ? defaultLabel : truncateUtf8(info.name, MAX_NAME_LENGTH);
    source.role = isMaster ? Role::master : Role::stem;
    source.colour = info.colour;
    source.group = groupIndex == 0 ? "" : getParameter(ParameterId::group).choices[groupIndex];
    return source;
}

std::optional<Status> findProblem(const Track& track) {
    const int channelCount = std::popcount(track.arrangement);
    const std::string channelText = std::to_string(channelCount) + (channelCount == 1 ? " channel" : " channels");
    if (track.sampleRate < MIN_SAMPLE_RATE || track.sampleRate > MAX_SAMPLE_RATE) {
        return Status{StatusCode::unsupportedSampleRate, "Not sent: the sample rate must be 44.1 to 192 kHz"};
    }
    if (track.source.layout.speakers.empty()) {
        return Status{StatusCode::formatNeeded, "Not sent: choose a Format for " + channelText};
    }
    if (std::ssize(track.source.layout.speakers) > channelCount) {
        return Status{StatusCode::formatTooWide, "Not sent: " + track.source.layout.format + " does not fit " + channelText};
    }
    return std::nullopt;
}

}

bool Track::describesBlock(const BlockInfo& block) const {
    return block.arrangement == arrangement && block.sampleRate == sampleRate && block.channelCount >= std::ssize(source.layout.speakers);
}

Track readTrack(const std::shared_ptr<Tap>& tap) {
    using enum ParameterId;
    const Settings& settings = tap->settings;

    Track track;
    track.tap = tap;
    track.source = readSource(*tap);
    track.hostName = tap->hostName.load();
    track.arrangement = tap->arrangement;
    track.sampleRate = tap->sampleRate;
    track.isMuted = settings.getIndex(mute) != 0;
    track.frameRateOverride = getFrameRateChoices()[settings.getIndex(frameRate)].frameRate;
    track.offset = {
        settings.getIndex(offsetHours),
        settings.getIndex(offsetMinutes),
        settings.getIndex(offsetSeconds),
        settings.getIndex(offsetFrames),
    };

    const std::optional<Layout>& chosenLayout = getFormatChoices()[settings.getIndex(format)].layout;
    track.source.layout = chosenLayout ? *chosenLayout : findHostLayout(track.hostName, track.arrangement).value_or(Layout{});
    track.problem = findProblem(track);
    return track;
}

}
