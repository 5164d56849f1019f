import { mixedLeft, mixedRight } from '../listen/StereoMixer';
import { VECTORSCOPE_TRACE_COUNT } from './constants';

const SIGNAL_COUNT: i32 = 4;

/** Energies of L, R, L + R and L - R. */
export const vectorscopeEnergyOutput: Float64Array = new Float64Array(SIGNAL_COUNT);

/** The energy of a stereo mix over the intervals that a vectorscope has on screen. */
export class StereoEnergy {
    /** The interval in progress, then each earlier one. */
    private energies: Float64Array = new Float64Array(SIGNAL_COUNT * VECTORSCOPE_TRACE_COUNT);

    reset(): void {
        this.energies.fill(0);
    }

    addMix(sampleCount: i32): void {
        const energies = this.energies;
        for (let index: i32 = 0; index < sampleCount; index++) {
            const left: f64 = mixedLeft[index];
            const right: f64 = mixedRight[index];
            energies[0] += left * left;
            energies[1] += right * right;
            energies[2] += (left + right) * (left + right);
            energies[3] += (left - right) * (left - right);
        }
    }

    /** Ends an interval, and fills `vectorscopeEnergyOutput`. */
    read(): void {
        const energies = this.energies;
        vectorscopeEnergyOutput.fill(0);
        for (let index: i32 = 0; index < energies.length; index++) {
            vectorscopeEnergyOutput[index % SIGNAL_COUNT] += energies[index];
        }
        energies.copyWithin(SIGNAL_COUNT, 0);
        energies.fill(0, 0, SIGNAL_COUNT);
    }
}
