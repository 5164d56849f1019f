import { useEffect, useEffectEvent } from 'react';
import { useAppSelector } from '@/store';
import { selectIsBehind } from '@/store/connection/selectors';

/** A tablet runs an interval this short once for each display frame. */
const FRAME_INTERVAL_MS = 16;
const CATCH_UP_INTERVAL_MS = 500;

/** Calls `onFrame` for each display frame, or far less often while audio is queued at the sender, so that measurement catches up. */
export default function useDisplayFrames(onFrame: () => void): void {
    const handleFrame = useEffectEvent(onFrame);
    const intervalMs = useAppSelector(selectIsBehind) ? CATCH_UP_INTERVAL_MS : FRAME_INTERVAL_MS;

    useEffect(() => {
        const timer = setInterval(() => handleFrame(), intervalMs);
        return () => clearInterval(timer);
    }, [intervalMs]);
}
