/** Shown in place of a figure that the audio does not define. */
export const NO_READING = '—';

const FIGURE_INTERVAL_MS = 100;

/** Returns a function that is true for the first reading of each 100 ms. Digits that change faster cannot be read. */
export function createFigureThrottle(): (timeMs: number) => boolean {
    let previousInterval = -1;
    return (timeMs) => {
        const interval = Math.floor(timeMs / FIGURE_INTERVAL_MS);
        const isDue = interval !== previousInterval;
        previousInterval = interval;
        return isDue;
    };
}
