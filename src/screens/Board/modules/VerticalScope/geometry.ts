import { getDirection, getDirectionalSpeakers, type Vector } from '@/dsp/spatial/directions';
import { SPEAKER_POSITIONS } from '@/stream/formats';
import type { Plot } from '../shared/plot';
import { getGlyphMetrics } from '../shared/room/glyphs';
import { chooseLegendDirection, LEGEND_ROW_HEIGHT, type LegendPlacement } from '../shared/room/legendPlacement';
import { formatPolygon, formatPolyline, type Point, sampleCurve } from '../shared/room/shapes';
import type { ModuleContext } from '../types';

/** The dome of speakers, seen facing the front. It is stretched to suit the module's shape. */
export interface Dome {
    /** The listener, at ear level. */
    origin: Point;
    /** Points for each unit of the room. */
    horizontalScale: number;
    verticalScale: number;
    /** In units of the room: the lowest height speakers, and the top of the outline. */
    topLayerZ: number;
    apexZ: number;
    hasHeightSpeakers: boolean;
    floorY: number;
    /** Rows of labels under the ear-level speakers. */
    labelRowCount: number;
    fontSize: number;
    /** Of everything that moves. */
    bounds: Plot;
    legend: LegendPlacement | null;
}

/** In units of the room. The margins hold the clouds of the outermost speakers. */
const OUTLINE_RADIUS = 1.14;
const HEADROOM = 0.22;
const FLOOR_DEPTH = 0.13;
/** Limits of the vertical scale over the horizontal. */
const MIN_STRETCH = 0.4;
const MAX_STRETCH = 1.8;
/** The side, wide and rear speakers stand close together in this view. */
const MIN_WIDTH_FOR_ONE_LABEL_ROW = 380;
const MIN_HEIGHT_FOR_TWO_ROWS = 170;

const TOP_LAYER_Z = getDirection(0, SPEAKER_POSITIONS.Ltf.elevation).z;
const RIB_AZIMUTHS = [0, 30, 60, 90];

export function layOutDome(context: ModuleContext): Dome {
    const { width, height, source } = context;
    const { glyphSize, fontSize, hasLabels } = getGlyphMetrics(context);
    const needsTwoLabelRows = source.speakers.includes('Lrs') && width < MIN_WIDTH_FOR_ONE_LABEL_ROW && height >= MIN_HEIGHT_FOR_TWO_ROWS;
    const neededLabelRowCount = needsTwoLabelRows ? 2 : 1;
    const labelRowCount = hasLabels ? neededLabelRowCount : 0;
    const sideMargin = hasLabels ? 2.2 * fontSize : 1;
    const bottomMargin = glyphSize + 4 + labelRowCount * (fontSize + 2);

    const heights = getDirectionalSpeakers(source.speakers).filter(({ isHeight }) => isHeight).map(({ direction }) => direction.z);
    const topLayerZ = heights.length > 0 ? Math.min(...heights) : TOP_LAYER_Z;
    const apexZ = Math.max(topLayerZ, ...heights) + HEADROOM;

    const fitScales = (availableHeight: number): [number, number] => {
        const horizontal = Math.max(8, (width / 2 - sideMargin) / OUTLINE_RADIUS);
        const vertical = Math.max(8, (availableHeight - bottomMargin - 2) / (apexZ + FLOOR_DEPTH));
        return [Math.min(horizontal, vertical / MIN_STRETCH), Math.min(vertical, horizontal * MAX_STRETCH)];
    };
    const legendDirection = chooseLegendDirection(context, 2 * fitScales(height)[0] * OUTLINE_RADIUS);
    const availableHeight = height - (legendDirection === 'row' ? LEGEND_ROW_HEIGHT : 0);
    const [horizontalScale, verticalScale] = fitScales(availableHeight);

    const drawingHeight = Math.round(verticalScale * (apexZ + FLOOR_DEPTH) + bottomMargin);
    const halfWidth = Math.ceil(horizontalScale * OUTLINE_RADIUS);
    const top = Math.round((availableHeight - drawingHeight) / 2);
    const origin = { x: Math.round(width / 2), y: Math.round(top + verticalScale * apexZ) };
    return {
        origin,
        horizontalScale,
        verticalScale,
        topLayerZ,
        apexZ,
        hasHeightSpeakers: heights.length > 0,
        floorY: Math.round(origin.y + verticalScale * FLOOR_DEPTH),
        labelRowCount,
        fontSize,
        bounds: { x: origin.x - halfWidth, y: top, width: 2 * halfWidth, height: drawingHeight },
        legend: legendDirection && { direction: legendDirection, top: top + drawingHeight },
    };
}

export function projectOnDome({ origin, horizontalScale, verticalScale }: Dome, { x, z }: Pick<Vector, 'x' | 'z'>): Point {
    return { x: origin.x + x * horizontalScale, y: origin.y - z * verticalScale };
}

/** The left and right ends, on the outline, of a level line. `heightFraction` is 0 at ear level and 1 at the top layer. */
export function getLevelLine(dome: Dome, heightFraction: number): Point[] {
    const z = heightFraction * dome.topLayerZ;
    const halfWidth = OUTLINE_RADIUS * Math.sqrt(1 - (z / dome.apexZ) ** 2);
    return [-halfWidth, halfWidth].map((x) => projectOnDome(dome, { x, z }));
}

/** An arch through the apex, which stands on the floor `halfWidth` to each side of the listener. */
function sampleArch(dome: Dome, halfWidth: number): Point[] {
    const curve = sampleCurve(0, 180, (elevation) => {
        const { x, z } = getDirection(90, elevation);
        return projectOnDome(dome, { x: x * halfWidth, z: z * dome.apexZ });
    });
    return [{ x: curve[0].x, y: dome.floorY }, ...curve, { x: curve[curve.length - 1].x, y: dome.floorY }];
}

export function formatOutline(dome: Dome): string {
    return formatPolygon(sampleArch(dome, OUTLINE_RADIUS));
}

export function formatGrid(dome: Dome): string {
    const ribs = RIB_AZIMUTHS.map((azimuth) => sampleArch(dome, -getDirection(azimuth).x));
    const levelLines = [0.25, 0.5, 0.75, 1].map((heightFraction) => getLevelLine(dome, heightFraction));
    return [...ribs, ...levelLines].map(formatPolyline).join('');
}
