import type { Unsubscribe } from '@/utility/Emitter';
import type { Session } from './session';

/**
 * One block of audio for every source of a session. The samples are in the kernels' `pcm` and `channelFlags`,
 * and are valid only until the listener returns.
 */
export interface AudioFrame {
    session: Session;
    /** Session position of the first sample. Negative in pre-roll; constant while the transport is stopped. */
    position: number;
    /** Samples per channel, 1 to MAX_FRAME_SAMPLES. */
    sampleCount: number;
    isPlaying: boolean;
    /** Samples per channel that were lost immediately before this frame. */
    lostSampleCount: number;
}

export type SourceState =
    | { status: 'stopped' }
    /** Dialling a sender that has not accepted since `start`. `hasFailed` is set once an attempt has failed. */
    | { status: 'connecting'; hasFailed: boolean }
    /** Someone at the desk has yet to allow this tablet. */
    | { status: 'waiting' }
    | { status: 'full' }
    /**
     * `session` is null until the sender has described one. `isIdle`: heartbeats arrive but the host processes no audio.
     * `isBehind`: audio is queued at the sender, so the meters are late.
     */
    | { status: 'live'; session: Session | null; isIdle: boolean; isBehind: boolean }
    /** The connection was live and is being retried every 2 s. */
    | { status: 'lost' }
    /** The peer is not a sender that this version can read. Not retried. */
    | { status: 'incompatible'; reason: string };

export interface AudioSource {
    /** Does nothing while the source is running. */
    start(): void;
    stop(): void;
    onFrame(listener: (frame: AudioFrame) => void): Unsubscribe;
    onState(listener: (state: SourceState) => void): Unsubscribe;
}
