export const OCTAVE_FRACTIONS = [1, 3, 6, 12] as const;

/** Bands per octave. */
export type OctaveFraction = typeof OCTAVE_FRACTIONS[number];

export interface Band {
    lowerHz: number;
    centreHz: number;
    upperHz: number;
}

/** IEC 61260-1 defines the octave in base ten. */
const OCTAVE_RATIO = 10 ** 0.3;

/** The band numbers of IEC 61260-1 that cover 20 Hz to 20 kHz. */
const BAND_NUMBERS: Record<OctaveFraction, { first: number; last: number }> = {
    1: { first: -5, last: 4 },
    3: { first: -17, last: 13 },
    6: { first: -34, last: 25 },
    12: { first: -68, last: 51 },
};

/** The nominal third-octave centres of ISO 266. */
const NOMINAL_FREQUENCIES_HZ = [
    20, 25, 31.5, 40, 50, 63, 80, 100, 125, 160, 200, 250, 315, 400, 500, 630, 800,
    1000, 1250, 1600, 2000, 2500, 3150, 4000, 5000, 6300, 8000, 10000, 12500, 16000, 20000,
];

/** The frequency by which a band is known: its ISO 266 value, which is within 1%, or else three significant figures. */
export function getNominalFrequencyHz(centreHz: number): number {
    return NOMINAL_FREQUENCIES_HZ.find((nominalHz) => Math.abs(nominalHz / centreHz - 1) < 0.01) ?? Number(centreHz.toPrecision(3));
}

function createBand(centreHz: number, bandsPerOctave: number): Band {
    const edgeRatio = OCTAVE_RATIO ** (0.5 / bandsPerOctave);
    return { lowerHz: centreHz / edgeRatio, centreHz, upperHz: centreHz * edgeRatio };
}

export function getBandwidthHz(centreHz: number, bandsPerOctave: number): number {
    const { lowerHz, upperHz } = createBand(centreHz, bandsPerOctave);
    return upperHz - lowerHz;
}

/** Lowest first. With an even `fraction`, 1 kHz is the edge between two bands. */
export function getOctaveBands(fraction: OctaveFraction): Band[] {
    const { first, last } = BAND_NUMBERS[fraction];
    const centreOffset = fraction % 2 === 0 ? 0.5 : 0;
    return Array.from({ length: last - first + 1 }, (_value, index) => {
        return createBand(1000 * OCTAVE_RATIO ** ((first + index + centreOffset) / fraction), fraction);
    });
}

/** Index of the lowest band of `fraction`, in an array that holds the bands of all OCTAVE_FRACTIONS in turn. */
export function getFirstBandIndex(fraction: OctaveFraction): number {
    return OCTAVE_FRACTIONS.filter((other) => other < fraction).flatMap(getOctaveBands).length;
}
