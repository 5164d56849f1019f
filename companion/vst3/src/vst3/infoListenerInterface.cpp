// IInfoListener: the name, colour and kind of the track.
#include "vst3/Plugin.h"

namespace cupola {

namespace {

std::optional<std::string> readStringAttribute(v3_attribute_list** attributes, const char* key) {
    // The size is in bytes, but some hosts read it as a count of characters. The buffer is large enough for both.
    std::array<std::int16_t, sizeof(v3_str_128)> text{};
    if (v3_cpp_obj(attributes)->get_string(attributes, key, text.data(), sizeof(v3_str_128)) != V3_OK) {
        return std::nullopt;
    }
    return readHostString(text.data());
}

/// Hosts give black for a track that has no colour.
std::optional<std::string> formatColour(std::int64_t argb) {
    if ((argb & 0xffffff) == 0) {
        return std::nullopt;
    }
    return "#" + encodeHex(std::string{static_cast<char>(argb >> 16), static_cast<char>(argb >> 8), static_cast<char>(argb)});
}

/// A host may send only the attributes that changed.
v3_result V3_API setChannelContextInfos(void* self, v3_attribute_list** attributes) {
    if (attributes == nullptr) {
        return V3_INVALID_ARG;
    }
    TrackInfo info = getTap(self).trackInfo.load();
    info.name = readStringAttribute(attributes, "channel name").value_or(info.name);
    if (const std::optional<std::string> trackKind = readStringAttribute(attributes, "channel index namespace")) {
        info.isMasterBus = trackKind == "Master" || trackKind == "Output";
    }
    if (std::int64_t argb = 0; v3_cpp_obj(attributes)->get_int(attributes, "channel color", &argb) == V3_OK) {
        info.colour = formatColour(argb);
    }
    getTap(self).trackInfo.store(info);
    return V3_OK;
}

}

const Vtable<InfoListenerMethods> INFO_LISTENER_VTABLE{PLUGIN_UNKNOWN, {.set_channel_context_infos = setChannelContextInfos}};

}
