import { z } from 'zod';
import { DEFAULT_MODULE_SETTINGS } from './defaults';
import { COLUMN_COUNT, SCREEN_ROW_COUNT } from './grid';
import { isScaleAscending, SETTING_SCHEMAS } from './settingsSchema';
import type { BoardModule, ModuleSettings } from './types';

type StoredSettings = Record<string, unknown>;

const schemasByName = new Map<string, z.ZodType>(Object.entries(SETTING_SCHEMAS));
const defaultJsonByName = new Map(Object.entries(DEFAULT_MODULE_SETTINGS).map(([name, value]) => [name, JSON.stringify(value)]));

/** An absent or invalid setting takes its default. A setting that this release does not know is kept. */
function decodeSettings(stored: StoredSettings): ModuleSettings {
    const validEntries = Object.entries(stored).filter(([name, value]) => schemasByName.get(name)?.safeParse(value).success ?? true);
    const settings = { ...DEFAULT_MODULE_SETTINGS, ...Object.fromEntries(validEntries) };
    if (isScaleAscending(settings.scaleMinDb, settings.scaleMaxDb)) {
        return settings;
    }
    return { ...settings, scaleMinDb: DEFAULT_MODULE_SETTINGS.scaleMinDb, scaleMaxDb: DEFAULT_MODULE_SETTINGS.scaleMaxDb };
}

const storedModuleSchema = z.object({
    id: z.string(),
    type: z.string(),
    x: z.int().min(0),
    y: z.int().min(0),
    w: z.int().min(1),
    h: z.int().min(1).max(SCREEN_ROW_COUNT),
    settings: z.record(z.string(), z.unknown()).transform(decodeSettings),
});

/** Parses modules as storage and the factory layouts hold them. */
export const storedModulesSchema = z.array(storedModuleSchema)
    .refine((modules) => modules.every(({ x, w }) => x + w <= COLUMN_COUNT), `x + w must not exceed ${COLUMN_COUNT}`)
    .refine((modules) => new Set(modules.map(({ id }) => id)).size === modules.length, 'Module ids must be unique');

/** Omits the settings that equal their default, which keeps a layout small and quick to validate. */
export function encodeModule({ id, type, x, y, w, h, settings }: BoardModule): z.input<typeof storedModuleSchema> {
    const changedEntries = Object.entries(settings).filter(([name, value]) => JSON.stringify(value) !== defaultJsonByName.get(name));
    return { id, type, x, y, w, h, settings: Object.fromEntries(changedEntries) };
}
