#include "capture/BlockRing.h"

#include <algorithm>

namespace cupola {

namespace {

static_assert(std::atomic<std::uint64_t>::is_always_lock_free && std::atomic<double>::is_always_lock_free);

std::atomic<std::uint64_t> nextCaptureIndex = 0;

std::size_t getTotalSampleCount(const BlockInfo& info) {
    return static_cast<std::size_t>(info.sampleCount) * info.channelCount;
}

}

template <typename Sample>
void BlockRing::pushBlock(BlockInfo info, const Sample* const* channels) {
    info.sequence = endSequence_.fetch_add(info.sampleCount);
    info.captureIndex = nextCaptureIndex++;

    const bool hasFreeSlot = writtenBlockCount_ - readBlockCount_ < BLOCK_CAPACITY;
    if (!hasFreeSlot || writtenSampleCount_ - readSampleCount_ + getTotalSampleCount(info) > SAMPLE_CAPACITY) {
        ++lostBlockCount_;
        return;
    }
    for (int channel = 0; channel < info.channelCount; ++channel) {
        const Sample* input = channels[channel];
        const std::size_t start = writtenSampleCount_ % SAMPLE_CAPACITY;
        const std::size_t countBeforeWrap = std::min<std::size_t>(info.sampleCount, SAMPLE_CAPACITY - start);
        std::copy(input, input + countBeforeWrap, samples_.data() + start);
        std::copy(input + countBeforeWrap, input + info.sampleCount, samples_.data());
        writtenSampleCount_ += info.sampleCount;
    }
    infos_[writtenBlockCount_ % BLOCK_CAPACITY] = info;
    ++writtenBlockCount_;
}

template void BlockRing::pushBlock(BlockInfo, const float* const*);
template void BlockRing::pushBlock(BlockInfo, const double* const*);

std::shared_ptr<const Block> BlockRing::popBlock() {
    if (readBlockCount_ == writtenBlockCount_) {
        return nullptr;
    }
    const BlockInfo info = infos_[readBlockCount_ % BLOCK_CAPACITY];
    const std::size_t start = readSampleCount_ % SAMPLE_CAPACITY;
    std::vector<float> samples(getTotalSampleCount(info));
    const std::size_t countBeforeWrap = std::min(samples.size(), SAMPLE_CAPACITY - start);
    std::copy_n(samples_.data() + start, countBeforeWrap, samples.data());
    std::copy_n(samples_.data(), samples.size() - countBeforeWrap, samples.data() + countBeforeWrap);
    releaseBlock(info);
    return std::make_shared<const Block>(Block{info, std::move(samples)});
}

void BlockRing::discardBlocks() {
    const std::uint64_t endBlockCount = writtenBlockCount_;
    while (readBlockCount_ < endBlockCount) {
        releaseBlock(infos_[readBlockCount_ % BLOCK_CAPACITY]);
    }
}

void BlockRing::releaseBlock(const BlockInfo& info) {
    readSampleCount_ += getTotalSampleCount(info);
    ++readBlockCount_;
}

}
