#include "vst3/Plugin.h"

#include "publish/Hub.h"
#include "settings/savedState.h"

namespace cupola {

Plugin::Plugin()
    : interfaces_{{
          {&COMPONENT_VTABLE, v3_funknown_iid, this},
          {&COMPONENT_VTABLE, v3_plugin_base_iid, this},
          {&COMPONENT_VTABLE, v3_component_iid, this},
          {&PROCESSOR_VTABLE, v3_audio_processor_iid, this},
          {&CONTEXT_REQUIREMENTS_VTABLE, v3_process_context_requirements_iid, this},
          {&PREFETCH_VTABLE, PREFETCH_IID, this},
          {&CONTROLLER_VTABLE, v3_edit_controller_iid, this},
          {&HOST_EDITING_VTABLE, HOST_EDITING_IID, this},
          {&INFO_LISTENER_VTABLE, INFO_LISTENER_IID, this},
      }},
      hub_(Hub::acquireHub()) {
    tap_->sourceId.store(createRandomId());
    hub_->addTap(tap_);
}

Plugin::~Plugin() {
    tap_->isActive = false;
    hub_->removeTap(tap_);
}

v3_result Plugin::queryInterface(const v3_tuid iid, void** result) {
    for (Interface& candidate : interfaces_) {
        if (v3_tuid_match(iid, candidate.iid)) {
            addReference();
            *result = &candidate;
            return V3_OK;
        }
    }
    *result = nullptr;
    return V3_NO_INTERFACE;
}

std::uint32_t Plugin::releaseReference() {
    const std::uint32_t remainingCount = --referenceCount_;
    if (remainingCount == 0) {
        delete this;
    }
    return remainingCount;
}

std::string Plugin::saveState() const {
    return encodeState(tap_->sourceId.load(), tap_->settings);
}

bool Plugin::loadState(const std::string& state) {
    const std::optional<std::string> sourceId = restoreState(state, tap_->settings);
    if (!sourceId) {
        return false;
    }
    hub_->claimSourceId(*tap_, *sourceId);
    processor_.ignoreRestoredActions();
    return true;
}

}
