import { CHANNEL_SILENT } from '@/dsp/kernels/limits';
import { waitUntil } from '../../../test/support/waitUntil';
import { connectToMaster, countWrongSamples, startClient } from './support/clients';
import { TestHost } from './support/TestHost';

describe('a stem', () => {
    async function playWithStem(stemOptions = {}) {
        const { host, client } = await connectToMaster();
        await host.setTransport({ isPlaying: true, speed: 2 });
        await client.waitForSamples(1);
        await host.addTrack('Music', stemOptions);
        const { sources: [, stem] } = await client.waitForSources('Master', 'Music');
        return { host, client, stem };
    }

    it.each([
        ['in any order', {}],
        ['in smaller blocks', { maxBlockSize: 100 }],
        ['200 ms ahead', { prefetchSampleCount: 9601 }],
    ])('is sample-aligned with the master when it is processed %s', async (_, stemOptions) => {
        const { client } = await playWithStem(stemOptions);
        await client.waitForSamples(24000);
        expect(countWrongSamples(client.recordedFrames)).toBe(0);
    });

    it('is sample-aligned with the master while the transport is stopped', async () => {
        const { host, client } = await playWithStem({ maxBlockSize: 100 });
        await host.setTransport({ isPlaying: false });
        await waitUntil(() => !client.recordedFrames.at(-1).isPlaying);
        const { channels } = client.recordedFrames.at(-1);
        expect(channels.slice(2)).toEqual(channels.slice(0, 2));
    });

    it('comes and goes with no gap in the master', async () => {
        const { host, client } = await playWithStem();
        await host.runCommand('removeTrack', { key: 'Music' });
        await client.waitForSources('Master');
        await client.waitForSamples(4800);
        expect([client.lostSampleCount, countWrongSamples(client.recordedFrames)]).toEqual([0, 0]);
    });

    it('leaves the session while it is deactivated, and returns with the same id', async () => {
        const { host, client, stem } = await playWithStem();
        await host.runCommand('setActive', { key: 'Music', isActive: false });
        await client.waitForSources('Master');
        await host.runCommand('setActive', { key: 'Music', isActive: true });
        expect((await client.waitForSources('Master', 'Music')).sources[1].id).toBe(stem.id);
    });

    it('has its track’s colour and its chosen group', async () => {
        const { stem } = await playWithStem({ attributes: { 'channel color': 0xff0ca0f3 }, parameters: { Group: 'Effects' } });
        expect(stem).toMatchObject({ role: 'stem', colour: '#0ca0f3', group: 'Effects' });
    });

    it('changes only its label when its track is renamed', async () => {
        const { host, client, stem } = await playWithStem({ attributes: { 'channel color': 0xff0ca0f3 } });
        const label = 'Chœur "A" \\ 🎻';
        await host.runCommand('setTrackInfo', { key: 'Music', attributes: { 'channel name': label } });
        expect((await client.waitForSources('Master', label)).sources[1]).toEqual({ ...stem, label });
    });

    it('is sent as silence while it is muted', async () => {
        const { client } = await playWithStem({ parameters: { 'Mute on tablet': 'On' } });
        await client.waitForSamples(1);
        expect(client.recordedFrames.at(-1).channelFlags).toEqual([0, 0, CHANNEL_SILENT, CHANNEL_SILENT]);
    });

    it('is still sent while it is bypassed', async () => {
        const { client } = await playWithStem({ parameters: { Bypass: 'On' } });
        await client.waitForSamples(4800);
        expect(countWrongSamples(client.recordedFrames)).toBe(0);
    });
});

describe('roles', () => {
    async function startTwoStems() {
        const host = new TestHost();
        await host.addTrack('Dialogue');
        await host.addTrack('Music');
        return { host, addresses: [await host.waitForAddress('Dialogue'), await host.waitForAddress('Music')] };
    }

    it('a stem with no master publishes itself', async () => {
        const { addresses } = await startTwoStems();
        const session = await startClient(addresses[1]).waitForSources('Music');
        expect(session).toMatchObject({ senderName: 'Music on studio', sources: [{ role: 'stem' }] });
    });

    it('a track whose Role becomes Master takes over the stems', async () => {
        const { host } = await startTwoStems();
        await host.setParameter('Music', 'Role', 'Master');
        const session = await startClient(await host.waitForAddress('Music')).waitForSources('Music', 'Dialogue');
        expect(session.sources.map((source) => source.role)).toEqual(['master', 'stem']);
    });

    it('a second master is sent on its own', async () => {
        const { host, client } = await connectToMaster();
        await host.addTrack('Stereo mix', { parameters: { Role: 'Master' } });
        await host.addTrack('Music');
        const firstSession = await client.waitForSources('Master', 'Music');
        const secondSession = await startClient(await host.waitForAddress('Stereo mix')).waitForSources('Stereo mix');
        expect(secondSession.senderId).not.toBe(firstSession.senderId);
    });

    it('the senders of one host share four seats', async () => {
        const { addresses } = await startTwoStems();
        await Promise.all([0, 0, 0, 1].map((index) => startClient(addresses[index]).waitForState('live')));
        const fifth = startClient(addresses[1]);
        await waitUntil(() => fifth.recordedStates.at(-1).status !== 'connecting');
        expect(fifth.recordedStates.at(-1).status).toBe('full');
    });
});
