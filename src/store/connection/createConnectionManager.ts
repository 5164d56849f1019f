import { shallowEqual } from 'react-redux';
import { ConnectionManager } from '@/metering/connection/ConnectionManager';
import type { PlatformServices } from '@/utility/PlatformServices';
import type { AppStore } from '..';
import { switchDemoSourcesToMaster } from '../board';
import { updateSettings } from '../settings';
import { setConnectionState } from '.';

/** Creates the manager from the stored settings, and keeps `store` in step with it. */
export function createConnectionManager(platform: PlatformServices, store: AppStore): ConnectionManager {
    const { settings } = store.getState();
    const receiverId = settings.receiverId ?? platform.createReceiverId();
    store.dispatch(updateSettings({ receiverId }));

    return new ConnectionManager({
        kernels: platform.kernels,
        openSocket: platform.openSocket,
        startDiscovery: platform.startDiscovery,
        receiver: { id: receiverId, name: platform.deviceName },
        lastSender: settings.lastSender,
        onStateChange(state) {
            if (state.link.status === 'live' && store.getState().connection.link.status !== 'live') {
                store.dispatch(switchDemoSourcesToMaster());
            }
            store.dispatch(setConnectionState(state));
        },
        onSenderChange(lastSender) {
            if (!shallowEqual(lastSender, store.getState().settings.lastSender)) {
                store.dispatch(updateSettings({ lastSender }));
            }
        },
    });
}
