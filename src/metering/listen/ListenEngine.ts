import { dbToAmplitude } from '@/dsp/decibels';
import { type Kernels, requireHandle } from '@/dsp/kernelInterface';
import type { AudioFrame } from '@/stream/AudioSource';
import type { Session } from '@/stream/session';
import { getListenGains } from './downmix';
import type { DownmixPlayer } from './DownmixPlayer';
import { OutputQueue } from './OutputQueue';

export interface ListenOptions {
    isOn: boolean;
    gainDb: number;
    /** Null, or an id that the session lacks, mixes every source. */
    sourceId: string | null;
}

/** Unbroken audio of one mix, between a fade in and a fade out. */
interface Segment {
    session: Session;
    sourceId: string | null;
}

interface Output {
    queue: OutputQueue;
    handle: number;
    watchdog: ReturnType<typeof setInterval>;
}

const WATCHDOG_INTERVAL_MS = 20;
/** With no more than this left in the queue, the stream counts as stopped, in time for its fade to be played. */
const FADE_DEADLINE_MS = 45;
/** An output with nothing to play for this long is closed, which returns the audio focus. */
const IDLE_TIMEOUT_MS = 2000;

/** Plays the stereo downmix of the frames that it is given. Every start and stop is a fade. */
export class ListenEngine {
    private options: ListenOptions = { isOn: false, gainDb: 0, sourceId: null };
    private output: Output | null = null;
    private segment: Segment | null = null;
    /** A burst overfilled the queue, so frames are dropped until it has drained. */
    private isSkipping = false;
    /** When the queue will be empty, by `performance.now`. */
    private queueEndMs = 0;

    constructor(private readonly kernels: Kernels, private readonly player: DownmixPlayer) {}

    setOptions(options: ListenOptions): void {
        this.options = options;
        if (!options.isOn) {
            this.endSegment();
        }
    }

    processFrame({ session, sampleCount, lostSampleCount }: AudioFrame): void {
        const { isOn, gainDb, sourceId } = this.options;
        if (!isOn) {
            return;
        }
        const output = this.output?.queue.sampleRate === session.sampleRate ? this.output : this.openOutput(session.sampleRate);
        const isDiscontinuous = lostSampleCount > 0 || this.getRemainingMs() < 0;
        if (isDiscontinuous || session !== this.segment?.session || sourceId !== this.segment.sourceId) {
            this.endSegment();
            const isPrimed = output.queue.prime();
            if (this.isSkipping && !isPrimed) {
                return;
            }
            this.startSegment(output, { session, sourceId });
        }

        this.writeOutput(output, this.kernels.processListen(output.handle, sampleCount, dbToAmplitude(gainDb), output.queue.speed));
        this.isSkipping = output.queue.isOverfull;
        if (this.isSkipping) {
            this.endSegment();
        }
    }

    /** Switches off at once, with no fade. */
    stop(): void {
        this.options = { ...this.options, isOn: false };
        this.closeOutput();
    }

    private openOutput(sampleRate: number): Output {
        this.closeOutput();
        this.output = {
            queue: new OutputQueue(this.player, sampleRate),
            handle: requireHandle(this.kernels.acquireListen(), 'listen'),
            watchdog: setInterval(() => this.checkQueue(), WATCHDOG_INTERVAL_MS),
        };
        return this.output;
    }

    private closeOutput(): void {
        if (!this.output) {
            return;
        }
        clearInterval(this.output.watchdog);
        this.kernels.releaseListen(this.output.handle);
        this.output.queue.close();
        this.output = null;
        this.segment = null;
    }

    private startSegment({ handle }: Output, segment: Segment): void {
        this.kernels.resetListen(handle, segment.session.sampleRate);
        for (const { left, right } of getListenGains(segment.session.sources, segment.sourceId)) {
            this.kernels.appendListenChannel(handle, left, right);
        }
        this.segment = segment;
    }

    private endSegment(): void {
        // Once the queue has run empty, a fade out would be a click in the silence.
        if (this.output && this.segment && this.getRemainingMs() >= 0) {
            this.writeOutput(this.output, this.kernels.fadeOutListen(this.output.handle));
        }
        this.segment = null;
    }

    private writeOutput({ queue }: Output, frameCount: number): void {
        queue.write(this.kernels.listenOutput.subarray(0, 2 * frameCount));
        this.queueEndMs = performance.now() + 1000 * queue.queuedSeconds;
    }

    private getRemainingMs(): number {
        return this.queueEndMs - performance.now();
    }

    private checkQueue(): void {
        const remainingMs = this.getRemainingMs();
        if (remainingMs < -IDLE_TIMEOUT_MS) {
            this.closeOutput();
        } else if (remainingMs <= FADE_DEADLINE_MS) {
            this.endSegment();
        }
    }
}
