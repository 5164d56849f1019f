#include "realtimeGuard.h"

namespace cupola::test {

namespace {

// Volatile, because the compiler assumes that malloc changes no variable of ours.
thread_local volatile int threadCallCount = 0;

}

int countForbiddenCalls(const std::function<void()>& task) {
    threadCallCount = 0;
    task();
    return threadCallCount;
}

void recordForbiddenCall() {
    threadCallCount = threadCallCount + 1;
}

}
