import { networkInterfaces } from 'node:os';
import { getResponder } from '@homebridge/ciao';
import type { SenderStatus } from '@/stream/wire/senderMessages';
import { printNotice } from '../command';
import type { SenderServer } from '../server/SenderServer';

/** A DNS label holds 63 bytes, less room for the number that resolves a name conflict. */
const MAX_SERVICE_NAME_BYTES = 58;

function createTxtRecord({ senderId, role, stemCount, receiverCount }: SenderStatus): Record<string, string> {
    return { id: senderId, role, stems: String(stemCount), receivers: String(receiverCount) };
}

/** The responder splits a name at full stops, so they become the one-dot leader, which looks the same. */
function createServiceName(senderName: string): string {
    const name = senderName.replaceAll('.', '\u2024');
    return name.slice(0, new TextEncoder().encodeInto(name, new Uint8Array(MAX_SERVICE_NAME_BYTES)).read);
}

/** Advertises `server` over DNS-SD until the returned function is called. */
export function advertiseSender(server: SenderServer, port: number): () => Promise<void> {
    // Left to itself, the responder overlooks interfaces that are linked to another, such as VLANs.
    const responder = getResponder({ interface: Object.keys(networkInterfaces()) });
    const service = responder.createService({
        name: createServiceName(server.status.senderName),
        // The computer's own host name belongs to the system's responder.
        hostname: `cupola-${server.status.senderId}`,
        type: 'cupola',
        port,
        txt: createTxtRecord(server.status),
    });
    service.on('name-change', (name) => printNotice(`Another sender has this name, so tablets list this one as "${name}".`));
    service.advertise().catch((error) => printNotice(`Advertising failed (${error}). Type the address on the tablet instead.`));

    const unsubscribe = server.statusChanges.subscribe((status) => service.updateTxt(createTxtRecord(status)));
    return () => {
        unsubscribe();
        return responder.shutdown();
    };
}
