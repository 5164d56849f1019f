import type { SenderAddress } from '@/stream/socket';
import { queryStatus } from '../../../companion/cli/server/queryStatus';
import { waitUntil } from '../../support/waitUntil';
import type { StartSender } from '../suite';
import { TestReceiver, connectReceiver, expectIntactAudio } from '../TestReceiver';

function connectFourReceivers(address: SenderAddress) {
    return Promise.all(['first', 'second', 'third', 'fourth'].map((receiverId) => connectReceiver(address, receiverId)));
}

function waitForReceiverCount(address: SenderAddress, expectedCount: number) {
    return waitUntil(async () => (await queryStatus(address))?.receiverCount === expectedCount);
}

export function defineSeatCases(startSender: StartSender) {
    test('a fifth receiver is refused, and the other four lose nothing', async () => {
        const { address } = await startSender();
        const receivers = await connectFourReceivers(address);
        const fifth = await connectReceiver(address, 'fifth');
        await fifth.waitForClose();

        expect(fifth.messageTypes).toEqual(['full']);
        await Promise.all(receivers.map((receiver) => expectIntactAudio(receiver)));
    });

    test('a closed connection frees its seat', async () => {
        const { address } = await startSender();
        const [first] = await connectFourReceivers(address);
        await first.disconnect();
        await waitForReceiverCount(address, 3);

        await expectIntactAudio(await connectReceiver(address, 'fifth'));
    });

    test('a receiver reclaims its own seat on a full sender', async () => {
        const { address } = await startSender();
        const [olderConnection] = await connectFourReceivers(address);
        const newerConnection = await connectReceiver(address, 'first');
        await olderConnection.waitForClose();

        await expectIntactAudio(newerConnection);
        await waitForReceiverCount(address, 4);
    });

    test('a connection that sends nothing is closed after 5 s, with or without a seat', async () => {
        const { address } = await startSender();
        const startTimeMs = performance.now();
        const unseated = new TestReceiver(address);
        const seated = await connectReceiver(address, 'tablet');
        seated.ackMode = 'off';

        await Promise.race([seated.waitForClose(), unseated.waitForClose()]);
        expect(performance.now() - startTimeMs).toBeGreaterThan(4400);
        await Promise.all([seated.waitForClose(), unseated.waitForClose()]);
        await waitForReceiverCount(address, 0);
    });
}
