#include "server/FileLocks.h"

#ifdef _WIN32
#include <windows.h>
#else
#include <fcntl.h>
#include <unistd.h>

#include <cerrno>
#endif

namespace cupola {

#ifdef _WIN32

FileLocks::FileLocks(const std::filesystem::path& path)
    : handle_(CreateFileW(path.c_str(), GENERIC_WRITE, FILE_SHARE_READ | FILE_SHARE_WRITE, nullptr, OPEN_ALWAYS, 0, nullptr)) {}

FileLocks::~FileLocks() {
    if (handle_ != INVALID_HANDLE_VALUE) {
        CloseHandle(handle_);
    }
}

bool FileLocks::tryLock(std::size_t index) {
    return LockFile(handle_, static_cast<DWORD>(index), 0, 1, 0) || GetLastError() != ERROR_LOCK_VIOLATION;
}

void FileLocks::unlock(std::size_t index) {
    UnlockFile(handle_, static_cast<DWORD>(index), 0, 1, 0);
}

// Windows cannot query a lock without taking it.
bool FileLocks::isLockedByOtherProcess(std::size_t index) {
    if (!tryLock(index)) {
        return true;
    }
    unlock(index);
    return false;
}

#else

namespace {

struct flock describeByteLock(short type, std::size_t index) {
    struct flock lock {};
    lock.l_type = type;
    lock.l_whence = SEEK_SET;
    lock.l_start = static_cast<off_t>(index);
    lock.l_len = 1;
    return lock;
}

}

FileLocks::FileLocks(const std::filesystem::path& path) : descriptor_(open(path.c_str(), O_WRONLY | O_CREAT | O_CLOEXEC, 0600)) {}

FileLocks::~FileLocks() {
    if (descriptor_ >= 0) {
        close(descriptor_);
    }
}

bool FileLocks::tryLock(std::size_t index) {
    struct flock lock = describeByteLock(F_WRLCK, index);
    return fcntl(descriptor_, F_SETLK, &lock) == 0 || (errno != EACCES && errno != EAGAIN);
}

void FileLocks::unlock(std::size_t index) {
    struct flock lock = describeByteLock(F_UNLCK, index);
    fcntl(descriptor_, F_SETLK, &lock);
}

bool FileLocks::isLockedByOtherProcess(std::size_t index) {
    struct flock lock = describeByteLock(F_WRLCK, index);
    return fcntl(descriptor_, F_GETLK, &lock) == 0 && lock.l_type != F_UNLCK;
}

#endif

}
