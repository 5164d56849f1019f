import { MAX_AVERAGED_READINGS, RTA_BAND_COUNT, SPECTRUM_FLOOR_DB, SPECTRUM_INTERVAL_MS } from './constants';

const INTERVAL_S: f64 = (SPECTRUM_INTERVAL_MS as f64) / 1000;
const LEVEL_FALL_DB: f64 = 45 * INTERVAL_S;
const PEAK_FALL_DB: f64 = 30 * INTERVAL_S;
const PEAK_HOLD_READINGS: i32 = 2000 / SPECTRUM_INTERVAL_MS;

export function powerToBandLevel(power: f64): f64 {
    return Math.max(10 * Math.log10(power), SPECTRUM_FLOOR_DB);
}

/** The motion of the RTA's bands: a moving average of power, a limited rate of fall, and peak hold. */
export class BandBallistics {
    readonly levelsDb: Float32Array = new Float32Array(RTA_BAND_COUNT);
    readonly peaksDb: Float32Array = new Float32Array(RTA_BAND_COUNT);
    /** How many readings each band averages, at most MAX_AVERAGED_READINGS. A fraction is the weight of the oldest. */
    readonly averageLengths: Float32Array = new Float32Array(RTA_BAND_COUNT);
    private holdCounts: Uint8Array = new Uint8Array(RTA_BAND_COUNT);
    /** The latest powers of each band, newest first. */
    private recentPowers: Float32Array = new Float32Array(RTA_BAND_COUNT * MAX_AVERAGED_READINGS);

    reset(): void {
        this.levelsDb.fill(SPECTRUM_FLOOR_DB);
        this.peaksDb.fill(SPECTRUM_FLOOR_DB);
        this.recentPowers.fill(0);
    }

    update(band: i32, power: f64): void {
        this.levelsDb[band] = Math.max(powerToBandLevel(this.updateAverage(band, power)), this.levelsDb[band] - LEVEL_FALL_DB);

        const levelDb: f64 = this.levelsDb[band];
        if (levelDb >= this.peaksDb[band]) {
            this.peaksDb[band] = levelDb;
            this.holdCounts[band] = PEAK_HOLD_READINGS;
        } else if (this.holdCounts[band] > 0) {
            this.holdCounts[band] -= 1;
        } else {
            this.peaksDb[band] = Math.max(levelDb, this.peaksDb[band] - PEAK_FALL_DB);
        }
    }

    private updateAverage(band: i32, power: f64): f64 {
        const recentPowers = this.recentPowers;
        const length: f64 = this.averageLengths[band];
        let index: i32 = band * MAX_AVERAGED_READINGS;
        let newerPower: f64 = power;
        let sum: f64 = 0;
        for (let remaining: f64 = length; remaining > 0; remaining -= 1, index++) {
            sum += Math.min(remaining, 1) * newerPower;
            const olderPower: f64 = recentPowers[index];
            recentPowers[index] = newerPower;
            newerPower = olderPower;
        }
        return sum / length;
    }
}
