import fc from 'fast-check';
import { expectWithin } from '../../../../test/support/expectWithin';
import { kernels } from '../../../../test/support/kernels';
import { LoudnessFixture } from '../../../../test/support/LoudnessFixture';
import { getRunParameters } from '../../../../test/support/propertyRuns';
import { createSession } from '../../../../test/support/sessions';
import { createNoise, createTone } from '../../../../test/support/signals';

describe('the latest pass wins', () => {
    let fixture: LoudnessFixture;

    beforeEach(() => {
        fixture = new LoudnessFixture();
    });

    function getRecordPeaks(start: number, end: number) {
        return Array.from({ length: end - start }, (_value, index) => (
            Math.round(fixture.loudness.getHistoryColumn('master', start + index, start + index + 1).truePeak)
        ));
    }

    test('replaying only a fixed passage gives the whole programme\'s figures', () => {
        fixture.playTones([-23, 20], [-13, 20], [-23, 20]);
        expectWithin(fixture.getFigures().integrated, -17, 0.1);
        fixture.playTone(-23, 19, 41);
        const level = expect.closeTo(-23, 1);
        const lra = expect.closeTo(0, 1);
        expect(fixture.getFigures()).toMatchObject({ integrated: level, lra, maxM: level, maxS: level, truePeak: level });
    });

    test('replacing the loudest passage reveals the second-highest peak exactly', () => {
        fixture.play({ master: { L: createNoise(1, -12) } }, 0, 2);
        const secondHighestPeak = fixture.getFigures().truePeak;
        fixture.play({}, 2, 3);
        fixture.play({ master: { L: createNoise(2, -6) } }, 3, 4);
        fixture.playTone(-23, 2.5, 4.5);
        expect(fixture.getFigures().truePeak).toBe(secondHighestPeak);
    });

    test.each([
        ['on a record boundary', 1, [-10, -30, -30, -30, -10]],
        ['inside a record', 1.01, [-10, -10, -30, -30, -10]],
    ])('after a jump %s, only whole records past the first 100 ms are replaced', (_name, fromSeconds, expected) => {
        fixture.playTone(-10, 0, 2);
        fixture.playTone(-30, fromSeconds, 1.45);
        expect(getRecordPeaks(10, 15)).toEqual(expected);
    });

    test('a partly played record raises the stored peak and leaves I alone', () => {
        fixture.playTone(-23, 0, 2);
        const expected = { ...fixture.getFigures(), truePeak: expect.closeTo(-3, 1) };
        fixture.playTone(-3, 1.02, 1.08);
        expect(fixture.getFigures()).toEqual(expected);
    });

    test('windows that reach past the end of a replay are worked out again', () => {
        fixture.playTones([-30, 4], [-10, 1], [-30, 4]);
        fixture.playTone(-30, 3, 5.1);
        expect(fixture.getFigures()).toMatchObject({ maxM: expect.closeTo(-30, 1), maxS: expect.closeTo(-30, 1) });
    });

    test.each([[0, 1.2], [1.2, 3]])('replaying the same audio from %d to %d s keeps a Max M between record boundaries', (from, to) => {
        const tone = createTone(1000, -23);
        const burst = (seconds: number) => (seconds >= 1.05 && seconds < 1.45 ? tone(seconds) : 0);
        fixture.play({ master: { L: burst, R: burst } }, 0, 3);
        fixture.play({ master: { L: burst, R: burst } }, from, to);
        expect(fixture.getFigures().maxM).toBeCloseTo(-23, 1);
    });

    test('a jump between opposite crests of a 25 Hz tone moves M by under 0.2 LU, where a plain splice adds 1 LU', () => {
        const signals = { master: { L: createTone(25, -2) } };
        fixture.play(signals, 0, 1.03);
        const expected = fixture.getReading().momentary;
        fixture.play(signals, 0.21, 0.4);
        expectWithin(fixture.getReading().momentary, expected, 0.2);
    });

    test('no window spans a stretch that was skipped', () => {
        fixture.playTone(-23, 0, 2);
        fixture.playTone(-23, 2.5, 4.5);
        expect(fixture.getFigures()).toMatchObject({ integrated: expect.closeTo(-23, 1), maxS: -Infinity, unplayedSeconds: 0.5 });
    });

    test('stopping and resuming at the same sample leaves nothing unplayed', () => {
        fixture.playTone(-23, 0, 1.537);
        fixture.play({}, 1.537, 2, { isPlaying: false });
        fixture.playTone(-23, 1.537, 3);
        expect(fixture.getFigures()).toMatchObject({ maxS: expect.closeTo(-23, 1), measuredSeconds: 3, unplayedSeconds: 0 });
    });
});

test('after any loops, locates and punch-ins, the figures are those of one straight pass over the final audio', () => {
    const SAMPLE_RATE = 48000;
    const SAMPLE_COUNT = 8 * SAMPLE_RATE;
    const MARGIN = SAMPLE_RATE / 2;
    const arbitraryRange = (min: number, max: number) => fc.noBias(fc.tuple(fc.integer({ min, max }), fc.integer({ min, max })))
        .map((bounds) => ({ start: Math.min(...bounds), end: Math.max(...bounds) }));
    const arbitraryLevel = fc.integer({ min: -50, max: -1 });
    const arbitrarySignal = fc.oneof(
        fc.tuple(fc.nat(), arbitraryLevel).map(([seed, level]) => createNoise(seed, level)),
        fc.tuple(fc.integer({ min: 20, max: 16000 }), arbitraryLevel).map(([frequencyHz, level]) => createTone(frequencyHz, level)),
    );
    const arbitraryAction = fc.oneof(
        fc.record({ punchIn: arbitraryRange(MARGIN, SAMPLE_COUNT - MARGIN), signal: arbitrarySignal }),
        fc.record({ loop: arbitraryRange(0, SAMPLE_COUNT), passCount: fc.integer({ min: 1, max: 2 }) }),
    );
    const arbitraryActions = fc.array(arbitraryAction, { minLength: 2, maxLength: 8 });
    const arbitraryFrameLength = fc.integer({ min: 256, max: 2048 });

    fc.assert(fc.property(arbitrarySignal, arbitraryActions, arbitraryFrameLength, (firstSignal, actions, frameSampleCount) => {
        const samples = new Float32Array(SAMPLE_COUNT);
        const [edited, straight] = [0, 1].map(() => new LoudnessFixture(createSession([{ format: 'mono' }])));
        const writeSignal = (signal, start: number, end: number) => {
            for (let index = start; index < end; index++) {
                samples[index] = signal(index / SAMPLE_RATE);
            }
        };
        const playRange = ({ loudness, session }: LoudnessFixture, start: number, end: number) => {
            kernels.channelFlags.fill(0);
            for (let position = start; position < end; position += frameSampleCount) {
                const frameSamples = samples.subarray(position, Math.min(position + frameSampleCount, end));
                kernels.pcm.set(frameSamples);
                loudness.processFrame({ session, position, sampleCount: frameSamples.length, isPlaying: true, lostSampleCount: 0 });
            }
        };

        writeSignal(firstSignal, 0, SAMPLE_COUNT);
        playRange(edited, 0, SAMPLE_COUNT);
        for (const action of actions) {
            if ('punchIn' in action) {
                writeSignal(action.signal, action.punchIn.start, action.punchIn.end);
                playRange(edited, action.punchIn.start - MARGIN, action.punchIn.end + MARGIN);
            } else {
                Array.from({ length: action.passCount }).forEach(() => playRange(edited, action.loop.start, action.loop.end));
            }
        }
        playRange(straight, 0, SAMPLE_COUNT);

        const [actual, expected] = [edited.getFigures(), straight.getFigures()];
        [edited, straight].forEach(({ loudness }) => loudness.release());
        expectWithin(actual.lra, expected.lra, 0.2);
        for (const figure of ['integrated', 'truePeak', 'maxM', 'maxS']) {
            expectWithin(actual[figure], expected[figure], 0.1);
        }
    }), getRunParameters(40));
});
