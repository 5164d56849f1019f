import type { Format } from '@/stream/formats';
import type { Session } from '@/stream/session';
import { createSession } from '../support/sessions';

export interface SessionOptions extends Partial<Pick<Session, 'sampleRate' | 'frameRate' | 'startOffset'>> {
    name?: string;
    /** A master and this many stems, all in `format`, with the ids `master`, `stem-1`, `stem-2` and so on. */
    stemCount?: number;
    format?: Format;
    /** Replaces `stemCount` and `format`. */
    sources?: Parameters<typeof createSession>[0];
}

const LABELS = ['Master', 'Dialogue', 'Music', 'Effects', 'Ambience', 'Foley', 'Crowd'];

/** The timecode starts at 01:00:00:00 unless `startOffset` is given. */
export function createStandInSession(senderId: string, options: SessionOptions): Session {
    const { name = 'Stand-in', stemCount = 0, format = '7.1.4', sampleRate = 48000, startOffset = 3600 * sampleRate, frameRate } = options;
    const sources = options.sources
        ?? Array.from({ length: 1 + stemCount }, (_, index) => ({ format, label: LABELS[index] ?? `Stem ${index}` }));
    return createSession(sources, { senderId, senderName: name, sampleRate, startOffset, ...(frameRate && { frameRate }) });
}
