import type { Socket } from 'node:net';
import { HEARTBEAT_INTERVAL_MS, RECEIVER_PAYLOAD_LIMITS } from '@/stream/wire/constants';
import { encodeControl, parseControl } from '@/stream/wire/control';
import { MessageReader } from '@/stream/wire/framing';
import { ProtocolError } from '@/stream/wire/ProtocolError';
import { receiverMessageSchema, type Hello, type ReceiverMessage } from '@/stream/wire/receiverMessages';
import type { SenderMessage } from '@/stream/wire/senderMessages';

const RECEIVER_TIMEOUT_MS = 5000;
const MAX_IN_FLIGHT_BYTES = 2 * 1024 * 1024;

interface ConnectionHandlers {
    onQuery(): void;
    onHello(hello: Hello): void;
    onAck(): void;
    onClose(): void;
}

type ControlMessage = Exclude<SenderMessage, { type: 'session' }>;

/** The sender's end of one TCP connection: parses what the receiver sends, and accounts for the bytes in flight. */
export class ReceiverConnection {
    sentByteCount = 0;
    acknowledgedByteCount = 0;

    private readonly reader = new MessageReader(RECEIVER_PAYLOAD_LIMITS);
    private hasHello = false;
    private msSinceLastMessage = 0;

    constructor(private readonly socket: Socket, private readonly handlers: ConnectionHandlers) {
        socket.on('data', (chunk) => this.handleData(chunk));
        socket.on('error', () => this.close());
        socket.on('close', handlers.onClose);
    }

    /** The socket's own queue counts too, in case the receiver acknowledges bytes that it has not read. */
    get canSendAudio(): boolean {
        const inFlightByteCount = Math.max(this.sentByteCount - this.acknowledgedByteCount, this.socket.writableLength);
        return this.socket.writable && inFlightByteCount < MAX_IN_FLIGHT_BYTES;
    }

    sendBytes(message: Uint8Array): void {
        this.sentByteCount += message.length;
        this.socket.write(message);
    }

    sendControl(message: ControlMessage): void {
        this.sendBytes(encodeControl(message));
    }

    sendAndClose(message: ControlMessage): void {
        this.socket.end(encodeControl(message));
    }

    /** Call every HEARTBEAT_INTERVAL_MS. Counting calls, not clock time, keeps a suspended sender from blaming its receivers. */
    pollTimeout(): void {
        this.msSinceLastMessage += HEARTBEAT_INTERVAL_MS;
        if (this.msSinceLastMessage > RECEIVER_TIMEOUT_MS) {
            this.close();
        }
    }

    close(): void {
        this.socket.destroy();
    }

    private handleData(chunk: Uint8Array): void {
        if (!this.socket.writable) {
            return;
        }
        this.reader.append(chunk);
        try {
            for (let message = this.reader.readMessage(); message && this.socket.writable; message = this.reader.readMessage()) {
                this.msSinceLastMessage = 0;
                this.handleMessage(parseControl(message.payload, receiverMessageSchema));
            }
        } catch (error) {
            if (!(error instanceof ProtocolError)) {
                throw error;
            }
            this.close();
        }
    }

    private handleMessage(message: ReceiverMessage): void {
        if (this.hasHello !== (message.type === 'ack')) {
            throw new ProtocolError(`A "${message.type}" message is out of order.`);
        }
        if (message.type === 'query') {
            this.handlers.onQuery();
        } else if (message.type === 'hello') {
            this.hasHello = true;
            this.handlers.onHello(message);
        } else if (message.byteCount < this.acknowledgedByteCount || message.byteCount > this.sentByteCount) {
            throw new ProtocolError(`byteCount ${message.byteCount} is outside ${this.acknowledgedByteCount} to ${this.sentByteCount}.`);
        } else {
            this.acknowledgedByteCount = message.byteCount;
            this.handlers.onAck();
        }
    }
}
