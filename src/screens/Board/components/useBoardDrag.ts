import { useCallback, useEffect, useMemo, useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
    type AnimatedRef, type DerivedValue, type FrameInfo, measure, scrollTo, type SharedValue,
    useAnimatedReaction, useDerivedValue, useFrameCallback, useScrollOffset, useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAppDispatch } from '@/store';
import type { Size } from '../arrangement/frames';
import type { Drag, DragHandle } from '../arrangement/placement';
import { commitDrag } from './boardEdits';

/** The touch that is dragging a handle. Distances are in points. */
interface DragPointer {
    moduleId: string;
    handle: DragHandle;
    translationX: number;
    translationY: number;
    absoluteY: number;
    startScrollOffset: number;
}

/** What the modules and their handles share with the board. */
export interface DragController {
    pointer: SharedValue<DragPointer | null>;
    scrollOffset: SharedValue<number>;
    /** How far the pointer has moved over the board, scrolling included. */
    offset: DerivedValue<{ x: number; y: number }>;
    /** A worklet. */
    finishDrag(isCancelled: boolean): void;
}

const AUTO_SCROLL_MARGIN = 48;
/** Points per millisecond, for each point that the pointer is inside the margin. */
const AUTO_SCROLL_RATE = 0.012;

function getOffset(pointer: DragPointer | null, scrollOffset: number): { x: number; y: number } {
    'worklet';
    return pointer ? { x: pointer.translationX, y: pointer.translationY + scrollOffset - pointer.startScrollOffset } : { x: 0, y: 0 };
}

function snapToCells(pointer: DragPointer | null, scrollOffset: number, cell: Size): Drag | null {
    'worklet';
    if (!pointer) {
        return null;
    }
    const { moduleId, handle } = pointer;
    const { x, y } = getOffset(pointer, scrollOffset);
    return { moduleId, handle, columnDelta: Math.round(x / cell.width), rowDelta: Math.round(y / cell.height) };
}

/** Follows a drag on the UI thread, and renders only when it crosses into another cell. */
export default function useBoardDrag(
    scrollRef: AnimatedRef<Animated.ScrollView>,
    cell: Size,
): { drag: Drag | null; controller: DragController } {
    const dispatch = useAppDispatch();
    const [drag, setDrag] = useState<Drag | null>(null);
    const pointer = useSharedValue<DragPointer | null>(null);
    const scrollOffset = useScrollOffset(scrollRef);
    const offset = useDerivedValue(() => getOffset(pointer.get(), scrollOffset.get()));

    useAnimatedReaction(() => snapToCells(pointer.get(), scrollOffset.get(), cell), (current, previous) => {
        if (current && (current.columnDelta !== previous?.columnDelta || current.rowDelta !== previous.rowDelta)) {
            scheduleOnRN(setDrag, current);
        }
    });

    const scrollNearEdges = useCallback(({ timeSincePreviousFrame }: FrameInfo) => {
        'worklet';
        const pointerY = pointer.get()?.absoluteY;
        const viewport = measure(scrollRef);
        if (pointerY === undefined || !viewport || !timeSincePreviousFrame) {
            return;
        }
        const topDepth = Math.max(0, viewport.pageY + AUTO_SCROLL_MARGIN - pointerY);
        const bottomDepth = Math.max(0, pointerY - (viewport.pageY + viewport.height - AUTO_SCROLL_MARGIN));
        if (topDepth > 0 || bottomDepth > 0) {
            scrollTo(scrollRef, 0, scrollOffset.get() + (bottomDepth - topDepth) * AUTO_SCROLL_RATE * timeSincePreviousFrame, false);
        }
    }, [pointer, scrollOffset, scrollRef]);
    const autoScroll = useFrameCallback(scrollNearEdges, false);
    const isDragging = drag !== null;
    useEffect(() => autoScroll.setActive(isDragging), [autoScroll, isDragging]);

    const handleDrop = useCallback((finalDrag: Drag | null) => {
        setDrag(null);
        if (finalDrag) {
            dispatch(commitDrag(finalDrag));
        }
    }, [dispatch]);

    const controller = useMemo((): DragController => ({
        pointer,
        scrollOffset,
        offset,
        finishDrag: (isCancelled) => {
            'worklet';
            scheduleOnRN(handleDrop, isCancelled ? null : snapToCells(pointer.get(), scrollOffset.get(), cell));
            pointer.set(null);
        },
    }), [pointer, scrollOffset, offset, cell, handleDrop]);

    return { drag, controller };
}
