/** The bit of each speaker in a VST3 speaker arrangement, under its name in the VST3 SDK. */
const SPEAKER_BITS = {
    L: 0, R: 1, C: 2, Lfe: 3, Ls: 4, Rs: 5, Lc: 6, Rc: 7, Cs: 8, Sl: 9, Sr: 10,
    Tfl: 12, Tfr: 14, Trl: 15, Trr: 17, M: 19, Tsl: 24, Tsr: 25, Lw: 59, Rw: 60,
};

/** Returns the arrangement as decimal text, because it does not fit a JSON number. */
export function createArrangement(speakerNames: string) {
    return String(speakerNames.split(' ').reduce((bits, name) => bits | 1n << BigInt(SPEAKER_BITS[name]), 0n));
}

/** What a host with no speaker layouts reports: the lowest `channelCount` bits. */
export function createUnlabelledArrangement(channelCount: number) {
    return String(2 ** channelCount - 1);
}

export const STEREO = createArrangement('L R');
export const SURROUND_5_1 = createArrangement('L R C Lfe Ls Rs');
export const SURROUND_7_1_4 = createArrangement('L R C Lfe Ls Rs Sl Sr Tfl Tfr Trl Trr');
