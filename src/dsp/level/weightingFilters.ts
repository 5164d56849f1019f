import type { Biquad } from '../biquad';
import { dbToAmplitude } from '../decibels';
import { designRlbFilter } from '../loudness/kWeighting';
import { getTrebleRollOffGain, type Weighting, WEIGHTING_MAKE_UP_DB, WEIGHTING_POLES_HZ } from './weightingCurves';

const TREBLE_MATCH_HZ = 15000;

/** Two first-order high-passes in one biquad, by the bilinear transform, which is accurate this far below Nyquist. */
function designHighPassPair(firstPoleHz: number, secondPoleHz: number, sampleRate: number): Biquad {
    const [first, second] = [firstPoleHz, secondPoleHz].map((poleHz) => {
        const k = Math.tan(Math.PI * poleHz / sampleRate);
        return { gain: 1 / (1 + k), pole: (1 - k) / (1 + k) };
    });
    const gain = first.gain * second.gain;
    return { b0: gain, b1: -2 * gain, b2: gain, a1: -first.pole - second.pole, a2: first.pole * second.pole };
}

/**
 * The bilinear transform would read 6 dB low at 16 kHz. Here the double pole is mapped exactly instead,
 * and a symmetric numerator is solved to match the analogue curve at 0 Hz and at TREBLE_MATCH_HZ.
 */
function designTrebleRollOff(gain: number, sampleRate: number): Biquad {
    const pole = Math.exp(-2 * Math.PI * WEIGHTING_POLES_HZ.highest / sampleRate);
    const cosine = Math.cos(2 * Math.PI * TREBLE_MATCH_HZ / sampleRate);
    const numeratorAtZero = gain * (1 - pole) ** 2;
    const numeratorAtMatch = gain * getTrebleRollOffGain(TREBLE_MATCH_HZ) * (1 - 2 * pole * cosine + pole ** 2);
    const outerTap = (numeratorAtZero - numeratorAtMatch) / (2 - 2 * cosine);
    return { b0: outerTap, b1: numeratorAtZero - 2 * outerTap, b2: outerTap, a1: -2 * pole, a2: pole ** 2 };
}

export function designWeightingFilter(weighting: Weighting, sampleRate: number): Biquad[] {
    if (weighting === 'none') {
        return [];
    }
    if (weighting === 'rlb') {
        return [designRlbFilter(sampleRate)];
    }
    const { lowest, lowMiddle, highMiddle } = WEIGHTING_POLES_HZ;
    const stages = [
        designHighPassPair(lowest, lowest, sampleRate),
        designTrebleRollOff(dbToAmplitude(WEIGHTING_MAKE_UP_DB[weighting]), sampleRate),
    ];
    return weighting === 'a' ? [...stages, designHighPassPair(lowMiddle, highMiddle, sampleRate)] : stages;
}
