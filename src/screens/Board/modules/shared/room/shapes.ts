import { formatCoordinate, formatPoint } from '../pathData';

export interface Point {
    x: number;
    y: number;
}

export interface Rectangle extends Point {
    width: number;
    height: number;
}

const CURVE_STEP_DEGREES = 3;

/** For shapes that are built once. Rounding to a pixel would make a curve or a small glyph uneven. */
export function formatPrecisePoint({ x, y }: Point): string {
    return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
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

/** A disc below the current point, as one nearly closed arc: half the numbers of the usual two. */
export function formatDiscArc(radiusText: string): string {
    return `a${radiusText} ${radiusText} 0 1 0 .1 0z`;
}

export function formatDisc({ x, y }: Point, radius: number): string {
    return `M${formatPoint(x, y - radius)}${formatDiscArc(formatCoordinate(radius))}`;
}
