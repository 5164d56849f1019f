import { getDirection, type Vector } from '@/dsp/spatial/directions';
import { getGlyphMetrics } from '../shared/room/glyphs';
import { LEGEND_COLUMN_WIDTH, LEGEND_ROW_HEIGHT, type LegendPlacement } from '../shared/room/legendPlacement';
import { formatPolygon, formatPolyline, type Point, type Rectangle, sampleCurve } from '../shared/room/shapes';
import type { ModuleContext } from '../types';

/** The dome of speakers, seen facing the front. It is stretched to suit the module's shape. */
export interface Dome {
    /** The listener, at ear level. */
    origin: Point;
    /** Points for each unit of the room. */
    horizontalScale: number;
    verticalScale: number;
    floorY: number;
    /** Rows of labels under the ear-level speakers. */
    labelRowCount: number;
    fontSize: number;
    /** Of everything that moves. */
    bounds: Rectangle;
    legend: LegendPlacement | null;
}

/** The outline, in units of the room. The margin holds the clouds of the outermost speakers. */
const OUTLINE_RADIUS = 1.14;
const FLOOR_DEPTH = 0.16;
/** Limits of the vertical scale over the horizontal. */
const MIN_STRETCH = 0.5;
const MAX_STRETCH = 1.6;
const MIN_HEIGHT_FOR_TWO_LABEL_ROWS = 170;

export const GRID_ELEVATIONS = [0, 15, 30, 45, 60];
const MERIDIAN_AZIMUTHS = [0, 30, 60, 90];

export function layOutDome(context: ModuleContext): Dome {
    const { width, height, source } = context;
    const { glyphSize, fontSize, hasLabels } = getGlyphMetrics(context);
    const needsTwoLabelRows = source.speakers.includes('Lrs') && height >= MIN_HEIGHT_FOR_TWO_LABEL_ROWS;
    const labelRowCount = Number(hasLabels) * (needsTwoLabelRows ? 2 : 1);
    const sideMargin = hasLabels ? 2 * fontSize : 1;
    const bottomMargin = glyphSize + 4 + labelRowCount * (fontSize + 2);

    const fitScales = (availableHeight: number): [number, number] => {
        const horizontal = Math.max(8, (width / 2 - sideMargin) / OUTLINE_RADIUS);
        const vertical = Math.max(8, (availableHeight - bottomMargin - 2) / (OUTLINE_RADIUS + FLOOR_DEPTH));
        return [Math.min(horizontal, vertical / MIN_STRETCH), Math.min(vertical, horizontal * MAX_STRETCH)];
    };
    const hasLegendRow = hasLabels && width / 2 - fitScales(height)[0] * OUTLINE_RADIUS < LEGEND_COLUMN_WIDTH;
    const availableHeight = height - (hasLegendRow ? LEGEND_ROW_HEIGHT : 0);
    const [horizontalScale, verticalScale] = fitScales(availableHeight);

    const drawingHeight = Math.round(verticalScale * (OUTLINE_RADIUS + FLOOR_DEPTH) + bottomMargin);
    const halfWidth = Math.ceil(horizontalScale * OUTLINE_RADIUS);
    const top = Math.round((availableHeight - drawingHeight) / 2);
    const origin = { x: Math.round(width / 2), y: Math.round(top + verticalScale * OUTLINE_RADIUS) };
    const legend: LegendPlacement = hasLegendRow ? { direction: 'row', top: top + drawingHeight } : { direction: 'column' };
    return {
        origin,
        horizontalScale,
        verticalScale,
        floorY: Math.round(origin.y + verticalScale * FLOOR_DEPTH),
        labelRowCount,
        fontSize,
        bounds: { x: origin.x - halfWidth, y: top, width: 2 * halfWidth, height: drawingHeight },
        legend: hasLabels ? legend : null,
    };
}

export function projectOnDome({ origin, horizontalScale, verticalScale }: Dome, { x, z }: Vector, radius = 1): Point {
    return { x: origin.x + x * radius * horizontalScale, y: origin.y - z * radius * verticalScale };
}

/** The left and right ends, on the outline, of the line for `elevation`. */
export function getElevationLine(dome: Dome, elevation: number): Point[] {
    const { z } = getDirection(0, elevation);
    const halfWidth = Math.sqrt(OUTLINE_RADIUS ** 2 - z ** 2);
    return [-halfWidth, halfWidth].map((x) => projectOnDome(dome, { x, y: 0, z }));
}

export function formatOutline(dome: Dome): string {
    const [left, right] = getElevationLine(dome, 0);
    const arch = sampleCurve(0, 180, (elevation) => projectOnDome(dome, getDirection(90, elevation), OUTLINE_RADIUS));
    return formatPolygon([{ x: left.x, y: dome.floorY }, ...arch, { x: right.x, y: dome.floorY }]);
}

export function formatGrid(dome: Dome): string {
    const meridians = MERIDIAN_AZIMUTHS.map((azimuth) => sampleCurve(0, 180, (elevation) => projectOnDome(dome, getDirection(azimuth, elevation))));
    return [...meridians, ...GRID_ELEVATIONS.map((elevation) => getElevationLine(dome, elevation))].map(formatPolyline).join('');
}
