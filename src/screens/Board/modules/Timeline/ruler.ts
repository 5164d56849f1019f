import { RECORDS_PER_SECOND } from '@/metering/loudness/types';
import { formatClockTime, getSecondPosition, getTimecodeSecond, type TimecodeClock } from '@/utility/timecode';
import type { Viewport } from './viewport';

const TICK_STEPS_SECONDS = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 10800, 21600];
const WIDEST_TICK_STEP_SECONDS = 43200;
/** In a wider view a finger cannot tell tenths of a second apart. */
const MAX_SPAN_FOR_TENTHS = 20 * RECORDS_PER_SECOND;

interface RulerTick {
    record: number;
    label: string;
}

function getRecordSecond(record: number, clock: TimecodeClock): number {
    return getTimecodeSecond(record * clock.sampleRate / RECORDS_PER_SECOND, clock);
}

function getSecondRecord(second: number, clock: TimecodeClock): number {
    return getSecondPosition(second, clock) * RECORDS_PER_SECOND / clock.sampleRate;
}

/** About `maxCount` ticks or fewer, on round timecodes. At 23.976 and 29.97 those drift away from round numbers of records. */
export function listRulerTicks({ centre, span }: Viewport, clock: TimecodeClock, maxCount: number): RulerTick[] {
    const step = TICK_STEPS_SECONDS.find((seconds) => span / RECORDS_PER_SECOND / seconds <= maxCount) ?? WIDEST_TICK_STEP_SECONDS;
    const lastSecond = getRecordSecond(centre + span / 2, clock);
    const ticks: RulerTick[] = [];
    for (let second = Math.ceil(getRecordSecond(centre - span / 2, clock) / step) * step; second <= lastSecond; second += step) {
        ticks.push({ record: getSecondRecord(second, clock), label: formatClockTime(second) });
    }
    return ticks.filter(({ record }) => record >= centre - span / 2);
}

/** The record under the cursor: the viewport's centre, snapped to a whole second of timecode unless zoomed in. */
export function getCursorRecord({ centre, span }: Viewport, clock: TimecodeClock): number {
    if (span <= MAX_SPAN_FOR_TENTHS) {
        return Math.round(centre);
    }
    return Math.ceil(getSecondRecord(getRecordSecond(centre + RECORDS_PER_SECOND / 2, clock), clock));
}
