import type { Session } from '@/stream/session';
import { encodeSession } from '../wire/encoder';
import type { FrameHistory } from './FrameHistory';
import type { ReceiverConnection } from './ReceiverConnection';

/** An accepted receiver and its cursor into the history. */
export class Seat {
    private sentSession: Session | null = null;
    /** The connection's `sentByteCount` at the end of the latest frame. */
    private audioEndByteCount = 0;

    constructor(readonly connection: ReceiverConnection, private readonly history: FrameHistory, private cursor: number) {}

    get unsentSampleCount(): number {
        return this.history.endSequence - this.cursor;
    }

    get hasAcknowledgedAllAudio(): boolean {
        return this.unsentSampleCount === 0 && this.connection.acknowledgedByteCount >= this.audioEndByteCount;
    }

    /** Sends frames until the receiver has caught up or its connection has too much in flight. */
    sendPending(currentSession: Session): void {
        while (this.connection.canSendAudio) {
            const frame = this.history.findFrame(this.cursor);
            this.sendSession(frame?.session ?? currentSession);
            if (!frame) {
                return;
            }
            this.connection.sendBytes(frame.message);
            this.cursor = frame.sequence + frame.sampleCount;
            this.audioEndByteCount = this.connection.sentByteCount;
        }
    }

    private sendSession(session: Session): void {
        if (session !== this.sentSession) {
            this.sentSession = session;
            this.connection.sendBytes(encodeSession(session));
        }
    }
}
