// The DNS-SD responder of Windows 10 and later.
#include <windows.h>

#include <windns.h>

#include <algorithm>
#include <future>
#include <vector>

#include "discovery/ServiceRegistration.h"
#include "server/Socket.h"
#include "utility/text.h"

namespace cupola {

namespace {

/// DNS_REQUEST_PENDING, which the headers of MinGW-w64 10 lack.
constexpr DWORD REQUEST_PENDING = 9506;

std::wstring toWideString(const std::string& text) {
    const std::u16string codeUnits = toUtf16(text);
    return {codeUnits.begin(), codeUnits.end()};
}

/// A full stop would start a new DNS label, so it becomes the one-dot leader, which looks the same.
std::wstring getInstanceName(const std::string& serviceName) {
    std::wstring label = toWideString(serviceName);
    std::ranges::replace(label, L'.', L'\u2024');
    return label + L"." + toWideString(SERVICE_TYPE_NAME) + L".local";
}

PDNS_SERVICE_INSTANCE createServiceInstance(const ServiceAddress& address, const TxtRecord& txt) {
    std::map<std::wstring, std::wstring> wideTxt;
    std::vector<PCWSTR> keys;
    std::vector<PCWSTR> values;
    for (const auto& [key, value] : txt) {
        const auto entry = wideTxt.emplace(toWideString(key), toWideString(value)).first;
        keys.push_back(entry->first.c_str());
        values.push_back(entry->second.c_str());
    }
    return DnsServiceConstructInstance(getInstanceName(address.name).c_str(), toWideString(getComputerName() + ".local").c_str(), nullptr,
                                       nullptr, static_cast<WORD>(address.port), 0, 0, static_cast<DWORD>(keys.size()), keys.data(),
                                       values.data());
}

class WindowsRegistration final : public ServiceRegistration {
public:
    ~WindowsRegistration() override {
        if (isRegistered_) {
            runRequest(DnsServiceDeRegister);
        }
        if (request_.pServiceInstance != nullptr) {
            DnsServiceFreeInstance(request_.pServiceInstance);
        }
    }

    bool startRegistration(const ServiceAddress& address, const TxtRecord& txt) {
        txt_ = txt;
        request_.Version = DNS_QUERY_REQUEST_VERSION1;
        request_.pServiceInstance = createServiceInstance(address, txt);
        request_.pRegisterCompletionCallback = handleCompletion;
        request_.pQueryContext = this;
        isRegistered_ = request_.pServiceInstance != nullptr && runRequest(DnsServiceRegister);
        return isRegistered_;
    }

    /// Windows has no call that updates a TXT record.
    bool refreshService(const TxtRecord& txt) override { return txt == txt_; }

private:
    static void WINAPI handleCompletion(DWORD status, PVOID self, PDNS_SERVICE_INSTANCE instance) {
        if (instance != nullptr) {
            DnsServiceFreeInstance(instance);
        }
        // Moved out first, because setting the value lets runRequest's caller destroy `self`.
        std::promise<DWORD> completion = std::move(static_cast<WindowsRegistration*>(self)->completion_);
        completion.set_value(status);
    }

    /// Waits for the callback, which must not outlive this object.
    bool runRequest(decltype(&DnsServiceRegister) startRequest) {
        completion_ = {};
        std::future<DWORD> status = completion_.get_future();
        return startRequest(&request_, nullptr) == REQUEST_PENDING && status.get() == ERROR_SUCCESS;
    }

    DNS_SERVICE_REGISTER_REQUEST request_{};
    std::promise<DWORD> completion_;
    TxtRecord txt_;
    bool isRegistered_ = false;
};

}

std::unique_ptr<ServiceRegistration> registerService(const ServiceAddress& address, const TxtRecord& txt) {
    auto registration = std::make_unique<WindowsRegistration>();
    return registration->startRegistration(address, txt) ? std::move(registration) : nullptr;
}

}
