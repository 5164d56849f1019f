import type { FrameRate } from '@/stream/session';
import { UsageError } from '../command';
import type { ByteSource } from './ByteSource';
import { getBlockAlign } from './encodings';
import { hasUnrenderedTracks, parseFormatChunk, parseFrameRate, parseStartTime, type WavFormat } from './wavChunks';

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const MAX_CHUNK_COUNT = 1000;
const MAX_METADATA_BYTES = 1024 * 1024;
const METADATA_CHUNK_IDS = ['ds64', 'fmt ', 'bext', 'iXML', 'chna'];
const CHUNK_ID_PATTERN = /^\w[\x20-\x7e]{3}/;

export interface AudioHeader extends WavFormat {
    dataOffset: number;
    /** Infinity when the audio runs to the end of the input. */
    dataLength: number;
    /** Samples since midnight. */
    startTime?: number;
    frameRate?: FrameRate;
}

interface RiffContents {
    /** Metadata chunks by id. */
    chunks: Map<string, Buffer>;
    data?: Pick<AudioHeader, 'dataOffset' | 'dataLength'>;
    /** The offset after the last chunk. */
    declaredEnd: number;
}

export async function isWav(source: ByteSource): Promise<boolean> {
    return /^(RIFF|RF64|BW64)....WAVE/s.test((await source.read(0, RIFF_HEADER_BYTES)).toString('latin1'));
}

/** A program that writes to a pipe cannot fill in the length, and leaves a value at or just under 2 or 4 GiB. */
function isPlaceholderLength(length: number): boolean {
    return length >= 0xffff0000 || (length >= 0x7fff0000 && length <= 0x80000000);
}

/** `availableLength` is what follows the data chunk's header; `isFinalized` says that the RIFF length matches the file. */
function resolveDataLength(declaredLength: number, availableLength: number, isFinalized: boolean, ds64Chunk?: Buffer): number {
    if (ds64Chunk && ds64Chunk.length >= 16) {
        const length = Number(ds64Chunk.readBigInt64LE(8));
        return length > 0 || (length === 0 && ds64Chunk.readBigInt64LE(0) > 0) ? length : Infinity;
    }
    if (!isFinalized && (declaredLength === 0 || isPlaceholderLength(declaredLength))) {
        return Infinity;
    }
    // Some programs write past 4 GiB without switching to RF64, and the length wraps.
    const wrapCount = availableLength === Infinity ? 0 : Math.max(0, Math.floor((availableLength - declaredLength) / 2 ** 32));
    return declaredLength + wrapCount * 2 ** 32;
}

/** A chunk of odd length is followed by a pad byte, which some programs leave out. */
async function hasPadByte(source: ByteSource, offset: number): Promise<boolean> {
    const text = (await source.read(offset, 5)).toString('latin1');
    return !CHUNK_ID_PATTERN.test(text) || ['data', ...METADATA_CHUNK_IDS].includes(text.slice(1));
}

async function readChunks(source: ByteSource): Promise<RiffContents> {
    const riffEnd = CHUNK_HEADER_BYTES + (await source.read(0, RIFF_HEADER_BYTES)).readUInt32LE(4);
    const chunks = new Map<string, Buffer>();
    let data;
    let offset = RIFF_HEADER_BYTES;
    let endOffset = source.size;

    for (let chunkCount = 0; chunkCount < MAX_CHUNK_COUNT && offset < endOffset; chunkCount++) {
        const header = await source.read(offset, CHUNK_HEADER_BYTES);
        const id = header.toString('latin1', 0, 4);
        if (header.length < CHUNK_HEADER_BYTES || (data && !CHUNK_ID_PATTERN.test(id))) {
            break;
        }
        offset += CHUNK_HEADER_BYTES;

        let length = header.readUInt32LE(4);
        if (id === 'data' && !data) {
            length = resolveDataLength(length, source.size - offset, riffEnd === source.size, chunks.get('ds64'));
            data = { dataOffset: offset, dataLength: length };
            if (!source.isSeekable || length === Infinity) {
                break;
            }
            // Metadata may follow the audio, but what lies past a 32-bit RIFF length is not part of the file.
            endOffset = source.size < 2 ** 32 ? riffEnd : source.size;
        } else if (METADATA_CHUNK_IDS.includes(id)) {
            chunks.set(id, await source.read(offset, Math.min(length, MAX_METADATA_BYTES)));
        }
        offset += length;
        offset += length % 2 === 1 && await hasPadByte(source, offset) ? 1 : 0;
    }
    return { chunks, data, declaredEnd: offset };
}

/** A recorder that stopped without its last update of the header leaves audio past the declared end. A tag there is harmless. */
async function hasUndeclaredAudio(source: ByteSource, declaredEnd: number, format: WavFormat): Promise<boolean> {
    const bytesPerSecond = getBlockAlign(format) * format.sampleRate;
    if (!source.isSeekable || source.size - declaredEnd < bytesPerSecond) {
        return false;
    }
    return !/^\0?(ID3|LIST)/i.test((await source.read(declaredEnd, 5)).toString('latin1'));
}

/** Reads the header of a WAV, BWF, RF64 or BW64 file, for which `isWav` is true. */
export async function readWavHeader(source: ByteSource): Promise<AudioHeader> {
    const { chunks, data, declaredEnd } = await readChunks(source);
    const formatChunk = chunks.get('fmt ');
    if (!formatChunk || !data) {
        throw new UsageError(`It has no ${formatChunk ? 'data' : 'format'} chunk, so the file is truncated or damaged.`);
    }
    if (hasUnrenderedTracks(chunks.get('chna'))) {
        throw new UsageError('It is an ADM file with unrendered objects, not speaker feeds. Render it first, for example to 7.1.4.');
    }
    const format = parseFormatChunk(formatChunk);
    if (await hasUndeclaredAudio(source, declaredEnd, format)) {
        const cause = `${source.size - declaredEnd} bytes follow the end that its header gives`;
        throw new UsageError(`It is unfinished or damaged: ${cause}. Export it again, or repair it with ffmpeg -ignore_length 1.`);
    }
    const startTime = parseStartTime(chunks.get('bext'));
    return { ...format, ...data, startTime, frameRate: parseFrameRate(chunks.get('iXML')) };
}
