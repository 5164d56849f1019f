import type { SenderStorage } from '../../companion/cli/sender/storage';
import type { ApprovalPolicy, Receiver } from '../../companion/cli/server/SenderServer';
import { SEAT_HOLDER_IDS } from './occupySeat';

export interface ApprovalOptions {
    /** Makes receivers wait for `allowWaitingReceivers`, although they are on loopback. */
    requiresApproval?: boolean;
    /** Keeps approvals from one stand-in to the next. */
    storage?: SenderStorage;
}

export class ScriptedApproval implements ApprovalPolicy {
    private readonly allowedIds = new Set(SEAT_HOLDER_IDS);
    private readonly requests: Array<{ receiver: Receiver; resolve: () => void }> = [];

    constructor(private readonly options: ApprovalOptions) {}

    isAllowed(receiver: Receiver) {
        const { requiresApproval, storage } = this.options;
        return !requiresApproval || this.allowedIds.has(receiver.id) || Boolean(storage?.isTabletAllowed(receiver));
    }

    requestApproval(receiver: Receiver) {
        return new Promise<void>((resolve) => this.requests.push({ receiver, resolve }));
    }

    allowWaitingReceivers() {
        for (const { receiver, resolve } of this.requests.splice(0)) {
            this.allowedIds.add(receiver.id);
            this.options.storage?.allowTablet(receiver);
            resolve();
        }
    }
}
