import { waitUntil } from '../../support/waitUntil';
import { SAMPLE_RATE } from '../programme';
import type { StartSender } from '../suite';
import { connectReceiver, expectIntactAudio } from '../TestReceiver';

const MAX_IN_FLIGHT_BYTES = 2 * 1024 * 1024;
/** The largest frame of the programme, and ample room for control messages. */
const IN_FLIGHT_MARGIN_BYTES = 64 * 1024;

export function defineFlowCases(startSender: StartSender) {
    /** The reference receiver keeps up, so it measures the sender's time at whatever speed that runs. */
    async function startWithTwoReceivers() {
        const { address } = await startSender();
        const reference = await connectReceiver(address, 'reference');
        const receiver = await connectReceiver(address, 'tablet');
        await receiver.waitForAudio(0.1);
        return { address, reference, receiver };
    }

    async function startWithStalledReceiver() {
        const receiver = await connectReceiver((await startSender()).address, 'tablet');
        receiver.ackMode = 'frozen';
        await waitUntil(() => receiver.backlog > 0);
        return receiver;
    }

    test('heartbeats arrive among the audio', async () => {
        const receiver = await connectReceiver((await startSender()).address, 'tablet');
        await waitUntil(() => receiver.messages.some((message) => message.type === 'heartbeat' && !message.isIdle));
        await expectIntactAudio(receiver);
    });

    test('a stalled receiver has at most 2 MiB in flight, and holds back no other', async () => {
        const { reference, receiver } = await startWithTwoReceivers();
        receiver.ackMode = 'frozen';

        await expectIntactAudio(reference, 4);
        expect(receiver.byteCount - receiver.acknowledgedByteCount).toBeLessThan(MAX_IN_FLIGHT_BYTES + IN_FLIGHT_MARGIN_BYTES);
    });

    test("a stalled receiver's heartbeats report a growing backlog", async () => {
        const receiver = await startWithStalledReceiver();
        const initialBacklog = receiver.backlog;
        await expect(waitUntil(() => receiver.backlog >= initialBacklog + SAMPLE_RATE)).resolves.toBeUndefined();
    });

    test('the backlog returns to zero once the receiver has caught up', async () => {
        const receiver = await startWithStalledReceiver();
        receiver.ackMode = 'normal';
        await waitUntil(() => receiver.backlog === 0);
        await expectIntactAudio(receiver);
    });

    test('a receiver that stops reading for 3 s catches up with nothing lost', async () => {
        const { reference, receiver } = await startWithTwoReceivers();
        receiver.socket.pause();
        await reference.waitForAudio(3);
        receiver.socket.resume();

        await expectIntactAudio(receiver, 3.2);
    });

    test('a receiver that resumes after 3 s is sent what it missed', async () => {
        const { address, reference, receiver } = await startWithTwoReceivers();
        const resume = await receiver.disconnect();
        await reference.waitForAudio(3);
        const resumed = await connectReceiver(address, 'tablet', { resume });

        expect(resumed.messages[0]).toMatchObject({ type: 'accepted', ...resume });
        await expectIntactAudio(resumed, 3.2);
    });

    test('a receiver that resumes after 13 s is told of a gap', async () => {
        const { address, reference, receiver } = await startWithTwoReceivers();
        const resume = await receiver.disconnect();
        await reference.waitForAudio(13);
        const resumed = await connectReceiver(address, 'tablet', { resume });
        await resumed.waitForAudio(1);

        expect(resumed.lostSampleCount).toBeGreaterThan(SAMPLE_RATE);
        expect(resumed.wrongSampleCount).toBe(0);
    });

    test('a cursor from before a restart is not continued', async () => {
        const firstRun = await startSender();
        const receiver = await connectReceiver(firstRun.address, 'tablet');
        await receiver.waitForAudio(0.1);
        const resume = await receiver.disconnect();
        await firstRun.stop();

        const resumed = await connectReceiver((await startSender()).address, 'tablet', { resume });
        const accepted = await resumed.waitForMessage('accepted');
        expect(accepted.streamId).not.toBe(resume.streamId);
        expect(accepted.sequence).toBe(0);
    });

    test('a cursor in the future starts at the live audio', async () => {
        const { address, receiver } = await startWithTwoReceivers();
        const { streamId } = await receiver.disconnect();
        await expectIntactAudio(await connectReceiver(address, 'tablet', { resume: { streamId, sequence: 2 ** 50 } }));
    });
}
