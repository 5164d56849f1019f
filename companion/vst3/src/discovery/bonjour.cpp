// Bonjour on macOS, and Avahi's implementation of the same API on Linux.
#include <arpa/inet.h>
#include <dns_sd.h>
#include <poll.h>

#include "discovery/ServiceRegistration.h"

namespace cupola {

namespace {

/// RFC 6763 section 6: each `key=value` is preceded by its length.
std::string encodeTxtRecord(const TxtRecord& txt) {
    std::string bytes;
    for (const auto& [key, value] : txt) {
        const std::string entry = key + "=" + value;
        bytes += static_cast<char>(entry.size());
        bytes += entry;
    }
    return bytes;
}

class BonjourRegistration final : public ServiceRegistration {
public:
    ~BonjourRegistration() override {
        if (service_ != nullptr) {
            DNSServiceRefDeallocate(service_);
        }
    }

    bool startRegistration(const ServiceAddress& address, const TxtRecord& txt) {
        txtBytes_ = encodeTxtRecord(txt);
        recordResult(DNSServiceRegister(&service_, 0, kDNSServiceInterfaceIndexAny, address.name.c_str(), SERVICE_TYPE_NAME, nullptr,
                                        nullptr, htons(address.port), txtBytes_.size(), txtBytes_.data(), handleReply, this));
        return !hasFailed_;
    }

    bool refreshService(const TxtRecord& txt) override {
        pollfd descriptor{.fd = DNSServiceRefSockFD(service_), .events = POLLIN, .revents = 0};
        if (poll(&descriptor, 1, 0) > 0) {
            recordResult(DNSServiceProcessResult(service_));
        }
        if (!hasFailed_ && encodeTxtRecord(txt) != txtBytes_) {
            txtBytes_ = encodeTxtRecord(txt);
            recordResult(DNSServiceUpdateRecord(service_, nullptr, 0, txtBytes_.size(), txtBytes_.data(), 0));
        }
        return !hasFailed_;
    }

private:
    static void handleReply(DNSServiceRef, DNSServiceFlags, DNSServiceErrorType result, const char*, const char*, const char*, void* self) {
        static_cast<BonjourRegistration*>(self)->recordResult(result);
    }

    void recordResult(DNSServiceErrorType result) { hasFailed_ |= result != kDNSServiceErr_NoError; }

    DNSServiceRef service_ = nullptr;
    std::string txtBytes_;
    bool hasFailed_ = false;
};

}

std::unique_ptr<ServiceRegistration> registerService(const ServiceAddress& address, const TxtRecord& txt) {
    auto registration = std::make_unique<BonjourRegistration>();
    return registration->startRegistration(address, txt) ? std::move(registration) : nullptr;
}

}
