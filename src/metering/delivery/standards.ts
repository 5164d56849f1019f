import { z } from 'zod';
import bundledStandards from '@/assets/standards.json';

export const STANDARD_CATEGORIES = ['broadcast', 'video', 'music', 'games'] as const;

const targetSchema = z.strictObject({
    targetLufs: z.number(),
    /** Either side of a window's target, or above a maximum. Zero for a playback level. */
    toleranceLu: z.number().nonnegative(),
});

const standardSchema = targetSchema.extend({
    id: z.string(),
    name: z.string(),
    category: z.enum(STANDARD_CATEGORIES),
    tpCeilingDbtp: z.number(),
    gating: z.enum(['level', 'dialogue']),
    /** A `playback` target is the level that a service normalises to, and has no pass or fail. */
    kind: z.enum(['window', 'maximum', 'playback']),
    maxShortTermLufs: z.number().optional(),
    /** A limit on the level-gated loudness, in addition to a dialogue-gated target. */
    maxProgrammeLufs: z.number().optional(),
    /** Advisory: it never fails a mix. */
    lraGuideLu: z.strictObject({ minimum: z.number().optional(), maximum: z.number() }).optional(),
    /** The level-gated target that replaces the dialogue-gated one when there is little dialogue. */
    sparseDialogueTarget: targetSchema.optional(),
    /** The level-gated target that replaces the dialogue-gated one for a stereo or mono mix. */
    stereoTarget: targetSchema.optional(),
    /** The ceiling for a mix that is louder than the target. */
    loudMixCeilingDbtp: z.number().optional(),
    minimumDurationSeconds: z.number().optional(),
    /** Whether a mix wider than 5.1 is measured on its 5.1 re-render. */
    usesReRender: z.boolean().default(false),
    /** Whether a playback service leaves a quiet mix as it is. */
    isAttenuationOnly: z.boolean().default(false),
    /** Rules that the verdict does not apply. */
    note: z.string().optional(),
    source: z.string(),
    sourceDate: z.string(),
    /** Whether the figures were read in the publisher's document, in a third party's account, or are not published at all. */
    evidence: z.enum(['publisher', 'secondary', 'observed']),
});

export type Standard = z.infer<typeof standardSchema>;

export const STANDARDS: readonly Standard[] = z.array(standardSchema).parse(bundledStandards);

export const DEFAULT_STANDARD_ID = STANDARDS[0].id;

/** A layout saved by a later release may name a standard that this one lacks; it gets the default. */
export function getStandard(id: string): Standard {
    return STANDARDS.find((standard) => standard.id === id) ?? STANDARDS[0];
}
