import { COLUMN_COUNT, countRows, getOverlapArea, getRect, SCREEN_ROW_COUNT } from '@/store/board/grid';
import type { BoardModule, GridRect, GridSize } from '@/store/board/types';
import { clamp } from '@/utility/clamp';
import { findFreeRects } from './freeSpace';

type GetMinimumSize = (type: string) => GridSize;

export const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;
export type Corner = typeof CORNERS[number];
/** The part of a module that is dragged: its body moves it, and a corner resizes it. */
export type DragHandle = 'body' | Corner;

export interface Drag {
    moduleId: string;
    handle: DragHandle;
    columnDelta: number;
    rowDelta: number;
}

/** Losing all of its area costs a displaced module as much as moving this many cells. */
const SHRINK_COST = 48;

export function getCornerSides(corner: Corner): { isLeft: boolean; isTop: boolean } {
    return { isLeft: corner === 'topLeft' || corner === 'bottomLeft', isTop: corner === 'topLeft' || corner === 'topRight' };
}

function getArea({ w, h }: GridSize): number {
    return w * h;
}

function isAtLeast(size: GridSize, minimum: GridSize): boolean {
    return size.w >= minimum.w && size.h >= minimum.h;
}

/** Returns the rectangle inside `free` that is closest to `preferred` in position and size. */
function fitInside(preferred: GridRect, free: GridRect): GridRect {
    const w = Math.min(preferred.w, free.w);
    const h = Math.min(preferred.h, free.h);
    return { x: clamp(preferred.x, free.x, free.x + free.w - w), y: clamp(preferred.y, free.y, free.y + free.h - h), w, h };
}

function findClosestRect(preferred: GridRect, minimum: GridSize, freeRects: readonly GridRect[]): GridRect | undefined {
    const getCost = (rect: GridRect): number => (
        SHRINK_COST * (1 - getArea(rect) / getArea(preferred)) + Math.hypot(rect.x - preferred.x, rect.y - preferred.y)
    );
    const candidates = freeRects.filter((free) => isAtLeast(free, minimum)).map((free) => fitInside(preferred, free));
    return candidates.sort((first, second) => getCost(first) - getCost(second))[0];
}

/** Returns free space for `preferred`, shrunk as far as `minimum`. If there is none, the board grows by as few rows as it can. */
export function findSpace(preferred: GridRect, minimum: GridSize, occupied: readonly GridRect[], rowCount = countRows(occupied)): GridRect {
    const closest = findClosestRect(preferred, minimum, findFreeRects(occupied, rowCount));
    if (closest) {
        return closest;
    }
    const largeEnoughRects = findFreeRects(occupied, rowCount + preferred.h).filter((free) => isAtLeast(free, preferred));
    const [topmost] = largeEnoughRects.sort((first, second) => first.y - second.y);
    return fitInside({ ...preferred, y: topmost.y }, topmost);
}

/** Replaces the module that has the id of `placed`. Modules that it overlaps shrink or move to free space. */
export function placeModule(modules: readonly BoardModule[], placed: BoardModule, getMinimumSize: GetMinimumSize): BoardModule[] {
    const getCoveredShare = (module: BoardModule): number => getOverlapArea(module, placed) / getArea(module);
    const neighbours = modules.filter(({ id }) => id !== placed.id);
    const settled = [placed, ...neighbours.filter((module) => getCoveredShare(module) === 0)];
    // The least covered choose first, so that they can stay where they are.
    const displaced = neighbours.filter((module) => getCoveredShare(module) > 0)
        .sort((first, second) => getCoveredShare(first) - getCoveredShare(second));

    for (const module of displaced) {
        const rowCount = countRows([...modules, ...settled]);
        settled.push({ ...module, ...findSpace(module, getMinimumSize(module.type), settled, rowCount) });
    }
    return modules.map((module) => settled.find(({ id }) => id === module.id) ?? module);
}

/** Returns `rect` enlarged to at least `minimum`, within the board's columns. */
export function growToMinimum(rect: GridRect, minimum: GridSize): GridRect {
    const w = Math.max(rect.w, minimum.w);
    return { x: Math.min(rect.x, COLUMN_COUNT - w), y: rect.y, w, h: Math.max(rect.h, minimum.h) };
}

/** The bottom edge at `rowCount` holds a module until more than half of it has been dragged past. */
function moveRect(rect: GridRect, { columnDelta, rowDelta }: Drag, rowCount: number): GridRect {
    const y = clamp(rect.y + rowDelta, 0, rowCount);
    return {
        ...getRect(rect),
        x: clamp(rect.x + columnDelta, 0, COLUMN_COUNT - rect.w),
        y: y + rect.h / 2 <= rowCount ? Math.min(y, rowCount - rect.h) : y,
    };
}

function resizeRect(rect: GridRect, corner: Corner, { columnDelta, rowDelta }: Drag, minimum: GridSize): GridRect {
    const { isLeft, isTop } = getCornerSides(corner);
    const right = rect.x + rect.w;
    const bottom = rect.y + rect.h;
    const w = isLeft ? clamp(rect.w - columnDelta, minimum.w, right) : clamp(rect.w + columnDelta, minimum.w, COLUMN_COUNT - rect.x);
    const h = clamp(isTop ? Math.min(rect.h - rowDelta, bottom) : rect.h + rowDelta, minimum.h, SCREEN_ROW_COUNT);
    return { x: isLeft ? right - w : rect.x, y: isTop ? bottom - h : rect.y, w, h };
}

/** Two modules swap cells when the moved one, at `target`, shares at least half of the area of each. */
function canSwap(moved: BoardModule, target: GridRect, other: BoardModule, getMinimumSize: GetMinimumSize): boolean {
    return other !== moved
        && 2 * getOverlapArea(target, other) >= Math.max(getArea(moved), getArea(other))
        && isAtLeast(other, getMinimumSize(moved.type))
        && isAtLeast(moved, getMinimumSize(other.type));
}

/** Returns the modules as they are after `drag`. None of them overlap. */
export function applyDrag(modules: readonly BoardModule[], drag: Drag, getMinimumSize: GetMinimumSize): BoardModule[] {
    const dragged = modules.find(({ id }) => id === drag.moduleId);
    if (!dragged) {
        return [...modules];
    }
    if (drag.handle !== 'body') {
        const minimum = getMinimumSize(dragged.type);
        const resized = resizeRect(growToMinimum(dragged, minimum), drag.handle, drag, minimum);
        return placeModule(modules, { ...dragged, ...resized }, getMinimumSize);
    }

    const target = moveRect(dragged, drag, countRows(modules));
    const partner = modules.find((other) => canSwap(dragged, target, other, getMinimumSize));
    if (!partner) {
        return placeModule(modules, { ...dragged, ...target }, getMinimumSize);
    }
    const swapped = new Map([[dragged, { ...dragged, ...getRect(partner) }], [partner, { ...partner, ...getRect(dragged) }]]);
    return modules.map((module) => swapped.get(module) ?? module);
}
