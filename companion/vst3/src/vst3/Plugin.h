#pragma once

#include <array>

#include "vst3/Processor.h"

namespace cupola {

class Hub;

/// One instance as the host sees it: a reference-counted object that is component, processor and controller at once.
class Plugin {
public:
    /// The instance has one reference, and deletes itself when the last is released.
    static Plugin* createPlugin() { return new Plugin(); }

    /// `self` is the first argument of any of its VST3 methods.
    static Plugin& fromInterface(void* self) { return *static_cast<Interface*>(self)->plugin; }

    v3_result queryInterface(const v3_tuid iid, void** result);
    std::uint32_t addReference() { return ++referenceCount_; }
    std::uint32_t releaseReference();

    Tap& getTap() { return *tap_; }
    Processor& getProcessor() { return processor_; }

    std::string saveState() const;
    bool loadState(const std::string& state);

private:
    /// What an interface pointer points to. The ABI requires `vtable` to come first.
    struct Interface {
        const v3_funknown* vtable;
        const std::uint8_t* iid;
        Plugin* plugin;
    };

    Plugin();
    ~Plugin();

    std::atomic<std::uint32_t> referenceCount_ = 1;
    std::array<Interface, 9> interfaces_;
    std::shared_ptr<Tap> tap_ = std::make_shared<Tap>();
    Processor processor_{*tap_};
    std::shared_ptr<Hub> hub_;
};

inline Tap& getTap(void* self) {
    return Plugin::fromInterface(self).getTap();
}

/// The FUnknown methods at the start of each of the plug-in's vtables.
constexpr v3_funknown PLUGIN_UNKNOWN{
    .query_interface = [](void* self, const v3_tuid iid, void** result) { return Plugin::fromInterface(self).queryInterface(iid, result); },
    .ref = [](void* self) { return Plugin::fromInterface(self).addReference(); },
    .unref = [](void* self) { return Plugin::fromInterface(self).releaseReference(); },
};

extern const Vtable<v3_plugin_base, v3_component> COMPONENT_VTABLE;
extern const Vtable<v3_audio_processor> PROCESSOR_VTABLE;
extern const Vtable<v3_process_context_requirements> CONTEXT_REQUIREMENTS_VTABLE;
extern const Vtable<PrefetchMethods> PREFETCH_VTABLE;
extern const Vtable<v3_plugin_base, v3_edit_controller> CONTROLLER_VTABLE;
extern const Vtable<HostEditingMethods> HOST_EDITING_VTABLE;
extern const Vtable<InfoListenerMethods> INFO_LISTENER_VTABLE;

}
