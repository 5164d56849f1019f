import type { StartDiscovery } from '@/stream/discovery';
import type { OpenSocket } from '@/stream/socket';
import { CONNECTED_MESSAGE, DISCOVERY_PATH, type DiscoveryEvent, SOCKET_PATH } from '../relayProtocol';
import { closeWithoutEvents } from './closeWithoutEvents';

export const openRelaySocket: OpenSocket = ({ host, port }, handlers) => {
    const workerPort = new SharedWorker(new URL('./socketWorker.ts', import.meta.url), { type: 'module' }).port;
    workerPort.onmessage = ({ data }: MessageEvent<string | null>) => {
        if (data === null) {
            handlers.onClose();
        } else if (data === CONNECTED_MESSAGE) {
            handlers.onConnect();
        } else {
            handlers.onData(data);
        }
    };
    workerPort.postMessage(`ws://${location.host}${SOCKET_PATH}?${new URLSearchParams({ host, port: String(port) })}`);
    return {
        write: (bytes) => workerPort.postMessage(bytes),
        close() {
            workerPort.onmessage = null;
            workerPort.postMessage(null);
            workerPort.close();
        },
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
