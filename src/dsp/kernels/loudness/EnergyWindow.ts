import { SHORT_TERM_HOP_COUNT } from './constants';

/** The energies of the latest hops. Sums are taken afresh, because a running sum would drift and never return to zero. */
export class EnergyWindow {
    private energies: Float64Array = new Float64Array(SHORT_TERM_HOP_COUNT);
    /** A hop on either side of a jump is shorter than 10 ms. */
    private sampleCounts: Float64Array = new Float64Array(SHORT_TERM_HOP_COUNT);
    private nextIndex: i32 = 0;

    /** Fills the window with silent hops of `hopSampleCount` samples. */
    reset(hopSampleCount: f64): void {
        this.energies.fill(0);
        this.sampleCounts.fill(hopSampleCount);
    }

    addHop(energy: f64, sampleCount: i32): void {
        this.energies[this.nextIndex] = energy;
        this.sampleCounts[this.nextIndex] = sampleCount;
        this.nextIndex = (this.nextIndex + 1) % SHORT_TERM_HOP_COUNT;
    }

    getEnergy(hopCount: i32): f64 {
        return this.sumLatest(this.energies, hopCount);
    }

    getPower(hopCount: i32): f64 {
        return this.getEnergy(hopCount) / this.sumLatest(this.sampleCounts, hopCount);
    }

    private sumLatest(values: Float64Array, hopCount: i32): f64 {
        let sum: f64 = 0;
        for (let index: i32 = this.nextIndex - hopCount; index < this.nextIndex; index++) {
            sum += values[index < 0 ? index + SHORT_TERM_HOP_COUNT : index];
        }
        return sum;
    }
}
