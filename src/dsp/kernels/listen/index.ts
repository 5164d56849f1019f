import { MAX_ENGINES } from '../limits';
import { HandlePool } from '../pool';
import { ListenChain } from './ListenChain';

export { listenOutput } from './ListenChain';

const chainPool = new HandlePool(MAX_ENGINES);
const chains: ListenChain[] = [];
for (let handle: i32 = 0; handle < MAX_ENGINES; handle++) {
    chains.push(new ListenChain());
}

export function acquireListen(): i32 {
    return chainPool.acquire();
}

export function releaseListen(handle: i32): void {
    chainPool.release(handle);
}

/** Starts a segment, which fades in. Every channel of the session must then be appended, in stream order. */
export function resetListen(handle: i32, sampleRate: f64): void {
    chains[handle].reset(sampleRate);
}

export function appendListenChannel(handle: i32, leftGain: f64, rightGain: f64): void {
    chains[handle].mixer.appendChannel(leftGain, rightGain);
}

/** Renders the current frame to `listenOutput`, and returns the stereo frames written. `speed` is within MAX_SPEED_DEVIATION of 1. */
export function processListen(handle: i32, sampleCount: i32, gain: f64, speed: f64): i32 {
    return chains[handle].process(sampleCount, gain, speed);
}

/** Ends a segment: writes its faded tail to `listenOutput`, and returns the stereo frames written. */
export function fadeOutListen(handle: i32): i32 {
    return chains[handle].fadeOut();
}
