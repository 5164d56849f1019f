import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** Every field has a default, so settings that were stored before a field existed still parse. */
export const settingsSchema = z.object({
    theme: z.enum(['dark', 'light', 'system']).default('dark'),
    /** Senders remember an allowed tablet by this id. Null until the first launch has created it. */
    receiverId: z.string().nullable().default(null),
    lastSender: z.object({
        id: z.string(),
        name: z.string(),
        host: z.string(),
        port: z.number(),
        isManual: z.boolean(),
    }).nullable().default(null),
    listenOn: z.boolean().default(false),
    listenGainDb: z.number().default(0),
    /** Null downmixes every source. */
    listenSourceId: z.string().nullable().default(null),
});

export type AppSettings = z.infer<typeof settingsSchema>;

const settings = createSlice({
    name: 'settings',
    initialState: settingsSchema.parse({}),
    reducers: {
        updateSettings(state, action: PayloadAction<Partial<AppSettings>>) {
            Object.assign(state, action.payload);
        },
    },
});

export const { updateSettings } = settings.actions;

export default settings;
