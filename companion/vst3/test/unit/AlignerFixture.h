#pragma once

#include <numeric>

#include "publish/Aligner.h"

namespace cupola::test {

constexpr int SECOND = 48000;

/// Samples of the master, by what the stem held beside them.
struct SampleCounts {
    int aligned = 0;
    int misaligned = 0;
    int silent = 0;
    int absent = 0;
};

/// A master and one stem. Each sample's value is its time, so aligned samples are equal.
struct AlignerFixture {
    std::shared_ptr<Tap> master = std::make_shared<Tap>();
    std::shared_ptr<Tap> stem = std::make_shared<Tap>();
    Aligner aligner{master};

    AlignerFixture() {
        stem->isActive = true;
        aligner.setStems({stem});
    }

    static void pushRamp(Tap& tap, BlockInfo info, int firstValue, int sampleCount) {
        std::vector<float> samples(sampleCount);
        std::iota(samples.begin(), samples.end(), static_cast<float>(firstValue));
        const std::vector<const float*> channels(info.channelCount, samples.data());
        info.sampleCount = sampleCount;
        info.sampleRate = SECOND;
        tap.ring.pushBlock(info, channels.data());
    }

    static void pushPlaying(Tap& tap, int start, int end, int blockSize = 100, int channelCount = 1) {
        BlockInfo info;
        info.channelCount = channelCount;
        info.isPlaying = true;
        for (int position = start; position < end; position += blockSize) {
            info.position = position;
            pushRamp(tap, info, position, std::min(blockSize, end - position));
        }
    }

    static void pushStopped(Tap& tap, int start, int end, bool hasContinuousTime) {
        BlockInfo info;
        info.channelCount = 1;
        for (int time = start; time < end; time += 100) {
            if (hasContinuousTime) {
                info.continuousTime = time;
            }
            pushRamp(tap, info, time, 100);
        }
    }

    SampleCounts readSpans() {
        SampleCounts counts;
        while (const std::optional<AlignedSpan> span = aligner.readSpan()) {
            const Slice& masterSlice = span->slices[0];
            const Slice& stemSlice = span->slices[1];
            if (!aligner.isStemPresent(0)) {
                counts.absent += span->sampleCount;
            } else if (!stemSlice.block) {
                counts.silent += span->sampleCount;
            } else if (masterSlice.block->samples[masterSlice.offset] == stemSlice.block->samples[stemSlice.offset]) {
                counts.aligned += span->sampleCount;
            } else {
                counts.misaligned += span->sampleCount;
            }
        }
        return counts;
    }
};

}
