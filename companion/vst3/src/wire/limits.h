#pragma once

#include <cstddef>
#include <cstdint>

// The limits of docs/protocol.md.
namespace cupola {

constexpr std::size_t MAX_SOURCES = 64;
constexpr std::size_t MAX_CHANNELS = 256;
constexpr int MAX_SOURCE_CHANNELS = 16;
constexpr int MAX_FRAME_SAMPLES = 2048;
constexpr int MIN_SAMPLE_RATE = 44100;
constexpr int MAX_SAMPLE_RATE = 192000;
constexpr std::int64_t MAX_POSITION = std::int64_t{1} << 40;
constexpr std::int64_t MAX_COUNT = (std::int64_t{1} << 53) - 1;
constexpr std::size_t MAX_RECEIVERS = 4;
constexpr std::size_t MAX_RECEIVER_PAYLOAD_BYTES = 4096;
constexpr std::size_t MAX_ID_LENGTH = 64;
constexpr std::size_t MAX_NAME_LENGTH = 255;

}
