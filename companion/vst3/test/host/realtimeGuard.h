#pragma once

#include <functional>

namespace cupola::test {

/// Runs `task`, and returns how many times it allocated, freed, locked, slept or used a file descriptor.
/// Always 0 in a sanitized build, which has no interposers.
int countForbiddenCalls(const std::function<void()>& task);

void recordForbiddenCall();

}
