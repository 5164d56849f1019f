#pragma once

#include <atomic>

#include "capture/BlockRing.h"
#include "settings/Status.h"
#include "settings/parameters.h"
#include "utility/Guarded.h"

namespace cupola {

/// What the host says about the track that an instance is inserted on.
struct TrackInfo {
    std::string name;
    /// `#rrggbb`.
    std::optional<std::string> colour;
    bool isMasterBus = false;
};

/// Everything that one plug-in instance shares with the hub's thread.
/// Ardour also activates a plug-in and sets its arrangement from the audio thread, so those are atomics too.
struct Tap {
    BlockRing ring;
    Settings settings;
    StatusReadout status;

    std::atomic<Arrangement> arrangement = DEFAULT_ARRANGEMENT;
    std::atomic<int> sampleRate = 0;
    std::atomic<bool> isActive = false;
    std::atomic<bool> isAllowRequested = false;
    std::atomic<bool> isForgetRequested = false;

    Guarded<std::string> sourceId;
    Guarded<std::string> hostName;
    Guarded<TrackInfo> trackInfo;
};

}
