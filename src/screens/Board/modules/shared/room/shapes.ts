import { roundToTenth } from '@/utility/formatNumber';
import { formatCoordinate, formatPoint } from '../pathData';
import type { Plot } from '../plot';

export interface Point {
    x: number;
    y: number;
}

const CURVE_STEP_DEGREES = 4;

/** For shapes that are built once. Rounding to a pixel would make a curve or a small glyph uneven. */
export function formatPrecisePoint({ x, y }: Point): string {
    return `${roundToTenth(x)} ${roundToTenth(y)}`;
}

export function formatPolyline(points: readonly Point[]): string {
    return `M${points.map(formatPrecisePoint).join('L')}`;
}

export function formatPolygon(points: readonly Point[]): string {
    return `${formatPolyline(points)}z`;
}

/** Returns points along a curve that `getPoint` defines by an angle, both ends included. */
export function sampleCurve(fromDegrees: number, toDegrees: number, getPoint: (degrees: number) => Point): Point[] {
    const stepCount = Math.max(1, Math.ceil(Math.abs(toDegrees - fromDegrees) / CURVE_STEP_DEGREES));
    return Array.from({ length: stepCount + 1 }, (_value, step) => getPoint(fromDegrees + (toDegrees - fromDegrees) * step / stepCount));
}

export function formatRoundedRectangle({ x, y, width, height }: Plot, radius: number): string {
    const formatCorner = (right: number, down: number): string => `a${radius} ${radius} 0 0 1 ${right * radius} ${down * radius}`;
    const sideWidth = width - 2 * radius;
    const sideHeight = height - 2 * radius;
    return `M${x + radius} ${y}h${sideWidth}${formatCorner(1, 1)}v${sideHeight}${formatCorner(-1, 1)}`
        + `h${-sideWidth}${formatCorner(-1, -1)}v${-sideHeight}${formatCorner(1, -1)}z`;
}

export function formatCircle({ x, y }: Point, radius: number, isClockwise = true): string {
    const roundedRadius = roundToTenth(radius);
    const arc = `a${roundedRadius} ${roundedRadius} 0 0 ${Number(isClockwise)} 0 `;
    return `M${formatPrecisePoint({ x, y: y - roundedRadius })}${arc}${2 * roundedRadius}${arc}${-2 * roundedRadius}z`;
}

export function formatRing(centre: Point, outerRadius: number, innerRadius: number): string {
    return formatCircle(centre, outerRadius) + formatCircle(centre, innerRadius, false);
}

/** A disc below the current point, as one nearly closed arc: half the numbers of the usual two. */
export function formatDiscArc(radiusText: string): string {
    return `a${radiusText} ${radiusText} 0 1 0 .1 0z`;
}

/** For a small moving mark. */
export function formatDisc({ x, y }: Point, radius: number): string {
    return `M${formatPoint(x, y - radius)}${formatDiscArc(formatCoordinate(radius))}`;
}
