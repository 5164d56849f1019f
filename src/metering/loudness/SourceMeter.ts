import { requireHandle, type Kernels } from '@/dsp/kernelInterface';
import {
    MOMENTARY_HOP_COUNT, OUTPUT_DELAYED_PEAK, OUTPUT_DELAYED_PEAK_CHANNEL, OUTPUT_IS_CLIPPED, OUTPUT_MAX_MOMENTARY_POWER, OUTPUT_PEAK,
    OUTPUT_PEAK_CHANNEL, OUTPUT_POWER, SHORT_TERM_HOP_COUNT,
} from '@/dsp/kernels/loudness/constants';
import { getChannelWeight } from '@/dsp/loudness/channelWeights';
import { FOLD_DOWN_SPEAKERS, getFoldDownChannel } from '@/dsp/loudness/foldDown';
import { designRlbFilter, designShelfFilter } from '@/dsp/loudness/kWeighting';
import { powerToLufs } from '@/dsp/loudness/lufs';
import type { Speaker } from '@/stream/formats';
import type { RecordCursor } from './RecordCursor';

/** The part of one record that a pass played. */
export interface PlayedSpan {
    /** Samples from the record's start, `to` excluded. */
    from: number;
    to: number;
    /** Samples in the whole record. */
    length: number;
    /** Whole records that the pass played before this one. */
    preRollRecordCount: number;
}

/** What one pass measured of one record. Peaks are linear amplitudes. */
export interface RecordMeasurement {
    /** Mean weighted power over 100 ms, with any unplayed part as silence. */
    power: number;
    /** The loudest 400 ms window of this pass that ends in the record; zero if there is none. */
    maxMomentaryPower: number;
    peak: number;
    peakChannel: number;
    isClipped: boolean;
    /** The interpolated peak of the previous record's last samples, which emerges only during this record. */
    delayedPeak: number;
    delayedPeakChannel: number;
}

/** One loudness kernel, configured for the speakers of a source or for their 5.1 fold-down. */
export class SourceMeter {
    /** Index in `pcm` of the source's first channel. */
    firstChannel = 0;
    /** Whether this pass has processed samples since the last `readRecord`. */
    hasUnreadSamples = false;
    private readonly handle: number;
    private passStart = { record: 0, offset: 0 };

    constructor(private readonly kernels: Kernels, sampleRate: number, speakers: readonly Speaker[], isFoldDown: boolean) {
        const measuredSpeakers = isFoldDown ? FOLD_DOWN_SPEAKERS : speakers;
        const handle = requireHandle(kernels.acquireLoudnessMeter(sampleRate, measuredSpeakers.length), 'loudness');
        const shelf = designShelfFilter(sampleRate);
        const highPass = designRlbFilter(sampleRate);
        kernels.setLoudnessShelf(handle, shelf.b0, shelf.b1, shelf.b2, shelf.a1, shelf.a2);
        kernels.setLoudnessHighPass(handle, highPass.a1, highPass.a2);
        measuredSpeakers.forEach((speaker, channel) => kernels.setLoudnessWeight(handle, channel, getChannelWeight(speaker)));
        if (isFoldDown) {
            speakers.forEach((speaker) => kernels.addLoudnessFoldDownInput(handle, getFoldDownChannel(speaker)));
        }
        this.handle = handle;
    }

    startPass(cursor: RecordCursor): void {
        this.passStart = { record: cursor.record, offset: cursor.offset };
        this.hasUnreadSamples = false;
        this.kernels.startLoudnessPass(this.handle, cursor.getSampleInSecond());
    }

    markSplice(): void {
        this.kernels.markLoudnessSplice(this.handle);
    }

    startRecord(): void {
        this.kernels.startLoudnessRecord(this.handle);
    }

    process(offset: number, sampleCount: number): void {
        this.kernels.processLoudness(this.handle, this.firstChannel, offset, sampleCount);
        this.hasUnreadSamples = true;
    }

    /** The part of the cursor's record that this meter has measured. */
    getPlayedSpan({ record, offset, length }: RecordCursor): PlayedSpan {
        const firstWholeRecord = this.passStart.record + (this.passStart.offset > 0 ? 1 : 0);
        return {
            from: record === this.passStart.record ? this.passStart.offset : 0,
            to: offset,
            length,
            preRollRecordCount: Math.max(0, record - firstWholeRecord),
        };
    }

    readRecord(): RecordMeasurement {
        this.kernels.readLoudnessRecord(this.handle);
        this.hasUnreadSamples = false;
        const output = this.kernels.loudnessOutput;
        return {
            power: output[OUTPUT_POWER],
            maxMomentaryPower: output[OUTPUT_MAX_MOMENTARY_POWER],
            peak: output[OUTPUT_PEAK],
            peakChannel: output[OUTPUT_PEAK_CHANNEL],
            isClipped: output[OUTPUT_IS_CLIPPED] !== 0,
            delayedPeak: output[OUTPUT_DELAYED_PEAK],
            delayedPeakChannel: output[OUTPUT_DELAYED_PEAK_CHANNEL],
        };
    }

    getMomentary(): number {
        return powerToLufs(this.kernels.getLoudnessPower(this.handle, MOMENTARY_HOP_COUNT));
    }

    getShortTerm(): number {
        return powerToLufs(this.kernels.getLoudnessPower(this.handle, SHORT_TERM_HOP_COUNT));
    }

    release(): void {
        this.kernels.releaseLoudnessMeter(this.handle);
    }
}
