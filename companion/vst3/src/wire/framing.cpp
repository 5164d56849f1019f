#include "wire/framing.h"

#include <algorithm>
#include <array>
#include <string>

#include "wire/limits.h"

namespace cupola {

namespace {

constexpr std::array<std::uint8_t, 3> MAGIC{'C', 'U', 'P'};
constexpr std::size_t HEADER_BYTES = 8;

}

Bytes frameMessage(MessageKind kind, std::span<const std::uint8_t> payload) {
    Bytes message(MAGIC.begin(), MAGIC.end());
    message.push_back(static_cast<std::uint8_t>(kind));
    appendLittleEndian(message, std::ssize(payload), 4);
    message.insert(message.end(), payload.begin(), payload.end());
    return message;
}

std::optional<Bytes> takeControlPayload(Bytes& input) {
    if (input.size() < HEADER_BYTES) {
        return std::nullopt;
    }
    if (!std::equal(MAGIC.begin(), MAGIC.end(), input.begin()) || MessageKind{input[3]} != MessageKind::control) {
        throw ProtocolError("The header is not that of a control message.");
    }
    const std::size_t payloadLength = input[4] | input[5] << 8 | input[6] << 16 | std::size_t{input[7]} << 24;
    if (payloadLength > MAX_RECEIVER_PAYLOAD_BYTES) {
        throw ProtocolError("The payload length " + std::to_string(payloadLength) + " exceeds the limit.");
    }
    if (input.size() < HEADER_BYTES + payloadLength) {
        return std::nullopt;
    }
    const auto payloadStart = input.begin() + HEADER_BYTES;
    Bytes payload(payloadStart, payloadStart + payloadLength);
    input.erase(input.begin(), payloadStart + payloadLength);
    return payload;
}

}
