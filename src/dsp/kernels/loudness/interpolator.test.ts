import { interpolateDirectly } from '../../../../test/support/interpolateDirectly';
import { findInterpolatedPeak, SignalBounds, TAP_COUNT } from './interpolator';

/** Every sequence of twelve signs. A linear filter is largest at a corner of its bounded inputs, so these are the worst cases. */
const SIGN_PATTERNS = Array.from({ length: 2 ** TAP_COUNT }, (_pattern, bits) => (
    Array.from({ length: TAP_COUNT }, (_sign, bit) => ((bits >> bit) & 1 ? 1 : -1))
));

/** Takes the two centre samples from `signs`, and the other signs as those of second differences of size `curvature`. */
function createCurvedWindow(signs: number[], curvature: number) {
    const window = [...signs];
    for (let step = 0; step < 5; step++) {
        const [left, right] = [4 - step, 7 + step];
        window[left] = 2 * window[left + 1] - window[left + 2] + curvature * signs[left];
        window[right] = 2 * window[right - 1] - window[right - 2] + curvature * signs[right];
    }
    return window;
}

function isPeakMissed(window: number[]) {
    const samples = Float32Array.from(window);
    const bounds = new SignalBounds();
    bounds.measure(samples, 0, TAP_COUNT);
    const expected = interpolateDirectly(samples, 0);
    return findInterpolatedPeak(samples, 0, 1, bounds, 0.99999 * expected) !== expected;
}

test('no window of full-scale samples is pruned by a peak just below its own', () => {
    expect(SIGN_PATTERNS.filter(isPeakMissed)).toEqual([]);
});

test.each([1 / 256, 1 / 8])('no window with second differences of %d is pruned by a peak just below its own', (curvature) => {
    expect(SIGN_PATTERNS.map((signs) => createCurvedWindow(signs, curvature)).filter(isPeakMissed)).toEqual([]);
});
