import { HEADER_BYTES, MAGIC, type PayloadLimits } from './constants';
import { ProtocolError } from './ProtocolError';
import { viewBytes } from './viewBytes';

export interface Message {
    kind: number;
    /** A view of the reader's buffer, valid until the next `append`. */
    payload: Uint8Array;
}

/** Returns a message with its header written. The payload, from HEADER_BYTES on, is zeroed. */
export function allocateMessage(kind: number, payloadLength: number): Uint8Array {
    const message = new Uint8Array(HEADER_BYTES + payloadLength);
    const view = new DataView(message.buffer);
    view.setUint32(0, MAGIC | (kind << 24), true);
    view.setUint32(4, payloadLength, true);
    return message;
}

/** Splits a byte stream, cut anywhere, into messages. Its buffer grows with the bytes received, never with a declared length. */
export class MessageReader {
    private buffer = new Uint8Array(0);
    private view = new DataView(this.buffer.buffer);
    private start = 0;
    private end = 0;

    constructor(private readonly limits: PayloadLimits) {}

    append(bytes: Uint8Array): void {
        if (this.start > 0 || this.end + bytes.length > this.buffer.length) {
            this.reserveSpace(bytes.length);
        }
        this.buffer.set(bytes, this.end);
        this.end += bytes.length;
    }

    /** Returns the next complete message, or null. Throws a ProtocolError as soon as an invalid header is complete. */
    readMessage(): Message | null {
        const payloadStart = this.start + HEADER_BYTES;
        if (payloadStart > this.end) {
            return null;
        }

        const tag = this.view.getUint32(this.start, true);
        const payloadLength = this.view.getUint32(this.start + 4, true);
        const kind = tag >>> 24;
        const limit = this.limits[kind];
        if ((tag & 0xffffff) !== MAGIC) {
            throw new ProtocolError('The data is not a Cupola stream.');
        }
        if (limit === undefined) {
            throw new ProtocolError(`Unexpected message kind ${kind}.`);
        }
        if (payloadLength > limit) {
            throw new ProtocolError(`A message of ${payloadLength} bytes exceeds the limit of ${limit}.`);
        }
        if (payloadStart + payloadLength > this.end) {
            return null;
        }

        this.start = payloadStart + payloadLength;
        return { kind, payload: viewBytes(this.buffer, payloadStart, this.start) };
    }

    /** Moves the unread bytes to the front of a buffer with room for `byteCount` more. */
    private reserveSpace(byteCount: number): void {
        const unread = viewBytes(this.buffer, this.start, this.end);
        if (unread.length + byteCount > this.buffer.length) {
            this.buffer = new Uint8Array(2 * (unread.length + byteCount));
            this.view = new DataView(this.buffer.buffer);
        }
        this.buffer.set(unread);
        this.start = 0;
        this.end = unread.length;
    }
}
