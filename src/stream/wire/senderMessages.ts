import { z } from 'zod';
import { countSchema, idSchema, nameSchema } from './control';
import { roleSchema, sessionMessageSchema } from './sessionMessage';

export const statusSchema = z.object({
    type: z.literal('status'),
    version: z.int(),
    senderId: idSchema,
    senderName: nameSchema,
    role: roleSchema,
    stemCount: countSchema,
    receiverCount: countSchema,
});

export const senderMessageSchema = z.discriminatedUnion('type', [
    statusSchema,
    z.object({ type: z.literal('waiting'), senderId: idSchema }),
    z.object({ type: z.literal('full'), senderId: idSchema }),
    z.object({ type: z.literal('accepted'), senderId: idSchema, streamId: idSchema, sequence: countSchema }),
    z.object({ type: z.literal('heartbeat'), isIdle: z.boolean(), backlog: countSchema.optional() }),
    sessionMessageSchema,
]);

export type SenderStatus = z.infer<typeof statusSchema>;
export type SenderMessage = z.infer<typeof senderMessageSchema>;
