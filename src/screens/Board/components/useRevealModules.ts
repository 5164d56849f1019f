import { useEffect, useEffectEvent, useRef } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import { useAppSelector } from '@/store';
import { type Frame, MODULE_GAP } from '../arrangement/frames';
import { locateRequests } from '../modules/Timeline/locateRequests';

/** Scrolls to a module that was just added, to the timeline when it locates a position, and to the top after a recall. */
export default function useRevealModules(scrollRef: AnimatedRef<Animated.ScrollView>, frames: readonly Frame[]): void {
    const { modules, isEditing, activeLayoutId } = useAppSelector((state) => state.board);
    const previousModules = useRef(modules);
    const timelineIndex = modules.findIndex(({ type }) => type === 'timeline');

    const revealModule = useEffectEvent((index: number) => {
        const y = frames[index].top - MODULE_GAP;
        // By the next frame, the scroll view has the content height that an added module needs.
        requestAnimationFrame(() => scrollRef.current?.scrollTo({ y }));
    });

    useEffect(() => {
        const addedIndex = modules.findIndex((module) => !previousModules.current.some(({ id }) => id === module.id));
        previousModules.current = modules;
        if (isEditing && addedIndex !== -1) {
            revealModule(addedIndex);
        }
    }, [isEditing, modules]);

    useEffect(() => (timelineIndex === -1 ? undefined : locateRequests.subscribe(() => revealModule(timelineIndex))), [timelineIndex]);

    useEffect(() => {
        scrollRef.current?.scrollTo({ y: 0, animated: false });
    }, [activeLayoutId, scrollRef]);
}
