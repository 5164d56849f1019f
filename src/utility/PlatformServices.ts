import type { Kernels } from '@/dsp/kernelInterface';
import type { DownmixPlayer } from '@/metering/listen/DownmixPlayer';
import type { StartDiscovery } from '@/stream/discovery';
import type { OpenSocket } from '@/stream/socket';

/** What an entry point hands to `<App>`. */
export interface PlatformServices {
    kernels: Kernels;
    openSocket: OpenSocket;
    startDiscovery: StartDiscovery;
    player: DownmixPlayer;
    /** Shown at the desk when this tablet asks to be allowed. */
    deviceName: string;
    /** Returns an unguessable id. A sender remembers an allowed tablet by it. */
    createReceiverId(): string;
    setScreenAwake(isAwake: boolean): void;
    openSystemSettings(): void;
    shareText(title: string, text: string): Promise<void>;
}
