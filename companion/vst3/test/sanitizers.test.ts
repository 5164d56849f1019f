import { join } from 'node:path';
import { STEREO, SURROUND_7_1_4 } from './support/arrangements';
import { startClient } from './support/clients';
import { TestHost } from './support/TestHost';

const ROUND_COUNT = 2;
const TEST_TIMEOUT_MS = 240000;
const STEM_NAMES = ['Dialogue', 'Music', 'Effects', 'Ambience', 'Foley', 'Crowd'];

/** Builds a session and takes it down again, down to the last instance, while the host plays and receivers read. */
async function buildAndRemoveSession(host) {
    await host.addMaster({ arrangement: SURROUND_7_1_4 });
    const address = await host.waitForAddress();
    const client = startClient(address);

    for (const [index, name] of STEM_NAMES.entries()) {
        const shortLivedClient = startClient(address);
        await host.addTrack(name, { arrangement: SURROUND_7_1_4, maxBlockSize: 100 + 90 * index, prefetchSampleCount: 700 * index });
        await host.addTrack('Copy', { state: await host.runCommand('saveState', { key: name }) });
        await host.setParameter(name, 'Group', 'Music');
        await host.runCommand('setTrackInfo', { key: name, attributes: { 'channel color': index } });
        await client.waitForSources('Master', ...STEM_NAMES.slice(0, index + 1), 'Copy');
        await host.runCommand('removeTrack', { key: 'Copy' });
        await host.runCommand('setArrangement', { key: name, arrangement: STEREO });
        await host.setTransport({ position: 1000 * index, isPlaying: index !== 2 });
        shortLivedClient.stop();
    }
    await host.runCommand('renderOffline', { sampleCount: 48000 });
    await client.waitForSamples(4800);

    await host.runCommand('removeTrack', { key: 'Master' });
    client.stop();
    const stemClient = startClient(await host.waitForAddress('Crowd'));
    await stemClient.waitForSamples(4800);
    for (const name of STEM_NAMES) {
        await host.runCommand('removeTrack', { key: name });
    }
    stemClient.stop();
}

it.each(['address', 'thread'])('the %s sanitizer reports nothing while instances are added and removed under load', async (build) => {
    const host = new TestHost({ build, env: { TSAN_OPTIONS: `suppressions='${join(__dirname, 'thread-sanitizer.supp')}'` } });
    await host.setTransport({ isPlaying: true, speed: 1 });
    for (let round = 0; round < ROUND_COUNT; round++) {
        await buildAndRemoveSession(host);
    }
    expect(await host.stop()).toBe('');
}, TEST_TIMEOUT_MS);
