import type { Kernels } from '@/dsp/kernelInterface';
import type { AudioFrame } from '@/stream/AudioSource';
import { DemoSource } from '@/stream/demo/DemoSource';
import type { DiscoveredSender, StartDiscovery } from '@/stream/discovery';
import { SenderClient } from '@/stream/SenderClient';
import type { OpenSocket } from '@/stream/socket';
import { Emitter, type Unsubscribe } from '@/utility/Emitter';
import type { MeterEngine } from '../MeterEngine';
import { Feed } from './Feed';
import { SenderDirectory } from './SenderDirectory';
import { type AcceptedSender, type ConnectionState, createTarget, type SenderTarget } from './types';

export interface ConnectionOptions {
    kernels: Kernels;
    openSocket: OpenSocket;
    startDiscovery: StartDiscovery;
    receiver: { id: string; name: string };
    lastSender: AcceptedSender | null;
    onStateChange(state: ConnectionState): void;
    /** Called with the sender that accepted, and with null when the user disconnects. */
    onSenderChange(sender: AcceptedSender | null): void;
}

/** How long after the first sender is found the others have to appear, before it counts as the only one. */
export const DISCOVERY_SETTLE_MS = 800;

/** Decides what is on the meters: a sender, the demo or nothing. */
export class ConnectionManager {
    private readonly frames = new Emitter<AudioFrame>();
    private readonly directory: SenderDirectory;
    private target: SenderTarget | null;
    /** Kept after a disconnection, so that returning to the same sender keeps its programme record. */
    private live: { feed: Feed<SenderClient>; senderId: string | null } | null = null;
    private demo: { feed: Feed<DemoSource>; ignoredSenderIds: Set<string> } | null = null;
    private canAutoConnect: boolean;
    private autoConnectTimer: ReturnType<typeof setTimeout> | undefined;

    constructor(private readonly options: ConnectionOptions) {
        this.target = options.lastSender;
        this.canAutoConnect = options.lastSender === null;
        this.directory = new SenderDirectory(options.startDiscovery, {
            onFound: (sender) => this.handleSenderFound(sender),
            onLost: (sender) => this.handleSenderLost(sender),
            onChange: () => this.publishState(),
        });
    }

    /** The engine on the meters. */
    get engine(): MeterEngine | null {
        const feed = this.demo?.feed ?? (this.target && this.live?.feed);
        return feed?.engine ?? null;
    }

    onFrame(listener: (frame: AudioFrame) => void): Unsubscribe {
        return this.frames.subscribe(listener);
    }

    /** Call at launch and each time the app becomes active. */
    resume(): void {
        this.directory.restart();
        this.demo?.feed.source.start();
        // A remembered sender is dialled when discovery finds it, because its address may have changed.
        if (this.target && (this.live || this.target.isManual)) {
            this.connect(this.target);
        }
        this.publishState();
    }

    /** Closes the stream and stops discovery, keeping every measurement. */
    suspend(): void {
        clearTimeout(this.autoConnectTimer);
        this.directory.stop();
        this.live?.feed.source.stop();
        this.demo?.feed.source.stop();
    }

    /** Dials `target`. A running demo goes on until the sender accepts. */
    connect(target: SenderTarget): void {
        this.canAutoConnect = false;
        this.target = target;
        if (!this.live || target.id === null || target.id !== this.live.senderId) {
            this.live?.feed.release();
            this.live = { feed: this.createLiveFeed(target), senderId: target.id };
        }
        const { source } = this.live.feed;
        source.setAddress({ host: target.host, port: target.port });
        source.start();
        this.publishState();
    }

    disconnect(): void {
        this.leaveSender();
        this.options.onSenderChange(null);
        this.publishState();
    }

    startDemo(): void {
        const presentIds = this.directory.senders.map(({ id }) => id);
        this.leaveSender();
        this.demo?.feed.release();
        const feed = new Feed(this.options.kernels, new DemoSource(this.options.kernels), {
            onFrame: (frame) => this.frames.emit(frame),
            onStateChange: () => this.publishState(),
        });
        this.demo = { feed, ignoredSenderIds: new Set(presentIds) };
        feed.source.start();
    }

    stopDemo(): void {
        this.demo?.feed.release();
        this.demo = null;
        this.publishState();
    }

    deliverReadings(): void {
        this.live?.feed.engine.deliverReadings();
        this.demo?.feed.engine.deliverReadings();
    }

    private leaveSender(): void {
        this.canAutoConnect = false;
        this.target = null;
        this.live?.feed.source.stop();
    }

    private createLiveFeed({ id, host, port }: SenderTarget): Feed<SenderClient> {
        const { kernels, openSocket, receiver } = this.options;
        const client = new SenderClient({ kernels, openSocket, receiver, address: { host, port }, expectedSenderId: id ?? undefined });
        return new Feed(kernels, client, {
            onFrame: (frame) => this.frames.emit(frame),
            onStateChange: () => this.handleLinkChange(),
        });
    }

    private handleLinkChange(): void {
        const senderId = this.live?.feed.source.senderId;
        if (this.target && senderId && this.live?.feed.state.status === 'live') {
            const accepted = { ...this.target, id: senderId, name: this.live.feed.state.session?.senderName ?? this.target.name };
            this.target = accepted;
            this.live.senderId = senderId;
            this.options.onSenderChange(accepted);
            this.stopDemo();
        } else {
            this.publishState();
        }
    }

    private handleSenderFound(sender: DiscoveredSender): void {
        const isTargetAvailable = this.target !== null && this.live?.feed.state.status !== 'full';
        if (sender.id === this.target?.id) {
            this.connect({ ...createTarget(sender), isManual: this.target.isManual });
        } else if (this.demo && !this.demo.ignoredSenderIds.has(sender.id) && !isTargetAvailable) {
            this.demo.ignoredSenderIds.add(sender.id);
            this.connect(createTarget(sender));
        } else if (this.canAutoConnect) {
            clearTimeout(this.autoConnectTimer);
            this.autoConnectTimer = setTimeout(() => this.connectToOnlySender(), DISCOVERY_SETTLE_MS);
        }
    }

    private handleSenderLost(sender: DiscoveredSender): void {
        this.demo?.ignoredSenderIds.delete(sender.id);
        // A sender that left before it accepted must not block the demo's hand-over to the next one.
        if (this.demo && sender.id === this.target?.id) {
            this.leaveSender();
        }
    }

    private connectToOnlySender(): void {
        if (this.canAutoConnect && this.directory.senders.length === 1) {
            this.connect(createTarget(this.directory.senders[0]));
        }
    }

    private publishState(): void {
        this.options.onStateChange({
            senders: this.directory.senders,
            isNetworkDenied: this.directory.isNetworkDenied,
            isDemo: this.demo !== null,
            target: this.target,
            link: this.live?.feed.state ?? { status: 'stopped' },
            session: this.engine?.session ?? null,
        });
    }
}
