cmake_minimum_required(VERSION 3.13)

# React Native loads the library by this name.
project(appmodules)
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

get_filename_component(KERNEL_DIRECTORY ../../../../../native/kernels ABSOLUTE)
file(STRINGS ${KERNEL_DIRECTORY}/compiler-flags.txt KERNEL_FLAGS)

# A target of its own, because React Native's flags are for C++ only.
add_library(cupola_kernels STATIC ${KERNEL_DIRECTORY}/kernel_runtime.c)
target_compile_options(cupola_kernels PRIVATE ${KERNEL_FLAGS})
set_target_properties(cupola_kernels PROPERTIES POSITION_INDEPENDENT_CODE ON INTERPROCEDURAL_OPTIMIZATION OFF)

# Gradle's generateKernels task fills generated/kernels.
target_include_directories(cupola_kernels PUBLIC ${KERNEL_DIRECTORY} PRIVATE ${PROJECT_BUILD_DIR}/generated/kernels)

target_sources(${CMAKE_PROJECT_NAME} PRIVATE ${KERNEL_DIRECTORY}/NativeKernels.cpp)
target_link_libraries(${CMAKE_PROJECT_NAME} cupola_kernels)
