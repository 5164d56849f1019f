#pragma once

#include <memory>

#include "wire/limits.h"

namespace cupola {

/// The four seats, shared by every sender in the host.
class SeatPool {
    struct Releaser {
        void operator()(SeatPool* pool) const { --pool->usedCount_; }
    };

public:
    /// Frees its seat when it is destroyed.
    using Seat = std::unique_ptr<SeatPool, Releaser>;

    /// Returns null when every seat is in use.
    Seat acquireSeat() {
        if (usedCount_ == MAX_RECEIVERS) {
            return nullptr;
        }
        ++usedCount_;
        return Seat(this);
    }

    std::size_t getUsedCount() const { return usedCount_; }

private:
    std::size_t usedCount_ = 0;
};

}
