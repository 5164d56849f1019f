import { getWeightingDb } from '@/dsp/level/weightingCurves';
import { ROW_FREQUENCIES_HZ } from '@/dsp/spectral/spectrogramRows';
import type { ContourScale } from '@/metering/spectral/SpectrogramHistory';
import { SPECTRUM } from '@/metering/spectral/spectrum';
import type { StartPainter } from '../types';
import { STEP_COUNT, TILE_COLUMNS, TILE_OVERLAP_COLUMNS, TILE_SLOT_COUNT } from './geometry';

export interface TileMarkNames {
    /** The column at which the tile starts. Its paths start TILE_OVERLAP_COLUMNS earlier. */
    firstColumn: string;
    /** The paths of steps 1 and up, each drawn over the one before. */
    steps: string[];
}

/** Tile `n` is drawn in slot `n % TILE_SLOT_COUNT`, where it replaces the tile that has scrolled out of view. */
export const TILE_SLOTS: readonly TileMarkNames[] = Array.from({ length: TILE_SLOT_COUNT }, (_slot, slot) => ({
    firstColumn: `tile-${slot}-column`,
    steps: Array.from({ length: STEP_COUNT - 1 }, (_step, index) => `tile-${slot}-step-${index + 1}`),
}));

/** Marks: `newest-column`, and those of TILE_SLOTS. Only the tiles that hold new columns are traced; the rest never change. */
export const startPainter: StartPainter = ({ source, settings, subscribe }, setMark) => {
    const scale: ContourScale = {
        floorsDb: Float32Array.from(ROW_FREQUENCIES_HZ, (rowHz) => settings.scaleMinDb - getWeightingDb(settings.weighting, rowHz)),
        stepDb: (settings.scaleMaxDb - settings.scaleMinDb) / STEP_COUNT,
        topStep: STEP_COUNT - 1,
    };
    let firstUnfinishedTile = 0;

    return subscribe(source.id, SPECTRUM, ({ index: newestColumn, history }) => {
        const newestTile = Math.floor(newestColumn / TILE_COLUMNS);
        for (let tile = Math.max(0, firstUnfinishedTile, newestTile - TILE_SLOT_COUNT + 1); tile <= newestTile; tile++) {
            const names = TILE_SLOTS[tile % TILE_SLOT_COUNT];
            const firstColumn = tile * TILE_COLUMNS;
            const lastColumn = Math.min(firstColumn + TILE_COLUMNS + TILE_OVERLAP_COLUMNS, newestColumn);
            const paths = history.traceColumns(firstColumn - TILE_OVERLAP_COLUMNS, lastColumn, scale);
            paths.forEach((path, index) => setMark(names.steps[index], path));
            setMark(names.firstColumn, firstColumn);
        }
        setMark('newest-column', newestColumn);
        firstUnfinishedTile = Math.floor((newestColumn - history.provisionalColumnCount - TILE_OVERLAP_COLUMNS) / TILE_COLUMNS);
    });
};
