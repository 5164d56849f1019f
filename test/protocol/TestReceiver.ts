import { createConnection, type Socket } from 'node:net';
import { PCM_STRIDE } from '@/dsp/kernels/limits';
import type { AudioFrame } from '@/stream/AudioSource';
import type { SenderAddress } from '@/stream/socket';
import { encodeControl } from '@/stream/wire/control';
import type { SenderMessage } from '@/stream/wire/senderMessages';
import { StreamParser } from '@/stream/wire/StreamParser';
import { registerCleanUp } from '../support/cleanUp';
import { kernels } from '../support/kernels';
import { waitUntil } from '../support/waitUntil';
import { CHANNEL_COUNT, SAMPLE_RATE, getExpectedSample } from './programme';

const ACK_INTERVAL_MS = 50;

/** One connection under a test's control. It checks every sample against the programme, and is closed when the test ends. */
export class TestReceiver {
    readonly socket: Socket;
    readonly messages: SenderMessage[] = [];
    /** Every byte received before the first frame, as text. */
    handshakeText = '';
    sampleCount = 0;
    lostSampleCount = 0;
    wrongSampleCount = 0;
    /** `frozen` keeps the connection alive but acknowledges nothing new; `off` sends nothing. */
    ackMode: 'normal' | 'frozen' | 'off' = 'off';
    acknowledgedByteCount = 0;

    private readonly parser = new StreamParser(kernels, {
        onMessage: (message) => this.messages.push(message),
        onFrame: (frame) => this.checkFrame(frame),
    });

    constructor(address: SenderAddress) {
        const ackTimer = setInterval(() => this.sendAck(), ACK_INTERVAL_MS);
        this.socket = createConnection({ ...address, noDelay: true });
        this.socket.on('error', () => this.socket.destroy());
        this.socket.on('close', () => clearInterval(ackTimer));
        this.socket.on('data', (chunk) => {
            this.handshakeText += this.sampleCount === 0 ? chunk.toString('latin1') : '';
            this.parser.pushBytes(chunk);
        });
        registerCleanUp(() => this.socket.destroy());
    }

    get byteCount() {
        return this.parser.byteCount;
    }

    /** The distinct types of the control messages received, in order of first arrival. */
    get messageTypes() {
        return [...new Set(this.messages.map(({ type }) => type))];
    }

    /** The backlog in the latest heartbeat. */
    get backlog() {
        return this.messages.findLast((message) => message.type === 'heartbeat')?.backlog ?? 0;
    }

    /** Sends a hello, with `fields` in place of its defaults, and returns the reply. */
    async sendHello(receiverId: string, fields: object = {}) {
        this.socket.write(encodeControl({ type: 'hello', version: 1, receiverId, receiverName: 'Test tablet', ...fields }));
        await waitUntil(() => this.messages.length > 0 || this.socket.destroyed);
        this.ackMode = 'normal';
        return this.messages[0];
    }

    async waitForMessage<Type extends SenderMessage['type']>(type: Type) {
        await waitUntil(() => this.messageTypes.includes(type));
        return this.messages.find((message) => message.type === type) as Extract<SenderMessage, { type: Type }>;
    }

    /** Waits for `seconds` more of audio. */
    async waitForAudio(seconds: number) {
        const targetCount = this.sampleCount + seconds * SAMPLE_RATE;
        await waitUntil(() => this.sampleCount >= targetCount);
    }

    async waitForClose() {
        await waitUntil(() => this.socket.destroyed);
    }

    /** Closes the connection, and returns the cursor from which to resume it. */
    async disconnect() {
        const { streamId, sequence } = await this.waitForMessage('accepted');
        this.socket.destroy();
        return { streamId, sequence: sequence + this.lostSampleCount + this.sampleCount };
    }

    private sendAck() {
        if (this.ackMode === 'normal') {
            this.acknowledgedByteCount = this.byteCount;
        }
        if (this.ackMode !== 'off') {
            this.socket.write(encodeControl({ type: 'ack', byteCount: this.acknowledgedByteCount }));
        }
    }

    private checkFrame({ position, sampleCount, lostSampleCount }: AudioFrame) {
        const { pcm } = kernels;
        this.sampleCount += sampleCount;
        this.lostSampleCount += lostSampleCount;
        for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
            for (let offset = 0; offset < sampleCount; offset++) {
                this.wrongSampleCount += pcm[channel * PCM_STRIDE + offset] === getExpectedSample(channel, position + offset) ? 0 : 1;
            }
        }
    }
}

/** Returns a receiver that has sent its hello and had the reply. */
export async function connectReceiver(address: SenderAddress, receiverId: string, helloFields?: object) {
    const receiver = new TestReceiver(address);
    await receiver.sendHello(receiverId, helloFields);
    return receiver;
}

/** Waits for more audio, then checks that nothing on this connection has been lost or altered. */
export async function expectIntactAudio(receiver: TestReceiver, seconds = 0.2) {
    await receiver.waitForAudio(seconds);
    const { lostSampleCount, wrongSampleCount } = receiver;
    expect({ lostSampleCount, wrongSampleCount }).toEqual({ lostSampleCount: 0, wrongSampleCount: 0 });
}
