import { getDirection, getDirectionalSpeakers, type Vector } from '@/dsp/spatial/directions';
import type { ModuleContext } from '../../types';
import { createLfeGlyphs, formatHeightSpeaker, formatLoudspeaker, getGlyphMetrics, type Glyph, placeLabel } from './glyphs';
import { LEGEND_COLUMN_WIDTH, LEGEND_ROW_HEIGHT, type LegendPlacement } from './legendPlacement';
import type { Point, Rectangle } from './shapes';

/** The room from above, with the front at the top. */
export interface PlanView {
    centre: Point;
    /** The ear-level glyphs stand just outside this circle. */
    wallRadius: number;
    /** The length on screen of a unit vector at ear level. */
    unitRadius: number;
    glyphs: Glyph[];
    fontSize: number;
    /** Of the drawing, labels included. */
    bounds: Rectangle;
    legend: LegendPlacement | null;
}

const GLYPH_GAP = 2;
/** Height labels sit inside the room, where they would hide a smaller drawing. */
const MIN_RADIUS_FOR_HEIGHT_LABELS = 64;

export function projectFromAbove(centre: Point, radius: number, { x, y }: Vector): Point {
    return { x: centre.x + x * radius, y: centre.y - y * radius };
}

export function getPolarPoint(centre: Point, radius: number, azimuth: number): Point {
    return projectFromAbove(centre, radius, getDirection(azimuth));
}

/** `getUnitRadius` leaves whatever the module needs between the unit circle and the wall. */
export function layOutPlanView(context: ModuleContext, getUnitRadius: (wallRadius: number) => number): PlanView {
    const { width, height, detail, source } = context;
    const metrics = getGlyphMetrics(context);
    const { glyphSize, fontSize, hasLabels } = metrics;

    const sideMargin = glyphSize + GLYPH_GAP + (hasLabels ? 2 * fontSize : 0);
    const topMargin = glyphSize + GLYPH_GAP + (hasLabels ? fontSize + 3 : 0);
    const fitRadius = (availableHeight: number): number => Math.max(8, Math.min(width / 2 - sideMargin, (availableHeight - topMargin - 2) / 2));
    const hasLegendRow = hasLabels && width / 2 - fitRadius(height) - sideMargin < LEGEND_COLUMN_WIDTH;
    const drawingHeight = height - (hasLegendRow ? LEGEND_ROW_HEIGHT : 0);
    const wallRadius = Math.floor(fitRadius(drawingHeight));
    const unitRadius = getUnitRadius(wallRadius);
    const centre = { x: Math.round(width / 2), y: Math.round((drawingHeight + topMargin - 2) / 2) };

    const hasHeightLabels = detail === 'full' && unitRadius >= MIN_RADIUS_FOR_HEIGHT_LABELS;
    const glyphs = getDirectionalSpeakers(source.speakers).map(({ speaker, channel, direction, isHeight }): Glyph => {
        if (isHeight) {
            const point = projectFromAbove(centre, unitRadius, direction);
            const label = hasHeightLabels ? placeLabel(speaker, point, { x: 0, y: direction.y < -0.1 ? -1 : 1 }, metrics) : null;
            return { channels: [channel], centre: point, path: formatHeightSpeaker(point, glyphSize), label };
        }
        const outward = { x: direction.x, y: -direction.y };
        const point = projectFromAbove(centre, wallRadius + GLYPH_GAP + glyphSize / 2, direction);
        const label = placeLabel(speaker, point, outward, metrics);
        return { channels: [channel], centre: point, path: formatLoudspeaker(point, outward, glyphSize), label };
    });

    const bounds = {
        x: centre.x - wallRadius - sideMargin,
        y: centre.y - wallRadius - topMargin,
        width: 2 * (wallRadius + sideMargin),
        height: 2 * wallRadius + topMargin + 2,
    };
    const legend: LegendPlacement = hasLegendRow ? { direction: 'row', top: centre.y + wallRadius + 2 } : { direction: 'column' };
    return {
        centre,
        wallRadius,
        unitRadius,
        glyphs: [...glyphs, ...createLfeGlyphs(source.speakers, bounds, metrics)],
        fontSize,
        bounds,
        legend: hasLabels ? legend : null,
    };
}
