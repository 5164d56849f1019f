import { truncateSync } from 'node:fs';
import { PCM_STRIDE } from '@/dsp/kernels/limits';
import { createTemporaryDirectory, registerCleanUp } from '../../../test/support/cleanUp';
import {
    encodeBextChunk, encodeChunk, encodeFormatChunk, encodeRiff, encodeSamples, encodeWav, writeTemporaryFile,
} from '../../../test/support/wavFiles';
import { AudioInput } from './AudioInput';

/** 480 samples, whose values are exact in every encoding. */
const STEREO = { signals: [() => 0.5, () => -0.25] };
const FORMAT = encodeFormatChunk(STEREO);
const SAMPLES = encodeSamples(STEREO);
const DATA = encodeChunk('data', SAMPLES);
const TWO_SECONDS = encodeSamples({ ...STEREO, seconds: 2 });
const ODD_CHUNK = encodeChunk('note', Buffer.from('odd'));
const UNKNOWN_LENGTH = 0xffffffff;

async function openBytes(bytes, rawFormat = undefined) {
    const input = await AudioInput.open(writeTemporaryFile(bytes), rawFormat);
    registerCleanUp(input.source.close);
    return input;
}

async function expectStereoSamples(input) {
    const output = new Float32Array(2 * PCM_STRIDE);
    expect(await input.readSamples(0, 2048, output)).toBe(480);
    expect([output[0], output[479], output[PCM_STRIDE], output[PCM_STRIDE + 479]]).toEqual([0.5, 0.5, -0.25, -0.25]);
}

function encodeDs64Chunk(dataLength) {
    const body = Buffer.alloc(28);
    body.writeBigUInt64LE(BigInt(dataLength), 8);
    return encodeChunk('ds64', body);
}

function overwriteBytes(bytes, byteOffset, hex) {
    bytes.write(hex, byteOffset, 'hex');
    return bytes;
}

test.each([[8, false], [16, false], [24, false], [32, false], [32, true], [64, true]])('reads %i-bit samples (float: %s)', async (bitCount, isFloat) => {
    await expectStereoSamples(await openBytes(encodeWav({ ...STEREO, bitCount, isFloat })));
    await expectStereoSamples(await openBytes(encodeWav({ ...STEREO, bitCount, isFloat, channelMask: 3 })));
});

test.each([
    ['a padded odd chunk', encodeRiff([FORMAT, ODD_CHUNK, DATA])],
    ['an odd chunk with no pad byte', encodeRiff([FORMAT, ODD_CHUNK.subarray(0, -1), DATA])],
    ['a letter for a pad byte', encodeRiff([FORMAT, ODD_CHUNK.subarray(0, -1), Buffer.from('x'), DATA])],
    ['a chunk after the audio', encodeRiff([FORMAT, DATA, ODD_CHUNK])],
    ['a large ID3 tag after its end', Buffer.concat([encodeWav(STEREO), Buffer.alloc(1e6, 'ID3')])],
    ['padding to a disk block after its end', Buffer.concat([encodeWav(STEREO)], 65536)],
    ['its format after the audio', encodeRiff([DATA, FORMAT])],
    ['the lengths that FFmpeg writes to a pipe', encodeRiff([FORMAT, encodeChunk('data', SAMPLES, UNKNOWN_LENGTH)], 'RIFF', UNKNOWN_LENGTH)],
    ['placeholder lengths of 2 GiB', encodeRiff([FORMAT, encodeChunk('data', SAMPLES, 0x7ffff000)], 'RIFF', 0x7ffff024)],
    ['the zero lengths of an unfinished recording', encodeRiff([FORMAT, encodeChunk('data', SAMPLES, 0)], 'RIFF', 36)],
    ['RF64 lengths', encodeRiff([encodeDs64Chunk(SAMPLES.length), FORMAT, encodeChunk('data', SAMPLES, UNKNOWN_LENGTH), ODD_CHUNK], 'RF64', UNKNOWN_LENGTH)],
    ['unfilled RF64 lengths', encodeRiff([encodeDs64Chunk(0), FORMAT, encodeChunk('data', SAMPLES, UNKNOWN_LENGTH)], 'BW64', UNKNOWN_LENGTH)],
    ['an ADM bed and no objects', encodeRiff([FORMAT, DATA, encodeChunk('chna', Buffer.from('AT_00010001_01AP_00010002'))])],
])('reads a file with %s', async (_, bytes) => {
    await expectStereoSamples(await openBytes(bytes));
});

test('reads raw PCM', async () => {
    await expectStereoSamples(await openBytes(SAMPLES, { encoding: 's24le', channelCount: 2, sampleRate: 48000 }));
});

test('refuses to read a WAV file as raw PCM', async () => {
    const input = await openBytes(encodeWav(STEREO), { encoding: 's24le', channelCount: 2, sampleRate: 48000 });
    await expect(input.readSamples(0, 1, new Float32Array(2 * PCM_STRIDE))).rejects.toThrow('It is WAV, not raw PCM.');
});

test.each([
    ['RF64', (length) => encodeRiff([encodeDs64Chunk(length), FORMAT, encodeChunk('data', Buffer.alloc(0), UNKNOWN_LENGTH)], 'RF64')],
    ['RIFF with a wrapped length', (length) => encodeRiff([FORMAT, encodeChunk('data', Buffer.alloc(0), length % 2 ** 32)])],
])('reads to the end of a sparse 6 GB file in %s', async (_, encodeHeader) => {
    const path = writeTemporaryFile(encodeHeader(6e9));
    truncateSync(path, encodeHeader(6e9).length + 6e9);
    const input = await AudioInput.open(path);
    registerCleanUp(input.source.close);

    expect(await input.readSamples(1e9 - 10, 2048, new Float32Array(2 * PCM_STRIDE))).toBe(10);
});

test('reads a BWF start time past 32 bits', async () => {
    const input = await openBytes(encodeWav({ ...STEREO, extraChunks: [encodeBextChunk(20 * 3600 * 96000)] }));
    expect(input.header.startTime).toBe(20 * 3600 * 96000);
});

test('reads a drop-frame rate from iXML after the audio', async () => {
    const xml = '<SPEED><TIMECODE_FLAG>DF</TIMECODE_FLAG><TIMECODE_RATE>30000/1001</TIMECODE_RATE></SPEED>';
    const input = await openBytes(encodeRiff([FORMAT, DATA, encodeChunk('iXML', Buffer.from(xml))]));
    expect(input.header.frameRate).toEqual({ numerator: 30000, denominator: 1001, dropFrame: true });
});

test.each([
    [/^mix.wav: It is empty/, Buffer.alloc(0)],
    [/not a WAV file/, Buffer.from('fLaC, or any other format')],
    [/promises 0.010 s of audio, but it holds 0.005 s/, encodeWav(STEREO).subarray(0, -SAMPLES.length / 2)],
    [/unfinished or damaged: 576000 bytes follow/, Buffer.concat([encodeWav(STEREO), TWO_SECONDS])],
    [/damaged: 576000 bytes follow/, encodeRiff([encodeDs64Chunk(SAMPLES.length), FORMAT, DATA, TWO_SECONDS], 'RF64', UNKNOWN_LENGTH)],
    [/no data chunk/, encodeWav(STEREO).subarray(0, 40)],
    [/no format chunk/, encodeRiff([DATA])],
    [/holds no audio/, encodeRiff([FORMAT, encodeChunk('data', Buffer.alloc(0)), ODD_CHUNK])],
    [/32000 Hz, is not supported/, encodeWav({ ...STEREO, sampleRate: 32000 })],
    [/384000 Hz, is not supported/, encodeWav({ ...STEREO, sampleRate: 384000 })],
    [/compressed \(format tag 0x55\)/, overwriteBytes(encodeWav(STEREO), 20, '55')],
    [/ambisonic/, overwriteBytes(encodeWav({ ...STEREO, channelMask: 0 }), 48, '2107d3118644c8c1ca000000')],
    [/unrendered objects/, encodeRiff([FORMAT, DATA, encodeChunk('chna', Buffer.from('AT_00031001_01AP_00031001'))])],
])('refuses a file with the message %s', async (expectedMessage, bytes) => {
    await expect(openBytes(bytes)).rejects.toThrow(expectedMessage);
});

test('refuses a directory', async () => {
    await expect(AudioInput.open(createTemporaryDirectory())).rejects.toThrow('It is a directory');
});
