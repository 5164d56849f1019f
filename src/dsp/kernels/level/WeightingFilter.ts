import { MAX_FRAME_SAMPLES, MAX_SOURCE_CHANNELS } from '../limits';
import { AMPLITUDE_FLOOR, MAX_WEIGHTING_STAGES } from './constants';

const COEFFICIENT_COUNT: i32 = 5;
const STATE_FLOOR: f64 = AMPLITUDE_FLOOR * AMPLITUDE_FLOOR;

const weighted: Float32Array = new Float32Array(MAX_FRAME_SAMPLES);

/** A cascade of biquads in transposed direct form II, with separate state for each channel. */
export class WeightingFilter {
    stageCount: i32 = 0;
    private coefficients: Float64Array = new Float64Array(MAX_WEIGHTING_STAGES * COEFFICIENT_COUNT);
    private state: Float64Array = new Float64Array(MAX_SOURCE_CHANNELS * MAX_WEIGHTING_STAGES * 2);

    reset(): void {
        this.stageCount = 0;
        this.state.fill(0);
    }

    addStage(b0: f64, b1: f64, b2: f64, a1: f64, a2: f64): void {
        const start: i32 = this.stageCount * COEFFICIENT_COUNT;
        this.coefficients[start] = b0;
        this.coefficients[start + 1] = b1;
        this.coefficients[start + 2] = b2;
        this.coefficients[start + 3] = a1;
        this.coefficients[start + 4] = a2;
        this.stageCount++;
    }

    /** Filters `count` samples from `start` of `samples`, and returns the sum of their squares. */
    measureEnergy(channel: i32, samples: Float32Array, start: i32, count: i32): f64 {
        let energy: f64 = this.applyStage(0, channel, samples, start, count);
        for (let stage: i32 = 1; stage < this.stageCount; stage++) {
            energy = this.applyStage(stage, channel, weighted, 0, count);
        }
        return energy;
    }

    private applyStage(stage: i32, channel: i32, samples: Float32Array, start: i32, count: i32): f64 {
        const first: i32 = stage * COEFFICIENT_COUNT;
        const b0: f64 = this.coefficients[first];
        const b1: f64 = this.coefficients[first + 1];
        const b2: f64 = this.coefficients[first + 2];
        const a1: f64 = this.coefficients[first + 3];
        const a2: f64 = this.coefficients[first + 4];
        const stateIndex: i32 = (channel * MAX_WEIGHTING_STAGES + stage) * 2;
        let state1: f64 = this.state[stateIndex];
        let state2: f64 = this.state[stateIndex + 1];
        let energy: f64 = 0;
        for (let index: i32 = 0; index < count; index++) {
            const input: f64 = samples[start + index];
            const output: f64 = b0 * input + state1;
            state1 = b1 * input + state2 - a1 * output;
            state2 = b2 * input - a2 * output;
            weighted[index] = output as f32;
            energy += output * output;
        }
        const hasDecayed = Math.abs(state1) + Math.abs(state2) < STATE_FLOOR;
        this.state[stateIndex] = hasDecayed ? 0 : state1;
        this.state[stateIndex + 1] = hasDecayed ? 0 : state2;
        return energy;
    }
}
