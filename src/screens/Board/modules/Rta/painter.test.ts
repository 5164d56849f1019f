import type { ModuleSettings } from '@/store/board/types';
import { PainterRig } from '../../../../../test/support/PainterRig';
import { createNoise, createTone } from '../../../../../test/support/signals';
import { getFrequencyTicks, getRtaGeometry } from './geometry';
import { startPainter } from './painter';

function startRta(settings: Partial<ModuleSettings> = {}) {
    return new PainterRig(startPainter, { settings: { scaleMinDb: -50, scaleMaxDb: 0, rtaFraction: 3, rtaRefDb: 0, ...settings } });
}

/** The shapes of a path mark, with their top edges read against the scale. */
function readShapes({ marks, context }: PainterRig, name: string) {
    const { scaleMinDb, scaleMaxDb } = context.settings;
    const dbPerPoint = (scaleMaxDb - scaleMinDb) / getRtaGeometry(context).plot.height;
    return [...String(marks[name]).matchAll(/M([\d.]+) (-?[\d.]+)H([\d.]+)/g)].map(([, left, top, right]) => ({
        centreX: (Number(left) + Number(right)) / 2,
        levelDb: scaleMaxDb - Number(top) * dbPerPoint,
    }));
}

test.each([['250', 251], ['1k', 1000], ['16k', 15849]])('a tone is one bar over the label %s, as high as its level', (label, toneHz) => {
    const rig = startRta().play({ L: createTone(toneHz, -20) }, 1.2);

    const tick = getFrequencyTicks(getRtaGeometry(rig.context), rig.context).find((candidate) => candidate.label === label)!;
    expect(readShapes(rig, 'bands')).toEqual([{ centreX: expect.closeTo(tick.position, 0), levelDb: expect.closeTo(-20, 1) }]);
});

test.each([[1, 10], [3, 31], [6, 60], [12, 120]] as const)('noise at 1/%i octave fills all %i bands', (rtaFraction, count) => {
    const rig = startRta({ rtaFraction, scaleMinDb: -100 }).play({ L: createNoise(1, 0) }, 1.6);

    expect(readShapes(rig, 'bands')).toHaveLength(count);
});

test('only the band above the reference level is highlighted', () => {
    const rig = startRta({ rtaRefDb: -25 }).play({ L: createTone(1000, -24.8), R: createTone(4000, -25.2) }, 0.8);

    expect(readShapes(rig, 'crossing-bands')).toMatchObject([{ levelDb: expect.closeTo(-24.8, 1) }]);
    expect(readShapes(rig, 'bands')).toMatchObject([{ levelDb: expect.closeTo(-25.2, 1) }]);
});

test.each([['none', 0], ['a', -19.1], ['c', -0.3], ['rlb', -1.2]] as const)('weighting %s adds %f dB at 100 Hz', (weighting, gainDb) => {
    const rig = startRta({ weighting }).play({ L: createTone(100, -10) }, 0.8);

    const levelDb = Math.max(...readShapes(rig, 'bands').map((shape) => shape.levelDb));
    expect(Math.abs(levelDb + 10 - gainDb)).toBeLessThan(0.1);
});

test('the readout gives the true level of a band that is off the top of the scale', () => {
    const rig = startRta({ scaleMaxDb: -30 }).play({ L: createTone(1000, -20) }, 0.8);

    expect(rig.marks['loudest-band']).toBe('1 kHz  −20.0 dB');
    expect(readShapes(rig, 'bands')).toMatchObject([{ levelDb: -30 }]);
});

test('the readout names a third-octave band by its nominal frequency', () => {
    expect(startRta().play({ L: createTone(794, -20) }, 0.4).marks['loudest-band']).toBe('800 Hz  −20.0 dB');
});

test('a peak is still held 1.8 s after its bar has started to fall', () => {
    const rig = startRta().play({ L: createTone(1000, -20) }, 0.24).play({}, 1.8);

    expect(rig.marks.bands).toBe('');
    expect(Math.max(...readShapes(rig, 'peaks').map(({ levelDb }) => levelDb))).toBeCloseTo(-20, 1);
});

test('peak hold can be switched off', () => {
    expect(startRta({ peakHold: false }).play({ L: createTone(1000, -20) }, 0.2).marks.peaks).toBe('');
});

test('every mark is empty after five seconds of silence', () => {
    const rig = startRta({ rtaRefDb: -30 }).play({ L: createNoise(1, 0) }, 0.4).play({}, 5);

    expect(rig.marks).toEqual({ 'bands': '', 'crossing-bands': '', 'peaks': '', 'loudest-band': '' });
});
