import { Fft } from '../spectral/Fft';
import { FIELD_BIN_COUNT, FIELD_WINDOW_SIZE } from './constants';

/** Makes the bins of a full-scale sine add up to 1. */
const POWER_SCALE: f64 = 2.0 / (FIELD_WINDOW_SIZE as f64) / (FIELD_WINDOW_SIZE as f64);

/** The separate power spectra of two real channels, from one complex transform. */
export class PairSpectrum {
    readonly firstPowers: Float64Array = new Float64Array(FIELD_BIN_COUNT);
    readonly secondPowers: Float64Array = new Float64Array(FIELD_BIN_COUNT);
    private fft: Fft = new Fft(FIELD_WINDOW_SIZE);
    /** A sine window. Successive windows barely overlap, and a Hann window would hide a click that fell between two. */
    private window: Float32Array = new Float32Array(FIELD_WINDOW_SIZE);

    constructor() {
        for (let index: i32 = 0; index < FIELD_WINDOW_SIZE; index++) {
            this.window[index] = Math.sin(Math.PI * ((index as f64) + 0.5) / (FIELD_WINDOW_SIZE as f64));
        }
    }

    /** `first` and `second` are ring buffers whose oldest sample is at `start`. */
    transform(first: Float32Array, second: Float32Array, start: i32): void {
        const data = this.fft.data;
        const window = this.window;
        for (let index: i32 = 0; index < FIELD_WINDOW_SIZE; index++) {
            const weight: f64 = window[index];
            const ringIndex: i32 = (start + index) & (FIELD_WINDOW_SIZE - 1);
            data[2 * index] = weight * first[ringIndex];
            data[2 * index + 1] = weight * second[ringIndex];
        }
        this.fft.transform();
        this.separateChannels();
    }

    /** With Z = A + iB: 2A(k) = Z(k) + conj(Z(-k)), and 2iB(k) = Z(k) - conj(Z(-k)). */
    private separateChannels(): void {
        const data = this.fft.data;
        const bitReversal = this.fft.bitReversal;
        const firstPowers = this.firstPowers;
        const secondPowers = this.secondPowers;
        for (let bin: i32 = 1; bin < FIELD_BIN_COUNT; bin++) {
            const positive: i32 = 2 * bitReversal[bin];
            const negative: i32 = 2 * bitReversal[FIELD_WINDOW_SIZE - bin];
            const realSum: f64 = data[positive] + data[negative];
            const realDifference: f64 = data[positive] - data[negative];
            const imaginarySum: f64 = data[positive + 1] + data[negative + 1];
            const imaginaryDifference: f64 = data[positive + 1] - data[negative + 1];
            firstPowers[bin] = POWER_SCALE * (realSum * realSum + imaginaryDifference * imaginaryDifference);
            secondPowers[bin] = POWER_SCALE * (imaginarySum * imaginarySum + realDifference * realDifference);
        }
    }
}
