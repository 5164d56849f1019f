#include "wire/FrameBuilder.h"

#include <cmath>

#include "wire/limits.h"

namespace cupola {

namespace {

constexpr std::int32_t FULL_SCALE = 8388608;
constexpr int BYTES_PER_SAMPLE = 3;
constexpr std::uint8_t FLAG_SILENT = 1;
constexpr std::uint8_t FLAG_CLIPPED = 2;

std::int32_t quantiseSample(float sample) {
    if (std::isnan(sample)) {
        return 0;
    }
    // Shifted to be positive, so that the conversion rounds down without a call to floor.
    const double shifted = std::clamp(double{sample} * FULL_SCALE + FULL_SCALE + 0.5, 0.0, 2.0 * FULL_SCALE - 1);
    return static_cast<std::int32_t>(shifted) - FULL_SCALE;
}

}

FrameBuilder::FrameBuilder(FrameStart start, std::size_t channelCount) : start_(std::move(start)), channels_(channelCount) {}

bool FrameBuilder::canAppend(const FrameStart& next, int sampleCount) const {
    FrameStart end = start_;
    end.sequence += sampleCount_;
    end.position += start_.isPlaying ? sampleCount_ : 0;
    return next == end && sampleCount_ + sampleCount <= MAX_FRAME_SAMPLES;
}

void FrameBuilder::appendSamples(std::span<const float* const> channels, int sampleCount) {
    for (std::size_t index = 0; index < channels_.size(); ++index) {
        channels_[index].appendSamples(channels[index], sampleCount);
    }
    sampleCount_ += sampleCount;
}

void FrameBuilder::Channel::appendSamples(const float* samples, int sampleCount) {
    const std::size_t startOffset = pcm.size();
    pcm.resize(startOffset + BYTES_PER_SAMPLE * sampleCount);
    if (samples == nullptr) {
        return;
    }
    std::uint8_t* output = &pcm[startOffset];
    std::int32_t usedBits = 0;
    bool isInRange = true;
    for (const float sample : std::span(samples, sampleCount)) {
        const std::int32_t value = quantiseSample(sample);
        *output++ = static_cast<std::uint8_t>(value);
        *output++ = static_cast<std::uint8_t>(value >> 8);
        *output++ = static_cast<std::uint8_t>(value >> 16);
        usedBits |= value;
        // False for NaN too.
        isInRange &= std::abs(sample) <= 1;
    }
    hasSignal |= usedBits != 0;
    isClipped |= !isInRange;
}

EncodedFrame FrameBuilder::encodeFrame() const {
    Bytes payload;
    appendLittleEndian(payload, start_.sequence, 8);
    appendLittleEndian(payload, start_.position, 8);
    appendLittleEndian(payload, sampleCount_, 2);
    appendLittleEndian(payload, std::ssize(channels_), 2);
    appendLittleEndian(payload, start_.isPlaying ? 1 : 0, 4);
    payload.reserve(payload.size() + channels_.size() * (1 + BYTES_PER_SAMPLE * sampleCount_));
    for (const Channel& channel : channels_) {
        payload.push_back((channel.hasSignal ? 0 : FLAG_SILENT) | (channel.isClipped ? FLAG_CLIPPED : 0));
    }
    for (const Channel& channel : channels_) {
        if (channel.hasSignal) {
            payload.insert(payload.end(), channel.pcm.begin(), channel.pcm.end());
        }
    }
    return {start_.session, start_.sequence, sampleCount_, std::make_shared<const Bytes>(frameMessage(MessageKind::audio, payload))};
}

}
