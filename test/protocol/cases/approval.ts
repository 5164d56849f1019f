import { queryStatus } from '../../../companion/cli/server/queryStatus';
import { createTemporaryDirectory } from '../../support/cleanUp';
import type { RunningSender } from '../launcher';
import { STEM_LABEL } from '../programme';
import type { StartSender } from '../suite';
import { connectReceiver, expectIntactAudio } from '../TestReceiver';

async function connectAndAllow(sender: RunningSender, receiverId: string) {
    const receiver = await connectReceiver(sender.address, receiverId);
    await sender.allowWaitingReceiver();
    await receiver.waitForMessage('accepted');
    return receiver;
}

export function defineApprovalCases(startSender: StartSender) {
    test('a receiver that was not allowed gets heartbeats, but no audio and no stem names', async () => {
        const receiver = await connectReceiver((await startSender({ isRemote: true })).address, 'tablet');
        await receiver.waitForMessage('heartbeat');

        expect(receiver.messageTypes).toEqual(['waiting', 'heartbeat']);
        expect(receiver.sampleCount).toBe(0);
        expect(receiver.handshakeText).not.toContain(STEM_LABEL);
    });

    test('a waiting receiver holds no seat', async () => {
        const { address } = await startSender({ isRemote: true });
        await connectReceiver(address, 'tablet');
        expect(await queryStatus(address)).toMatchObject({ receiverCount: 0 });
    });

    test('an allowed receiver is served on the connection that was waiting', async () => {
        await expectIntactAudio(await connectAndAllow(await startSender({ isRemote: true }), 'tablet'));
    });

    test('an approval does not extend to another receiver with the same name and address', async () => {
        const sender = await startSender({ isRemote: true });
        await connectAndAllow(sender, 'tablet');
        const other = await connectReceiver(sender.address, 'other-tablet');
        await other.waitForMessage('heartbeat');

        expect(other.messageTypes).toEqual(['waiting', 'heartbeat']);
    });

    test('an approval survives a restart', async () => {
        const options = { isRemote: true, stateDirectory: createTemporaryDirectory() };
        const firstRun = await startSender(options);
        await connectAndAllow(firstRun, 'tablet');
        await firstRun.stop();

        const receiver = await connectReceiver((await startSender(options)).address, 'tablet');
        expect(receiver.messages[0].type).toBe('accepted');
    });
}
