# Installed header-only libraries. Set one of the variables to use a copy that is elsewhere.
find_path(TRAVESTY_INCLUDE_DIR travesty/base.h PATHS /usr/share/dpf/distrho/src REQUIRED)
find_path(ASIO_INCLUDE_DIR asio.hpp REQUIRED)
find_path(JSON_INCLUDE_DIR nlohmann/json.hpp REQUIRED)
find_path(UTF8_INCLUDE_DIR utf8.h PATH_SUFFIXES utf8cpp REQUIRED)
find_package(Threads REQUIRED)

add_library(cupola-dependencies INTERFACE)
target_link_libraries(cupola-dependencies INTERFACE Threads::Threads)

# Keeps Asio's symbols from being merged with those of another Asio version in the host.
target_compile_definitions(cupola-dependencies INTERFACE ASIO_DISABLE_VISIBILITY)

foreach(directory ${TRAVESTY_INCLUDE_DIR} ${ASIO_INCLUDE_DIR} ${JSON_INCLUDE_DIR} ${UTF8_INCLUDE_DIR})
    if(MINGW AND CMAKE_CROSSCOMPILING)
        # Searched last, because these directories also hold the build machine's C library.
        target_compile_options(cupola-dependencies INTERFACE "-idirafter${directory}")
    else()
        target_include_directories(cupola-dependencies SYSTEM INTERFACE "${directory}")
    endif()
endforeach()
