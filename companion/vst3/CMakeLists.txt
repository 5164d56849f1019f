cmake_minimum_required(VERSION 3.25)

# std::filesystem needs 10.15, and Apple silicon 11.
set(CMAKE_OSX_DEPLOYMENT_TARGET 11.0 CACHE STRING "The oldest macOS that can load the plug-in")

file(READ ../../package.json package_json)
string(JSON app_version GET "${package_json}" version)
project(CupolaSend VERSION ${app_version} LANGUAGES CXX)

option(CUPOLA_BUILD_TESTS "Build the test host and the unit tests (Linux only)" OFF)
set(CUPOLA_SANITIZERS "" CACHE STRING "The value of -fsanitize, or empty")

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_CXX_STANDARD_REQUIRED ON)
set(CMAKE_CXX_VISIBILITY_PRESET hidden)
set(CMAKE_VISIBILITY_INLINES_HIDDEN ON)
set(CMAKE_POSITION_INDEPENDENT_CODE ON)

if(NOT MSVC)
    add_compile_options(-Wall -Wextra)
endif()
if(CUPOLA_SANITIZERS)
    # -Wtsan objects to fences in Asio's asynchronous operations, which the plug-in does not use.
    add_compile_options(-fsanitize=${CUPOLA_SANITIZERS} -fno-sanitize-recover=all -Wno-tsan)
    add_link_options(-fsanitize=${CUPOLA_SANITIZERS})
endif()

include(cmake/dependencies.cmake)

# What needs neither a host nor a network.
add_library(cupola-core OBJECT
    src/capture/BlockRing.cpp
    src/publish/Aligner.cpp
    src/publish/StemQueue.cpp
    src/publish/Track.cpp
    src/publish/routes.cpp
    src/settings/layouts.cpp
    src/settings/parameters.cpp
    src/settings/timecode.cpp
    src/utility/text.cpp
)
target_include_directories(cupola-core PUBLIC src)
target_link_libraries(cupola-core PUBLIC cupola-dependencies)

add_library(cupola-send MODULE
    src/discovery/Advertiser.cpp
    src/publish/Dispatcher.cpp
    src/publish/Hub.cpp
    src/publish/Publisher.cpp
    src/publish/senderStatus.cpp
    src/server/Connection.cpp
    src/server/FileLocks.cpp
    src/server/FrameHistory.cpp
    src/server/SeatPool.cpp
    src/server/Server.cpp
    src/server/Socket.cpp
    src/server/Storage.cpp
    src/settings/savedState.cpp
    src/utility/PeriodicThread.cpp
    src/vst3/Plugin.cpp
    src/vst3/Processor.cpp
    src/vst3/componentInterface.cpp
    src/vst3/controllerInterface.cpp
    src/vst3/factory.cpp
    src/vst3/infoListenerInterface.cpp
    src/vst3/processorInterface.cpp
    src/vst3/transport.cpp
    src/wire/FrameBuilder.cpp
    src/wire/framing.cpp
    src/wire/receiverMessages.cpp
    src/wire/senderMessages.cpp
)
target_compile_definitions(cupola-send PRIVATE CUPOLA_VERSION="${PROJECT_VERSION}")
target_link_libraries(cupola-send PRIVATE cupola-core)

include(cmake/platform.cmake)

if(CUPOLA_BUILD_TESTS)
    add_subdirectory(test)
endif()
