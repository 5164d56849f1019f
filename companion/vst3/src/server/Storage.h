#pragma once

#include <filesystem>
#include <set>
#include <string>

namespace cupola {

/// What Cupola Send remembers for the user, across sessions and hosts.
/// Each fact is a file of its own, so hosts that run at the same time cannot undo each other's changes.
class Storage {
public:
    Storage();

    /// Tells apart two computers that have opened copies of one session.
    const std::string& getInstallationId();

    std::filesystem::path getSeatLockPath() const { return directory_ / "seats.lock"; }

    bool isTabletAllowed(const std::string& receiverId) const;
    void allowTablet(const std::string& receiverId, const std::string& receiverName);
    void forgetTablets();

private:
    std::filesystem::path getTabletDirectory() const { return directory_ / "allowed-tablets"; }
    bool writeFile(const std::filesystem::path& path, const std::string& text) const;

    std::filesystem::path directory_;
    std::string installationId_;
    /// Approvals that could not be written last until the host unloads the plug-in.
    std::set<std::string> unsavedReceiverIds_;
};

}
