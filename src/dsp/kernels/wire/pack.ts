import { channelFlags, pcm } from '../frame';
import { CHANNEL_CLIPPED, CHANNEL_SILENT, PCM_STRIDE } from '../limits';
import { wireBytes } from './buffers';
import { BYTES_PER_SAMPLE, FULL_SCALE } from './constants';

const MAX_SAMPLE: i32 = 0x7fffff;
const MIN_SAMPLE: i32 = -0x800000;

/** Converts a value that is out of the 24-bit range, or NaN. */
function saturateSample(value: f64): i32 {
    if (value > 0) {
        return MAX_SAMPLE;
    }
    return value < 0 ? MIN_SAMPLE : 0;
}

/** Returns the channel's flags. */
function packChannel(firstByte: i32, start: i32, sampleCount: i32): i32 {
    const input = pcm;
    const output = wireBytes;
    const scale: f64 = FULL_SCALE;
    let flags: i32 = 0;
    let usedBits: i32 = 0;

    for (let index: i32 = 0; index < sampleCount; index++) {
        const value: f64 = input[start + index];
        const rounded: f64 = Math.floor(value * scale + 0.5);
        let sample: i32 = 0;
        if (Math.abs(rounded) < scale) {
            sample = rounded as i32;
        } else {
            sample = saturateSample(value);
            flags |= Math.abs(value) <= 1 ? 0 : CHANNEL_CLIPPED;
        }
        usedBits |= sample;
        const byteOffset: i32 = firstByte + index * 3;
        output[byteOffset] = sample;
        output[byteOffset + 1] = sample >> 8;
        output[byteOffset + 2] = sample >> 16;
    }
    return usedBits === 0 ? flags | CHANNEL_SILENT : flags;
}

/**
 * Packs `pcm` into flag bytes and 24-bit samples at the start of `wireBytes`, and returns the byte count.
 * A channel keeps the bits that it has in `channelFlags`, and gains those that its samples call for.
 */
export function packFrame(channelCount: i32, sampleCount: i32): i32 {
    let byteOffset: i32 = channelCount;
    for (let channel: i32 = 0; channel < channelCount; channel++) {
        let flags: i32 = channelFlags[channel];
        if ((flags & CHANNEL_SILENT) === 0) {
            flags |= packChannel(byteOffset, channel * PCM_STRIDE, sampleCount);
        }
        wireBytes[channel] = flags;
        byteOffset += (flags & CHANNEL_SILENT) === 0 ? sampleCount * BYTES_PER_SAMPLE : 0;
    }
    return byteOffset;
}
