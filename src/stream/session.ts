import type { Format, Speaker } from './formats';

export type Role = 'master' | 'stem';

/** The master bus or one stem. */
export interface Source {
    /** Stable across reconnections and host restarts, and unique in its session. */
    id: string;
    label: string;
    role: Role;
    format: Format;
    /** The speaker of each channel, in stream order. */
    speakers: readonly Speaker[];
    /** Index in `pcm` of the source's first channel; the others follow it. */
    firstChannel: number;
    /** The host track's colour as `#rrggbb`, or null. */
    colour: string | null;
    /** Empty when the source is in no group. */
    group: string;
}

export interface FrameRate {
    numerator: number;
    denominator: number;
    dropFrame: boolean;
}

/** What a sender publishes. Immutable: a change is a new object. */
export interface Session {
    senderId: string;
    senderName: string;
    sampleRate: number;
    frameRate: FrameRate;
    /** Samples to add to a session position to get its timecode. */
    startOffset: number;
    /** Never empty. The first is the master, or the only source of a stem-role sender. */
    sources: readonly Source[];
}
