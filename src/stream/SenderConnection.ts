import type { Kernels } from '@/dsp/kernelInterface';
import type { OpenSocket, SenderAddress, StreamSocket } from './socket';
import { HEARTBEAT_INTERVAL_MS } from './wire/constants';
import { encodeControl } from './wire/control';
import { ProtocolError } from './wire/ProtocolError';
import type { Hello, ReceiverMessage } from './wire/receiverMessages';
import { StreamParser, type StreamHandlers } from './wire/StreamParser';

const STALL_TIMEOUT_MS = 2000;
const ACK_INTERVAL_BYTES = 256 * 1024;

interface ConnectionOptions extends StreamHandlers {
    kernels: Kernels;
    openSocket: OpenSocket;
    address: SenderAddress;
    hello: Hello;
    /** The connection failed, stalled or was closed by the peer; with `error`, the peer broke the protocol. */
    onClose(error?: ProtocolError): void;
}

/** One connection attempt: its socket, acknowledgements and stall watchdog. No handler is called once it is closed. */
export class SenderConnection {
    private readonly parser: StreamParser;
    private readonly socket: StreamSocket;
    private readonly pollTimer: ReturnType<typeof setInterval>;
    private status: 'connecting' | 'open' | 'closed' = 'connecting';
    private acknowledgedByteCount = 0;
    private msSinceLastArrival = 0;

    constructor(private readonly options: ConnectionOptions) {
        // A handler may close the connection while its chunk still holds messages.
        this.parser = new StreamParser(options.kernels, {
            onMessage: (message) => this.status !== 'closed' && options.onMessage(message),
            onFrame: (frame) => this.status !== 'closed' && options.onFrame(frame),
        });
        this.socket = options.openSocket(options.address, {
            onConnect: () => this.handleConnect(),
            onData: (base64Text) => this.handleData(base64Text),
            onClose: () => this.handleFailure(),
        });
        this.pollTimer = setInterval(() => this.pollLink(), HEARTBEAT_INTERVAL_MS);
    }

    close(): void {
        if (this.status !== 'closed') {
            this.status = 'closed';
            clearInterval(this.pollTimer);
            this.socket.close();
        }
    }

    private handleConnect(): void {
        if (this.status === 'connecting') {
            this.status = 'open';
            this.sendMessage(this.options.hello);
        }
    }

    private handleData(base64Text: string): void {
        if (this.status === 'closed') {
            return;
        }
        this.msSinceLastArrival = 0;
        try {
            this.parser.pushText(base64Text);
        } catch (error) {
            if (!(error instanceof ProtocolError)) {
                throw error;
            }
            this.handleFailure(error);
        }
        if (this.parser.byteCount - this.acknowledgedByteCount >= ACK_INTERVAL_BYTES) {
            this.sendAck();
        }
    }

    private handleFailure(error?: ProtocolError): void {
        if (this.status !== 'closed') {
            this.close();
            this.options.onClose(error);
        }
    }

    /**
     * Time is counted in polls, not read from a clock: however long the JavaScript thread was blocked, that is one poll,
     * and the data that queued up meanwhile arrives before the next.
     */
    private pollLink(): void {
        this.msSinceLastArrival += HEARTBEAT_INTERVAL_MS;
        if (this.msSinceLastArrival >= STALL_TIMEOUT_MS) {
            this.handleFailure();
        } else {
            this.sendAck();
        }
    }

    private sendAck(): void {
        this.acknowledgedByteCount = this.parser.byteCount;
        this.sendMessage({ type: 'ack', byteCount: this.acknowledgedByteCount });
    }

    private sendMessage(message: ReceiverMessage): void {
        if (this.status === 'open') {
            this.socket.write(encodeControl(message));
        }
    }
}
