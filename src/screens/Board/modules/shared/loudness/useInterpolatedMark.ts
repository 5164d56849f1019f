import { Easing, type SharedValue, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { loudnessAnalysis } from '@/metering/delivery/loudnessAnalysis';
import type { Marks } from '../useMarks';

const TIMING = { duration: loudnessAnalysis.intervalMs, easing: Easing.linear };

/**
 * A numeric mark, interpolated from each loudness reading to the next. Every animation starts at the previous reading:
 * one that resumed from where it was interrupted would fall ever further behind on a slow display.
 */
export default function useInterpolatedMark(marks: Marks, name: string): SharedValue<number> {
    const mark = marks.get(name);
    const position = useSharedValue(0);
    useAnimatedReaction(() => Number(mark.get()), (current, previous) => {
        position.set(previous ?? current);
        position.set(withTiming(current, TIMING));
    });
    return position;
}
