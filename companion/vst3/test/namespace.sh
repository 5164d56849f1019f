#!/usr/bin/env bash
# Sets up the namespaces that run.sh has made as a studio computer with Avahi, then runs the command in its arguments.
set -euo pipefail

if [[ $$ -ne 1 ]]; then
    echo "namespace.sh must be started by run.sh, as process 1 of a new namespace." >&2
    exit 1
fi

# An address from the range that RFC 5737 reserves for documentation. Both ends of the link are in this namespace.
export CUPOLA_NAMESPACE_ADDRESS=192.0.2.1
ip link set lo up
ip link add studio0 type veth peer name studio1
ip address add "$CUPOLA_NAMESPACE_ADDRESS/24" dev studio0
ip link set studio0 up
ip link set studio1 up
ip route add 224.0.0.0/4 dev studio0
hostname studio

mount -t tmpfs tmpfs /run
mkdir /run/dbus
dbus-daemon --system --fork --nopidfile
avahi-daemon --daemonize --no-chroot --no-drop-root --no-rlimits

"$@"
