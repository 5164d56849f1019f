#pragma once

#include "publish/Aligner.h"
#include "publish/routes.h"
#include "server/Server.h"

namespace cupola {

/// Turns the blocks of one route into a session and its frames, and serves them.
class Publisher {
public:
    /// Throws std::system_error if it cannot listen.
    Publisher(const Route& route, SeatPool& seatPool, Storage& storage);

    /// Whether `route` has this sender's lead track and id.
    bool canPublish(const Route& route) const;
    void setRoute(const Route& route);

    /// Encodes the audio captured since the last call, and serves the receivers.
    void pollStream();

    const Route& getRoute() const { return route_; }
    const Session& getSession() const { return *session_; }
    Server& getServer() { return server_; }

private:
    bool isTrackPresent(std::size_t trackIndex) const { return trackIndex == 0 || aligner_.isStemPresent(trackIndex - 1); }
    bool detectIdleLead();
    bool publishSpans();
    void publishSpan(const AlignedSpan& span);
    void publishIdleSession();
    void updateSession(const std::vector<std::size_t>& trackIndexes, const HostTimecode& hostTimecode);
    Session describeSession() const;
    void finishFrame();

    std::string senderId_;
    std::string computerName_ = getComputerName();
    Route route_;
    bool hasRouteChanged_ = true;
    /// Indexes in `route_.tracks` of the session's sources.
    std::vector<std::size_t> trackIndexes_{0};
    HostTimecode hostTimecode_;
    std::shared_ptr<const Session> session_;

    Aligner aligner_;
    /// The lead's sequence at which the stream's own sequence is 0.
    std::optional<std::int64_t> firstSequence_;
    std::optional<FrameBuilder> frame_;
    std::int64_t leadEndSequence_ = 0;
    std::optional<Clock::time_point> lastAudioTime_;
    Server server_;
};

}
