import type { Speaker } from './formats';

/** Left and right speakers that mirror each other, in display order. */
const SPEAKER_PAIR_NAMES = ['front', 'wide', 'side', 'rear', 'topFront', 'topMiddle', 'topRear'] as const;

export type SpeakerPairName = typeof SPEAKER_PAIR_NAMES[number];

export interface SpeakerPair {
    name: SpeakerPairName;
    /** Indexes into the source's `speakers`. */
    leftChannel: number;
    rightChannel: number;
}

/** Hosts label the side pair either way. */
const PAIR_LABELS: Record<SpeakerPairName, { left: readonly Speaker[]; right: readonly Speaker[] }> = {
    front: { left: ['L'], right: ['R'] },
    wide: { left: ['Lw'], right: ['Rw'] },
    side: { left: ['Lss', 'Ls'], right: ['Rss', 'Rs'] },
    rear: { left: ['Lrs'], right: ['Rrs'] },
    topFront: { left: ['Ltf'], right: ['Rtf'] },
    topMiddle: { left: ['Ltm'], right: ['Rtm'] },
    topRear: { left: ['Ltr'], right: ['Rtr'] },
};

/** Returns the pairs that `speakers` contain, in display order. Mono has none. */
export function findSpeakerPairs(speakers: readonly Speaker[]): SpeakerPair[] {
    return SPEAKER_PAIR_NAMES
        .map((name) => ({
            name,
            leftChannel: speakers.findIndex((speaker) => PAIR_LABELS[name].left.includes(speaker)),
            rightChannel: speakers.findIndex((speaker) => PAIR_LABELS[name].right.includes(speaker)),
        }))
        .filter(({ leftChannel, rightChannel }) => leftChannel >= 0 && rightChannel >= 0);
}
