import { channelFlags, pcm } from '../frame';
import { MAX_ENGINES, MAX_SOURCES } from '../limits';
import { HandlePool, NO_HANDLE } from '../pool';
import {
    OUTPUT_DELAYED_PEAK, OUTPUT_DELAYED_PEAK_CHANNEL, OUTPUT_IS_CLIPPED, OUTPUT_LENGTH, OUTPUT_MAX_MOMENTARY_POWER, OUTPUT_PEAK,
    OUTPUT_PEAK_CHANNEL, OUTPUT_POWER,
} from './constants';
import { foldDownFlags, FoldDownMixer, foldDownPcm } from './FoldDownMixer';
import { LoudnessMeter } from './LoudnessMeter';

/** Each engine has a meter for every source and one for the fold-down. */
const METER_COUNT: i32 = MAX_ENGINES * (MAX_SOURCES + 1);

const pool: HandlePool = new HandlePool(METER_COUNT);
const meters: LoudnessMeter[] = [];
const mixers: FoldDownMixer[] = [];
for (let handle: i32 = 0; handle < METER_COUNT; handle++) {
    meters.push(new LoudnessMeter());
    mixers.push(new FoldDownMixer());
}

/** Filled by `readLoudnessRecord`, at the OUTPUT_ indexes. */
export const loudnessOutput: Float64Array = new Float64Array(OUTPUT_LENGTH);

/** Returns a silent meter, or NO_HANDLE. Set both filter stages and every channel's weight before processing. */
export function acquireLoudnessMeter(sampleRate: i32, channelCount: i32): i32 {
    const handle: i32 = pool.acquire();
    if (handle !== NO_HANDLE) {
        meters[handle].reset(sampleRate, channelCount);
        mixers[handle].inputCount = 0;
    }
    return handle;
}

export function releaseLoudnessMeter(handle: i32): void {
    pool.release(handle);
}

export function setLoudnessShelf(handle: i32, b0: f64, b1: f64, b2: f64, a1: f64, a2: f64): void {
    const filter = meters[handle].filter;
    filter.shelfB0 = b0;
    filter.shelfB1 = b1;
    filter.shelfB2 = b2;
    filter.shelfA1 = a1;
    filter.shelfA2 = a2;
}

/** The numerator is 1, -2, 1 at every rate. */
export function setLoudnessHighPass(handle: i32, a1: f64, a2: f64): void {
    const filter = meters[handle].filter;
    filter.highPassA1 = a1;
    filter.highPassA2 = a2;
}

export function setLoudnessWeight(handle: i32, channel: i32, weight: f64): void {
    meters[handle].filter.setWeight(channel, weight);
}

/** Makes the meter measure a 5.1 mix of its source. Call it once for each channel of the source, in order. */
export function addLoudnessFoldDownInput(handle: i32, targetChannel: i32): void {
    mixers[handle].addInput(targetChannel);
}

/** Starts a pass, and a record, at sample `sampleInSecond` of a second. No peak or Max M window reaches back before it. */
export function startLoudnessPass(handle: i32, sampleInSecond: i32): void {
    meters[handle].startPass(sampleInSecond);
}

/** Declares that the next block does not continue the previous one. */
export function markLoudnessSplice(handle: i32): void {
    meters[handle].isSpliced = true;
}

export function startLoudnessRecord(handle: i32): void {
    meters[handle].startRecord();
}

/** Consumes `sampleCount` samples from `offset` of the source whose channels start at `firstChannel` of `pcm`. */
export function processLoudness(handle: i32, firstChannel: i32, offset: i32, sampleCount: i32): void {
    if (mixers[handle].inputCount === 0) {
        meters[handle].process(pcm, channelFlags, firstChannel, offset, sampleCount);
        return;
    }
    mixers[handle].mix(firstChannel, offset, sampleCount);
    meters[handle].process(foldDownPcm, foldDownFlags, 0, 0, sampleCount);
}

/** The mean weighted power of the latest `hopCount` finished hops, across any jump. */
export function getLoudnessPower(handle: i32, hopCount: i32): f64 {
    return meters[handle].window.getPower(hopCount);
}

/** Writes what has been measured since the record started to `loudnessOutput`. */
export function readLoudnessRecord(handle: i32): void {
    const meter = meters[handle];
    loudnessOutput[OUTPUT_POWER] = meter.getRecordPower();
    loudnessOutput[OUTPUT_MAX_MOMENTARY_POWER] = meter.getMaxMomentaryPower();
    loudnessOutput[OUTPUT_PEAK] = meter.truePeak.peak.amplitude;
    loudnessOutput[OUTPUT_PEAK_CHANNEL] = meter.truePeak.peak.channel;
    loudnessOutput[OUTPUT_IS_CLIPPED] = meter.truePeak.isClipped ? 1 : 0;
    loudnessOutput[OUTPUT_DELAYED_PEAK] = meter.truePeak.delayedPeak.amplitude;
    loudnessOutput[OUTPUT_DELAYED_PEAK_CHANNEL] = meter.truePeak.delayedPeak.channel;
}
