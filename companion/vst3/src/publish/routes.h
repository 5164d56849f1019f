#pragma once

#include "publish/Track.h"

namespace cupola {

/// The tracks of one sender.
struct Route {
    /// The first is the lead, whose clock the others follow: a master, or a stem on its own.
    std::vector<Track> tracks;
    bool isSecondMaster = false;

    bool operator==(const Route&) const = default;

    const Track& getLead() const { return tracks.front(); }
};

struct RoutePlan {
    std::vector<Route> routes;
    /// Each has its `problem` set.
    std::vector<Track> unsentTracks;
};

/// The first master takes every stem, and any other master is sent alone. With no master, each stem is sent alone.
RoutePlan planRoutes(const std::vector<Track>& tracks);

}
