import { createConnection } from 'node:net';
import type { SenderAddress } from '@/stream/socket';
import { PROTOCOL_VERSION, SENDER_PAYLOAD_LIMITS } from '@/stream/wire/constants';
import { encodeControl, parseControl } from '@/stream/wire/control';
import { MessageReader } from '@/stream/wire/framing';
import { statusSchema, type SenderStatus } from '@/stream/wire/senderMessages';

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
