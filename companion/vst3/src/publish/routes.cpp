#include "publish/routes.h"

#include "wire/limits.h"

namespace cupola {

namespace {

/// Returns why `stem` cannot join the first of `masterRoutes`.
std::optional<Status> findJoinProblem(const Track& stem, const std::vector<Route>& masterRoutes) {
    if (masterRoutes.empty()) {
        return Status{StatusCode::masterNotReady, "Not sent: see the Status of the master"};
    }
    const Route& route = masterRoutes.front();
    if (stem.sampleRate != route.getLead().sampleRate) {
        return Status{StatusCode::unsupportedSampleRate, "Not sent: the sample rate differs from the master's"};
    }
    std::size_t channelCount = stem.source.layout.speakers.size();
    for (const Track& track : route.tracks) {
        channelCount += track.source.layout.speakers.size();
    }
    if (route.tracks.size() == MAX_SOURCES || channelCount > MAX_CHANNELS) {
        return Status{StatusCode::sessionTooLarge, "Not sent: a sender carries 64 tracks or 256 channels at most"};
    }
    return std::nullopt;
}

}

RoutePlan planRoutes(const std::vector<Track>& tracks) {
    std::vector<Track> masters;
    std::vector<Track> stems;
    std::ranges::partition_copy(tracks, std::back_inserter(masters), std::back_inserter(stems), &Track::isMaster);

    RoutePlan plan;
    for (const Track& lead : masters.empty() ? stems : masters) {
        if (lead.problem) {
            plan.unsentTracks.push_back(lead);
        } else {
            plan.routes.push_back({.tracks = {lead}, .isSecondMaster = lead.isMaster() && !plan.routes.empty()});
        }
    }
    if (masters.empty()) {
        return plan;
    }
    for (Track& stem : stems) {
        if (!stem.problem) {
            stem.problem = findJoinProblem(stem, plan.routes);
        }
        std::vector<Track>& destination = stem.problem ? plan.unsentTracks : plan.routes.front().tracks;
        destination.push_back(stem);
    }
    return plan;
}

}
