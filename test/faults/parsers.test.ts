import { Readable } from 'node:stream';
import fc from 'fast-check';
import { MeterEngine } from '@/metering/MeterEngine';
import { parseAddress } from '@/stream/parseAddress';
import { encodeControl } from '@/stream/wire/control';
import { ProtocolError } from '@/stream/wire/ProtocolError';
import { StreamParser } from '@/stream/wire/StreamParser';
import { readAudioHeader } from '../../companion/cli/audio/AudioInput';
import { ByteSource, createPipeSource } from '../../companion/cli/audio/ByteSource';
import { resolveLayout } from '../../companion/cli/audio/layout';
import { UsageError } from '../../companion/cli/command';
import { encodeAudioFrame, encodeSession } from '../../companion/cli/wire/encoder';
import { TestReceiver } from '../protocol/TestReceiver';
import { kernels } from '../support/kernels';
import { getRunParameters } from '../support/propertyRuns';
import { createSession, playSignals } from '../support/sessions';
import { createNoise } from '../support/signals';
import { encodeBextChunk, encodeChunk, encodeRiff, encodeWav } from '../support/wavFiles';
import { connectTablet, startSender } from './fixtures';

const session = createSession([{ format: 'stereo' }, { format: 'mono', label: 'Dialogue 🎙' }]);
const signals = { 'master': { L: createNoise(1, -12) }, 'stem-1': { M: createNoise(2, -20) } };

function encodeStream(toSeconds, frameSampleCount) {
    const messages = [encodeControl({ type: 'accepted', senderId: 'test', streamId: 'stream', sequence: 0 }), encodeSession(session)];
    const processFrame = (frame) => messages.push(encodeAudioFrame(kernels, frame, frame.position));
    playSignals({ processFrame }, session, signals, { toSeconds, frameSampleCount });
    return Buffer.concat(messages);
}

/** Meters `bytes` in chunks whose lengths cycle through `chunkLengths`, and returns every source's reading. */
function meterStream(bytes, chunkLengths = [bytes.length]) {
    const engine = new MeterEngine(kernels);
    const parser = new StreamParser(kernels, { onMessage: () => {}, onFrame: (frame) => engine.processFrame(frame) });
    try {
        for (let index = 0; parser.byteCount < bytes.length; index++) {
            parser.pushText(bytes.toString('base64', parser.byteCount, parser.byteCount + chunkLengths[index % chunkLengths.length]));
        }
        return session.sources.map(({ id }) => engine.loudness.getReading(id));
    } finally {
        engine.release();
    }
}

/** Copies of `original` with a few bytes overwritten, sometimes cut short. */
function createMutations(original) {
    const offsets = fc.noBias(fc.nat(original.length - 1));
    const edits = fc.array(fc.tuple(offsets, fc.nat(255), fc.integer({ min: 1, max: 4 })), { minLength: 1, maxLength: 3 });
    return fc.tuple(edits, fc.option(offsets, { nil: undefined, freq: 2 })).map(([editList, length]) => {
        const bytes = Buffer.from(original);
        editList.forEach(([offset, value, count]) => bytes.subarray(offset, offset + count).fill(value));
        return bytes.subarray(0, length);
    });
}

/** Runs `parse`, which may succeed, or throw `ErrorClass` with a sentence for a message. */
async function expectOnlyErrorsOf(ErrorClass, parse) {
    try {
        await parse();
    } catch (error) {
        if (!(error instanceof ErrorClass)) {
            throw error;
        }
        expect(error.message).toMatch(/^[A-Z].{10,400}\.$/);
    }
}

describe('the stream parser', () => {
    test('gives identical readings wherever the bytes are cut', () => {
        const bytes = encodeStream(0.5, 441);
        const expected = meterStream(bytes);
        expect(expected[1].figures.integrated).toBeGreaterThan(-30);

        const chunkLengths = fc.array(fc.integer({ min: 1, max: 6000 }), { minLength: 1 });
        fc.assert(fc.property(chunkLengths, (lengths) => {
            expect(meterStream(bytes, lengths)).toEqual(expected);
        }), { ...getRunParameters(15), examples: [[[1]]] });
    });

    test('meters a corrupted stream or refuses it with a message', async () => {
        await fc.assert(fc.asyncProperty(createMutations(encodeStream(0.002, 2)), (bytes) => (
            expectOnlyErrorsOf(ProtocolError, () => meterStream(bytes))
        )), getRunParameters(300));
    });

    test('refuses a declared length of 4 GiB from the header alone', () => {
        expect(() => meterStream(Buffer.from('43555002ffffffff', 'hex'))).toThrow('4294967295 bytes exceeds the limit of 1573144');
    });

    test('accepts a session with any value in any field, or refuses it with a message', async () => {
        const keys = fc.constantFrom('type', ...Object.keys(session), ...Object.keys(session.sources[0]));
        await fc.assert(fc.asyncProperty(keys, fc.jsonValue(), (key, value) => {
            const message = { type: 'session', ...session, sources: [{ ...session.sources[0], [key]: value }], [key]: value };
            return expectOnlyErrorsOf(ProtocolError, () => meterStream(Buffer.from(encodeControl(message))));
        }), getRunParameters(200));
    });
});

test('the sender still serves after corrupted handshakes', async () => {
    const sender = await startSender();
    const hello = { type: 'hello', version: 1, receiverId: 'faulty', receiverName: '', resume: { streamId: 'stream', sequence: 1 } };
    const handshake = Buffer.concat([encodeControl(hello), encodeControl({ type: 'ack', byteCount: 10 })]);
    await fc.assert(fc.asyncProperty(createMutations(handshake), async (bytes) => {
        const { socket } = new TestReceiver(sender.address);
        await new Promise((resolve) => socket.end(bytes).on('close', resolve));
    }), getRunParameters(100));

    const tablet = await connectTablet(sender.address);
    await sender.advance(0.1);
    await tablet.waitForPosition(sender.position);
    expect(sender.status.receiverCount).toBe(1);
});

test.each([
    ['file', (bytes) => new ByteSource(bytes.length, async (offset) => bytes.subarray(offset, offset + 100), () => {})],
    ['pipe', (bytes) => createPipeSource(Readable.from([bytes]))],
])('a corrupted WAV %s is read or refused with a message', async (_, createSource) => {
    const ixml = encodeChunk('iXML', Buffer.from('<TIMECODE_RATE>25/1'));
    const originals = [
        encodeWav({ signals: Array(6).fill(signals.master.L), seconds: 0.0001, channelMask: 0x3f, extraChunks: [ixml] }),
        encodeWav({ signals: [signals.master.L], seconds: 0.0001, extraChunks: [encodeChunk('ds64', Buffer.alloc(28))] }),
        encodeWav({ signals: [signals.master.L], seconds: 0.0001, extraChunks: [encodeBextChunk(1)] }),
    ];
    await fc.assert(fc.asyncProperty(fc.oneof(...originals.map(createMutations)), (bytes) => expectOnlyErrorsOf(UsageError, async () => {
        const { channelCount, channelMask } = await readAudioHeader(createSource(bytes));
        resolveLayout(channelCount, channelMask);
    })), getRunParameters(400));
});

test('a WAV metadata chunk of 4 GiB is refused after reading under 2 MiB', async () => {
    const header = encodeRiff([encodeChunk('iXML', Buffer.alloc(0), 2 ** 32 - 2)]);
    let readByteCount = 0;
    const readBlock = async (offset) => {
        readByteCount += 65536;
        return Buffer.concat([header.subarray(offset)], 65536);
    };

    await expect(readAudioHeader(new ByteSource(2 ** 32, readBlock, () => {}))).rejects.toThrow('no format chunk');
    expect(readByteCount).toBeLessThan(2 * 1024 * 1024);
});

describe('the address parser', () => {
    test('returns an error code, or an address that parses to itself', () => {
        const pieces = fc.constantFrom(...'0159af.:[]%/,-_ 。：', '::', '192.168.1.', 'http://', 'studio');
        fc.assert(fc.property(fc.oneof(fc.string({ unit: pieces }), fc.string({ unit: 'binary' })), (text) => {
            const { address, error } = parseAddress(text);
            if (address) {
                expect(parseAddress(`[${address.host}]:${address.port}`)).toEqual({ address });
            } else {
                expect(error).toMatch(/^(empty|invalid\w+)$/);
            }
        }), getRunParameters(1000));
    });

    test('accepts every IP address and domain name', () => {
        fc.assert(fc.property(fc.oneof(fc.ipV4(), fc.domain(), fc.ipV6().filter((host) => !host.includes('.'))), (host) => {
            expect(parseAddress(host)).toEqual({ address: { host, port: 17700 } });
        }), getRunParameters(300));
    });

    test('refuses a megabyte of text', () => {
        expect(parseAddress(`a${' '.repeat(1e6)}a`)).toEqual({ error: 'invalidHost' });
    });
});
