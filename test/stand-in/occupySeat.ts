import { once } from 'node:events';
import { createConnection, type Socket } from 'node:net';
import type { SenderAddress } from '@/stream/socket';
import { HEARTBEAT_INTERVAL_MS, MAX_RECEIVERS, PROTOCOL_VERSION } from '@/stream/wire/constants';
import { encodeControl } from '@/stream/wire/control';

export const SEAT_HOLDER_IDS = Array.from({ length: MAX_RECEIVERS }, (_, index) => `seat-holder-${index}`);

/** Holds a seat until the socket is destroyed. It acknowledges no bytes, so the sender soon stops sending it audio. */
export async function occupySeat(address: SenderAddress, receiverId: string): Promise<Socket> {
    const socket = createConnection(address);
    const heartbeatTimer = setInterval(() => socket.write(encodeControl({ type: 'ack', byteCount: 0 })), HEARTBEAT_INTERVAL_MS);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => clearInterval(heartbeatTimer));
    socket.write(encodeControl({ type: 'hello', version: PROTOCOL_VERSION, receiverId, receiverName: receiverId }));
    await once(socket, 'data');
    return socket;
}
