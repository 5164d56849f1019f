import type { Kernels } from '@/dsp/kernelInterface';
import { clamp } from '@/utility/clamp';
import { Emitter, type Unsubscribe } from '@/utility/Emitter';
import type { AudioFrame, AudioSource, SourceState } from './AudioSource';
import { SenderConnection } from './SenderConnection';
import type { Session } from './session';
import type { OpenSocket, SenderAddress } from './socket';
import { MAX_NAME_LENGTH, PROTOCOL_VERSION } from './wire/constants';
import { ProtocolError } from './wire/ProtocolError';
import type { StreamCursor } from './wire/receiverMessages';
import type { SenderMessage } from './wire/senderMessages';

const RETRY_INTERVAL_MS = 2000;
/** A quarter of a second at 48 kHz. A smaller backlog is ordinary network jitter. */
const BEHIND_SAMPLE_COUNT = 12000;

interface SenderClientOptions {
    kernels: Kernels;
    openSocket: OpenSocket;
    address: SenderAddress;
    receiver: { id: string; name: string };
    /** The only sender to accept. Without it, the client keeps to the first sender that accepts it. */
    expectedSenderId?: string;
}

type Heartbeat = Extract<SenderMessage, { type: 'heartbeat' }>;
type LiveState = Extract<SourceState, { status: 'live' }>;

/** The live audio source: dials one sender, and keeps dialling and resuming its stream until it is stopped. */
export class SenderClient implements AudioSource {
    /** Null until a sender has accepted. */
    senderId: string | null = null;

    private readonly frames = new Emitter<AudioFrame>();
    private readonly states = new Emitter<SourceState>();
    private state: SourceState = { status: 'stopped' };
    private address: SenderAddress;
    private connection?: SenderConnection;
    private retryTimer?: ReturnType<typeof setTimeout>;
    private dialTimeMs = 0;

    // Both outlive a connection and `stop`, so that the next connection resumes the stream.
    private cursor?: StreamCursor;
    private session: Session | null = null;

    constructor(private readonly options: SenderClientOptions) {
        this.address = options.address;
    }

    start(): void {
        if (this.state.status === 'stopped' || this.state.status === 'incompatible') {
            this.openConnection();
            this.setState({ status: 'connecting', hasFailed: false });
        }
    }

    stop(): void {
        if (this.state.status !== 'stopped') {
            this.closeConnection();
            this.setState({ status: 'stopped' });
        }
    }

    /** Sets the address of later attempts. A working connection is kept. */
    setAddress(address: SenderAddress): void {
        this.address = address;
    }

    onFrame(listener: (frame: AudioFrame) => void): Unsubscribe {
        return this.frames.subscribe(listener);
    }

    onState(listener: (state: SourceState) => void): Unsubscribe {
        return this.states.subscribe(listener);
    }

    private get requiredSenderId(): string | undefined {
        return this.senderId ?? this.options.expectedSenderId;
    }

    private openConnection(): void {
        const { kernels, openSocket, receiver } = this.options;
        this.dialTimeMs = Date.now();
        this.connection = new SenderConnection({
            kernels,
            openSocket,
            address: this.address,
            hello: {
                type: 'hello',
                version: PROTOCOL_VERSION,
                receiverId: receiver.id,
                receiverName: receiver.name.slice(0, MAX_NAME_LENGTH),
                senderId: this.requiredSenderId,
                resume: this.cursor,
            },
            onMessage: (message) => this.handleMessage(message),
            onFrame: (frame) => this.handleFrame(frame),
            onClose: (error) => this.handleClose(error),
        });
    }

    private closeConnection(): void {
        clearTimeout(this.retryTimer);
        this.connection?.close();
        this.connection = undefined;
    }

    private handleMessage(message: SenderMessage): void {
        if (this.state.status === 'live') {
            this.handleLiveMessage(message, this.state);
        } else if ('senderId' in message && this.requiredSenderId && message.senderId !== this.requiredSenderId) {
            this.handleClose();
        } else {
            this.handleHandshakeMessage(message);
        }
    }

    private handleHandshakeMessage(message: SenderMessage): void {
        switch (message.type) {
            case 'accepted':
                this.senderId = message.senderId;
                this.cursor = { streamId: message.streamId, sequence: message.sequence };
                this.setState({ status: 'live', session: this.session, isIdle: false, isBehind: false });
                break;
            case 'waiting':
                this.setState({ status: 'waiting' });
                break;
            case 'full':
                this.scheduleRetry({ status: 'full' });
                break;
            case 'status':
                this.rejectPeer(`The sender speaks protocol version ${message.version}, and this app version ${PROTOCOL_VERSION}.`);
                break;
            case 'session':
                throw new ProtocolError('A session description arrived before the handshake ended.');
            case 'heartbeat':
                break;
        }
    }

    private handleLiveMessage(message: SenderMessage, state: LiveState): void {
        if (message.type === 'session') {
            this.session = message.session;
            this.setState({ ...state, session: message.session });
        } else if (message.type === 'heartbeat') {
            this.handleHeartbeat(message, state);
        } else {
            throw new ProtocolError(`A "${message.type}" message arrived after the handshake.`);
        }
    }

    private handleHeartbeat({ isIdle: isHostIdle, backlog = 0 }: Heartbeat, state: LiveState): void {
        // A heartbeat overtakes queued audio, so the stream is idle only once that has arrived too.
        const isIdle = isHostIdle && backlog === 0;
        const isBehind = backlog > (state.isBehind ? 0 : BEHIND_SAMPLE_COUNT);
        if (isIdle !== state.isIdle || isBehind !== state.isBehind) {
            this.setState({ ...state, isIdle, isBehind });
        }
    }

    private handleFrame(frame: AudioFrame): void {
        if (this.cursor) {
            this.cursor.sequence += frame.lostSampleCount + frame.sampleCount;
        }
        this.frames.emit(frame);
        if (this.state.status === 'live' && this.state.isIdle) {
            this.setState({ ...this.state, isIdle: false });
        }
    }

    private handleClose(error?: ProtocolError): void {
        const { status } = this.state;
        // Another program may hold a lost sender's port for a while, which is no reason to give that sender up.
        if (error && status !== 'lost') {
            this.rejectPeer(error.message);
        } else {
            this.scheduleRetry(status === 'live' || status === 'lost' ? { status: 'lost' } : { status: 'connecting', hasFailed: true });
        }
    }

    private rejectPeer(reason: string): void {
        this.closeConnection();
        this.setState({ status: 'incompatible', reason });
    }

    /** Failed attempts start RETRY_INTERVAL_MS apart, whether they are refused at once or time out. */
    private scheduleRetry(state: SourceState): void {
        const attemptMs = this.state.status === 'live' ? 0 : clamp(Date.now() - this.dialTimeMs, 0, RETRY_INTERVAL_MS);
        this.closeConnection();
        this.retryTimer = setTimeout(() => this.openConnection(), RETRY_INTERVAL_MS - attemptMs);
        this.setState(state);
    }

    /** Always a method's last step, because a listener may call `stop` or `start`. */
    private setState(state: SourceState): void {
        this.state = state;
        this.states.emit(state);
    }
}
