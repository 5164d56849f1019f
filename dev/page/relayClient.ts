import type { StartDiscovery } from '@/stream/discovery';
import type { OpenSocket } from '@/stream/socket';
import { CONNECTED_MESSAGE, DISCOVERY_PATH, type DiscoveryEvent, SOCKET_PATH } from '../relayProtocol';

/** Closing a WebSocket that is still connecting logs a warning, so that case waits for it to open. */
function closeWithoutEvents(socket: WebSocket): void {
    socket.onmessage = null;
    socket.onclose = null;
    socket.onopen = () => socket.close();
    if (socket.readyState === WebSocket.OPEN) {
        socket.close();
    }
}

export const openRelaySocket: OpenSocket = ({ host, port }, handlers) => {
    const socket = new WebSocket(`ws://${location.host}${SOCKET_PATH}?${new URLSearchParams({ host, port: String(port) })}`);
    socket.onmessage = ({ data }: MessageEvent<string>) => (data === CONNECTED_MESSAGE ? handlers.onConnect() : handlers.onData(data));
    socket.onclose = () => handlers.onClose();
    return {
        write(bytes) {
            if (socket.readyState === WebSocket.OPEN) {
                socket.send(bytes);
            }
        },
        close: () => closeWithoutEvents(socket),
    };
};

export const startRelayDiscovery: StartDiscovery = (handlers) => {
    const socket = new WebSocket(`ws://${location.host}${DISCOVERY_PATH}`);
    socket.onmessage = ({ data }: MessageEvent<string>) => {
        const event: DiscoveryEvent = JSON.parse(data);
        if (event.type === 'permission') {
            handlers.onPermissionChange(event.isGranted);
        } else if (event.type === 'found') {
            handlers.onFound(event.sender);
        } else {
            handlers.onLost(event.sender);
        }
    };
    return () => closeWithoutEvents(socket);
};
