// IPluginFactory2, and the module's entry points.
#include <cstdio>

#include "vst3/Plugin.h"

namespace cupola {

namespace {

/// Sessions find the plug-in by this id. Never change it.
constexpr v3_tuid CLASS_ID = V3_ID(0x7C1E52A4, 0x3B9D4F60, 0xA8D2C675, 0x0E49B1F3);

constexpr const char* VENDOR_NAME = "Cupola";
constexpr std::int32_t FACTORY_UNICODE = 0x10;
constexpr std::int32_t MANY_INSTANCES = 0x7fff'ffff;

template <std::size_t SIZE>
void copyText(char (&output)[SIZE], const char* text) {
    std::snprintf(output, SIZE, "%s", text);
}

v3_result V3_API queryFactory(void* self, const v3_tuid iid, void** result) {
    const bool isSupported =
        v3_tuid_match(iid, v3_funknown_iid) || v3_tuid_match(iid, v3_plugin_factory_iid) || v3_tuid_match(iid, v3_plugin_factory_2_iid);
    *result = isSupported ? self : nullptr;
    return isSupported ? V3_OK : V3_NO_INTERFACE;
}

v3_result V3_API getFactoryInfo(void*, v3_factory_info* info) {
    *info = {};
    info->flags = FACTORY_UNICODE;
    copyText(info->vendor, VENDOR_NAME);
    return V3_OK;
}

template <typename ClassInfo>
v3_result V3_API getBasicClassInfo(void*, std::int32_t classIndex, ClassInfo* info) {
    *info = {};
    info->cardinality = MANY_INSTANCES;
    std::ranges::copy(CLASS_ID, info->class_id);
    copyText(info->category, "Audio Module Class");
    copyText(info->name, "Cupola Send");
    return classIndex == 0 ? V3_OK : V3_INVALID_ARG;
}

v3_result V3_API getExtendedClassInfo(void* self, std::int32_t classIndex, v3_class_info_2* info) {
    const v3_result result = getBasicClassInfo(self, classIndex, info);
    copyText(info->sub_categories, "Fx|Analyzer");
    copyText(info->vendor, VENDOR_NAME);
    copyText(info->version, CUPOLA_VERSION);
    copyText(info->sdk_version, "VST 3.7.0");
    return result;
}

v3_result V3_API createInstance(void*, const v3_tuid classId, const v3_tuid iid, void** instance) {
    *instance = nullptr;
    if (!v3_tuid_match(classId, CLASS_ID)) {
        return V3_NO_INTERFACE;
    }
    try {
        Plugin* plugin = Plugin::createPlugin();
        const v3_result result = plugin->queryInterface(iid, instance);
        plugin->releaseReference();
        return result;
    } catch (const std::exception&) {
        // The ring could not be allocated, or a thread could not be started.
        return V3_NOMEM;
    }
}

// The factory is static, so it is not reference-counted.
const Vtable<v3_plugin_factory, v3_plugin_factory_2> FACTORY_VTABLE{
    {.query_interface = queryFactory, .ref = returnConstant<1>, .unref = returnConstant<1>},
    {
        .get_factory_info = getFactoryInfo,
        .num_classes = returnConstant<1>,
        .get_class_info = getBasicClassInfo,
        .create_instance = createInstance,
    },
    {.get_class_info_2 = getExtendedClassInfo},
};

const v3_funknown* const FACTORY = &FACTORY_VTABLE;

}

}

#ifdef _WIN32
#define CUPOLA_EXPORT extern "C" __declspec(dllexport)
#else
#define CUPOLA_EXPORT extern "C" __attribute__((visibility("default")))
#endif

CUPOLA_EXPORT const void* V3_API GetPluginFactory() {
    return &cupola::FACTORY;
}

// Hosts require these on macOS and Linux. Their Windows counterparts are optional.
#if defined(__APPLE__)
CUPOLA_EXPORT bool bundleEntry(void*) {
    return true;
}

CUPOLA_EXPORT bool bundleExit() {
    return true;
}
#elif !defined(_WIN32)
CUPOLA_EXPORT bool ModuleEntry(void*) {
    return true;
}

CUPOLA_EXPORT bool ModuleExit() {
    return true;
}
#endif
