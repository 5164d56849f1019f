import { isIPv4 } from 'node:net';
import { Bonjour } from 'bonjour-service';
import { registerCleanUp } from '../../../test/support/cleanUp';
import { startCommand } from '../../../test/support/commandProcess';
import { silence } from '../../../test/support/signals';
import { waitUntil } from '../../../test/support/waitUntil';
import { encodeWav, writeTemporaryFile } from '../../../test/support/wavFiles';
import { queryStatus } from '../../cli/server/queryStatus';
import { connectToMaster, startClient } from './support/clients';
import { TestHost } from './support/TestHost';

const QUERY_INTERVAL_MS = 1000;

/** Browses with an mDNS implementation that shares no code with Avahi. Returns a function that lists the services named `prefix...`. */
function startBrowser(prefix) {
    const bonjour = new Bonjour();
    const browser = bonjour.find({ type: 'cupola' });
    const timer = setInterval(() => browser.update(), QUERY_INTERVAL_MS);
    registerCleanUp(() => {
        clearInterval(timer);
        bonjour.destroy();
    });
    return () => browser.services.filter((service) => service.name.startsWith(prefix));
}

/** Other test files advertise at the same time, so each test gives its host a name of its own. */
async function startAdvertisedMaster(hostName) {
    const setup = await connectToMaster({}, new TestHost({ hostName }));
    const listServices = startBrowser(hostName);
    await waitUntil(() => listServices()[0]?.txt.receivers === '1');
    return { ...setup, listServices };
}

it('a master is found with its name, host, port and TXT record', async () => {
    const { host, session, listServices } = await startAdvertisedMaster('Found');
    expect(listServices()).toMatchObject([{
        name: 'Found on studio',
        host: 'studio.local',
        port: (await host.waitForAddress()).port,
        txt: { id: session.senderId, role: 'master', stems: '0', receivers: '1' },
    }]);
});

it('a new stem is counted in the master’s TXT record, and is no service of its own', async () => {
    const { host, listServices } = await startAdvertisedMaster('Counted');
    await host.addTrack('Counted stem');
    await waitUntil(() => listServices()[0]?.txt.stems === '1');
    expect(listServices()).toHaveLength(1);
});

it('a removed master is withdrawn', async () => {
    const { host, listServices } = await startAdvertisedMaster('Withdrawn');
    await host.runCommand('removeTrack', { key: 'Master' });
    await expect(waitUntil(() => listServices().length === 0)).resolves.toBeUndefined();
});

it('two senders with the same name are both found', async () => {
    const { session, listServices } = await startAdvertisedMaster('Same name');
    const second = await connectToMaster({}, new TestHost({ hostName: 'Same name' }));
    await waitUntil(() => listServices().length === 2);
    expect(listServices().map((service) => service.txt.id).sort()).toEqual([session.senderId, second.session.senderId].sort());
});

it('without a responder, Status says to type the address', async () => {
    const host = new TestHost({ env: { DBUS_SYSTEM_BUS_ADDRESS: 'unix:path=/run/absent' } });
    await host.addMaster();
    expect(await host.waitForStatus('Master', /Discovery/)).toMatch(/^Discovery is off: type this computer's address and port \d+/);
});

describe('send --lan', () => {
    async function startAdvertisedCommand(name) {
        const path = writeTemporaryFile(encodeWav({ signals: [silence] }));
        const args = [path, '--stem', `Music=${path}`, '--hold', '--lan', '--name', name, '--port', '0'];
        const command = startCommand('companion/cli/send.ts', args);
        const [, port] = await command.waitForOutput(/127\.0\.0\.1:(\d+)\n/);
        const listServices = startBrowser(name);
        await waitUntil(() => listServices().length > 0);
        return { command, address: { host: '127.0.0.1', port: Number(port) }, listServices };
    }

    it('is found with its name and TXT record, at an address that answers', async () => {
        const { address, listServices } = await startAdvertisedCommand('Régie A');
        const { senderId } = await queryStatus({ ...address, host: listServices()[0].addresses.find(isIPv4) });
        expect(listServices()).toMatchObject([{
            name: 'Régie A',
            port: address.port,
            txt: { id: senderId, role: 'master', stems: '1', receivers: '0' },
        }]);
    });

    it('counts a new receiver in its TXT record', async () => {
        const { address, listServices } = await startAdvertisedCommand('Régie B');
        startClient(address);
        await expect(waitUntil(() => listServices()[0]?.txt.receivers === '1')).resolves.toBeUndefined();
    });

    it('is withdrawn when it is stopped', async () => {
        const { command, listServices } = await startAdvertisedCommand('Régie C');
        await command.stop();
        await expect(waitUntil(() => listServices().length === 0)).resolves.toBeUndefined();
    });
});
