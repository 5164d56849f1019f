import { EventEmitter } from 'node:events';

const ATTRIBUTES = { id: 'desk-1', role: 'master', stems: '6', receivers: '1' };
const SERVICE = { serviceName: 'Stage 1', addresses: ['192.0.2.7'], port: 17700, attributes: ATTRIBUTES };
const SENDER = { id: 'desk-1', serviceName: 'Stage 1', host: '192.0.2.7', port: 17700, role: 'master', stemCount: 6, receiverCount: 1 };

const IOS = { OS: 'ios', Version: '18.0' };
const ANDROID_17 = { OS: 'android', Version: 37 };

/** Loads the adapter afresh, as at launch, over a mocked native module, and starts it. */
async function launchDiscovery(platform = IOS, isGranted = true) {
    const events = new EventEmitter();
    const createEmitter = (name) => (listener) => {
        events.on(name, listener);
        return { remove: () => events.off(name, listener) };
    };
    const emitters = { onFound: createEmitter('found'), onLost: createEmitter('lost'), onFailed: createEmitter('failed') };
    const native = { start: jest.fn(), stop: jest.fn(), ...emitters };
    const permissions = { PERMISSIONS: {}, request: jest.fn(async () => 'denied'), check: jest.fn(async () => isGranted) };
    jest.resetModules();
    jest.doMock('react-native', () => ({
        Platform: platform,
        PermissionsAndroid: permissions,
        TurboModuleRegistry: { getEnforcing: () => native },
    }));

    const handlers = { onFound: jest.fn(), onLost: jest.fn(), onPermissionChange: jest.fn() };
    const start = () => require('../../native/discovery').startDiscovery(handlers);
    const stop = start();
    await jest.advanceTimersByTimeAsync(0);
    return { events, native, permissions, handlers, start, stop };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('senders', () => {
    test('are browsed for by service type', async () => {
        const { native } = await launchDiscovery();

        expect(native.start.mock.calls).toEqual([['_cupola._tcp']]);
    });

    test('are reported once, however often they resolve', async () => {
        const { events, handlers } = await launchDiscovery();

        events.emit('found', SERVICE);
        events.emit('found', SERVICE);

        expect(handlers.onFound.mock.calls).toEqual([[SENDER]]);
    });

    test('are reported again when their TXT record changes', async () => {
        const { events, handlers } = await launchDiscovery();

        events.emit('found', SERVICE);
        events.emit('found', { ...SERVICE, attributes: { ...ATTRIBUTES, receivers: '4' } });

        expect(handlers.onFound).toHaveBeenLastCalledWith({ ...SENDER, receiverCount: 4 });
    });

    test('are lost with their last known fields', async () => {
        const { events, handlers } = await launchDiscovery();

        events.emit('found', SERVICE);
        events.emit('lost', 'Stage 1');

        expect(handlers.onLost.mock.calls).toEqual([[SENDER]]);
    });

    test.each([
        [['fe80::1%en0', '2001:db8::1', '169.254.3.4', '192.0.2.7'], '192.0.2.7'],
        [['fe80::1%en0', '2001:db8::1', '169.254.3.4'], '169.254.3.4'],
        [['fe80::1%en0', '2001:db8::1'], '2001:db8::1'],
        [['fe80::1%en0'], 'fe80::1%en0'],
    ])('at %j are dialled at %s', async (addresses, host) => {
        const { events, handlers } = await launchDiscovery();

        events.emit('found', { ...SERVICE, addresses });

        expect(handlers.onFound).toHaveBeenCalledWith({ ...SENDER, host });
    });

    test.each([
        ['no address yet', { addresses: [] }],
        ['an empty TXT record', { attributes: {} }],
        ['an unknown role', { attributes: { ...ATTRIBUTES, role: 'printer' } }],
        ['a count that is not a number', { attributes: { ...ATTRIBUTES, stems: '' } }],
    ])('with %s are not listed', async (_name, fields) => {
        const { events, handlers } = await launchDiscovery();

        events.emit('found', { ...SERVICE, ...fields });

        expect(handlers.onFound).not.toHaveBeenCalled();
    });
});

describe('a failed browse', () => {
    test('loses its senders', async () => {
        const { events, handlers } = await launchDiscovery();

        events.emit('found', SERVICE);
        events.emit('failed', { isDenied: false });

        expect(handlers.onLost.mock.calls).toEqual([[SENDER]]);
    });

    test('is started again', async () => {
        const { events, native } = await launchDiscovery();

        events.emit('failed', { isDenied: false });
        await jest.runAllTimersAsync();

        expect(native.start).toHaveBeenCalledTimes(2);
    });

    test('is not started again after stop', async () => {
        const { events, native, stop } = await launchDiscovery();

        events.emit('failed', { isDenied: false });
        stop();
        await jest.runAllTimersAsync();

        expect(native.start).toHaveBeenCalledTimes(1);
    });
});

describe('permission on iOS', () => {
    test('stays denied while each retry is denied', async () => {
        const { events, native, handlers } = await launchDiscovery();
        native.start.mockImplementation(() => setTimeout(() => events.emit('failed', { isDenied: true }), 50));

        events.emit('failed', { isDenied: true });
        await jest.advanceTimersByTimeAsync(20_000);

        expect(handlers.onPermissionChange.mock.calls).toEqual([[false]]);
    });

    test('is granted when a retry is not denied, even with no sender', async () => {
        const { events, handlers } = await launchDiscovery();

        events.emit('failed', { isDenied: true });
        await jest.runAllTimersAsync();

        expect(handlers.onPermissionChange.mock.calls).toEqual([[false], [true]]);
    });
});

describe('permission on Android', () => {
    test('is not requested before Android 17', async () => {
        const { permissions } = await launchDiscovery({ OS: 'android', Version: 36 });

        expect(permissions.request).not.toHaveBeenCalled();
    });

    test('prevents the browse when refused', async () => {
        const { native, handlers } = await launchDiscovery(ANDROID_17, false);

        expect(native.start).not.toHaveBeenCalled();
        expect(handlers.onPermissionChange.mock.calls).toEqual([[false]]);
    });

    test('is requested once, although the dialog restarts discovery', async () => {
        const { permissions, start, stop } = await launchDiscovery(ANDROID_17, false);

        stop();
        start();
        await jest.advanceTimersByTimeAsync(20_000);

        expect(permissions.request).toHaveBeenCalledTimes(1);
    });

    test('starts the browse once granted in the settings', async () => {
        const { native, permissions, handlers } = await launchDiscovery(ANDROID_17, false);

        permissions.check.mockResolvedValue(true);
        await jest.runAllTimersAsync();

        expect(native.start).toHaveBeenCalledTimes(1);
        expect(handlers.onPermissionChange).toHaveBeenLastCalledWith(true);
    });
});
