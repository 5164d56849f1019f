// Runs on Hermes: launches the store, plays the demo, hands over to a sender, relaunches, and logs what it saw as JSON.
import { interpretedKernels as kernels } from '@/dsp/interpretedKernels';
import { ListenEngine } from '@/metering/listen/ListenEngine';
import { createConnectionManager } from '@/store/connection/createConnectionManager';
import { saveBoardAs } from '@/store/layouts/actions';
import { launchStore, MemoryStorage } from '../../support/appStore';
import { startEveryModule } from '../../support/everyModule';

/** Base64 chunks of a sender's stream. */
declare const HERMES_INPUT: { handshake: string[]; audio: string[] };

const SENDER = { id: 'test', serviceName: 'Test', host: '192.0.2.7', port: 17700, role: 'master', stemCount: 0, receiverCount: 0 };

/** MemoryStorage measures its values with Node's Buffer. */
class PortableStorage extends MemoryStorage {
    async getMany(keys) {
        return Object.fromEntries(keys.map((key) => [key, this.entries.get(key) ?? null]));
    }
}

async function runSession() {
    const storage = new PortableStorage();
    const store = await launchStore(storage);
    let discoveryHandlers;
    let socketHandlers;
    const manager = createConnectionManager({
        kernels,
        deviceName: 'Hermes',
        createReceiverId: () => 'receiver',
        startDiscovery(handlers) {
            discoveryHandlers = handlers;
            return () => {};
        },
        openSocket(_address, handlers) {
            socketHandlers = handlers;
            return { write() {}, close() {} };
        },
    }, store);

    manager.resume();
    manager.startDemo();
    const demoFrame = await new Promise((resolve) => manager.onFrame(resolve));

    discoveryHandlers.onFound(SENDER);
    socketHandlers.onConnect();
    HERMES_INPUT.handshake.forEach((chunk) => socketHandlers.onData(chunk));

    const drawnModules = new Set();
    startEveryModule(manager.engine, (type) => drawnModules.add(type));
    let listenPeak = 0;
    const listen = new ListenEngine(kernels, {
        start() {},
        stop() {},
        write(samples) {
            listenPeak = samples.reduce((peak, sample) => Math.max(peak, sample), listenPeak);
            return 4800;
        },
    });
    listen.setOptions({ isOn: true, gainDb: 0, sourceId: null });
    manager.onFrame((frame) => listen.processFrame(frame));
    for (const chunk of HERMES_INPUT.audio) {
        socketHandlers.onData(chunk);
        manager.deliverReadings();
    }
    listen.stop();
    manager.suspend();

    store.dispatch(saveBoardAs('Régie 🎬'));
    await store.flush();
    const relaunchedStore = await launchStore(storage);
    return {
        demoFormat: demoFrame.session.sources[0].format,
        liveLabel: manager.engine.session.sources[0].label,
        figures: manager.engine.loudness.getReading('master').figures,
        drawnModules: [...drawnModules],
        listenPeak,
        layoutNames: relaunchedStore.getState().layouts.map(({ name }) => name),
    };
}

// Hermes ignores a rejected promise, but fails on an error thrown from a timer.
runSession().then((result) => console.log(JSON.stringify(result)), (error) => setTimeout(() => {
    throw error;
}));
