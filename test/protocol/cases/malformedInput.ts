import { AUDIO_KIND, CONTROL_KIND, HEADER_BYTES } from '@/stream/wire/constants';
import { encodeControl } from '@/stream/wire/control';
import { allocateMessage } from '@/stream/wire/framing';
import { waitUntil } from '../../support/waitUntil';
import type { StartSender } from '../suite';
import { TestReceiver, connectReceiver, expectIntactAudio } from '../TestReceiver';

/** Under the sender's own 5 s timeout, which would close the connection whatever it had received. */
const CLOSE_TIMEOUT_MS = 3000;

const HELLO = { type: 'hello', version: 1, receiverId: 'faulty', receiverName: 'Faulty tablet' };

function encodeText(text: string) {
    const message = allocateMessage(CONTROL_KIND, text.length);
    message.set(Buffer.from(text), HEADER_BYTES);
    return message;
}

const INVALID_OPENINGS = Object.entries({
    'another protocol': Buffer.from('GET / HTTP/1.1\r\n\r\n'),
    'a 4 GiB length': Buffer.from('43555001ffffffff', 'hex'),
    'a length just over the limit': allocateMessage(CONTROL_KIND, 4097).subarray(0, HEADER_BYTES),
    'an audio frame': allocateMessage(AUDIO_KIND, 32),
    'an empty payload': encodeText(''),
    'truncated JSON': encodeText('{"type":"hello","version":'),
    'deeply nested JSON': encodeText('['.repeat(4096)),
    'an unknown type': encodeControl({ type: 'goodbye' }),
    'a numeric receiverId': encodeControl({ ...HELLO, receiverId: 7 }),
    'an overlong receiverId': encodeControl({ ...HELLO, receiverId: 'x'.repeat(65) }),
    'a negative resume sequence': encodeControl({ ...HELLO, resume: { streamId: 'stream', sequence: -1 } }),
    'an ack': encodeControl({ type: 'ack', byteCount: 0 }),
});

const INVALID_AFTER_HELLO = Object.entries({
    'a second hello': encodeControl(HELLO),
    'an ack of bytes that were never sent': encodeControl({ type: 'ack', byteCount: 2 ** 40 }),
});

export function defineMalformedInputCases(startSender: StartSender) {
    test.each(INVALID_OPENINGS)('opening with %s closes only that connection', async (_, bytes) => {
        const { address } = await startSender();
        const reference = await connectReceiver(address, 'reference');
        const faulty = new TestReceiver(address);
        faulty.socket.write(bytes);

        await waitUntil(() => faulty.socket.destroyed, CLOSE_TIMEOUT_MS);
        expect(faulty.byteCount).toBe(0);
        await expectIntactAudio(reference);
    });

    test.each(INVALID_AFTER_HELLO)('%s closes only that connection', async (_, bytes) => {
        const { address } = await startSender();
        const reference = await connectReceiver(address, 'reference');
        const faulty = await connectReceiver(address, HELLO.receiverId);
        faulty.ackMode = 'off';
        faulty.socket.write(bytes);

        await waitUntil(() => faulty.socket.destroyed, CLOSE_TIMEOUT_MS);
        await expectIntactAudio(reference);
    });
}
