/** Every speaker label, in display order. */
export const SPEAKERS = [
    'M', 'L', 'R', 'C', 'LFE', 'Ls', 'Rs', 'Lss', 'Rss', 'Lrs', 'Rrs', 'Lw', 'Rw', 'Ltf', 'Rtf', 'Ltm', 'Rtm', 'Ltr', 'Rtr',
] as const;

export type Speaker = typeof SPEAKERS[number];

const BED_5_1 = ['L', 'R', 'C', 'LFE', 'Ls', 'Rs'] as const;
const BED_7_1 = ['L', 'R', 'C', 'LFE', 'Lss', 'Rss', 'Lrs', 'Rrs'] as const;
const FOUR_HEIGHTS = ['Ltf', 'Rtf', 'Ltr', 'Rtr'] as const;

/** The speakers of each format in SMPTE/Dolby order. A source may send them in any order. */
export const FORMAT_SPEAKERS = {
    'mono': ['M'],
    'stereo': ['L', 'R'],
    'LCR': ['L', 'R', 'C'],
    'quad': ['L', 'R', 'Ls', 'Rs'],
    '5.1': BED_5_1,
    '7.1': BED_7_1,
    '5.1.2': [...BED_5_1, 'Ltm', 'Rtm'],
    '5.1.4': [...BED_5_1, ...FOUR_HEIGHTS],
    '7.1.2': [...BED_7_1, 'Ltm', 'Rtm'],
    '7.1.4': [...BED_7_1, ...FOUR_HEIGHTS],
    '9.1.4': [...BED_7_1, 'Lw', 'Rw', ...FOUR_HEIGHTS],
    '9.1.6': [...BED_7_1, 'Lw', 'Rw', 'Ltf', 'Rtf', 'Ltm', 'Rtm', 'Ltr', 'Rtr'],
} as const satisfies Record<string, readonly Speaker[]>;

export type Format = keyof typeof FORMAT_SPEAKERS;

export const FORMATS = Object.keys(FORMAT_SPEAKERS) as Format[];

type Aliases = Partial<Record<Speaker, Speaker>>;

const SURROUND_ALIASES: Aliases = { Ls: 'Lss', Rs: 'Rss' };
const SINGLE_HEIGHT_PAIR_ALIASES: Aliases = { ...SURROUND_ALIASES, Ltf: 'Ltm', Rtf: 'Rtm' };

/** An order-independent key. Hosts name the side pair either way, and put a lone height pair at top front or top middle. */
function getLayoutKey(speakers: readonly Speaker[]): string {
    const aliases = speakers.includes('Ltr') ? SURROUND_ALIASES : SINGLE_HEIGHT_PAIR_ALIASES;
    return speakers.map((speaker) => aliases[speaker] ?? speaker).sort().join();
}

/** Returns the format that `speakers` make up, in any order, or undefined if they make none. A lone centre is mono. */
export function findFormat(speakers: readonly Speaker[]): Format | undefined {
    const key = getLayoutKey(speakers);
    return key === 'C' ? 'mono' : FORMATS.find((format) => getLayoutKey(FORMAT_SPEAKERS[format]) === key);
}

/** Degrees. Azimuth 0 is straight ahead and positive is left, as in ITU-R BS.2051. */
interface SpeakerPosition {
    azimuth: number;
    elevation: number;
}

/** Nominal positions. The LFE has none. */
export const SPEAKER_POSITIONS: Record<Exclude<Speaker, 'LFE'>, SpeakerPosition> = {
    M: { azimuth: 0, elevation: 0 },
    C: { azimuth: 0, elevation: 0 },
    L: { azimuth: 30, elevation: 0 },
    R: { azimuth: -30, elevation: 0 },
    Lw: { azimuth: 60, elevation: 0 },
    Rw: { azimuth: -60, elevation: 0 },
    Lss: { azimuth: 90, elevation: 0 },
    Rss: { azimuth: -90, elevation: 0 },
    Ls: { azimuth: 110, elevation: 0 },
    Rs: { azimuth: -110, elevation: 0 },
    Lrs: { azimuth: 135, elevation: 0 },
    Rrs: { azimuth: -135, elevation: 0 },
    Ltf: { azimuth: 45, elevation: 45 },
    Rtf: { azimuth: -45, elevation: 45 },
    Ltm: { azimuth: 90, elevation: 60 },
    Rtm: { azimuth: -90, elevation: 60 },
    Ltr: { azimuth: 135, elevation: 45 },
    Rtr: { azimuth: -135, elevation: 45 },
};
