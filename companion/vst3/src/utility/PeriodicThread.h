#pragma once

#include <functional>
#include <future>
#include <thread>

#include "utility/Clock.h"

namespace cupola {

/// Calls `task` on its own thread, with a pause of `interval` between calls, until it is destroyed.
class PeriodicThread {
public:
    PeriodicThread(Clock::duration interval, std::function<void()> task);
    ~PeriodicThread();

private:
    std::promise<void> stopRequest_;
    std::thread thread_;
};

}
