import { useEffect, useReducer } from 'react';

/** Renders the component every `intervalMs` while `isEnabled`, for tables that read the engine directly. */
export default function usePeriodicRender(intervalMs: number, isEnabled = true): void {
    const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
    useEffect(() => {
        if (!isEnabled) {
            return undefined;
        }
        const timer = setInterval(requestRender, intervalMs);
        return () => clearInterval(timer);
    }, [intervalMs, isEnabled]);
}
