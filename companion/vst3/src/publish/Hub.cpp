#include "publish/Hub.h"

namespace cupola {

std::shared_ptr<Hub> Hub::acquireHub() {
    static std::mutex mutex;
    static std::weak_ptr<Hub> current;

    const std::lock_guard lock(mutex);
    std::shared_ptr<Hub> hub = current.lock();
    if (!hub) {
        hub = std::make_shared<Hub>();
        current = hub;
    }
    return hub;
}

void Hub::addTap(std::shared_ptr<Tap> tap) {
    const std::lock_guard lock(tapsMutex_);
    taps_.push_back(std::move(tap));
}

void Hub::removeTap(const std::shared_ptr<Tap>& tap) {
    const std::lock_guard lock(tapsMutex_);
    std::erase(taps_, tap);
}

void Hub::claimSourceId(Tap& tap, const std::string& sourceId) {
    const std::lock_guard lock(tapsMutex_);
    if (std::ranges::none_of(taps_, [&](const auto& other) { return other->sourceId.load() == sourceId; })) {
        tap.sourceId.store(sourceId);
    }
}

std::vector<std::shared_ptr<Tap>> Hub::copyTaps() {
    const std::lock_guard lock(tapsMutex_);
    return taps_;
}

void Hub::pollDispatcher() {
    if (Clock::now() >= nextRoutingTime_) {
        nextRoutingTime_ = Clock::now() + ROUTING_INTERVAL;
        dispatcher_.updateRoutes(copyTaps());
    }
    dispatcher_.pollStreams();
}

}
