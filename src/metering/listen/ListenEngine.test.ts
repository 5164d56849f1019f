import { amplitudeToDb, dbToAmplitude } from '@/dsp/decibels';
import { FORMAT_SPEAKERS } from '@/stream/formats';
import { ListenRig } from '../../../test/support/ListenRig';
import { createSession } from '../../../test/support/sessions';
import { createNoise, createTone, type Signal } from '../../../test/support/signals';

const STEREO = createSession([{ format: 'stereo' }]);
/** A cosine, so that every whole number of 10 ms frames starts and ends on a crest, where a cut would click most. */
const TONE = { master: { L: createTone(100, -6, 90) } };
/** The tone's steepest step is 2π × 100 / 48000 × 0.5 = 0.0066. A cut on a crest would be 0.5. */
const MAX_SMOOTH_STEP = 0.01;

function getPeak(samples: number[]) {
    return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

function getLargestStep(samples: number[]) {
    return getPeak(samples.slice(1).map((sample, index) => sample - samples[index]));
}

/** The peak of what is left when a sine of `frequencyHz` is filtered out. */
function getDistortion(samples: number[], frequencyHz: number) {
    const coefficient = 2 * Math.cos(2 * Math.PI * frequencyHz / 48000);
    return getPeak(samples.slice(2).map((sample, index) => sample - coefficient * samples[index + 1] + samples[index]));
}

describe('the limiter', () => {
    function playOnEverySpeaker(signal: Signal, { gainDb = 0, sampleRate = 48000 } = {}) {
        const rig = new ListenRig(createSession([{ format: '9.1.6' }], { sampleRate }), { gainDb });
        rig.play({ master: Object.fromEntries(FORMAT_SPEAKERS['9.1.6'].map((speaker) => [speaker, signal])) }, 0.3);
        jest.advanceTimersByTime(200);
        return rig.player.left;
    }

    test('a full-scale 9.1.6 tone comes out as a clean sine at -1 dBFS', () => {
        const steadyPart = playOnEverySpeaker(createTone(1000, 0)).slice(-5000, -1000);

        expect(amplitudeToDb(getPeak(steadyPart))).toBeCloseTo(-1, 1);
        expect(getDistortion(steadyPart, 1000)).toBeLessThan(dbToAmplitude(-80));
    });

    test.each([44100, 192000])('sudden full-scale noise with 20 dB of gain stays under -1 dBFS at %i Hz', (sampleRate) => {
        const noise = createNoise(1, 0);

        const output = playOnEverySpeaker((seconds) => (seconds % 0.1 > 0.093 ? noise(seconds) : 0.001), { gainDb: 20, sampleRate });

        expect(amplitudeToDb(getPeak(output))).toBeLessThanOrEqual(-1);
        expect(amplitudeToDb(getPeak(output))).toBeGreaterThan(-1.1);
    });

    test('the level recovers within a second of an overload', () => {
        const rig = new ListenRig(STEREO, { gainDb: 12 });
        rig.play({ master: { L: createTone(100, 0) } }, 0.1);

        rig.play({ master: { L: createTone(100, -32) } }, 1);

        expect(amplitudeToDb(getPeak(rig.player.left.slice(-480)))).toBeCloseTo(-20, 1);
    });
});

describe('fades', () => {
    test.each<[string, (rig: ListenRig) => void]>([
        ['the stream stops', () => undefined],
        ['Listen is switched off', (rig) => {
            rig.setOptions({ isOn: false });
            rig.play(TONE, 0.2);
        }],
    ])('the output fades to silence before it runs empty when %s', (_description, stop) => {
        const rig = new ListenRig(STEREO);
        rig.play(TONE, 0.3);

        stop(rig);
        jest.advanceTimersByTime(500);

        expect(getPeak(rig.player.left)).toBeCloseTo(0.5, 2);
        expect(rig.player.left.at(-1)).toBe(0);
        expect(getLargestStep(rig.player.left)).toBeLessThan(MAX_SMOOTH_STEP);
        expect(rig.player.underrunCount).toBe(0);
    });

    test.each([[{ gainDb: -20 }, 0.025], [{ sourceId: 'master' }, 0.5]])('changing to %j makes no click', (options, expectedPeak) => {
        const rig = new ListenRig(createSession([{ format: 'stereo' }, { format: 'stereo' }]));
        rig.play(TONE, 0.2);

        rig.setOptions(options);
        rig.play(TONE, 0.2);

        expect(getPeak(rig.player.left.slice(-480))).toBeCloseTo(expectedPeak, 2);
        expect(getLargestStep(rig.player.left)).toBeLessThan(MAX_SMOOTH_STEP);
    });

    test('half a cycle lost on the network makes no click', () => {
        const rig = new ListenRig(STEREO);
        rig.play(TONE, 0.2);

        rig.play(TONE, 0.2, { lostSampleCount: 240 });

        expect(getLargestStep(rig.player.left)).toBeLessThan(MAX_SMOOTH_STEP);
    });
});

describe('timing', () => {
    test.each([0.999, 1.001])('the delay holds steady with an output clock at %f times the sender\'s', (clockRatio) => {
        const rig = new ListenRig(STEREO);
        rig.player.clockRatio = clockRatio;
        rig.play({}, 25);
        const settledSeconds = rig.player.queuedSeconds;

        rig.play({}, 5);

        // Uncorrected, it would have moved by 5 ms.
        expect(Math.abs(rig.player.queuedSeconds - settledSeconds)).toBeLessThan(0.001);
        expect(rig.player.underrunCount).toBe(0);
    });

    test('drift correction leaves a 15 kHz tone at a constant level', () => {
        const rig = new ListenRig(STEREO);
        rig.player.clockRatio = 0.999;

        rig.play({ master: { L: createTone(15000, -6), R: createTone(15000, -6, 90) } }, 1);

        const { left, right } = rig.player;
        const errorsDb = left.map((sample, index) => amplitudeToDb(Math.hypot(sample, right[index])) + 6).slice(-24000);
        expect(getPeak(errorsDb)).toBeLessThan(0.02);
    });

    test('a host that sends 4096 samples at a time plays without a break', () => {
        const rig = new ListenRig(createSession([{ format: 'stereo' }], { sampleRate: 44100 }));

        for (let block = 0; block < 200; block++) {
            rig.play({ master: { L: () => 0.5 } }, 4096 / 44100, { isBurst: true, frameSampleCount: 2048 });
            jest.advanceTimersByTime(4096 / 44.1);
        }

        expect(getLargestStep(rig.player.left.slice(44100))).toBe(0);
    });

    test('a catch-up after a 3 s dropout is skipped, with no click and no overflow', () => {
        const rig = new ListenRig(STEREO);
        rig.play(TONE, 0.3);
        jest.advanceTimersByTime(3000);

        rig.play(TONE, 3, { isBurst: true });
        rig.play(TONE, 0.5);

        expect(getPeak(rig.player.left.slice(-480))).toBeCloseTo(0.5, 2);
        expect(rig.player.queuedSeconds).toBeLessThan(0.15);
        expect(getLargestStep(rig.player.left)).toBeLessThan(MAX_SMOOTH_STEP);
        expect(rig.player.overflowCount).toBe(0);
    });
});

describe('the player', () => {
    test('stays closed while Listen is off', () => {
        const rig = new ListenRig(STEREO, { isOn: false });

        rig.play(TONE, 0.1);

        expect(rig.player.sampleRate).toBeNull();
    });

    test('is closed after two seconds with nothing to play', () => {
        const rig = new ListenRig(STEREO);
        rig.play(TONE, 0.1);

        jest.advanceTimersByTime(2200);

        expect(rig.player.sampleRate).toBeNull();
        expect(jest.getTimerCount()).toBe(0);
    });

    test('is reopened when the sample rate changes', () => {
        const rig = new ListenRig(STEREO);
        rig.play(TONE, 0.1);

        rig.session = createSession([{ format: 'stereo' }], { sampleRate: 96000 });
        rig.play(TONE, 0.2);

        expect(rig.player.sampleRate).toBe(96000);
        expect(getPeak(rig.player.left.slice(-960))).toBeCloseTo(0.5, 2);
    });

    test('is not reopened by the frames that follow an interruption', () => {
        const rig = new ListenRig(STEREO);
        rig.play(TONE, 0.1);

        rig.engine.stop();
        rig.play(TONE, 0.1);

        expect(rig.player.sampleRate).toBeNull();
    });
});
