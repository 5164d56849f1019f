import { type ReactElement, useCallback, useEffect } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { DragHandle } from '../arrangement/placement';
import type { DragController } from './useBoardDrag';

interface DragAreaProps {
    moduleId: string;
    handle: DragHandle;
    controller: DragController;
    /** Leaves swipes to the scroll view: the drag starts only after a short hold. */
    requiresHold?: boolean;
    children: ReactElement;
}

const HOLD_DURATION_MS = 200;
/** Below the scroll view's own threshold, so that the drag activates first. */
const ACTIVATION_DISTANCE = 4;

/** Makes its child drag `handle` of a module. While one drag is active, other touches are ignored. */
export default function DragArea({ moduleId, handle, controller, requiresHold = false, children }: DragAreaProps): ReactElement {
    const { pointer, scrollOffset, finishDrag } = controller;
    const start = useSharedValue({ x: 0, y: 0, scrollOffset: 0 });
    const isActive = useSharedValue(false);

    const updatePointer = ({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }): void => {
        'worklet';
        if (isActive.get()) {
            const { x, y, scrollOffset: startScrollOffset } = start.get();
            pointer.set({ moduleId, handle, translationX: absoluteX - x, translationY: absoluteY - y, absoluteY, startScrollOffset });
        }
    };

    const endDrag = useCallback((isCancelled: boolean) => {
        'worklet';
        if (isActive.get()) {
            isActive.set(false);
            finishDrag(isCancelled);
        }
    }, [isActive, finishDrag]);

    // A gesture that is unmounted while active, as when another finger taps Done, sends no last event.
    useEffect(() => () => endDrag(true), [endDrag]);

    const pan = usePanGesture({
        activateAfterLongPress: requiresHold ? HOLD_DURATION_MS : undefined,
        minDistance: requiresHold ? undefined : ACTIVATION_DISTANCE,
        onBegin: ({ absoluteX, absoluteY }) => {
            start.set({ x: absoluteX, y: absoluteY, scrollOffset: scrollOffset.get() });
        },
        onActivate: (event) => {
            isActive.set(pointer.get() === null);
            updatePointer(event);
        },
        onUpdate: updatePointer,
        onDeactivate: ({ canceled }) => endDrag(canceled),
    });

    return <GestureDetector gesture={pan} touchAction={requiresHold ? 'pan-y' : 'none'}>{children}</GestureDetector>;
}
