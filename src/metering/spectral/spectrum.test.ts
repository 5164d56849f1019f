import { dbToAmplitude, powerToDb } from '@/dsp/decibels';
import { SPECTRUM_FLOOR_DB } from '@/dsp/kernels/spectral/constants';
import { getFirstBandIndex, getOctaveBands, OCTAVE_FRACTIONS, type OctaveFraction } from '@/dsp/spectral/octaveBands';
import { type Format, FORMAT_SPEAKERS, FORMATS } from '@/stream/formats';
import { registerCleanUp } from '../../../test/support/cleanUp';
import { kernels } from '../../../test/support/kernels';
import { createSession, playSignals, type SessionSignals } from '../../../test/support/sessions';
import { createTone, type Signal } from '../../../test/support/signals';
import { MeterEngine } from '../MeterEngine';
import { SPECTRUM, type SpectrumReading } from './spectrum';

const SAMPLE_RATES = [44100, 48000, 88200, 96000, 176400, 192000];

function startSpectrum({ format = 'mono' as Format, sampleRate = 48000 } = {}) {
    const engine = new MeterEngine(kernels);
    registerCleanUp(() => engine.release());
    const session = createSession([{ format }], { sampleRate });
    const readings: SpectrumReading[] = [];
    engine.subscribe('master', SPECTRUM, (reading) => readings.push(reading));
    let fromSeconds = 0;

    /** Returns the last reading. */
    return (master: SessionSignals[string], seconds: number, frameSampleCount = 480) => {
        playSignals(engine, session, { master }, { fromSeconds, toSeconds: fromSeconds + seconds, frameSampleCount });
        fromSeconds += seconds;
        engine.deliverReadings();
        return readings[readings.length - 1];
    };
}

function selectBands(levelsDb: Float32Array, fraction: OctaveFraction) {
    const firstBand = getFirstBandIndex(fraction);
    return getOctaveBands(fraction).map((band, index) => ({ ...band, levelDb: levelsDb[firstBand + index] }));
}

function getLevelAt(levelsDb: Float32Array, fraction: OctaveFraction, frequencyHz: number) {
    return selectBands(levelsDb, fraction).find(({ upperHz }) => upperHz > frequencyHz)!.levelDb;
}

/** One tone of `levelDbfs` at the centre of each twelfth of an octave from 14.5 Hz to 21.8 kHz, with Schroeder phases. */
function createPinkMultisine(levelDbfs: number, sampleRate: number, seconds: number): Signal {
    const samples = new Float64Array(Math.round(sampleRate * seconds));
    for (let band = -74; band <= 53; band++) {
        const frequencyHz = 1000 * 10 ** ((band + 0.5) / 40);
        const tone = createTone(frequencyHz, levelDbfs, 180 * band * band / 128);
        // A two-term recurrence, because 128 calls of Math.sin for each sample would take seconds.
        const coefficient = 2 * Math.cos(2 * Math.PI * frequencyHz / sampleRate);
        let previous = tone(-1 / sampleRate);
        let current = tone(0);
        for (let index = 0; index < samples.length; index++) {
            samples[index] += current;
            const next = coefficient * current - previous;
            previous = current;
            current = next;
        }
    }
    return (time) => samples[Math.round(time * sampleRate)];
}

test.each([44100, 48000, 192000])('a pink multisine stays flat within ±0.5 dB at every resolution at %i Hz', (sampleRate) => {
    const signals = { M: createPinkMultisine(-45, sampleRate, 4.4) };
    const play = startSpectrum({ sampleRate });
    const readings = [play(signals, 3.6), ...Array.from({ length: 20 }, () => play(signals, 0.04))];

    for (const fraction of OCTAVE_FRACTIONS) {
        const expectedDb = -45 + powerToDb(12 / fraction);
        const errorsDb = readings.flatMap(({ levelsDb }) => selectBands(levelsDb, fraction)).map(({ levelDb }) => levelDb - expectedDb);
        expect(Math.max(...errorsDb.map(Math.abs))).toBeLessThan(0.5);
    }
});

test('a 24.41 Hz tone at -20 dBFS peaks in its own twelfth of an octave', () => {
    const { levelsDb } = startSpectrum()({ M: createTone(24.41, -20) }, 3.6);

    const [loudest, second] = selectBands(levelsDb, 12).sort((a, b) => b.levelDb - a.levelDb);
    expect(loudest.centreHz).toBeCloseTo(24.41, 2);
    expect(loudest.levelDb).toBeCloseTo(-20, 1);
    expect(second.levelDb).toBeLessThan(-40);
});

test.each(SAMPLE_RATES)('tones at band centres read their level at %i Hz', (sampleRate) => {
    const frequenciesHz = [100, 1000, 19953];
    const tones = frequenciesHz.map((frequencyHz) => createTone(frequencyHz, -20));

    const { levelsDb } = startSpectrum({ format: 'LCR', sampleRate })({ L: tones[0], R: tones[1], C: tones[2] }, 0.6);

    frequenciesHz.forEach((frequencyHz) => expect(getLevelAt(levelsDb, 3, frequencyHz)).toBeCloseTo(-20, 1));
});

test.each(FORMATS)('every channel of %s counts once, in power', (format) => {
    const speakers = FORMAT_SPEAKERS[format];
    const signals = Object.fromEntries(speakers.map((speaker) => [speaker, createTone(1000, -30)]));

    const { levelsDb } = startSpectrum({ format })(signals, 0.2);

    expect(getLevelAt(levelsDb, 3, 1000)).toBeCloseTo(-30 + powerToDb(speakers.length), 2);
});

test.each([90, 180, 270])('two channels %i degrees apart neither cancel nor double', (phaseDegrees) => {
    const { levelsDb } = startSpectrum({ format: 'stereo' })({ L: createTone(1000, -30), R: createTone(1000, -30, phaseDegrees) }, 0.2);

    expect(getLevelAt(levelsDb, 3, 1000)).toBeCloseTo(-26.99, 2);
});

test('DC leaves every band at the floor', () => {
    const { levelsDb } = startSpectrum()({ M: () => 0.5 }, 8);

    expect(Math.max(...levelsDb)).toBe(SPECTRUM_FLOOR_DB);
});

test('silence after a signal returns every band and peak to the floor', () => {
    const play = startSpectrum();
    play({ M: createTone(25, 0) }, 1);

    const { levelsDb, peaksDb } = play({}, 9);

    expect(Math.max(...levelsDb, ...peaksDb)).toBe(SPECTRUM_FLOOR_DB);
});

test.each([[96000, 30000], [192000, 95000], [48000, 2950]])('at %i Hz a full-scale %i Hz tone leaves no alias', (sampleRate, toneHz) => {
    const { levelsDb } = startSpectrum({ sampleRate })({ M: createTone(toneHz, 0) }, 2.4);

    const lowerBands = selectBands(levelsDb, 3).filter(({ upperHz }) => upperHz < 0.75 * toneHz);
    expect(Math.max(...lowerBands.map(({ levelDb }) => levelDb))).toBeLessThan(-90);
});

test('a click reads the same within 2.5 dB wherever it falls between windows', () => {
    const peaksDb = Array.from({ length: 16 }, (_value, index) => {
        const click: Signal = (seconds) => (Math.round(seconds * 48000) === 4800 + 120 * index ? 1 : 0);
        return getLevelAt(startSpectrum()({ M: click }, 0.32).peaksDb, 1, 8000);
    });

    // A unit impulse spreads its energy evenly up to 24 kHz. The band is 5597 Hz wide, and averaged over 120 ms.
    const expectedDb = powerToDb(2 * (5597 / 24000) / (0.12 * 48000));
    expect(Math.min(...peaksDb)).toBeGreaterThan(expectedDb - 1.5);
    expect(Math.max(...peaksDb)).toBeLessThan(expectedDb + 1);
});

test.each([1, 333, 2048])('frames of %i samples give the same levels as frames of 480', (frameSampleCount) => {
    const signals = { L: createTone(60, -12), R: createTone(5000, -20) };
    const expected = startSpectrum({ format: 'stereo' })(signals, 0.4);

    const { levelsDb } = startSpectrum({ format: 'stereo' })(signals, 0.4, frameSampleCount);

    const errors = levelsDb.map((levelDb, band) => Math.abs(dbToAmplitude(levelDb) - dbToAmplitude(expected.levelsDb[band])));
    expect(Math.max(...errors)).toBeLessThan(1e-6);
});

test('a channel flagged as silent gives the same levels as one that carries zeros', () => {
    const playWithPause = (pause: SessionSignals[string]) => {
        const play = startSpectrum({ format: 'stereo' });
        play({ L: createTone(60, -12), R: createTone(900, -12) }, 0.2, 333);
        play({ ...pause, R: createTone(900, -12) }, 0.5, 333);
        return play({ L: createTone(60, -12), R: createTone(900, -12) }, 0.1, 333).levelsDb;
    };

    const expected = playWithPause({ L: () => 0 });

    const errors = playWithPause({}).map((levelDb, band) => Math.abs(dbToAmplitude(levelDb) - dbToAmplitude(expected[band])));
    expect(Math.max(...errors)).toBeLessThan(1e-6);
});

test('a new analysis shows nothing of the one that held its kernel before', () => {
    const engine = new MeterEngine(kernels);
    engine.subscribe('master', SPECTRUM, () => undefined);
    playSignals(engine, createSession([{ format: 'mono' }]), { master: { M: createTone(50, 0) } }, { toSeconds: 0.513 });
    engine.release();

    const { peaksDb } = startSpectrum()({ M: () => 0 }, 0.4);

    expect(Math.max(...peaksDb)).toBe(SPECTRUM_FLOOR_DB);
});
