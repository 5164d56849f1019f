import { LEVEL_HOLD, LEVEL_PEAK, LEVEL_RMS, LEVEL_SILENT, LEVEL_STEPS_PER_DB } from '@/dsp/kernels/level/constants';
import { CHANNEL_CLIPPED } from '@/dsp/kernels/limits';
import { getWeightingDb } from '@/dsp/level/weightingCurves';
import { kernels } from '../../../test/support/kernels';
import { createSession, playSignals } from '../../../test/support/sessions';
import { createTone } from '../../../test/support/signals';
import { MeterEngine } from '../MeterEngine';
import { defineLevelAnalysis, LEVEL_INTERVAL_MS } from './levelAnalysis';

const DEFAULT_OPTIONS = { ballistics: 'iec', rmsWindowMs: 300, weighting: 'none' };

/** Returns every reading of a mono signal, with its levels in dBFS. */
function measureLevels(signal, seconds, { sampleRate = 48000, flags = 0, ...options } = {}) {
    const engine = new MeterEngine(kernels);
    const readings = [];
    engine.subscribe('master', defineLevelAnalysis({ ...DEFAULT_OPTIONS, ...options }), ({ levels, overMask }) => readings.push({
        seconds: (readings.length + 1) * LEVEL_INTERVAL_MS / 1000,
        peak: levels[LEVEL_PEAK] / LEVEL_STEPS_PER_DB,
        rms: levels[LEVEL_RMS] / LEVEL_STEPS_PER_DB,
        hold: levels[LEVEL_HOLD] / LEVEL_STEPS_PER_DB,
        overMask,
    }));
    const processFrame = (frame) => {
        kernels.channelFlags[0] |= flags;
        engine.processFrame(frame);
        engine.deliverReadings();
    };
    playSignals({ processFrame }, createSession([{ format: 'mono' }], { sampleRate }), { master: { M: signal } }, { toSeconds: seconds });
    engine.release();
    return readings;
}

function createBurst(frequencyHz, levelDbfs, durationMs) {
    const tone = createTone(frequencyHz, levelDbfs);
    return (seconds) => (seconds < durationMs / 1000 ? tone(seconds) : 0);
}

describe('ballistics', () => {
    test.each(['iec', 'din', 'bbc'])('%s reads a steady sine at its peak level', (ballistics) => {
        expect(measureLevels(createTone(1000, -18), 0.5, { ballistics }).at(-1).peak).toBeCloseTo(-18, 1);
    });

    test('the digital meter reads a single sample in full', () => {
        expect(measureLevels((seconds) => (seconds === 0 ? 0.1 : 0), 0.02)[0].peak).toBe(-20);
    });

    describe.each([44100, 48000, 96000])('at %d Hz', (sampleRate) => {
        test.each([
            ['bbc', 100, 0, 0.5, 5000], ['bbc', 10, -2, 0.5, 5000], ['bbc', 5, -4, 0.75, 5000], ['bbc', 1.5, -9, 1, 5000],
            ['bbc', 0.5, -17, 2, 10000],
            ['din', 10, -1, 0.5, 5000], ['din', 5, -2, 1, 5000], ['din', 3, -4, 1, 5000], ['din', 0.4, -15, 4, 5000],
        ])('%s reads a %d ms burst at %d ±%d dB', (ballistics, durationMs, expectedDb, toleranceDb, frequencyHz) => {
            const readings = measureLevels(createBurst(frequencyHz, -10, durationMs), 0.2, { ballistics, sampleRate });
            const responseDb = Math.max(...readings.map(({ peak }) => peak)) + 10;
            expect(Math.abs(responseDb - expectedDb)).toBeLessThanOrEqual(toleranceDb);
        });
    });

    test.each([['iec', 20, 1.7], ['din', 20, 1.5], ['bbc', 24, 2.8]])('%s falls %d dB in %d s', (ballistics, fallDb, expectedSeconds) => {
        const readings = measureLevels(createBurst(1000, -6, 500), 3.5, { ballistics });
        const fallen = readings.find(({ seconds, peak }) => seconds > 0.5 && peak <= -6 - fallDb);
        expect(fallen.seconds - 0.5).toBeCloseTo(expectedSeconds, 1);
    });

    test('a peak is held for two seconds', () => {
        const readings = measureLevels(createBurst(1000, -6, 10), 2.5);
        expect(readings.findLast(({ hold }) => hold === -6).seconds).toBeCloseTo(2, 1);
    });
});

describe('RMS', () => {
    test.each([10, 50, 137, 300])('a burst of half the %d ms window reads 3 dB low', (rmsWindowMs) => {
        const readings = measureLevels(createBurst(2000, -20, rmsWindowMs / 2), 0.4, { rmsWindowMs });
        expect(Math.max(...readings.map(({ rms }) => rms))).toBeCloseTo(-23.01, 1);
    });

    test('silence after a tone reads minus infinity', () => {
        expect(measureLevels(createBurst(1000, -6, 100), 0.5).at(-1).rms).toBe(LEVEL_SILENT / LEVEL_STEPS_PER_DB);
    });
});

describe('weighting', () => {
    // IEC 61672-1, in third octaves from 20 Hz to 16 kHz.
    const TABLES_DB = {
        a: [
            -50.5, -44.7, -39.4, -34.6, -30.2, -26.2, -22.5, -19.1, -16.1, -13.4, -10.9, -8.6, -6.6, -4.8, -3.2,
            -1.9, -0.8, 0, 0.6, 1, 1.2, 1.3, 1.2, 1, 0.5, -0.1, -1.1, -2.5, -4.3, -6.6,
        ],
        c: [
            -6.2, -4.4, -3, -2, -1.3, -0.8, -0.5, -0.3, -0.2, -0.1, 0, 0, 0, 0, 0,
            0, 0, 0, 0, -0.1, -0.2, -0.3, -0.5, -0.8, -1.3, -2, -3, -4.4, -6.2, -8.5,
        ],
    };

    function getWorstError(weighting, getGainDb) {
        return Math.max(...TABLES_DB[weighting].map((expected, index) => Math.abs(getGainDb(1000 * 10 ** ((index - 17) / 10)) - expected)));
    }

    function measureGainDb(weighting, frequencyHz, sampleRate = 48000) {
        return measureLevels(createTone(frequencyHz, -6), 0.6, { weighting, sampleRate }).at(-1).rms + 6;
    }

    test.each([['a', 48000], ['c', 48000], ['a', 44100], ['a', 192000]])('%s is within 0.5 dB of the table at %d Hz', (weighting, rate) => {
        expect(getWorstError(weighting, (frequencyHz) => measureGainDb(weighting, frequencyHz, rate))).toBeLessThan(0.5);
    });

    test.each(['a', 'c'])('the analogue %s curve matches the table', (weighting) => {
        expect(getWorstError(weighting, (frequencyHz) => getWeightingDb(weighting, frequencyHz))).toBeLessThan(0.06);
    });

    test.each([[20, -13.275], [50, -3.934], [100, -1.134], [997, 0.031]])('RLB at %d Hz is %d dB', (frequencyHz, expectedDb) => {
        expect(measureGainDb('rlb', frequencyHz)).toBeCloseTo(expectedDb, 1);
        expect(getWeightingDb('rlb', frequencyHz)).toBeCloseTo(expectedDb, 0.8);
    });

    test('the peak is not weighted', () => {
        expect(measureLevels(createTone(50, -6), 0.2, { weighting: 'a' }).at(-1).peak).toBe(-6);
    });
});

describe('overs', () => {
    test('a full-scale sample latches', () => {
        expect(measureLevels(createBurst(1000, 0, 1), 0.5, { ballistics: 'bbc' }).at(-1).overMask).toBe(1);
    });

    test('a frame that the sender clipped latches', () => {
        expect(measureLevels(createTone(1000, -20), 0.1, { flags: CHANNEL_CLIPPED }).at(-1).overMask).toBe(1);
    });

    test('clearing also drops an over that has not been read yet', () => {
        const engine = new MeterEngine(kernels);
        const session = createSession([{ format: 'mono' }]);
        const listener = jest.fn();
        engine.subscribe('master', defineLevelAnalysis(DEFAULT_OPTIONS), listener);
        playSignals(engine, session, { master: { M: createTone(1000, 0) } }, { toSeconds: 0.03 });
        engine.deliverReadings();

        listener.mock.lastCall[0].clearOvers();
        playSignals(engine, session, {}, { fromSeconds: 0.03, toSeconds: 0.04 });
        engine.deliverReadings();
        engine.release();

        expect(listener.mock.calls.map(([{ overMask }]) => overMask)).toEqual([1, 0]);
    });

    test('-0.1 dBFS is no over', () => {
        expect(measureLevels(createTone(1000, -0.1), 0.1).at(-1).overMask).toBe(0);
    });
});
