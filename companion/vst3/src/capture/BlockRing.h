#pragma once

#include <atomic>
#include <memory>

#include "capture/Block.h"

namespace cupola {

/// A wait-free queue of blocks from one audio thread to one reader. A block that does not fit is counted as lost.
class BlockRing {
public:
    /// 4 MiB: 1.8 s of 7.1.4 at 48 kHz.
    static constexpr std::size_t SAMPLE_CAPACITY = 1 << 20;
    static constexpr std::size_t BLOCK_CAPACITY = 1 << 12;

    /// Audio thread. `Sample` is float or double.
    template <typename Sample>
    void pushBlock(BlockInfo info, const Sample* const* channels);

    /// Reader. Returns null when the ring is empty.
    std::shared_ptr<const Block> popBlock();

    /// Reader.
    void discardBlocks();

    /// Samples per channel pushed so far, lost ones included.
    std::int64_t getEndSequence() const { return endSequence_; }

    std::int64_t getLostBlockCount() const { return lostBlockCount_; }

private:
    void releaseBlock(const BlockInfo& info);

    std::vector<float> samples_ = std::vector<float>(SAMPLE_CAPACITY);
    std::vector<BlockInfo> infos_ = std::vector<BlockInfo>(BLOCK_CAPACITY);

    // Running totals. An index is the total modulo the capacity.
    std::uint64_t writtenSampleCount_ = 0;
    std::atomic<std::uint64_t> writtenBlockCount_ = 0;
    std::atomic<std::uint64_t> readSampleCount_ = 0;
    std::atomic<std::uint64_t> readBlockCount_ = 0;

    std::atomic<std::int64_t> endSequence_ = 0;
    std::atomic<std::int64_t> lostBlockCount_ = 0;
};

}
