/** A rectangle of a module, in whole points. */
export interface Plot {
    x: number;
    y: number;
    width: number;
    height: number;
}

export interface AxisTick {
    /** The coordinate along the tick's axis. */
    position: number;
    label: string;
}

const LEVEL_STEPS_DB = [1, 2, 5, 10, 20, 30, 60];

/** Round levels from `maxDb` down to `minDb`, as close as `minSpacing` points allow on an axis `length` points long. */
export function getRoundLevels(minDb: number, maxDb: number, length: number, minSpacing: number): number[] {
    const minStepDb = minSpacing * (maxDb - minDb) / length;
    const stepDb = LEVEL_STEPS_DB.find((step) => step >= minStepDb) ?? Math.ceil(minStepDb / 10) * 10;
    const levels: number[] = [];
    for (let levelDb = Math.floor(maxDb / stepDb) * stepDb; levelDb >= minDb; levelDb -= stepDb) {
        levels.push(levelDb);
    }
    return levels;
}

/** `63`, `1k`, `1.25k`. */
export function formatFrequencyTick(frequencyHz: number): string {
    return frequencyHz < 1000 ? String(frequencyHz) : `${frequencyHz / 1000}k`;
}
