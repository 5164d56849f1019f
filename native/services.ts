import { Linking, Share } from 'react-native';
import type { DownmixPlayer } from '@/metering/listen/DownmixPlayer';
import type { PlatformServices } from '@/utility/PlatformServices';
import { startDiscovery } from './discovery';
import { createNativeKernels } from './kernels/createNativeKernels';
import { openSocket } from './socket';
import NativeDevice from './specs/NativeDevice';
import NativeDownmixPlayer from './specs/NativeDownmixPlayer';

const player: DownmixPlayer = {
    start: (sampleRate) => NativeDownmixPlayer.start(sampleRate),
    write: (samples) => NativeDownmixPlayer.write(samples.buffer as ArrayBuffer, samples.byteOffset, samples.length / 2),
    stop: () => NativeDownmixPlayer.stop(),
    onInterrupted: (listener) => {
        const subscription = NativeDownmixPlayer.onInterrupted(listener);
        return () => subscription.remove();
    },
};

export function createTabletServices(): PlatformServices {
    return {
        kernels: createNativeKernels(),
        openSocket,
        startDiscovery,
        player,
        deviceName: NativeDevice.getDeviceName(),
        createReceiverId: () => NativeDevice.createRandomId(),
        setScreenAwake: (isAwake) => NativeDevice.setScreenAwake(isAwake),
        openSystemSettings: () => Linking.openSettings(),
        shareText: async (title, text) => {
            await Share.share({ title, message: text }, { subject: title });
        },
    };
}
