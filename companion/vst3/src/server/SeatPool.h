#pragma once

#include <bitset>
#include <memory>

#include "server/FileLocks.h"
#include "wire/limits.h"

namespace cupola {

/// The four seats, shared by every sender in every process that uses the same lock file.
class SeatPool {
    struct Releaser {
        std::size_t index;
        void operator()(SeatPool* pool) const { pool->releaseSeat(index); }
    };

public:
    /// Frees its seat when it is destroyed.
    using Seat = std::unique_ptr<SeatPool, Releaser>;

    explicit SeatPool(const std::filesystem::path& lockPath) : locks_(lockPath) {}

    /// Returns null when every seat is in use.
    Seat acquireSeat();

    /// Includes the seats of other processes.
    std::size_t getUsedCount();

private:
    void releaseSeat(std::size_t index);

    FileLocks locks_;
    std::bitset<MAX_RECEIVERS> ownedSeats_;
};

}
