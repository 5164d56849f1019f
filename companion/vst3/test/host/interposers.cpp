// The dynamic linker binds the plug-in's calls to these definitions. Each counts the call and forwards it to the C library.
#include <dlfcn.h>
#include <pthread.h>
#include <sys/socket.h>
#include <unistd.h>

#include "realtimeGuard.h"

#define INTERPOSE(Result, name, parameters, arguments) \
    extern "C" __attribute__((visibility("default"))) Result name parameters { \
        static const auto original = reinterpret_cast<Result(*) parameters>(dlsym(RTLD_NEXT, #name)); \
        cupola::test::recordForbiddenCall(); \
        return original arguments; \
    }

INTERPOSE(void*, malloc, (size_t size), (size))
INTERPOSE(void, free, (void* pointer), (pointer))
INTERPOSE(int, pthread_mutex_lock, (pthread_mutex_t* mutex), (mutex))
INTERPOSE(int, pthread_mutex_trylock, (pthread_mutex_t* mutex), (mutex))
INTERPOSE(int, nanosleep, (const timespec* duration, timespec* remainder), (duration, remainder))
INTERPOSE(ssize_t, read, (int descriptor, void* bytes, size_t size), (descriptor, bytes, size))
INTERPOSE(ssize_t, write, (int descriptor, const void* bytes, size_t size), (descriptor, bytes, size))
INTERPOSE(ssize_t, recv, (int descriptor, void* bytes, size_t size, int flags), (descriptor, bytes, size, flags))
INTERPOSE(ssize_t, send, (int descriptor, const void* bytes, size_t size, int flags), (descriptor, bytes, size, flags))
INTERPOSE(ssize_t, sendmsg, (int descriptor, const msghdr* message, int flags), (descriptor, message, flags))
