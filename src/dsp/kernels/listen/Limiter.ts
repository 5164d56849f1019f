import { LIMITER_CEILING, LOOK_AHEAD_SECONDS, MAX_OUTPUT_FRAMES } from './constants';

const RELEASE_SECONDS: f64 = 0.15;

/**
 * A stereo look-ahead limiter. The gain that a peak needs is held for longer than the look-ahead and then averaged
 * over the look-ahead, so it ramps down smoothly and has arrived when the peak leaves the delay line.
 */
export class Limiter {
    private frameCount: i32 = 0;
    private releaseRate: f64 = 0;
    /** Two rings of `frameCount` frames, both at `ringIndex`. */
    private delayLine: Float64Array = new Float64Array(2 * MAX_OUTPUT_FRAMES);
    private heldGains: Float64Array = new Float64Array(MAX_OUTPUT_FRAMES);
    private ringIndex: i32 = 0;
    private heldGain: f64 = 1;
    private heldGainSum: f64 = 0;
    /** Peaks of this pass through the rings and of the one before, never below the ceiling. */
    private currentPeak: f64 = LIMITER_CEILING;
    private previousPeak: f64 = LIMITER_CEILING;

    setSampleRate(sampleRate: f64): void {
        this.frameCount = Math.floor(LOOK_AHEAD_SECONDS * sampleRate) as i32;
        this.releaseRate = 1 / (RELEASE_SECONDS * sampleRate);
        this.reset();
    }

    /** Limits and delays `frameCount` interleaved frames in place. */
    process(samples: Float64Array, frameCount: i32): void {
        const delayLine = this.delayLine;
        for (let index: i32 = 0; index < 2 * frameCount; index += 2) {
            const left: f64 = samples[index];
            const right: f64 = samples[index + 1];
            const delayIndex: i32 = 2 * this.ringIndex;
            const gain: f64 = this.advanceGain(Math.max(Math.abs(left), Math.abs(right)));
            samples[index] = gain * delayLine[delayIndex];
            samples[index + 1] = gain * delayLine[delayIndex + 1];
            delayLine[delayIndex] = left;
            delayLine[delayIndex + 1] = right;
        }
    }

    /** Empties the delay line into `samples`, and returns its frame count. */
    drain(samples: Float64Array): i32 {
        samples.fill(0);
        this.process(samples, this.frameCount);
        this.reset();
        return this.frameCount;
    }

    private reset(): void {
        this.delayLine.fill(0);
        this.heldGains.fill(1);
        this.ringIndex = 0;
        this.heldGain = 1;
        this.heldGainSum = this.frameCount as f64;
        this.currentPeak = LIMITER_CEILING;
        this.previousPeak = LIMITER_CEILING;
    }

    /** Takes the peak of the frame that enters the delay line, and returns the gain for the frame that leaves it. */
    private advanceGain(peak: f64): f64 {
        this.currentPeak = Math.max(this.currentPeak, peak);
        const requiredGain: f64 = LIMITER_CEILING / Math.max(this.currentPeak, this.previousPeak);
        const heldGain: f64 = Math.min(requiredGain, this.heldGain + (1 - this.heldGain) * this.releaseRate);
        this.heldGain = heldGain;
        this.heldGainSum += heldGain - this.heldGains[this.ringIndex];
        this.heldGains[this.ringIndex] = heldGain;

        this.ringIndex++;
        if (this.ringIndex === this.frameCount) {
            this.ringIndex = 0;
            this.previousPeak = this.currentPeak;
            this.currentPeak = LIMITER_CEILING;
        }
        return this.heldGainSum / (this.frameCount as f64);
    }
}
