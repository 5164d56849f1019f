import { setImmediate } from 'node:timers/promises';
import { encodeControl } from '@/stream/wire/control';
import { STEM_LABEL } from '../programme';
import type { StartSender } from '../suite';
import { TestReceiver, connectReceiver, expectIntactAudio } from '../TestReceiver';

export function defineHandshakeCases(startSender: StartSender) {
    test('a query gets a status that names no stem, and takes no seat', async () => {
        const receiver = new TestReceiver((await startSender()).address);
        receiver.socket.write(encodeControl({ type: 'query', version: 1 }));
        await receiver.waitForClose();

        expect(receiver.messages).toMatchObject([{ type: 'status', version: 1, role: 'master', stemCount: 1, receiverCount: 0 }]);
        expect(receiver.handshakeText).not.toContain(STEM_LABEL);
    });

    test('a hello is accepted, and the session is described', async () => {
        const receiver = await connectReceiver((await startSender()).address, 'tablet');
        const { session } = await receiver.waitForMessage('session');

        expect(receiver.messages[0]).toMatchObject({ type: 'accepted', senderId: session.senderId });
        expect(session).toMatchObject({
            sampleRate: 48000,
            sources: [{ role: 'master', format: '5.1' }, { role: 'stem', format: 'stereo', label: STEM_LABEL }],
        });
    });

    test('the master and the stem arrive bit-exact and aligned', async () => {
        await expectIntactAudio(await connectReceiver((await startSender()).address, 'tablet'), 1.2);
    });

    test('a hello sent a byte at a time, with an unknown field and an escaped name, is accepted', async () => {
        const receiver = new TestReceiver((await startSender()).address);
        const hello = { extra: [{ nested: null }], type: 'hello', version: 1, receiverId: 'tablet', receiverName: 'Zoë’s "iPad" 🎧\n' };
        for (const byte of encodeControl(hello)) {
            receiver.socket.write(Uint8Array.of(byte));
            await setImmediate();
        }
        await expectIntactAudio(receiver);
    });

    test.each([
        ['of another version', { version: 2, receiverId: undefined }],
        ['meant for another sender', { senderId: 'another-sender' }],
    ])('a hello %s gets only a status', async (_, helloFields) => {
        const receiver = await connectReceiver((await startSender()).address, 'tablet', helloFields);
        await receiver.waitForClose();
        expect(receiver.messages).toMatchObject([{ type: 'status', version: 1, receiverCount: 0 }]);
    });
}
