import type { Kernels } from '@/dsp/kernelInterface';
import { CHANNEL_CLIPPED, CHANNEL_SILENT, PCM_STRIDE } from '@/dsp/kernels/limits';
import { BYTES_PER_SAMPLE, FULL_SCALE, MAX_PACKED_BYTES } from '@/dsp/kernels/wire/constants';

const MAX_SAMPLE = FULL_SCALE - 1;
const MIN_SAMPLE = -FULL_SCALE;

/** A sample is written as 32 bits, whose top byte the next sample overwrites. The last one needs a spare byte. */
const packedBytes = new Uint8Array(MAX_PACKED_BYTES + 1);
const packedView = new DataView(packedBytes.buffer);

/** Converts a value that is out of the 24-bit range, or NaN. */
function saturateSample(value: number): number {
    if (value > 0) {
        return MAX_SAMPLE;
    }
    return value < 0 ? MIN_SAMPLE : 0;
}

/** Returns the channel's flags. */
function packChannel(samples: Float32Array, firstByte: number): number {
    // An imported constant is a getter call, which is too slow for this loop.
    const scale = FULL_SCALE;
    const byteStep = BYTES_PER_SAMPLE;
    let flags = 0;
    let usedBits = 0;
    for (let index = 0; index < samples.length; index++) {
        const value = samples[index];
        let sample = Math.floor(value * scale + 0.5);
        if (!(Math.abs(sample) < scale)) {
            sample = saturateSample(value);
            flags |= Math.abs(value) <= 1 ? 0 : CHANNEL_CLIPPED;
        }
        usedBits |= sample;
        packedView.setInt32(firstByte + index * byteStep, sample, true);
    }
    return usedBits === 0 ? flags | CHANNEL_SILENT : flags;
}

/**
 * Returns the flag bytes and 24-bit samples of `pcm`, in a buffer that the next call overwrites.
 * A channel keeps the bits that it has in `channelFlags`, and gains those that its samples call for.
 */
export function packFrame({ pcm, channelFlags }: Pick<Kernels, 'pcm' | 'channelFlags'>, channelCount: number, sampleCount: number): Uint8Array {
    let byteOffset = channelCount;
    for (let channel = 0; channel < channelCount; channel++) {
        let flags = channelFlags[channel];
        if ((flags & CHANNEL_SILENT) === 0) {
            flags |= packChannel(pcm.subarray(channel * PCM_STRIDE, channel * PCM_STRIDE + sampleCount), byteOffset);
        }
        packedBytes[channel] = flags;
        byteOffset += (flags & CHANNEL_SILENT) === 0 ? sampleCount * BYTES_PER_SAMPLE : 0;
    }
    return packedBytes.subarray(0, byteOffset);
}
