import type { GridRect } from './types';

export const COLUMN_COUNT = 24;
/** The rows that fill a landscape tablet. A board with more rows scrolls. */
export const SCREEN_ROW_COUNT = 16;
export const MAX_MODULE_COUNT = 32;

/** Returns the number of rows that `rects` need, and at least one screen. */
export function countRows(rects: readonly GridRect[]): number {
    return Math.max(SCREEN_ROW_COUNT, ...rects.map(({ y, h }) => y + h));
}

export function getOverlapArea(first: GridRect, second: GridRect): number {
    const width = Math.min(first.x + first.w, second.x + second.w) - Math.max(first.x, second.x);
    const height = Math.min(first.y + first.h, second.y + second.h) - Math.max(first.y, second.y);
    return Math.max(0, width) * Math.max(0, height);
}

export function getRect({ x, y, w, h }: GridRect): GridRect {
    return { x, y, w, h };
}

export function isSameRect(first: GridRect, second: GridRect): boolean {
    return first.x === second.x && first.y === second.y && first.w === second.w && first.h === second.h;
}

/** Top to bottom, then left to right. */
export function sortInReadingOrder<Rect extends GridRect>(rects: readonly Rect[]): Rect[] {
    return [...rects].sort((first, second) => first.y - second.y || first.x - second.x);
}
