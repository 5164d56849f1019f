import { encodeAudioFrame, encodeSession } from '../../companion/cli/wire/encoder';
import { kernels } from '../../test/support/kernels';
import { createSession } from '../../test/support/sessions';
import { SenderClient } from './SenderClient';
import { HEADER_BYTES } from './wire/constants';
import { encodeControl } from './wire/control';

const session = createSession([{ format: '7.1.4' }], { senderId: 'desk' });
const ACCEPTED = encodeControl({ type: 'accepted', senderId: 'desk', streamId: 'stream', sequence: 0 });
const STATUS = { type: 'status', version: 1, senderId: 'desk', senderName: '', role: 'master', stemCount: 0, receiverCount: 0 };

function encodeFrame(sequence) {
    kernels.channelFlags.fill(0);
    kernels.pcm.fill(0.5);
    return encodeAudioFrame(kernels, { session, position: sequence, sampleCount: 2000, isPlaying: true }, sequence);
}

/** Starts a client on scripted sockets. `sockets` has one for each attempt. */
function startClient(options = {}) {
    const sockets = [];
    const states = [];
    const frames = [];
    function openSocket(address, handlers) {
        const sent = [];
        const receive = (...messages) => handlers.onData(Buffer.concat(messages).toString('base64'));
        const write = (bytes) => sent.push(JSON.parse(Buffer.from(bytes).toString('utf8', HEADER_BYTES)));
        sockets.push({ address, handlers, sent, receive, write, close: jest.fn() });
        return sockets.at(-1);
    }
    const client = new SenderClient({ kernels, openSocket, address: { host: 'desk', port: 1 }, receiver: { id: 'id', name: 'iPad' }, ...options });
    client.onState((state) => states.push(state));
    client.onFrame((frame) => frames.push(frame));
    client.start();
    return { client, sockets, states, frames };
}

function startLiveClient() {
    const context = startClient();
    context.sockets[0].handlers.onConnect();
    context.sockets[0].receive(ACCEPTED, encodeSession(session));
    return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a handshake passes through connecting to live', () => {
    expect(startLiveClient().states).toEqual([
        { status: 'connecting', hasFailed: false },
        { status: 'live', session: null, isIdle: false, isBehind: false },
        { status: 'live', session, isIdle: false, isBehind: false },
    ]);
});

test('nothing is written before the socket connects', () => {
    const { sockets } = startClient();
    jest.advanceTimersByTime(1500);
    expect(sockets[0].sent).toEqual([]);
});

test.each([
    ['refused', (socket) => socket.handlers.onClose(), { status: 'connecting', hasFailed: true }],
    ['unanswered', () => {}, { status: 'connecting', hasFailed: true }],
    ['answered with full', (socket) => socket.receive(encodeControl({ type: 'full', senderId: 'desk' })), { status: 'full' }],
])('an attempt that is %s is followed by another 2 s after its start', (_, failAttempt, expectedState) => {
    const { sockets, states } = startClient();
    failAttempt(sockets[0]);
    jest.advanceTimersByTime(1999);
    expect(sockets).toHaveLength(1);
    jest.advanceTimersByTime(2);
    expect(sockets).toHaveLength(2);
    expect(states.at(-1)).toEqual(expectedState);
});

test('2 s without a byte is a lost connection', () => {
    const { sockets, states } = startLiveClient();
    jest.advanceTimersByTime(2000);
    expect(states.at(-1)).toEqual({ status: 'lost' });
    expect(sockets[0].close).toHaveBeenCalledTimes(1);
});

test('a JavaScript thread that was blocked for 10 s does not blame the link', () => {
    const { states } = startLiveClient();
    jest.setSystemTime(Date.now() + 10000);
    jest.advanceTimersToNextTimer();
    expect(states.at(-1).status).toBe('live');
});

test('heartbeats keep an idle sender live', () => {
    const { sockets, states } = startLiveClient();
    for (let heartbeatCount = 0; heartbeatCount < 20; heartbeatCount++) {
        jest.advanceTimersByTime(500);
        sockets[0].receive(encodeControl({ type: 'heartbeat', isIdle: true }));
    }
    expect(states.slice(3)).toEqual([{ status: 'live', session, isIdle: true, isBehind: false }]);
});

test('an idle host with audio still queued is not an idle stream', () => {
    const { sockets, states } = startLiveClient();
    sockets[0].receive(encodeControl({ type: 'heartbeat', isIdle: true, backlog: 480 }));
    expect(states.at(-1).isIdle).toBe(false);
});

test('the client is behind from a large backlog until none is left', () => {
    const { sockets, states } = startLiveClient();
    const isBehindAfterEach = [480, 48000, 480, 0].map((backlog) => {
        sockets[0].receive(encodeControl({ type: 'heartbeat', isIdle: false, backlog }));
        return states.at(-1).isBehind;
    });
    expect(isBehindAfterEach).toEqual([false, true, true, false]);
});

test('a frame ends the idle state', () => {
    const { sockets, states } = startLiveClient();
    sockets[0].receive(encodeControl({ type: 'heartbeat', isIdle: true }), encodeFrame(0));
    expect(states.at(-1)).toEqual({ status: 'live', session, isIdle: false, isBehind: false });
});

test('256 KiB is acknowledged without waiting for the timer', () => {
    const { sockets } = startLiveClient();
    const audio = [0, 2000, 4000, 6000].map(encodeFrame);
    audio.forEach((message) => sockets[0].receive(message));
    const byteCount = Buffer.concat([ACCEPTED, encodeSession(session), ...audio]).length;
    expect(sockets[0].sent.slice(1)).toEqual([{ type: 'ack', byteCount }]);
});

test('after a stop in mid-chunk, a start resumes from the last frame delivered', () => {
    const { client, sockets, frames } = startLiveClient();
    client.onFrame(() => client.stop());
    sockets[0].receive(encodeFrame(0), encodeFrame(2000));
    client.start();
    sockets[1].handlers.onConnect();

    expect(frames).toHaveLength(1);
    expect(sockets[1].sent[0]).toMatchObject({ type: 'hello', senderId: 'desk', resume: { streamId: 'stream', sequence: 2000 } });
});

test('a stop from a state listener leaves no timer running', () => {
    const { client, sockets } = startLiveClient();
    client.onState(() => client.stop());
    sockets[0].handlers.onClose();
    expect(jest.getTimerCount()).toBe(0);
});

test('events from an older socket are ignored', () => {
    const { client, sockets, states, frames } = startLiveClient();
    client.stop();
    client.start();
    sockets[0].receive(encodeFrame(0));
    sockets[0].handlers.onClose();

    expect(frames).toEqual([]);
    expect(states.at(-1)).toEqual({ status: 'connecting', hasFailed: false });
});

test('a frame listener that throws costs no later frame', () => {
    const { client, sockets, frames } = startLiveClient();
    const unsubscribe = client.onFrame(() => {
        throw new Error('listener failed');
    });
    expect(() => sockets[0].receive(encodeFrame(0), encodeFrame(2000))).toThrow('listener failed');
    unsubscribe();
    sockets[0].receive(encodeFrame(4000));
    expect(frames.map((frame) => frame.position)).toEqual([0, 2000, 4000]);
});

test.each([
    ['another sender', encodeControl({ type: 'accepted', senderId: 'other', streamId: 'stream', sequence: 0 })],
    ['another program', Buffer.from('SSH-2.0-OpenSSH\r\n')],
])('%s at the address of a lost sender leaves it lost and retried', (_, reply) => {
    const { sockets, states } = startLiveClient();
    sockets[0].handlers.onClose();
    jest.advanceTimersByTime(2000);
    sockets[1].receive(reply, encodeSession(session));
    jest.advanceTimersByTime(2000);

    expect(states.slice(3)).toEqual([{ status: 'lost' }, { status: 'lost' }]);
    expect(sockets).toHaveLength(3);
});

test('a sender other than the expected one is not adopted', () => {
    const { client, sockets, states } = startClient({ expectedSenderId: 'remembered' });
    sockets[0].receive(ACCEPTED);
    expect(states.at(-1)).toEqual({ status: 'connecting', hasFailed: true });
    expect(client.senderId).toBeNull();
});

test('the next attempt dials a new address', () => {
    const { client, sockets } = startLiveClient();
    sockets[0].handlers.onClose();
    client.setAddress({ host: 'desk', port: 2 });
    jest.advanceTimersByTime(2000);
    expect(sockets[1].address.port).toBe(2);
});

test.each([
    ['a web server', Buffer.from('HTTP/1.1 400 Bad Request\r\n'), /not a Cupola stream/],
    ['a sender of another version', encodeControl({ ...STATUS, version: 2 }), /version 2/],
])('%s is incompatible, and is not retried', (_, reply, expectedReason) => {
    const { sockets, states } = startClient();
    sockets[0].receive(reply);
    expect(states.at(-1)).toEqual({ status: 'incompatible', reason: expect.stringMatching(expectedReason) });
    expect(jest.getTimerCount()).toBe(0);
});
