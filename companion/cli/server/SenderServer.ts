import { randomUUID } from 'node:crypto';
import { createServer, type Server, type Socket } from 'node:net';
import type { Kernels } from '@/dsp/kernelInterface';
import type { Session } from '@/stream/session';
import { HEARTBEAT_INTERVAL_MS, MAX_RECEIVERS, PROTOCOL_VERSION } from '@/stream/wire/constants';
import type { Hello, StreamCursor } from '@/stream/wire/receiverMessages';
import type { SenderStatus } from '@/stream/wire/senderMessages';
import { Emitter } from '@/utility/Emitter';
import { encodeAudioFrame, type OutgoingFrame } from '../wire/encoder';
import { FrameHistory } from './FrameHistory';
import { ReceiverConnection } from './ReceiverConnection';
import { Seat } from './Seat';

const MAX_CONNECTIONS = 64;
const IDLE_THRESHOLD_MS = 500;

export interface Receiver {
    id: string;
    name: string;
    /** The peer's IP address. */
    host: string;
}

export interface ApprovalPolicy {
    isAllowed(receiver: Receiver): boolean;
    /** Called each time a receiver starts to wait. When it resolves, `isAllowed` is asked again. */
    requestApproval(receiver: Receiver): Promise<void>;
}

/** The sender's side of docs/protocol.md. The caller makes `tcpServer` listen, and feeds it frames. */
export class SenderServer {
    readonly tcpServer: Server = createServer({ noDelay: true }, (socket) => this.handleConnection(socket));
    readonly statusChanges = new Emitter<SenderStatus>();

    private readonly streamId = randomUUID();
    private readonly history = new FrameHistory();
    private readonly connections = new Set<ReceiverConnection>();
    private readonly waiting = new Map<ReceiverConnection, { receiver: Receiver; resume?: StreamCursor }>();
    private readonly seatsByReceiverId = new Map<string, Seat>();
    private readonly heartbeatTimer = setInterval(() => this.sendHeartbeats(), HEARTBEAT_INTERVAL_MS);
    private lastFrameTimeMs = performance.now();

    constructor(private readonly kernels: Kernels, private session: Session, private readonly approval: ApprovalPolicy) {
        this.tcpServer.maxConnections = MAX_CONNECTIONS;
    }

    get seats(): Seat[] {
        return [...this.seatsByReceiverId.values()];
    }

    get status(): SenderStatus {
        const { senderId, senderName, sources } = this.session;
        const stemCount = sources.filter(({ role }) => role === 'stem').length;
        const receiverCount = this.seatsByReceiverId.size;
        return { type: 'status', version: PROTOCOL_VERSION, senderId, senderName, role: sources[0].role, stemCount, receiverCount };
    }

    setSession(session: Session): void {
        if (session !== this.session) {
            this.session = session;
            this.sendPending();
            this.statusChanges.emit(this.status);
        }
    }

    /** Publishes the samples in the kernels' `pcm` and `channelFlags`. Never waits for a receiver. */
    sendFrame(frame: OutgoingFrame): void {
        this.setSession(frame.session);
        const sequence = this.history.endSequence;
        const message = encodeAudioFrame(this.kernels, frame, sequence);
        this.history.addFrame({ session: frame.session, sequence, sampleCount: frame.sampleCount, message });
        this.lastFrameTimeMs = performance.now();
        this.sendPending();
    }

    async close(): Promise<void> {
        clearInterval(this.heartbeatTimer);
        this.connections.forEach((connection) => connection.close());
        await new Promise((resolve) => this.tcpServer.close(resolve));
    }

    private handleConnection(socket: Socket): void {
        const connection: ReceiverConnection = new ReceiverConnection(socket, {
            onQuery: () => connection.sendAndClose(this.status),
            onHello: (hello) => this.handleHello(connection, hello, socket.remoteAddress ?? ''),
            onAck: () => this.sendPending(),
            onClose: () => this.handleClose(connection),
        });
        this.connections.add(connection);
    }

    private handleHello(connection: ReceiverConnection, hello: Hello, host: string): void {
        const { senderId } = this.session;
        const receiver = { id: hello.receiverId, name: hello.receiverName, host };
        if (hello.senderId !== undefined && hello.senderId !== senderId) {
            connection.sendAndClose(this.status);
        } else if (this.approval.isAllowed(receiver)) {
            this.assignSeat(connection, receiver.id, hello.resume);
        } else {
            this.waiting.set(connection, { receiver, resume: hello.resume });
            connection.sendControl({ type: 'waiting', senderId });
            this.approval.requestApproval(receiver).then(() => this.admitAllowedReceivers());
        }
    }

    private admitAllowedReceivers(): void {
        for (const [connection, { receiver, resume }] of this.waiting) {
            if (this.approval.isAllowed(receiver)) {
                this.waiting.delete(connection);
                this.assignSeat(connection, receiver.id, resume);
            }
        }
    }

    private assignSeat(connection: ReceiverConnection, receiverId: string, resume?: StreamCursor): void {
        const { senderId } = this.session;
        const previousSeat = this.seatsByReceiverId.get(receiverId);
        if (!previousSeat && this.seatsByReceiverId.size >= MAX_RECEIVERS) {
            connection.sendAndClose({ type: 'full', senderId });
            return;
        }

        previousSeat?.connection.close();
        const sequence = this.getStartSequence(resume);
        this.seatsByReceiverId.set(receiverId, new Seat(connection, this.history, sequence));
        connection.sendControl({ type: 'accepted', senderId, streamId: this.streamId, sequence });
        this.sendPending();
        this.statusChanges.emit(this.status);
    }

    private getStartSequence(resume?: StreamCursor): number {
        if (!resume) {
            return this.history.endSequence;
        }
        return resume.streamId === this.streamId ? Math.min(resume.sequence, this.history.endSequence) : 0;
    }

    private handleClose(connection: ReceiverConnection): void {
        this.connections.delete(connection);
        this.waiting.delete(connection);
        for (const [receiverId, seat] of this.seatsByReceiverId) {
            if (seat.connection === connection) {
                this.seatsByReceiverId.delete(receiverId);
                this.statusChanges.emit(this.status);
            }
        }
    }

    private sendPending(): void {
        this.seatsByReceiverId.forEach((seat) => seat.sendPending(this.session));
    }

    private sendHeartbeats(): void {
        const isIdle = performance.now() - this.lastFrameTimeMs >= IDLE_THRESHOLD_MS;
        for (const connection of this.waiting.keys()) {
            connection.sendControl({ type: 'heartbeat', isIdle });
        }
        for (const { connection, unsentSampleCount } of this.seats) {
            connection.sendControl({ type: 'heartbeat', isIdle, backlog: unsentSampleCount });
        }
        this.connections.forEach((connection) => connection.pollTimeout());
    }
}
