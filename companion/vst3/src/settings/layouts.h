#pragma once

#include <cstdint>
#include <optional>
#include <string_view>

#include "wire/Session.h"

namespace cupola {

/// A VST3 speaker arrangement: one bit for each channel, with the channels in bit order.
using Arrangement = std::uint64_t;

/// 9.1.6. Ardour never gives a plug-in more channels than its default arrangement has.
constexpr Arrangement DEFAULT_ARRANGEMENT = 0x1800'0000'0302'd63f;

/// A value of the Format parameter.
struct FormatChoice {
    std::string name;
    /// Empty for Auto.
    std::optional<Layout> layout;
};

const std::vector<FormatChoice>& getFormatChoices();

/// Returns the layout that `arrangement` denotes in the host `hostName`, or nothing if it is unsupported or cannot be trusted.
std::optional<Layout> findHostLayout(std::string_view hostName, Arrangement arrangement);

}
