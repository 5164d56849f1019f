import { MAX_CHANNELS, MAX_ENGINES, MAX_SOURCE_CHANNELS } from '../limits';
import { HandlePool, NO_HANDLE } from '../pool';
import { BandBallistics, powerToBandLevel } from './BandBallistics';
import { ChannelCascade } from './ChannelCascade';
import { FAST_FFT_SIZE, RTA_BAND_COUNT, SLOW_FFT_SIZE, SPECTROGRAM_ROW_COUNT, SPECTRUM_BAND_COUNT, STAGE_COUNT } from './constants';
import { PowerSpectrum } from './PowerSpectrum';
import { SpectrumStage } from './SpectrumStage';

/** Stages up to this one are transformed for every reading, and each later one half as often as the one before. */
const LAST_FULL_RATE_STAGE: i32 = 3;

const fastSpectrum = new PowerSpectrum(FAST_FFT_SIZE);
const slowSpectrum = new PowerSpectrum(SLOW_FFT_SIZE);

// Pooled by channel, because a session cannot have MAX_SOURCES sources of MAX_SOURCE_CHANNELS each.
const cascadePool = new HandlePool(MAX_CHANNELS * MAX_ENGINES);
const cascades: ChannelCascade[] = [];
for (let handle: i32 = 0; handle < MAX_CHANNELS * MAX_ENGINES; handle++) {
    cascades.push(new ChannelCascade());
}

export const rtaLevelOutput: Float32Array = new Float32Array(RTA_BAND_COUNT);
export const rtaPeakOutput: Float32Array = new Float32Array(RTA_BAND_COUNT);
export const spectrogramColumnOutput: Float32Array = new Float32Array(SPECTROGRAM_ROW_COUNT);

/** The multi-resolution spectrum of one source, summed over its channels in power. */
export class SpectrumAnalyser {
    readonly ballistics: BandBallistics = new BandBallistics();
    private stages: SpectrumStage[] = [];
    private cascadeHandles: Int32Array = new Int32Array(MAX_SOURCE_CHANNELS);
    private channelCount: i32 = 0;
    private bandStages: Uint8Array = new Uint8Array(SPECTRUM_BAND_COUNT);
    private lowerBins: Float32Array = new Float32Array(SPECTRUM_BAND_COUNT);
    private upperBins: Float32Array = new Float32Array(SPECTRUM_BAND_COUNT);
    private inputHalvings: i32 = 0;
    private hopSampleCount: i32 = 0;
    /** Input samples since stage 0 was last transformed. */
    private pendingSampleCount: i32 = 0;
    /** Transforms of stage 0 since the last reading. */
    private windowCount: i32 = 0;
    /** Readings so far, modulo the period of the slowest stage. */
    private readingPhase: i32 = 0;

    constructor() {
        for (let stage: i32 = 0; stage < STAGE_COUNT; stage++) {
            this.stages.push(new SpectrumStage(stage === 0 ? fastSpectrum : slowSpectrum));
        }
    }

    /** Returns false, holding nothing, if the pool has fewer than `channelCount` channels left. */
    open(channelCount: i32, inputHalvings: i32, hopSampleCount: i32): boolean {
        this.inputHalvings = inputHalvings;
        this.hopSampleCount = hopSampleCount;
        this.pendingSampleCount = 0;
        this.windowCount = 0;
        this.readingPhase = 0;
        this.ballistics.reset();
        for (let stage: i32 = 0; stage < STAGE_COUNT; stage++) {
            this.stages[stage].reset();
        }
        while (this.channelCount < channelCount) {
            const handle: i32 = cascadePool.acquire();
            if (handle === NO_HANDLE) {
                this.close();
                return false;
            }
            this.addChannel(handle);
        }
        return true;
    }

    close(): void {
        for (let channel: i32 = 0; channel < this.channelCount; channel++) {
            cascadePool.release(this.cascadeHandles[channel]);
        }
        this.channelCount = 0;
    }

    setBand(band: i32, stage: i32, lowerBin: f64, upperBin: f64): void {
        this.bandStages[band] = stage;
        this.lowerBins[band] = lowerBin;
        this.upperBins[band] = upperBin;
    }

    process(firstChannel: i32, offset: i32, sampleCount: i32): void {
        const end: i32 = offset + sampleCount;
        for (let start: i32 = offset; start < end;) {
            const remainingInHop: i32 = this.hopSampleCount - this.pendingSampleCount;
            const count: i32 = remainingInHop < end - start ? remainingInHop : end - start;
            for (let channel: i32 = 0; channel < this.channelCount; channel++) {
                cascades[this.cascadeHandles[channel]].process(firstChannel + channel, start, count, this.inputHalvings);
            }
            start += count;
            this.pendingSampleCount += count;
            if (count === remainingInHop) {
                this.transformFastStage();
            }
        }
    }

    /** Ends an interval, and fills the three output arrays with levels in dBFS. */
    read(): void {
        if (this.pendingSampleCount > 0) {
            this.transformFastStage();
        }
        this.windowCount = 0;
        this.readingPhase = (this.readingPhase + 1) % getReadingsPerTransform(STAGE_COUNT - 1);
        for (let stage: i32 = 1; stage < STAGE_COUNT; stage++) {
            if (this.readingPhase % getReadingsPerTransform(stage) === 0) {
                this.stages[stage].transform(1);
            }
        }

        for (let band: i32 = 0; band < RTA_BAND_COUNT; band++) {
            this.ballistics.update(band, this.getBandPower(band));
        }
        rtaLevelOutput.set(this.ballistics.levelsDb);
        rtaPeakOutput.set(this.ballistics.peaksDb);
        for (let row: i32 = 0; row < SPECTROGRAM_ROW_COUNT; row++) {
            spectrogramColumnOutput[row] = powerToBandLevel(this.getBandPower(RTA_BAND_COUNT + row));
        }
    }

    private addChannel(cascadeHandle: i32): void {
        const cascade = cascades[cascadeHandle];
        cascade.reset();
        for (let stage: i32 = 0; stage < STAGE_COUNT; stage++) {
            this.stages[stage].addChannel(cascade.rings[stage]);
        }
        this.cascadeHandles[this.channelCount] = cascadeHandle;
        this.channelCount++;
    }

    private transformFastStage(): void {
        this.pendingSampleCount = 0;
        this.windowCount++;
        this.stages[0].transform(this.windowCount);
    }

    private getBandPower(band: i32): f64 {
        return this.stages[this.bandStages[band]].getBandPower(this.lowerBins[band], this.upperBins[band]);
    }
}

function getReadingsPerTransform(stage: i32): i32 {
    return stage > LAST_FULL_RATE_STAGE ? 1 << (stage - LAST_FULL_RATE_STAGE) : 1;
}
