#pragma once

#include <algorithm>
#include <cstdint>
#include <optional>
#include <string>
#include <vector>

namespace cupola {

enum class Role { master, stem };

inline const char* getRoleName(Role role) {
    return role == Role::master ? "master" : "stem";
}

struct Layout {
    std::string format;
    /// The speaker of each channel, in the host's order.
    std::vector<std::string> speakers;

    bool operator==(const Layout&) const = default;
};

struct Source {
    std::string id;
    std::string label;
    Role role = Role::stem;
    Layout layout;
    /// `#rrggbb`.
    std::optional<std::string> colour;
    std::string group;

    bool operator==(const Source&) const = default;
};

struct FrameRate {
    int numerator = 24;
    int denominator = 1;
    bool dropFrame = false;

    bool operator==(const FrameRate&) const = default;
};

/// The `session` message of docs/protocol.md.
struct Session {
    std::string senderId;
    std::string senderName;
    int sampleRate = 0;
    FrameRate frameRate;
    std::int64_t startOffset = 0;
    /// Never empty.
    std::vector<Source> sources;

    bool operator==(const Session&) const = default;

    std::size_t getStemCount() const { return std::ranges::count(sources, Role::stem, &Source::role); }
};

}
