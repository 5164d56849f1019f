#!/usr/bin/env bash
# Builds the plug-in four ways and tests it. Needs Linux and root. Arguments go to Jest.
set -euo pipefail
cd "$(dirname "$0")/.."

presets=(address linux thread windows)
printf '%s\n' "${presets[@]}" | xargs -P 2 -I {} cmake --preset {} >/dev/null
printf '%s\n' "${presets[@]}" | xargs -P 2 -I {} cmake --build build/{} --parallel 1

build/address/test/unit-tests

# The senders listen on every interface and send multicast, so they get a network of their own.
# The process namespace ends the daemons, and anything that a failed test left running.
cd ../..
unshare --net --uts --pid --mount-proc --kill-child bash companion/vst3/test/namespace.sh \
    npx jest "$@" --maxWorkers 3 --selectProjects plugin
