// ITU-R BS.1770 Annex 2, in units of 1/8192.
const PHASE_0 = [14, 90, -161, 272, -487, 1125, 7964, -838, 390, -218, 122, -68];
const PHASE_1 = [-239, 240, -424, 730, -1364, 3810, 6388, -1641, 832, -477, 271, -155];
const PHASES = [PHASE_0, PHASE_1, [...PHASE_1].reverse(), [...PHASE_0].reverse()];

/** The largest magnitude of the standard's four phases over the twelve samples from `start`. */
export function interpolateDirectly(samples: ArrayLike<number>, start: number) {
    let peak = 0;
    for (const taps of PHASES) {
        peak = Math.max(peak, Math.abs(taps.reduce((sum, tap, offset) => sum + tap * samples[start + offset], 0)) / 8192);
    }
    return peak;
}
