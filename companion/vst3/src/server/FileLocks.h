#pragma once

#include <filesystem>

namespace cupola {

/// Inter-process locks, one for each byte index of a file. The operating system releases them when the process ends.
/// If the file cannot be opened or locked, every lock is granted.
class FileLocks {
public:
    explicit FileLocks(const std::filesystem::path& path);
    ~FileLocks();
    FileLocks(const FileLocks&) = delete;
    FileLocks& operator=(const FileLocks&) = delete;

    /// Returns false if another process holds `index`. This process must not hold it already.
    bool tryLock(std::size_t index);
    void unlock(std::size_t index);

    /// This process must not hold `index`.
    bool isLockedByOtherProcess(std::size_t index);

private:
#ifdef _WIN32
    void* handle_;
#else
    int descriptor_;
#endif
};

}
