#pragma once

#include <map>
#include <memory>
#include <string>

namespace cupola {

constexpr const char* SERVICE_TYPE_NAME = "_cupola._tcp";

using TxtRecord = std::map<std::string, std::string>;

struct ServiceAddress {
    std::string name;
    int port = 0;

    auto operator<=>(const ServiceAddress&) const = default;
};

/// One service held by the system's DNS-SD responder, and withdrawn on destruction. Any call may block.
class ServiceRegistration {
public:
    virtual ~ServiceRegistration() = default;

    /// Called periodically with the current `txt`. Returns false if the service has to be registered again.
    virtual bool refreshService(const TxtRecord& txt) = 0;
};

/// Returns null if the responder is not running or refuses. Each platform has its own definition.
std::unique_ptr<ServiceRegistration> registerService(const ServiceAddress& address, const TxtRecord& txt);

}
