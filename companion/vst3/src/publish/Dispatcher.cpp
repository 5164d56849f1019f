#include "publish/Dispatcher.h"

#include "publish/senderStatus.h"

namespace cupola {

namespace {

/// Hosts deactivate a plug-in for a moment to reconfigure it.
constexpr auto DEACTIVATION_GRACE_PERIOD = 2s;

/// While a session loads, stems may be created before the master. They wait this long before they publish themselves.
constexpr auto MASTER_GRACE_PERIOD = 1s;

void markUnsent(Tap& tap, const Status& status) {
    tap.ring.discardBlocks();
    tap.status.setStatus(status);
}

}

void Dispatcher::updateRoutes(const std::vector<std::shared_ptr<Tap>>& taps) {
    for (const std::shared_ptr<Tap>& tap : taps) {
        handleRequests(tap);
    }
    std::vector<Track> tracks = readEnabledTracks(taps);
    if (isMasterExpected(tracks)) {
        for (Track& track : tracks) {
            track.problem = track.problem.value_or(Status{StatusCode::inactive, "Starting"});
        }
    }
    const RoutePlan plan = planRoutes(tracks);
    for (const Track& track : plan.unsentTracks) {
        markUnsent(*track.tap, *track.problem);
    }
    updatePublishers(plan.routes);
    updateStatuses();
    updateAdvertisements();
}

void Dispatcher::pollStreams() {
    std::ranges::for_each(publishers_, &Publisher::pollStream);
}

void Dispatcher::handleRequests(const std::shared_ptr<Tap>& tap) {
    const bool shouldForget = tap->isForgetRequested.exchange(false);
    const bool shouldAllow = tap->isAllowRequested.exchange(false) && displayedReceivers_.contains(tap);
    if (shouldForget) {
        storage_.forgetTablets();
    }
    if (shouldAllow) {
        const Hello& hello = displayedReceivers_.at(tap);
        storage_.allowTablet(hello.receiverId, hello.receiverName);
    }
    if (shouldForget || shouldAllow) {
        for (Publisher& publisher : publishers_) {
            publisher.getServer().applyApprovals();
        }
    }
}

/// An instance is enabled from its first activation until it stays inactive while others are active.
/// A host that deactivates them all has only stopped its audio engine, and its receivers stay connected.
std::vector<Track> Dispatcher::readEnabledTracks(const std::vector<std::shared_ptr<Tap>>& taps) {
    const Clock::time_point now = Clock::now();
    const bool isHostActive = std::ranges::any_of(taps, [](const auto& tap) { return tap->isActive.load(); });
    std::map<std::shared_ptr<Tap>, Clock::time_point> disableTimes;
    std::vector<Track> tracks;
    for (const std::shared_ptr<Tap>& tap : taps) {
        const bool wasEnabled = disableTimes_.contains(tap);
        if (tap->isActive || (wasEnabled && !isHostActive)) {
            disableTimes[tap] = now + DEACTIVATION_GRACE_PERIOD;
        } else if (wasEnabled && now < disableTimes_.at(tap)) {
            disableTimes[tap] = disableTimes_.at(tap);
        } else {
            markUnsent(*tap, Status{});
            continue;
        }
        tracks.push_back(readTrack(tap));
    }
    disableTimes_ = std::move(disableTimes);
    return tracks;
}

bool Dispatcher::isMasterExpected(const std::vector<Track>& tracks) {
    if (tracks.empty() || std::ranges::any_of(tracks, &Track::isMaster)) {
        masterlessSince_.reset();
        return false;
    }
    masterlessSince_ = masterlessSince_.value_or(Clock::now());
    return Clock::now() - *masterlessSince_ < MASTER_GRACE_PERIOD;
}

void Dispatcher::updatePublishers(const std::vector<Route>& routes) {
    // Closed first, so that a master that takes over from its stems gets the lowest port.
    publishers_.remove_if([&](const Publisher& publisher) {
        return std::ranges::none_of(routes, [&](const Route& route) { return publisher.canPublish(route); });
    });
    for (const Route& route : routes) {
        const auto existing = std::ranges::find_if(publishers_, [&](const Publisher& publisher) { return publisher.canPublish(route); });
        if (existing != publishers_.end()) {
            existing->setRoute(route);
            continue;
        }
        try {
            publishers_.emplace_back(route, seatPool_, storage_);
        } catch (const std::system_error& error) {
            for (const Track& track : route.tracks) {
                markUnsent(*track.tap, {StatusCode::cannotListen, "Not sent: no network access (" + error.code().message() + ")"});
            }
        }
    }
}

void Dispatcher::updateStatuses() {
    displayedReceivers_.clear();
    for (Publisher& publisher : publishers_) {
        const Server& server = publisher.getServer();
        const SenderActivity activity{server.getPort(), server.getSeatedCount(), server.listWaitingReceivers(), !advertiser_.hasFailed()};
        for (const Track& track : publisher.getRoute().tracks) {
            track.tap->status.setStatus(getSentTrackStatus(track, publisher.getRoute(), activity));
            if (!activity.waitingReceivers.empty()) {
                displayedReceivers_[track.tap] = activity.waitingReceivers.front();
            }
        }
    }
}

void Dispatcher::updateAdvertisements() {
    Advertiser::Services services;
    for (Publisher& publisher : publishers_) {
        const Session& session = publisher.getSession();
        const ServiceAddress address{session.senderName, publisher.getServer().getPort()};
        services[address] = {
            {"id", session.senderId},
            {"role", getRoleName(session.sources.front().role)},
            {"stems", std::to_string(session.getStemCount())},
            {"receivers", std::to_string(seatPool_.getUsedCount())},
        };
    }
    advertiser_.setServices(std::move(services));
}

}
