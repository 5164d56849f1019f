import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { Frame } from '../arrangement/frames';

interface VisibleFrames {
    isFrameVisible(frame: Frame): boolean;
    handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** The scroll offset is rounded to this many points, and a frame this close to the viewport counts as visible. */
const SCROLL_STEP = 160;

export default function useVisibleFrames(viewportHeight: number, contentHeight: number): VisibleFrames {
    const [reportedTop, setReportedTop] = useState(0);
    // Content that shrinks can move the scroll view without a scroll event.
    const scrollTop = Math.min(reportedTop, contentHeight - viewportHeight);
    return {
        isFrameVisible: ({ top, height }) => top + height > scrollTop - SCROLL_STEP && top < scrollTop + viewportHeight + SCROLL_STEP,
        handleScroll: ({ nativeEvent }) => setReportedTop(Math.round(nativeEvent.contentOffset.y / SCROLL_STEP) * SCROLL_STEP),
    };
}
