import { channelFlags, pcm } from '../frame';
import { CHANNEL_SILENT, MAX_SOURCE_CHANNELS, PCM_STRIDE } from '../limits';
import { FIELD_WINDOW_SIZE } from './constants';

/** The latest window of one channel, and the direction of its speaker. */
export class ChannelHistory {
    /** A ring buffer. */
    samples: Float32Array = new Float32Array(FIELD_WINDOW_SIZE);
    /** False for the LFE. */
    hasDirection: boolean = false;
    x: f64 = 0;
    y: f64 = 0;
    z: f64 = 0;
    /** Of the samples since the last reading, before decimation. */
    sumOfSquares: f64 = 0;
    /** Silent input samples still needed to fill `samples` with zeros. */
    samplesUntilEmpty: i32 = 0;
    private partialSum: f64 = 0;

    reset(): void {
        this.samples.fill(0);
        this.hasDirection = false;
        this.sumOfSquares = 0;
        this.samplesUntilEmpty = 0;
        this.partialSum = 0;
    }

    /** Stores the mean of every `decimation` samples of `pcm` from `start` to `end`. `startPhase` of them are already summed. */
    append(start: i32, end: i32, startWriteIndex: i32, startPhase: i32, decimation: i32): void {
        const samples = this.samples;
        const scale: f64 = 1.0 / (decimation as f64);
        let sumOfSquares: f64 = this.sumOfSquares;
        let partialSum: f64 = this.partialSum;
        let writeIndex: i32 = startWriteIndex;
        let phase: i32 = startPhase;
        for (let index: i32 = start; index < end; index++) {
            const sample: f64 = pcm[index];
            sumOfSquares += sample * sample;
            partialSum += sample;
            phase++;
            if (phase === decimation) {
                samples[writeIndex] = partialSum * scale;
                writeIndex = (writeIndex + 1) & (FIELD_WINDOW_SIZE - 1);
                partialSum = 0;
                phase = 0;
            }
        }
        this.sumOfSquares = sumOfSquares;
        this.partialSum = partialSum;
    }
}

/** The latest window of every channel of a source. High sample rates are decimated, so a window always lasts about 43 ms. */
export class SourceHistory {
    channels: ChannelHistory[] = [];
    channelCount: i32 = 0;
    /** The rate after decimation. */
    sampleRate: f64 = 0;
    /** Also the index of the oldest sample. */
    writeIndex: i32 = 0;
    /** Input samples per channel since the last reading. */
    sampleCount: i32 = 0;
    private decimation: i32 = 1;
    private phase: i32 = 0;

    constructor() {
        for (let channel: i32 = 0; channel < MAX_SOURCE_CHANNELS; channel++) {
            this.channels.push(new ChannelHistory());
        }
    }

    reset(channelCount: i32, inputSampleRate: f64): void {
        this.channelCount = channelCount;
        this.decimation = Math.max(1, Math.floor(inputSampleRate / 44100)) as i32;
        this.sampleRate = inputSampleRate / (this.decimation as f64);
        this.writeIndex = 0;
        this.sampleCount = 0;
        this.phase = 0;
        for (let channel: i32 = 0; channel < channelCount; channel++) {
            this.channels[channel].reset();
        }
    }

    append(firstChannel: i32, offset: i32, sampleCount: i32): void {
        for (let channel: i32 = 0; channel < this.channelCount; channel++) {
            const history = this.channels[channel];
            const isSilent = (channelFlags[firstChannel + channel] & CHANNEL_SILENT) !== 0;
            if (isSilent && history.samplesUntilEmpty <= 0) {
                continue;
            }
            const start: i32 = (firstChannel + channel) * PCM_STRIDE + offset;
            history.append(start, start + sampleCount, this.writeIndex, this.phase, this.decimation);
            history.samplesUntilEmpty = isSilent ? history.samplesUntilEmpty - sampleCount : (FIELD_WINDOW_SIZE + 1) * this.decimation;
        }

        const pendingCount: i32 = this.phase + sampleCount;
        const writtenCount: i32 = Math.floor((pendingCount as f64) / (this.decimation as f64)) as i32;
        this.writeIndex = (this.writeIndex + writtenCount) & (FIELD_WINDOW_SIZE - 1);
        this.phase = pendingCount - writtenCount * this.decimation;
        this.sampleCount += sampleCount;
    }
}
