import { encodeControl } from '@/stream/wire/control';
import { encodeSession } from '../../../companion/cli/wire/encoder';
import { kernels } from '../../../test/support/kernels';
import { createSession } from '../../../test/support/sessions';
import { ConnectionManager, DISCOVERY_SETTLE_MS } from './ConnectionManager';
import { createTarget } from './types';

const [studioA, studioB] = ['a', 'b'].map((id, index) => (
    { id, serviceName: `Studio ${id}`, host: '127.0.0.1', port: 17700 + index, role: 'master', stemCount: 0, receiverCount: 0 }
));

let manager;
let discovery;
let sockets;
let state;

function launchManager(lastSender = null) {
    sockets = [];
    manager = new ConnectionManager({
        kernels,
        lastSender,
        receiver: { id: 'tablet', name: 'Tablet' },
        openSocket(address, handlers) {
            const socket = { address, handlers, isClosed: false, write: jest.fn(), close: () => (socket.isClosed = true) };
            sockets.push(socket);
            return socket;
        },
        startDiscovery(handlers) {
            discovery = handlers;
            return jest.fn();
        },
        onStateChange: (newState) => (state = newState),
        onSenderChange: jest.fn(),
    });
    manager.resume();
}

function discoverSenders(...senders) {
    senders.forEach(discovery.onFound);
    jest.advanceTimersByTime(DISCOVERY_SETTLE_MS);
}

function getDialledPorts() {
    return sockets.map(({ address }) => address.port);
}

function answerDial(...messages) {
    const { handlers } = sockets.at(-1);
    handlers.onConnect();
    handlers.onData(Buffer.concat(messages).toString('base64'));
}

function acceptDial({ id: senderId }) {
    const session = createSession([{ format: 'stereo' }], { senderId });
    answerDial(encodeControl({ type: 'accepted', senderId, streamId: 'stream', sequence: 0 }), encodeSession(session));
}

function refuseDial({ id: senderId }) {
    answerDial(encodeControl({ type: 'full', senderId }));
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
    manager.suspend();
    jest.useRealTimers();
});

describe('at launch', () => {
    test('the only sender is dialled', () => {
        launchManager();
        discoverSenders(studioA);
        expect(getDialledPorts()).toEqual([studioA.port]);
    });

    test('neither of two senders is dialled', () => {
        launchManager();
        discoverSenders(studioA, studioB);
        expect(getDialledPorts()).toEqual([]);
    });

    test('the last sender is dialled at its new address', () => {
        launchManager({ ...createTarget(studioB), port: 17707 });
        discoverSenders(studioA, studioB);
        expect(getDialledPorts()).toEqual([studioB.port]);
    });

    test('another sender does not replace an absent last sender', () => {
        launchManager(createTarget(studioB));
        discoverSenders(studioA);
        expect(getDialledPorts()).toEqual([]);
    });

    test('a typed address is dialled without discovery', () => {
        launchManager({ ...createTarget(studioB), isManual: true });
        expect(getDialledPorts()).toEqual([studioB.port]);
    });
});

describe('while connected', () => {
    beforeEach(() => {
        launchManager();
        discoverSenders(studioA);
        acceptDial(studioA);
    });

    test('a lost sender is retried and no other is dialled', () => {
        sockets[0].handlers.onClose();
        discovery.onLost(studioA);
        discoverSenders(studioB);
        jest.advanceTimersByTime(2000);
        expect(getDialledPorts()).toEqual([studioA.port, studioA.port]);
    });

    test('the demo closes the connection', () => {
        manager.startDemo();
        expect(sockets[0].isClosed).toBe(true);
    });

    test('suspending closes the connection and resuming dials again', () => {
        manager.suspend();
        manager.resume();
        expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
    });

    test('returning from the demo keeps the programme record', () => {
        const { engine } = manager;
        manager.startDemo();
        manager.connect(createTarget(studioA));
        acceptDial(studioA);
        expect(manager.engine).toBe(engine);
    });
});

describe('while the demo runs', () => {
    beforeEach(() => {
        launchManager();
        discovery.onFound(studioA);
        manager.startDemo();
    });

    test('a sender that was already present is not dialled', () => {
        discoverSenders({ ...studioA, receiverCount: 1 });
        expect(getDialledPorts()).toEqual([]);
    });

    test('a sender that has gone and come back is dialled', () => {
        discovery.onLost(studioA);
        discoverSenders(studioA);
        expect(getDialledPorts()).toEqual([studioA.port]);
    });

    test('the demo stops only when a new sender accepts', () => {
        discoverSenders(studioB);
        expect(state.isDemo).toBe(true);
        acceptDial(studioB);
        expect(state).toMatchObject({ isDemo: false, session: { senderId: studioB.id } });
    });

    test('a full sender leaves the demo running', () => {
        discoverSenders(studioB);
        refuseDial(studioB);
        expect(state).toMatchObject({ isDemo: true, link: { status: 'full' } });
    });

    test('a full sender does not block the hand-over to another', () => {
        discoverSenders(studioB);
        refuseDial(studioB);
        discovery.onLost(studioA);
        discoverSenders(studioA);
        expect(getDialledPorts()).toEqual([studioB.port, studioA.port]);
    });

    test('the live programme starts empty', () => {
        discoverSenders(studioB);
        acceptDial(studioB);
        expect(manager.engine.loudness.getReading('master').figures.truePeak).toBe(-Infinity);
    });
});
