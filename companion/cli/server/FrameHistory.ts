import type { Session } from '@/stream/session';

const HISTORY_SECONDS = 10;
const MAX_HISTORY_BYTES = 256 * 1024 * 1024;

interface StoredFrame {
    session: Session;
    sequence: number;
    sampleCount: number;
    /** The encoded message, shared by every receiver. */
    message: Uint8Array;
}

/** The most recent frames of a stream, which each receiver reads at its own pace. */
export class FrameHistory {
    /** The sequence of the next frame to be added. */
    endSequence = 0;

    private readonly frames: StoredFrame[] = [];
    private byteCount = 0;

    addFrame(frame: StoredFrame): void {
        this.frames.push(frame);
        this.byteCount += frame.message.length;
        this.endSequence = frame.sequence + frame.sampleCount;

        const oldestSequence = this.endSequence - HISTORY_SECONDS * frame.session.sampleRate;
        while (this.frames[0].sequence < oldestSequence || this.byteCount > MAX_HISTORY_BYTES) {
            this.byteCount -= this.frames[0].message.length;
            this.frames.shift();
        }
    }

    /** Returns the oldest frame that starts at or after `sequence`. The search is from the end, where cursors usually are. */
    findFrame(sequence: number): StoredFrame | undefined {
        return this.frames[this.frames.findLastIndex((frame) => frame.sequence < sequence) + 1];
    }
}
