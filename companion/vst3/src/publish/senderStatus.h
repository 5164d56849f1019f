#pragma once

#include "publish/routes.h"
#include "wire/messages.h"

namespace cupola {

struct SenderActivity {
    int port = 0;
    std::size_t seatedCount = 0;
    /// The longest wait first.
    std::vector<Hello> waitingReceivers;
    bool isAdvertised = true;
};

/// The Status of `track`, which is one of the tracks of `route`.
Status getSentTrackStatus(const Track& track, const Route& route, const SenderActivity& activity);

}
