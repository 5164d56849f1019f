import { clamp } from '@/utility/clamp';
import { formatCoordinate, formatPoint } from '../shared/pathData';

/** Angles are in turns, clockwise from twelve o'clock. The rim leaves an opening at six o'clock. */
const RIM_SWEEP_TURNS = 5 / 6;
/** One segment for each half LU of the +9 scale, and twice as many on a large dial. */
const RIM_SEGMENT_COUNT = 54;
const LARGE_DIAL_RADIUS = 130;
const RIM_SEGMENT_FILL = 0.68;

/** The dial is drawn in a square of `diameter` points whose top left corner is at `left`, `top` in the module. */
export interface RadarGeometry {
    left: number;
    top: number;
    diameter: number;
    centre: number;
    rimWidth: number;
    rimSegmentCount: number;
    /** The history runs from `hubRadius` at the scale's quiet end to `plotRadius` at its loud end. */
    plotRadius: number;
    hubRadius: number;
}

export function createGeometry({ width, height }: { width: number; height: number }): RadarGeometry {
    const centre = Math.floor(Math.min(width, height) / 2);
    const rimWidth = clamp(centre * 0.06, 4, 22);
    const plotRadius = centre - rimWidth * 1.6;
    return {
        left: Math.round(width / 2 - centre),
        top: Math.round(height / 2 - centre),
        diameter: 2 * centre,
        centre,
        rimWidth,
        rimSegmentCount: RIM_SEGMENT_COUNT * (centre >= LARGE_DIAL_RADIUS ? 2 : 1),
        plotRadius,
        hubRadius: plotRadius * 0.1,
    };
}

export function getRadius({ hubRadius, plotRadius }: RadarGeometry, scaleFraction: number): number {
    return hubRadius + (plotRadius - hubRadius) * scaleFraction;
}

export function getRimTurns(scaleFraction: number): number {
    return RIM_SWEEP_TURNS * (scaleFraction - 0.5);
}

export function formatPolarPoint({ centre }: RadarGeometry, radius: number, turns: number): string {
    const angle = 2 * Math.PI * turns;
    return formatPoint(centre + radius * Math.sin(angle), centre - radius * Math.cos(angle));
}

export function formatSector(geometry: RadarGeometry, startTurns: number, endTurns: number): string {
    const { centre, plotRadius } = geometry;
    const radius = formatCoordinate(plotRadius);
    const arc = `A${radius} ${radius} 0 ${endTurns - startTurns > 0.5 ? 1 : 0} 1 ${formatPolarPoint(geometry, plotRadius, endTurns)}`;
    return `M${centre} ${centre}L${formatPolarPoint(geometry, plotRadius, startTurns)}${arc}z`;
}

/** The rim's segments from quiet to loud. Their corners are not rounded to the path grid, where uneven gaps would show. */
export function listRimSegments({ centre, rimWidth, rimSegmentCount }: RadarGeometry): string[] {
    const formatCorner = (radius: number, position: number): string => {
        const angle = 2 * Math.PI * getRimTurns(position / rimSegmentCount);
        return `${(centre + radius * Math.sin(angle)).toFixed(1)} ${(centre - radius * Math.cos(angle)).toFixed(1)}`;
    };
    const innerRadius = centre - rimWidth;
    return Array.from({ length: rimSegmentCount }, (_value, index) => {
        const start = index + (1 - RIM_SEGMENT_FILL) / 2;
        const end = start + RIM_SEGMENT_FILL;
        return `M${formatCorner(centre, start)}L${formatCorner(centre, end)}L${formatCorner(innerRadius, end)}L${formatCorner(innerRadius, start)}z`;
    });
}
