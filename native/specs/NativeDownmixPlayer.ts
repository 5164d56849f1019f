import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/**
 * The native side of `DownmixPlayer`. Each method returns the stereo frames queued after it. A result makes a method
 * synchronous, which keeps the calls in order and lets `write` borrow `samples` instead of copying the whole buffer.
 */
export interface Spec extends TurboModule {
    start(sampleRate: number): number;
    write(samples: ArrayBuffer, byteOffset: number, frameCount: number): number;
    stop(): number;
    readonly onInterrupted: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DownmixPlayer');
