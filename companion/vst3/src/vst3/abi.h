#pragma once

#include <algorithm>
#include <string>

#include <travesty/audio_processor.h>
#include <travesty/component.h>
#include <travesty/edit_controller.h>
#include <travesty/factory.h>
#include <travesty/host.h>

#include "utility/text.h"

// The VST3 binary interface: the travesty headers, and the three optional interfaces that they lack.
namespace cupola {

/// A table of function pointers: those of FUnknown, then those of each of `Methods` in order.
template <typename... Methods>
struct Vtable : v3_funknown, Methods... {};

/// A method of any signature that does nothing but return `VALUE`.
template <auto VALUE, typename Result, typename... Arguments>
Result V3_API returnConstant(Arguments...) {
    return static_cast<Result>(VALUE);
}

/// IInfoListener, through which the host gives the track's name and colour.
struct InfoListenerMethods {
    v3_result(V3_API* set_channel_context_infos)(void* self, v3_attribute_list** attributes);
};
constexpr v3_tuid INFO_LISTENER_IID = V3_ID(0x0F194781, 0x8D984ADA, 0xBBA0C1EF, 0xC011D8D0);

/// IEditControllerHostEditing. Without it Ardour hides parameters that cannot be automated.
struct HostEditingMethods {
    v3_result(V3_API* begin_edit_from_host)(void* self, v3_param_id id);
    v3_result(V3_API* end_edit_from_host)(void* self, v3_param_id id);
};
constexpr v3_tuid HOST_EDITING_IID = V3_ID(0xC1271208, 0x70594098, 0xB9DD34B3, 0x6BB0195E);

/// IPrefetchableSupport, through which a plug-in asks not to be processed ahead of what is heard.
struct PrefetchMethods {
    v3_result(V3_API* get_prefetchable_support)(void* self, std::uint32_t* support);
};
constexpr v3_tuid PREFETCH_IID = V3_ID(0x8AE54FDA, 0xE93046B9, 0xA28555BC, 0xDC98E21E);

constexpr std::uint32_t FRAME_RATE_PULL_DOWN = 1;
constexpr std::uint32_t FRAME_RATE_DROP = 2;

constexpr std::size_t MAX_HOST_STRING_LENGTH = std::extent_v<v3_str_128> - 1;

inline std::string readHostString(const std::int16_t* text) {
    std::u16string codeUnits;
    while (codeUnits.size() < MAX_HOST_STRING_LENGTH && text[codeUnits.size()] != 0) {
        codeUnits += static_cast<char16_t>(text[codeUnits.size()]);
    }
    return toUtf8(codeUnits);
}

inline void writeHostString(const std::string& text, v3_str_128 output) {
    const std::u16string codeUnits = toUtf16(text).substr(0, MAX_HOST_STRING_LENGTH);
    *std::ranges::copy(codeUnits, output).out = 0;
}

}
