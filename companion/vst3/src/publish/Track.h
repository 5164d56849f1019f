#pragma once

#include <memory>

#include "capture/Tap.h"

namespace cupola {

/// A snapshot of one instance's settings and of what the host says about its track.
struct Track {
    std::shared_ptr<Tap> tap;
    Source source;
    std::string hostName;
    Arrangement arrangement = 0;
    int sampleRate = 0;
    bool isMuted = false;
    std::optional<FrameRate> frameRateOverride;
    Timecode offset;
    /// Why the track cannot be sent. While this is set, `source.layout` may be empty.
    std::optional<Status> problem;

    bool operator==(const Track&) const = default;

    bool isMaster() const { return source.role == Role::master; }

    /// False for a block from before or after a reconfiguration, to which `source.layout` does not apply.
    bool describesBlock(const BlockInfo& block) const;
};

Track readTrack(const std::shared_ptr<Tap>& tap);

}
