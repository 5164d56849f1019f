import type { Kernels } from '@/dsp/kernelInterface';
import { CHANNEL_SILENT, PCM_STRIDE } from '@/dsp/kernels/limits';
import { countChannels } from '@/stream/session';
import type { MeterEngine } from '../MeterEngine';

const FRAME_MS = 10;
const FRAMES_PER_TICK = 5;

/**
 * Some hosts process no audio while stopped. The meters would then hold their last reading as if it were current,
 * so this feeds them silence with the transport stopped.
 */
export class IdleSilence {
    private timer: ReturnType<typeof setInterval> | undefined;

    constructor(private readonly kernels: Kernels, private readonly engine: MeterEngine) {}

    setRunning(isRunning: boolean): void {
        clearInterval(this.timer);
        this.timer = isRunning ? setInterval(() => this.feedSilence(), FRAME_MS * FRAMES_PER_TICK) : undefined;
    }

    private feedSilence(): void {
        const { session, position } = this.engine;
        if (!session) {
            return;
        }
        const sampleCount = Math.round(session.sampleRate * FRAME_MS / 1000);
        const channelCount = countChannels(session.sources);
        this.kernels.channelFlags.fill(CHANNEL_SILENT);
        for (let channel = 0; channel < channelCount; channel++) {
            this.kernels.pcm.fill(0, channel * PCM_STRIDE, channel * PCM_STRIDE + sampleCount);
        }
        for (let index = 0; index < FRAMES_PER_TICK; index++) {
            this.engine.processFrame({ session, position, sampleCount, isPlaying: false, lostSampleCount: 0 });
        }
    }
}
