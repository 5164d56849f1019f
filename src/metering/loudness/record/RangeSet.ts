import type { RecordRange } from '../types';

/** The smallest range that contains both. */
export function joinRanges(first: RecordRange | null, second: RecordRange | null): RecordRange | null {
    if (!first || !second) {
        return first ?? second;
    }
    return { start: Math.min(first.start, second.start), end: Math.max(first.end, second.end) };
}

/** A set of records, held as sorted runs that neither overlap nor touch. A run of any length costs the same. */
export class RangeSet {
    private readonly runs: RecordRange[] = [];

    add(start: number, end: number): void {
        const first = this.findFirstRunEndingAfter(start - 1);
        const merged = { start, end };
        let next = first;
        for (; next < this.runs.length && this.runs[next].start <= end; next++) {
            merged.start = Math.min(merged.start, this.runs[next].start);
            merged.end = Math.max(merged.end, this.runs[next].end);
        }
        this.runs.splice(first, next - first, merged);
    }

    delete(start: number, end: number): void {
        let index = this.findFirstRunEndingAfter(start);
        while (index < this.runs.length && this.runs[index].start < end) {
            const run = this.runs[index];
            const remainders = [{ start: run.start, end: start }, { start: end, end: run.end }].filter((part) => part.start < part.end);
            this.runs.splice(index, 1, ...remainders);
            index += remainders.length;
        }
    }

    /** The first run that overlaps `start` to `end`, unclipped. */
    findRun(start: number, end: number): RecordRange | null {
        const index = this.findFirstRunEndingAfter(start);
        return index < this.runs.length && this.runs[index].start < end ? this.runs[index] : null;
    }

    /** The runs that overlap `start` to `end`, and their records inside it. */
    count(start: number, end: number): { runCount: number; recordCount: number } {
        const counts = { runCount: 0, recordCount: 0 };
        if (start >= end) {
            return counts;
        }
        for (let index = this.findFirstRunEndingAfter(start); index < this.runs.length && this.runs[index].start < end; index++) {
            counts.runCount++;
            counts.recordCount += Math.min(end, this.runs[index].end) - Math.max(start, this.runs[index].start);
        }
        return counts;
    }

    getExtent(): RecordRange | null {
        return this.runs.length === 0 ? null : { start: this.runs[0].start, end: this.runs[this.runs.length - 1].end };
    }

    private findFirstRunEndingAfter(record: number): number {
        let low = 0;
        let high = this.runs.length;
        while (low < high) {
            const middle = (low + high) >> 1;
            if (this.runs[middle].end > record) {
                high = middle;
            } else {
                low = middle + 1;
            }
        }
        return low;
    }
}
