import { CONTOUR_CELL_SIZE } from '@/dsp/kernels/spectral/constants';
import { getWeightingDb } from '@/dsp/level/weightingCurves';
import { ROW_FREQUENCIES_HZ } from '@/dsp/spectral/spectrogramRows';
import type { ContourOptions } from '@/metering/spectral/SpectrogramHistory';
import { SPECTRUM } from '@/metering/spectral/spectrum';
import type { ModuleContext, StartPainter } from '../types';
import {
    COLUMNS_PER_DRAW, getSpectrogramGeometry, PATH_HEIGHT, STEP_COUNT, TILE_COLUMNS, TILE_OVERLAP_COLUMNS, TILE_SLOT_COUNT,
} from './geometry';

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

/** In square points. Neighbouring colours are so close that an error of this size between them cannot be seen. */
const AREA_TOLERANCE = 0.8;

function getContourOptions(context: ModuleContext): ContourOptions {
    const { scaleMinDb, scaleMaxDb, weighting } = context.settings;
    const { plot, columnWidth } = getSpectrogramGeometry(context);
    const areaTolerance = AREA_TOLERANCE * (CONTOUR_CELL_SIZE / columnWidth) * (PATH_HEIGHT / plot.height);
    return {
        floorsDb: Float32Array.from(ROW_FREQUENCIES_HZ, (rowHz) => scaleMinDb - getWeightingDb(weighting, rowHz)),
        stepDb: (scaleMaxDb - scaleMinDb) / STEP_COUNT,
        topStep: STEP_COUNT - 1,
        // Beyond one cell, a small module would lose short notes.
        areaTolerance: Math.min(areaTolerance, CONTOUR_CELL_SIZE ** 2),
    };
}

/** Marks: `newest-column`, and those of TILE_SLOTS. Only the tiles that hold new columns are traced; the rest never change. */
export const startPainter: StartPainter = (context, setMark) => {
    const options = getContourOptions(context);
    let drawnColumn = -1;

    return context.subscribe(context.source.id, SPECTRUM, ({ index, history }) => {
        const newestColumn = index - index % COLUMNS_PER_DRAW;
        if (newestColumn === drawnColumn) {
            return;
        }
        const newestTile = Math.floor(newestColumn / TILE_COLUMNS);
        const firstChangedTile = Math.floor((drawnColumn - history.provisionalColumnCount - TILE_OVERLAP_COLUMNS) / TILE_COLUMNS);
        for (let tile = Math.max(0, firstChangedTile, newestTile - TILE_SLOT_COUNT + 1); tile <= newestTile; tile++) {
            const names = TILE_SLOTS[tile % TILE_SLOT_COUNT];
            const firstColumn = tile * TILE_COLUMNS;
            const lastColumn = Math.min(firstColumn + TILE_COLUMNS + TILE_OVERLAP_COLUMNS, newestColumn);
            const paths = history.traceColumns(firstColumn - TILE_OVERLAP_COLUMNS, lastColumn, options);
            paths.forEach((path, stepIndex) => setMark(names.steps[stepIndex], path));
            setMark(names.firstColumn, firstColumn);
        }
        setMark('newest-column', newestColumn);
        drawnColumn = newestColumn;
    });
};
