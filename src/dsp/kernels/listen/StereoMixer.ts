import { channelFlags, pcm } from '../frame';
import { CHANNEL_SILENT, MAX_FRAME_SAMPLES, PCM_STRIDE } from '../limits';

/** The result of the latest `StereoMixer.mix`. */
export const mixedLeft = new Float64Array(MAX_FRAME_SAMPLES);
export const mixedRight = new Float64Array(MAX_FRAME_SAMPLES);

function addChannel(target: Float64Array, start: i32, sampleCount: i32, gain: f64): void {
    if (gain === 0) {
        return;
    }
    for (let index: i32 = 0; index < sampleCount; index++) {
        target[index] += gain * pcm[start + index];
    }
}

/** Mixes consecutive channels of `pcm` to stereo. */
export class StereoMixer {
    private leftGains: Float64Array;
    private rightGains: Float64Array;
    private channelCount: i32 = 0;

    constructor(maxChannelCount: i32) {
        this.leftGains = new Float64Array(maxChannelCount);
        this.rightGains = new Float64Array(maxChannelCount);
    }

    removeChannels(): void {
        this.channelCount = 0;
    }

    appendChannel(leftGain: f64, rightGain: f64): void {
        this.leftGains[this.channelCount] = leftGain;
        this.rightGains[this.channelCount] = rightGain;
        this.channelCount++;
    }

    mix(firstChannel: i32, offset: i32, sampleCount: i32): void {
        mixedLeft.fill(0, 0, sampleCount);
        mixedRight.fill(0, 0, sampleCount);
        for (let index: i32 = 0; index < this.channelCount; index++) {
            const channel: i32 = firstChannel + index;
            if ((channelFlags[channel] & CHANNEL_SILENT) === 0) {
                addChannel(mixedLeft, channel * PCM_STRIDE + offset, sampleCount, this.leftGains[index]);
                addChannel(mixedRight, channel * PCM_STRIDE + offset, sampleCount, this.rightGains[index]);
            }
        }
    }
}
