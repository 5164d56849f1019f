#pragma once

#include <chrono>
#include <future>
#include <mutex>
#include <thread>

#include "Instance.h"

namespace cupola::test {

/// The host's audio threads and transport. Instances are processed on two threads, in a new random order each cycle.
class Engine {
public:
    /// Runs `task` on the audio thread between two cycles, and waits for it. Every other method is called from such a task.
    void runBetweenCycles(const std::function<void()>& task);

    void addInstance(Instance& instance) { instances_.push_back(&instance); }
    void removeInstance(Instance& instance) { std::erase(instances_, &instance); }

    /// The fields of `changes` are listed in support/TestHost.ts.
    void setTransport(const Json& changes);

    /// Processes `sampleCount` samples at full speed, as a bounce does.
    void renderOffline(std::int64_t sampleCount);

private:
    void runCycles(const std::stop_token& stopToken);
    void runPendingTask();
    void processCycle(int sampleCount, v3_process_mode mode);

    std::vector<Instance*> instances_;
    v3_process_context context_{};
    int blockSize_ = 512;
    /// A multiple of real time at 48 kHz. At 0 nothing is processed.
    double speed_ = 0;

    std::mutex taskMutex_;
    std::packaged_task<void()> pendingTask_;
    std::jthread thread_{[this](const std::stop_token& stopToken) { runCycles(stopToken); }};
};

}
