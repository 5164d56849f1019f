import { useEffect, useEffectEvent } from 'react';
import { useAppSelector } from '@/store';
import { selectIsBehind } from '@/store/connection/selectors';

const CATCH_UP_INTERVAL_MS = 500;

/**
 * Calls `onFrame` on the JavaScript thread once for each display frame. While audio is queued at the sender it is called
 * only every CATCH_UP_INTERVAL_MS, which leaves the processor to measurement.
 */
export default function useDisplayFrames(onFrame: () => void): void {
    const handleFrame = useEffectEvent(onFrame);
    const isBehind = useAppSelector(selectIsBehind);

    useEffect(() => {
        if (isBehind) {
            const timer = setInterval(() => handleFrame(), CATCH_UP_INTERVAL_MS);
            return () => clearInterval(timer);
        }
        let requestId = requestAnimationFrame(function runFrame() {
            requestId = requestAnimationFrame(runFrame);
            handleFrame();
        });
        return () => cancelAnimationFrame(requestId);
    }, [isBehind]);
}
