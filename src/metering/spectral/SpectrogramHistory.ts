import type { Kernels } from '@/dsp/kernelInterface';
import { SPECTROGRAM_ROW_COUNT, SPECTRUM_FLOOR_DB } from '@/dsp/kernels/spectral/constants';
import { readPathText } from './readPathText';

export interface ContourOptions {
    /** For each row, the level of step 0 in dBFS. */
    floorsDb: Float32Array;
    stepDb: number;
    topStep: number;
    /** In square path units: how much an edge may cut off to save corners. */
    areaTolerance: number;
}

/** 14 s: the tiles of a module, and the second by which a nudge can hold a reading. */
const COLUMN_CAPACITY = 350;

/** The latest columns of a spectrogram. Column 0 is the first reading; earlier columns are silent. */
export class SpectrogramHistory {
    /** How many columns before the newest are still rewritten by `appendColumn`. */
    readonly provisionalColumnCount: number;
    private readonly levelsDb = new Float32Array(COLUMN_CAPACITY * SPECTROGRAM_ROW_COUNT).fill(SPECTRUM_FLOOR_DB);
    /** Item `age` is a view of the rows of the kernel's output that are delayed by `age` readings or more. */
    private readonly delayedRows: Float32Array[];
    private columnCount = 0;

    /** `rowDelays` is in readings, and never increases from one row to the next. */
    constructor(private readonly kernels: Kernels, rowDelays: readonly number[]) {
        this.provisionalColumnCount = rowDelays[0];
        this.delayedRows = Array.from({ length: this.provisionalColumnCount + 1 }, (_value, age) => {
            return kernels.spectrogramColumnOutput.subarray(0, rowDelays.filter((delay) => delay >= age).length);
        });
    }

    /**
     * Stores the kernel's latest column, and returns its index. A row with a long window is filed at that window's centre,
     * so that a sweep stays straight, and stands in for the columns after it until they are measured.
     */
    appendColumn(): number {
        const column = this.columnCount++;
        this.delayedRows.forEach((rows, age) => this.levelsDb.set(rows, getColumnOffset(column - age)));
        return column;
    }

    /** Returns path data for steps 1 to `topStep`: the outline of everything at or above each. See `traceContours` for the units. */
    traceColumns(firstColumn: number, lastColumn: number, { floorsDb, stepDb, topStep, areaTolerance }: ContourOptions): string[] {
        const { kernels, levelsDb } = this;
        const columnCount = lastColumn - firstColumn + 1;
        const start = getColumnOffset(firstColumn);
        const end = start + columnCount * SPECTROGRAM_ROW_COUNT;
        kernels.contourLevelInput.set(levelsDb.subarray(start, end));
        if (end > levelsDb.length) {
            kernels.contourLevelInput.set(levelsDb.subarray(0, end - levelsDb.length), levelsDb.length - start);
        }
        kernels.contourFloorInput.set(floorsDb);
        kernels.loadContourGrid(columnCount, stepDb, topStep);

        const paths: string[] = [];
        for (let step = 1; step <= topStep; step++) {
            paths.push(readPathText(kernels, kernels.traceContours(step, areaTolerance)));
        }
        return paths;
    }
}

function getColumnOffset(column: number): number {
    return (column + COLUMN_CAPACITY) % COLUMN_CAPACITY * SPECTROGRAM_ROW_COUNT;
}
