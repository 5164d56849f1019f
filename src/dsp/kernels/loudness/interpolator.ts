// The 4x interpolator of ITU-R BS.1770 Annex 2, in units of 1/8192. Phases 2 and 3 are phases 1 and 0 reversed.
//   phase 0:   14,  90, -161, 272,  -487, 1125, 7964,  -838, 390, -218, 122,  -68
//   phase 1: -239, 240, -424, 730, -1364, 3810, 6388, -1641, 832, -477, 271, -155
export const TAP_COUNT: i32 = 12;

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
    return (outer > inner ? outer : inner) / 16384;
}

/** The larger of `floor` and the interpolated peak of the `windowCount` windows that begin at `start`. */
export function findInterpolatedPeak(samples: Float32Array, start: i32, windowCount: i32, maxMagnitude: f64, floor: f64): f64 {
    let peak: f64 = floor;
    if (maxMagnitude * 2.03 <= peak) {
        return peak;
    }
    for (let index: i32 = start; index < start + windowCount; index++) {
        const magnitude: f64 = interpolateWindow(samples, index);
        peak = magnitude > peak ? magnitude : peak;
    }
    return peak;
}
