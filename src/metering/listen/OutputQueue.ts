import { MAX_SPEED_DEVIATION } from '@/dsp/kernels/listen/constants';
import { clamp } from '@/utility/clamp';
import type { DownmixPlayer } from './DownmixPlayer';

/** Long enough for Wi-Fi jitter, a host's largest buffer and a busy JavaScript thread. */
const TARGET_QUEUE_SECONDS = 0.12;
/** Past this, drift correction would take minutes to bring the delay back. The player's ring holds 0.5 s. */
const MAX_QUEUE_SECONDS = 0.35;
const QUEUE_SMOOTHING_SECONDS = 1;
/** Time constant with which an error in the queue's length is corrected. */
const CORRECTION_SECONDS = 10;

/** An open output, and the feedback that keeps its queue at a steady length. */
export class OutputQueue {
    /** The queue's length after the latest write. */
    queuedSeconds = 0;
    private smoothedSeconds = TARGET_QUEUE_SECONDS;

    constructor(private readonly player: DownmixPlayer, readonly sampleRate: number) {
        player.start(sampleRate);
    }

    /** The speed at which to play the stream: above 1 while the queue is too long. */
    get speed(): number {
        return 1 + clamp((this.smoothedSeconds - TARGET_QUEUE_SECONDS) / CORRECTION_SECONDS, -MAX_SPEED_DEVIATION, MAX_SPEED_DEVIATION);
    }

    get isOverfull(): boolean {
        return this.queuedSeconds > MAX_QUEUE_SECONDS;
    }

    write(samples: Int16Array): void {
        this.queuedSeconds = this.player.write(samples) / this.sampleRate;
        const writtenSeconds = samples.length / 2 / this.sampleRate;
        this.smoothedSeconds += (this.queuedSeconds - this.smoothedSeconds) * writtenSeconds / QUEUE_SMOOTHING_SECONDS;
    }

    /** Pads the queue with silence to its target length. Returns false if it is longer than that. */
    prime(): boolean {
        // An empty write measures the queue.
        this.write(new Int16Array(0));
        const missingFrameCount = Math.round((TARGET_QUEUE_SECONDS - this.queuedSeconds) * this.sampleRate);
        if (missingFrameCount < 0) {
            return false;
        }
        this.write(new Int16Array(2 * missingFrameCount));
        this.smoothedSeconds = TARGET_QUEUE_SECONDS;
        return true;
    }

    close(): void {
        this.player.stop();
    }
}
