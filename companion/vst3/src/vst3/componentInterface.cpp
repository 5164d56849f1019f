// IComponent: one audio bus in each direction, activation and saved state.
#include <bit>

#include "vst3/Plugin.h"

namespace cupola {

namespace {

constexpr std::int32_t MAX_STATE_BYTES = 65536;

v3_result V3_API initialiseComponent(void* self, v3_funknown** context) {
    v3_host_application** host = nullptr;
    if (context != nullptr && v3_cpp_obj_query_interface(context, v3_host_application_iid, &host) == V3_OK) {
        v3_str_128 name{};
        v3_cpp_obj(host)->get_name(host, name);
        v3_cpp_obj_unref(host);
        getTap(self).hostName.store(readHostString(name));
    }
    return V3_OK;
}

v3_result V3_API getBusInfo(void* self, std::int32_t mediaType, std::int32_t direction, std::int32_t busIndex, v3_bus_info* info) {
    if (mediaType != V3_AUDIO || busIndex != 0) {
        return V3_INVALID_ARG;
    }
    info->media_type = V3_AUDIO;
    info->direction = direction;
    info->channel_count = std::popcount(Plugin::fromInterface(self).getProcessor().getArrangement());
    info->bus_type = V3_MAIN;
    info->flags = V3_DEFAULT_ACTIVE;
    writeHostString(direction == V3_INPUT ? "Input" : "Output", info->bus_name);
    return V3_OK;
}

v3_result V3_API activateBus(void*, std::int32_t mediaType, std::int32_t, std::int32_t busIndex, v3_bool) {
    return mediaType == V3_AUDIO && busIndex == 0 ? V3_OK : V3_INVALID_ARG;
}

v3_result V3_API setActive(void* self, v3_bool isActive) {
    getTap(self).isActive = isActive != 0;
    return V3_OK;
}

// The state ends with a null character, because a host's stream may continue with data of its own.
v3_result V3_API writeState(void* self, v3_bstream** stream) {
    std::string state = Plugin::fromInterface(self).saveState();
    std::int32_t writtenCount = 0;
    return v3_cpp_obj(stream)->write(stream, state.data(), static_cast<std::int32_t>(state.size() + 1), &writtenCount);
}

v3_result V3_API readState(void* self, v3_bstream** stream) {
    std::string state;
    while (state.size() < MAX_STATE_BYTES) {
        char character = 0;
        std::int32_t readCount = 0;
        if (v3_cpp_obj(stream)->read(stream, &character, 1, &readCount) != V3_OK || character == 0) {
            break;
        }
        state += character;
    }
    return Plugin::fromInterface(self).loadState(state) ? V3_OK : V3_FALSE;
}

}

const Vtable<v3_plugin_base, v3_component> COMPONENT_VTABLE{
    PLUGIN_UNKNOWN,
    {.initialize = initialiseComponent, .terminate = returnConstant<V3_OK>},
    {
        // There is no separate controller class: the host finds the controller through query_interface.
        .get_controller_class_id = returnConstant<V3_NOT_IMPLEMENTED>,
        .set_io_mode = returnConstant<V3_NOT_IMPLEMENTED>,
        .get_bus_count = [](void*, std::int32_t mediaType, std::int32_t) { return mediaType == V3_AUDIO ? 1 : 0; },
        .get_bus_info = getBusInfo,
        .get_routing_info = returnConstant<V3_NOT_IMPLEMENTED>,
        .activate_bus = activateBus,
        .set_active = setActive,
        .set_state = readState,
        .get_state = writeState,
    },
};

}
