#pragma once

#include <deque>

#include "server/Socket.h"
#include "utility/Clock.h"
#include "wire/messages.h"

namespace cupola {

/// The sender's end of one TCP connection: message order, acknowledgements, the timeout and the send queue.
class Connection {
public:
    explicit Connection(std::unique_ptr<Socket> socket);

    bool isOpen() const { return socket_->isOpen(); }
    bool isPeerLoopback() const { return socket_->isPeerLoopback(); }

    /// Reads what has arrived, and returns the opening Query or Hello once. Closes on a protocol error or a timeout.
    std::optional<ReceiverMessage> readInput();

    /// Whether little enough is unacknowledged for another audio frame to start.
    bool canSendAudio() const;

    void queueMessage(std::shared_ptr<const Bytes> message);
    void queueMessage(Bytes message);

    /// Ends the output after `message`. The input is still drained, because unread bytes would reset the connection.
    void queueLastMessage(Bytes message);

    void writeOutput();
    void close() { socket_->close(); }

private:
    std::optional<ReceiverMessage> parseInput();
    void applyAck(const Ack& ack);

    std::unique_ptr<Socket> socket_;
    Bytes input_;
    bool hasOpeningMessage_ = false;
    Clock::time_point lastMessageTime_ = Clock::now();

    std::deque<std::shared_ptr<const Bytes>> output_;
    /// Bytes of the first message in `output_` that are already written.
    std::size_t outputOffset_ = 0;
    bool isEnding_ = false;

    std::int64_t queuedByteCount_ = 0;
    std::int64_t writtenByteCount_ = 0;
    std::int64_t acknowledgedByteCount_ = 0;
};

}
