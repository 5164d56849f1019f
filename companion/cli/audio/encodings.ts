import { PCM_STRIDE } from '@/dsp/kernels/limits';

interface SampleEncoding {
    byteCount: number;
    /** Returns the sample with full scale 1. */
    readSample(view: DataView, byteOffset: number): number;
}

/** The sample encodings that can be read, under FFmpeg's names. */
export const ENCODINGS = {
    u8: { byteCount: 1, readSample: (view, offset) => (view.getUint8(offset) - 128) / 2 ** 7 },
    s16le: { byteCount: 2, readSample: (view, offset) => view.getInt16(offset, true) / 2 ** 15 },
    s24le: { byteCount: 3, readSample: (view, offset) => (view.getUint16(offset, true) | (view.getInt8(offset + 2) << 16)) / 2 ** 23 },
    s32le: { byteCount: 4, readSample: (view, offset) => view.getInt32(offset, true) / 2 ** 31 },
    f32le: { byteCount: 4, readSample: (view, offset) => view.getFloat32(offset, true) },
    f64le: { byteCount: 8, readSample: (view, offset) => view.getFloat64(offset, true) },
} satisfies Record<string, SampleEncoding>;

type Encoding = keyof typeof ENCODINGS;

export function isEncoding(name: string): name is Encoding {
    return Object.hasOwn(ENCODINGS, name);
}

export interface SampleFormat {
    encoding: Encoding;
    channelCount: number;
    sampleRate: number;
}

/** The bytes of one sample of every channel. */
export function getBlockAlign({ encoding, channelCount }: SampleFormat): number {
    return ENCODINGS[encoding].byteCount * channelCount;
}

/** Writes the interleaved samples of `bytes` to `output`, with channels PCM_STRIDE apart. Returns the samples per channel. */
export function deinterleaveSamples(bytes: Uint8Array, format: SampleFormat, output: Float32Array): number {
    const { byteCount, readSample } = ENCODINGS[format.encoding];
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const blockAlign = getBlockAlign(format);
    const sampleCount = Math.floor(bytes.length / blockAlign);
    for (let channel = 0; channel < format.channelCount; channel++) {
        const start = channel * PCM_STRIDE;
        for (let index = 0, byteOffset = channel * byteCount; index < sampleCount; index++, byteOffset += blockAlign) {
            output[start + index] = readSample(view, byteOffset);
        }
    }
    return sampleCount;
}
