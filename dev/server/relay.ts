import type { IncomingMessage } from 'node:http';
import { createConnection, type Server } from 'node:net';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import type { SenderAddress } from '@/stream/socket';
import { CONNECTED_MESSAGE, DISCOVERY_PATH, type DiscoveryEvent, SOCKET_PATH } from '../relayProtocol';
import type { SenderList } from './SenderList';

interface RelayOptions {
    senderList: SenderList;
    /** The relay dials no address for which this is false. */
    isSenderAddress(address: SenderAddress): boolean;
    /** Acts as a tablet whose local-network permission was refused. */
    isNetworkDenied: boolean;
}

type Upgrade = [request: IncomingMessage, socket: Duplex, head: Buffer];

const webSockets = new WebSocketServer({ noServer: true, clientTracking: false, maxPayload: 65536 });

function refuseUpgrade(socket: Duplex): void {
    socket.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
}

/** The Host header is not trusted, because DNS rebinding lets another site choose it. */
function isOwnPage({ headers, socket }: IncomingMessage): boolean {
    return ['127.0.0.1', 'localhost'].some((host) => headers.origin === `http://${host}:${socket.localPort}`);
}

function relayDiscovery(upgrade: Upgrade, { senderList, isNetworkDenied }: RelayOptions): void {
    webSockets.handleUpgrade(...upgrade, (page) => {
        const sendEvent = (event: DiscoveryEvent): void => page.send(JSON.stringify(event));
        page.on('error', () => page.terminate());
        sendEvent({ type: 'permission', isGranted: !isNetworkDenied });
        if (!isNetworkDenied) {
            page.on('close', senderList.subscribe(sendEvent));
        }
    });
}

/** A null `address` fails as an unreachable one does. */
function relaySocket(upgrade: Upgrade, address: SenderAddress | null): void {
    webSockets.handleUpgrade(...upgrade, (page) => {
        page.on('error', () => page.terminate());
        if (!address) {
            page.close();
            return;
        }
        const sender = createConnection({ ...address, noDelay: true }, () => page.send(CONNECTED_MESSAGE));
        sender.on('data', (chunk: Buffer) => page.send(chunk.toString('base64')));
        sender.on('error', () => page.close());
        sender.on('close', () => page.close());
        page.on('message', (bytes: Buffer) => sender.write(bytes));
        page.on('close', () => sender.destroy());
    });
}

/** Gives the page, which has no TCP and no DNS-SD, both through WebSockets on `server`. */
export function attachRelay(server: Server, options: RelayOptions): void {
    server.on('upgrade', (...upgrade: Upgrade) => {
        const [request, socket] = upgrade;
        const [path, query] = (request.url ?? '').split('?');
        if (path !== DISCOVERY_PATH && path !== SOCKET_PATH) {
            return;
        }
        socket.on('error', () => socket.destroy());
        if (!isOwnPage(request)) {
            refuseUpgrade(socket);
        } else if (path === DISCOVERY_PATH) {
            relayDiscovery(upgrade, options);
        } else {
            const parameters = new URLSearchParams(query);
            const address = { host: parameters.get('host') ?? '', port: Number(parameters.get('port')) };
            relaySocket(upgrade, !options.isNetworkDenied && options.isSenderAddress(address) ? address : null);
        }
    });
}
