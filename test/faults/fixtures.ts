import { setTimeout } from 'node:timers/promises';
import { MeterEngine } from '@/metering/MeterEngine';
import type { AudioFrame, SourceState } from '@/stream/AudioSource';
import { SenderClient } from '@/stream/SenderClient';
import type { SenderAddress } from '@/stream/socket';
import { startStandIn, type StandInOptions } from '../stand-in';
import { registerCleanUp } from '../support/cleanUp';
import { kernels } from '../support/kernels';
import { openNodeSocket } from '../support/nodeSocket';
import { createNoise } from '../support/signals';
import { waitUntil } from '../support/waitUntil';

const TIMER_STEP_MS = 100;

const noise = createNoise(1, -10);

/** Noise whose level keeps changing, so that any lost or repeated stretch changes the figures. */
const VARYING_SIGNALS = { master: { L: (seconds: number) => noise(seconds) * (0.55 - 0.45 * Math.cos(seconds)) } };

/** The sockets stay real, but the client's and the sender's timers run only in `advanceTimers`. */
export function installManualTimers() {
    beforeEach(() => {
        jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
        registerCleanUp(() => jest.useRealTimers());
    });
}

/** Runs the timers in small steps, and lets the sockets work in between. */
export async function advanceTimers(durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIMER_STEP_MS) {
        jest.advanceTimersByTime(TIMER_STEP_MS);
        await setTimeout(1);
    }
}

export function advanceTimersUntil(isDone: () => boolean) {
    return waitUntil(async () => isDone() || await advanceTimers(TIMER_STEP_MS));
}

/** A stereo stand-in that produces audio only in `advance`. It is closed when the test ends. */
export async function startSender(options: StandInOptions = {}) {
    const standIn = await startStandIn({ format: 'stereo', signals: VARYING_SIGNALS, speed: 0, ...options });
    registerCleanUp(() => standIn.close());
    return standIn;
}

/** The app's audio path, from a real socket to the engine. It is stopped when the test ends. */
export class Tablet {
    readonly client: SenderClient;
    readonly engine = new MeterEngine(kernels);
    readonly frames: AudioFrame[] = [];
    state: SourceState = { status: 'stopped' };
    lostSampleCount = 0;

    constructor(address: SenderAddress, id = 'tablet') {
        this.client = new SenderClient({ kernels, openSocket: openNodeSocket, address, receiver: { id, name: id } });
        this.client.onState((state) => {
            this.state = state;
        });
        this.client.onFrame((frame) => {
            this.frames.push(frame);
            this.lostSampleCount += frame.lostSampleCount;
            this.engine.processFrame(frame);
        });
        this.client.start();
        registerCleanUp(() => {
            this.client.stop();
            this.engine.release();
        });
    }

    getFigures(sourceId = 'master') {
        return this.engine.loudness.getReading(sourceId).figures;
    }

    waitForStatus(status: SourceState['status']) {
        return waitUntil(() => this.state.status === status);
    }

    waitForPosition(position: number) {
        return waitUntil(() => this.engine.position === position);
    }
}

export async function connectTablet(address: SenderAddress, id?: string) {
    const tablet = new Tablet(address, id);
    await waitUntil(() => tablet.state.status === 'live' && tablet.state.session);
    return tablet;
}
