import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;

/** Polls `isDone` in real time, also under Jest's fake timers. */
export async function waitUntil(isDone: () => unknown, timeoutMs = 40000) {
    for (let elapsedMs = 0; !await isDone(); elapsedMs += POLL_INTERVAL_MS) {
        if (elapsedMs >= timeoutMs) {
            throw new Error(`Timed out after ${timeoutMs} ms waiting for ${isDone}`);
        }
        await setTimeout(POLL_INTERVAL_MS);
    }
}
