import { z } from 'zod';
import { t } from '@/localisation';
import {
    findUnorderedZoneIndex, isScaleAscending, levelDbSchema, SETTING_SCHEMAS, stripSchema, zoneSchema,
} from '@/store/board/settingsSchema';
import type { BoardModule, ModuleSettings, StripSettings } from '@/store/board/types';
import type { Source } from '@/stream/session';
import { findSource } from '@/utility/findSource';
import { formatSignedNumber, roundToTenth } from '@/utility/formatNumber';
import { parseNumber } from '@/utility/parseNumber';

/** Parses typed text into a number that `schema` accepts. The first of `units` is the one that errors name. */
function createNumberField(schema: z.ZodNumber, units: string[], formatLimit: (limit: number) => string): z.ZodType<number, string> {
    return z.string().transform((text, context) => {
        const result = schema.safeParse(parseNumber(text, units));
        if (result.success) {
            return result.data;
        }
        const limits = { minimum: formatLimit(Number(schema.minValue)), maximum: formatLimit(Number(schema.maxValue)), unit: units[0] };
        context.addIssue(t(schema.isInt ? 'setting-error-integer' : 'setting-error-number', limits));
        return z.NEVER;
    });
}

const levelField = createNumberField(levelDbSchema, ['dB', 'dBFS', 'dB FS'], formatSignedNumber).transform(roundToTenth);

const zonesField = z.array(zoneSchema.extend({ fromDb: levelField })).superRefine((zones, context) => {
    const index = findUnorderedZoneIndex(zones);
    if (index !== -1) {
        const message = t('setting-error-zones', { level: formatSignedNumber(zones[index - 1].fromDb) });
        context.addIssue({ code: 'custom', path: [index, 'fromDb'], message });
    }
});

const stripScaleField = z.object({ minDb: levelField, maxDb: levelField })
    .refine(({ minDb, maxDb }) => isScaleAscending(minDb, maxDb), { path: ['minDb'], error: t('setting-error-scale') });

function hasOverride({ label, colourIdx, scale }: StripSettings): boolean {
    return label !== '' || colourIdx !== null || scale !== null;
}

/** The form holds numbers as the text that was typed, and a strip for every source. Parsing gives the settings to save. */
export const formSchema = z.object({
    ...SETTING_SCHEMAS,
    type: z.string(),
    rmsWindowMs: createNumberField(SETTING_SCHEMAS.rmsWindowMs, ['ms'], String),
    scaleMinDb: levelField,
    scaleMaxDb: levelField,
    rtaRefDb: levelField,
    zones: zonesField,
    strips: z.array(stripSchema.extend({ scale: stripScaleField.nullable() })).transform((strips) => strips.filter(hasOverride)),
}).refine(({ scaleMinDb, scaleMaxDb }) => isScaleAscending(scaleMinDb, scaleMaxDb), { path: ['scaleMinDb'], error: t('setting-error-scale') });

export type FormValues = z.input<typeof formSchema>;
export type FormOutput = z.output<typeof formSchema>;

/** Returns a strip for each of `sources`, followed by the saved strips whose source is absent. */
function listStrips(savedStrips: readonly StripSettings[], sources: readonly Source[]): StripSettings[] {
    const findStripSource = (strip: StripSettings): Source | undefined => findSource(sources, strip.sourceId, strip.sourceLabel);
    const presentStrips = sources.map((source) => {
        const { label = '', colourIdx = null, scale = null } = savedStrips.find((strip) => findStripSource(strip) === source) ?? {};
        return { sourceId: source.id, sourceLabel: source.label, label, colourIdx, scale };
    });
    return [...presentStrips, ...savedStrips.filter((strip) => !findStripSource(strip))];
}

export function createFormValues(type: string, settings: ModuleSettings, sources: readonly Source[]): FormValues {
    return {
        ...settings,
        type,
        rmsWindowMs: String(settings.rmsWindowMs),
        scaleMinDb: formatSignedNumber(settings.scaleMinDb),
        scaleMaxDb: formatSignedNumber(settings.scaleMaxDb),
        rtaRefDb: formatSignedNumber(settings.rtaRefDb),
        zones: settings.zones.map((zone) => ({ ...zone, fromDb: formatSignedNumber(zone.fromDb) })),
        strips: listStrips(settings.strips, sources).map(({ scale, ...strip }) => ({
            ...strip,
            scale: scale && { minDb: formatSignedNumber(scale.minDb), maxDb: formatSignedNumber(scale.maxDb) },
        })),
    };
}

/** The message for the one rule that has none of its own: the length of a label. */
export function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
    return issue.code === 'too_big' ? t('setting-error-length', { maximum: Number(issue.maximum) }) : undefined;
}

export function applyFormOutput(module: BoardModule, { type, ...settings }: FormOutput): BoardModule {
    return { ...module, type, settings: { ...module.settings, ...settings } };
}
