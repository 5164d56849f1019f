import type { SourceState } from '@/stream/AudioSource';
import type { DiscoveredSender } from '@/stream/discovery';
import type { Session } from '@/stream/session';
import type { SenderAddress } from '@/stream/socket';

export interface SenderTarget extends SenderAddress {
    /** Null for a typed address until its sender has accepted. */
    id: string | null;
    name: string;
    /** The address was typed, so discovery may never report this sender. */
    isManual: boolean;
}

export interface AcceptedSender extends SenderTarget {
    id: string;
}

export function createTarget({ id, serviceName, host, port }: DiscoveredSender): SenderTarget {
    return { id, name: serviceName, host, port, isManual: false };
}

export interface ConnectionState {
    senders: DiscoveredSender[];
    isNetworkDenied: boolean;
    isDemo: boolean;
    /** The sender that is connected or being dialled. */
    target: SenderTarget | null;
    link: SourceState;
    /** The session on the meters: the demo's, or the target's, which stays while the link is lost. */
    session: Session | null;
}

export const INITIAL_CONNECTION_STATE: ConnectionState = {
    senders: [],
    isNetworkDenied: false,
    isDemo: false,
    target: null,
    link: { status: 'stopped' },
    session: null,
};
