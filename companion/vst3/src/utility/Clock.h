#pragma once

#include <chrono>

namespace cupola {

using Clock = std::chrono::steady_clock;
using namespace std::chrono_literals;

}
