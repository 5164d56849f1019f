import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppSelector } from '@/store';
import useMeasurementOptions from '@/store/loudness/useMeasurementOptions';
import { selectDisplayedSources } from '@/store/stems/selectors';
import { useConnectionManager, useEngine, useServices } from '@/utility/services';
import useDisplayFrames from '@/utility/useDisplayFrames';

/** Suspension kills sockets, so the stream is closed in the background and reopened when the app is active again. */
function useConnectionLifecycle(): void {
    const connectionManager = useConnectionManager();
    useEffect(() => {
        connectionManager.resume();
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'background') {
                connectionManager.suspend();
            } else if (appState === 'active') {
                connectionManager.resume();
            }
        });
        return () => {
            subscription.remove();
            connectionManager.suspend();
        };
    }, [connectionManager]);
}

function useNudges(): void {
    const engine = useEngine();
    const sources = useAppSelector(selectDisplayedSources);
    useEffect(() => {
        engine?.setNudges(new Map(sources.map(({ id, delayMs }) => [id, delayMs])));
    }, [engine, sources]);
}

function useScreenAwake(): void {
    const services = useServices();
    const isMetering = useAppSelector((state) => state.connection.session !== null);
    useEffect(() => services.setScreenAwake(isMetering), [services, isMetering]);
}

/** Draws nothing. It ties the audio path to the store, the display's frames and the app's life cycle. */
export default function MeteringRuntime(): null {
    const connectionManager = useConnectionManager();
    useConnectionLifecycle();
    useMeasurementOptions();
    useNudges();
    useScreenAwake();
    useDisplayFrames(() => connectionManager.deliverReadings());
    return null;
}
