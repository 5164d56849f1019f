import type { Speaker } from '@/stream/formats';
import { MAX_SAMPLE_RATE, MIN_SAMPLE_RATE } from '@/stream/wire/constants';
import { UsageError, parseIntegerOption } from '../command';
import { ENCODINGS, isEncoding, type SampleFormat } from './encodings';

const ENCODING_NAMES = Object.keys(ENCODINGS).join(', ');

export const RAW_FORMAT_OPTIONS = { encoding: { type: 'string' }, rate: { type: 'string' } } as const;

export const RAW_FORMAT_HELP = `A file named - is standard input. Input that is not WAV is raw interleaved PCM, and needs --channels and:
  --encoding NAME        ${ENCODING_NAMES}
  --rate HZ              ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE}`;

/** Returns the format of raw input, or undefined if the options describe none. Nothing has a default: a guess would meter wrongly. */
export function parseRawFormat(values: { encoding?: string; rate?: string }, speakers?: Speaker[]): SampleFormat | undefined {
    if (values.encoding === undefined && values.rate === undefined) {
        return undefined;
    }
    if (!values.encoding || !values.rate || !speakers) {
        throw new UsageError('Raw PCM needs all three of --encoding, --rate and --channels.');
    }
    const encoding = values.encoding.toLowerCase().replace('_', '');
    if (!isEncoding(encoding)) {
        throw new UsageError(`--encoding must be one of ${ENCODING_NAMES}, not "${values.encoding}".`);
    }
    const sampleRate = parseIntegerOption('rate', values.rate, MIN_SAMPLE_RATE, MAX_SAMPLE_RATE);
    return { encoding, sampleRate, channelCount: speakers.length };
}
