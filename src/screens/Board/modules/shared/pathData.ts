/** Coordinates are rounded to half a point, which is a pixel on a tablet. */
const STEPS_PER_POINT = 2;
const CACHED_STEP_LIMIT = 4096;

const coordinateCache = new Array<string>(2 * CACHED_STEP_LIMIT).fill('');

/** Formats a path coordinate. Hermes prints a fractional number slowly, so each value is printed once. */
export function formatCoordinate(value: number): string {
    const index = (value * STEPS_PER_POINT + CACHED_STEP_LIMIT + 0.5) | 0;
    const cached = coordinateCache[index];
    if (cached) {
        return cached;
    }
    const text = String((index - CACHED_STEP_LIMIT) / STEPS_PER_POINT);
    if (cached === '') {
        coordinateCache[index] = text;
    }
    return text;
}

export function formatPoint(x: number, y: number): string {
    return `${formatCoordinate(x)} ${formatCoordinate(y)}`;
}

export function formatRectangle(left: number, top: number, right: number, bottom: number): string {
    const leftText = formatCoordinate(left);
    return `M${leftText} ${formatCoordinate(top)}H${formatCoordinate(right)}V${formatCoordinate(bottom)}H${leftText}z`;
}
