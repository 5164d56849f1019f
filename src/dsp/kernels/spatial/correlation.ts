import { channelFlags, pcm } from '../frame';
import { CHANNEL_SILENT, MAX_CHANNELS, MAX_FRAME_SAMPLES, MAX_SOURCES, PCM_STRIDE } from '../limits';
import { mixedLeft, mixedRight, StereoMixer } from '../listen/StereoMixer';
import { SUM_LEFT, SUM_LEFT_SQUARED, SUM_PRODUCT, SUM_RIGHT, SUM_RIGHT_SQUARED, SUM_STRIDE } from './constants';

/** One for each source of a session, and one more for a module's input. */
const MAX_PAIR_COUNT: i32 = MAX_SOURCES + 1;

/** For `sumChannelPairs`: the left and right channel of each pair, counted from the source's first. */
export const channelPairsInput: Int32Array = new Int32Array(MAX_PAIR_COUNT * 2);
/** For `sumDownmixPair`: the left and right gain of each channel of `pcm`. */
export const downmixPairGainsInput: Float64Array = new Float64Array(MAX_CHANNELS * 2);
/** SUM_STRIDE sums for each pair. */
export const correlationSumsOutput: Float64Array = new Float64Array(MAX_PAIR_COUNT * SUM_STRIDE);

const mixer = new StereoMixer(MAX_CHANNELS);
/** The mixer's left output, then its right. */
const downmix: Float32Array = new Float32Array(MAX_FRAME_SAMPLES * 2);

function writeSums(pair: i32, samples: Float32Array, leftStart: i32, rightStart: i32, sampleCount: i32): void {
    let leftSquared: f64 = 0;
    let rightSquared: f64 = 0;
    let product: f64 = 0;
    let leftSum: f64 = 0;
    let rightSum: f64 = 0;
    for (let index: i32 = 0; index < sampleCount; index++) {
        const left: f64 = samples[leftStart + index];
        const right: f64 = samples[rightStart + index];
        leftSquared += left * left;
        rightSquared += right * right;
        product += left * right;
        leftSum += left;
        rightSum += right;
    }
    correlationSumsOutput[pair * SUM_STRIDE + SUM_LEFT_SQUARED] = leftSquared;
    correlationSumsOutput[pair * SUM_STRIDE + SUM_RIGHT_SQUARED] = rightSquared;
    correlationSumsOutput[pair * SUM_STRIDE + SUM_PRODUCT] = product;
    correlationSumsOutput[pair * SUM_STRIDE + SUM_LEFT] = leftSum;
    correlationSumsOutput[pair * SUM_STRIDE + SUM_RIGHT] = rightSum;
}

function isChannelSilent(channel: i32): boolean {
    return (channelFlags[channel] & CHANNEL_SILENT) !== 0;
}

/** Writes the sums of the first `pairCount` pairs of `channelPairsInput`. */
export function sumChannelPairs(pairCount: i32, firstChannel: i32, offset: i32, sampleCount: i32): void {
    for (let pair: i32 = 0; pair < pairCount; pair++) {
        const leftChannel: i32 = firstChannel + channelPairsInput[pair * 2];
        const rightChannel: i32 = firstChannel + channelPairsInput[pair * 2 + 1];
        const summedCount: i32 = isChannelSilent(leftChannel) && isChannelSilent(rightChannel) ? 0 : sampleCount;
        writeSums(pair, pcm, leftChannel * PCM_STRIDE + offset, rightChannel * PCM_STRIDE + offset, summedCount);
    }
}

/** Mixes the first `channelCount` channels of `pcm` to stereo, and writes the result's sums as those of `pair`. */
export function sumDownmixPair(pair: i32, channelCount: i32, offset: i32, sampleCount: i32): void {
    mixer.removeChannels();
    for (let channel: i32 = 0; channel < channelCount; channel++) {
        mixer.appendChannel(downmixPairGainsInput[channel * 2], downmixPairGainsInput[channel * 2 + 1]);
    }
    mixer.mix(0, offset, sampleCount);
    for (let index: i32 = 0; index < sampleCount; index++) {
        downmix[index] = mixedLeft[index];
        downmix[MAX_FRAME_SAMPLES + index] = mixedRight[index];
    }
    writeSums(pair, downmix, 0, MAX_FRAME_SAMPLES, sampleCount);
}
