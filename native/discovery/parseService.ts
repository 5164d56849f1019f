import { z } from 'zod';
import type { DiscoveredSender } from '@/stream/discovery';
import { idSchema } from '@/stream/wire/control';
import { roleSchema } from '@/stream/wire/sessionMessage';
import type { ResolvedService } from '../specs/NativeSenderDiscovery';

const decimalSchema = z.string().regex(/^\d{1,3}$/).transform(Number);
const attributesSchema = z.object({ id: idSchema, role: roleSchema, stems: decimalSchema, receivers: decimalSchema });

/** Lower is better: IPv4 before IPv6, and within each a routable address before a link-local one. */
function rankAddress(address: string): number {
    const isLinkLocal = /^(169\.254\.|fe80:)/i.test(address);
    return (address.includes(':') ? 2 : 0) + (isLinkLocal ? 1 : 0);
}

/** Returns null for a service that has no address, or whose TXT record is not a sender's. */
export function parseService({ serviceName, addresses, port, attributes }: ResolvedService): DiscoveredSender | null {
    const { data } = attributesSchema.safeParse(attributes);
    if (!data || addresses.length === 0) {
        return null;
    }

    // The first sort makes the choice independent of the order of arrival.
    const [host] = [...addresses].sort().sort((left, right) => rankAddress(left) - rankAddress(right));
    return { id: data.id, serviceName, host, port, role: data.role, stemCount: data.stems, receiverCount: data.receivers };
}
