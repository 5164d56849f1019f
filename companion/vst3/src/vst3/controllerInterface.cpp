// IEditController. The plug-in has no editor: the host draws the parameters in its generic panel.
#include "vst3/Plugin.h"

namespace cupola {

namespace {

// Some hosts list only automatable parameters. An action is never one, because automation would replay the press.
std::int32_t getParameterFlags(const Parameter& parameter) {
    if (parameter.kind == ParameterKind::readout) {
        return V3_PARAM_READ_ONLY;
    }
    if (parameter.kind == ParameterKind::action) {
        return 0;
    }
    if (parameter.id == ParameterId::bypass) {
        return V3_PARAM_CAN_AUTOMATE | V3_PARAM_IS_BYPASS;
    }
    return V3_PARAM_CAN_AUTOMATE | (parameter.getStepCount() > 1 ? V3_PARAM_IS_LIST : 0);
}

v3_result V3_API getParameterInfo(void*, std::int32_t index, v3_param_info* info) {
    const Parameter* parameter = findParameter(index);
    if (parameter == nullptr) {
        return V3_INVALID_ARG;
    }
    *info = {};
    info->param_id = index;
    // A host may cache the text of each step, so the readout is declared continuous.
    info->step_count = parameter->kind == ParameterKind::readout ? 0 : parameter->getStepCount();
    info->flags = getParameterFlags(*parameter);
    writeHostString(parameter->title, info->title);
    writeHostString(parameter->title, info->short_title);
    return V3_OK;
}

v3_result V3_API formatParameterValue(void* self, v3_param_id id, double normalised, v3_str_128 output) {
    const Parameter* parameter = findParameter(id);
    if (parameter == nullptr) {
        return V3_INVALID_ARG;
    }
    const bool isReadout = parameter->kind == ParameterKind::readout;
    writeHostString(isReadout ? getTap(self).status.getText() : parameter->choices[parameter->toIndex(normalised)], output);
    return V3_OK;
}

v3_result V3_API parseParameterValue(void*, v3_param_id id, std::int16_t* input, double* normalised) {
    const Parameter* parameter = findParameter(id);
    const std::optional<int> index = parameter != nullptr ? parameter->findChoice(readHostString(input)) : std::nullopt;
    if (!index) {
        return V3_FALSE;
    }
    *normalised = parameter->toNormalised(*index);
    return V3_OK;
}

double V3_API convertToPlain(void*, v3_param_id id, double normalised) {
    const Parameter* parameter = findParameter(id);
    return parameter != nullptr ? parameter->toIndex(normalised) : 0;
}

double V3_API convertToNormalised(void*, v3_param_id id, double plain) {
    const Parameter* parameter = findParameter(id);
    return parameter != nullptr ? std::clamp(parameter->toNormalised(plain), 0.0, 1.0) : 0;
}

double V3_API getParameterValue(void* self, v3_param_id id) {
    const Parameter* parameter = findParameter(id);
    if (parameter == nullptr) {
        return 0;
    }
    const Tap& tap = getTap(self);
    const bool isReadout = parameter->kind == ParameterKind::readout;
    return parameter->toNormalised(isReadout ? tap.status.getPlainValue() : tap.settings.getIndex(parameter->id));
}

// The host sends each edit to the processor as well. Actions are handled there alone, so that a press counts once.
v3_result V3_API setParameterValue(void* self, v3_param_id id, double normalised) {
    const Parameter* parameter = findParameter(id);
    if (parameter == nullptr) {
        return V3_INVALID_ARG;
    }
    if (parameter->kind == ParameterKind::setting) {
        getTap(self).settings.setIndex(parameter->id, parameter->toIndex(normalised));
    }
    return V3_OK;
}

}

const Vtable<v3_plugin_base, v3_edit_controller> CONTROLLER_VTABLE{
    PLUGIN_UNKNOWN,
    {.initialize = returnConstant<V3_OK>, .terminate = returnConstant<V3_OK>},
    {
        // The controller shares the component's state, and has none of its own.
        .set_component_state = returnConstant<V3_OK>,
        .set_state = returnConstant<V3_OK>,
        .get_state = returnConstant<V3_OK>,
        .get_parameter_count = returnConstant<PARAMETER_COUNT>,
        .get_parameter_info = getParameterInfo,
        .get_parameter_string_for_value = formatParameterValue,
        .get_parameter_value_for_string = parseParameterValue,
        .normalised_parameter_to_plain = convertToPlain,
        .plain_parameter_to_normalised = convertToNormalised,
        .get_parameter_normalised = getParameterValue,
        .set_parameter_normalised = setParameterValue,
        .set_component_handler = returnConstant<V3_OK>,
        .create_view = returnConstant<nullptr>,
    },
};

const Vtable<HostEditingMethods> HOST_EDITING_VTABLE{
    PLUGIN_UNKNOWN,
    {.begin_edit_from_host = returnConstant<V3_OK>, .end_edit_from_host = returnConstant<V3_OK>},
};

}
