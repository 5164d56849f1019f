import { type DirectionalSpeaker, getDirection, getDirectionalSpeakers, type Vector } from '@/dsp/spatial/directions';
import type { ModuleContext } from '../../types';
import type { Plot } from '../plot';
import {
    createLfeGlyphs, formatHeightSpeaker, formatLoudspeaker, getGlyphMetrics, type Glyph, type GlyphMetrics,
    placeLabel, removeCrowdedLabels,
} from './glyphs';
import { chooseLegendDirection, LEGEND_ROW_HEIGHT, type LegendPlacement } from './legendPlacement';
import type { Point } from './shapes';

interface Circle {
    centre: Point;
    /** The ear-level glyphs stand just outside this radius. */
    wallRadius: number;
    /** The length on screen of a unit vector at ear level. */
    unitRadius: number;
}

/** The room from above, with the front at the top. */
export interface PlanView extends Circle {
    glyphs: Glyph[];
    fontSize: number;
    /** Of the drawing, labels included. */
    bounds: Plot;
    legend: LegendPlacement | null;
}

type Margins = Record<'side' | 'top' | 'bottom', number>;

const GLYPH_GAP = 2;
const MIN_WALL_RADIUS = 12;
const MIN_RADIUS_FOR_LABELS = 42;
/** Height labels sit inside the room, where they would hide a smaller drawing. */
const MIN_RADIUS_FOR_HEIGHT_LABELS = 100;

export function projectFromAbove(centre: Point, radius: number, { x, y }: Vector): Point {
    return { x: centre.x + x * radius, y: centre.y - y * radius };
}

export function getPolarPoint(centre: Point, radius: number, azimuth: number): Point {
    return projectFromAbove(centre, radius, getDirection(azimuth));
}

/** The space outside the wall for glyphs and labels. No speaker stands straight behind, so there is little at the bottom. */
function getMargins({ glyphSize, fontSize, hasLabels }: GlyphMetrics): Margins {
    const glyphMargin = glyphSize + GLYPH_GAP;
    return { side: glyphMargin + (hasLabels ? 2 * fontSize : 0), top: glyphMargin + (hasLabels ? fontSize + 3 : 0), bottom: 2 };
}

function fitWallRadius(width: number, height: number, { side, top, bottom }: Margins): number {
    return Math.max(MIN_WALL_RADIUS, Math.floor(Math.min(width / 2 - side, (height - top - bottom) / 2)));
}

function createGlyph({ speaker, channel, azimuth, direction, isHeight }: DirectionalSpeaker, circle: Circle, metrics: GlyphMetrics): Glyph {
    const { glyphSize } = metrics;
    const outward = getPolarPoint({ x: 0, y: 0 }, 1, azimuth);
    if (isHeight) {
        const centre = projectFromAbove(circle.centre, circle.unitRadius, direction);
        const label = circle.unitRadius >= MIN_RADIUS_FOR_HEIGHT_LABELS ? placeLabel(speaker, centre, outward, metrics) : null;
        return { channels: [channel], centre, path: formatHeightSpeaker(centre, glyphSize), label };
    }
    const centre = projectFromAbove(circle.centre, circle.wallRadius + GLYPH_GAP + glyphSize / 2, direction);
    const labelDirection = outward.y > 0 ? { x: Math.sign(outward.x), y: 0.2 * outward.y } : outward;
    const label = placeLabel(speaker, centre, labelDirection, metrics);
    return { channels: [channel], centre, path: formatLoudspeaker(centre, outward, glyphSize), label };
}

/** `getUnitRadius` leaves whatever the module needs between the unit circle and the wall. */
export function layOutPlanView(context: ModuleContext, getUnitRadius: (wallRadius: number) => number): PlanView {
    const { width, height, source } = context;
    const metrics = getGlyphMetrics(context);
    metrics.hasLabels &&= fitWallRadius(width, height, getMargins(metrics)) >= MIN_RADIUS_FOR_LABELS;
    const margins = getMargins(metrics);

    const legendDirection = chooseLegendDirection(context, 2 * (fitWallRadius(width, height, margins) + margins.side));
    const drawingHeight = height - (legendDirection === 'row' ? LEGEND_ROW_HEIGHT : 0);
    const wallRadius = fitWallRadius(width, drawingHeight, margins);
    const centre = { x: Math.round(width / 2), y: Math.round((drawingHeight + margins.top - margins.bottom) / 2) };
    const circle = { centre, wallRadius, unitRadius: getUnitRadius(wallRadius) };
    const bounds = {
        x: centre.x - wallRadius - margins.side,
        y: centre.y - wallRadius - margins.top,
        width: 2 * (wallRadius + margins.side),
        height: 2 * wallRadius + margins.top + margins.bottom,
    };
    const glyphs = getDirectionalSpeakers(source.speakers).map((speaker) => createGlyph(speaker, circle, metrics));

    return {
        ...circle,
        glyphs: removeCrowdedLabels([...glyphs, ...createLfeGlyphs(source.speakers, bounds, metrics)], context),
        fontSize: metrics.fontSize,
        bounds,
        legend: legendDirection && { direction: legendDirection, top: bounds.y + bounds.height },
    };
}
