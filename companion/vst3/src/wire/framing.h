#pragma once

#include <cstdint>
#include <optional>
#include <span>
#include <stdexcept>
#include <vector>

namespace cupola {

using Bytes = std::vector<std::uint8_t>;

enum class MessageKind : std::uint8_t { control = 1, audio = 2 };

/// The peer broke docs/protocol.md, and its connection is to be closed.
struct ProtocolError : std::runtime_error {
    using std::runtime_error::runtime_error;
};

inline void appendLittleEndian(Bytes& bytes, std::int64_t value, int byteCount) {
    for (int index = 0; index < byteCount; ++index) {
        bytes.push_back(static_cast<std::uint8_t>(value >> (8 * index)));
    }
}

/// Returns `payload` with the message header in front.
Bytes frameMessage(MessageKind kind, std::span<const std::uint8_t> payload);

/// Removes the first complete message from a receiver's `input` and returns its payload. Throws ProtocolError.
std::optional<Bytes> takeControlPayload(Bytes& input);

}
