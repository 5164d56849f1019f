import type { Unsubscribe } from '@/utility/Emitter';
import type { Role } from './session';
import type { SenderAddress } from './socket';

/** A `_cupola._tcp` service. The TXT keys are `id`, `role`, `stems` and `receivers`. */
export interface DiscoveredSender extends SenderAddress {
    id: string;
    serviceName: string;
    role: Role;
    stemCount: number;
    /** A hint that may be stale: only the handshake decides that a sender is full. */
    receiverCount: number;
}

export interface DiscoveryHandlers {
    /** Called again, with the same `serviceName`, when a sender's details change. */
    onFound(sender: DiscoveredSender): void;
    onLost(sender: DiscoveredSender): void;
    onPermissionChange(isGranted: boolean): void;
}

/** Browses for senders until the returned function is called. */
export type StartDiscovery = (handlers: DiscoveryHandlers) => Unsubscribe;
