// Senders parse these. The app imports only the types.
import { z } from 'zod';
import { PROTOCOL_VERSION } from './constants';
import { countSchema, idSchema, nameSchema } from './control';

const cursorSchema = z.object({ streamId: idSchema, sequence: countSchema });

const helloSchema = z.object({
    type: z.literal('hello'),
    version: z.literal(PROTOCOL_VERSION),
    receiverId: idSchema,
    receiverName: nameSchema,
    senderId: idSchema.optional(),
    resume: cursorSchema.optional(),
});

/** A hello of another version is answered like a query, whatever its other fields are. */
const otherVersionHelloSchema = z
    .object({ type: z.literal('hello'), version: z.int().refine((version) => version !== PROTOCOL_VERSION) })
    .transform(({ version }) => ({ type: 'query' as const, version }));

export const receiverMessageSchema = z.union([
    z.object({ type: z.literal('ack'), byteCount: countSchema }),
    z.object({ type: z.literal('query'), version: z.int() }),
    helloSchema,
    otherVersionHelloSchema,
]);

/** The next sample that a receiver expects of one run of a sender. */
export type StreamCursor = z.infer<typeof cursorSchema>;
export type Hello = z.infer<typeof helloSchema>;
export type ReceiverMessage = z.infer<typeof receiverMessageSchema>;
