import { sortInReadingOrder } from '@/store/board/grid';
import type { GridRect } from '@/store/board/types';
import { clamp } from '@/utility/clamp';
import { type Frame, getFrame, MODULE_GAP, type Size } from './frames';

const MIN_GRID_WINDOW = { width: 900, height: 600 };
const MIN_GRID_ASPECT_RATIO = 0.9;
/** A cell on a small landscape tablet. Reflowed modules start from the size that they have there. */
const REFERENCE_CELL = { width: 42, height: 45 };
const MIN_MODULE_SIZE = { width: 250, height: 200 };
const MAX_MODULE_HEIGHT = 420;
/** Rows give up as much as this share of their height above the minimum, if the board then fits without scrolling. */
const MAX_SHRINK_SHARE = 0.6;
const MAX_STRETCH_FACTOR = 1.6;
const POINT = { width: 1, height: 1 };

/** Whether `window` is too narrow or too short for the grid to be readable. */
export function needsReflow({ width, height }: Size): boolean {
    return width < MIN_GRID_WINDOW.width || height < MIN_GRID_WINDOW.height || width < height * MIN_GRID_ASPECT_RATIO;
}

function getPreferredWidth(rect: GridRect): number {
    return Math.max(MIN_MODULE_SIZE.width, rect.w * REFERENCE_CELL.width);
}

function sumPreferredWidths(row: readonly GridRect[]): number {
    return row.reduce((total, rect) => total + getPreferredWidth(rect), 0);
}

/** Puts each rectangle, in reading order, into the first row that has room for it. */
function packRows(rects: readonly GridRect[], width: number): GridRect[][] {
    const rows: GridRect[][] = [];
    for (const rect of sortInReadingOrder(rects)) {
        const rowWithRoom = rows.find((row) => sumPreferredWidths([...row, rect]) <= width);
        if (rowWithRoom) {
            rowWithRoom.push(rect);
        } else {
            rows.push([rect]);
        }
    }
    return rows;
}

/** A module that is narrower than it prefers gets some of the lost area back as height. */
function getRowHeight(row: readonly GridRect[], width: number): number {
    const narrowing = Math.max(1, sumPreferredWidths(row) / width);
    const height = Math.max(...row.map(({ h }) => h)) * REFERENCE_CELL.height * Math.sqrt(narrowing);
    return clamp(height, MIN_MODULE_SIZE.height, MAX_MODULE_HEIGHT);
}

function fitRowHeights(rowHeights: readonly number[], availableHeight: number): number[] {
    const totalHeight = rowHeights.reduce((total, rowHeight) => total + rowHeight, 0);
    if (totalHeight <= availableHeight) {
        return rowHeights.map((rowHeight) => rowHeight * Math.min(availableHeight / totalHeight, MAX_STRETCH_FACTOR));
    }
    const shrinkShare = (totalHeight - availableHeight) / (totalHeight - rowHeights.length * MIN_MODULE_SIZE.height);
    if (shrinkShare <= MAX_SHRINK_SHARE) {
        return rowHeights.map((rowHeight) => rowHeight - shrinkShare * (rowHeight - MIN_MODULE_SIZE.height));
    }
    return rowHeights.map((rowHeight) => Math.min(rowHeight, availableHeight));
}

/** Returns a frame for each of `rects`, in rows that span the viewport's width. No row is taller than the viewport. */
export function reflowModules(rects: readonly GridRect[], viewport: Size): Frame[] {
    const width = viewport.width - MODULE_GAP;
    const rows = packRows(rects, width);
    const rowHeights = fitRowHeights(rows.map((row) => getRowHeight(row, width)), viewport.height - MODULE_GAP);

    const frames: Frame[] = [];
    let y = 0;
    for (const [rowIndex, row] of rows.entries()) {
        const h = rowHeights[rowIndex];
        let x = 0;
        for (const rect of row) {
            const w = width * getPreferredWidth(rect) / sumPreferredWidths(row);
            frames[rects.indexOf(rect)] = getFrame({ x, y, w, h }, POINT);
            x += w;
        }
        y += h;
    }
    return frames;
}
