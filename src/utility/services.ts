import { createContext, useContext } from 'react';
import type { ConnectionManager } from '@/metering/connection/ConnectionManager';
import type { MeterEngine } from '@/metering/MeterEngine';
import { useAppSelector } from '@/store';
import type { PlatformServices } from './PlatformServices';

export interface AppServices {
    platform: PlatformServices;
    connectionManager: ConnectionManager;
}

export const ServicesContext = createContext<AppServices | null>(null);

function useAppServices(): AppServices {
    const services = useContext(ServicesContext);
    if (!services) {
        throw new Error('ServicesContext has no provider.');
    }
    return services;
}

export function useServices(): PlatformServices {
    return useAppServices().platform;
}

export function useConnectionManager(): ConnectionManager {
    return useAppServices().connectionManager;
}

/** The engine on the meters. It changes only together with the connection state, which runs this selector again. */
export function useEngine(): MeterEngine | null {
    const connectionManager = useConnectionManager();
    return useAppSelector(() => connectionManager.engine);
}
