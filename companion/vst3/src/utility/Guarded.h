#pragma once

#include <mutex>
#include <utility>

namespace cupola {

/// A value that threads exchange by copy, under a mutex. Not for the audio thread.
template <typename Value>
class Guarded {
public:
    Value load() const {
        const std::lock_guard lock(mutex_);
        return value_;
    }

    void store(Value value) {
        const std::lock_guard lock(mutex_);
        value_ = std::move(value);
    }

private:
    mutable std::mutex mutex_;
    Value value_{};
};

}
