#pragma once

#include <array>
#include <atomic>
#include <cstdint>
#include <optional>
#include <string>
#include <string_view>
#include <vector>

namespace cupola {

/// Also the VST3 parameter id, which hosts store: append only.
enum class ParameterId : std::uint32_t {
    status,
    allowTablet,
    role,
    format,
    group,
    mute,
    frameRate,
    offsetHours,
    offsetMinutes,
    offsetSeconds,
    offsetFrames,
    forgetTablets,
    bypass,
};

constexpr std::uint32_t PARAMETER_COUNT = static_cast<std::uint32_t>(ParameterId::bypass) + 1;

enum class ParameterKind {
    /// Saved with the session.
    setting,
    /// A button: it acts when switched on, switches itself off, and is never saved.
    action,
    /// Written by the plug-in.
    readout,
};

/// The values of the Role parameter.
enum class RoleChoice { automatic, master, stem };

/// Every parameter is a list. Its plain value is an index into `choices`.
struct Parameter {
    ParameterId id;
    ParameterKind kind;
    /// The name in saved state.
    std::string key;
    std::string title;
    std::vector<std::string> choices;

    int getStepCount() const { return static_cast<int>(choices.size()) - 1; }
    double toNormalised(double index) const { return index / getStepCount(); }
    int toIndex(double normalised) const;
    std::optional<int> findChoice(std::string_view name) const;
};

/// Indexed by ParameterId.
const std::vector<Parameter>& getParameters();

const Parameter& getParameter(ParameterId id);

/// Returns null if `rawId` is not a ParameterId.
const Parameter* findParameter(std::uint32_t rawId);

/// The choice index of each setting. Lock-free.
class Settings {
public:
    int getIndex(ParameterId id) const { return indexes_[static_cast<std::size_t>(id)]; }
    void setIndex(ParameterId id, int index) { indexes_[static_cast<std::size_t>(id)] = index; }

private:
    std::array<std::atomic<int>, PARAMETER_COUNT> indexes_{};
};

}
