import { clamp } from '@/utility/clamp';
import { getScaleFraction, type LoudnessScale } from '../shared/loudness/scale';
import type { ModuleContext } from '../types';
import { createToolbarLayout, type ToolbarLayout } from './toolbarLayout';
import type { Viewport } from './viewport';

export const COLUMNS_PER_TILE = 64;
const MIN_COLUMN_WIDTH = 2;
const LANE_GAP = 4;
const LOUDNESS_LANE_SHARE = 0.78;
const PEAK_LANE_DBTP = { minimum: -33, maximum: 3 };

/** The parts of the timeline, in points. The plot is the loudness lane above the true-peak lane, and starts at y = 0. */
export interface TimelineGeometry {
    /** Of the scale, the plot and the histogram together. */
    width: number;
    fontSize: number;
    plotLeft: number;
    plotWidth: number;
    plotHeight: number;
    loudnessHeight: number;
    peakTop: number;
    histogramLeft: number;
    histogramWidth: number;
    rulerHeight: number;
    toolbar: ToolbarLayout;
}

/** Maps records to the plot. Tiles are a whole number of points wide and apart, so that no seam shows between them. */
export interface Projection {
    /** A power of two, which the programme record summarises in constant time. */
    recordsPerColumn: number;
    tileWidth: number;
    /** The most tiles that can be on screen at once. */
    tileCount: number;
    pointsPerRecord: number;
    /** The distance from record 0 to the plot's left edge. */
    scrollOffset: number;
}

export function createGeometry(area: Pick<ModuleContext, 'width' | 'height'>): TimelineGeometry {
    const toolbar = createToolbarLayout(area.width, area.height);
    const width = area.width - (toolbar.isBesidePlot ? toolbar.width + LANE_GAP : 0);
    const height = area.height - (toolbar.isBesidePlot ? 0 : toolbar.height);
    const fontSize = width >= 900 && height >= 400 ? 14 : 11;
    const plotLeft = fontSize * 3;
    const rulerHeight = fontSize + 11;
    const plotHeight = Math.max(2 * LANE_GAP, height - rulerHeight);
    const peakTop = Math.round(plotHeight * LOUDNESS_LANE_SHARE);
    const histogramWidth = Math.round(clamp(width * 0.09, 28, 120));
    const histogramLeft = width - histogramWidth;
    return {
        width,
        fontSize,
        plotLeft,
        plotWidth: Math.max(1, histogramLeft - LANE_GAP - plotLeft),
        plotHeight,
        loudnessHeight: peakTop - LANE_GAP,
        peakTop,
        histogramLeft,
        histogramWidth,
        rulerHeight,
        toolbar,
    };
}

export function createProjection({ centre, span }: Viewport, plotWidth: number): Projection {
    const recordsPerColumn = 2 ** Math.max(0, Math.ceil(Math.log2(span * MIN_COLUMN_WIDTH / plotWidth)));
    const recordsPerTile = recordsPerColumn * COLUMNS_PER_TILE;
    const tileWidth = Math.floor(recordsPerTile * plotWidth / span);
    const pointsPerRecord = tileWidth / recordsPerTile;
    const scrollOffset = Math.round(centre * pointsPerRecord - plotWidth / 2);
    return { recordsPerColumn, tileWidth, tileCount: Math.ceil(plotWidth / tileWidth) + 1, pointsPerRecord, scrollOffset };
}

/** From the plot's left edge. */
export function getRecordX({ pointsPerRecord, scrollOffset }: Projection, record: number): number {
    return record * pointsPerRecord - scrollOffset;
}

export function getLoudnessY({ loudnessHeight }: TimelineGeometry, scale: LoudnessScale, lufs: number): number {
    return loudnessHeight * (1 - getScaleFraction(scale, lufs));
}

export function getPeakY({ peakTop, plotHeight }: TimelineGeometry, dbtp: number): number {
    const { minimum, maximum } = PEAK_LANE_DBTP;
    return plotHeight - (plotHeight - peakTop) * clamp((dbtp - minimum) / (maximum - minimum), 0, 1);
}
