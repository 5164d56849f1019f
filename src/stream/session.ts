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

export const DEFAULT_FRAME_RATE: FrameRate = { numerator: 24, denominator: 1, dropFrame: false };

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

/** Gives each source the channels that follow those of the source before it. */
export function assignChannels(sources: Array<Omit<Source, 'firstChannel'>>): Source[] {
    let channelCount = 0;
    return sources.map((source) => {
        channelCount += source.speakers.length;
        return { ...source, firstChannel: channelCount - source.speakers.length };
    });
}

export function countChannels(sources: Session['sources']): number {
    const lastSource = sources[sources.length - 1];
    return lastSource.firstChannel + lastSource.speakers.length;
}
