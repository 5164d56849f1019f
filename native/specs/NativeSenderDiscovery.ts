import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type ResolvedService = {
    serviceName: string;
    /** Numeric IPv4 and IPv6 addresses. A link-local IPv6 address ends in its scope, such as `%en0`. */
    addresses: string[];
    port: number;
    /** The TXT record: strings by key. */
    attributes: CodegenTypes.UnsafeObject;
};

export interface Spec extends TurboModule {
    /** Browses for `serviceType`, such as `_cupola._tcp`, ending any earlier browse. */
    start(serviceType: string): void;
    stop(): void;
    /** Emitted again whenever the service's addresses, port or TXT record change. */
    readonly onFound: CodegenTypes.EventEmitter<ResolvedService>;
    /** Carries the service's name. */
    readonly onLost: CodegenTypes.EventEmitter<string>;
    /** The browse cannot continue. Stop it, and start another later. */
    readonly onFailed: CodegenTypes.EventEmitter<{ isDenied: boolean }>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SenderDiscovery');
