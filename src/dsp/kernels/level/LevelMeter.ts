import { channelFlags, pcm } from '../frame';
import { CHANNEL_CLIPPED, CHANNEL_SILENT, MAX_SOURCE_CHANNELS, PCM_STRIDE } from '../limits';
import { ChannelLevel } from './ChannelLevel';
import { RMS_BIN_COUNT } from './constants';
import { QuasiPeakDetector } from './QuasiPeakDetector';
import { WeightingFilter } from './WeightingFilter';

/** Positive full scale of 16-bit audio, so that it counts as an over too. */
const OVER_AMPLITUDE: f64 = 0.999969482421875;

/** Peak and RMS level of each channel of one source. Weighting applies to the RMS alone. */
export class LevelMeter {
    channelCount: i32 = 0;
    binSampleCount: i32 = 0;
    /** Bit `c` latches when channel `c` reaches full scale. */
    overMask: i32 = 0;
    channels: ChannelLevel[] = [];
    weighting: WeightingFilter = new WeightingFilter();
    quasiPeak: QuasiPeakDetector = new QuasiPeakDetector();
    private binIndex: i32 = 0;
    private openBinSampleCount: i32 = 0;

    constructor() {
        for (let channel: i32 = 0; channel < MAX_SOURCE_CHANNELS; channel++) {
            this.channels.push(new ChannelLevel());
        }
    }

    reset(channelCount: i32, binSampleCount: i32): void {
        this.channelCount = channelCount;
        this.binSampleCount = binSampleCount;
        this.overMask = 0;
        this.binIndex = 0;
        this.openBinSampleCount = 0;
        this.weighting.reset();
        this.quasiPeak.isEnabled = false;
        for (let channel: i32 = 0; channel < channelCount; channel++) {
            this.channels[channel].reset();
        }
    }

    process(firstChannel: i32, offset: i32, sampleCount: i32): void {
        const end: i32 = offset + sampleCount;
        for (let start: i32 = offset; start < end;) {
            const count: i32 = Math.min(end - start, this.binSampleCount - this.openBinSampleCount) as i32;
            for (let channel: i32 = 0; channel < this.channelCount; channel++) {
                this.measureChannel(channel, channelFlags[firstChannel + channel], (firstChannel + channel) * PCM_STRIDE + start, count);
            }
            start += count;
            this.openBinSampleCount += count;
            if (this.openBinSampleCount === this.binSampleCount) {
                this.closeBin();
            }
        }
    }

    private closeBin(): void {
        for (let channel: i32 = 0; channel < this.channelCount; channel++) {
            this.channels[channel].closeBin(this.binIndex);
        }
        this.binIndex = (this.binIndex + 1) % RMS_BIN_COUNT;
        this.openBinSampleCount = 0;
    }

    private measureChannel(channel: i32, flags: i32, start: i32, count: i32): void {
        const end: i32 = (flags & CHANNEL_SILENT) === 0 ? start + count : start;
        let highestSquare: f64 = 0;
        let energy: f64 = 0;
        let index: i32 = start;
        // Four samples at a time, because each running total waits for its previous value.
        for (; index + 4 <= end; index += 4) {
            const square0: f64 = getSquare(index);
            const square1: f64 = getSquare(index + 1);
            const square2: f64 = getSquare(index + 2);
            const square3: f64 = getSquare(index + 3);
            energy += (square0 + square1) + (square2 + square3);
            highestSquare = Math.max(highestSquare, Math.max(Math.max(square0, square1), Math.max(square2, square3)));
        }
        for (; index < end; index++) {
            energy += getSquare(index);
            highestSquare = Math.max(highestSquare, getSquare(index));
        }

        const samplePeak: f64 = Math.sqrt(highestSquare);
        if (samplePeak >= OVER_AMPLITUDE || (flags & CHANNEL_CLIPPED) !== 0) {
            this.overMask |= 1 << channel;
        }
        const peak: f64 = this.quasiPeak.isEnabled ? this.quasiPeak.measurePeak(channel, start, count) : samplePeak;
        const level = this.channels[channel];
        level.intervalPeak = Math.max(level.intervalPeak, peak);
        level.openBinEnergy += this.weighting.stageCount > 0 ? this.weighting.measureEnergy(channel, pcm, start, count) : energy;
    }
}

function getSquare(index: i32): f64 {
    const sample: f64 = pcm[index];
    return sample * sample;
}
