import type { DownmixPlayer } from '@/metering/listen/DownmixPlayer';
import { Emitter } from '@/utility/Emitter';

const RING_SECONDS = 0.5;
const INT16_SCALE = 32768;

function createStereoBuffer(samples: Int16Array, frameCount: number, sampleRate: number): AudioBuffer {
    const buffer = new AudioBuffer({ numberOfChannels: 2, length: frameCount, sampleRate });
    const left = buffer.getChannelData(0);
    const right = buffer.getChannelData(1);
    for (let frame = 0; frame < frameCount; frame++) {
        left[frame] = samples[2 * frame] / INT16_SCALE;
        right[frame] = samples[2 * frame + 1] / INT16_SCALE;
    }
    return buffer;
}

/** Stands in for the tablet's audio output. Each write is scheduled to start on the frame after the previous one ends. */
export function createWebAudioPlayer(): DownmixPlayer {
    const interruptions = new Emitter<void>();
    let context: AudioContext | null = null;
    /** The end of the queue, in frames of the context's clock. */
    let endFrame = 0;

    const stop = (): void => {
        context?.close();
        context = null;
    };
    const handleStateChange = ({ target }: Event): void => {
        if (target === context && context?.state !== 'running') {
            stop();
            interruptions.emit();
        }
    };

    // When a page loads with Listen already on, the browser keeps its audio suspended until the first click.
    document.addEventListener('click', () => context?.resume(), { capture: true });

    return {
        start(sampleRate: number): void {
            stop();
            context = new AudioContext({ sampleRate });
            context.addEventListener('statechange', handleStateChange);
            endFrame = 0;
        },
        write(samples: Int16Array): number {
            if (!context) {
                return 0;
            }
            const { sampleRate } = context;
            const currentFrame = Math.round(context.currentTime * sampleRate);
            endFrame = Math.max(endFrame, currentFrame);
            const frameCount = Math.min(samples.length / 2, currentFrame + Math.floor(RING_SECONDS * sampleRate) - endFrame);
            if (frameCount > 0) {
                const source = new AudioBufferSourceNode(context, { buffer: createStereoBuffer(samples, frameCount, sampleRate) });
                source.connect(context.destination);
                source.start(endFrame / sampleRate);
                endFrame += frameCount;
            }
            return endFrame - currentFrame;
        },
        stop,
        onInterrupted: (listener) => interruptions.subscribe(listener),
    };
}
