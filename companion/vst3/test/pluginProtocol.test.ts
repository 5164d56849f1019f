import { STEM_LABEL } from '../../../test/protocol/programme';
import { describeProtocol } from '../../../test/protocol/suite';
import { waitUntil } from '../../../test/support/waitUntil';
import { queryStatus } from '../../cli/server/queryStatus';
import { SURROUND_5_1 } from './support/arrangements';
import { TestHost } from './support/TestHost';

// The sanitized build, so that a memory error on malformed input fails the test even when it causes no crash.
describeProtocol('the plug-in', async ({ isRemote, stateDirectory }) => {
    const host = new TestHost({ build: 'address', stateDirectory });
    await host.addMaster({ arrangement: SURROUND_5_1 });
    await host.addTrack(STEM_LABEL, { firstChannel: 6 });
    const address = await host.waitForAddress('Master', { isRemote });
    await waitUntil(async () => (await queryStatus(address))?.stemCount === 1);
    await host.setTransport({ isPlaying: true, speed: 3 });

    return {
        address,
        async allowWaitingReceiver() {
            await host.waitForStatus('Master', /is waiting/);
            await host.setParameter('Master', 'Allow waiting tablet', 'On');
        },
        async stop() {
            await host.stop();
        },
    };
});
