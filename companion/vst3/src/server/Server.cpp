#include "server/Server.h"

#include "utility/text.h"

namespace cupola {

namespace {

constexpr std::size_t MAX_CONNECTIONS = 64;
constexpr auto HEARTBEAT_INTERVAL = 500ms;

}

Server::Server(SeatPool& seatPool, const Storage& storage, std::shared_ptr<const Session> session)
    : seatPool_(seatPool), storage_(storage), session_(std::move(session)), streamId_(createRandomId()) {}

void Server::pollReceivers(bool isIdle) {
    acceptConnections();
    for (Receiver& receiver : receivers_) {
        if (const std::optional<ReceiverMessage> message = receiver.connection.readInput()) {
            handleOpeningMessage(receiver, *message);
        }
        if (receiver.seat) {
            queueFrames(receiver);
        }
        if ((receiver.seat || receiver.isWaiting) && Clock::now() - receiver.lastHeartbeatTime >= HEARTBEAT_INTERVAL) {
            const std::int64_t backlog = receiver.seat ? history_.getEndSequence() - receiver.cursor : 0;
            receiver.connection.queueMessage(encodeHeartbeat(isIdle, backlog));
            receiver.lastHeartbeatTime = Clock::now();
        }
        receiver.connection.writeOutput();
        if (!receiver.connection.isOpen()) {
            // Freed at once, because a receiver later in the list may be asking for it.
            receiver.seat.reset();
        }
    }
    receivers_.remove_if([](const Receiver& receiver) { return !receiver.connection.isOpen(); });
}

void Server::applyApprovals() {
    for (Receiver& receiver : receivers_) {
        if (receiver.isWaiting && isAllowed(receiver)) {
            receiver.isWaiting = false;
            assignSeat(receiver);
        } else if (receiver.seat && !isAllowed(receiver)) {
            receiver.connection.close();
        }
    }
}

std::size_t Server::getSeatedCount() const {
    return std::ranges::count_if(receivers_, [](const Receiver& receiver) { return receiver.seat != nullptr; });
}

std::vector<Hello> Server::listWaitingReceivers() const {
    std::vector<Hello> hellos;
    for (const Receiver& receiver : receivers_) {
        if (receiver.isWaiting && std::ranges::count(hellos, receiver.hello.receiverId, &Hello::receiverId) == 0) {
            hellos.push_back(receiver.hello);
        }
    }
    return hellos;
}

void Server::acceptConnections() {
    for (std::size_t count = 0; count < MAX_CONNECTIONS; ++count) {
        std::unique_ptr<Socket> socket = listener_.acceptConnection();
        if (!socket) {
            return;
        }
        if (receivers_.size() < MAX_CONNECTIONS) {
            receivers_.emplace_back(std::move(socket));
        }
    }
}

void Server::handleOpeningMessage(Receiver& receiver, const ReceiverMessage& message) {
    const Hello* hello = std::get_if<Hello>(&message);
    if (hello == nullptr || (hello->senderId && hello->senderId != session_->senderId)) {
        receiver.connection.queueLastMessage(encodeStatus(*session_, seatPool_.getUsedCount()));
        return;
    }
    receiver.hello = *hello;
    if (isAllowed(receiver)) {
        assignSeat(receiver);
    } else {
        receiver.isWaiting = true;
        receiver.connection.queueMessage(encodeWaiting(*session_));
    }
}

bool Server::isAllowed(const Receiver& receiver) const {
    return receiver.connection.isPeerLoopback() || storage_.isTabletAllowed(receiver.hello.receiverId);
}

void Server::assignSeat(Receiver& receiver) {
    receiver.seat = claimSeat(receiver.hello.receiverId);
    if (!receiver.seat) {
        receiver.connection.queueLastMessage(encodeFull(*session_));
        return;
    }
    receiver.cursor = getStartSequence(receiver.hello.resume);
    receiver.connection.queueMessage(encodeAccepted(*session_, {streamId_, receiver.cursor}));
}

/// A receiver that reconnects takes over the seat of its older connection.
SeatPool::Seat Server::claimSeat(const std::string& receiverId) {
    for (Receiver& receiver : receivers_) {
        if (receiver.seat && receiver.hello.receiverId == receiverId) {
            receiver.connection.close();
            return std::move(receiver.seat);
        }
    }
    return seatPool_.acquireSeat();
}

std::int64_t Server::getStartSequence(const std::optional<StreamCursor>& resume) const {
    if (!resume) {
        return history_.getEndSequence();
    }
    return resume->streamId == streamId_ ? std::min(resume->sequence, history_.getEndSequence()) : 0;
}

void Server::queueFrames(Receiver& receiver) const {
    while (receiver.connection.canSendAudio()) {
        const EncodedFrame* frame = history_.findFrame(receiver.cursor);
        const std::shared_ptr<const Session>& session = frame != nullptr ? frame->session : session_;
        if (session != receiver.sentSession) {
            receiver.connection.queueMessage(encodeSession(*session));
            receiver.sentSession = session;
        }
        if (frame == nullptr) {
            return;
        }
        receiver.connection.queueMessage(frame->message);
        receiver.cursor = frame->sequence + frame->sampleCount;
    }
}

}
