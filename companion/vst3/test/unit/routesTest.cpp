#include <doctest/doctest.h>

#include "publish/routes.h"

namespace cupola::test {

namespace {

Track createTrack(Role role, std::size_t channelCount = 2) {
    Track track;
    track.source.role = role;
    track.source.layout.speakers.resize(channelCount);
    track.sampleRate = 48000;
    return track;
}

RoutePlan planMasterWithStems(std::size_t stemCount, std::size_t channelCount) {
    std::vector<Track> tracks(stemCount, createTrack(Role::stem, channelCount));
    tracks.push_back(createTrack(Role::master, channelCount));
    return planRoutes(tracks);
}

}

TEST_CASE("the master leads its route, although its stems are older") {
    const RoutePlan plan = planMasterWithStems(2, 2);
    REQUIRE(plan.routes.size() == 1);
    CHECK(plan.routes[0].getLead().isMaster());
}

TEST_CASE("the 65th source is not sent") {
    const RoutePlan plan = planMasterWithStems(64, 1);
    CHECK(plan.routes.at(0).tracks.size() == 64);
    CHECK(plan.unsentTracks.at(0).problem->code == StatusCode::sessionTooLarge);
}

TEST_CASE("a stem that would exceed 256 channels is not sent") {
    const RoutePlan plan = planMasterWithStems(16, 16);
    CHECK(plan.routes.at(0).tracks.size() == 16);
    CHECK(plan.unsentTracks.at(0).problem->code == StatusCode::sessionTooLarge);
}

TEST_CASE("a stem at another sample rate than the master's is not sent") {
    Track stem = createTrack(Role::stem);
    stem.sampleRate = 96000;
    CHECK(planRoutes({createTrack(Role::master), stem}).unsentTracks.at(0).problem->code == StatusCode::unsupportedSampleRate);
}

TEST_CASE("stems do not publish themselves while their master needs a format") {
    Track master = createTrack(Role::master);
    master.problem = Status{StatusCode::formatNeeded};
    CHECK(planRoutes({master, createTrack(Role::stem)}).routes.empty());
}

}
