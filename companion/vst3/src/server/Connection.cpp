#include "server/Connection.h"

#include <array>

namespace cupola {

namespace {

constexpr auto RECEIVER_TIMEOUT = 5s;
constexpr std::int64_t MAX_UNACKNOWLEDGED_BYTES = 2 << 20;

/// One read per poll, so that a peer that floods the connection cannot occupy the thread.
constexpr std::size_t READ_BUFFER_BYTES = 8192;

}

Connection::Connection(std::unique_ptr<Socket> socket) : socket_(std::move(socket)) {}

std::optional<ReceiverMessage> Connection::readInput() {
    const Clock::time_point readTime = Clock::now();
    std::array<std::uint8_t, READ_BUFFER_BYTES> buffer;
    const std::size_t byteCount = socket_->readSome(buffer);
    std::optional<ReceiverMessage> openingMessage;
    if (!isEnding_) {
        input_.insert(input_.end(), buffer.begin(), buffer.begin() + byteCount);
        try {
            openingMessage = parseInput();
        } catch (const ProtocolError&) {
            close();
        }
    }
    if (readTime - lastMessageTime_ > RECEIVER_TIMEOUT) {
        close();
    }
    return openingMessage;
}

std::optional<ReceiverMessage> Connection::parseInput() {
    std::optional<ReceiverMessage> openingMessage;
    while (const std::optional<Bytes> payload = takeControlPayload(input_)) {
        const ReceiverMessage message = parseReceiverMessage(*payload);
        const Ack* ack = std::get_if<Ack>(&message);
        if (hasOpeningMessage_ != (ack != nullptr)) {
            throw ProtocolError("The message is out of order.");
        }
        if (ack != nullptr) {
            applyAck(*ack);
        } else {
            openingMessage = message;
        }
        hasOpeningMessage_ = true;
        lastMessageTime_ = Clock::now();
    }
    return openingMessage;
}

void Connection::applyAck(const Ack& ack) {
    if (ack.byteCount < acknowledgedByteCount_ || ack.byteCount > writtenByteCount_) {
        throw ProtocolError("byteCount " + std::to_string(ack.byteCount) + " decreased, or exceeds what was sent.");
    }
    acknowledgedByteCount_ = ack.byteCount;
}

bool Connection::canSendAudio() const {
    return queuedByteCount_ - acknowledgedByteCount_ < MAX_UNACKNOWLEDGED_BYTES;
}

void Connection::queueMessage(std::shared_ptr<const Bytes> message) {
    queuedByteCount_ += std::ssize(*message);
    output_.push_back(std::move(message));
}

void Connection::queueMessage(Bytes message) {
    queueMessage(std::make_shared<const Bytes>(std::move(message)));
}

void Connection::queueLastMessage(Bytes message) {
    queueMessage(std::move(message));
    isEnding_ = true;
}

void Connection::writeOutput() {
    while (!output_.empty()) {
        const auto remainder = std::span(*output_.front()).subspan(outputOffset_);
        const std::size_t byteCount = socket_->writeSome(remainder);
        writtenByteCount_ += static_cast<std::int64_t>(byteCount);
        if (byteCount < remainder.size()) {
            outputOffset_ += byteCount;
            return;
        }
        output_.pop_front();
        outputOffset_ = 0;
        if (isEnding_ && output_.empty()) {
            socket_->shutdownOutput();
        }
    }
}

}
