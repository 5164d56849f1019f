import fc from 'fast-check';
import { amplitudeToDb } from '@/dsp/decibels';
import { CHANNEL_CLIPPED } from '@/dsp/kernels/limits';
import { interpolateDirectly } from '../../../../test/support/interpolateDirectly';
import { kernels } from '../../../../test/support/kernels';
import { createSampledSignal, createStereoTone, LoudnessFixture } from '../../../../test/support/LoudnessFixture';
import { getRunParameters } from '../../../../test/support/propertyRuns';
import { createSession, playSignals } from '../../../../test/support/sessions';
import { createNoise, createTone } from '../../../../test/support/signals';

const RECORD_SAMPLE_COUNT = 4800;

/** The standard's filter applied directly to every window whose points follow a sample of `record`. */
function computeRecordPeak(samples: Float32Array, record: number) {
    let peak = 0;
    for (let index = record * RECORD_SAMPLE_COUNT; index < (record + 1) * RECORD_SAMPLE_COUNT; index++) {
        const hasWindow = index >= 5 && index + 6 < samples.length;
        peak = Math.max(peak, Math.abs(samples[index]), hasWindow ? interpolateDirectly(samples, index - 5) : 0);
    }
    return amplitudeToDb(peak);
}

function createBurst(firstSample: number, burst: number[]) {
    const samples = new Float32Array(firstSample + burst.length);
    samples.set(burst, firstSample);
    return createSampledSignal(samples);
}

/** Two samples of 0.5, with (3810 + 6388) / 8192 times that between them. */
const DOUBLET = [0.5, 0.5];
const DOUBLET_PEAK_DBTP = amplitudeToDb(0.5 * 10198 / 8192);

test('pruning never changes a record\'s peak', () => {
    const channel = fc.record({
        seed: fc.nat(),
        noiseDb: fc.integer({ min: -70, max: -6 }),
        frequencyHz: fc.integer({ min: 20, max: 23999 }),
        toneDb: fc.constantFrom(-6, -60),
    });
    fc.assert(fc.property(channel, channel, fc.integer({ min: 1, max: 2048 }), (left, right, frameSampleCount) => {
        const channels = [left, right].map(({ seed, noiseDb, frequencyHz, toneDb }) => {
            const [noise, tone] = [createNoise(seed, noiseDb), createTone(frequencyHz, toneDb, seed % 360)];
            return Float32Array.from({ length: 2 * RECORD_SAMPLE_COUNT }, (_value, index) => noise(index / 48000) + tone(index / 48000));
        });
        const fixture = new LoudnessFixture();
        const master = { L: createSampledSignal(channels[0]), R: createSampledSignal(channels[1]) };
        fixture.play({ master }, 0, 0.2, { frameSampleCount });
        const columns = [0, 1].map((record) => fixture.loudness.getHistoryColumn('master', record, record + 1));
        fixture.loudness.release();
        columns.forEach(({ truePeak }, record) => {
            expect(truePeak).toBeCloseTo(Math.max(...channels.map((samples) => computeRecordPeak(samples, record))), 5);
        });
    }), getRunParameters(60));
});

test.each([['first', 0], ['last', 7199]])('a peak in the %s sample of a stream counts', (_name, sample) => {
    const fixture = new LoudnessFixture();
    fixture.play({ master: { R: createBurst(sample, [-0.5]) } }, 0, 0.15);
    expect(fixture.getFigures().truePeak).toBeCloseTo(amplitudeToDb(0.5), 5);
});

test.each([[4793, 0], [4794, 0], [4799, 0], [4800, 1]])('a peak just after sample %d is filed in record %d', (sample, record) => {
    const fixture = new LoudnessFixture();
    fixture.play({ master: { R: createBurst(sample, DOUBLET) } }, 0, 0.3);
    const truePeak = expect.closeTo(DOUBLET_PEAK_DBTP, 5);
    expect(fixture.loudness.listOvers('master', -5, 10)).toEqual([{ record, truePeak, channel: 1, isClipped: false }]);
});

test('a replay that ends on a record boundary keeps the peak between that record\'s last samples', () => {
    const fixture = new LoudnessFixture();
    const signals = { master: { L: createBurst(5 * RECORD_SAMPLE_COUNT - 3, DOUBLET) } };
    fixture.play(signals, 0, 1);
    fixture.play(signals, 0, 0.5);
    fixture.play(signals, 0, 0.1);
    expect(fixture.getFigures().truePeak).toBeCloseTo(DOUBLET_PEAK_DBTP, 5);
});

test('a -2 dBFS 100 Hz tone looped at opposite crests reads -2.0 dBTP', () => {
    const fixture = new LoudnessFixture();
    for (let pass = 0; pass < 3; pass++) {
        fixture.play({ master: { L: createTone(100, -2) } }, 0.0025, 1.0075);
    }
    expect(fixture.getFigures().truePeak).toBeCloseTo(-2, 1);
});

describe('overs', () => {
    function playOvers() {
        const fixture = new LoudnessFixture(createSession([{ format: 'LCR' }]));
        const left = createBurst(63.5 * RECORD_SAMPLE_COUNT, [0.92]);
        const centre = createBurst(64.5 * RECORD_SAMPLE_COUNT, [0.96]);
        const right = createBurst(70.5 * RECORD_SAMPLE_COUNT, [0.9]);
        fixture.play({ master: { L: left, C: centre, R: right } }, 6, 7.5);
        return fixture;
    }

    test('adjacent records are one over, described by its highest peak', () => {
        expect(playOvers().loudness.listOvers('master', -1, 10)).toEqual([
            { record: 64, truePeak: expect.closeTo(amplitudeToDb(0.96), 5), channel: 2, isClipped: false },
            { record: 70, truePeak: expect.closeTo(amplitudeToDb(0.9), 5), channel: 1, isClipped: false },
        ]);
    });

    test('the limit does not cut a run short', () => {
        expect(playOvers().loudness.listOvers('master', -1, 1)).toMatchObject([{ record: 64 }]);
    });

    test.each([[{ inRecord: 65 }, 70], [{ outRecord: 64 }, 63]])('with %j only record %d is over', (points, record) => {
        const fixture = playOvers();
        fixture.configure(points);
        expect(fixture.loudness.listOvers('master', -1, 10)).toMatchObject([{ record }]);
    });
});

describe('a sample that the sender clipped', () => {
    function playClippedFrame(levelDbfs = 0) {
        const fixture = new LoudnessFixture();
        const processFrame = (frame) => {
            kernels.channelFlags[1] = CHANNEL_CLIPPED;
            fixture.loudness.processFrame(frame);
        };
        playSignals({ processFrame }, fixture.session, { master: createStereoTone(levelDbfs) }, { fromSeconds: 0.5, toSeconds: 0.51 });
        return fixture;
    }

    test('marks the figures and its over', () => {
        const fixture = playClippedFrame();
        expect(fixture.getFigures().isClipped).toBe(true);
        expect(fixture.loudness.listOvers('master', -1, 10)).toMatchObject([{ record: 5, isClipped: true }]);
    });

    test('is an over at full scale even if it was sent as zero, as NaN is', () => {
        const overs = playClippedFrame(-23).loudness.listOvers('master', -1, 10);
        expect(overs).toEqual([{ record: 5, truePeak: 0, channel: 1, isClipped: true }]);
    });

    test('is forgotten when its record is replaced', () => {
        const fixture = playClippedFrame();
        fixture.playTone(-23, 0, 1);
        expect(fixture.getFigures().isClipped).toBe(false);
    });
});
