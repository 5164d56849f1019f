import { powerToLufs } from '@/dsp/loudness/lufs';

export const PAGE_LENGTH = 1024;

/** The power of a record that was never fully played. It propagates through sums, so no window spans such a record. */
export const NO_POWER = NaN;

// Bits of `flags`.
export const PEAK_CHANNEL_MASK = 0x0f;
/** The peak is interpolated between the record's last samples, so measuring it takes the start of the next record. */
export const IS_PEAK_DELAYED = 0x10;
export const IS_CLIPPED = 0x20;
export const IS_STORED = 0x40;

// Max M takes 16 bits, which keeps 24 hours under 16 MB. Code 0 is -Infinity.
const LEVEL_FLOOR_LUFS = -220;
const CODES_PER_LU = 256;
const MAX_CODE = 0xffff;

/** Rounds up, so that Max M is never below a momentary reading. */
export function encodeLevel(power: number): number {
    const code = Math.ceil((powerToLufs(power) - LEVEL_FLOOR_LUFS) * CODES_PER_LU);
    return code > 0 ? Math.min(code, MAX_CODE) : 0;
}

export function decodeLevel(code: number): number {
    return code === 0 ? -Infinity : LEVEL_FLOOR_LUFS + code / CODES_PER_LU;
}

/** PAGE_LENGTH consecutive records from record `start`, 15 bytes each. */
export class RecordPage {
    readonly powers = new Float32Array(PAGE_LENGTH).fill(NO_POWER);
    /** The power of the 3 s window that ends with each record. */
    readonly shortTermPowers = new Float32Array(PAGE_LENGTH).fill(NO_POWER);
    /** The loudest 400 ms window that ends in each record, by `encodeLevel`. */
    readonly maxMomentaryCodes = new Uint16Array(PAGE_LENGTH);
    /** True peak over all channels, as an amplitude. */
    readonly peaks = new Float32Array(PAGE_LENGTH);
    readonly flags = new Uint8Array(PAGE_LENGTH);
    /** Indexes of the first stored record and of the one after the last. */
    firstIndex = PAGE_LENGTH;
    endIndex = 0;

    constructor(readonly start: number) {}
}
