#include "utility/PeriodicThread.h"

#include <cstdio>

namespace cupola {

namespace {

void runUntilStopped(Clock::duration interval, const std::function<void()>& task, std::future<void> stopRequest) {
    while (stopRequest.wait_for(interval) == std::future_status::timeout) {
        try {
            task();
        } catch (const std::exception& error) {
            // An exception that left the thread would terminate the host, with its unsaved session.
            std::fprintf(stderr, "Cupola Send: %s\n", error.what());
        }
    }
}

}

PeriodicThread::PeriodicThread(Clock::duration interval, std::function<void()> task)
    : thread_(runUntilStopped, interval, std::move(task), stopRequest_.get_future()) {}

PeriodicThread::~PeriodicThread() {
    stopRequest_.set_value();
    thread_.join();
}

}
