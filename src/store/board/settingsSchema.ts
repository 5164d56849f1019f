import { z } from 'zod';
import { PALETTE_NAMES } from '@/utility/palette';
import { type ModuleSettings, READOUTS, type Zone } from './types';

const MAX_LABEL_LENGTH = 24;
const ZONE_COUNT = 5;

export const levelDbSchema = z.number().min(-120).max(20);
const colourIndexSchema = z.int().min(0).max(PALETTE_NAMES.length - 1);
const labelSchema = z.string().trim().max(MAX_LABEL_LENGTH);
const partAlphaSchema = z.union([z.number().min(0).max(1), z.literal('hidden')]);

export function isScaleAscending(minDb: number, maxDb: number): boolean {
    return minDb < maxDb;
}

/** Returns the index of the first zone that does not start above the previous one, or -1. */
export function findUnorderedZoneIndex(zones: readonly Zone[]): number {
    return zones.findIndex((zone, index) => index > 0 && zone.fromDb <= zones[index - 1].fromDb);
}

export const zoneSchema = z.object({ fromDb: levelDbSchema, colourIdx: colourIndexSchema });

export const stripSchema = z.object({
    sourceId: z.string(),
    sourceLabel: z.string(),
    label: labelSchema,
    colourIdx: colourIndexSchema.nullable(),
    scale: z.object({ minDb: levelDbSchema, maxDb: levelDbSchema }).refine(({ minDb, maxDb }) => isScaleAscending(minDb, maxDb)).nullable(),
});

/** The valid values of each setting. Storage and the Module Settings form both validate with these. */
export const SETTING_SCHEMAS = {
    sourceId: z.string(),
    sourceLabel: z.string(),
    label: labelSchema,
    colourIdx: colourIndexSchema,
    autoScale: z.boolean(),
    ballistics: z.enum(['iec', 'din', 'bbc']),
    rmsWindowMs: z.int().min(10).max(300),
    weighting: z.enum(['none', 'rlb', 'a', 'c']),
    kSystem: z.enum(['off', 'k12', 'k14', 'k20']),
    zones: z.array(zoneSchema).length(ZONE_COUNT).refine((zones) => findUnorderedZoneIndex(zones) === -1),
    scaleMinDb: levelDbSchema,
    scaleMaxDb: levelDbSchema,
    peakHold: z.boolean(),
    bridgeSources: z.enum(['all', 'input']),
    strips: z.array(stripSchema),
    partAlpha: z.object({ lines: partAlphaSchema, glyphs: partAlphaSchema, phase: partAlphaSchema }),
    readoutOrder: z.array(z.enum(READOUTS)).length(READOUTS.length).refine((order) => new Set(order).size === order.length),
    lraLarge: z.boolean(),
    loudnessUnit: z.enum(['lufs', 'lu']),
    loudnessScale: z.enum(['ebu9', 'ebu18']),
    radarPeriodS: z.int().min(60).max(3600),
    rtaFraction: z.literal([1, 3, 6, 12]),
    rtaRefDb: levelDbSchema,
    vectorscopePair: z.enum(['downmix', 'front', 'wide', 'side', 'rear', 'topFront', 'topMiddle', 'topRear']),
    correlationRows: z.enum(['pairs', 'groups']),
} satisfies { [Name in keyof ModuleSettings]: z.ZodType<ModuleSettings[Name]> };
