import { z } from 'zod';
import { DEFAULT_STANDARD_ID } from '@/metering/delivery/standards';
import board, { type BoardState } from '../board';
import { isKnownStandard } from '../board/isKnownStandard';
import { encodeModule, storedModulesSchema } from '../board/storedModule';
import type { Layout } from '../layouts/types';
import { loudnessSchema } from '../loudness';
import { settingsSchema } from '../settings';
import { stemsSchema } from '../stems';

const LAYOUT_NAME_PREFIX = 'layout/';

const boardSchema = z.object({
    modules: storedModulesSchema,
    standardId: z.string().refine(isKnownStandard).catch(DEFAULT_STANDARD_ID),
    activeLayoutId: z.string().nullable(),
    isLocked: z.boolean(),
}).transform((stored): BoardState => ({ ...board.getInitialState(), ...stored }));

const layoutSchema = z.object({
    id: z.string(),
    name: z.string().trim().min(1),
    origin: z.enum(['factory', 'user']),
    factoryKey: z.string().optional(),
    factoryVersion: z.int().optional(),
    userModified: z.boolean(),
    modules: storedModulesSchema,
    standardId: z.string(),
    createdAt: z.string(),
    updatedAt: z.string(),
}) satisfies z.ZodType<Layout>;

const SLICE_SCHEMAS = new Map<string, z.ZodType>([
    ['settings', settingsSchema],
    ['stems', stemsSchema],
    ['loudness', loudnessSchema],
    ['board', boardSchema],
]);

/** Each of these slices is one record, named after it. Each layout is a record of its own. */
export const SLICE_RECORD_NAMES = [...SLICE_SCHEMAS.keys()];
export const PERSISTED_SLICE_NAMES = [...SLICE_RECORD_NAMES, 'layouts'];

export interface PersistedSlices {
    settings: unknown;
    stems: unknown;
    loudness: unknown;
    board: BoardState;
    layouts: Layout[];
}

interface StateRecord {
    name: string;
    /** The object in the store. Its identity changes whenever the record does. */
    value: unknown;
    encode(): unknown;
}

function encodeBoard({ modules, standardId, activeLayoutId, isLocked }: BoardState): z.input<typeof boardSchema> {
    return { modules: modules.map(encodeModule), standardId, activeLayoutId, isLocked };
}

function encodeLayout(layout: Layout): z.input<typeof layoutSchema> {
    return { ...layout, modules: layout.modules.map(encodeModule) };
}

export function isLayoutRecord(name: string): boolean {
    return name.startsWith(LAYOUT_NAME_PREFIX);
}

/** Returns the store's value for the record `name`, or undefined if `data` is invalid. */
export function decodeRecord(name: string, data: unknown): unknown {
    if (!isLayoutRecord(name)) {
        return SLICE_SCHEMAS.get(name)?.safeParse(data).data;
    }
    const layout = layoutSchema.safeParse(data).data;
    return layout && LAYOUT_NAME_PREFIX + layout.id === name ? layout : undefined;
}

export function splitIntoRecords(state: PersistedSlices): StateRecord[] {
    return [
        ...(['settings', 'stems', 'loudness'] as const).map((name) => ({ name, value: state[name], encode: () => state[name] })),
        { name: 'board', value: state.board, encode: () => encodeBoard(state.board) },
        ...state.layouts.map((layout) => ({ name: LAYOUT_NAME_PREFIX + layout.id, value: layout, encode: () => encodeLayout(layout) })),
    ];
}

/** A slice with no record is left out, and so keeps its initial state. */
export function joinRecords(valuesByName: ReadonlyMap<string, unknown>): Record<string, unknown> {
    const entries = [...valuesByName];
    return {
        ...Object.fromEntries(entries.filter(([name]) => !isLayoutRecord(name))),
        layouts: entries.filter(([name]) => isLayoutRecord(name)).map(([, layout]) => layout),
    };
}
