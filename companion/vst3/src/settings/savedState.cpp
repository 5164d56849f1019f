#include "settings/savedState.h"

#include <nlohmann/json.hpp>

#include "utility/text.h"

namespace cupola {

namespace {

std::string getStringOrEmpty(const nlohmann::json& state, const std::string& key) {
    return state.contains(key) && state[key].is_string() ? state[key].get<std::string>() : "";
}

}

std::string encodeState(const std::string& sourceId, const Settings& settings) {
    nlohmann::json state{{"sourceId", sourceId}};
    for (const Parameter& parameter : getParameters()) {
        if (parameter.kind == ParameterKind::setting) {
            state[parameter.key] = parameter.choices[settings.getIndex(parameter.id)];
        }
    }
    return state.dump();
}

std::optional<std::string> restoreState(const std::string& text, Settings& settings) {
    const auto state = nlohmann::json::parse(text, nullptr, /* allow_exceptions */ false);
    std::string sourceId = getStringOrEmpty(state, "sourceId");
    if (!isValidId(sourceId)) {
        return std::nullopt;
    }
    for (const Parameter& parameter : getParameters()) {
        if (parameter.kind == ParameterKind::setting) {
            settings.setIndex(parameter.id, parameter.findChoice(getStringOrEmpty(state, parameter.key)).value_or(0));
        }
    }
    return sourceId;
}

}
