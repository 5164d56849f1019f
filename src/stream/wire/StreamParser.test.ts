import { PCM_STRIDE } from '@/dsp/kernels/limits';
import { encodeAudioFrame, encodeSession } from '../../../companion/cli/wire/encoder';
import { kernels } from '../../../test/support/kernels';
import { createSession } from '../../../test/support/sessions';
import { StreamParser } from './StreamParser';

const STEREO_SESSION = createSession([{ format: 'stereo' }]);

/** The example in docs/protocol.md. */
const EXAMPLE_FRAME = '4355500220000000 e001000000000000 0077010000000000 0200020001000000 0001 0000400000c0'.replaceAll(' ', '');

function parseChunks(...chunks) {
    const messages = [];
    const frames = [];
    const parser = new StreamParser(kernels, { onMessage: (message) => messages.push(message), onFrame: (frame) => frames.push(frame) });
    kernels.pcm.fill(NaN);
    chunks.forEach((chunk) => parser.pushText(Buffer.from(chunk).toString('base64')));
    return { messages, frames };
}

test('the documented frame is encoded byte for byte', () => {
    kernels.channelFlags.fill(0);
    kernels.pcm.fill(0).set([0.5, -0.5]);
    const message = encodeAudioFrame(kernels, { session: STEREO_SESSION, position: 96000, sampleCount: 2, isPlaying: true }, 480);
    expect(Buffer.from(message).toString('hex')).toBe(EXAMPLE_FRAME);
});

test('the documented frame is parsed, with the samples before its sequence reported as lost', () => {
    const { frames } = parseChunks(encodeSession(STEREO_SESSION), Buffer.from(EXAMPLE_FRAME, 'hex'));
    expect(frames).toEqual([{ session: STEREO_SESSION, position: 96000, sampleCount: 2, isPlaying: true, lostSampleCount: 480 }]);
    expect([kernels.pcm[0], kernels.pcm[1], kernels.pcm[PCM_STRIDE]]).toEqual([0.5, -0.5, 0]);
});

test.each([-1, -(2 ** 33) - 1, 24 * 3600 * 192000 + 1])('position %i survives the wire', (position) => {
    const frame = { session: STEREO_SESSION, position, sampleCount: 1, isPlaying: false };
    expect(parseChunks(encodeSession(STEREO_SESSION), encodeAudioFrame(kernels, frame, 0)).frames).toMatchObject([frame]);
});

test('the largest frame arrives whole in one chunk of text', () => {
    const session = createSession(Array(16).fill({ format: '9.1.6' }));
    kernels.channelFlags.fill(0);
    kernels.pcm.fill(0.25);
    parseChunks(encodeSession(session), encodeAudioFrame(kernels, { session, position: 0, sampleCount: 2048, isPlaying: true }, 0));
    expect(kernels.pcm.filter((sample) => sample === 0.25)).toHaveLength(256 * 2048);
});

test.each(['', 'x'.repeat(255), '🎬 מוזיקה', '<b>"FX"</b>\n'])('the label %j survives the wire', (label) => {
    const session = createSession([{ format: '7.1.4' }, { format: 'mono', label, colour: '#A0b1c2' }]);
    expect(parseChunks(encodeSession(session)).messages).toEqual([{ type: 'session', session }]);
});

test.each([
    ['no source', createSession([]), /sources/],
    ['65 sources', createSession(Array(65).fill({ format: 'mono' })), /sources.*64/],
    ['272 channels', createSession(Array(17).fill({ format: '9.1.6' })), /256 channels/],
    ['a rate of 384 kHz', { ...STEREO_SESSION, sampleRate: 384000 }, /sampleRate.*192000/],
    ['drop-frame at 25', { ...STEREO_SESSION, frameRate: { numerator: 25, denominator: 1, dropFrame: true } }, /drop-frame/],
    ['speakers of another format', createSession([{ format: '5.1', speakers: ['L', 'R'] }]), /do not make up the format/],
    ['a repeated id', createSession([{ format: 'mono' }, { format: 'mono', id: 'master' }]), /same id/],
    ['two masters', createSession([{ format: 'mono' }, { format: 'mono', role: 'master' }]), /only the first/],
])('a session with %s is refused', (_, session, expectedMessage) => {
    expect(() => parseChunks(encodeSession(session))).toThrow(expectedMessage);
});

test.each([
    ['a wrong magic', 0, '48545450', /not a Cupola stream/],
    ['an unknown kind', 3, '09', /kind 9/],
    ['a 4 GiB length', 4, 'ffffffff', /exceeds the limit of 1573144/],
    ['no room for its header', 4, '04', /shorter than its header/],
    ['a negative sequence', 15, '80', /sequence/],
    ['a position past the limit', 22, '01', /position/],
    ['no samples', 24, '0000', /0 samples/],
    ['2049 samples', 24, '0108', /2049 samples/],
    ['a channel too many', 26, '03', /3 channels/],
    ['fewer samples than its flags imply', 33, '00', /flags imply/],
])('a frame with %s is refused', (_, byteOffset, replacementHex, expectedMessage) => {
    const frame = Buffer.from(EXAMPLE_FRAME, 'hex');
    frame.write(replacementHex, byteOffset, 'hex');
    expect(() => parseChunks(encodeSession(STEREO_SESSION), frame)).toThrow(expectedMessage);
});

test('a repeated frame is refused', () => {
    expect(() => parseChunks(encodeSession(STEREO_SESSION), Buffer.from(EXAMPLE_FRAME.repeat(2), 'hex'))).toThrow(/482 was expected/);
});

test('a frame before the session is refused', () => {
    expect(() => parseChunks(Buffer.from(EXAMPLE_FRAME, 'hex'))).toThrow(/before the session/);
});
