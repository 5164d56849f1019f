import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type ConnectionState, INITIAL_CONNECTION_STATE } from '@/metering/connection/types';

/** Mirrors the ConnectionManager for the screens. It is not persisted. */
const connection = createSlice({
    name: 'connection',
    initialState: INITIAL_CONNECTION_STATE,
    reducers: {
        setConnectionState: (_state, action: PayloadAction<ConnectionState>) => action.payload,
    },
});

export const { setConnectionState } = connection.actions;

export default connection;
