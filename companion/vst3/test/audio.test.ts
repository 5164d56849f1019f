import { CHANNEL_CLIPPED, CHANNEL_SILENT } from '@/dsp/kernels/limits';
import { connectReceiver } from '../../../test/protocol/TestReceiver';
import { waitUntil } from '../../../test/support/waitUntil';
import { createUnlabelledArrangement, SURROUND_7_1_4 } from './support/arrangements';
import { connectToMaster, countWrongSamples } from './support/clients';
import { TestHost } from './support/TestHost';

const LARGEST_SAMPLE = 8388607 / 8388608;
const UNUSUAL_SAMPLES = ['nan', '-inf', '-0', '1e-42', '0.1', '2.5'];

describe('the audio thread', () => {
    it.each([
        ['32-bit samples', { arrangement: SURROUND_7_1_4 }],
        ['NaN, infinity, denormals and overs', { repeatedSamples: UNUSUAL_SAMPLES }],
        ['64-bit samples', { repeatedSamples: UNUSUAL_SAMPLES, isDoublePrecision: true }],
        ['a bus of 24 channels', { arrangement: createUnlabelledArrangement(24) }],
    ])('passes %s through bit for bit', async (_, options) => {
        const host = new TestHost();
        await host.addMaster(options);
        await host.runCommand('renderOffline', { sampleCount: 10 * 512 });
        expect(await host.runCommand('getChecks')).toMatchObject({ blockCount: 10, alteredBlockCount: 0 });
    });

    it('never locks, allocates or touches a socket, through streaming, edits and a full ring', async () => {
        const { host, client } = await connectToMaster({ arrangement: SURROUND_7_1_4 });
        await host.setTransport({ isPlaying: true, speed: 2 });
        await host.addTrack('Music');
        await host.setParameter('Music', 'Group', 'Music');
        await host.setParameter('Master', 'Forget tablets', 'On');
        await client.waitForSamples(24000);
        await host.setTransport({ speed: 0 });
        await host.runCommand('renderOffline', { sampleCount: 30 * 48000 });
        expect(await host.runCommand('getChecks')).toMatchObject({ forbiddenCallCount: 0 });
    });

    it('is watched by a guard that does detect such calls', async () => {
        const host = new TestHost();
        await host.addMaster();
        expect(await host.runCommand('countForbiddenCallsInSaveState', { key: 'Master' })).toBeGreaterThan(0);
    });
});

describe('samples on the wire', () => {
    it.each([
        ['1.5', LARGEST_SAMPLE, CHANNEL_CLIPPED],
        ['-inf', -1, CHANNEL_CLIPPED],
        ['nan', 0, CHANNEL_CLIPPED | CHANNEL_SILENT],
        ['1', LARGEST_SAMPLE, 0],
        ['-1', -1, 0],
        ['0.1', 838861 / 8388608, 0],
        ['1e-9', 0, CHANNEL_SILENT],
    ])('%s is sent as %d with flags %d', async (input, expectedSample, expectedFlags) => {
        const { host, client } = await connectToMaster({ repeatedSamples: [input] });
        await Promise.all([client.waitForSamples(512), host.runCommand('renderOffline', { sampleCount: 512 })]);
        const [{ channels, channelFlags }] = client.recordedFrames;
        expect([channels[0][0], channelFlags[0]]).toEqual([expectedSample, expectedFlags]);
    });

    it.each([
        [32, 480],
        [8192, 2048],
    ])('host blocks of %d samples become frames of %d', async (blockSize, expectedSampleCount) => {
        const { host, client } = await connectToMaster();
        await host.setTransport({ isPlaying: true, speed: 1, blockSize });
        await client.waitForSamples(1);
        expect(client.recordedFrames[0].sampleCount).toBe(expectedSampleCount);
    });
});

describe('an offline bounce', () => {
    /** Bounces, and then processes with the transport stopped, as a host does. Returns the frames up to the first stopped one. */
    async function recordBounce(sampleCount) {
        const { host, client } = await connectToMaster();
        await host.addTrack('Music', { arrangement: SURROUND_7_1_4 });
        await client.waitForSources('Master', 'Music');
        client.stop();
        await host.setTransport({ isPlaying: true, blockSize: 2048 });
        await host.runCommand('renderOffline', { sampleCount });
        await host.setTransport({ isPlaying: false, speed: 1 });
        client.start();
        await waitUntil(() => client.recordedFrames.at(-1)?.isPlaying === false);
        return client.recordedFrames.slice(0, client.recordedFrames.findIndex((frame) => !frame.isPlaying) + 1);
    }

    function sumField(frames, field) {
        return frames.reduce((sum, frame) => sum + frame[field], 0);
    }

    it('arrives whole when it is short', async () => {
        const frames = (await recordBounce(48001)).slice(0, -1);
        expect(sumField(frames, 'sampleCount')).toBe(48001);
        expect(countWrongSamples(frames)).toBe(0);
    });

    it('is reported as a backlog to a receiver that has not kept up', async () => {
        const host = new TestHost();
        await host.addMaster({ arrangement: SURROUND_7_1_4 });
        const receiver = await connectReceiver(await host.waitForAddress(), 'tablet');
        receiver.ackMode = 'frozen';
        await host.runCommand('renderOffline', { sampleCount: 80000 });
        await waitUntil(() => receiver.sampleCount > 0 && receiver.messages.at(-1).isIdle && receiver.messages.at(-1).backlog > 0);
        expect(receiver.messages.at(-1).backlog).toBe(80000 - receiver.sampleCount);
    });

    it('has every sample either intact or in an announced gap when it outruns the receiver', async () => {
        const frames = await recordBounce(60 * 48000);
        const playedFrames = frames.slice(0, -1);
        const expectedPositions = playedFrames.map((frame, index) => {
            const previous = playedFrames[index - 1] ?? { position: 0, sampleCount: 0 };
            return previous.position + previous.sampleCount + frame.lostSampleCount;
        });
        expect(playedFrames.map((frame) => frame.position)).toEqual(expectedPositions);
        expect(sumField(playedFrames, 'sampleCount') + sumField(frames, 'lostSampleCount')).toBeGreaterThanOrEqual(60 * 48000);
        expect(countWrongSamples(playedFrames)).toBe(0);
    });
});
