import { createConnection } from 'node:net';
import type { OpenSocket } from '@/stream/socket';

/** A TCP socket for Node that delivers what a tablet's does: each chunk as its own base64 text. */
export const openNodeSocket: OpenSocket = ({ host, port }, handlers) => {
    const socket = createConnection({ host, port, noDelay: true }, handlers.onConnect);
    socket.on('data', (chunk) => handlers.onData(chunk.toString('base64')));
    socket.on('error', () => socket.destroy());
    socket.on('close', handlers.onClose);
    return {
        write: (bytes) => socket.write(bytes),
        close: () => socket.off('close', handlers.onClose).destroy(),
    };
};
