import type { HistoryColumn } from '@/metering/loudness/types';
import type { LoudnessScale } from '../shared/loudness/scale';
import { formatCoordinate, formatRectangle } from '../shared/pathData';
import { COLUMNS_PER_TILE, getLoudnessY, getPeakY, type Projection, type TimelineGeometry } from './geometry';

export const TILE_PARTS = ['area', 'trace', 'peaks', 'overs', 'gaps'] as const;

type TilePaths = Record<typeof TILE_PARTS[number], string>;

export interface TileOptions {
    geometry: TimelineGeometry;
    projection: Projection;
    scale: LoudnessScale;
    overThresholdDbtp: number;
    readColumn(start: number, end: number): HistoryColumn;
}

/** One column's fragments of path data. A fragment is empty when the column has nothing to draw there. */
interface ColumnText {
    x: string;
    /** The points of the highest and the lowest short-term loudness. */
    upper: string;
    lower: string;
    peak: string;
    over: string;
    gap: string;
}

/** The trace crosses a tile's edges, so a tile also holds the nearest column of each neighbour. */
const STORED_COLUMN_COUNT = COLUMNS_PER_TILE + 2;

/** A fixed stretch of history as path data in its own coordinates. It keeps each column's text and rereads only what it is told to. */
export class HistoryTile {
    private readonly columns: ColumnText[] = [];
    private readonly firstColumn: number;

    constructor(readonly index: number, private readonly options: TileOptions) {
        this.firstColumn = index * COLUMNS_PER_TILE - 1;
        for (let offset = 0; offset < STORED_COLUMN_COUNT; offset++) {
            this.columns.push(this.formatColumn(offset));
        }
    }

    /** Rereads the columns that hold records `start` to `end`, `end` excluded. Returns whether the drawing changed. */
    refresh(start: number, end: number): boolean {
        const { recordsPerColumn } = this.options.projection;
        const lastOffset = Math.min(STORED_COLUMN_COUNT - 1, Math.floor((end - 1) / recordsPerColumn) - this.firstColumn);
        let hasChanged = false;
        for (let offset = Math.max(0, Math.floor(start / recordsPerColumn) - this.firstColumn); offset <= lastOffset; offset++) {
            const { upper, lower, peak, over, gap } = this.columns[offset];
            const next = this.formatColumn(offset);
            hasChanged ||= next.upper !== upper || next.lower !== lower || next.peak !== peak || next.over !== over || next.gap !== gap;
            this.columns[offset] = next;
        }
        return hasChanged;
    }

    getPaths(): TilePaths {
        const { loudnessHeight, plotHeight } = this.options.geometry;
        const paths = { area: '', trace: '', peaks: '', overs: '', gaps: '' };
        let upperEdge = '';
        let lowerEdge = '';
        this.columns.forEach((column, offset) => {
            paths.peaks += column.peak;
            paths.overs += column.over;
            paths.gaps += column.gap;
            if (!column.upper) {
                return;
            }
            if (!upperEdge) {
                paths.area += `M${column.x} ${loudnessHeight}`;
            }
            upperEdge += column.upper;
            lowerEdge = column.lower + lowerEdge;
            if (!this.columns[offset + 1]?.upper) {
                paths.area += `${upperEdge}V${loudnessHeight}z`;
                paths.trace += `M${upperEdge.slice(1)}${lowerEdge}z`;
                upperEdge = '';
                lowerEdge = '';
            }
        });
        paths.peaks = `M0 ${plotHeight}${paths.peaks}V${plotHeight}z`;
        return paths;
    }

    private formatColumn(offset: number): ColumnText {
        const { geometry, projection: { recordsPerColumn, tileWidth }, scale, overThresholdDbtp, readColumn } = this.options;
        const start = (this.firstColumn + offset) * recordsPerColumn;
        const { shortTerm, truePeak, hasGap } = readColumn(start, start + recordsPerColumn);
        const columnWidth = tileWidth / COLUMNS_PER_TILE;
        const right = offset * columnWidth;
        const left = right - columnWidth;
        const x = formatCoordinate(right - columnWidth / 2);
        return {
            x,
            upper: shortTerm ? `L${x} ${formatCoordinate(getLoudnessY(geometry, scale, shortTerm.maximum))}` : '',
            lower: shortTerm ? `L${x} ${formatCoordinate(getLoudnessY(geometry, scale, shortTerm.minimum))}` : '',
            peak: `V${formatCoordinate(getPeakY(geometry, truePeak))}H${formatCoordinate(right)}`,
            over: truePeak > overThresholdDbtp ? formatRectangle(left, geometry.peakTop, right, geometry.plotHeight) : '',
            gap: hasGap ? formatRectangle(left, 0, right, geometry.plotHeight) : '',
        };
    }
}
