import { DEFAULT_MEASUREMENT_OPTIONS, RECORDS_PER_SECOND } from '@/metering/loudness/types';
import { MeterEngine } from '@/metering/MeterEngine';
import { FORMAT_SPEAKERS } from '@/stream/formats';
import { LOCAL_PORTS } from '@/stream/wire/constants';
import { formatTimecode } from '@/utility/timecode';
import { startCommand } from '../../../../test/support/commandProcess';
import { kernels } from '../../../../test/support/kernels';
import { waitUntil } from '../../../../test/support/waitUntil';
import { writeTemporaryFile } from '../../../../test/support/wavFiles';
import { queryStatus } from '../../../cli/server/queryStatus';
import { countWrongSamples } from '../support/clients';
import { NAMESPACE_ADDRESS } from '../support/namespace';
import { RecordingClient } from '../support/RecordingClient';
import { Ardour } from './Ardour';
import { encodeTrack, PROGRAMME_SAMPLES, PROGRAMME_SECONDS, renderProgramme, SAMPLE_RATE } from './programme';

// Plain parameter values, which Ardour stores in its sessions.
const FORMAT_LCR = 3;
const FORMAT_7_1_4_SIDES_FIRST = 18;
const STATUS_TABLET_WAITING = 4;
const STATUS_FORMAT_NEEDED = 6;

const SETUP_TIMEOUT_MS = 180000;

const { master, stems } = renderProgramme();
const tracks = [master, ...stems];
const engine = new MeterEngine(kernels);
let ardour;
let client;

function waitForStatus(trackName, code) {
    return waitUntil(async () => Number(await ardour.callFunction('get_parameter', trackName, 'Status')) === code);
}

async function connectClient() {
    const addresses = LOCAL_PORTS.map((port) => ({ host: NAMESPACE_ADDRESS, port }));
    let address;
    await waitUntil(async () => {
        const statuses = await Promise.all(addresses.map((candidate) => queryStatus(candidate)));
        address = addresses[statuses.findIndex((status) => status?.senderName === 'Ardour on studio' && status.stemCount === stems.length)];
        return address;
    });
    client = new RecordingClient(address, 'Desk iPad', 'desk');
    client.onFrame((frame) => engine.processFrame(frame));
    client.start();
}

/** Plays from one time to a little past another, and returns the frames of that pass. */
async function playPassage(fromSeconds, toSeconds) {
    const { recordedFrames } = client;
    recordedFrames.length = 0;
    await ardour.callFunction('request_locate', fromSeconds * SAMPLE_RATE);
    // While stopped, Ardour adds its output latency to the position.
    await waitUntil(() => Math.abs(recordedFrames.at(-1)?.position / SAMPLE_RATE - fromSeconds) < 0.1);
    await ardour.callFunction('request_roll');
    await waitUntil(() => recordedFrames.at(-1).position >= toSeconds * SAMPLE_RATE);
    await ardour.callFunction('request_stop');
    await waitUntil(() => !recordedFrames.at(-1).isPlaying);
    return recordedFrames.filter((frame) => frame.isPlaying);
}

function getMasterFigures() {
    return engine.loudness.getReading(client.latestSession.sources[0].id).figures;
}

/** Returns matchers for the figures that `npm run measure` gives for the master's file, to 0.005 LU. */
async function measureMasterFile() {
    const args = [writeTemporaryFile(encodeTrack(master)), '--channels', FORMAT_SPEAKERS['7.1.4'].join(), '--json'];
    const [line] = await startCommand('companion/cli/measure.ts', args).waitForOutput(/^{.*}$/m);
    const figures = JSON.parse(line);
    return Object.fromEntries(['integrated', 'lra', 'maxM', 'maxS', 'truePeak'].map((name) => [name, expect.closeTo(figures[name], 2)]));
}

beforeAll(async () => {
    ardour = new Ardour();
    await ardour.createSession(master, stems);
    for (const { name, channels } of tracks) {
        await ardour.callFunction('insert_plugin', name);
        await waitForStatus(name, STATUS_FORMAT_NEEDED);
        await ardour.callFunction('set_parameter', name, 'Format', channels.length === 3 ? FORMAT_LCR : FORMAT_7_1_4_SIDES_FIRST);
    }
    await ardour.callFunction('set_parameter', 'Master', 'Offset hours', 1);
    await ardour.callFunction('set_colour', 'Music', 0xa78bfaff);

    engine.loudness.configure({ ...DEFAULT_MEASUREMENT_OPTIONS, inRecord: 0, outRecord: PROGRAMME_SECONDS * RECORDS_PER_SECOND });
    await connectClient();
    await waitForStatus('Master', STATUS_TABLET_WAITING);
    await ardour.callFunction('set_parameter', 'Master', 'Allow waiting tablet', 1);
    await client.waitForSamples(SAMPLE_RATE / 10);
}, SETUP_TIMEOUT_MS);

afterAll(async () => {
    client?.stop();
    await ardour.stop();
});

it('publishes the master bus and the stems with their tracks’ names and colours', () => {
    expect(client.latestSession.sources).toMatchObject([
        { label: 'Master', role: 'master', format: '7.1.4' },
        { label: 'Dialogue', role: 'stem', format: 'LCR' },
        { label: 'Music', role: 'stem', format: '7.1.4', colour: '#a78bfa' },
        { label: 'Effects', role: 'stem', format: '7.1.4' },
        { label: 'Ambience', role: 'stem', format: '7.1.4' },
    ]);
});

it('gives the session’s position as timecode at the session’s frame rate', async () => {
    await ardour.callFunction('request_locate', 62.96 * SAMPLE_RATE);
    await waitUntil(() => engine.position > 60 * SAMPLE_RATE);
    expect(formatTimecode(engine.position, engine.session)).toBe('01:01:02:24');
});

it('delivers all 51 channels bit-exact, with nothing missing', async () => {
    const frames = await playPassage(0, PROGRAMME_SECONDS);
    const channelsByName = Object.fromEntries(tracks.map(({ name, channels }) => [name, channels]));
    const programmeFrames = frames.filter(({ position }) => position >= 0 && position < PROGRAMME_SAMPLES);
    const valueCounts = programmeFrames.map(({ channels, position, sampleCount }) => (
        channels.length * Math.min(sampleCount, PROGRAMME_SAMPLES - position)
    ));

    expect(valueCounts.reduce((sum, count) => sum + count)).toBe(51 * PROGRAMME_SAMPLES);
    expect(countWrongSamples(frames, ({ label }, channel, position) => channelsByName[label][channel][position] ?? 0)).toBe(0);
});

it('reads the same loudness as the measure command does from the file', async () => {
    engine.loudness.reset();
    await playPassage(0, PROGRAMME_SECONDS);
    expect(getMasterFigures()).toMatchObject({ ...await measureMasterFile(), gapCount: 0 });
});

it('replaces a passage that is played again after a locate', async () => {
    engine.loudness.reset();
    await playPassage(0, PROGRAMME_SECONDS);
    const originalMaxM = getMasterFigures().maxM;

    await ardour.callFunction('set_region_gain', 'Music', 4);
    await playPassage(2, 3);
    expect(getMasterFigures().maxM).toBeGreaterThan(originalMaxM + 3);

    await ardour.callFunction('set_region_gain', 'Music', 1);
    await playPassage(1.5, PROGRAMME_SECONDS);
    expect(getMasterFigures()).toMatchObject({ ...await measureMasterFile(), measuredSeconds: PROGRAMME_SECONDS });
});

it('keeps its ids, its settings and the tablet’s approval when the session is reopened', async () => {
    const { senderId, startOffset, sources } = client.latestSession;
    client.stop();
    await ardour.callFunction('save_and_close');
    await ardour.openSession();
    await connectClient();
    await client.waitForSamples(1);

    const expectedSources = sources.map(({ id, label, format }) => expect.objectContaining({ id, label, format }));
    expect(client.latestSession).toMatchObject({ senderId, startOffset, sources: expect.arrayContaining(expectedSources) });
});
