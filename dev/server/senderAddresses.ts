import { isIPv4 } from 'node:net';
import { Bonjour } from 'bonjour-service';
import type { SenderAddress } from '@/stream/socket';
import { LOCAL_PORTS } from '@/stream/wire/constants';

export interface SenderAddresses {
    /** Addresses to ask for a sender's status. */
    listCandidates(): SenderAddress[];
    isSenderAddress(address: SenderAddress): boolean;
}

export const loopbackAddresses: SenderAddresses = {
    listCandidates: () => LOCAL_PORTS.map((port) => ({ host: '127.0.0.1', port })),
    isSenderAddress: ({ host, port }) => ['127.0.0.1', 'localhost'].includes(host) && LOCAL_PORTS.includes(port),
};

/** Adds senders that DNS-SD finds, and lets a typed address name any host on a sender's port. */
export function browseLanAddresses(): SenderAddresses {
    const browser = new Bonjour().find({ type: 'cupola' });
    const listAdvertised = (): SenderAddress[] => {
        return browser.services.map(({ addresses, host, port }) => ({ host: addresses?.find(isIPv4) ?? host, port }));
    };
    return {
        listCandidates: () => [...listAdvertised(), ...loopbackAddresses.listCandidates()],
        isSenderAddress: ({ host, port }) => {
            return LOCAL_PORTS.includes(port) || listAdvertised().some((address) => address.host === host && address.port === port);
        },
    };
}
