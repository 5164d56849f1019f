add_executable(test-host host/Engine.cpp host/Instance.cpp host/main.cpp host/realtimeGuard.cpp ../src/utility/text.cpp)
target_include_directories(test-host PRIVATE ../src)
target_link_libraries(test-host PRIVATE cupola-dependencies ${CMAKE_DL_LIBS})
add_dependencies(test-host cupola-send)

# A sanitizer replaces the same C library functions as the interposers do.
if(NOT CUPOLA_SANITIZERS)
    target_sources(test-host PRIVATE host/interposers.cpp)
    set_source_files_properties(host/interposers.cpp PROPERTIES SKIP_UNITY_BUILD_INCLUSION ON)
endif()

if(CUPOLA_SANITIZERS MATCHES address)
    find_package(doctest REQUIRED)
    add_executable(unit-tests unit/main.cpp unit/alignerTest.cpp unit/routesTest.cpp)
    target_compile_options(unit-tests PRIVATE -O0)
    target_link_libraries(unit-tests PRIVATE cupola-core doctest::doctest)
endif()
