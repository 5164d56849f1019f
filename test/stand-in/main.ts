import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { MAX_CHANNELS, MAX_SOURCES } from '@/dsp/kernels/limits';
import { FORMATS, FORMAT_SPEAKERS } from '@/stream/formats';
import { LOCAL_PORTS, MAX_SAMPLE_RATE, MIN_SAMPLE_RATE } from '@/stream/wire/constants';
import { UsageError, parseIntegerOption, runCommand } from '../../companion/cli/command';
import { LOOPBACK_HOST } from '../../companion/cli/server/listen';
import { queryStatus } from '../../companion/cli/server/queryStatus';
import { kernels } from '../support/kernels';
import { createSixStemProgramme } from '../support/sixStemProgramme';
import { startStandIn, type StandIn, type StandInOptions } from '.';

const HELP = `Usage: npm run stand-in -- [options]

A scripted sender on loopback. By default it plays a 7.1.4 master with six 7.1.4 stems, from 01:00:00:00.

  --port N           Listen on this port (default: the first free one from ${LOCAL_PORTS[0]} to ${LOCAL_PORTS.at(-1)})
  --name NAME        The sender's name
  --id ID            The sender's id

Any of these plays steady tones in place of the programme:
  --stems N          The number of stems (default 6)
  --format FORMAT    ${FORMATS.join(', ')} (default 7.1.4)
  --rate HZ          The sample rate (default 48000)

Scripts, with times in seconds from the start:
  --silence          Send digital silence
  --mute N           Silence stem N (repeatable)
  --full             Refuse every receiver as the fifth
  --allow-after S    Keep receivers waiting for approval until then
  --stop-after S     Stop the transport
  --jump-after S     Jump back to the start
  --drop-after S     Drop every connection
  --stall-after S    Send nothing for 15 s, which leaves a gap
  --click-every S    Play a click on every source at the same sample`;

const STALL_MS = 15000;
const MAX_SCRIPT_SECONDS = 86400;

const TIMED_SCRIPTS = {
    'allow-after': (standIn: StandIn) => setInterval(() => standIn.allowWaitingReceivers(), 100),
    'stop-after': (standIn: StandIn) => standIn.setPlaying(false),
    'jump-after': (standIn: StandIn) => standIn.locate(0),
    'drop-after': (standIn: StandIn) => standIn.dropConnections(),
    'stall-after': async (standIn: StandIn) => {
        standIn.setStalled(true);
        await setTimeout(STALL_MS);
        standIn.setStalled(false);
    },
    'click-every': (standIn: StandIn, intervalMs: number) => {
        standIn.playClick();
        setInterval(() => standIn.playClick(), intervalMs);
    },
};

const OPTIONS = {
    'help': { type: 'boolean', short: 'h' },
    'port': { type: 'string' },
    'name': { type: 'string' },
    'id': { type: 'string' },
    'stems': { type: 'string' },
    'format': { type: 'string' },
    'rate': { type: 'string' },
    'silence': { type: 'boolean' },
    'mute': { type: 'string', multiple: true },
    'full': { type: 'boolean' },
    'allow-after': { type: 'string' },
    'stop-after': { type: 'string' },
    'jump-after': { type: 'string' },
    'drop-after': { type: 'string' },
    'stall-after': { type: 'string' },
    'click-every': { type: 'string' },
} as const;

function getAudioOptions(values: { stems?: string; format?: string; rate?: string; silence?: boolean }): StandInOptions {
    if (!values.stems && !values.format && !values.rate && !values.silence) {
        const programme = createSixStemProgramme(kernels);
        return { programme, sources: [...programme.session.sources] };
    }
    const format = FORMATS.find((name) => name.toLowerCase() === (values.format ?? '7.1.4').toLowerCase());
    if (!format) {
        throw new UsageError(`--format must be one of ${FORMATS.join(', ')}.`);
    }
    const maxSourceCount = Math.min(MAX_SOURCES, Math.floor(MAX_CHANNELS / FORMAT_SPEAKERS[format].length));
    return {
        format,
        stemCount: parseIntegerOption('stems', values.stems ?? '6', 0, maxSourceCount - 1),
        sampleRate: parseIntegerOption('rate', values.rate ?? '48000', MIN_SAMPLE_RATE, MAX_SAMPLE_RATE),
        signals: values.silence ? {} : undefined,
    };
}

/** Returns `baseId`, with a numbered suffix if a sender in the local port range is already using it. */
async function findUnusedSenderId(baseId: string): Promise<string> {
    const statuses = await Promise.all(LOCAL_PORTS.map((port) => queryStatus({ host: LOOPBACK_HOST, port })));
    const usedIds = new Set(statuses.map((status) => status?.senderId));
    let senderId = baseId;
    for (let suffix = 2; usedIds.has(senderId); suffix++) {
        senderId = `${baseId}-${suffix}`;
    }
    return senderId;
}

runCommand(async () => {
    const { values } = parseArgs({ options: OPTIONS });
    if (values.help) {
        console.log(HELP);
        return;
    }
    // The parent may have gone while this module was loading.
    if (process.connected === false) {
        return;
    }
    process.on('disconnect', () => process.exit());

    const standIn = await startStandIn({
        ...getAudioOptions(values),
        port: values.port ? parseIntegerOption('port', values.port, 0, 65535) : LOCAL_PORTS,
        senderId: values.id ?? (values.port ? `stand-in-port-${values.port}` : await findUnusedSenderId('stand-in')),
        name: values.name,
        requiresApproval: values['allow-after'] !== undefined,
    });
    const { senderName, stemCount } = standIn.status;
    values.mute?.forEach((text) => standIn.setMuted(`stem-${parseIntegerOption('mute', text, 1, stemCount)}`, true));
    await standIn.setFull(values.full ?? false);
    for (const name of Object.keys(TIMED_SCRIPTS) as Array<keyof typeof TIMED_SCRIPTS>) {
        const text = values[name];
        if (text !== undefined) {
            const delayMs = 1000 * parseIntegerOption(name, text, 1, MAX_SCRIPT_SECONDS);
            setTimeout(delayMs).then(() => TIMED_SCRIPTS[name](standIn, delayMs));
        }
    }
    console.log(`${senderName} is sending a master and ${stemCount} stems on ${standIn.address.host}:${standIn.address.port}`);
});
