import { dbToAmplitude } from '@/dsp/decibels';

/** A sample value as a function of session time in seconds. */
export type Signal = (seconds: number) => number;

export const silence: Signal = () => 0;

export function createTone(frequencyHz: number, levelDbfs: number, phaseDegrees = 0): Signal {
    const amplitude = dbToAmplitude(levelDbfs);
    return (seconds) => amplitude * Math.sin(2 * Math.PI * (frequencyHz * seconds + phaseDegrees / 360));
}

/** Uniform white noise that peaks at `levelDbfs`. Equal seeds give equal values at equal times. */
export function createNoise(seed: number, levelDbfs: number): Signal {
    const amplitude = dbToAmplitude(levelDbfs);
    return (seconds) => {
        let hash = Math.round(seconds * 1e6) ^ Math.imul(seed + 1, 0x9e3779b1);
        hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
        hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
        return amplitude * (hash ^ (hash >>> 16)) / 2 ** 31;
    };
}
