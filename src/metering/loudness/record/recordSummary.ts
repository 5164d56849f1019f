import { IS_CLIPPED } from './RecordPage';
import type { RecordStore } from './RecordStore';
import { SummaryTree } from './SummaryTree';

// Fields of a record summary.
export const MEASURED_COUNT = 0;
export const CLIPPED_COUNT = 1;
export const MAX_PEAK = 2;
export const MAX_MOMENTARY_CODE = 3;
export const MAX_SHORT_TERM_POWER = 4;
/** The reciprocal of the lowest short-term power: Infinity for a silent window, zero when there is no window. */
export const MAX_SHORT_TERM_RECIPROCAL = 5;

function scanRecords(store: RecordStore, start: number, end: number, summary: number[]): void {
    const page = store.findPage(start);
    if (!page) {
        return;
    }
    const { powers, flags, peaks, maxMomentaryCodes, shortTermPowers } = page;
    const endIndex = Math.min(end - page.start, page.endIndex);
    // Every comparison with NO_POWER is false.
    for (let index = start - page.start; index < endIndex; index++) {
        if (powers[index] >= 0) {
            summary[MEASURED_COUNT]++;
        }
        if (flags[index] & IS_CLIPPED) {
            summary[CLIPPED_COUNT]++;
        }
        if (peaks[index] > summary[MAX_PEAK]) {
            summary[MAX_PEAK] = peaks[index];
        }
        if (maxMomentaryCodes[index] > summary[MAX_MOMENTARY_CODE]) {
            summary[MAX_MOMENTARY_CODE] = maxMomentaryCodes[index];
        }
        const shortTermPower = shortTermPowers[index];
        if (shortTermPower > summary[MAX_SHORT_TERM_POWER]) {
            summary[MAX_SHORT_TERM_POWER] = shortTermPower;
        }
        if (1 / shortTermPower > summary[MAX_SHORT_TERM_RECIPROCAL]) {
            summary[MAX_SHORT_TERM_RECIPROCAL] = 1 / shortTermPower;
        }
    }
}

export function createRecordSummaries(store: RecordStore): SummaryTree {
    return new SummaryTree({
        fieldCount: MAX_SHORT_TERM_RECIPROCAL + 1,
        sumFieldCount: CLIPPED_COUNT + 1,
        scanRecords: (start, end, summary) => scanRecords(store, start, end, summary),
    });
}
