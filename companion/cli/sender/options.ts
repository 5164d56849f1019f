import { hostname } from 'node:os';
import { parse as parsePath } from 'node:path';
import { parseArgs } from 'node:util';
import { MAX_SOURCES } from '@/dsp/kernels/limits';
import { SPEAKERS, type Speaker } from '@/stream/formats';
import type { FrameRate } from '@/stream/session';
import { LOCAL_PORTS, MAX_NAME_LENGTH } from '@/stream/wire/constants';
import { STANDARD_INPUT_PATH } from '../audio/AudioInput';
import { joinChannelArguments, parseChannelList } from '../audio/channelList';
import type { SampleFormat } from '../audio/encodings';
import { RAW_FORMAT_HELP, RAW_FORMAT_OPTIONS, parseRawFormat } from '../audio/rawFormat';
import { UsageError, parseIntegerOption, rejectOptionsTakenByNpm } from '../command';
import { FRAME_RATE_NAMES, parseFrameRateName } from '../frameRates';

export const HELP = `Usage: npm run send -- MASTER.wav [--stem LABEL=FILE.wav]... [options]

Plays files in real time to up to four tablets, starting when the first one connects.

  --stem LABEL=FILE      Add a stem, lined up with the master by BWF start time
  --channels LIST        The speaker of each of the master's channels, in its order (default: from its channel mask)
                         ${SPEAKERS.join()}
  --channels LABEL=LIST  The same for one stem
  --ignore-start-times   Start every stem with the master
  --fps RATE             ${FRAME_RATE_NAMES.join(', ')} (default: from iXML, or 24)
  --loop                 Play until interrupted
  --hold                 Stay connected after the end, with the transport stopped
  --no-wait              Start at once, as a live capture needs
  --lan                  Serve and advertise on the network, asking before a new tablet is allowed (default: loopback only)
  --name NAME            The name that tablets show (default: this computer's)
  --port N               The port (default: the first free one from ${LOCAL_PORTS[0]} to ${LOCAL_PORTS.at(-1)})
  --forget-tablets       Forget every allowed tablet, and exit

${RAW_FORMAT_HELP}`;

const OPTIONS = {
    'help': { type: 'boolean', short: 'h' },
    'stem': { type: 'string', multiple: true },
    'channels': { type: 'string', multiple: true },
    'ignore-start-times': { type: 'boolean', default: false },
    'fps': { type: 'string' },
    'loop': { type: 'boolean', default: false },
    'hold': { type: 'boolean', default: false },
    'no-wait': { type: 'boolean', default: false },
    'lan': { type: 'boolean', default: false },
    'name': { type: 'string' },
    'port': { type: 'string' },
    'forget-tablets': { type: 'boolean' },
    ...RAW_FORMAT_OPTIONS,
} as const;

const MASTER_LABEL = 'Master';

export interface TrackOptions {
    label: string;
    path: string;
    speakers?: Speaker[];
}

export interface SendOptions {
    /** The master, then its stems. */
    tracks: TrackOptions[];
    /** The master's format, if it is raw PCM. */
    rawFormat?: SampleFormat;
    ignoresStartTimes: boolean;
    frameRate?: FrameRate;
    shouldLoop: boolean;
    shouldHold: boolean;
    waitsForReceiver: boolean;
    servesLan: boolean;
    name: string;
    /** Tried in turn. */
    ports: number[];
}

function parseName(optionName: string, text: string): string {
    const name = text.trim().normalize();
    if (name === '' || name.length > MAX_NAME_LENGTH) {
        throw new UsageError(`--${optionName} needs a name of 1 to ${MAX_NAME_LENGTH} characters.`);
    }
    return name;
}

/** Splits `LABEL=VALUE` at its first equals sign. */
function splitLabel(optionName: string, text: string, defaultLabel: string): [label: string, value: string] {
    const index = text.indexOf('=');
    return [parseName(optionName, index < 0 ? defaultLabel : text.slice(0, index)), text.slice(index + 1).trim()];
}

function parseTracks(masterPath: string, stemArguments: string[] = [], channelArguments: string[] = []): TrackOptions[] {
    if (stemArguments.length >= MAX_SOURCES) {
        throw new UsageError(`There are ${stemArguments.length} stems, and the limit is ${MAX_SOURCES - 1}.`);
    }
    const tracksByLabel = new Map<string, TrackOptions>([[MASTER_LABEL.toLowerCase(), { label: MASTER_LABEL, path: masterPath }]]);
    for (const text of stemArguments) {
        const [label, path] = splitLabel('stem', text, parsePath(text).name);
        if (tracksByLabel.has(label.toLowerCase())) {
            throw new UsageError(`Two sources are labelled "${label}". Give each its own: --stem LABEL=FILE.`);
        }
        if (path === '' || path === STANDARD_INPUT_PATH) {
            throw new UsageError(`The stem "${label}" needs a file. Only the master can come from standard input.`);
        }
        tracksByLabel.set(label.toLowerCase(), { label, path });
    }
    for (const text of channelArguments) {
        const [label, list] = splitLabel('channels', text, MASTER_LABEL);
        const track = tracksByLabel.get(label.toLowerCase());
        if (!track) {
            throw new UsageError(`--channels names "${label}", but no stem has that label.`);
        }
        if (track.speakers) {
            throw new UsageError(`--channels is given twice for "${label}". For a stem, write --channels LABEL=LIST.`);
        }
        track.speakers = parseChannelList(list);
    }
    return [...tracksByLabel.values()];
}

export function parseSendArguments(args: string[]): SendOptions | 'help' | 'forget-tablets' {
    rejectOptionsTakenByNpm(OPTIONS);
    const { values, positionals } = parseArgs({ args: joinChannelArguments(args), options: OPTIONS, allowPositionals: true });
    if (values.help || values['forget-tablets']) {
        return values.help ? 'help' : 'forget-tablets';
    }
    if (positionals.length !== 1) {
        throw new UsageError(`Name one master file, not ${positionals.length}: npm run send -- MASTER.wav --stem LABEL=FILE.wav. See --help.`);
    }

    const tracks = parseTracks(positionals[0], values.stem, values.channels);
    const defaultPorts = values.lan ? [...LOCAL_PORTS, 0] : LOCAL_PORTS;
    return {
        tracks,
        rawFormat: parseRawFormat(values, tracks[0].speakers),
        ignoresStartTimes: values['ignore-start-times'],
        frameRate: values.fps === undefined ? undefined : parseFrameRateName(values.fps),
        shouldLoop: values.loop,
        shouldHold: values.hold,
        waitsForReceiver: !values['no-wait'],
        servesLan: values.lan,
        name: parseName('name', values.name ?? hostname().split('.')[0]),
        ports: values.port === undefined ? defaultPorts : [parseIntegerOption('port', values.port, 0, 65535)],
    };
}
