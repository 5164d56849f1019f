import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from './cleanUp';
import type { Signal } from './signals';

interface WavOptions {
    /** One for each channel. */
    signals: Signal[];
    seconds?: number;
    sampleRate?: number;
    bitCount?: number;
    isFloat?: boolean;
    /** Makes the format chunk extensible. */
    channelMask?: number;
    /** Placed between the format and data chunks. */
    extraChunks?: Buffer[];
}

/** `declaredLength` is what the header says, whatever the body holds. */
export function encodeChunk(id: string, body: Buffer, declaredLength = body.length) {
    const header = Buffer.alloc(8, id);
    header.writeUInt32LE(declaredLength, 4);
    return Buffer.concat([header, body, Buffer.alloc(body.length % 2)]);
}

export function encodeRiff(chunks: Buffer[], id = 'RIFF', declaredLength?: number) {
    return encodeChunk(id, Buffer.concat([Buffer.from('WAVE'), ...chunks]), declaredLength);
}

export function encodeFormatChunk({ signals, sampleRate = 48000, bitCount = 24, isFloat = false, channelMask }: WavOptions) {
    const formatTag = isFloat ? 3 : 1;
    const blockAlign = signals.length * bitCount / 8;
    const body = Buffer.alloc(channelMask === undefined ? 16 : 40);
    body.writeUInt16LE(channelMask === undefined ? formatTag : 0xfffe, 0);
    body.writeUInt16LE(signals.length, 2);
    body.writeUInt32LE(sampleRate, 4);
    body.writeUInt32LE(sampleRate * blockAlign, 8);
    body.writeUInt16LE(blockAlign, 12);
    body.writeUInt16LE(bitCount, 14);
    if (channelMask !== undefined) {
        body.writeUInt16LE(22, 16);
        body.writeUInt16LE(bitCount, 18);
        body.writeUInt32LE(channelMask, 20);
        body.write(`0${formatTag}00000000001000800000aa00389b71`, 24, 'hex');
    }
    return encodeChunk('fmt ', body);
}

export function encodeBextChunk(startTime: number) {
    const body = Buffer.alloc(602);
    body.writeBigUInt64LE(BigInt(startTime), 338);
    return encodeChunk('bext', body);
}

/** Interleaved little-endian samples with no header. */
export function encodeSamples({ signals, seconds = 0.01, sampleRate = 48000, bitCount = 24, isFloat = false }: WavOptions) {
    const byteCount = bitCount / 8;
    const bytes = Buffer.alloc(Math.round(seconds * sampleRate) * signals.length * byteCount);
    for (let index = 0; index < bytes.length / byteCount; index++) {
        const value = signals[index % signals.length](Math.floor(index / signals.length) / sampleRate);
        if (isFloat) {
            bytes[bitCount === 32 ? 'writeFloatLE' : 'writeDoubleLE'](value, index * byteCount);
        } else if (bitCount === 8) {
            bytes[index] = Math.round(128 + value * 128);
        } else {
            bytes.writeIntLE(Math.round(value * 2 ** (bitCount - 1)), index * byteCount, byteCount);
        }
    }
    return bytes;
}

export function encodeWav(options: WavOptions) {
    return encodeRiff([encodeFormatChunk(options), ...options.extraChunks ?? [], encodeChunk('data', encodeSamples(options))]);
}

/** Returns the path of a file that is removed when the current test ends. */
export function writeTemporaryFile(bytes: Uint8Array, name = 'mix.wav') {
    const path = join(createTemporaryDirectory(), name);
    writeFileSync(path, bytes);
    return path;
}
