// A VST3 host for tests: test-host MODULE_PATH HOST_NAME.
// Each line of standard input is a JSON command, and is answered by one line of JSON. support/TestHost.ts is its client.
#include <dlfcn.h>

#include <iostream>

#include "Engine.h"
#include "realtimeGuard.h"

namespace cupola::test {

class Host {
public:
    Host(v3_plugin_factory** factory, const std::string& name) : factory_(factory) { application_.name = name; }

    Json runCommand(const Json& command) {
        const std::string type = command.at("type");
        if (type == "addTrack") {
            addTrack(command);
        } else if (type == "removeTrack") {
            engine_.runBetweenCycles([&] { engine_.removeInstance(instances_.at(command.at("key"))); });
            instances_.erase(command.at("key").get<std::string>());
        } else if (type == "setTransport") {
            engine_.runBetweenCycles([&] { engine_.setTransport(command); });
        } else if (type == "renderOffline") {
            engine_.runBetweenCycles([&] { engine_.renderOffline(command.at("sampleCount")); });
        } else if (type == "getChecks") {
            return {
                {"blockCount", checks_.blockCount.load()},
                {"alteredBlockCount", checks_.alteredBlockCount.load()},
                {"forbiddenCallCount", checks_.forbiddenCallCount.load()},
            };
        } else {
            return runInstanceCommand(instances_.at(command.at("key")), type, command);
        }
        return nullptr;
    }

private:
    static v3_speaker_arrangement readArrangement(const Json& command) {
        return std::stoull(command.at("arrangement").get<std::string>());
    }

    void addTrack(const Json& command) {
        Instance& instance = instances_.try_emplace(command.at("key"), factory_, application_, checks_, command).first->second;
        instance.setTrackInfo(command.at("attributes"));
        instance.setArrangement(readArrangement(command));
        if (command.contains("state")) {
            instance.loadState(command["state"]);
        }
        for (const auto& [title, text] : command.at("parameters").items()) {
            instance.editParameter(instance.findParameter(title), text);
        }
        engine_.runBetweenCycles([&] {
            instance.setActive(true);
            engine_.addInstance(instance);
        });
    }

    Json runInstanceCommand(Instance& instance, const std::string& type, const Json& command) {
        Json result;
        if (type == "setTrackInfo") {
            instance.setTrackInfo(command.at("attributes"));
        } else if (type == "saveState") {
            result = instance.saveState();
        } else if (type == "loadState") {
            result = instance.loadState(command.at("state"));
        } else if (type == "countForbiddenCallsInSaveState") {
            result = countForbiddenCalls([&] { instance.saveState(); });
        } else if (type == "setParameter") {
            const v3_param_id id = instance.findParameter(command.at("title"));
            const double normalised = instance.editParameter(id, command.at("text"));
            engine_.runBetweenCycles([&] { instance.flushParameter(id, normalised); });
        } else if (type == "getParameter") {
            engine_.runBetweenCycles([&] { result = instance.describeParameter(instance.findParameter(command.at("title"))); });
        } else if (type == "setActive") {
            engine_.runBetweenCycles([&] { instance.setActive(command.at("isActive")); });
        } else if (type == "setArrangement") {
            engine_.runBetweenCycles([&] { instance.setArrangement(readArrangement(command)); });
        } else {
            throw std::runtime_error("Unknown command type " + type + ".");
        }
        return result;
    }

    v3_plugin_factory** factory_;
    HostApplication application_;
    ProcessChecks checks_;
    std::map<std::string, Instance> instances_;
    Engine engine_;
};

}

int main(int, char** arguments) {
    void* module = dlopen(arguments[1], RTLD_NOW);
    if (module == nullptr) {
        std::cerr << dlerror() << std::endl;
        return EXIT_FAILURE;
    }
    reinterpret_cast<bool (*)(void*)>(dlsym(module, "ModuleEntry"))(module);
    {
        cupola::test::Host host(reinterpret_cast<v3_plugin_factory** (*)()>(dlsym(module, "GetPluginFactory"))(), arguments[2]);
        for (std::string line; std::getline(std::cin, line);) {
            std::cout << host.runCommand(nlohmann::json::parse(line)) << std::endl;
        }
    }
    reinterpret_cast<bool (*)()>(dlsym(module, "ModuleExit"))();
    return dlclose(module);
}
