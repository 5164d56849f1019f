import { randomUUID } from 'node:crypto';
import type { Socket } from 'node:net';
import { setImmediate, setTimeout } from 'node:timers/promises';
import type { AudioFrame } from '@/stream/AudioSource';
import type { Session } from '@/stream/session';
import { Pacer } from '../../companion/cli/Pacer';
import { LOOPBACK_HOST, listenOnFreePort } from '../../companion/cli/server/listen';
import { SenderServer } from '../../companion/cli/server/SenderServer';
import { kernels } from '../support/kernels';
import { renderSignals, type SessionSignals } from '../support/sessions';
import { SEAT_HOLDER_IDS, occupySeat } from './occupySeat';
import { createDefaultSignals, markSilent, renderClick } from './render';
import { ScriptedApproval, type ApprovalOptions } from './ScriptedApproval';
import { createStandInSession, type SessionOptions } from './session';

const FRAME_SECONDS = 0.01;

export interface StandInOptions extends SessionOptions, ApprovalOptions {
    /** A port, or several to try in turn. The default is any free port. */
    port?: number | readonly number[];
    senderId?: string;
    /** The default is a tone on every channel. */
    signals?: SessionSignals;
    /** Renders the audio in place of `signals`. */
    programme?: { renderFrame(): AudioFrame };
    /** A multiple of real time. At 0, only `advance` produces audio. */
    speed?: number;
}

/** The real sender server on loopback, fed by a scripted host. */
export class StandIn {
    readonly senderId: string;
    readonly address = { host: LOOPBACK_HOST, port: 0 };
    session: Session;
    /** Session position of the next frame. */
    position = 0;

    private readonly server: SenderServer;
    private readonly sockets = new Set<Socket>();
    private readonly mutedSourceIds = new Set<string>();
    private readonly approval: ScriptedApproval;
    private seatHolders: Socket[] = [];
    private defaultSignals: SessionSignals;
    /** Runs on while the transport is stopped, as a host's inputs do. */
    private signalPosition = 0;
    private isPlaying = true;
    private isStalled = false;
    private isClickDue = false;

    constructor(private options: StandInOptions) {
        this.senderId = options.senderId ?? randomUUID();
        this.session = createStandInSession(this.senderId, options);
        this.defaultSignals = createDefaultSignals(this.session);
        this.approval = new ScriptedApproval(options);
        this.server = new SenderServer(kernels, this.session, this.approval);
        this.server.tcpServer.on('connection', (socket) => this.trackSocket(socket));
    }

    get status() {
        return this.server.status;
    }

    /** Open TCP connections, with or without a seat. */
    get connectionCount() {
        return this.sockets.size;
    }

    async start() {
        const { port = 0, speed = 1 } = this.options;
        this.address.port = await listenOnFreePort(this.server.tcpServer, [port].flat(), LOOPBACK_HOST);
        if (speed > 0) {
            this.playUntilClosed(new Pacer(speed));
        }
    }

    setSignals(signals: SessionSignals) {
        this.options = { ...this.options, signals, programme: undefined };
    }

    setMuted(sourceId: string, isMuted: boolean) {
        if (isMuted) {
            this.mutedSourceIds.add(sourceId);
        } else {
            this.mutedSourceIds.delete(sourceId);
        }
    }

    /** Starts the next frame with a click on every channel of every source that is not muted. */
    playClick() {
        this.isClickDue = true;
    }

    setPlaying(isPlaying: boolean) {
        this.isPlaying = isPlaying;
        this.signalPosition = this.position;
    }

    locate(seconds: number) {
        this.position = Math.round(seconds * this.session.sampleRate);
        this.signalPosition = this.position;
    }

    /** Options that `changes` leaves out keep their values, and the transport keeps its time. */
    changeSession(changes: SessionOptions) {
        const seconds = this.position / this.session.sampleRate;
        this.options = { ...this.options, ...changes };
        this.session = createStandInSession(this.senderId, this.options);
        this.defaultSignals = createDefaultSignals(this.session);
        this.locate(seconds);
        this.server.setSession(this.session);
    }

    dropConnections() {
        this.sockets.forEach((socket) => socket.destroy());
    }

    /** While stalled, the host plays on but no byte leaves, on old connections or new ones. */
    setStalled(isStalled: boolean) {
        if (isStalled !== this.isStalled) {
            this.isStalled = isStalled;
            this.sockets.forEach((socket) => (isStalled ? socket.cork() : socket.uncork()));
        }
    }

    /** Takes every free seat, or gives those seats back. */
    async setFull(isFull: boolean) {
        this.seatHolders.forEach((socket) => socket.destroy());
        this.seatHolders = isFull ? await Promise.all(SEAT_HOLDER_IDS.map((id) => occupySeat(this.address, id))) : [];
    }

    allowWaitingReceivers() {
        this.approval.allowWaitingReceivers();
    }

    /** Produces `seconds` of audio as fast as the fastest receiver takes it. The last frames may still be in flight afterwards. */
    async advance(seconds: number) {
        for (let frameCount = Math.round(seconds / FRAME_SECONDS); frameCount > 0; frameCount--) {
            this.sendFrame();
            await setImmediate();
            while (!this.isStalled && this.server.seats.length > 0 && this.server.seats.every((seat) => seat.unsentSampleCount > 0)) {
                await setTimeout(1);
            }
        }
    }

    async close() {
        await this.setFull(false);
        await this.server.close();
    }

    private trackSocket(socket: Socket) {
        this.sockets.add(socket);
        socket.on('close', () => this.sockets.delete(socket));
        if (this.isStalled) {
            socket.cork();
        }
    }

    private async playUntilClosed(pacer: Pacer) {
        while (this.server.tcpServer.listening) {
            await pacer.waitForPlayback(this.sendFrame() / this.session.sampleRate);
        }
    }

    /** Returns the frame's sample count. */
    private renderFrame(): number {
        const { programme, signals = this.defaultSignals } = this.options;
        if (programme) {
            return programme.renderFrame().sampleCount;
        }
        const sampleCount = Math.round(FRAME_SECONDS * this.session.sampleRate);
        renderSignals(this.session, signals, this.signalPosition, sampleCount);
        return sampleCount;
    }

    /** Returns the frame's sample count. */
    private sendFrame(): number {
        const { session, position, isPlaying } = this;
        const sampleCount = this.renderFrame();
        if (this.isClickDue) {
            this.isClickDue = false;
            renderClick(session);
        }
        session.sources.filter(({ id }) => this.mutedSourceIds.has(id)).forEach(markSilent);

        this.server.sendFrame({ session, position, sampleCount, isPlaying });
        this.signalPosition += sampleCount;
        this.position += isPlaying ? sampleCount : 0;
        return sampleCount;
    }
}

export async function startStandIn(options: StandInOptions = {}): Promise<StandIn> {
    const standIn = new StandIn(options);
    await standIn.start();
    return standIn;
}
