#pragma once

#include <atomic>

#include "discovery/ServiceRegistration.h"
#include "utility/Guarded.h"
#include "utility/PeriodicThread.h"

namespace cupola {

/// Keeps a set of DNS-SD services registered. It has its own thread, so a slow responder never delays the audio stream.
class Advertiser {
public:
    using Services = std::map<ServiceAddress, TxtRecord>;

    void setServices(Services services) { services_.store(std::move(services)); }

    /// Whether the latest attempt to register a service failed.
    bool hasFailed() const { return hasFailed_; }

private:
    void updateRegistrations();

    Guarded<Services> services_;
    std::atomic<bool> hasFailed_ = false;
    std::map<ServiceAddress, std::unique_ptr<ServiceRegistration>> registrations_;
    Clock::time_point retryTime_;
    PeriodicThread thread_{100ms, [this] { updateRegistrations(); }};
};

}
