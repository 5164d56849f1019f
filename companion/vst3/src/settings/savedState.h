#pragma once

#include <optional>
#include <string>

#include "settings/parameters.h"

namespace cupola {

/// Returns the JSON that the host saves with its session. Choices are stored by name.
std::string encodeState(const std::string& sourceId, const Settings& settings);

/// Applies saved `text` to `settings` and returns its source id. If `text` is invalid, changes nothing and returns nothing.
/// A missing or unknown choice becomes the default.
std::optional<std::string> restoreState(const std::string& text, Settings& settings);

}
