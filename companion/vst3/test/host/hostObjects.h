#pragma once

#include <nlohmann/json.hpp>

#include "vst3/abi.h"

// The objects that a host passes to a plug-in. Their owners control their lifetime, so they count no references.
namespace cupola::test {

using Json = nlohmann::json;

template <typename Derived, typename Methods>
class HostObject {
public:
    Methods** getInterface() { return reinterpret_cast<Methods**>(this); }

protected:
    static Derived& fromInterface(void* self) { return static_cast<Derived&>(*static_cast<HostObject*>(self)); }

private:
    static v3_result returnSelf(void* self, const v3_tuid, void** result) {
        *result = self;
        return V3_OK;
    }

    static const v3_funknown* getVtable() {
        static const Vtable<Methods> vtable{{returnSelf, returnConstant<1>, returnConstant<1>}, Derived::createMethods()};
        return &vtable;
    }

    const v3_funknown* vtable_ = getVtable();
};

struct HostApplication : HostObject<HostApplication, v3_host_application> {
    std::string name;

    static v3_host_application createMethods() {
        v3_host_application methods{};
        methods.get_name = [](void* self, v3_str_128 output) -> v3_result {
            writeHostString(fromInterface(self).name, output);
            return V3_OK;
        };
        return methods;
    }
};

struct AttributeList : HostObject<AttributeList, v3_attribute_list> {
    Json attributes;

    static v3_attribute_list createMethods() {
        v3_attribute_list methods{};
        methods.get_int = [](void* self, const char* key, std::int64_t* value) -> v3_result {
            *value = fromInterface(self).attributes.value(key, std::int64_t{0});
            return fromInterface(self).attributes.contains(key) ? V3_OK : V3_FALSE;
        };
        methods.get_string = [](void* self, const char* key, std::int16_t* output, std::uint32_t) -> v3_result {
            writeHostString(fromInterface(self).attributes.value(key, ""), output);
            return fromInterface(self).attributes.contains(key) ? V3_OK : V3_FALSE;
        };
        return methods;
    }
};

struct MemoryStream : HostObject<MemoryStream, v3_bstream> {
    std::string bytes;

    static v3_bstream createMethods() {
        v3_bstream methods{};
        methods.read = [](void* self, void* buffer, std::int32_t size, std::int32_t* readCount) -> v3_result {
            *readCount = fromInterface(self).bytes.copy(static_cast<char*>(buffer), size);
            fromInterface(self).bytes.erase(0, size);
            return V3_OK;
        };
        methods.write = [](void* self, void* buffer, std::int32_t size, std::int32_t* writtenCount) -> v3_result {
            fromInterface(self).bytes.append(static_cast<char*>(buffer), size);
            *writtenCount = size;
            return V3_OK;
        };
        return methods;
    }
};

/// Holds one point.
struct ParameterQueue : HostObject<ParameterQueue, v3_param_value_queue> {
    v3_param_id id = 0;
    double value = 0;

    static v3_param_value_queue createMethods() {
        v3_param_value_queue methods{};
        methods.get_param_id = [](void* self) { return fromInterface(self).id; };
        methods.get_point_count = returnConstant<1>;
        methods.get_point = [](void* self, std::int32_t, std::int32_t*, double* value) -> v3_result {
            *value = fromInterface(self).value;
            return V3_OK;
        };
        methods.add_point = [](void* self, std::int32_t, double value, std::int32_t*) -> v3_result {
            fromInterface(self).value = value;
            return V3_OK;
        };
        return methods;
    }
};

/// Preallocated, because the plug-in adds to it on the audio thread.
struct ParameterChanges : HostObject<ParameterChanges, v3_param_changes> {
    std::array<ParameterQueue, 32> queues;
    std::int32_t queueCount = 0;

    ParameterQueue& addQueue(v3_param_id id) {
        ParameterQueue& queue = queues.at(queueCount++);
        queue.id = id;
        return queue;
    }

    static v3_param_changes createMethods() {
        v3_param_changes methods{};
        methods.get_param_count = [](void* self) { return fromInterface(self).queueCount; };
        methods.get_param_data = [](void* self, std::int32_t index) { return fromInterface(self).queues.at(index).getInterface(); };
        methods.add_param_data = [](void* self, v3_param_id* id, int*) { return fromInterface(self).addQueue(*id).getInterface(); };
        return methods;
    }
};

}
