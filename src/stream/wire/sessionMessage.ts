import { z } from 'zod';
import { MAX_CHANNELS, MAX_SOURCES, MAX_SOURCE_CHANNELS } from '@/dsp/kernels/limits';
import { FORMATS, SPEAKERS, findFormat } from '../formats';
import { assignChannels, countChannels, type Session, type Source } from '../session';
import { MAX_POSITION, MAX_SAMPLE_RATE, MIN_SAMPLE_RATE } from './constants';
import { idSchema, nameSchema } from './control';

/** Checks the length first, so that an oversized list is refused without an issue for each of its items. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>, maxLength: number): z.ZodType<Item[]> {
    return z.array(z.unknown()).min(1).max(maxLength).pipe(z.array(itemSchema));
}

export const roleSchema = z.enum(['master', 'stem']);

export const frameRateSchema = z
    .object({ numerator: z.int().positive(), denominator: z.int().positive(), dropFrame: z.boolean() })
    .refine(({ numerator, denominator }) => numerator >= denominator && numerator <= 120 * denominator, 'expected 1 to 120 frames a second')
    .refine(
        ({ numerator, denominator, dropFrame }) => !dropFrame || [30, 60].includes(Math.round(numerator / denominator)),
        'this rate has no drop-frame form',
    );

const sourceSchema = z
    .object({
        id: idSchema,
        label: nameSchema,
        role: roleSchema,
        format: z.enum(FORMATS),
        speakers: createListSchema(z.enum(SPEAKERS), MAX_SOURCE_CHANNELS),
        colour: z.string().regex(/^#[0-9a-f]{6}$/i).nullable(),
        group: nameSchema,
    })
    .refine(({ format, speakers }) => findFormat(speakers) === format, 'the speakers do not make up the format');

const sourcesSchema = createListSchema(sourceSchema, MAX_SOURCES).transform(assignChannels).pipe(
    z.custom<Source[]>()
        .refine((sources) => countChannels(sources) <= MAX_CHANNELS, `expected at most ${MAX_CHANNELS} channels`)
        .refine((sources) => new Set(sources.map(({ id }) => id)).size === sources.length, 'two sources have the same id')
        .refine((sources) => sources.slice(1).every(({ role }) => role === 'stem'), 'only the first source may be the master'),
);

export const sessionMessageSchema = z
    .object({
        type: z.literal('session'),
        senderId: idSchema,
        senderName: nameSchema,
        sampleRate: z.int().min(MIN_SAMPLE_RATE).max(MAX_SAMPLE_RATE),
        frameRate: frameRateSchema,
        startOffset: z.int().min(-MAX_POSITION).max(MAX_POSITION),
        sources: sourcesSchema,
    })
    .transform(({ type, ...session }): { type: 'session'; session: Session } => ({ type, session }));
