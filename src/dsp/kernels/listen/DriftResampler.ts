import { MAX_FRAME_SAMPLES } from '../limits';
import { mixedLeft, mixedRight } from './StereoMixer';

const TAP_COUNT: i32 = 16;
const PHASE_COUNT: i32 = 128;

/** A Blackman-windowed sinc for each fractional delay from 0 to 1 inclusive, normalised to unity gain. */
function createTaps(): Float32Array {
    const table = new Float32Array((PHASE_COUNT + 1) * TAP_COUNT);
    const halfLength: f64 = (TAP_COUNT as f64) / 2;
    for (let phase: i32 = 0; phase <= PHASE_COUNT; phase++) {
        const start: i32 = phase * TAP_COUNT;
        let sum: f64 = 0;
        for (let tap: i32 = 0; tap < TAP_COUNT; tap++) {
            const angle: f64 = Math.PI * ((tap as f64) + 1 - halfLength - (phase as f64) / (PHASE_COUNT as f64));
            const window: f64 = 0.42 + 0.5 * Math.cos(angle / halfLength) + 0.08 * Math.cos(2 * angle / halfLength);
            table[start + tap] = angle === 0 ? 1 : window * Math.sin(angle) / angle;
            sum += table[start + tap];
        }
        for (let tap: i32 = 0; tap < TAP_COUNT; tap++) {
            table[start + tap] /= sum;
        }
    }
    return table;
}

const taps = createTaps();

/** Plays the stereo mix at a speed close to 1, so that it can follow an output clock that differs from the sender's. */
export class DriftResampler {
    /** Interleaved: the last TAP_COUNT frames of the previous block, then the current block. */
    private input: Float64Array = new Float64Array(2 * (TAP_COUNT + MAX_FRAME_SAMPLES));
    /** The frame of `input` under the first tap. */
    private position: f64 = 0;

    reset(): void {
        this.input.fill(0);
        this.position = 0;
    }

    /** Consumes `sampleCount` frames of the mix, writes interleaved frames to `output`, and returns how many. */
    process(sampleCount: i32, speed: f64, output: Float64Array): i32 {
        const input = this.input;
        for (let frame: i32 = 0; frame < sampleCount; frame++) {
            input[2 * (TAP_COUNT + frame)] = mixedLeft[frame];
            input[2 * (TAP_COUNT + frame) + 1] = mixedRight[frame];
        }

        let frameCount: i32 = 0;
        let position: f64 = this.position;
        for (; position < (sampleCount as f64); position += speed) {
            const firstFrame: f64 = Math.floor(position);
            const phase: f64 = (position - firstFrame) * (PHASE_COUNT as f64);
            const phaseFraction: f64 = phase - Math.floor(phase);
            const firstTap: i32 = (Math.floor(phase) as i32) * TAP_COUNT;
            const firstSample: i32 = 2 * (firstFrame as i32);
            let left: f64 = 0;
            let right: f64 = 0;
            for (let tap: i32 = 0; tap < TAP_COUNT; tap++) {
                const earlierWeight: f64 = taps[firstTap + tap];
                const weight: f64 = earlierWeight + phaseFraction * (taps[firstTap + TAP_COUNT + tap] - earlierWeight);
                left += weight * input[firstSample + 2 * tap];
                right += weight * input[firstSample + 2 * tap + 1];
            }
            output[2 * frameCount] = left;
            output[2 * frameCount + 1] = right;
            frameCount++;
        }

        this.position = position - (sampleCount as f64);
        input.copyWithin(0, 2 * sampleCount, 2 * (sampleCount + TAP_COUNT));
        return frameCount;
    }
}
