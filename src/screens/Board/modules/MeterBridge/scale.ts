import type { ModuleSettings, Zone } from '@/store/board/types';
import { formatSignedNumber } from '@/utility/formatNumber';

export interface LevelRange {
    minDb: number;
    maxDb: number;
}

export interface Tick {
    levelDb: number;
    label: string;
}

export interface LevelScale {
    unit: string;
    /** From the top down. */
    ticks: Tick[];
    /** The line-up level in dBFS, on scales that have one. */
    referenceDb: number | null;
}

const K_ZERO_DBFS = { k12: -12, k14: -14, k20: -20 };
const K_AMBER_SPAN_DB = 4;
const K_STEPS_DB = [1, 2, 4, 8, 12, 20, 40];
const DIGITAL_STEPS_DB = [1, 2, 3, 6, 10, 20, 30, 60];
const LINE_UP_DBFS = -18;
const DIN_ZERO_DBFS = -9;
const DIN_TICKS = [5, 0, -5, -10, -20, -30, -40, -50].map((mark) => ({ levelDb: mark + DIN_ZERO_DBFS, label: formatSignedNumber(mark) }));
const BBC_TICKS = [7, 6, 5, 4, 3, 2, 1].map((mark) => ({ levelDb: LINE_UP_DBFS + 4 * (mark - 4), label: String(mark) }));

/** Evenly spaced ticks that count from `zeroDb`, at the finest of `stepsDb` that is at least `minimumStepDb`. */
function createEvenTicks(range: LevelRange, zeroDb: number, stepsDb: number[], minimumStepDb: number): Tick[] {
    const stepDb = stepsDb.find((step) => step >= minimumStepDb) ?? stepsDb[stepsDb.length - 1];
    const ticks: Tick[] = [];
    for (let mark = Math.floor((range.maxDb - zeroDb) / stepDb) * stepDb; mark + zeroDb >= range.minDb; mark -= stepDb) {
        ticks.push({ levelDb: mark + zeroDb, label: formatSignedNumber(mark) });
    }
    return ticks;
}

function selectFittingTicks(ticks: Tick[], range: LevelRange, minimumStepDb: number): Tick[] {
    const selected: Tick[] = [];
    for (const tick of ticks.filter(({ levelDb }) => levelDb >= range.minDb && levelDb <= range.maxDb)) {
        if ((selected.at(-1)?.levelDb ?? Infinity) - tick.levelDb >= minimumStepDb) {
            selected.push(tick);
        }
    }
    return selected;
}

/** A K-System scale, or else the scale of the ballistics. Ticks are at least `minimumStepDb` apart. */
export function getLevelScale({ ballistics, kSystem }: ModuleSettings, range: LevelRange, minimumStepDb: number): LevelScale {
    if (kSystem !== 'off') {
        const zeroDb = K_ZERO_DBFS[kSystem];
        return { unit: `K${zeroDb}`, ticks: createEvenTicks(range, zeroDb, K_STEPS_DB, minimumStepDb), referenceDb: zeroDb };
    }
    if (ballistics === 'iec') {
        return { unit: 'dBFS', ticks: createEvenTicks(range, 0, DIGITAL_STEPS_DB, minimumStepDb), referenceDb: null };
    }
    const ticks = selectFittingTicks(ballistics === 'din' ? DIN_TICKS : BBC_TICKS, range, minimumStepDb);
    return { unit: ballistics === 'din' ? 'DIN' : 'PPM', ticks, referenceDb: LINE_UP_DBFS };
}

/** The K-System fixes where the top two zones start: at its 0 and +4. */
export function getLevelZones({ zones, kSystem }: ModuleSettings): Zone[] {
    if (kSystem === 'off') {
        return zones;
    }
    const zeroDb = K_ZERO_DBFS[kSystem];
    return [
        ...zones.slice(0, 3).map((zone) => ({ ...zone, fromDb: Math.min(zone.fromDb, zeroDb) })),
        { ...zones[3], fromDb: zeroDb },
        { ...zones[4], fromDb: zeroDb + K_AMBER_SPAN_DB },
    ];
}
