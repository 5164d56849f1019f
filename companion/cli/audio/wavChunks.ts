import type { FrameRate } from '@/stream/session';
import { frameRateSchema } from '@/stream/wire/sessionMessage';
import { UsageError } from '../command';
import { isEncoding, type SampleFormat } from './encodings';

const PCM_TAG = 1;
const FLOAT_TAG = 3;
const EXTENSIBLE_TAG = 0xfffe;

/** What follows the format tag in the sub-format GUID of ordinary speaker feeds. Ambisonic files have another. */
const SUB_FORMAT_SUFFIX = '000000001000800000aa00389b71';

const BEXT_TIME_REFERENCE_OFFSET = 338;

/** ADM type labels (ITU-R BS.2076) of tracks that need a renderer: matrix, objects and higher-order ambisonics. */
const UNRENDERED_ADM_PACK = /AP_000[234]/;

export interface WavFormat extends SampleFormat {
    /** 0 when the file assigns no speakers. */
    channelMask: number;
}

export function parseFormatChunk(chunk: Buffer): WavFormat {
    const isExtensible = chunk.length >= 2 && chunk.readUInt16LE(0) === EXTENSIBLE_TAG;
    if (chunk.length < (isExtensible ? 40 : 16)) {
        throw new UsageError('Its format chunk is incomplete, so the file is damaged.');
    }
    const tag = chunk.readUInt16LE(isExtensible ? 24 : 0);
    const channelCount = chunk.readUInt16LE(2);
    const blockAlign = chunk.readUInt16LE(12);
    const bitCount = 8 * Math.ceil(chunk.readUInt16LE(14) / 8);

    if (tag !== PCM_TAG && tag !== FLOAT_TAG) {
        throw new UsageError(`Its audio is compressed (format tag 0x${tag.toString(16)}). Export it as PCM or float.`);
    }
    if (isExtensible && chunk.toString('hex', 26, 40) !== SUB_FORMAT_SUFFIX) {
        throw new UsageError('Its sub-format is not speaker feeds: it may be ambisonic. Render it to speakers first.');
    }
    if (channelCount === 0 || blockAlign !== channelCount * bitCount / 8) {
        throw new UsageError(`Its format chunk is damaged: ${channelCount} channels of ${bitCount} bits in ${blockAlign} bytes.`);
    }
    const encoding = tag === PCM_TAG && bitCount === 8 ? 'u8' : `${tag === PCM_TAG ? 's' : 'f'}${bitCount}le`;
    if (!isEncoding(encoding)) {
        throw new UsageError(`Its ${bitCount}-bit samples are not supported. Export it as 16, 24 or 32-bit PCM, or as float.`);
    }

    // The top bit means "any speakers".
    const channelMask = isExtensible ? Math.max(0, chunk.readInt32LE(20)) : 0;
    return { encoding, channelCount, sampleRate: chunk.readUInt32LE(4), channelMask };
}

/** Returns the BWF start time in samples since midnight. */
export function parseStartTime(bextChunk?: Buffer): number | undefined {
    const hasTime = bextChunk && bextChunk.length >= BEXT_TIME_REFERENCE_OFFSET + 8;
    return hasTime ? Number(bextChunk.readBigInt64LE(BEXT_TIME_REFERENCE_OFFSET)) : undefined;
}

/** Returns the iXML timecode rate. Nuendo writes only MASTER_SPEED. */
export function parseFrameRate(ixmlChunk?: Buffer): FrameRate | undefined {
    const xml = ixmlChunk?.toString() ?? '';
    const match = /<TIMECODE_RATE>\s*(\d+)\/(\d+)/.exec(xml) ?? /<MASTER_SPEED>\s*(\d+)\/(\d+)/.exec(xml);
    const dropFrame = /<TIMECODE_FLAG>\s*DF/.test(xml);
    return frameRateSchema.safeParse({ numerator: Number(match?.[1]), denominator: Number(match?.[2]), dropFrame }).data;
}

export function hasUnrenderedTracks(chnaChunk?: Buffer): boolean {
    return UNRENDERED_ADM_PACK.test(chnaChunk?.toString('latin1') ?? '');
}
