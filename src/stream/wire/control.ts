import { z } from 'zod';
import { CONTROL_KIND, HEADER_BYTES, MAX_ID_LENGTH, MAX_NAME_LENGTH } from './constants';
import { allocateMessage } from './framing';
import { ProtocolError } from './ProtocolError';

export const idSchema = z.string().min(1).max(MAX_ID_LENGTH);
export const nameSchema = z.string().max(MAX_NAME_LENGTH);
export const countSchema = z.int().nonnegative();

export function encodeControl<Control extends { type: string }>(control: Control): Uint8Array {
    const payload = new TextEncoder().encode(JSON.stringify(control));
    const message = allocateMessage(CONTROL_KIND, payload.length);
    message.set(payload, HEADER_BYTES);
    return message;
}

function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        throw new ProtocolError('A control message is not valid JSON.');
    }
}

/** Throws a ProtocolError that names the first field that does not match `schema`. */
export function parseControl<Control>(payload: Uint8Array, schema: z.ZodType<Control>): Control {
    const result = schema.safeParse(parseJson(new TextDecoder().decode(payload)));
    if (!result.success) {
        const { path, message } = result.error.issues[0];
        throw new ProtocolError(`Invalid ${path.join('.') || 'control message'}: ${message}.`);
    }
    return result.data;
}
