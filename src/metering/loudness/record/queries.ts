import { amplitudeToDb, dbToAmplitude } from '@/dsp/decibels';
import { powerToLufs } from '@/dsp/loudness/lufs';
import { RECORDS_PER_SECOND, type HistoryColumn, type ProgrammeFigures, type RecordRange, type TruePeakOver } from '../types';
import { BLOCK_LENGTH, getMeanPower, SHORT_TERM_LENGTH } from './LoudnessWindows';
import type { ProgrammeRecord } from './ProgrammeRecord';
import { joinRanges } from './RangeSet';
import { decodeLevel, encodeLevel, IS_CLIPPED, PEAK_CHANNEL_MASK } from './RecordPage';
import {
    CLIPPED_COUNT, MAX_MOMENTARY_CODE, MAX_PEAK, MAX_SHORT_TERM_POWER, MAX_SHORT_TERM_RECIPROCAL, MEASURED_COUNT,
} from './recordSummary';

export function getExtent(programme: ProgrammeRecord): RecordRange | null {
    return joinRanges(programme.store.extent, programme.gaps.getExtent());
}

/** An infinite bound of `range` stands for that end of what `programme` or `master` has played. */
function countUnplayedRecords(programme: ProgrammeRecord, range: RecordRange, master: ProgrammeRecord): number {
    const played = joinRanges(programme.played.getExtent(), master.played.getExtent());
    if (!played) {
        return Number.isFinite(range.end - range.start) ? Math.max(0, range.end - range.start) : 0;
    }
    // A partly played record at either end of the programme is not an unplayed stretch.
    const stored = programme.store.extent ?? played;
    const isStartOpen = range.start === -Infinity || (range.start === played.start - 1 && range.start === stored.start);
    const isEndOpen = range.end === Infinity || (range.end === played.end + 1 && range.end === stored.end);
    const start = isStartOpen ? played.start : range.start;
    const end = isEndOpen ? played.end : range.end;
    return Math.max(0, end - start) - programme.played.count(start, end).recordCount;
}

/** Max M and Max S over the windows that lie wholly in `range`, whose records `summary` covers. */
function findMaxima({ store, summaries }: ProgrammeRecord, { start, end }: RecordRange, summary: number[]): { maxM: number; maxS: number } {
    if (start === -Infinity) {
        return { maxM: decodeLevel(summary[MAX_MOMENTARY_CODE]), maxS: powerToLufs(summary[MAX_SHORT_TERM_POWER]) };
    }
    const firstBlockEnd = start + BLOCK_LENGTH;
    const firstBlockPower = firstBlockEnd <= end ? getMeanPower(store.readPowers(start, firstBlockEnd), 0, BLOCK_LENGTH) : 0;
    return {
        maxM: decodeLevel(Math.max(encodeLevel(firstBlockPower), summaries.summarise(firstBlockEnd, end)[MAX_MOMENTARY_CODE])),
        maxS: powerToLufs(summaries.summarise(start + SHORT_TERM_LENGTH - 1, end)[MAX_SHORT_TERM_POWER]),
    };
}

/** `master` is the first source's record: what it has played and `programme` has not counts as unplayed. */
export function computeFigures(programme: ProgrammeRecord, range: RecordRange, master: ProgrammeRecord): ProgrammeFigures {
    const { blocks, shortTerms } = programme.windows.select(range);
    const summary = programme.summaries.summarise(range.start, range.end);
    const { maxM, maxS } = findMaxima(programme, range, summary);
    const gaps = programme.gaps.count(range.start, range.end);
    return {
        integrated: blocks.getIntegrated(),
        lra: shortTerms.getLoudnessRange(),
        maxM,
        maxS,
        truePeak: amplitudeToDb(summary[MAX_PEAK]),
        measuredSeconds: summary[MEASURED_COUNT] / RECORDS_PER_SECOND,
        gapCount: gaps.runCount,
        gapSeconds: gaps.recordCount / RECORDS_PER_SECOND,
        unplayedSeconds: countUnplayedRecords(programme, range, master) / RECORDS_PER_SECOND,
        isClipped: summary[CLIPPED_COUNT] > 0,
    };
}

export function getHistoryColumn(programme: ProgrammeRecord, start: number, end: number): HistoryColumn {
    programme.windows.refreshShortTerms();
    const summary = programme.summaries.summarise(start, end);
    const maximum = powerToLufs(summary[MAX_SHORT_TERM_POWER]);
    const reciprocal = summary[MAX_SHORT_TERM_RECIPROCAL];
    return {
        shortTerm: reciprocal === 0 ? null : { minimum: Math.min(powerToLufs(1 / reciprocal), maximum), maximum },
        truePeak: amplitudeToDb(summary[MAX_PEAK]),
        hasGap: programme.gaps.findRun(start, end) !== null,
    };
}

export function listOvers({ store, summaries }: ProgrammeRecord, range: RecordRange, ceilingDbtp: number, limit: number): TruePeakOver[] {
    const ceiling = dbToAmplitude(ceilingDbtp);
    const overs: TruePeakOver[] = [];
    let runEnd = -Infinity;
    let runPeak = 0;

    function addRecord(record: number, peak: number, flags: number): void {
        if (record !== runEnd) {
            overs.push({ record, truePeak: -Infinity, channel: 0, isClipped: false });
            runPeak = 0;
        }
        const over = overs[overs.length - 1];
        if (peak > runPeak) {
            runPeak = peak;
            over.record = record;
            over.truePeak = amplitudeToDb(peak);
            over.channel = flags & PEAK_CHANNEL_MASK;
        }
        over.isClipped ||= (flags & IS_CLIPPED) !== 0;
        runEnd = record + 1;
    }

    summaries.visitLeavesAbove(MAX_PEAK, ceiling, range.start, (leafStart, leafEnd) => {
        const page = store.findPage(leafStart);
        const end = Math.min(leafEnd, range.end);
        for (let record = Math.max(leafStart, range.start); page && record < end; record++) {
            if (page.peaks[record - page.start] > ceiling) {
                addRecord(record, page.peaks[record - page.start], page.flags[record - page.start]);
            }
        }
        // The last run may continue in the next leaf, so the search ends only when one more has begun.
        return overs.length <= limit && leafEnd < range.end;
    });
    return overs.slice(0, limit);
}
