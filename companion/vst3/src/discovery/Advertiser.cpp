#include "discovery/Advertiser.h"

#include "utility/text.h"

namespace cupola {

namespace {

constexpr auto REGISTRATION_RETRY_INTERVAL = 2s;

/// A DNS label holds 63 bytes, less room for a port number in brackets.
constexpr std::size_t MAX_SERVICE_NAME_BYTES = 55;

/// Avahi renames a service that conflicts with another computer's, but refuses one that conflicts with this computer's.
std::unique_ptr<ServiceRegistration> registerWithUniqueName(const ServiceAddress& address, const TxtRecord& txt) {
    const std::string name = truncateUtf8(address.name, MAX_SERVICE_NAME_BYTES);
    if (std::unique_ptr<ServiceRegistration> registration = registerService({name, address.port}, txt)) {
        return registration;
    }
    return registerService({name + " (" + std::to_string(address.port) + ")", address.port}, txt);
}

}

void Advertiser::updateRegistrations() {
    const Services services = services_.load();
    std::erase_if(registrations_, [&](const auto& entry) {
        const auto& [address, registration] = entry;
        return !services.contains(address) || !registration->refreshService(services.at(address));
    });

    for (const auto& [address, txt] : services) {
        if (registrations_.contains(address) || Clock::now() < retryTime_) {
            continue;
        }
        std::unique_ptr<ServiceRegistration> registration = registerWithUniqueName(address, txt);
        hasFailed_ = registration == nullptr;
        if (registration) {
            registrations_[address] = std::move(registration);
        } else {
            retryTime_ = Clock::now() + REGISTRATION_RETRY_INTERVAL;
        }
    }
}

}
