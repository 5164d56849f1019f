import { amplitudeToDb } from '../decibels';
import { RLB_FREQUENCY_HZ } from '../loudness/kWeighting';

export type Weighting = 'none' | 'rlb' | 'a' | 'c';

/** Pole frequencies of IEC 61672-1. C has a double pole at `lowest` and at `highest`; A adds the middle two. */
export const WEIGHTING_POLES_HZ = { lowest: 20.6, lowMiddle: 107.7, highMiddle: 737.9, highest: 12194 };
/** Gains that put each curve at 0 dB at 1 kHz. */
export const WEIGHTING_MAKE_UP_DB = { a: 2, c: 0.062 };

function getHighPassGain(frequencyHz: number, poleHz: number): number {
    return frequencyHz / Math.hypot(frequencyHz, poleHz);
}

/** Gain of the double low-pass pole that A and C share. */
export function getTrebleRollOffGain(frequencyHz: number): number {
    return 1 / (1 + (frequencyHz / WEIGHTING_POLES_HZ.highest) ** 2);
}

/** Gain in dB of the analogue weighting curve at `frequencyHz`. */
export function getWeightingDb(weighting: Weighting, frequencyHz: number): number {
    if (weighting === 'none') {
        return 0;
    }
    if (weighting === 'rlb') {
        return amplitudeToDb(getHighPassGain(frequencyHz, RLB_FREQUENCY_HZ) ** 2);
    }
    const { lowest, lowMiddle, highMiddle } = WEIGHTING_POLES_HZ;
    const sharedGain = getHighPassGain(frequencyHz, lowest) ** 2 * getTrebleRollOffGain(frequencyHz);
    const middleGain = weighting === 'a' ? getHighPassGain(frequencyHz, lowMiddle) * getHighPassGain(frequencyHz, highMiddle) : 1;
    return amplitudeToDb(sharedGain * middleGain) + WEIGHTING_MAKE_UP_DB[weighting];
}
