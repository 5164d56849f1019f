import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** The label finds the source when its id has changed. */
const sourceReferenceSchema = z.object({ id: z.string(), label: z.string() });

/** Pause and the in and out points belong to one programme, so they are not here: see MeasurementControl. */
export const loudnessSchema = z.object({
    mode: z.enum(['timecode', 'continuous']).default('timecode'),
    /** `automatic` takes the stem that is labelled or grouped as dialogue. */
    dialogueSource: z.union([z.enum(['automatic', 'none']), sourceReferenceSchema]).default('automatic'),
    /** Null measures the master's 5.1 fold-down instead. */
    reRenderSource: sourceReferenceSchema.nullable().default(null),
});

export type SourceReference = z.infer<typeof sourceReferenceSchema>;
export type LoudnessSettings = z.infer<typeof loudnessSchema>;

const loudness = createSlice({
    name: 'loudness',
    initialState: loudnessSchema.parse({}),
    reducers: {
        updateLoudnessSettings(state, action: PayloadAction<Partial<LoudnessSettings>>) {
            Object.assign(state, action.payload);
        },
    },
});

export const { updateLoudnessSettings } = loudness.actions;

export default loudness;
