import type { DownmixPlayer } from '@/metering/listen/DownmixPlayer';
import { ListenEngine, type ListenOptions } from '@/metering/listen/ListenEngine';
import type { AudioFrame } from '@/stream/AudioSource';
import type { Session } from '@/stream/session';
import { registerCleanUp } from './cleanUp';
import { kernels } from './kernels';
import { playSignals, type SessionSignals } from './sessions';

/** A DownmixPlayer on Jest's fake clock. It records what it accepts, and a zero wherever it ran empty. */
class SimulatedPlayer implements DownmixPlayer {
    readonly left: number[] = [];
    readonly right: number[] = [];
    /** Null while stopped. */
    sampleRate: number | null = null;
    /** The output clock's speed relative to the sender's. */
    clockRatio = 1;
    underrunCount = 0;
    overflowCount = 0;
    private queuedFrameCount = 0;
    private previousWriteMs = 0;

    get queuedSeconds() {
        return this.queuedFrameCount / this.sampleRate!;
    }

    start(sampleRate: number) {
        this.sampleRate = sampleRate;
        this.queuedFrameCount = 0;
        this.previousWriteMs = performance.now();
    }

    write(samples: Int16Array) {
        this.queuedFrameCount -= (performance.now() - this.previousWriteMs) / 1000 * this.sampleRate! * this.clockRatio;
        this.previousWriteMs = performance.now();
        if (this.queuedFrameCount < 0) {
            this.queuedFrameCount = 0;
            this.underrunCount++;
            this.record(0, 0);
        }
        for (let index = 0; index < samples.length; index += 2) {
            if (this.queuedSeconds >= 0.5) {
                this.overflowCount++;
                break;
            }
            this.record(samples[index], samples[index + 1]);
            this.queuedFrameCount++;
        }
        return Math.round(this.queuedFrameCount);
    }

    stop() {
        this.sampleRate = null;
    }

    onInterrupted() {
        return () => undefined;
    }

    private record(left: number, right: number) {
        this.left.push(left / 32768);
        this.right.push(right / 32768);
    }
}

/** A ListenEngine, switched on, with a simulated player. It fakes Jest's timers until the test ends. */
export class ListenRig {
    readonly player = new SimulatedPlayer();
    readonly engine = new ListenEngine(kernels, this.player);
    private fromSeconds = 0;

    constructor(public session: Session, options: Partial<ListenOptions> = {}) {
        jest.useFakeTimers();
        registerCleanUp(() => jest.useRealTimers());
        registerCleanUp(() => this.engine.stop());
        this.setOptions(options);
    }

    setOptions(options: Partial<ListenOptions>) {
        this.engine.setOptions({ isOn: true, gainDb: 0, sourceId: null, ...options });
    }

    /** Frames arrive in real time, or all at once if `isBurst`. */
    play(signals: SessionSignals, seconds: number, { isBurst = false, frameSampleCount = 480, lostSampleCount = 0 } = {}) {
        const processFrame = (frame: AudioFrame) => {
            this.engine.processFrame(frame);
            jest.advanceTimersByTime(isBurst ? 0 : 1000 * frame.sampleCount / frame.session.sampleRate);
        };
        const fromSeconds = this.fromSeconds + lostSampleCount / this.session.sampleRate;
        this.fromSeconds = fromSeconds + seconds;
        const options = { fromSeconds, toSeconds: this.fromSeconds, frameSampleCount, lostSampleCount };
        playSignals({ processFrame }, this.session, signals, options);
    }
}
