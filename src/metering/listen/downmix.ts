import { type Speaker, SPEAKER_POSITIONS } from '@/stream/formats';
import type { Source } from '@/stream/session';

export interface StereoGains {
    left: number;
    right: number;
}

const FULL_LEVEL_SPEAKERS: readonly Speaker[] = ['L', 'R', 'Lw', 'Rw'];

/**
 * ITU-R BS.775: centre and surrounds at -3 dB, and no LFE. That standard has no wides, rears or heights;
 * here wides count as fronts, and the others as surrounds.
 */
export function getDownmixGains(speaker: Speaker): StereoGains {
    if (speaker === 'LFE') {
        return { left: 0, right: 0 };
    }
    const gain = FULL_LEVEL_SPEAKERS.includes(speaker) ? 1 : Math.SQRT1_2;
    const { azimuth } = SPEAKER_POSITIONS[speaker];
    return { left: azimuth >= 0 ? gain : 0, right: azimuth <= 0 ? gain : 0 };
}

export function hasMasterAndStems(sources: readonly Source[]): boolean {
    return sources.some(({ role }) => role !== sources[0].role);
}

function getSourceGain(source: Source, sources: readonly Source[], soloSourceId: string | null): number {
    if (sources.some(({ id }) => id === soloSourceId)) {
        return source.id === soloSourceId ? 1 : 0;
    }
    // The stems are already in the master, so together they would be 6 dB too loud.
    return hasMasterAndStems(sources) ? 0.5 : 1;
}

/** Gains for every channel of `sources`, in stream order. A `soloSourceId` that names none of them mixes them all. */
export function getListenGains(sources: readonly Source[], soloSourceId: string | null): StereoGains[] {
    return sources.flatMap((source) => {
        const gain = getSourceGain(source, sources, soloSourceId);
        return source.speakers.map(getDownmixGains).map(({ left, right }) => ({ left: gain * left, right: gain * right }));
    });
}
