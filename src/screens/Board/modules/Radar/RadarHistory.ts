import { type RecordRange, RECORDS_PER_SECOND } from '@/metering/loudness/types';
import { getScaleFraction, type LoudnessScale } from '../shared/loudness/scale';
import type { ModuleContext } from '../types';
import { formatPolarPoint, getRadius, type RadarGeometry } from './geometry';

const MAX_COLUMN_COUNT = 360;

/** The outline of the last revolution of short-term loudness. It keeps each column's path data until the sweep passes it again. */
export class RadarHistory {
    private readonly recordsPerTurn: number;
    private readonly recordsPerColumn: number;
    private readonly columnCount: number;
    /** Oldest first, ending before `endColumn`. A column with no short-term loudness is at the centre. */
    private readonly points: string[] = [];
    private endColumn = 0;

    constructor(private readonly context: ModuleContext, private readonly geometry: RadarGeometry, private readonly scale: LoudnessScale) {
        this.recordsPerTurn = context.settings.radarPeriodS * RECORDS_PER_SECOND;
        // The programme record summarises a power of two in constant time.
        this.recordsPerColumn = 2 ** Math.ceil(Math.log2(this.recordsPerTurn / MAX_COLUMN_COUNT));
        this.columnCount = Math.floor(this.recordsPerTurn / this.recordsPerColumn) - 1;
    }

    /** The angle of `record`, from 0 to 1. */
    getTurns(record: number): number {
        const turns = record / this.recordsPerTurn;
        return turns - Math.floor(turns);
    }

    /** Advances to `playhead` and rereads the columns in `changes`. Returns whether the outline changed. */
    update(playhead: number, changes: RecordRange | 'all'): boolean {
        const endColumn = Math.round(playhead / this.recordsPerColumn);
        const firstColumn = endColumn - this.columnCount;
        const advance = changes === 'all' ? this.columnCount : endColumn - this.endColumn;
        this.points.splice(0, advance);
        this.endColumn = endColumn;

        const firstChangedColumn = changes === 'all' ? firstColumn : Math.floor(changes.start / this.recordsPerColumn);
        let hasChanged = advance > 0;
        for (let column = Math.max(firstColumn, firstChangedColumn); column < endColumn; column++) {
            const point = this.formatColumn(column);
            hasChanged ||= point !== this.points[column - firstColumn];
            this.points[column - firstColumn] = point;
        }
        return hasChanged;
    }

    getPath(): string {
        return `M${this.geometry.centre} ${this.geometry.centre}${this.points.join('')}z`;
    }

    private formatColumn(column: number): string {
        const { context: { loudness, source }, geometry, recordsPerColumn } = this;
        const start = column * recordsPerColumn;
        const { shortTerm } = loudness.getHistoryColumn(source.id, start, start + recordsPerColumn);
        const radius = shortTerm ? getRadius(geometry, getScaleFraction(this.scale, shortTerm.maximum)) : 0;
        return `L${formatPolarPoint(geometry, radius, this.getTurns(start + recordsPerColumn / 2))}`;
    }
}
