import { FORMAT_SPEAKERS, type Speaker } from '@/stream/formats';

export const FOLD_DOWN_SPEAKERS = FORMAT_SPEAKERS['5.1'];

const FOLD_DOWN_TARGETS: Record<Speaker, typeof FOLD_DOWN_SPEAKERS[number]> = {
    M: 'C', C: 'C', LFE: 'LFE',
    L: 'L', Lw: 'L', Ltf: 'L',
    R: 'R', Rw: 'R', Rtf: 'R',
    Ls: 'Ls', Lss: 'Ls', Lrs: 'Ls', Ltm: 'Ls', Ltr: 'Ls',
    Rs: 'Rs', Rss: 'Rs', Rrs: 'Rs', Rtm: 'Rs', Rtr: 'Rs',
};

/** The index in FOLD_DOWN_SPEAKERS of the channel that `speaker` is added to, at unity gain. */
export function getFoldDownChannel(speaker: Speaker): number {
    return FOLD_DOWN_SPEAKERS.indexOf(FOLD_DOWN_TARGETS[speaker]);
}
