import { NativeModules } from 'react-native';
import { openSocket } from '../../native/socket';

// The patched library's own JavaScript runs. Only its native side is mocked.
jest.mock('react-native', () => {
    const events = new (require('node:events').EventEmitter)();
    const TcpSockets = { events, connect: jest.fn(), write: jest.fn(), setNoDelay: jest.fn(), end: jest.fn(), destroy: jest.fn() };
    class NativeEventEmitter {
        addListener(name, listener) {
            events.on(name, listener);
            return { remove: () => events.off(name, listener) };
        }
    }
    return { NativeModules: { TcpSockets }, NativeEventEmitter };
});

const native = NativeModules.TcpSockets;

function openPendingSocket() {
    const handlers = { onConnect: jest.fn(), onData: jest.fn(), onClose: jest.fn() };
    const socket = openSocket({ host: '192.0.2.7', port: 17700 }, handlers);
    const [id] = native.connect.mock.lastCall;
    const emitNative = (name, fields = {}) => native.events.emit(name, { id, connection: {}, ...fields });
    return { socket, handlers, id, emitNative };
}

function openConnectedSocket() {
    const connection = openPendingSocket();
    connection.emitNative('connect');
    return connection;
}

beforeEach(() => {
    jest.clearAllMocks();
    native.events.removeAllListeners();
});

test('connects with a timeout of whole seconds', () => {
    const { id } = openPendingSocket();

    expect(native.connect).toHaveBeenCalledWith(id, '192.0.2.7', 17700, expect.objectContaining({ connectTimeout: 2000 }));
});

test('reports the connection, with Nagle\'s algorithm off', () => {
    const { id, handlers } = openConnectedSocket();

    expect(handlers.onConnect).toHaveBeenCalledTimes(1);
    expect(native.setNoDelay).toHaveBeenCalledWith(id, true);
});

test('passes base64 text through without decoding it', () => {
    const { handlers, emitNative } = openConnectedSocket();

    // Decoding and encoding again would give "QQ==".
    emitNative('data', { data: 'QR==' });

    expect(handlers.onData.mock.calls).toEqual([['QR==']]);
});

test('writes only the bytes of a view', () => {
    const { socket, id } = openConnectedSocket();

    socket.write(Uint8Array.of(0, 65, 66, 67, 0).subarray(1, 4));

    expect(native.write).toHaveBeenCalledWith(id, 'QUJD', expect.any(Number));
});

describe.each([
    ['a clean close on Android', ['connect', 'end', 'close']],
    ['a clean close on iOS', ['connect', 'close']],
    ['a reset', ['connect', 'error', 'close']],
    ['a failed connect on iOS', ['error', 'close']],
    ['a failed connect on Android', ['error']],
])('after %s', (_name, eventNames) => {
    function openAndDisconnect() {
        const connection = openPendingSocket();
        eventNames.forEach((name) => connection.emitNative(name));
        return connection;
    }

    test('onClose is called once', () => {
        expect(openAndDisconnect().handlers.onClose).toHaveBeenCalledTimes(1);
    });

    test('a write does not reach the native side', () => {
        openAndDisconnect().socket.write(Uint8Array.of(1));

        expect(native.write).not.toHaveBeenCalled();
    });

    test('no native listener is left', () => {
        openAndDisconnect();

        expect(native.events.eventNames()).toEqual([]);
    });
});

test('close destroys the native socket', () => {
    const { socket, id } = openConnectedSocket();

    socket.close();

    expect(native.destroy.mock.calls).toEqual([[id]]);
});

test('no handler is called after close', () => {
    const { socket, handlers, emitNative } = openConnectedSocket();

    socket.close();
    emitNative('data', { data: 'QUJD' });
    emitNative('close');

    expect(handlers.onData).not.toHaveBeenCalled();
    expect(handlers.onClose).not.toHaveBeenCalled();
});

test('a socket closed while connecting is destroyed only once it has connected', () => {
    const { socket, id, handlers, emitNative } = openPendingSocket();

    socket.close();
    expect(native.destroy).not.toHaveBeenCalled();
    emitNative('connect');

    expect(native.destroy.mock.calls).toEqual([[id]]);
    expect(handlers.onConnect).not.toHaveBeenCalled();
});
