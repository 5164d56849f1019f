import { closeWithoutEvents } from './closeWithoutEvents';

/** Passes messages between `port` and a WebSocket to `url`. A null message, in either direction, means that it has closed. */
function relayPort(port: MessagePort, url: string): void {
    const socket = new WebSocket(url);
    socket.onmessage = ({ data }) => port.postMessage(data);
    socket.onclose = () => port.postMessage(null);
    port.onmessage = ({ data }: MessageEvent<Uint8Array | null>) => {
        if (data === null) {
            closeWithoutEvents(socket);
        } else if (socket.readyState === WebSocket.OPEN) {
            socket.send(data);
        }
    };
}

// A shared worker reads the sockets, off the page's thread as on a tablet. It also keeps them from an attached
// debugger, which would otherwise copy 16 MB of frames a second.
self.addEventListener('connect', (event) => {
    const [port] = (event as MessageEvent).ports;
    port.onmessage = ({ data: url }: MessageEvent<string>) => relayPort(port, url);
});
