import { useEffect, useEffectEvent } from 'react';

/** Calls `onFrame` on the JavaScript thread once for each display frame. */
export default function useAnimationFrames(onFrame: () => void): void {
    const handleFrame = useEffectEvent(onFrame);

    useEffect(() => {
        let requestId = requestAnimationFrame(function runFrame() {
            requestId = requestAnimationFrame(runFrame);
            handleFrame();
        });
        return () => cancelAnimationFrame(requestId);
    }, []);
}
