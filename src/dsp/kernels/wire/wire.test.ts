import fc from 'fast-check';
import { kernels } from '../../../../test/support/kernels';
import { getRunParameters } from '../../../../test/support/propertyRuns';
import { CHANNEL_SILENT, PCM_STRIDE } from '../limits';

function decodeText(text) {
    kernels.writeText(text);
    return Buffer.from(kernels.wireBytes.subarray(0, kernels.decodeBase64(text.length)));
}

test('base64 of any length decodes to the bytes that Node encoded', () => {
    fc.assert(fc.property(fc.uint8Array({ maxLength: 100, size: 'max' }), (bytes) => {
        expect(decodeText(Buffer.from(bytes).toString('base64')).equals(bytes)).toBe(true);
    }), getRunParameters(300));
});

test('base64 that fills the text buffer decodes whole', () => {
    const bytes = Buffer.alloc(kernels.textInput.length * 3 / 4).map((_, index) => index % 251);
    expect(decodeText(bytes.toString('base64')).equals(bytes)).toBe(true);
});

test('samples unpack as Node reads them, at every alignment and length', () => {
    const sizes = fc.record({ channelCount: fc.integer({ min: 1, max: 4 }), sampleCount: fc.integer({ min: 1, max: 16 }) });
    fc.assert(fc.property(sizes, fc.uint8Array({ minLength: 192, maxLength: 192 }), ({ channelCount, sampleCount }, bytes) => {
        kernels.wireBytes.fill(0, 0, channelCount).set(bytes, channelCount);
        expect(kernels.unpackFrame(channelCount, sampleCount)).toBe(channelCount * (1 + 3 * sampleCount));

        const indexes = [...Array(channelCount * sampleCount).keys()];
        const samples = indexes.map((index) => kernels.pcm[Math.floor(index / sampleCount) * PCM_STRIDE + index % sampleCount]);
        expect(samples).toEqual(indexes.map((index) => Buffer.from(bytes).readIntLE(3 * index, 3) / 2 ** 23));
    }), getRunParameters(300));
});

test('a silent channel unpacks as zeros over the previous frame', () => {
    kernels.pcm.fill(0.5, 0, 3);
    kernels.wireBytes[0] = CHANNEL_SILENT;
    kernels.unpackFrame(1, 3);
    expect([...kernels.pcm.subarray(0, 3)]).toEqual([0, 0, 0]);
});
