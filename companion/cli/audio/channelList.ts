import { FORMATS, FORMAT_SPEAKERS, SPEAKERS, findFormat, type Speaker } from '@/stream/formats';
import { UsageError } from '../command';

function splitLabels(text: string): string[] {
    return text.normalize('NFKC').split(/[\s,;]+/).filter((label) => label !== '');
}

function findSpeaker(label: string): Speaker | undefined {
    return SPEAKERS.find((speaker) => speaker.toLowerCase() === label.toLowerCase());
}

/** A sentence that shows how to write `--channels` for `channelCount` channels. */
export function suggestChannelLists(channelCount: number): string {
    const examples = FORMATS
        .filter((format) => FORMAT_SPEAKERS[format].length === channelCount)
        .map((format) => `${FORMAT_SPEAKERS[format].join()} for ${format}`);
    return examples.length > 0
        ? `List the speakers in the audio's own order with --channels, such as ${examples.join(' or ')}.`
        : `No format has ${channelCount} channels. The formats are ${FORMATS.join(', ')}.`;
}

/** Parses the value of `--channels`: speaker labels in any case, separated by commas or spaces, that make up a format. */
export function parseChannelList(text: string): Speaker[] {
    const speakers = splitLabels(text).map((label) => {
        const speaker = findSpeaker(label);
        if (!speaker) {
            throw new UsageError(`--channels: "${label}" is not a speaker. The speakers are ${SPEAKERS.join(', ')}.`);
        }
        return speaker;
    });
    const duplicate = speakers.find((speaker, index) => speakers.indexOf(speaker) !== index);
    if (duplicate) {
        throw new UsageError(`--channels lists ${duplicate} twice.`);
    }
    if (!findFormat(speakers)) {
        throw new UsageError(`--channels: "${speakers.join()}" is not a format. ${suggestChannelLists(speakers.length)}`);
    }
    return speakers;
}

/** Rejoins a channel list that the shell split, as in `--channels L, R, C`. */
export function joinChannelArguments(args: string[]): string[] {
    const joined: string[] = [];
    for (const arg of args) {
        const followsList = joined.at(-2) === '--channels' || joined.at(-1)?.startsWith('--channels=');
        joined.push(followsList && splitLabels(arg).every(findSpeaker) ? `${joined.pop()} ${arg}` : arg);
    }
    return joined;
}
