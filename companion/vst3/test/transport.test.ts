import { formatTimecode } from '@/utility/timecode';
import { waitUntil } from '../../../test/support/waitUntil';
import { createUnlabelledArrangement, STEREO } from './support/arrangements';
import { connectToMaster } from './support/clients';

const PULL_DOWN = 1;
const DROP = 2;

/** Renders one block of 512 samples for each transport setting, and returns the frames received. */
async function renderBlocks(transports, parameters = {}) {
    const { host, client } = await connectToMaster({ parameters });
    for (const transport of transports) {
        await host.setTransport(transport);
        await host.runCommand('renderOffline', { sampleCount: 512 });
    }
    await waitUntil(() => client.recordedFrames.length === transports.length);
    return client.recordedFrames;
}

describe('the transport', () => {
    it('gives each frame its position and state, through pre-roll, a locate and a stop', async () => {
        const transports = [{ isPlaying: true, position: -512 }, { isPlaying: true, position: 96000 }, { isPlaying: false, position: 7 }];
        expect(await renderBlocks(transports)).toMatchObject(transports.map((transport) => ({ ...transport, lostSampleCount: 0 })));
    });

    it('is idle, not lost, when the host stops processing and deactivates the plug-in', async () => {
        const { host, client } = await connectToMaster();
        await host.setTransport({ isPlaying: true, speed: 1 });
        await client.waitForSamples(4800);
        await host.runCommand('setActive', { key: 'Master', isActive: false });
        // Longer than both the client's timeout and the plug-in's grace period.
        await new Promise((resolve) => setTimeout(resolve, 3000));
        await waitUntil(() => client.recordedStates.at(-1).isIdle);
        expect(client.recordedStates.map((state) => state.status)).not.toContain('lost');
    });

    it('ignores the 16 channels of silence with which Ardour flushes a plug-in', async () => {
        const { host, client } = await connectToMaster({ repeatedSamples: ['0'] });
        await host.setTransport({ isPlaying: true });
        for (const arrangement of [createUnlabelledArrangement(16), STEREO]) {
            await host.runCommand('setArrangement', { key: 'Master', arrangement });
            await host.runCommand('renderOffline', { sampleCount: 512 });
        }
        await waitUntil(() => client.recordedFrames.length > 0);
        expect(client.recordedFrames).toMatchObject([{ position: 512, lostSampleCount: 0 }]);
    });
});

describe('timecode', () => {
    it.each([
        [24, PULL_DOWN, { numerator: 24000, denominator: 1001, dropFrame: false }],
        [25, 0, { numerator: 25, denominator: 1, dropFrame: false }],
        [30, PULL_DOWN | DROP, { numerator: 30000, denominator: 1001, dropFrame: true }],
        [25, DROP, { numerator: 25, denominator: 1, dropFrame: false }],
        [0, 0, { numerator: 24, denominator: 1, dropFrame: false }],
    ])('the host’s rate of %d with flags %d is sent as %j', async (framesPerSecond, frameRateFlags, expected) => {
        const [frame] = await renderBlocks([{ framesPerSecond, frameRateFlags }]);
        expect(frame.session.frameRate).toEqual(expected);
    });

    it('the Frame rate parameter overrides the host’s', async () => {
        const [frame] = await renderBlocks([{ framesPerSecond: 24 }], { 'Frame rate': '23.976' });
        expect(frame.session.frameRate).toEqual({ numerator: 24000, denominator: 1001, dropFrame: false });
    });

    it('the offset parameters add to the host’s offset', async () => {
        const [frame] = await renderBlocks([{ framesPerSecond: 25, offsetSubframes: 3600 * 25 * 80 }], { 'Offset seconds': '10' });
        expect(frame.session.startOffset).toBe(3610 * 48000);
    });

    it.each([
        ['23.976', '09:59:52:07'],
        ['25', '09:59:52:07'],
        ['29.97', '09:59:52:07'],
        ['29.97 drop', '09:59:52;07'],
        ['59.94 drop', '09:59:52;07'],
    ])('at %s the tablet shows the offset as %s', async (frameRate, expected) => {
        const offset = { 'Offset hours': '9', 'Offset minutes': '59', 'Offset seconds': '52', 'Offset frames': '7' };
        const { session } = await connectToMaster({ parameters: { 'Frame rate': frameRate, ...offset } });
        expect(formatTimecode(0, session)).toBe(expected);
    });
});
