import { createConnection } from 'node:net';
import type { SenderAddress } from '@/stream/socket';
import { LOCAL_PORTS, PROTOCOL_VERSION, SENDER_PAYLOAD_LIMITS } from '@/stream/wire/constants';
import { encodeControl, parseControl } from '@/stream/wire/control';
import { MessageReader } from '@/stream/wire/framing';
import { statusSchema, type SenderStatus } from '@/stream/wire/senderMessages';
import { LOOPBACK_HOST } from './listen';

const QUERY_TIMEOUT_MS = 1000;

/** Asks for a sender's status without taking a seat. Resolves to null if no sender answers at `address`. */
export async function queryStatus({ host, port }: SenderAddress): Promise<SenderStatus | null> {
    const reader = new MessageReader(SENDER_PAYLOAD_LIMITS);
    try {
        const socket = createConnection({ host, port, signal: AbortSignal.timeout(QUERY_TIMEOUT_MS) });
        socket.write(encodeControl({ type: 'query', version: PROTOCOL_VERSION }));
        // Leaving the loop, in any way, destroys the socket.
        for await (const chunk of socket) {
            reader.append(chunk);
            const message = reader.readMessage();
            if (message) {
                return parseControl(message.payload, statusSchema);
            }
        }
        return null;
    } catch {
        return null;
    }
}

/** Returns `baseId`, with a numbered suffix if a sender in the local port range is already using it. */
export async function findUnusedSenderId(baseId: string): Promise<string> {
    const statuses = await Promise.all(LOCAL_PORTS.map((port) => queryStatus({ host: LOOPBACK_HOST, port })));
    const usedIds = new Set(statuses.map((status) => status?.senderId));
    let senderId = baseId;
    for (let suffix = 2; usedIds.has(senderId); suffix++) {
        senderId = `${baseId}-${suffix}`;
    }
    return senderId;
}
