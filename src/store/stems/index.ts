import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { PALETTE_NAMES } from '@/utility/palette';

export const MAX_NUDGE_MS = 500;

export const nudgeSchema = z.int().min(-MAX_NUDGE_MS).max(MAX_NUDGE_MS);

/** What the user has set for the stem with `label`. An absent field follows the sender. */
const stemPreferenceSchema = z.object({
    label: z.string(),
    delayMs: nudgeSchema.optional(),
    colourIdx: z.int().min(0).max(PALETTE_NAMES.length - 1).optional(),
    group: z.string().optional(),
});

export type StemPreference = z.infer<typeof stemPreferenceSchema>;

export const stemsSchema = z.object({
    preferences: z.array(stemPreferenceSchema).default([]),
});

const stems = createSlice({
    name: 'stems',
    initialState: stemsSchema.parse({}),
    reducers: {
        updateStem(state, { payload }: PayloadAction<StemPreference>) {
            const existing = state.preferences.find(({ label }) => label === payload.label);
            if (existing) {
                Object.assign(existing, payload);
            } else {
                state.preferences.push(payload);
            }
        },
    },
});

export const { updateStem } = stems.actions;

export default stems;
