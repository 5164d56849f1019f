import type { Kernels } from '@/dsp/kernelInterface';
import { CHANNEL_SILENT, PCM_STRIDE } from '@/dsp/kernels/limits';
import { countChannels, type Session } from '@/stream/session';
import type { OutgoingFrame } from '../wire/encoder';
import type { Track } from './tracks';

const FRAME_SECONDS = 0.01;

/** Reads tracks into the kernels' `pcm`, a frame at a time, from the earliest start to the latest end. It has no clock. */
export class Player {
    readonly startPosition: number;
    position: number;
    private readonly frameSampleCount: number;

    constructor(private readonly kernels: Kernels, readonly session: Session, private readonly tracks: Track[]) {
        this.startPosition = Math.min(...tracks.map((track) => track.startPosition));
        this.position = this.startPosition;
        this.frameSampleCount = Math.round(FRAME_SECONDS * session.sampleRate);
    }

    /** Infinity while a pipe of unknown length is open. */
    get endPosition(): number {
        return Math.max(...this.tracks.map(({ startPosition, input }) => startPosition + input.sampleCount));
    }

    /** Yields each frame of one pass. A track is silent before its start and after its end. */
    async* readFrames(): AsyncGenerator<OutgoingFrame> {
        this.position = this.startPosition;
        while (this.position < this.endPosition) {
            await this.readTracks();
            const sampleCount = Math.min(this.frameSampleCount, this.endPosition - this.position);
            if (sampleCount > 0) {
                yield { session: this.session, position: this.position, sampleCount, isPlaying: true };
                this.position += sampleCount;
            }
        }
    }

    /** Yields `seconds` of silence with the transport stopped. */
    * readStoppedFrames(seconds: number): Generator<OutgoingFrame> {
        for (let frameCount = 0; frameCount < seconds / FRAME_SECONDS; frameCount++) {
            this.kernels.channelFlags.fill(CHANNEL_SILENT);
            yield { session: this.session, position: this.position, sampleCount: this.frameSampleCount, isPlaying: false };
        }
    }

    private async readTracks(): Promise<void> {
        const { pcm, channelFlags } = this.kernels;
        pcm.fill(0, 0, countChannels(this.session.sources) * PCM_STRIDE);
        channelFlags.fill(0);
        for (const { input, source, startPosition } of this.tracks) {
            const leadCount = Math.max(0, startPosition - this.position);
            const output = pcm.subarray(source.firstChannel * PCM_STRIDE + leadCount);
            await input.readSamples(this.position + leadCount - startPosition, this.frameSampleCount - leadCount, output);
        }
    }
}
