# Each platform's DNS-SD service, and its layout of the CupolaSend.vst3 bundle.
set_target_properties(cupola-send PROPERTIES OUTPUT_NAME CupolaSend PREFIX "")

# The generator expression stops multi-configuration generators from appending a directory of their own.
set(bundle_contents "$<1:${CMAKE_BINARY_DIR}>/CupolaSend.vst3/Contents")

if(WIN32)
    target_sources(cupola-send PRIVATE src/discovery/windows.cpp)
    target_compile_definitions(cupola-send PRIVATE _WIN32_WINNT=0x0A00 WIN32_LEAN_AND_MEAN NOMINMAX)
    target_link_libraries(cupola-send PRIVATE ws2_32 dnsapi)
    if(MINGW)
        target_link_options(cupola-send PRIVATE -static)
    endif()
    set_target_properties(cupola-send PROPERTIES SUFFIX .vst3 LIBRARY_OUTPUT_DIRECTORY "${bundle_contents}/x86_64-win")
elseif(APPLE)
    target_sources(cupola-send PRIVATE src/discovery/bonjour.cpp)
    set_target_properties(cupola-send PROPERTIES
        BUNDLE ON
        BUNDLE_EXTENSION vst3
        MACOSX_BUNDLE_INFO_PLIST "${CMAKE_CURRENT_LIST_DIR}/Info.plist.in"
        MACOSX_BUNDLE_BUNDLE_VERSION "${PROJECT_VERSION}"
    )
else()
    find_library(DNS_SD_LIBRARY dns_sd REQUIRED)
    target_sources(cupola-send PRIVATE src/discovery/bonjour.cpp)
    target_link_libraries(cupola-send PRIVATE ${DNS_SD_LIBRARY})
    target_link_options(cupola-send PRIVATE "LINKER:--version-script=${CMAKE_CURRENT_LIST_DIR}/exports.map")
    # Avahi loads libdbus, which leaks its global state if it is unloaded.
    target_link_options(cupola-send PRIVATE "LINKER:-z,nodelete")
    set_target_properties(cupola-send PROPERTIES LIBRARY_OUTPUT_DIRECTORY "${bundle_contents}/${CMAKE_SYSTEM_PROCESSOR}-linux")
endif()
