#include "server/Storage.h"

#include <cstdlib>
#include <fstream>

#include "utility/text.h"

namespace cupola {

namespace fs = std::filesystem;

namespace {

fs::path getEnvironmentPath(const fs::path& variableName) {
#ifdef _WIN32
    const auto* value = _wgetenv(variableName.c_str());
#else
    const auto* value = std::getenv(variableName.c_str());
#endif
    return value == nullptr ? fs::path() : fs::path(value);
}

fs::path getConfigurationDirectory() {
#if defined(_WIN32)
    return getEnvironmentPath("APPDATA");
#elif defined(__APPLE__)
    return getEnvironmentPath("HOME") / "Library" / "Application Support";
#else
    const fs::path directory = getEnvironmentPath("XDG_CONFIG_HOME");
    return directory.empty() ? getEnvironmentPath("HOME") / ".config" : directory;
#endif
}

}

Storage::Storage() : directory_(getConfigurationDirectory() / "cupola-send") {
    std::error_code ignoredError;
    fs::create_directories(directory_, ignoredError);
}

const std::string& Storage::getInstallationId() {
    const fs::path path = directory_ / "installation-id";
    if (installationId_.empty()) {
        std::ifstream(path) >> installationId_;
    }
    if (!isValidId(installationId_)) {
        installationId_ = createRandomId();
        writeFile(path, installationId_);
    }
    return installationId_;
}

// A receiver id comes from the network, so it is hex-encoded before it names a file.
bool Storage::isTabletAllowed(const std::string& receiverId) const {
    std::error_code ignoredError;
    return unsavedReceiverIds_.contains(receiverId) || fs::is_regular_file(getTabletDirectory() / encodeHex(receiverId), ignoredError);
}

void Storage::allowTablet(const std::string& receiverId, const std::string& receiverName) {
    if (!writeFile(getTabletDirectory() / encodeHex(receiverId), receiverName)) {
        unsavedReceiverIds_.insert(receiverId);
    }
}

void Storage::forgetTablets() {
    unsavedReceiverIds_.clear();
    fs::remove_all(getTabletDirectory());
}

// The directory is private to the user, because a receiver id is what proves an approval.
bool Storage::writeFile(const fs::path& path, const std::string& text) const {
    std::error_code error;
    fs::create_directories(path.parent_path(), error);
    fs::permissions(directory_, fs::perms::owner_all, error);
    if (error) {
        return false;
    }
    std::ofstream file(path);
    file << text << std::endl;
    return file.good();
}

}
