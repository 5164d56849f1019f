#include "Engine.h"

#include <random>
#include <span>
#include <utility>

#include "utility/Clock.h"

namespace cupola::test {

namespace {

/// A busy machine slows the transport down, instead of causing a burst that no real-time host would produce.
constexpr auto MAX_CATCH_UP_TIME = 20ms;

}

void Engine::runBetweenCycles(const std::function<void()>& task) {
    std::future<void> completion;
    {
        const std::lock_guard lock(taskMutex_);
        pendingTask_ = std::packaged_task<void()>(task);
        completion = pendingTask_.get_future();
    }
    completion.get();
}

void Engine::setTransport(const Json& changes) {
    const bool isPlaying = changes.value("isPlaying", (context_.state & V3_PROCESS_CTX_PLAYING) != 0);
    context_.state = V3_PROCESS_CTX_SMPTE_VALID | V3_PROCESS_CTX_CONT_TIME_VALID | (isPlaying ? V3_PROCESS_CTX_PLAYING : 0);
    context_.project_time_in_samples = changes.value("position", context_.project_time_in_samples);
    context_.frame_rate.fps = changes.value("framesPerSecond", context_.frame_rate.fps);
    context_.frame_rate.flags = changes.value("frameRateFlags", context_.frame_rate.flags);
    context_.smpte_offset_subframes = changes.value("offsetSubframes", context_.smpte_offset_subframes);
    blockSize_ = changes.value("blockSize", blockSize_);
    speed_ = changes.value("speed", speed_);
}

void Engine::renderOffline(std::int64_t sampleCount) {
    for (std::int64_t offset = 0; offset < sampleCount; offset += blockSize_) {
        processCycle(static_cast<int>(std::min<std::int64_t>(blockSize_, sampleCount - offset)), V3_OFFLINE);
    }
}

void Engine::runCycles(const std::stop_token& stopToken) {
    Clock::time_point nextCycleTime = Clock::now();
    while (!stopToken.stop_requested()) {
        runPendingTask();
        if (speed_ == 0 || Clock::now() < nextCycleTime) {
            std::this_thread::sleep_for(1ms);
            continue;
        }
        processCycle(blockSize_, V3_REALTIME);
        const auto cycleDuration = std::chrono::duration_cast<Clock::duration>(1s * blockSize_ / (48000 * speed_));
        nextCycleTime = std::max(nextCycleTime, Clock::now() - MAX_CATCH_UP_TIME) + cycleDuration;
    }
}

void Engine::runPendingTask() {
    const std::lock_guard lock(taskMutex_);
    if (pendingTask_.valid()) {
        std::exchange(pendingTask_, {})();
    }
}

void Engine::processCycle(int sampleCount, v3_process_mode mode) {
    std::ranges::shuffle(instances_, std::minstd_rand(context_.continuous_time_in_samples));
    const auto processInstances = [&](std::span<Instance* const> instances) {
        for (Instance* instance : instances) {
            instance->processCycle(context_, sampleCount, mode);
        }
    };
    const std::size_t half = instances_.size() / 2;
    std::jthread secondThread(processInstances, std::span(instances_).first(half));
    processInstances(std::span(instances_).subspan(half));
    secondThread.join();

    context_.continuous_time_in_samples += sampleCount;
    context_.project_time_in_samples += (context_.state & V3_PROCESS_CTX_PLAYING) != 0 ? sampleCount : 0;
}

}
