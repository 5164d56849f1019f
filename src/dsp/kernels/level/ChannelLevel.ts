import { AMPLITUDE_FLOOR, RMS_BIN_COUNT } from './constants';

/** What one bar shows. Amplitudes and energies are linear. */
export class ChannelLevel {
    /** The highest peak, and the highest energy of a whole RMS window, since the last reading. */
    intervalPeak: f64 = 0;
    intervalWindowEnergy: f64 = 0;
    openBinEnergy: f64 = 0;
    fallingPeak: f64 = 0;
    heldPeak: f64 = 0;
    private heldReadingCount: i32 = 0;
    private binEnergies: Float64Array = new Float64Array(RMS_BIN_COUNT);

    reset(): void {
        this.intervalPeak = 0;
        this.intervalWindowEnergy = 0;
        this.openBinEnergy = 0;
        this.fallingPeak = 0;
        this.heldPeak = 0;
        this.heldReadingCount = 0;
        this.binEnergies.fill(0);
    }

    /** Slides the window. It is summed afresh each time, so that no rounding error builds up. */
    closeBin(binIndex: i32): void {
        const binEnergies = this.binEnergies;
        binEnergies[binIndex] = this.openBinEnergy;
        this.openBinEnergy = 0;
        let windowEnergy: f64 = 0;
        for (let index: i32 = 0; index < RMS_BIN_COUNT; index++) {
            windowEnergy += binEnergies[index];
        }
        this.intervalWindowEnergy = Math.max(this.intervalWindowEnergy, windowEnergy);
    }

    /** Applies one interval's fall and hold, and starts the next interval. */
    finishInterval(fallFactor: f64, holdReadingCount: i32): void {
        const peak: f64 = Math.max(this.intervalPeak, this.fallingPeak * fallFactor);
        this.fallingPeak = peak < AMPLITUDE_FLOOR ? 0 : peak;
        this.heldReadingCount++;
        if (this.fallingPeak >= this.heldPeak || this.heldReadingCount > holdReadingCount) {
            this.heldPeak = this.fallingPeak;
            this.heldReadingCount = 0;
        }
        this.intervalPeak = 0;
        this.intervalWindowEnergy = 0;
    }
}
