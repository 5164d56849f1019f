import { createTemporaryDirectory } from '../../../test/support/cleanUp';
import { connectToMaster } from './support/clients';
import { TestHost } from './support/TestHost';

const SETTINGS = {
    'Role': 'Master',
    'Format': 'Mono',
    'Group': 'Music',
    'Mute on tablet': 'On',
    'Frame rate': '25',
    'Offset hours': '9',
    'Offset minutes': '59',
    'Offset seconds': '52',
    'Offset frames': '3',
    'Bypass': 'On',
};

/** As version 1.0.0 writes it. Every later version must read it. */
const VERSION_1_STATE = '{"bypass":"On","format":"Mono","frameRate":"25","group":"Music","mute":"On","offsetFrames":"3",'
    + '"offsetHours":"9","offsetMinutes":"59","offsetSeconds":"52","role":"Master","sourceId":"00112233445566778899aabb"}\0';

async function readSettings(host) {
    const settings = {};
    for (const title of Object.keys(SETTINGS)) {
        settings[title] = (await host.getParameter('Master', title)).text;
    }
    return settings;
}

async function saveAndClose(stateDirectory) {
    const { host, session } = await connectToMaster({ parameters: SETTINGS }, new TestHost({ stateDirectory }));
    const state = await host.runCommand('saveState', { key: 'Master' });
    await host.stop();
    return { session, state };
}

it('a reopened session is published exactly as before, ids included', async () => {
    const stateDirectory = createTemporaryDirectory();
    const { session, state } = await saveAndClose(stateDirectory);
    expect((await connectToMaster({ state }, new TestHost({ stateDirectory }))).session).toEqual(session);
});

it('a copy of the session on another computer is another sender', async () => {
    const { session, state } = await saveAndClose(createTemporaryDirectory());
    expect((await connectToMaster({ state })).session.senderId).not.toBe(session.senderId);
});

it('a duplicated track gets its own id, and the original keeps its', async () => {
    const { host, client } = await connectToMaster();
    await host.addTrack('Music');
    const originalId = (await client.waitForSources('Master', 'Music')).sources[1].id;
    await host.addTrack('Music copy', { state: await host.runCommand('saveState', { key: 'Music' }) });

    const { sources } = await client.waitForSources('Master', 'Music', 'Music copy');
    expect(sources.filter((source) => source.id === originalId)).toMatchObject([{ label: 'Music' }]);
});

it('state from version 1.0.0 restores every setting', async () => {
    const { host } = await connectToMaster({ state: VERSION_1_STATE });
    expect(await readSettings(host)).toEqual(SETTINGS);
});

it.each(['', 'not JSON', '[]', '{"sourceId":7}', VERSION_1_STATE.slice(0, 60)])('the invalid state %j changes nothing', async (state) => {
    const { host } = await connectToMaster({ parameters: SETTINGS });
    expect(await host.runCommand('loadState', { key: 'Master', state })).toBe(false);
    expect(await readSettings(host)).toEqual(SETTINGS);
});
