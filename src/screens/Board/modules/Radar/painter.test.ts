import { createStereoTone } from '../../../../../test/support/LoudnessFixture';
import { PainterRig } from '../../../../../test/support/PainterRig';
import { createGeometry } from './geometry';
import { startPainter } from './painter';

it.each([[60, 0.1], [3600, 1 / 600]])('with a period of %d s sweeps %d of a turn in 6 s', (radarPeriodS, expected) => {
    expect(new PainterRig(startPainter, { settings: { radarPeriodS } }).play({}, 6).marks.sweep).toBeCloseTo(expected, 5);
});

it('draws −23 LUFS two thirds of the way out, just behind the sweep', () => {
    const { marks, context } = new PainterRig(startPainter).play(createStereoTone(-23), 7.5);
    const { centre, hubRadius, plotRadius } = createGeometry(context);
    const [x, y] = String(marks.history).match(/[\d.]+/g)!.slice(-2).map((text) => Number(text) - centre);
    expect((Math.hypot(x, y) - hubRadius) / (plotRadius - hubRadius)).toBeCloseTo(2 / 3, 2);
    expect(Math.atan2(x, -y) / (2 * Math.PI)).toBeCloseTo(1 / 8, 2);
});

it.each([
    [-50, []],
    [-23, ['normal']],
    [-20, ['normal', 'warning']],
    [-15, ['normal', 'warning', 'danger']],
])('at %d LUFS lights the rim zones %j', (levelDbfs, expected) => {
    const { marks } = new PainterRig(startPainter).play(createStereoTone(levelDbfs), 0.5);
    expect(['normal', 'warning', 'danger'].filter((zone) => marks[`rim-${zone}`] !== '')).toEqual(expected);
});
