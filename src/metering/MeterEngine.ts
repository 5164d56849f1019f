import type { Kernels } from '@/dsp/kernelInterface';
import type { AudioFrame } from '@/stream/AudioSource';
import type { Session } from '@/stream/session';
import type { Unsubscribe } from '@/utility/Emitter';
import type { AnalysisDefinition } from './Analysis';
import { AnalysisRunner } from './AnalysisRunner';
import { SessionLoudness } from './loudness/SessionLoudness';

function rethrowError(error: unknown): never {
    throw error;
}

/**
 * Frames in, readings out. Loudness and true peak are measured for every source at all times;
 * any other analysis runs only while it has a subscriber.
 */
export class MeterEngine {
    readonly loudness: SessionLoudness;
    session: Session | null = null;
    /** Session position at the end of the latest frame. */
    position = 0;
    isPlaying = false;

    /** Samples per channel processed so far. */
    private clock = 0;
    private readonly runners = new Map<string, AnalysisRunner<unknown>>();
    private nudgesMs: ReadonlyMap<string, number> = new Map();
    private masterDelayMs = 0;

    constructor(private readonly kernels: Kernels) {
        this.loudness = new SessionLoudness(kernels);
    }

    setSession(session: Session): void {
        if (session === this.session) {
            return;
        }
        this.session = session;
        this.loudness.setSession(session);
        this.runners.forEach((runner) => this.bindRunner(runner));
    }

    /** `nudgesMs` is keyed by source id. Nothing can be shown early, so a negative nudge delays every other source. */
    setNudges(nudgesMs: ReadonlyMap<string, number>): void {
        this.nudgesMs = nudgesMs;
        this.masterDelayMs = -Math.min(0, ...nudgesMs.values());
    }

    processFrame(frame: AudioFrame): void {
        this.setSession(frame.session);
        this.position = frame.isPlaying ? frame.position + frame.sampleCount : frame.position;
        this.isPlaying = frame.isPlaying;
        this.loudness.processFrame(frame);

        const samplesPerMs = frame.session.sampleRate / 1000;
        this.runners.forEach((runner) => {
            const delayMs = this.masterDelayMs + (this.nudgesMs.get(runner.sourceId) ?? 0);
            runner.process(this.clock, frame.sampleCount, delayMs * samplesPerMs);
        });
        this.clock += frame.sampleCount;
    }

    /**
     * `listener` is called from `deliverReadings`. It stays subscribed, with no readings, while the source is absent.
     * An error in the analysis or in `listener` goes to `onFailure`, which by default throws it to the engine's caller.
     */
    subscribe<Reading>(
        sourceId: string,
        definition: AnalysisDefinition<Reading>,
        listener: (reading: Reading) => void,
        onFailure: (error: unknown) => void = rethrowError,
    ): Unsubscribe {
        const key = JSON.stringify([sourceId, definition.key]);
        const runner = this.runners.get(key) ?? new AnalysisRunner<unknown>(sourceId, definition);
        this.bindRunner(runner);
        this.runners.set(key, runner);

        // Definitions with equal keys produce the same type of reading.
        return runner.subscribe((reading) => listener(reading as Reading), onFailure);
    }

    /**
     * Gives each subscriber its newest due reading. The display calls this once a frame, so a slow display skips readings
     * and measurement never waits for it. Unused analyses end here, so one that is resubscribed at once keeps its history.
     */
    deliverReadings(): void {
        this.runners.forEach((runner, key) => {
            if (runner.subscriberCount > 0) {
                runner.deliverReading();
            } else {
                runner.unbind();
                this.runners.delete(key);
            }
        });
    }

    /** Returns every kernel handle. The engine measures nothing afterwards. */
    release(): void {
        this.runners.forEach((runner) => runner.unbind());
        this.runners.clear();
        this.loudness.release();
        this.session = null;
    }

    private bindRunner(runner: AnalysisRunner<unknown>): void {
        const source = this.session?.sources.find(({ id }) => id === runner.sourceId);
        if (!this.session || !source) {
            runner.unbind();
            return;
        }
        const { kernels, loudness } = this;
        runner.bind(source, { kernels, loudness, sampleRate: this.session.sampleRate, sourceId: source.id, speakers: source.speakers });
    }
}
