#include "server/SeatPool.h"

namespace cupola {

SeatPool::Seat SeatPool::acquireSeat() {
    for (std::size_t index = 0; index < MAX_RECEIVERS; ++index) {
        if (!ownedSeats_[index] && locks_.tryLock(index)) {
            ownedSeats_.set(index);
            return Seat(this, Releaser{index});
        }
    }
    return nullptr;
}

std::size_t SeatPool::getUsedCount() {
    std::size_t count = 0;
    for (std::size_t index = 0; index < MAX_RECEIVERS; ++index) {
        if (ownedSeats_[index] || locks_.isLockedByOtherProcess(index)) {
            ++count;
        }
    }
    return count;
}

void SeatPool::releaseSeat(std::size_t index) {
    locks_.unlock(index);
    ownedSeats_.reset(index);
}

}
