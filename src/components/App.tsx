import AsyncStorage from '@react-native-async-storage/async-storage';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import Tabs from '@/screens';
import { type AppStore, createAppStore } from '@/store';
import { createConnectionManager } from '@/store/connection/createConnectionManager';
import type { PlatformServices } from '@/utility/PlatformServices';
import { ServicesContext } from '@/utility/services';
import AppTheme from './AppTheme';
import MeteringRuntime from './MeteringRuntime';
import { ToastProvider } from './Toast';

/** Mounted after rehydration, because the connection manager starts from the stored settings. */
function ServicesProvider({ platform, store, children }: PropsWithChildren<{ platform: PlatformServices; store: AppStore }>): ReactElement {
    const [services] = useState(() => ({ platform, connectionManager: createConnectionManager(platform, store) }));
    return <ServicesContext value={services}>{children}</ServicesContext>;
}

export default function App({ services }: { services: PlatformServices }): ReactElement {
    const [{ store, persistor }] = useState(() => createAppStore(AsyncStorage));

    // Writes run off a timer, which stops when the app is suspended.
    useEffect(() => {
        const subscription = AppState.addEventListener('change', () => persistor.flush());
        return () => subscription.remove();
    }, [persistor]);

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <Provider store={store}>
                    <PersistGate persistor={persistor}>
                        <ServicesProvider platform={services} store={store}>
                            <MeteringRuntime />
                            <AppTheme>
                                <ToastProvider>
                                    <Tabs />
                                </ToastProvider>
                            </AppTheme>
                        </ServicesProvider>
                    </PersistGate>
                </Provider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
