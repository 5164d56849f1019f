import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
    getDeviceName(): string;
    /** Returns a version 4 UUID from the system's secure random source. */
    createRandomId(): string;
    setScreenAwake(isAwake: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CupolaDevice');
