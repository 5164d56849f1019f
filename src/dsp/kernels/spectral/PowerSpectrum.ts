import { Fft } from './Fft';
import { SampleRing } from './SampleRing';

/** Mean square of a Hann window. */
const WINDOW_POWER: f64 = 0.375;

/**
 * Sums the Hann-windowed power spectra of channels. Two channels share one complex transform: with Z = A + iB,
 * |A(k)|² + |B(k)|² = (|Z(k)|² + |Z(-k)|²) / 2, so their phases do not interact.
 */
export class PowerSpectrum {
    /** The partner of a channel that has none. */
    readonly silence: SampleRing;
    private fft: Fft;
    private window: Float32Array;
    /** In the transform's bit-reversed order. */
    private sums: Float64Array;

    constructor(size: i32) {
        this.silence = new SampleRing(size);
        this.fft = new Fft(size);
        this.window = new Float32Array(size);
        this.sums = new Float64Array(size);
        for (let index: i32 = 0; index < size; index++) {
            this.window[index] = 0.5 - 0.5 * Math.cos(2 * Math.PI * (index as f64) / (size as f64));
        }
    }

    /** The rings of a source advance together, so `first.start` is also the start of `second`. */
    addPair(first: SampleRing, second: SampleRing): void {
        const data = this.fft.data;
        const size: i32 = this.fft.size;
        const window = this.window;
        const sums = this.sums;
        const firstSamples = first.samples;
        const secondSamples = second.samples;
        const start: i32 = first.start;

        for (let index: i32 = 0; index < size; index++) {
            const weight: f64 = window[index];
            const ringIndex: i32 = (start + index) & (size - 1);
            data[2 * index] = weight * firstSamples[ringIndex];
            data[2 * index + 1] = weight * secondSamples[ringIndex];
        }
        this.fft.transform();
        for (let index: i32 = 0; index < size; index++) {
            const real: f64 = data[2 * index];
            const imaginary: f64 = data[2 * index + 1];
            sums[index] += real * real + imaginary * imaginary;
        }
    }

    /**
     * Ends the sum, and makes it the last of the `windowCount` spectra that `binPowers` is the mean of.
     * The bins of a full-scale sine add up to 1.
     */
    averageInto(binPowers: Float32Array, windowCount: i32): void {
        const size: i32 = this.fft.size;
        const bitReversal = this.fft.bitReversal;
        const sums = this.sums;
        const share: f64 = 1 / (windowCount as f64);
        const scale: f64 = 2 * share / (WINDOW_POWER * (size as f64) * (size as f64));
        for (let bin: i32 = 1; bin <= size >> 1; bin++) {
            binPowers[bin] = (1 - share) * binPowers[bin] + scale * (sums[bitReversal[bin]] + sums[bitReversal[size - bin]]);
        }
        sums.fill(0);
    }
}
