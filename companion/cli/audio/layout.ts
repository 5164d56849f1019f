import { FORMAT_SPEAKERS, findFormat, type Format, type Speaker } from '@/stream/formats';
import { UsageError } from '../command';
import { suggestChannelLists } from './channelList';

export interface Layout {
    format: Format;
    speakers: readonly Speaker[];
    /** What was assumed, when the file does not spell its layout out. */
    notice?: string;
}

/** The speaker of each bit of a WAV channel mask, from bit 0. Null marks one that no format has. */
const MASK_SPEAKERS: Array<Speaker | null> = [
    'L', 'R', 'C', 'LFE', 'Lrs', 'Rrs', 'Lw', 'Rw', null, 'Lss', 'Rss', null, 'Ltf', null, 'Rtf', 'Ltr', null, 'Rtr',
];

const FRONT_BITS = 0x7;
const SIDE_AND_BACK_BITS = 0x630;

/** With one surround pair, WAV may call it "back" or "side". */
const LONE_SURROUNDS: Partial<Record<Speaker, Speaker>> = { Lrs: 'Ls', Rrs: 'Rs', Lss: 'Ls', Rss: 'Rs' };

/** Top middles have no mask bits, so 7.1.2 and 9.1.6 are written as these masks with two more channels. */
const TOP_MIDDLE_MASKS = [0x63f, 0x2d6ff];

/** Formats that a channel count identifies, and that have one order in WAV files. From 7.1 up, sides and rears come in either. */
const UNMASKED_FORMATS: Format[] = ['stereo', 'LCR', 'quad', '5.1'];

function getMaskSpeakers(channelCount: number, channelMask: number): Speaker[] {
    const maskSpeakers = MASK_SPEAKERS.filter((_, bit) => channelMask & (1 << bit));
    if (!maskSpeakers.every((speaker) => speaker !== null)) {
        return [];
    }
    if (TOP_MIDDLE_MASKS.includes(channelMask) && channelCount === maskSpeakers.length + 2) {
        return [...maskSpeakers, 'Ltm', 'Rtm'];
    }
    const hasTwoSurroundPairs = (channelMask & SIDE_AND_BACK_BITS) === SIDE_AND_BACK_BITS;
    return hasTwoSurroundPairs ? maskSpeakers : maskSpeakers.map((speaker) => LONE_SURROUNDS[speaker] ?? speaker);
}

function getMaskLayout(channelCount: number, channelMask: number): Layout {
    const speakers = getMaskSpeakers(channelCount, channelMask);
    const format = findFormat(speakers);
    if (!format || speakers.length !== channelCount) {
        const cause = `its channel mask, 0x${channelMask.toString(16)}, names no format of ${channelCount} channels`;
        throw new UsageError(`Its speaker layout is ambiguous: ${cause}. ${suggestChannelLists(channelCount)}`);
    }
    const isInferred = speakers.includes('Lw') || speakers.includes('Ltm');
    return { format, speakers, notice: isInferred ? describeAssumption('A channel mask cannot name wides or top middles', speakers) : undefined };
}

function getUnmaskedLayout(channelCount: number): Layout {
    const format = UNMASKED_FORMATS.find((candidate) => FORMAT_SPEAKERS[candidate].length === channelCount);
    if (!format) {
        const cause = `it has ${channelCount} channels and no channel mask`;
        throw new UsageError(`Its speaker layout is ambiguous: ${cause}. ${suggestChannelLists(channelCount)}`);
    }
    const speakers = FORMAT_SPEAKERS[format];
    return { format, speakers, notice: channelCount > 2 ? describeAssumption('It has no channel mask', speakers) : undefined };
}

/** Programs mark a mono file as left, right or centre. */
function getMonoLayout(channelMask: number): Layout {
    const notice = 'Its channel mask names an LFE, surround or height speaker, but a single channel is measured as mono.';
    return { format: 'mono', speakers: FORMAT_SPEAKERS.mono, notice: (channelMask & ~FRONT_BITS) === 0 ? undefined : notice };
}

function describeAssumption(cause: string, speakers: readonly Speaker[]): string {
    return `${cause}, so it is read as ${speakers.join()}. Use --channels if that is wrong.`;
}

/** Returns the layout that `listedSpeakers` gives, or else the one that the file's channel mask does. */
export function resolveLayout(channelCount: number, channelMask: number, listedSpeakers?: Speaker[]): Layout {
    if (!listedSpeakers && channelCount === 1) {
        return getMonoLayout(channelMask);
    }
    if (!listedSpeakers) {
        return channelMask === 0 ? getUnmaskedLayout(channelCount) : getMaskLayout(channelCount, channelMask);
    }
    const format = findFormat(listedSpeakers);
    if (!format || listedSpeakers.length !== channelCount) {
        throw new UsageError(`It has ${channelCount} channels, but --channels lists ${listedSpeakers.length}.`);
    }
    return { format, speakers: listedSpeakers };
}
