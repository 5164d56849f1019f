import { COLUMN_COUNT, getOverlapArea } from '@/store/board/grid';
import type { GridRect } from '@/store/board/types';

/** Returns the parts of `free` to the left of, right of, above and below `occupied`. They overlap at the corners. */
function subtractRect(free: GridRect, occupied: GridRect): GridRect[] {
    if (getOverlapArea(free, occupied) === 0) {
        return [free];
    }
    const right = occupied.x + occupied.w;
    const bottom = occupied.y + occupied.h;
    return [
        { ...free, w: occupied.x - free.x },
        { ...free, x: right, w: free.x + free.w - right },
        { ...free, h: occupied.y - free.y },
        { ...free, y: bottom, h: free.y + free.h - bottom },
    ].filter(({ w, h }) => w > 0 && h > 0);
}

function removeContainedRects(rects: readonly GridRect[]): GridRect[] {
    const maximalRects: GridRect[] = [];
    for (const rect of [...rects].sort((first, second) => second.w * second.h - first.w * first.h)) {
        if (!maximalRects.some((larger) => getOverlapArea(larger, rect) === rect.w * rect.h)) {
            maximalRects.push(rect);
        }
    }
    return maximalRects;
}

/** Returns every maximal empty rectangle within the first `rowCount` rows. */
export function findFreeRects(occupied: readonly GridRect[], rowCount: number): GridRect[] {
    let freeRects: GridRect[] = [{ x: 0, y: 0, w: COLUMN_COUNT, h: rowCount }];
    for (const rect of occupied) {
        freeRects = removeContainedRects(freeRects.flatMap((free) => subtractRect(free, rect)));
    }
    return freeRects;
}
