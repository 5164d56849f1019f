import type { Unsubscribe } from '@/utility/Emitter';

/** The tablet's audio output: a ring of half a second that plays silence on underrun and drops what does not fit. */
export interface DownmixPlayer {
    /** Opens the output with an empty ring. `sampleRate` is 44100 to 192000. */
    start(sampleRate: number): void;
    /** Copies interleaved 16-bit stereo into the ring. Returns the stereo frames queued after the write. */
    write(samples: Int16Array): number;
    stop(): void;
    /** The system stopped the output (a call, lost audio focus, unplugged headphones). It stays stopped until `start`. */
    onInterrupted(listener: () => void): Unsubscribe;
}
