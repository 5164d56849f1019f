#pragma once

#include <list>

#include "server/Connection.h"
#include "server/FrameHistory.h"
#include "server/SeatPool.h"
#include "server/Storage.h"

namespace cupola {

/// One sender of docs/protocol.md. Nothing here blocks: all socket work happens in pollReceivers.
class Server {
public:
    /// Throws std::system_error if it cannot listen.
    Server(SeatPool& seatPool, const Storage& storage, std::shared_ptr<const Session> session);

    void setSession(std::shared_ptr<const Session> session) { session_ = std::move(session); }
    void addFrame(EncodedFrame frame) { history_.addFrame(std::move(frame)); }

    /// Accepts, reads and writes. `isIdle` is reported in heartbeats.
    void pollReceivers(bool isIdle);

    /// Admits the waiting receivers that are now allowed, and disconnects the seated ones that no longer are.
    void applyApprovals();

    int getPort() const { return listener_.getPort(); }
    std::size_t getSeatedCount() const;

    /// One entry for each receiver id, the longest wait first.
    std::vector<Hello> listWaitingReceivers() const;

private:
    struct Receiver {
        explicit Receiver(std::unique_ptr<Socket> socket) : connection(std::move(socket)) {}

        Connection connection;
        Hello hello;
        bool isWaiting = false;
        SeatPool::Seat seat;
        Clock::time_point lastHeartbeatTime = Clock::now();
        /// The sequence of the next sample that it needs.
        std::int64_t cursor = 0;
        std::shared_ptr<const Session> sentSession;
    };

    void acceptConnections();
    void handleOpeningMessage(Receiver& receiver, const ReceiverMessage& message);
    bool isAllowed(const Receiver& receiver) const;
    void assignSeat(Receiver& receiver);
    SeatPool::Seat claimSeat(const std::string& receiverId);
    std::int64_t getStartSequence(const std::optional<StreamCursor>& resume) const;
    void queueFrames(Receiver& receiver) const;

    SeatPool& seatPool_;
    const Storage& storage_;
    std::shared_ptr<const Session> session_;
    std::string streamId_;
    FrameHistory history_;
    Listener listener_;
    std::list<Receiver> receivers_;
};

}
