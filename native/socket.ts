import TcpSocket from 'react-native-tcp-socket';
import type { SenderAddress, SocketHandlers, StreamSocket } from '@/stream/socket';

/** Whole seconds, because iOS rounds down. On Android a pending connect occupies one of only two threads. */
const CONNECT_TIMEOUT_MS = 2000;

/** Connects through react-native-tcp-socket, as patched in patches/. */
export function openSocket({ host, port }: SenderAddress, handlers: SocketHandlers): StreamSocket {
    let status: 'connecting' | 'open' | 'closed' = 'connecting';
    const socket = TcpSocket.createConnection({ host, port, connectTimeout: CONNECT_TIMEOUT_MS }, handleConnect);

    function handleConnect(): void {
        if (status === 'closed') {
            socket.destroy();
            return;
        }
        status = 'open';
        socket.setNoDelay(true);
        handlers.onConnect();
    }

    function handleDisconnect(): void {
        if (status !== 'closed') {
            status = 'closed';
            handlers.onClose();
        }
    }

    socket.setEncoding('base64');
    socket.on('data', (base64Text) => {
        if (status !== 'closed') {
            handlers.onData(base64Text as string);
        }
    });
    // The library releases its native socket after each of these.
    socket.on('end', handleDisconnect);
    socket.on('error', handleDisconnect);
    socket.on('close', handleDisconnect);

    return {
        write(bytes: Uint8Array): void {
            if (status === 'open') {
                socket.write(bytes);
            }
        },
        close(): void {
            // Android loses a destroy that overtakes its connect, so a pending socket is destroyed in handleConnect.
            if (status === 'open') {
                socket.destroy();
            }
            status = 'closed';
        },
    };
}
