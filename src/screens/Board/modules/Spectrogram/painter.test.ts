import { CONTOUR_CELL_SIZE, SPECTROGRAM_ROW_COUNT } from '@/dsp/kernels/spectral/constants';
import { PainterRig, type PainterRigOptions } from '../../../../../test/support/PainterRig';
import { createNoise, createTone, type Signal } from '../../../../../test/support/signals';
import { COLUMNS_PER_SECOND, STEP_COUNT, TILE_OVERLAP_COLUMNS } from './geometry';
import { startPainter, TILE_SLOTS } from './painter';

const OCTAVE_COUNT = Math.log2(1000);
/** A column is centred 31 ms before its reading. After an even number of readings, the last one still waits for its pair. */
const NEWEST_COLUMN_AGE_S = 0.031 + 0.04;

/** Colour steps are 5 dB: step `s` starts at `5 * s - 80` dBFS. */
function startSpectrogram({ settings, ...options }: PainterRigOptions = {}) {
    return new PainterRig(startPainter, { ...options, settings: { scaleMinDb: -80, scaleMaxDb: 0, ...settings } });
}

/** The corners of every shape of `step`, in seconds ago and octaves above 20 Hz. */
function readOutline({ marks }: PainterRig, step: number) {
    return TILE_SLOTS.flatMap((names) => {
        const columnsAtOrigin = Number(marks['newest-column']) - Number(marks[names.firstColumn]) + TILE_OVERLAP_COLUMNS;
        let x = 0;
        let y = 0;
        return [...String(marks[names.steps[step - 1]]).matchAll(/([Ml])(-?\d+) ?(-?\d+)/g)].map(([, command, first, second]) => {
            x = Number(first) + (command === 'l' ? x : 0);
            y = Number(second) + (command === 'l' ? y : 0);
            return {
                ageSeconds: NEWEST_COLUMN_AGE_S + (columnsAtOrigin - x / CONTOUR_CELL_SIZE) / COLUMNS_PER_SECOND,
                octave: -y / CONTOUR_CELL_SIZE / (SPECTROGRAM_ROW_COUNT - 1) * OCTAVE_COUNT,
            };
        });
    });
}

function getTopStep(rig: PainterRig) {
    return Array.from({ length: STEP_COUNT - 1 }, (_value, index) => readOutline(rig, index + 1)).filter(({ length }) => length > 0).length;
}

function getMidRange(values: number[]) {
    return (Math.min(...values) + Math.max(...values)) / 2;
}

test.each([44100, 96000])('a log sweep is a straight line at %i Hz', (sampleRate) => {
    // 20 Hz at the start, and one octave higher each second.
    const sweep: Signal = (seconds) => 0.1 * Math.sin(2 * Math.PI * 20 * (2 ** seconds - 1) / Math.LN2);

    const outline = readOutline(startSpectrogram({ sampleRate }).play({ L: sweep }, 10), 10);

    for (let seconds = 0.5; seconds < 9.5; seconds += 0.25) {
        const errorsOctaves = outline
            .filter(({ ageSeconds }) => Math.abs(10 - ageSeconds - seconds) < 0.125)
            .map(({ ageSeconds, octave }) => octave - (10 - ageSeconds));
        expect(Math.abs(getMidRange(errorsOctaves))).toBeLessThan(1 / 12);
        expect(Math.max(...errorsOctaves.map(Math.abs))).toBeLessThan(1 / 3);
    }
});

test.each([40, 440, 15000])('a %i Hz tone at -21 dBFS is a line at that frequency, in the colour of -25 to -20', (frequencyHz) => {
    const rig = startSpectrogram().play({ L: createTone(frequencyHz, -21) }, 0.6);

    expect(getTopStep(rig)).toBe(11);
    expect(getMidRange(readOutline(rig, 11).map(({ octave }) => octave))).toBeCloseTo(Math.log2(frequencyHz / 20), 1);
});

test('A weighting draws a 100 Hz tone 19 dB lower', () => {
    expect(getTopStep(startSpectrogram({ settings: { weighting: 'a' } }).play({ L: createTone(100, -22) }, 0.6))).toBe(7);
});

test('a level above the scale takes the top colour', () => {
    expect(getTopStep(startSpectrogram({ settings: { scaleMaxDb: -40 } }).play({ L: createTone(1000, -21) }, 0.2))).toBe(STEP_COUNT - 1);
});

test('a click three seconds ago is drawn at -3 s in the bass and in the treble', () => {
    const click: Signal = (seconds) => (seconds === 1 ? 1 : 0);

    const outline = readOutline(startSpectrogram({ settings: { scaleMinDb: -90 } }).play({ L: click }, 4), 1);

    for (const lowestOctave of [0, 9]) {
        const ages = outline.filter(({ octave }) => Math.floor(octave) === lowestOctave).map(({ ageSeconds }) => ageSeconds);
        expect(Math.abs(getMidRange(ages) - 3)).toBeLessThan(1 / COLUMNS_PER_SECOND);
    }
});

describe('twelve seconds of noise', () => {
    const signals = { L: createNoise(1, -6) };

    test('look the same after the display has skipped readings', () => {
        const expected = startSpectrogram().play(signals, 12).marks;

        const { marks } = startSpectrogram().play(signals, 3).play(signals, 8, { isDisplayStalled: true }).play(signals, 1);

        expect(marks).toEqual(expected);
    });

    test('are redrawn whole by a painter that starts late on a nudged source', () => {
        const rig = startSpectrogram();
        rig.engine.setNudges(new Map([['master', 500], ['stem-1', -500]]));
        rig.play({}, 3).play(signals, 12);
        const lateMarks: PainterRig['marks'] = {};

        startPainter(rig.context, (name, value) => Object.assign(lateMarks, { [name]: value }));

        expect(lateMarks).toEqual(rig.marks);
    });
});

test('silence scrolls the picture out of view', () => {
    expect(getTopStep(startSpectrogram().play({ L: createNoise(1, -6) }, 0.4).play({}, 13))).toBe(0);
});
