#include "settings/parameters.h"

#include <algorithm>
#include <cctype>

#include "settings/Status.h"
#include "settings/layouts.h"
#include "settings/timecode.h"

namespace cupola {

namespace {

template <typename Choice>
std::vector<std::string> listNames(const std::vector<Choice>& choices) {
    std::vector<std::string> names;
    std::ranges::transform(choices, std::back_inserter(names), &Choice::name);
    return names;
}

std::vector<std::string> listNumbers(int count) {
    std::vector<std::string> names;
    for (int number = 0; number < count; ++number) {
        names.push_back(std::to_string(number));
    }
    return names;
}

// The first choice is the default.
std::vector<Parameter> createParameters() {
    using enum ParameterId;
    using enum ParameterKind;
    const std::vector<std::string> offOn{"Off", "On"};
    const std::vector<std::string> groups{
        "None", "Dialogue", "Music", "Effects", "Ambience", "Foley", "Vocals", "Drums", "Instruments", "Group A", "Group B", "Group C",
    };
    return {
        {status, readout, "status", "Status", listNumbers(STATUS_CODE_COUNT)},
        {allowTablet, action, "allowTablet", "Allow waiting tablet", offOn},
        {role, setting, "role", "Role", {"Auto", "Master", "Stem"}},
        {format, setting, "format", "Format", listNames(getFormatChoices())},
        {group, setting, "group", "Group", groups},
        {mute, setting, "mute", "Mute on tablet", offOn},
        {frameRate, setting, "frameRate", "Frame rate", listNames(getFrameRateChoices())},
        {offsetHours, setting, "offsetHours", "Offset hours", listNumbers(24)},
        {offsetMinutes, setting, "offsetMinutes", "Offset minutes", listNumbers(60)},
        {offsetSeconds, setting, "offsetSeconds", "Offset seconds", listNumbers(60)},
        {offsetFrames, setting, "offsetFrames", "Offset frames", listNumbers(60)},
        {forgetTablets, action, "forgetTablets", "Forget tablets", offOn},
        // Has no effect. Without it a host bypasses by not calling process(), and an audible stem would read as silent.
        {bypass, setting, "bypass", "Bypass", offOn},
    };
}

}

// VST3 gives each step an equal share of the range. NaN fails the comparison and selects the default.
int Parameter::toIndex(double normalised) const {
    return normalised > 0 ? static_cast<int>(std::min<double>(getStepCount(), normalised * (getStepCount() + 1))) : 0;
}

std::optional<int> Parameter::findChoice(std::string_view name) const {
    const auto toLowerCase = [](unsigned char character) { return std::tolower(character); };
    for (int index = 0; index <= getStepCount(); ++index) {
        if (std::ranges::equal(choices[index], name, {}, toLowerCase, toLowerCase)) {
            return index;
        }
    }
    return std::nullopt;
}

const std::vector<Parameter>& getParameters() {
    static const std::vector<Parameter> parameters = createParameters();
    return parameters;
}

const Parameter& getParameter(ParameterId id) {
    return getParameters()[static_cast<std::size_t>(id)];
}

const Parameter* findParameter(std::uint32_t rawId) {
    return rawId < PARAMETER_COUNT ? &getParameters()[rawId] : nullptr;
}

}
