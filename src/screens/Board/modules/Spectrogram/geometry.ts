import { CONTOUR_CELL_SIZE, SPECTROGRAM_ROW_COUNT, SPECTRUM_INTERVAL_MS } from '@/dsp/kernels/spectral/constants';
import { SPECTROGRAM_MAX_HZ, SPECTROGRAM_MIN_HZ } from '@/dsp/spectral/spectrogramRows';
import { type AxisTick, formatFrequencyTick, type Plot } from '../shared/plot';
import type { ModuleContext } from '../types';

export interface SpectrogramGeometry {
    plot: Plot;
    /** Points from one reading to the next. */
    columnWidth: number;
}

/** The colours of `theme.heatMap`. Step 0 is the background. */
export const STEP_COUNT = 16;
export const TILE_COLUMNS = 16;
/** A tile is traced this far into each neighbour, so that the edges of its shapes fall outside it and leave no seam. */
export const TILE_OVERLAP_COLUMNS = 2;
/** About ten seconds. */
const VISIBLE_TILE_COUNT = 16;
/** The tiles at both ends are partly in view, and another may be waiting to scroll in. */
export const TILE_SLOT_COUNT = VISIBLE_TILE_COUNT + 2;

export const COLUMNS_PER_SECOND = 1000 / SPECTRUM_INTERVAL_MS;
/** New columns are drawn in pairs, which halves the redrawing of the newest tile. The scroll is animated in between. */
export const COLUMNS_PER_DRAW = 2;
/** The picture's height in path units. */
export const PATH_HEIGHT = (SPECTROGRAM_ROW_COUNT - 1) * CONTOUR_CELL_SIZE;

const FREQUENCY_AXIS_WIDTH = 28;
const LEGEND_WIDTH = 44;
const TIME_AXIS_HEIGHT = 18;

/** Densest first, each with the plot height that it needs. */
const FREQUENCY_TICK_SETS = [
    { minHeight: 480, frequenciesHz: [20, 30, 50, 70, 100, 200, 300, 500, 700, 1000, 2000, 3000, 5000, 7000, 10000, 20000] },
    { minHeight: 190, frequenciesHz: [20, 50, 100, 200, 500, 1000, 2000, 5000, 10000, 20000] },
    { minHeight: 100, frequenciesHz: [30, 100, 300, 1000, 3000, 10000] },
];
const DECADES_HZ = [100, 1000, 10000];

export function getSpectrogramGeometry({ width, height, detail }: ModuleContext): SpectrogramGeometry {
    const plot = detail === 'minimal'
        ? { x: 0, y: 0, width, height }
        : { x: FREQUENCY_AXIS_WIDTH, y: 0, width: width - FREQUENCY_AXIS_WIDTH - LEGEND_WIDTH, height: height - TIME_AXIS_HEIGHT };
    // An even number of points is a whole number of pixels at 1.5x too. A tile that ends mid-pixel shows a seam.
    const tileWidth = 2 * Math.ceil(plot.width / VISIBLE_TILE_COUNT / 2);
    return { plot, columnWidth: tileWidth / TILE_COLUMNS };
}

export function getFrequencyTicks({ height }: Plot): AxisTick[] {
    const frequenciesHz = FREQUENCY_TICK_SETS.find(({ minHeight }) => height >= minHeight)?.frequenciesHz ?? DECADES_HZ;
    return frequenciesHz.map((frequencyHz) => ({
        position: height * Math.log(SPECTROGRAM_MAX_HZ / frequencyHz) / Math.log(SPECTROGRAM_MAX_HZ / SPECTROGRAM_MIN_HZ),
        label: formatFrequencyTick(frequencyHz),
    }));
}
