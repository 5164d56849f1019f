import { channelFlags, pcm } from '../frame';
import { CHANNEL_CLIPPED, CHANNEL_SILENT, MAX_SOURCE_CHANNELS, PCM_STRIDE } from '../limits';

const FOLD_DOWN_CHANNEL_COUNT: i32 = 6;

/** The latest mix, laid out like `pcm` and `channelFlags`. */
export const foldDownPcm: Float32Array = new Float32Array(FOLD_DOWN_CHANNEL_COUNT * PCM_STRIDE);
export const foldDownFlags: Uint8Array = new Uint8Array(FOLD_DOWN_CHANNEL_COUNT);

/** Adds each channel of a source to one channel of a 5.1 mix. */
export class FoldDownMixer {
    inputCount: i32 = 0;
    private targetChannels: Uint8Array = new Uint8Array(MAX_SOURCE_CHANNELS);

    addInput(targetChannel: i32): void {
        this.targetChannels[this.inputCount] = targetChannel;
        this.inputCount++;
    }

    /** Mixes `sampleCount` samples from `offset` of `pcm` to the start of `foldDownPcm`. */
    mix(firstChannel: i32, offset: i32, sampleCount: i32): void {
        for (let target: i32 = 0; target < FOLD_DOWN_CHANNEL_COUNT; target++) {
            foldDownPcm.fill(0, target * PCM_STRIDE, target * PCM_STRIDE + sampleCount);
            foldDownFlags[target] = CHANNEL_SILENT;
        }
        for (let input: i32 = 0; input < this.inputCount; input++) {
            const inputFlags: i32 = channelFlags[firstChannel + input];
            if ((inputFlags & CHANNEL_SILENT) !== 0) {
                continue;
            }
            const target: i32 = this.targetChannels[input];
            const targetFlags: i32 = foldDownFlags[target];
            foldDownFlags[target] = (targetFlags | inputFlags) & CHANNEL_CLIPPED;
            const inputStart: i32 = (firstChannel + input) * PCM_STRIDE + offset;
            const targetStart: i32 = target * PCM_STRIDE;
            for (let index: i32 = 0; index < sampleCount; index++) {
                const mixed: f64 = foldDownPcm[targetStart + index];
                const sample: f64 = pcm[inputStart + index];
                foldDownPcm[targetStart + index] = (mixed + sample) as f32;
            }
        }
    }
}
