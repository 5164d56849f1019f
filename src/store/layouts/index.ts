import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Layout } from './types';

const layouts = createSlice({
    name: 'layouts',
    initialState: [] as Layout[],
    reducers: {
        setLayouts: (_state, { payload }: PayloadAction<Layout[]>) => payload,
        /** Adds the layout, or replaces the one with its id. */
        upsertLayout: (state, { payload }: PayloadAction<Layout>) => [...state.filter(({ id }) => id !== payload.id), payload],
        deleteLayout: (state, { payload }: PayloadAction<string>) => state.filter(({ id }) => id !== payload),
    },
});

export const { setLayouts, upsertLayout, deleteLayout } = layouts.actions;

export default layouts;
