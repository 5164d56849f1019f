import { isDeepStrictEqual } from 'node:util';
import type { DiscoveredSender } from '@/stream/discovery';
import type { SenderAddress } from '@/stream/socket';
import { Emitter, type Unsubscribe } from '@/utility/Emitter';
import { queryStatus } from '../../companion/cli/server/queryStatus';
import type { DiscoveryEvent } from '../relayProtocol';

const POLL_INTERVAL_MS = 400;

async function querySender(address: SenderAddress): Promise<DiscoveredSender | null> {
    const status = await queryStatus(address);
    if (!status) {
        return null;
    }
    const { senderId, senderName, role, stemCount, receiverCount } = status;
    return { id: senderId, serviceName: senderName, ...address, role, stemCount, receiverCount };
}

/** Stands in for DNS-SD: asks each candidate address for its status, and reports what changes. */
export class SenderList {
    private senders: DiscoveredSender[] = [];
    private readonly events = new Emitter<DiscoveryEvent>();
    private timer: NodeJS.Timeout | null;

    constructor(private readonly listCandidates: () => SenderAddress[]) {
        this.timer = setTimeout(() => this.pollSenders());
    }

    subscribe(listener: (event: DiscoveryEvent) => void): Unsubscribe {
        this.senders.forEach((sender) => listener({ type: 'found', sender }));
        return this.events.subscribe(listener);
    }

    close(): void {
        clearTimeout(this.timer ?? undefined);
        this.timer = null;
    }

    private async pollSenders(): Promise<void> {
        const previous = this.senders;
        this.senders = (await Promise.all(this.listCandidates().map(querySender))).filter((sender) => sender !== null);

        const lost = previous.filter(({ id }) => !this.senders.some((sender) => sender.id === id));
        const changed = this.senders.filter((sender) => !previous.some((known) => isDeepStrictEqual(known, sender)));
        lost.forEach((sender) => this.events.emit({ type: 'lost', sender }));
        changed.forEach((sender) => this.events.emit({ type: 'found', sender }));

        this.timer &&= setTimeout(() => this.pollSenders(), POLL_INTERVAL_MS);
    }
}
