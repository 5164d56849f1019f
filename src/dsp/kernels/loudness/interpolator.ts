// The 4x interpolator of ITU-R BS.1770 Annex 2, in units of 1/8192. Phases 2 and 3 are phases 1 and 0 reversed.
//   phase 0:   14,  90, -161, 272,  -487, 1125, 7964,  -838, 390, -218, 122,  -68
//   phase 1: -239, 240, -424, 730, -1364, 3810, 6388, -1641, 832, -477, 271, -155
export const TAP_COUNT: i32 = 12;
const TAP_SCALE: f64 = 8192;
/** Lowers the thresholds by far more than their rounding error. */
const ROUNDING_MARGIN: f64 = 0.999999999;

/** The largest sample and the largest second difference of a block, as magnitudes. */
export class SignalBounds {
    maxMagnitude: f64 = 0;
    maxCurvature: f64 = 0;

    measure(samples: Float32Array, start: i32, sampleCount: i32): void {
        const first: f64 = sampleCount > 0 ? samples[start] : 0;
        let previous: f64 = sampleCount > 1 ? samples[start + 1] : 0;
        let previousSlope: f64 = previous - first;
        let maxMagnitude: f64 = Math.max(Math.abs(first), Math.abs(previous));
        let maxCurvature: f64 = 0;
        for (let index: i32 = start + 2; index < start + sampleCount; index++) {
            const sample: f64 = samples[index];
            const slope: f64 = sample - previous;
            const magnitude: f64 = Math.abs(sample), curvature: f64 = Math.abs(slope - previousSlope);
            maxMagnitude = magnitude > maxMagnitude ? magnitude : maxMagnitude;
            maxCurvature = curvature > maxCurvature ? curvature : maxCurvature;
            previous = sample;
            previousSlope = slope;
        }
        this.maxMagnitude = maxMagnitude;
        this.maxCurvature = maxCurvature;
    }
}

/** The largest magnitude of the four points between samples 5 and 6 of the window that begins at `start`. */
function interpolateWindow(samples: Float32Array, start: i32): f64 {
    const x0: f64 = samples[start], x1: f64 = samples[start + 1], x2: f64 = samples[start + 2], x3: f64 = samples[start + 3];
    const x4: f64 = samples[start + 4], x5: f64 = samples[start + 5], x6: f64 = samples[start + 6], x7: f64 = samples[start + 7];
    const x8: f64 = samples[start + 8], x9: f64 = samples[start + 9], x10: f64 = samples[start + 10], x11: f64 = samples[start + 11];
    const sum0: f64 = x0 + x11, sum1: f64 = x1 + x10, sum2: f64 = x2 + x9, sum3: f64 = x3 + x8, sum4: f64 = x4 + x7, sum5: f64 = x5 + x6;
    const diff0: f64 = x0 - x11, diff1: f64 = x1 - x10, diff2: f64 = x2 - x9;
    const diff3: f64 = x3 - x8, diff4: f64 = x4 - x7, diff5: f64 = x5 - x6;

    // For a phase p and its reverse q, max(|p|, |q|) = (|p + q| + |p - q|) / 2, which halves the multiplications.
    const outer: f64 = Math.abs(-54 * sum0 + 212 * sum1 - 379 * sum2 + 662 * sum3 - 1325 * sum4 + 9089 * sum5)
        + Math.abs(82 * diff0 - 32 * diff1 + 57 * diff2 - 118 * diff3 + 351 * diff4 - 6839 * diff5);
    const inner: f64 = Math.abs(-394 * sum0 + 511 * sum1 - 901 * sum2 + 1562 * sum3 - 3005 * sum4 + 10198 * sum5)
        + Math.abs(-84 * diff0 - 31 * diff1 + 53 * diff2 - 102 * diff3 + 277 * diff4 - 2578 * diff5);
    return Math.max(outer, inner) / (2 * TAP_SCALE);
}

/**
 * The larger of `floor` and the interpolated peak of the `windowCount` windows that begin at `start`, which lie within `bounds`.
 * A window is skipped only when a bound proves that it cannot exceed the peak, so the result equals that of filtering every window.
 */
export function findInterpolatedPeak(samples: Float32Array, start: i32, windowCount: i32, bounds: SignalBounds, floor: f64): f64 {
    // Summation by parts turns a phase into positive weights on the two centre samples plus weights on the window's second
    // differences. The constants are the sums of those weights' magnitudes. This bound is tight for smooth signals.
    const scaledFloor: f64 = floor * TAP_SCALE * ROUNDING_MARGIN;
    const curvature: f64 = bounds.maxCurvature;
    const centreThreshold: f64 = Math.min((scaledFloor - 1345 * curvature) / 8205, (scaledFloor - 4667 * curvature) / 7971);
    // The two centre taps can also be applied exactly, with the other ten at their worst. This bound is the tighter one for noise.
    const outerThreshold: f64 = 2 * (scaledFloor - 2660 * bounds.maxMagnitude);
    const innerThreshold: f64 = 2 * (scaledFloor - 6373 * bounds.maxMagnitude);
    if (windowCount === 0 || bounds.maxMagnitude <= centreThreshold || 2 * 10198 * bounds.maxMagnitude <= innerThreshold) {
        return floor;
    }

    let peak: f64 = floor;
    let x5: f64 = samples[start + 5];
    for (let index: i32 = start; index < start + windowCount; index++) {
        const x6: f64 = samples[index + 6];
        if (Math.max(Math.abs(x5), Math.abs(x6)) > centreThreshold) {
            const sum: f64 = Math.abs(x5 + x6), diff: f64 = Math.abs(x5 - x6);
            if (10198 * sum + 2578 * diff > innerThreshold || 9089 * sum + 6839 * diff > outerThreshold) {
                peak = Math.max(peak, interpolateWindow(samples, index));
            }
        }
        x5 = x6;
    }
    return peak;
}
