#pragma once

#include <list>
#include <map>

#include "discovery/Advertiser.h"
#include "publish/Publisher.h"

namespace cupola {

/// Owns the host's senders, and keeps them in line with its tracks. Used only by the hub's thread.
class Dispatcher {
public:
    /// `taps` is every instance in the host, the oldest first.
    void updateRoutes(const std::vector<std::shared_ptr<Tap>>& taps);

    void pollStreams();

private:
    void handleRequests(const std::shared_ptr<Tap>& tap);
    std::vector<Track> readEnabledTracks(const std::vector<std::shared_ptr<Tap>>& taps);
    bool isMasterExpected(const std::vector<Track>& tracks);
    void updatePublishers(const std::vector<Route>& routes);
    void updateStatuses();
    void updateAdvertisements();

    Storage storage_;
    SeatPool seatPool_{storage_.getSeatLockPath()};
    Advertiser advertiser_;
    std::list<Publisher> publishers_;

    /// The enabled instances, each with the time at which it counts as disabled unless it has been active again.
    std::map<std::shared_ptr<Tap>, Clock::time_point> disableTimes_;
    /// The receiver that each instance's Status names, which is the one that its Allow parameter applies to.
    std::map<std::shared_ptr<Tap>, Hello> displayedReceivers_;
    std::optional<Clock::time_point> masterlessSince_;
};

}
