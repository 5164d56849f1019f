import { dbToAmplitude } from '@/dsp/decibels';
import { lufsToPower } from '@/dsp/loudness/lufs';
import type { ProgrammeRecord } from '@/metering/loudness/record/ProgrammeRecord';
import { computeFigures } from '@/metering/loudness/record/queries';

export const WHOLE_PROGRAMME = { start: -Infinity, end: Infinity };

/** A fully played record, long after the last jump. */
const SETTLED_SPAN = { from: 0, to: 4800, length: 4800, preRollRecordCount: 100 };

/** Writes records `start` to `end` with no audio. Each one's loudness, Max M and true peak are `getLevel(record)`. */
export function writeRecords(programme: ProgrammeRecord, start: number, end: number, getLevel: (record: number) => number) {
    for (let record = start; record < end; record++) {
        const level = getLevel(record);
        const power = lufsToPower(level);
        const peak = dbToAmplitude(level);
        programme.write(record, SETTLED_SPAN, {
            power, maxMomentaryPower: power, peak, peakChannel: 0, isClipped: false, delayedPeak: 0, delayedPeakChannel: 0,
        });
    }
}

export function getRecordFigures(programme: ProgrammeRecord, range = WHOLE_PROGRAMME) {
    return computeFigures(programme, range, programme);
}
