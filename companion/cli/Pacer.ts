import { setImmediate, setTimeout } from 'node:timers/promises';

/** The most time that is made up in a burst after the process or its input was held up. */
const MAX_CATCH_UP_MS = 2000;

/** Holds a producer to real time, without accumulating the timers' lateness. */
export class Pacer {
    private dueTimeMs = performance.now();

    constructor(private readonly speed = 1) {}

    /** Resolves when `seconds` more of audio have played. Always yields to the event loop. */
    async waitForPlayback(seconds: number): Promise<void> {
        const nowMs = performance.now();
        this.dueTimeMs = Math.max(this.dueTimeMs, nowMs - MAX_CATCH_UP_MS) + 1000 * seconds / this.speed;
        await (this.dueTimeMs > nowMs ? setTimeout(this.dueTimeMs - nowMs) : setImmediate());
    }
}
