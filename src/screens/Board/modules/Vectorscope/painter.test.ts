import { VECTORSCOPE_RADIUS } from '@/dsp/kernels/spectral/constants';
import { getVectorscopeGains } from '@/metering/spectral/vectorscope';
import { FORMAT_SPEAKERS } from '@/stream/formats';
import { PainterRig } from '../../../../../test/support/PainterRig';
import { createNoise, createTone } from '../../../../../test/support/signals';
import { startPainter, TRACE_NAMES } from './painter';

const TONE = createTone(1000, -20);

/** Radii are fractions of the rim's. Angles are degrees clockwise from the top. */
function readDots({ marks }: PainterRig) {
    return TRACE_NAMES.flatMap((name) => [...String(marks[name]).matchAll(/M(-?\d+) ?(-?\d+)/g)]).map(([, x, y]) => ({
        radius: Math.hypot(Number(x), Number(y)) / VECTORSCOPE_RADIUS,
        angle: Math.round(Math.atan2(Number(x), -Number(y)) * 180 / Math.PI),
    }));
}

/** The directions, 0 to 179 degrees, of the lines through the centre that the dots lie on. */
function readAxes(rig: PainterRig) {
    return [...new Set(readDots(rig).filter(({ radius }) => radius > 0.3).map(({ angle }) => (angle + 180) % 180))];
}

test.each([
    ['equal channels', 0, { L: TONE, R: TONE }, '0.0 dB', '−∞ dB'],
    ['the right channel alone', 45, { R: TONE }, 'R +∞ dB', '0.0 dB'],
    ['opposite polarities', 90, { L: TONE, R: createTone(1000, -20, 180) }, '0.0 dB', '+∞ dB'],
    ['the left channel alone', 135, { L: TONE }, 'L +∞ dB', '0.0 dB'],
    ['left 12 dB above right', 149, { L: TONE, R: createTone(1000, -32) }, 'L +12.0 dB', '−4.5 dB'],
])('%s: a line at %i degrees', (_description, angle, signals, balance, width) => {
    const rig = new PainterRig(startPainter).play(signals, 0.2);

    expect(readAxes(rig)).toEqual([angle]);
    expect(rig.marks).toMatchObject({ balance, width });
});

test.each(['front', 'downmix'] as const)('a mono source is a vertical line when the input is %s', (vectorscopePair) => {
    const rig = new PainterRig(startPainter, { format: 'mono', settings: { vectorscopePair } }).play({ M: createNoise(1, -20) }, 0.2);

    expect(readAxes(rig)).toEqual([0]);
});

test.each([44100, 48000, 192000])('channels in quadrature draw an unbroken circle at %i Hz', (sampleRate) => {
    const dots = readDots(new PainterRig(startPainter, { sampleRate }).play({ L: TONE, R: createTone(1000, -20, 90) }, 0.6));

    const radii = dots.map(({ radius }) => radius);
    expect(Math.max(...radii) - Math.min(...radii)).toBeLessThan(0.01);
    expect(new Set(dots.map(({ angle }) => angle)).size).toBeGreaterThan(350);
});

test('a chosen pair ignores the other speakers', () => {
    const rig = new PainterRig(startPainter, { format: '7.1.4', settings: { vectorscopePair: 'topRear' } });

    expect(readAxes(rig.play({ L: createNoise(1, 0), Ltf: createNoise(2, 0), Rtr: TONE }, 0.2))).toEqual([45]);
});

test('the downmix takes a left height to the left, and leaves the LFE out', () => {
    const rig = new PainterRig(startPainter, { format: '7.1.4', settings: { vectorscopePair: 'downmix' } });

    expect(readAxes(rig.play({ Ltf: TONE, LFE: createTone(50, 0) }, 0.2))).toEqual([135]);
});

test('a format that lacks the pair has no input', () => {
    expect(getVectorscopeGains(FORMAT_SPEAKERS['5.1'], 'rear')).toBeNull();
});

test.each([[-3.5, '+3 dB'], [-50.5, '+50 dB']])('automatic gain brings a mono tone at %f dBFS close to the rim', (levelDbfs, gain) => {
    const rig = new PainterRig(startPainter).play({ L: createTone(1000, levelDbfs), R: createTone(1000, levelDbfs) }, 0.2);

    expect(Math.max(...readDots(rig).map(({ radius }) => radius))).toBeCloseTo(0.95, 1);
    expect(rig.marks.gain).toBe(gain);
});

test('a click of one sample is drawn, and persists for a quarter of a second', () => {
    const rig = new PainterRig(startPainter).play({ R: (seconds) => (seconds === 0.05 ? 0.5 : 0) }, 0.3, { isDisplayStalled: true });

    expect(readAxes(rig)).toEqual([45]);
});

test('silence empties the display, and no mark moves afterwards', () => {
    const rig = new PainterRig(startPainter).play({ L: TONE }, 0.2).play({}, 0.6);
    const settledMarks = { ...rig.marks };

    rig.play({}, 0.44);

    expect(readDots(rig)).toEqual([]);
    expect(rig.marks).toEqual({ ...settledMarks, gain: '—', balance: '—', width: '—' });
});
