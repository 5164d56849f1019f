#pragma once

#include <mutex>

#include "publish/Dispatcher.h"

namespace cupola {

/// The registry of a host's instances, and the thread that does all their work outside the audio path.
class Hub {
public:
    /// Returns the process's hub. It is destroyed, and its threads are joined, when the last instance releases it.
    static std::shared_ptr<Hub> acquireHub();

    void addTap(std::shared_ptr<Tap> tap);
    void removeTap(const std::shared_ptr<Tap>& tap);

    /// Gives `tap` the id `sourceId`, unless an instance has it already, as the original of a duplicated track does.
    void claimSourceId(Tap& tap, const std::string& sourceId);

private:
    static constexpr auto POLL_INTERVAL = 3ms;
    static constexpr auto ROUTING_INTERVAL = 50ms;

    std::vector<std::shared_ptr<Tap>> copyTaps();
    void pollDispatcher();

    std::mutex tapsMutex_;
    std::vector<std::shared_ptr<Tap>> taps_;
    Dispatcher dispatcher_;
    Clock::time_point nextRoutingTime_;
    PeriodicThread thread_{POLL_INTERVAL, [this] { pollDispatcher(); }};
};

}
