import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from '../../../test/support/cleanUp';
import { waitUntil } from '../../../test/support/waitUntil';
import { startClient } from './support/clients';
import { TestHost } from './support/TestHost';

const TABLET_WAITING_CODE = 4;

async function startWithWaitingTablet({ tabletName = 'Desk iPad', tabletId = 'desk', stateDirectory = createTemporaryDirectory() } = {}) {
    const host = new TestHost({ stateDirectory });
    await host.addMaster();
    const address = await host.waitForAddress('Master', { isRemote: true });
    const tablet = startClient(address, tabletName, tabletId);
    const statusText = await host.waitForStatus('Master', /waiting/);
    return { host, address, tablet, statusText, storageDirectory: join(stateDirectory, 'cupola-send') };
}

async function startWithAllowedTablet(options = {}) {
    const setup = await startWithWaitingTablet(options);
    await setup.host.setParameter('Master', 'Allow waiting tablet', 'On');
    await setup.tablet.waitForState('live');
    return setup;
}

it('Status names the waiting tablet on one line', async () => {
    const { statusText } = await startWithWaitingTablet({ tabletName: 'Zoë’s\niPad\0' });
    expect(statusText).toBe('"Zoë’s iPad " is waiting to be allowed');
});

it('Status reports its code to a host that shows only numbers', async () => {
    const { host } = await startWithWaitingTablet();
    await host.setTransport({ speed: 1 });
    await waitUntil(async () => (await host.runCommand('getChecks')).blockCount > 1);
    expect((await host.getParameter('Master', 'Status')).plainValue).toBe(TABLET_WAITING_CODE);
});

it('Allow admits only the tablet that Status names', async () => {
    const { host, address, tablet } = await startWithWaitingTablet();
    startClient(address, 'Visitor');
    await host.waitForStatus('Master', /^2 tablets are waiting, first "Desk iPad"$/);
    await host.setParameter('Master', 'Allow waiting tablet', 'On');
    await tablet.waitForState('live');
    expect((await host.getParameter('Master', 'Status')).text).toBe('"Visitor" is waiting to be allowed');
});

it('Allow switches itself off', async () => {
    const { host } = await startWithAllowedTablet();
    expect((await host.getParameter('Master', 'Allow waiting tablet')).text).toBe('Off');
});

it('an Allow value that the host resends after loading a session admits nobody', async () => {
    const { host, address } = await startWithWaitingTablet();
    await host.runCommand('loadState', { key: 'Master', state: await host.runCommand('saveState', { key: 'Master' }) });
    await host.setParameter('Master', 'Allow waiting tablet', 'On');
    startClient(address, 'Visitor');
    expect(await host.waitForStatus('Master', /2 tablets|Visitor/)).toBe('2 tablets are waiting, first "Desk iPad"');
});

it('Forget tablets disconnects an allowed tablet, which has to wait again', async () => {
    const { host, tablet } = await startWithAllowedTablet();
    await host.setParameter('Master', 'Forget tablets', 'On');
    await tablet.waitForState('waiting');
    expect(tablet.recordedStates.map((state) => state.status)).toContain('lost');
});

it('approvals are readable by their owner alone', async () => {
    const { storageDirectory } = await startWithAllowedTablet();
    expect(statSync(storageDirectory).mode & 0o777).toBe(0o700);
});

it('a tablet id that looks like a path is stored with the others', async () => {
    const { storageDirectory } = await startWithAllowedTablet({ tabletId: '../installation-id' });
    expect(readdirSync(join(storageDirectory, 'allowed-tablets'))).toHaveLength(1);
});

it('a tablet can be allowed when its approval cannot be saved', async () => {
    const { host } = await startWithAllowedTablet({ stateDirectory: '/dev/null' });
    expect(await host.waitForStatus('Master', /port/)).toMatch(/^stereo master, sending to 1 tablet /);
});
