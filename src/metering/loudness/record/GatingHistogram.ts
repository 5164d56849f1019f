import { lufsToPower, powerToLufs } from '@/dsp/loudness/lufs';
import { clamp } from '@/utility/clamp';
import { HISTOGRAM_BIN_LU, HISTOGRAM_FLOOR_LUFS } from '../types';

/** The absolute gate of ITU-R BS.1770 and EBU Tech 3342, -70 LUFS, is the histogram's floor. */
export const ABSOLUTE_GATE_POWER = lufsToPower(HISTOGRAM_FLOOR_LUFS);
/** -10 LU (ITU-R BS.1770, equation 6). */
const INTEGRATED_GATE_RATIO = 0.1;
/** -20 LU (EBU Tech 3342, section 3.1). */
const RANGE_GATE_RATIO = 0.01;

/** Reaches +30 LUFS, which sixteen full-scale channels cannot. */
const COARSE_BIN_COUNT = 200;
/** Makes a fine bin 0.01 LU wide. */
const FINE_BINS_PER_COARSE = 50;

/** The count and the summed power of the windows in each bin. */
class Bins {
    readonly counts: Int32Array;
    readonly sums: Float64Array;
    /** Bounds of the bins that have ever been used. */
    private first = Infinity;
    private last = -1;

    constructor(length: number) {
        this.counts = new Int32Array(length);
        this.sums = new Float64Array(length);
    }

    add(bin: number, power: number, count: number): void {
        this.counts[bin] += count;
        this.sums[bin] += power * count;
        this.first = bin < this.first ? bin : this.first;
        this.last = bin > this.last ? bin : this.last;
    }

    /** Totals of `firstBin` and every bin above it. */
    getTotals(firstBin: number): Totals {
        const { counts, sums, last } = this;
        let count = 0;
        let sum = 0;
        for (let bin = Math.max(firstBin, this.first); bin <= last; bin++) {
            count += counts[bin];
            sum += sums[bin];
        }
        return { count, sum };
    }

    /** The bin of the window that has `rank` louder ones, and how many of those share its bin. */
    findRank(rank: number): { bin: number; rankInBin: number } {
        const { counts } = this;
        let bin = this.last;
        let rankInBin = rank;
        for (; rankInBin >= counts[bin]; bin--) {
            rankInBin -= counts[bin];
        }
        return { bin, rankInBin };
    }
}

interface Totals {
    count: number;
    sum: number;
}

function getFineIndex(power: number): number {
    const index = Math.floor((powerToLufs(power) - HISTOGRAM_FLOOR_LUFS) * FINE_BINS_PER_COARSE / HISTOGRAM_BIN_LU);
    return clamp(index, 0, COARSE_BIN_COUNT * FINE_BINS_PER_COARSE - 1);
}

/**
 * A multiset of window powers that answers the gated measures in constant time. Bins only sort the windows: each keeps the sum
 * of their real powers, so I is exact unless windows lie on both sides of the relative gate within 0.01 LU of it.
 */
export class GatingHistogram {
    private readonly coarseBins = new Bins(COARSE_BIN_COUNT);
    private readonly fineBins = new Map<number, Bins>();

    /** `count` is 1 to add a window and -1 to remove it. A `power` that is NaN or under the absolute gate is ignored. */
    add(power: number, count: 1 | -1): void {
        if (power > ABSOLUTE_GATE_POWER) {
            // Sums of single-precision values of similar size are exact in double precision, so a removal leaves no residue.
            const roundedPower = Math.fround(power);
            const index = getFineIndex(roundedPower);
            const coarseBin = Math.floor(index / FINE_BINS_PER_COARSE);
            this.coarseBins.add(coarseBin, roundedPower, count);
            this.getFineBins(coarseBin).add(index % FINE_BINS_PER_COARSE, roundedPower, count);
        }
    }

    /** Gated loudness in LUFS, when the windows are 400 ms blocks. */
    getIntegrated(): number {
        const { count, sum } = this.applyRelativeGate(INTEGRATED_GATE_RATIO);
        return count === 0 ? -Infinity : powerToLufs(sum / count);
    }

    /** Loudness range in LU, when the windows are short-term ones. */
    getLoudnessRange(): number {
        const lastIndex = this.applyRelativeGate(RANGE_GATE_RATIO).count - 1;
        if (lastIndex < 0) {
            return 0;
        }
        const getPercentile = (fraction: number): number => this.getLoudnessAtRank(lastIndex - Math.round(fraction * lastIndex));
        return getPercentile(0.95) - getPercentile(0.1);
    }

    /** A copy of the counts, in bins of HISTOGRAM_BIN_LU. */
    getCounts(): Int32Array {
        return new Int32Array(this.coarseBins.counts);
    }

    private getFineBins(coarseBin: number): Bins {
        let bins = this.fineBins.get(coarseBin);
        if (!bins) {
            bins = new Bins(FINE_BINS_PER_COARSE);
            this.fineBins.set(coarseBin, bins);
        }
        return bins;
    }

    /** Totals of the windows above `gateRatio` times the mean power. The fine bin that holds the gate is judged by its mean. */
    private applyRelativeGate(gateRatio: number): Totals {
        const ungated = this.coarseBins.getTotals(0);
        if (ungated.count === 0) {
            return ungated;
        }
        const gatePower = gateRatio * ungated.sum / ungated.count;
        const index = getFineIndex(gatePower);
        const coarseBin = Math.floor(index / FINE_BINS_PER_COARSE);
        const fineBin = index % FINE_BINS_PER_COARSE;
        const fineBins = this.getFineBins(coarseBin);
        const isGateBinKept = fineBins.sums[fineBin] > gatePower * fineBins.counts[fineBin];
        const fine = fineBins.getTotals(isGateBinKept ? fineBin : fineBin + 1);
        const coarse = this.coarseBins.getTotals(coarseBin + 1);
        return { count: fine.count + coarse.count, sum: fine.sum + coarse.sum };
    }

    private getLoudnessAtRank(rank: number): number {
        const coarse = this.coarseBins.findRank(rank);
        const fineBins = this.getFineBins(coarse.bin);
        const { bin } = fineBins.findRank(coarse.rankInBin);
        return powerToLufs(fineBins.sums[bin] / fineBins.counts[bin]);
    }
}
