import type { DirectionalSpeaker } from '@/dsp/spatial/directions';

interface Neighbours {
    first: DirectionalSpeaker;
    /** The next speaker anticlockwise. A lone speaker is its own neighbour, a full turn away. */
    second: DirectionalSpeaker;
    spanDegrees: number;
}

/** Returns each speaker of one layer with the next. `speakers` must be in order of ascending azimuth. */
export function getNeighbours(speakers: readonly DirectionalSpeaker[]): Neighbours[] {
    return speakers.map((first, index) => {
        const isLast = index === speakers.length - 1;
        const second = speakers[isLast ? 0 : index + 1];
        return { first, second, spanDegrees: second.azimuth - first.azimuth + (isLast ? 360 : 0) };
    });
}

/** Speakers half a turn or more apart, such as L and R around the back, form no image on that side. */
export function canFormImage({ spanDegrees }: Neighbours): boolean {
    return spanDegrees < 180;
}
