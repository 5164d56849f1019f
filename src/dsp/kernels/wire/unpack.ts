import { channelFlags, pcm } from '../frame';
import { CHANNEL_CLIPPED, CHANNEL_SILENT, PCM_STRIDE } from '../limits';
import { wireBytes, wireWords } from './buffers';
import { BYTES_PER_SAMPLE, FULL_SCALE } from './constants';

const SAMPLE_STEP: f64 = 1 / FULL_SCALE;

function readSample(byteOffset: i32): f32 {
    const low: i32 = wireBytes[byteOffset];
    const middle: i32 = wireBytes[byteOffset + 1];
    const high: i32 = wireBytes[byteOffset + 2];
    return scaleSample((low << 8) | (middle << 16) | (high << 24));
}

/** Converts the sample in the top 24 bits of `word`. Both factors and their product are exact in an f32. */
function scaleSample(word: i32): f32 {
    return ((word >> 8) as f32) * (SAMPLE_STEP as f32);
}

function unpackChannel(firstByte: i32, start: i32, sampleCount: i32): void {
    const input = wireWords;
    const output = pcm;
    const end: i32 = start + sampleCount;
    let byteOffset: i32 = firstByte;
    let index: i32 = start;

    // Single samples up to a word boundary, then four samples from every three words, then the remainder.
    for (; index < end && (byteOffset & 3) !== 0; index++, byteOffset += BYTES_PER_SAMPLE) {
        output[index] = readSample(byteOffset);
    }
    for (; index + 4 <= end; index += 4, byteOffset += 12) {
        const wordIndex: i32 = byteOffset >> 2;
        const first: i32 = input[wordIndex];
        const second: i32 = input[wordIndex + 1];
        const third: i32 = input[wordIndex + 2];
        output[index] = scaleSample(first << 8);
        output[index + 1] = scaleSample((second << 16) | (first >>> 16));
        output[index + 2] = scaleSample((third << 24) | (second >>> 8));
        output[index + 3] = scaleSample(third);
    }
    for (; index < end; index++, byteOffset += BYTES_PER_SAMPLE) {
        output[index] = readSample(byteOffset);
    }
}

/**
 * Unpacks the flag bytes and samples at the start of `wireBytes` into `channelFlags` and `pcm`.
 * Returns the byte count that the flags imply, for the caller to check against what it received.
 */
export function unpackFrame(channelCount: i32, sampleCount: i32): i32 {
    let byteOffset: i32 = channelCount;
    for (let channel: i32 = 0; channel < channelCount; channel++) {
        const flags: i32 = wireBytes[channel];
        const start: i32 = channel * PCM_STRIDE;
        channelFlags[channel] = flags & (CHANNEL_SILENT | CHANNEL_CLIPPED);
        if ((flags & CHANNEL_SILENT) !== 0) {
            pcm.fill(0, start, start + sampleCount);
        } else {
            unpackChannel(byteOffset, start, sampleCount);
            byteOffset += sampleCount * BYTES_PER_SAMPLE;
        }
    }
    return byteOffset;
}
