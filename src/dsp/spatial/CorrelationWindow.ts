export const CORRELATION_INTERVAL_MS = 50;

const WINDOW_INTERVAL_COUNT = 400 / CORRELATION_INTERVAL_MS;
const MINIMUM_HOLD_INTERVAL_COUNT = 3000 / CORRELATION_INTERVAL_MS;

/** The mean square, -90 dB, below which a side counts as silent. 16-bit dither stays under it. */
const SILENCE_POWER = 1e-9;
/** A sound's first or last interval may hold only a few samples, whose correlation is arbitrary. */
const REQUIRED_ACTIVE_INTERVAL_COUNT = 2;

export interface Correlation {
    /** From -1 to 1. */
    value: number;
    /** The lowest value of the last 3 s. */
    recentMinimum: number;
}

/** The correlation of two signals over a sliding 400 ms. The window is summed afresh each time, so no rounding error builds up. */
export class CorrelationWindow {
    private readonly intervals = Array.from({ length: WINDOW_INTERVAL_COUNT }, () => ({ leftPower: 0, rightPower: 0, covariance: 0 }));
    private readonly recentValues = new Array<number>(MINIMUM_HOLD_INTERVAL_COUNT).fill(Infinity);
    private intervalCount = 0;

    /** Takes one interval's two variances and its covariance. Returns null while either side is silent. */
    addInterval(leftPower: number, rightPower: number, covariance: number): Correlation | null {
        this.intervals[this.intervalCount % WINDOW_INTERVAL_COUNT] = { leftPower, rightPower, covariance };
        const value = this.computeValue();
        this.recentValues[this.intervalCount % MINIMUM_HOLD_INTERVAL_COUNT] = value ?? Infinity;
        this.intervalCount++;
        return value === null ? null : { value, recentMinimum: Math.min.apply(null, this.recentValues) };
    }

    private computeValue(): number | null {
        let leftSum = 0;
        let rightSum = 0;
        let covarianceSum = 0;
        let leftActiveCount = 0;
        let rightActiveCount = 0;
        for (let index = 0; index < WINDOW_INTERVAL_COUNT; index++) {
            const { leftPower, rightPower, covariance } = this.intervals[index];
            leftSum += leftPower;
            rightSum += rightPower;
            covarianceSum += covariance;
            leftActiveCount += leftPower > SILENCE_POWER ? 1 : 0;
            rightActiveCount += rightPower > SILENCE_POWER ? 1 : 0;
        }
        if (leftActiveCount < REQUIRED_ACTIVE_INTERVAL_COUNT || rightActiveCount < REQUIRED_ACTIVE_INTERVAL_COUNT) {
            return null;
        }
        return covarianceSum / Math.sqrt(leftSum * rightSum);
    }
}
