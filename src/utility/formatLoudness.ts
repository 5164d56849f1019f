import { formatLevel, formatSignedLevel } from './formatNumber';

/** A readout has room for two integer digits. */
const LOWEST_LEVEL = -99.9;

/** A loudness or peak figure of at most five characters. */
export function formatReadout(level: number): string {
    return level < LOWEST_LEVEL && level > -Infinity ? '<−99' : formatSignedLevel(level);
}

/** The real peak of clipped input is higher than the measured one. */
export function formatTruePeak({ truePeak, isClipped }: { truePeak: number; isClipped: boolean }): string {
    return isClipped ? `>${formatLevel(truePeak)}` : formatReadout(truePeak);
}
