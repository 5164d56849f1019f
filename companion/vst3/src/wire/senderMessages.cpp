#include <nlohmann/json.hpp>

#include "wire/messages.h"

namespace cupola {

namespace {

Bytes encodeControl(const nlohmann::json& message) {
    const std::string text = message.dump();
    return frameMessage(MessageKind::control, Bytes(text.begin(), text.end()));
}

nlohmann::json describeSource(const Source& source) {
    return {
        {"id", source.id},
        {"label", source.label},
        {"role", getRoleName(source.role)},
        {"format", source.layout.format},
        {"speakers", source.layout.speakers},
        {"colour", source.colour ? nlohmann::json(*source.colour) : nlohmann::json(nullptr)},
        {"group", source.group},
    };
}

}

Bytes encodeStatus(const Session& session, std::size_t receiverCount) {
    return encodeControl({
        {"type", "status"},
        {"version", PROTOCOL_VERSION},
        {"senderId", session.senderId},
        {"senderName", session.senderName},
        {"role", getRoleName(session.sources.front().role)},
        {"stemCount", session.getStemCount()},
        {"receiverCount", receiverCount},
    });
}

Bytes encodeWaiting(const Session& session) {
    return encodeControl({{"type", "waiting"}, {"senderId", session.senderId}});
}

Bytes encodeFull(const Session& session) {
    return encodeControl({{"type", "full"}, {"senderId", session.senderId}});
}

Bytes encodeAccepted(const Session& session, const StreamCursor& cursor) {
    return encodeControl({
        {"type", "accepted"},
        {"senderId", session.senderId},
        {"streamId", cursor.streamId},
        {"sequence", cursor.sequence},
    });
}

Bytes encodeSession(const Session& session) {
    const auto& [numerator, denominator, dropFrame] = session.frameRate;
    nlohmann::json sources = nlohmann::json::array();
    for (const Source& source : session.sources) {
        sources.push_back(describeSource(source));
    }
    return encodeControl({
        {"type", "session"},
        {"senderId", session.senderId},
        {"senderName", session.senderName},
        {"sampleRate", session.sampleRate},
        {"frameRate", {{"numerator", numerator}, {"denominator", denominator}, {"dropFrame", dropFrame}}},
        {"startOffset", session.startOffset},
        {"sources", sources},
    });
}

Bytes encodeHeartbeat(bool isIdle, std::int64_t backlog) {
    return encodeControl({{"type", "heartbeat"}, {"isIdle", isIdle}, {"backlog", backlog}});
}

}
