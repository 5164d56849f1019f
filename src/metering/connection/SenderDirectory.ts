import type { DiscoveredSender, StartDiscovery } from '@/stream/discovery';
import type { Unsubscribe } from '@/utility/Emitter';

interface DirectoryHandlers {
    onFound(sender: DiscoveredSender): void;
    onLost(sender: DiscoveredSender): void;
    onChange(): void;
}

/** The senders that discovery currently reports, sorted by name. */
export class SenderDirectory {
    senders: DiscoveredSender[] = [];
    isNetworkDenied = false;
    private stopDiscovery: Unsubscribe | null = null;

    constructor(private readonly startDiscovery: StartDiscovery, private readonly handlers: DirectoryHandlers) {}

    /** Browses afresh. On iOS this is the only way to learn that a denied permission has been granted. */
    restart(): void {
        this.stop();
        this.senders = [];
        this.stopDiscovery = this.startDiscovery({
            onFound: (sender) => {
                const others = this.senders.filter(({ id }) => id !== sender.id);
                this.senders = [...others, sender].sort((left, right) => left.serviceName.localeCompare(right.serviceName));
                this.handlers.onFound(sender);
                this.handlers.onChange();
            },
            onLost: (sender) => {
                // A renamed sender may be found under its new name before the old one is lost.
                this.senders = this.senders.filter(({ id, serviceName }) => id !== sender.id || serviceName !== sender.serviceName);
                this.handlers.onLost(sender);
                this.handlers.onChange();
            },
            onPermissionChange: (isGranted) => {
                this.isNetworkDenied = !isGranted;
                this.handlers.onChange();
            },
        });
    }

    stop(): void {
        this.stopDiscovery?.();
        this.stopDiscovery = null;
    }
}
