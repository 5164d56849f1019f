import { CHANNEL_CLIPPED, CHANNEL_SILENT, MAX_SOURCE_CHANNELS, PCM_STRIDE } from '../limits';
import { TRUE_PEAK_DELAY } from './constants';
import { findInterpolatedPeak, SignalBounds, TAP_COUNT } from './interpolator';

const HISTORY_LENGTH: i32 = TAP_COUNT - 1;
/** Each channel's history is followed by room for the first samples of the next block. */
const OVERLAP_LENGTH: i32 = 2 * HISTORY_LENGTH;

const overlapBounds: SignalBounds = new SignalBounds();
const channelBounds: SignalBounds[] = [];
for (let channel: i32 = 0; channel < MAX_SOURCE_CHANNELS; channel++) {
    channelBounds.push(new SignalBounds());
}

class Peak {
    amplitude: f64 = 0;
    channel: i32 = 0;

    clear(): void {
        this.amplitude = 0;
        this.channel = 0;
    }

    raise(amplitude: f64, channel: i32): void {
        if (amplitude > this.amplitude) {
            this.amplitude = amplitude;
            this.channel = channel;
        }
    }

    interpolate(samples: Float32Array, start: i32, windowCount: i32, bounds: SignalBounds, channel: i32): void {
        this.raise(findInterpolatedPeak(samples, start, windowCount, bounds, this.amplitude), channel);
    }
}

/** Finds the highest sample or interpolated point of a record over all channels of one source. */
export class TruePeakDetector {
    peak: Peak = new Peak();
    /** The peak of the points that emerged during this record but lie in the last samples of the previous one. */
    delayedPeak: Peak = new Peak();
    isClipped: boolean = false;
    private channelCount: i32 = 0;
    private overlaps: Float32Array = new Float32Array(MAX_SOURCE_CHANNELS * OVERLAP_LENGTH);
    /** Samples still needed before the window holds only contiguous audio. */
    private refillCount: i32 = 0;
    /** Samples still to come whose interpolated points belong to `delayedPeak`. */
    private delayedCount: i32 = 0;

    reset(channelCount: i32): void {
        this.channelCount = channelCount;
        this.discardHistory();
    }

    discardHistory(): void {
        this.overlaps.fill(0);
        this.refillCount = HISTORY_LENGTH;
    }

    startRecord(): void {
        this.peak.clear();
        this.delayedPeak.clear();
        this.isClipped = false;
        this.delayedCount = TRUE_PEAK_DELAY;
    }

    process(samples: Float32Array, flags: Uint8Array, firstChannel: i32, offset: i32, sampleCount: i32): void {
        // Sample peaks come first: the higher the peak so far, the more windows the interpolator can rule out.
        for (let channel: i32 = 0; channel < this.channelCount; channel++) {
            const channelFlags: i32 = flags[firstChannel + channel];
            const start: i32 = (firstChannel + channel) * PCM_STRIDE + offset;
            const bounds: SignalBounds = channelBounds[channel];
            bounds.measure(samples, start, (channelFlags & CHANNEL_SILENT) !== 0 ? 0 : sampleCount);
            this.peak.raise(bounds.maxMagnitude, channel);
            if ((channelFlags & CHANNEL_CLIPPED) !== 0) {
                this.isClipped = true;
                // A NaN is sent as a clipped zero, and must still be listed as an over.
                this.peak.raise(1, channel);
            }
        }
        for (let channel: i32 = 0; channel < this.channelCount; channel++) {
            this.interpolateChannel(samples, (firstChannel + channel) * PCM_STRIDE + offset, sampleCount, channel);
        }
        this.refillCount = Math.max(0, this.refillCount - sampleCount) as i32;
        this.delayedCount = Math.max(0, this.delayedCount - sampleCount) as i32;
    }

    private interpolateChannel(samples: Float32Array, start: i32, sampleCount: i32, channel: i32): void {
        const overlaps: Float32Array = this.overlaps;
        const overlapStart: i32 = channel * OVERLAP_LENGTH;
        const headCount: i32 = Math.min(sampleCount, HISTORY_LENGTH) as i32;
        for (let index: i32 = 0; index < headCount; index++) {
            overlaps[overlapStart + HISTORY_LENGTH + index] = samples[start + index];
        }
        overlapBounds.measure(overlaps, overlapStart, HISTORY_LENGTH + headCount);

        // The windows that reach into the history come first: those not yet refilled, then the previous record's, then this one's.
        const validStart: i32 = overlapStart + (Math.min(this.refillCount, headCount) as i32);
        const ownStart: i32 = Math.max(validStart, overlapStart + Math.min(this.delayedCount, headCount)) as i32;
        this.delayedPeak.interpolate(overlaps, validStart, ownStart - validStart, overlapBounds, channel);
        this.peak.interpolate(overlaps, ownStart, overlapStart + headCount - ownStart, overlapBounds, channel);
        this.peak.interpolate(samples, start, sampleCount - headCount, channelBounds[channel], channel);

        for (let index: i32 = 0; index < HISTORY_LENGTH; index++) {
            const sourceIndex: i32 = sampleCount - HISTORY_LENGTH + index;
            overlaps[overlapStart + index] = sourceIndex < 0 ? overlaps[overlapStart + sampleCount + index] : samples[start + sourceIndex];
        }
    }
}
