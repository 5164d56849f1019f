#include "publish/senderStatus.h"

#include <bit>

#include "utility/text.h"

namespace cupola {

namespace {

constexpr std::size_t MAX_DISPLAYED_NAME_BYTES = 48;

/// The name comes from the network, and is shown on one line of the host's panel.
std::string quoteReceiverName(const std::string& receiverName) {
    std::string name = truncateUtf8(receiverName, MAX_DISPLAYED_NAME_BYTES);
    std::ranges::replace_if(name, [](unsigned char character) { return character < ' '; }, ' ');
    return '"' + name + '"';
}

std::string describeTrack(const Track& track) {
    const std::string description = track.source.layout.format + " " + getRoleName(track.source.role);
    const auto sentChannelCount = std::ssize(track.source.layout.speakers);
    const int busChannelCount = std::popcount(track.arrangement);
    if (sentChannelCount == busChannelCount) {
        return description;
    }
    return description + " (first " + std::to_string(sentChannelCount) + " of " + std::to_string(busChannelCount) + " channels)";
}

Status getWaitingStatus(const std::vector<Hello>& receivers) {
    const std::string name = quoteReceiverName(receivers.front().receiverName);
    if (receivers.size() == 1) {
        return {StatusCode::tabletWaiting, name + " is waiting to be allowed"};
    }
    return {StatusCode::severalTabletsWaiting, std::to_string(receivers.size()) + " tablets are waiting, first " + name};
}

}

Status getSentTrackStatus(const Track& track, const Route& route, const SenderActivity& activity) {
    const std::string subject = describeTrack(track);
    const std::string portText = "port " + std::to_string(activity.port);
    if (!activity.waitingReceivers.empty()) {
        return getWaitingStatus(activity.waitingReceivers);
    }
    if (track.tap != route.getLead().tap) {
        return {StatusCode::sentWithMaster, subject + ", sent with the master"};
    }
    if (route.isSecondMaster) {
        return {StatusCode::secondMaster, "Second master, sent without stems on " + portText};
    }
    if (activity.seatedCount > 0) {
        const char* noun = activity.seatedCount == 1 ? " tablet" : " tablets";
        return {StatusCode::sending, subject + ", sending to " + std::to_string(activity.seatedCount) + noun + " on " + portText};
    }
    if (!activity.isAdvertised) {
        return {StatusCode::notAdvertised, "Discovery is off: type this computer's address and " + portText + " on the tablet"};
    }
    return {StatusCode::ready, subject + ", ready on " + portText};
}

}
