import { basename } from 'node:path';
import type { Speaker } from '@/stream/formats';
import { MAX_SAMPLE_RATE, MIN_SAMPLE_RATE } from '@/stream/wire/constants';
import { UsageError, resolveUserPath } from '../command';
import { createPipeSource, openFileSource, type ByteSource } from './ByteSource';
import { deinterleaveSamples, getBlockAlign, type SampleFormat } from './encodings';
import { resolveLayout, type Layout } from './layout';
import { isWav, readWavHeader, type AudioHeader } from './wavHeader';

export const STANDARD_INPUT_PATH = '-';

function prefixError(name: string, error: unknown): unknown {
    return error instanceof UsageError ? new UsageError(`${name}: ${error.message}`) : error;
}

function describeTruncation(header: AudioHeader, availableLength: number): string {
    const formatLength = (length: number): string => `${(length / getBlockAlign(header) / header.sampleRate).toFixed(3)} s`;
    return `It is truncated: its header promises ${formatLength(header.dataLength)} of audio, but it holds ${formatLength(availableLength)}.`;
}

/** Reads and checks a WAV header. With `rawFormat` nothing is read, so a pipe may stay empty until its host starts to play. */
export async function readAudioHeader(source: ByteSource, rawFormat?: SampleFormat): Promise<AudioHeader> {
    if (!rawFormat && !await isWav(source)) {
        const isEmpty = (await source.read(0, 1)).length === 0;
        const advice = 'Convert it to WAV or, if it is raw PCM, give --encoding, --rate and --channels.';
        throw new UsageError(isEmpty ? 'It is empty.' : `It is not a WAV file. ${advice}`);
    }
    const header = rawFormat ? { ...rawFormat, channelMask: 0, dataOffset: 0, dataLength: Infinity } : await readWavHeader(source);
    if (header.sampleRate < MIN_SAMPLE_RATE || header.sampleRate > MAX_SAMPLE_RATE) {
        throw new UsageError(`Its sample rate, ${header.sampleRate} Hz, is not supported. Use ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE} Hz.`);
    }
    const availableLength = source.size - header.dataOffset;
    if (header.dataLength !== Infinity && header.dataLength - availableLength >= getBlockAlign(header)) {
        throw new UsageError(describeTruncation(header, availableLength));
    }
    if (Math.min(header.dataLength, availableLength) < getBlockAlign(header)) {
        throw new UsageError('It holds no audio.');
    }
    return header;
}

/** One WAV or raw PCM input, from a file or a pipe. Its errors and notices start with its name. */
export class AudioInput {
    /** Samples per channel. Infinity for a pipe of unknown length, until it ends. */
    sampleCount: number;

    private constructor(readonly name: string, readonly header: AudioHeader, readonly source: ByteSource) {
        this.sampleCount = Math.floor(Math.min(header.dataLength, source.size - header.dataOffset) / getBlockAlign(header));
    }

    static async open(path: string, rawFormat?: SampleFormat): Promise<AudioInput> {
        const name = path === STANDARD_INPUT_PATH ? 'Standard input' : basename(path);
        let source;
        try {
            source = path === STANDARD_INPUT_PATH ? createPipeSource(process.stdin) : await openFileSource(resolveUserPath(path));
            return new AudioInput(name, await readAudioHeader(source, rawFormat), source);
        } catch (error) {
            source?.close();
            throw prefixError(name, error);
        }
    }

    getLayout(listedSpeakers?: Speaker[]): Layout {
        try {
            const layout = resolveLayout(this.header.channelCount, this.header.channelMask, listedSpeakers);
            return { ...layout, notice: layout.notice && `${this.name}: ${layout.notice}` };
        } catch (error) {
            throw prefixError(this.name, error);
        }
    }

    /** Writes up to `maxCount` samples from `startIndex` to `output`, with channels PCM_STRIDE apart. Returns how many it wrote. */
    async readSamples(startIndex: number, maxCount: number, output: Float32Array): Promise<number> {
        const { header } = this;
        const blockAlign = getBlockAlign(header);
        const expectedCount = Math.min(maxCount, this.sampleCount - startIndex);
        if (expectedCount <= 0) {
            return 0;
        }

        const byteOffset = header.dataOffset + startIndex * blockAlign;
        if (byteOffset === 0 && await isWav(this.source)) {
            throw new UsageError(`${this.name}: It is WAV, not raw PCM. Leave out --encoding and --rate.`);
        }
        const bytes = await this.source.read(byteOffset, expectedCount * blockAlign);
        const count = deinterleaveSamples(bytes, header, output);
        if (count < expectedCount) {
            if (header.dataLength !== Infinity) {
                throw new UsageError(`${this.name}: ${describeTruncation(header, (startIndex + count) * blockAlign)}`);
            }
            if (startIndex + count === 0) {
                throw new UsageError(`${this.name}: It holds no audio.`);
            }
            this.sampleCount = startIndex + count;
        }
        return count;
    }
}
