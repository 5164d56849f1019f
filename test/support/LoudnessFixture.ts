import { SessionLoudness } from '@/metering/loudness/SessionLoudness';
import { DEFAULT_MEASUREMENT_OPTIONS, type MeasurementOptions } from '@/metering/loudness/types';
import { registerCleanUp } from './cleanUp';
import { kernels } from './kernels';
import { createSession, playSignals, type SessionSignals } from './sessions';
import { createTone, type Signal } from './signals';

type PlayOptions = Parameters<typeof playSignals>[3];

/** A 1 kHz tone on both front channels. Its loudness in LUFS equals its level in dBFS. */
export function createStereoTone(levelDbfs: number) {
    const tone = createTone(1000, levelDbfs);
    return { L: tone, R: tone };
}

/** Plays `samples` from time 0, with silence around them. */
export function createSampledSignal(samples: ArrayLike<number>, sampleRate = 48000): Signal {
    return (seconds) => samples[Math.round(seconds * sampleRate)] ?? 0;
}

/** A SessionLoudness with a session to play into it. It is released when the test ends. */
export class LoudnessFixture {
    readonly loudness = new SessionLoudness(kernels);
    private options = DEFAULT_MEASUREMENT_OPTIONS;

    constructor(public session = createSession([{ format: 'stereo' }])) {
        registerCleanUp(() => this.loudness.release());
    }

    configure(changes: Partial<MeasurementOptions>) {
        this.options = { ...this.options, ...changes };
        this.loudness.configure(this.options);
    }

    play(signals: SessionSignals, fromSeconds: number, toSeconds: number, options?: PlayOptions) {
        playSignals(this.loudness, this.session, signals, { fromSeconds, toSeconds, ...options });
    }

    /** Plays a stereo tone on every source. */
    playTone(levelDbfs: number, fromSeconds: number, toSeconds: number, options?: PlayOptions) {
        const signals = Object.fromEntries(this.session.sources.map(({ id }) => [id, createStereoTone(levelDbfs)]));
        this.play(signals, fromSeconds, toSeconds, options);
    }

    /** Plays stereo tones one after another, from time 0. */
    playTones(...segments: Array<[levelDbfs: number, seconds: number]>) {
        let fromSeconds = 0;
        for (const [levelDbfs, seconds] of segments) {
            this.playTone(levelDbfs, fromSeconds, fromSeconds + seconds);
            fromSeconds += seconds;
        }
    }

    getReading(sourceId = 'master') {
        return this.loudness.getReading(sourceId);
    }

    getFigures(sourceId = 'master') {
        return this.getReading(sourceId).figures;
    }
}
