import { BLOCK_START } from './HalfBandDecimator';

/** The latest window of one channel at one stage. `size` is a power of two. */
export class SampleRing {
    readonly samples: Float32Array;
    /** Index of the oldest sample. */
    start: i32 = 0;
    /** How many more zeros must arrive before the whole window is silent. */
    private remainingSignalCount: i32 = 0;

    constructor(size: i32) {
        this.samples = new Float32Array(size);
    }

    reset(): void {
        this.samples.fill(0);
        this.start = 0;
        this.remainingSignalCount = 0;
    }

    isSilent(): boolean {
        return this.remainingSignalCount <= 0;
    }

    append(block: Float64Array, sampleCount: i32): void {
        const samples = this.samples;
        const mask: i32 = samples.length - 1;
        const start: i32 = this.start;
        for (let index: i32 = 0; index < sampleCount; index++) {
            samples[(start + index) & mask] = block[BLOCK_START + index];
        }
        this.start = (start + sampleCount) & mask;
        this.remainingSignalCount = samples.length;
    }

    appendSilence(sampleCount: i32): void {
        const mask: i32 = this.samples.length - 1;
        for (let index: i32 = 0; index < sampleCount && !this.isSilent(); index++) {
            this.samples[(this.start + index) & mask] = 0;
            this.remainingSignalCount--;
        }
        this.start = (this.start + sampleCount) & mask;
    }
}
