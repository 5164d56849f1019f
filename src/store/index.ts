import {
    combineReducers, configureStore, type Store, type ThunkAction, type ThunkDispatch, type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { type Persistor, persistReducer, persistStore } from 'redux-persist';
import board from './board';
import connection from './connection';
import layouts from './layouts';
import { installFactoryLayouts } from './layouts/actions';
import loudness from './loudness';
import persistence, { setLoadFailures, setWriteFailed } from './persistence';
import { type Migration, MIGRATIONS } from './persistence/envelope';
import type { KeyValueStorage } from './persistence/keyValueStorage';
import { PERSISTED_SLICE_NAMES, type PersistedSlices } from './persistence/records';
import RecordStorage from './persistence/RecordStorage';
import settings from './settings';
import stems from './stems';

const rootReducer = combineReducers({
    settings: settings.reducer,
    stems: stems.reducer,
    connection: connection.reducer,
    loudness: loudness.reducer,
    board: board.reducer,
    layouts: layouts.reducer,
    persistence: persistence.reducer,
});

interface ThunkServices {
    saveState(state: PersistedSlices): Promise<void>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

export const retryWrite = (): AppThunk<Promise<void>> => (_dispatch, getState, { saveState }) => saveState(getState());

export function createAppStore(
    storage: KeyValueStorage,
    migrations: readonly Migration[] = MIGRATIONS,
): { store: AppStore; persistor: Persistor } {
    const records = new RecordStorage(storage, migrations);

    async function saveState(state: PersistedSlices): Promise<void> {
        const [{ status }] = await Promise.allSettled([records.saveState(state)]);
        store.dispatch(setWriteFailed(status === 'rejected'));
    }

    const persistConfig = {
        key: 'root',
        whitelist: PERSISTED_SLICE_NAMES,
        // With a timeout, redux-persist answers a slow read by saving the initial state over the user's.
        timeout: 0,
        // RecordStorage takes and returns objects, because it serialises each record separately.
        serialize: false,
        deserialize: false,
        storage: {
            getItem: () => records.loadState(),
            setItem: (_key: string, state: PersistedSlices) => saveState(state),
            removeItem: () => Promise.reject(new Error('persistor.purge() is not supported')),
        },
    };

    const store: AppStore = configureStore({
        reducer: persistReducer<RootState>(persistConfig, rootReducer) as unknown as typeof rootReducer,
        middleware: (getDefaultMiddleware) => getDefaultMiddleware({
            thunk: { extraArgument: { saveState } },
            // These development checks walk every layout on every action.
            immutableCheck: false,
            serializableCheck: false,
        }),
    });

    const persistor = persistStore(store, null, () => {
        store.dispatch(setLoadFailures([...records.loadFailures]));
        store.dispatch(installFactoryLayouts());
    });

    return { store, persistor };
}
