import { CHANNEL_CLIPPED, CHANNEL_SILENT } from '@/dsp/kernels/limits';
import { packFrame } from './packFrame';

function packMono(samples) {
    return Buffer.from(packFrame({ pcm: Float32Array.from(samples), channelFlags: new Uint8Array(1) }, 1, samples.length));
}

test.each([
    [0.5, 0x400000, 0],
    [1.4 / 2 ** 23, 1, 0],
    [-1.6 / 2 ** 23, -2, 0],
    [-1, -0x800000, 0],
    [1, 0x7fffff, 0],
    [1.0001, 0x7fffff, CHANNEL_CLIPPED],
    [-1e30, -0x800000, CHANNEL_CLIPPED],
    [Infinity, 0x7fffff, CHANNEL_CLIPPED],
    [NaN, 0, CHANNEL_CLIPPED],
])('%f packs as %i with flags %i', (value, sample, flags) => {
    const bytes = packMono([value, 0.5]);
    expect({ flags: bytes[0], sample: bytes.readIntLE(1, 3) }).toEqual({ sample, flags });
});

test('a channel that rounds to zero packs as a flag with no samples', () => {
    expect([...packMono(Array(480).fill(1e-9))]).toEqual([CHANNEL_SILENT]);
});
