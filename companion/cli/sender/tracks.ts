import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { MAX_CHANNELS } from '@/dsp/kernels/limits';
import type { Source } from '@/stream/session';
import { formatClockTime } from '@/utility/timecode';
import { AudioInput } from '../audio/AudioInput';
import { UsageError, resolveUserPath } from '../command';
import type { SendOptions } from './options';
import { hashText } from './storage';

/** One input, placed on the session's timeline. */
export interface Track {
    input: AudioInput;
    source: Source;
    /** Session position of its first sample. The master's is 0. */
    startPosition: number;
    notice?: string;
}

/** The app starts a new measurement when the master's id changes, so that id covers everything that decides the session's audio. */
function createMasterId(tracks: Track[], options: SendOptions): string {
    if (tracks.some(({ input }) => !input.source.isSeekable)) {
        return randomUUID();
    }
    return hashText(JSON.stringify(tracks.map(({ input, startPosition }, index) => {
        const path = resolveUserPath(options.tracks[index].path);
        return [path, input.source.size, statSync(path).mtimeMs, input.header, startPosition];
    })));
}

function getStartPosition(stem: AudioInput, master: AudioInput): number {
    const { startTime, sampleRate } = stem.header;
    const masterStartTime = master.header.startTime;
    if (startTime === undefined || masterStartTime === undefined) {
        return 0;
    }
    const position = startTime - masterStartTime;
    if (position >= master.sampleCount || position + stem.sampleCount <= 0) {
        const [stemTime, masterTime] = [startTime, masterStartTime].map((time) => formatClockTime(Math.floor(time / sampleRate)));
        const cause = `Its BWF start time is ${stemTime} and the master's is ${masterTime}, so they never play together.`;
        throw new UsageError(`${stem.name}: ${cause} Use --ignore-start-times to start them at once.`);
    }
    return position;
}

function createTrack(input: AudioInput, options: SendOptions, previousTracks: Track[]): Track {
    const trackOptions = options.tracks[previousTracks.length];
    const master = previousTracks[0]?.input ?? input;
    const { channelCount, channelMask, sampleRate } = input.header;
    if (sampleRate !== master.header.sampleRate) {
        throw new UsageError(`${input.name}: Its sample rate is ${sampleRate} Hz, but the master's is ${master.header.sampleRate} Hz.`);
    }

    // A stem that was exported like the master has the master's channel order.
    const isLikeMaster = channelCount === master.header.channelCount && channelMask === master.header.channelMask;
    const { format, speakers, notice } = input.getLayout(trackOptions.speakers ?? (isLikeMaster ? options.tracks[0].speakers : undefined));
    const firstChannel = previousTracks.reduce((count, { source }) => count + source.speakers.length, 0);
    if (firstChannel + channelCount > MAX_CHANNELS) {
        throw new UsageError(`${input.name}: It takes the session past the limit of ${MAX_CHANNELS} channels.`);
    }

    const id = hashText(trackOptions.label);
    const role = input === master ? 'master' : 'stem';
    return {
        input,
        source: { id, label: trackOptions.label, role, format, speakers, firstChannel, colour: null, group: '' },
        startPosition: options.ignoresStartTimes ? 0 : getStartPosition(input, master),
        notice,
    };
}

/** Opens the master and its stems, and checks that they make one session. */
export async function openTracks(options: SendOptions): Promise<Track[]> {
    const inputs: AudioInput[] = [];
    const tracks: Track[] = [];
    try {
        for (const { path } of options.tracks) {
            const input = await AudioInput.open(path, tracks.length === 0 ? options.rawFormat : undefined);
            inputs.push(input);
            if (options.shouldLoop && !input.source.isSeekable) {
                throw new UsageError(`${input.name}: A pipe cannot be played twice, so --loop needs a file.`);
            }
            tracks.push(createTrack(input, options, tracks));
        }
        tracks[0].source.id = createMasterId(tracks, options);
        return tracks;
    } catch (error) {
        inputs.forEach((input) => input.source.close());
        throw error;
    }
}
