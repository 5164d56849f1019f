import { MAX_SPEED_DEVIATION } from '@/dsp/kernels/listen/constants';
import { clamp } from '@/utility/clamp';
import type { DownmixPlayer } from './DownmixPlayer';

/** Long enough for Wi-Fi jitter, a host's largest buffer and a busy JavaScript thread. */
const TARGET_QUEUE_S = 0.12;
/** Past this, drift correction would take minutes to bring the delay back. The player's ring holds 0.5 s. */
const MAX_QUEUE_S = 0.35;
const QUEUE_SMOOTHING_S = 1;
/** Time constant with which an error in the queue's length is corrected. */
const CORRECTION_S = 10;

/** An open output, and the feedback that keeps its queue at a steady length. */
export class OutputQueue {
    /** The queue's length after the latest write. */
    queuedS = 0;
    private smoothedS = TARGET_QUEUE_S;

    constructor(private readonly player: DownmixPlayer, readonly sampleRate: number) {
        player.start(sampleRate);
    }

    /** The speed at which to play the stream: above 1 while the queue is too long. */
    get speed(): number {
        return 1 + clamp((this.smoothedS - TARGET_QUEUE_S) / CORRECTION_S, -MAX_SPEED_DEVIATION, MAX_SPEED_DEVIATION);
    }

    get isOverfull(): boolean {
        return this.queuedS > MAX_QUEUE_S;
    }

    write(samples: Int16Array): void {
        this.queuedS = this.player.write(samples) / this.sampleRate;
        const writtenS = samples.length / 2 / this.sampleRate;
        this.smoothedS += (this.queuedS - this.smoothedS) * writtenS / QUEUE_SMOOTHING_S;
    }

    /** Pads the queue with silence to its target length. Returns false if it is longer than that. */
    prime(): boolean {
        // An empty write measures the queue.
        this.write(new Int16Array(0));
        const missingFrameCount = Math.round((TARGET_QUEUE_S - this.queuedS) * this.sampleRate);
        if (missingFrameCount < 0) {
            return false;
        }
        this.write(new Int16Array(2 * missingFrameCount));
        this.smoothedS = TARGET_QUEUE_S;
        return true;
    }

    close(): void {
        this.player.stop();
    }
}
