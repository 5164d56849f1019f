import { createStereoTone } from '../../../../../test/support/LoudnessFixture';
import { PainterRig } from '../../../../../test/support/PainterRig';
import { createGeometry } from './geometry';
import { startPainter } from './painter';

it('draws −23 LUFS a third of the way down the +9 scale, from the third second on', () => {
    const { marks, context } = new PainterRig(startPainter).play(createStereoTone(-23), 5);
    const { loudnessHeight, plotWidth } = createGeometry(context);
    const [x, y] = String(marks['trace-0']).match(/[\d.]+/g)!.map(Number);
    expect(x / plotWidth).toBeCloseTo(3 / 60, 2);
    expect(y / loudnessHeight).toBeCloseTo(1 / 3, 2);
});

it('draws the histogram on the same axis', () => {
    const { marks, context } = new PainterRig(startPainter).play(createStereoTone(-31.75), 4);
    const [, bottom] = /^M[^M]*V([\d.]+)[^M]*$/.exec(String(marks.histogram))!;
    expect(Number(bottom) / createGeometry(context).loudnessHeight).toBeCloseTo(2 / 3, 2);
});

it.each([[-1.1, false], [-0.8, true]])('at %d dBTP draws an over: %s', (levelDbfs, expected) => {
    const { marks } = new PainterRig(startPainter).play(createStereoTone(levelDbfs), 0.5);
    expect(marks['overs-0'] !== '').toBe(expected);
});

it.each([[true, 1], [false, 0]])('with isFollowing %s turns %d pages in 11 s of a 10 s span', (isFollowing, expected) => {
    const onViewportChange = jest.fn();
    const viewState = { viewport: { centre: 50, span: 100, isFollowing }, onViewportChange };
    new PainterRig((context, setMark) => startPainter(context, setMark, viewState)).play({}, 11);
    expect(onViewportChange).toHaveBeenCalledTimes(expected);
});
