import type { Biquad } from '../biquad';
import { dbToAmplitude } from '../decibels';

// ITU-R BS.1770 tabulates the two stages at 48 kHz only. These analogue prototypes reproduce that table
// under the bilinear transform, and so give the same response at other rates.
const SHELF_FREQUENCY_HZ = 1681.974450955533;
const SHELF_Q = 0.7071752369554196;
const SHELF_HIGH_GAIN = dbToAmplitude(3.999843853973347);
const SHELF_BAND_GAIN = SHELF_HIGH_GAIN ** 0.4996667741545416;
export const RLB_FREQUENCY_HZ = 38.13547087602444;
const RLB_Q = 0.5003270373238773;

/** `k` is the prewarped frequency; `a1` and `a2` are already divided by `a0`. */
function designPoles(frequencyHz: number, q: number, sampleRate: number): { k: number; a0: number; a1: number; a2: number } {
    const k = Math.tan(Math.PI * frequencyHz / sampleRate);
    const a0 = 1 + k / q + k * k;
    return { k, a0, a1: 2 * (k * k - 1) / a0, a2: (1 - k / q + k * k) / a0 };
}

/** The first stage of K-weighting: a +4 dB high shelf with unity gain at 0 Hz. */
export function designShelfFilter(sampleRate: number): Biquad {
    const { k, a0, a1, a2 } = designPoles(SHELF_FREQUENCY_HZ, SHELF_Q, sampleRate);
    const bandTerm = SHELF_BAND_GAIN * k / SHELF_Q;
    return {
        b0: (SHELF_HIGH_GAIN + bandTerm + k * k) / a0,
        b1: 2 * (k * k - SHELF_HIGH_GAIN) / a0,
        b2: (SHELF_HIGH_GAIN - bandTerm + k * k) / a0,
        a1,
        a2,
    };
}

/** The second stage of K-weighting: the RLB high-pass. BS.1770 leaves its numerator unnormalised. */
export function designRlbFilter(sampleRate: number): Biquad {
    const { a1, a2 } = designPoles(RLB_FREQUENCY_HZ, RLB_Q, sampleRate);
    return { b0: 1, b1: -2, b2: 1, a1, a2 };
}
