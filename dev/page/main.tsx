import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import App from '@/components/App';
import { interpretedKernels } from '@/dsp/interpretedKernels';
import type { PlatformServices } from '@/utility/PlatformServices';
import { openRelaySocket, startRelayDiscovery } from './relayClient';
import { createWebAudioPlayer } from './webAudioPlayer';

/** Stands in for the share sheet. */
async function downloadText(title: string, text: string): Promise<void> {
    const link = document.createElement('a');
    link.download = `${title}.txt`;
    link.href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
    link.click();
}

const services: PlatformServices = {
    kernels: interpretedKernels,
    openSocket: openRelaySocket,
    startDiscovery: startRelayDiscovery,
    player: createWebAudioPlayer(),
    deviceName: 'Cupola in a browser',
    createReceiverId: () => crypto.randomUUID(),
    setScreenAwake: () => undefined,
    openSystemSettings: () => console.info('A tablet opens its settings here. Restart without --deny-network to grant the permission.'),
    shareText: downloadText,
};

// Hides inactive tabs from the keyboard, as is the default on a tablet.
enableScreens();
createRoot(document.getElementById('root')!).render(<App services={services} />);
