import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import { UsageError } from '../command';

export const LOOPBACK_HOST = '127.0.0.1';

/** Listens on the first free one of `ports`, and returns it. Port 0 is any free port; with no `host`, every interface is served. */
export async function listenOnFreePort(server: Server, ports: readonly number[], host?: string): Promise<number> {
    for (const port of ports) {
        try {
            await once(server.listen({ port, host }), 'listening');
            return (server.address() as AddressInfo).port;
        } catch (error) {
            if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') {
                throw error;
            }
        }
    }
    const subject = ports.length === 1 ? `Port ${ports[0]} is` : `Ports ${ports[0]} to ${ports.at(-1)} are all`;
    throw new UsageError(`${subject} in use. Stop another sender, or choose a port with --port.`);
}
