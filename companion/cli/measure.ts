import { parseArgs } from 'node:util';
import { interpretedKernels } from '@/dsp/interpretedKernels';
import { isLraSettled } from '@/metering/delivery/verdict';
import type { ProgrammeFigures } from '@/metering/loudness/types';
import { SPEAKERS } from '@/stream/formats';
import { formatLevel, formatSignedLevel } from '@/utility/formatNumber';
import { AudioInput } from './audio/AudioInput';
import { joinChannelArguments, parseChannelList } from './audio/channelList';
import { RAW_FORMAT_HELP, RAW_FORMAT_OPTIONS, parseRawFormat } from './audio/rawFormat';
import { UsageError, printNotice, rejectOptionsTakenByNpm, runCommand, sanitizeText } from './command';
import { measureInput } from './measureInput';

const HELP = `Usage: npm run -s measure -- FILE.wav [options]

Measures a file at full speed, with the encoder, parser and engine that the app uses.

  --channels LIST        The speaker of each channel, in the file's order (default: from its channel mask)
                         ${SPEAKERS.join()}
  --json                 Print one line of unrounded JSON, with null for −∞

${RAW_FORMAT_HELP}`;

const OPTIONS = {
    help: { type: 'boolean', short: 'h' },
    channels: { type: 'string' },
    json: { type: 'boolean' },
    ...RAW_FORMAT_OPTIONS,
} as const;

const MOMENTARY_SECONDS = 0.4;
const SHORT_TERM_SECONDS = 3;

function formatFigures(figures: ProgrammeFigures): string {
    const rows: Array<[name: string, value: string, unit: string, windowSeconds: number]> = [
        ['Integrated', formatLevel(figures.integrated), 'LUFS', MOMENTARY_SECONDS],
        ['Loudness range', formatLevel(figures.lra), isLraSettled(figures) ? 'LU' : 'LU (unsettled: under 60 s)', SHORT_TERM_SECONDS],
        ['Max momentary', formatLevel(figures.maxM), 'LUFS', MOMENTARY_SECONDS],
        ['Max short-term', formatLevel(figures.maxS), 'LUFS', SHORT_TERM_SECONDS],
        ['True peak', formatSignedLevel(figures.truePeak), 'dBTP', 0],
    ];
    return rows.map(([name, value, unit, windowSeconds]) => {
        const [figure, suffix] = figures.measuredSeconds < windowSeconds ? ['—', `(needs ${windowSeconds} s of audio)`] : [value, unit];
        return `${name.padEnd(15)}${figure.padStart(6)} ${suffix}`;
    }).join('\n');
}

runCommand(async () => {
    rejectOptionsTakenByNpm(OPTIONS);
    const args = joinChannelArguments(process.argv.slice(2));
    const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
    if (values.help) {
        console.log(HELP);
        return;
    }
    if (positionals.length !== 1) {
        throw new UsageError(`Name one file, not ${positionals.length}: npm run -s measure -- FILE.wav. See --help.`);
    }

    const speakers = values.channels === undefined ? undefined : parseChannelList(values.channels);
    const input = await AudioInput.open(positionals[0], parseRawFormat(values, speakers));
    const layout = input.getLayout(speakers);
    printNotice(layout.notice);

    const { figures, overDb } = await measureInput(interpretedKernels, input, layout);
    input.source.close();
    if (overDb > 0) {
        const consequence = 'These figures are of the unclipped audio; sent to a tablet or saved as integers, it would be clipped.';
        printNotice(`${input.name}: Its samples go up to ${overDb.toFixed(2)} dB over full scale. ${consequence}`);
    }

    if (values.json) {
        const { integrated, lra, maxM, maxS, truePeak } = figures;
        console.log(JSON.stringify({ format: layout.format, integrated, lra, maxM, maxS, truePeak }));
    } else {
        const { sampleRate } = input.header;
        console.log(`${sanitizeText(input.name)}: ${layout.format}, ${sampleRate} Hz, ${(input.sampleCount / sampleRate).toFixed(1)} s`);
        console.log(formatFigures(figures));
    }
});
