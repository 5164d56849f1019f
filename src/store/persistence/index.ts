import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Why a stored record could not be opened at launch. */
export type LoadFailure = 'readFailed' | 'newerVersion' | 'migrationFailed' | 'corrupt';

interface PersistenceState {
    loadFailures: LoadFailure[];
    hasWriteFailed: boolean;
}

const initialState: PersistenceState = { loadFailures: [], hasWriteFailed: false };

/** The storage failures that the user is told about. It is not persisted. */
const persistence = createSlice({
    name: 'persistence',
    initialState,
    reducers: {
        setLoadFailures(state, { payload }: PayloadAction<LoadFailure[]>) {
            state.loadFailures = payload;
        },
        setWriteFailed(state, { payload }: PayloadAction<boolean>) {
            state.hasWriteFailed = payload;
        },
    },
});

export const { setLoadFailures, setWriteFailed } = persistence.actions;

export default persistence;
