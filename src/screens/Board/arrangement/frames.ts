import { COLUMN_COUNT, SCREEN_ROW_COUNT } from '@/store/board/grid';
import type { GridRect } from '@/store/board/types';

/** In points. */
export interface Size {
    width: number;
    height: number;
}

/** A rectangle in points, from the top left of the board. */
export interface Frame extends Size {
    left: number;
    top: number;
}

/** Between modules, and around the board. */
export const MODULE_GAP = 8;
const MIN_ROW_HEIGHT = 22;

/** Returns the size of a cell, gap included, at which one screen of the grid fills `viewport`. */
export function getCellSize(viewport: Size): Size {
    return {
        width: (viewport.width - MODULE_GAP) / COLUMN_COUNT,
        height: Math.max(MIN_ROW_HEIGHT, (viewport.height - MODULE_GAP) / SCREEN_ROW_COUNT),
    };
}

/** Edges are rounded rather than sizes, so that every gap is exactly `gap`. */
export function getFrame({ x, y, w, h }: GridRect, cell: Size, gap = MODULE_GAP): Frame {
    const left = Math.round(x * cell.width) + gap;
    const top = Math.round(y * cell.height) + gap;
    return { left, top, width: Math.round((x + w) * cell.width) - left, height: Math.round((y + h) * cell.height) - top };
}

export function getContentHeight(frames: readonly Frame[]): number {
    return Math.max(0, ...frames.map(({ top, height }) => top + height)) + MODULE_GAP;
}
