#pragma once

#include <variant>

#include "wire/Session.h"
#include "wire/framing.h"

// The control messages of docs/protocol.md.
namespace cupola {

constexpr int PROTOCOL_VERSION = 1;

struct StreamCursor {
    std::string streamId;
    std::int64_t sequence = 0;
};

/// Also stands for a hello of another protocol version, which gets the same answer.
struct Query {};

struct Hello {
    std::string receiverId;
    std::string receiverName;
    std::optional<std::string> senderId;
    std::optional<StreamCursor> resume;
};

struct Ack {
    std::int64_t byteCount = 0;
};

using ReceiverMessage = std::variant<Query, Hello, Ack>;

/// Throws ProtocolError.
ReceiverMessage parseReceiverMessage(const Bytes& payload);

Bytes encodeStatus(const Session& session, std::size_t receiverCount);
Bytes encodeWaiting(const Session& session);
Bytes encodeFull(const Session& session);
Bytes encodeAccepted(const Session& session, const StreamCursor& cursor);
Bytes encodeSession(const Session& session);
Bytes encodeHeartbeat(bool isIdle, std::int64_t backlog);

}
