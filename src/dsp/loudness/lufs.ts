import { powerToDb } from '../decibels';

/** Cancels the gain of K-weighting at 997 Hz (ITU-R BS.1770, equation 2). */
const LOUDNESS_OFFSET_DB = -0.691;

/** `power` is the weighted sum of the K-weighted channels' mean squares. Zero gives -Infinity. */
export function powerToLufs(power: number): number {
    return LOUDNESS_OFFSET_DB + powerToDb(power);
}

export function lufsToPower(lufs: number): number {
    return 10 ** ((lufs - LOUDNESS_OFFSET_DB) / 10);
}
