import type { DiscoveredSender, DiscoveryHandlers } from '@/stream/discovery';
import type { Unsubscribe } from '@/utility/Emitter';
import NativeSenderDiscovery, { type ResolvedService } from '../specs/NativeSenderDiscovery';
import { parseService } from './parseService';
import { ensureRuntimePermission } from './runtimePermission';

const SERVICE_TYPE = '_cupola._tcp';
const RETRY_DELAY_MS = 3000;

/** iOS reports a denial but never a grant. A browse that has not been denied after this long is taken as permitted. */
const DENIAL_TIMEOUT_MS = 1000;

/** One run of discovery: it browses again after each failure or denial, until `stop`. */
class DiscoverySession {
    private readonly senders = new Map<string, DiscoveredSender>();
    private readonly subscriptions = [
        NativeSenderDiscovery.onFound((service) => this.handleFound(service)),
        NativeSenderDiscovery.onLost((serviceName) => this.removeSender(serviceName)),
        NativeSenderDiscovery.onFailed(({ isDenied }) => this.handleFailure(isDenied)),
    ];
    private timer?: ReturnType<typeof setTimeout>;
    private isGranted?: boolean;
    private isStopped = false;

    constructor(private readonly handlers: DiscoveryHandlers) {}

    async startBrowse(): Promise<void> {
        const hasRuntimePermission = await ensureRuntimePermission();
        if (this.isStopped) {
            return;
        }
        if (!hasRuntimePermission) {
            this.handleFailure(true);
            return;
        }
        NativeSenderDiscovery.start(SERVICE_TYPE);
        this.timer = setTimeout(() => this.setPermission(true), DENIAL_TIMEOUT_MS);
    }

    stop(): void {
        this.isStopped = true;
        clearTimeout(this.timer);
        this.subscriptions.forEach((subscription) => subscription.remove());
        NativeSenderDiscovery.stop();
    }

    private handleFound(service: ResolvedService): void {
        this.setPermission(true);
        const sender = parseService(service);
        if (!sender) {
            this.removeSender(service.serviceName);
            return;
        }
        if (JSON.stringify(sender) !== JSON.stringify(this.senders.get(sender.serviceName))) {
            this.senders.set(sender.serviceName, sender);
            this.handlers.onFound(sender);
        }
    }

    private handleFailure(isDenied: boolean): void {
        NativeSenderDiscovery.stop();
        clearTimeout(this.timer);
        this.timer = setTimeout(() => this.startBrowse(), RETRY_DELAY_MS);
        this.senders.forEach(({ serviceName }) => this.removeSender(serviceName));
        if (isDenied) {
            this.setPermission(false);
        }
    }

    private removeSender(serviceName: string): void {
        const sender = this.senders.get(serviceName);
        if (sender) {
            this.senders.delete(serviceName);
            this.handlers.onLost(sender);
        }
    }

    private setPermission(isGranted: boolean): void {
        if (isGranted !== this.isGranted) {
            this.isGranted = isGranted;
            this.handlers.onPermissionChange(isGranted);
        }
    }
}

export function startDiscovery(handlers: DiscoveryHandlers): Unsubscribe {
    const session = new DiscoverySession(handlers);
    session.startBrowse();
    return () => session.stop();
}
