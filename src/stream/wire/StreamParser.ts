import type { Kernels } from '@/dsp/kernelInterface';
import type { AudioFrame } from '../AudioSource';
import type { Session } from '../session';
import { AUDIO_KIND, SENDER_PAYLOAD_LIMITS } from './constants';
import { parseControl } from './control';
import { decodeAudioFrame } from './decodeAudioFrame';
import { MessageReader } from './framing';
import { ProtocolError } from './ProtocolError';
import { senderMessageSchema, type SenderMessage } from './senderMessages';
import { viewBytes } from './viewBytes';

export interface StreamHandlers {
    onMessage(message: SenderMessage): void;
    onFrame(frame: AudioFrame): void;
}

/** Turns what a sender writes on one connection into control messages and frames. Invalid input throws a ProtocolError. */
export class StreamParser {
    /** Bytes received so far. */
    byteCount = 0;

    private readonly reader = new MessageReader(SENDER_PAYLOAD_LIMITS);
    private session: Session | null = null;
    private expectedSequence = 0;

    constructor(private readonly kernels: Kernels, private readonly handlers: StreamHandlers) {}

    /** `base64Text` is one chunk of any length, padded on its own. */
    pushText(base64Text: string): void {
        const { kernels } = this;
        const capacity = kernels.textInput.length;
        for (let offset = 0; offset < base64Text.length; offset += capacity) {
            // Hermes copies on `slice`, even when the slice is the whole string.
            const text = base64Text.length > capacity ? base64Text.slice(offset, offset + capacity) : base64Text;
            kernels.writeText(text);
            this.appendBytes(viewBytes(kernels.wireBytes, 0, kernels.decodeBase64(text.length)));
        }
        this.dispatchMessages();
    }

    pushBytes(bytes: Uint8Array): void {
        this.appendBytes(bytes);
        this.dispatchMessages();
    }

    private appendBytes(bytes: Uint8Array): void {
        this.byteCount += bytes.length;
        this.reader.append(bytes);
    }

    private dispatchMessages(): void {
        for (let message = this.reader.readMessage(); message; message = this.reader.readMessage()) {
            if (message.kind === AUDIO_KIND) {
                this.dispatchFrame(message.payload);
            } else {
                this.dispatchControl(message.payload);
            }
        }
    }

    private dispatchFrame(payload: Uint8Array): void {
        if (!this.session) {
            throw new ProtocolError('An audio frame arrived before the session description.');
        }
        const frame = decodeAudioFrame(this.kernels, payload, this.session, this.expectedSequence);
        this.expectedSequence += frame.lostSampleCount + frame.sampleCount;
        this.handlers.onFrame(frame);
    }

    private dispatchControl(payload: Uint8Array): void {
        const message = parseControl(payload, senderMessageSchema);
        if (message.type === 'accepted') {
            this.expectedSequence = message.sequence;
        } else if (message.type === 'session') {
            this.session = message.session;
        }
        this.handlers.onMessage(message);
    }
}
