#pragma once

#include <atomic>
#include <string>

#include "utility/Guarded.h"

namespace cupola {

/// Ardour shows the number and not the text, so docs/plug-in.md lists these values.
enum class StatusCode {
    inactive = 0,
    ready = 1,
    sending = 2,
    sentWithMaster = 3,
    tabletWaiting = 4,
    severalTabletsWaiting = 5,
    formatNeeded = 6,
    formatTooWide = 7,
    masterNotReady = 8,
    secondMaster = 9,
    notAdvertised = 10,
    unsupportedSampleRate = 11,
    sessionTooLarge = 12,
    cannotListen = 13,
};

constexpr int STATUS_CODE_COUNT = static_cast<int>(StatusCode::cannotListen) + 1;

struct Status {
    StatusCode code = StatusCode::inactive;
    std::string text = "Not running";

    bool operator==(const Status&) const = default;
};

/// The value of the Status parameter, written by the hub's thread.
class StatusReadout {
public:
    void setStatus(const Status& status) {
        if (status == status_.load()) {
            return;
        }
        status_.store(status);
        // A host fetches the text again only when the value changes, so each change moves it by an amount too small to display.
        revision_ = (revision_ + 1) % 10;
        plainValue_ = static_cast<int>(status.code) * (1 - revision_ * 1e-6);
    }

    std::string getText() const { return status_.load().text; }

    /// Lock-free. Rounds to the StatusCode.
    double getPlainValue() const { return plainValue_; }

private:
    Guarded<Status> status_;
    std::atomic<double> plainValue_ = 0;
    int revision_ = 0;
};

}
