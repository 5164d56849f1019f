import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createServer as createTcpServer } from 'node:net';
import { WebSocket } from 'ws';
import { CONNECTED_MESSAGE, DISCOVERY_PATH, SOCKET_PATH } from '../relayProtocol';
import { attachRelay } from './relay';
import { loopbackAddresses } from './senderAddresses';

const servers = [];

async function listenOnLoopback(server) {
    servers.push(server);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return server.address().port;
}

async function startRelay(isSenderAddress) {
    const server = createHttpServer();
    attachRelay(server, { isSenderAddress, isNetworkDenied: false });
    return `127.0.0.1:${await listenOnLoopback(server)}`;
}

/** Asks the relay to dial a server that sends `abc`, and returns the messages that the page gets. */
async function dialThroughRelay(isSenderAddress) {
    const port = await listenOnLoopback(createTcpServer((socket) => socket.end('abc')));
    const host = await startRelay(isSenderAddress);
    const page = new WebSocket(`ws://${host}${SOCKET_PATH}?host=127.0.0.1&port=${port}`, { origin: `http://${host}` });
    const messages = [];
    page.on('message', (message) => messages.push(String(message)));
    await once(page, 'close');
    return messages;
}

afterEach(() => servers.splice(0).forEach((server) => server.close()));

test('a sender\'s bytes reach the page as base64', async () => {
    expect(await dialThroughRelay(() => true)).toEqual([CONNECTED_MESSAGE, 'YWJj']);
});

test('a port outside the senders\' range is not dialled', async () => {
    expect(await dialThroughRelay(loopbackAddresses.isSenderAddress)).toEqual([]);
});

test('without --lan, another host is not a sender address', () => {
    expect(loopbackAddresses.isSenderAddress({ host: 'studio.invalid', port: 17700 })).toBe(false);
});

describe.each([DISCOVERY_PATH, SOCKET_PATH])('%s', (path) => {
    test.each([undefined, 'http://other.invalid', 'http://127.0.0.1:1'])('refuses the origin %s', async (origin) => {
        const page = new WebSocket(`ws://${await startRelay(() => false)}${path}`, { origin });
        await expect(once(page, 'open')).rejects.toThrow('403');
    });
});
