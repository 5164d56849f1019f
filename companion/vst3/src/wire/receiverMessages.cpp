#include <cmath>

#include <nlohmann/json.hpp>

#include "utility/text.h"
#include "wire/limits.h"
#include "wire/messages.h"

namespace cupola {

namespace {

std::int64_t readInteger(const nlohmann::json& object, const std::string& key, std::int64_t minimum) {
    const auto value = object.at(key).get<double>();
    if (value != std::floor(value) || value < static_cast<double>(minimum) || value > static_cast<double>(MAX_COUNT)) {
        throw ProtocolError(key + " is not an integer in range.");
    }
    return static_cast<std::int64_t>(value);
}

/// Lengths are in UTF-16 code units.
std::string readText(const nlohmann::json& object, const std::string& key, std::size_t minLength, std::size_t maxLength) {
    auto text = object.at(key).get<std::string>();
    const std::size_t length = toUtf16(text).size();
    if (length < minLength || length > maxLength) {
        throw ProtocolError(key + " has the invalid length " + std::to_string(length) + ".");
    }
    return text;
}

std::string readId(const nlohmann::json& object, const std::string& key) {
    return readText(object, key, 1, MAX_ID_LENGTH);
}

Hello readHello(const nlohmann::json& message) {
    Hello hello;
    hello.receiverId = readId(message, "receiverId");
    hello.receiverName = readText(message, "receiverName", 0, MAX_NAME_LENGTH);
    if (message.contains("senderId")) {
        hello.senderId = readId(message, "senderId");
    }
    if (message.contains("resume")) {
        hello.resume = StreamCursor{readId(message["resume"], "streamId"), readInteger(message["resume"], "sequence", 0)};
    }
    return hello;
}

ReceiverMessage readReceiverMessage(const nlohmann::json& message) {
    const auto type = message.at("type").get<std::string>();
    if (type == "ack") {
        return Ack{readInteger(message, "byteCount", 0)};
    }
    if (type != "query" && type != "hello") {
        throw ProtocolError("The message type is unknown.");
    }
    if (readInteger(message, "version", -MAX_COUNT) != PROTOCOL_VERSION || type == "query") {
        return Query{};
    }
    return readHello(message);
}

}

ReceiverMessage parseReceiverMessage(const Bytes& payload) {
    try {
        return readReceiverMessage(nlohmann::json::parse(std::string(payload.begin(), payload.end())));
    } catch (const nlohmann::json::exception& error) {
        throw ProtocolError(error.what());
    }
}

}
