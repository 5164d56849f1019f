import { connectReceiver } from '../../../test/protocol/TestReceiver';
import { createTemporaryDirectory } from '../../../test/support/cleanUp';
import { waitUntil } from '../../../test/support/waitUntil';
import { queryStatus } from '../../cli/server/queryStatus';
import { TestHost } from './support/TestHost';

async function startHost(stateDirectory: string, receiverIds: string[]) {
    const host = new TestHost({ stateDirectory });
    await host.addMaster();
    const address = await host.waitForAddress();
    return { host, address, receivers: await Promise.all(receiverIds.map((id) => connectReceiver(address, id))) };
}

describe('with three receivers on one host process and one on another', () => {
    let first;
    let second;

    beforeEach(async () => {
        const stateDirectory = createTemporaryDirectory();
        first = await startHost(stateDirectory, ['first', 'second', 'third']);
        second = await startHost(stateDirectory, ['fourth']);
    });

    async function getReplyToFifthReceiver() {
        return (await connectReceiver(second.address, 'fifth')).messages[0].type;
    }

    it('a fifth is refused', async () => {
        expect(await getReplyToFifthReceiver()).toBe('full');
    });

    it('the status counts all four', async () => {
        expect(await queryStatus(second.address)).toMatchObject({ receiverCount: 4 });
    });

    it('a seat that one process frees can be taken in the other', async () => {
        await first.receivers[0].disconnect();
        await waitUntil(async () => (await queryStatus(first.address))?.receiverCount === 3);
        expect(await getReplyToFifthReceiver()).toBe('accepted');
    });

    it('a process that crashes frees its seats', async () => {
        await first.host.kill();
        expect(await getReplyToFifthReceiver()).toBe('accepted');
    });
});
