import { createModule, launchStore, MemoryStorage } from '../../../test/support/appStore';
import { retryWrite } from '..';
import { editModules, setEditing, setStandard } from '../board';
import { deleteLayout } from '../layouts';
import { overwriteLayout, recallLayout, saveBoardAs } from '../layouts/actions';
import { updateSettings } from '../settings';
import { getRecordKeys } from './keyValueStorage';

const MODULES = [createModule('a', [0, 0, 6, 6], { label: 'Mine' })];

/** Stores the user layouts "Reel 1" and "Reel 2", and a modified "Overview". */
async function createSavedStorage() {
    const storage = new MemoryStorage();
    const app = await launchStore(storage);
    app.dispatch(editModules(MODULES));
    app.dispatch(overwriteLayout(app.findLayout('Overview')));
    app.dispatch(saveBoardAs('Reel 1'));
    app.dispatch(saveBoardAs('Reel 2'));
    await app.flush();
    return { storage, layouts: app.getState().layouts, reelKeys: getRecordKeys(`layout/${app.findLayout('Reel 1').id}`) };
}

/** Changes the board and the settings, which is when redux-persist would save its defaults. */
async function launchAndEdit(storage, migrations?) {
    const app = await launchStore(storage, migrations);
    app.dispatch(setStandard('spotify'));
    app.dispatch(updateSettings({ theme: 'light' }));
    await app.flush();
    return app;
}

async function expectLayoutsAtNextLaunch(storage, expectedLayouts) {
    const app = await launchStore(new MemoryStorage(storage.entries));
    expect(new Set(app.getState().layouts)).toEqual(new Set(expectedLayouts));
}

function editStoredText(storage, keys, edit) {
    keys.forEach((key) => storage.entries.set(key, edit(storage.entries.get(key))));
}

function truncateText(text) {
    return text.slice(0, -20);
}

afterEach(() => jest.useRealTimers());

describe('a normal launch', () => {
    test('writes nothing when nothing has changed', async () => {
        const { storage } = await createSavedStorage();
        const setMany = jest.spyOn(storage, 'setMany');
        await launchStore(storage);
        expect(setMany).not.toHaveBeenCalled();
    });

    test('restores the board, without edit mode or undo history', async () => {
        const storage = new MemoryStorage();
        const app = await launchStore(storage);
        app.dispatch(setEditing(true));
        app.dispatch(editModules(MODULES));
        await app.flush();
        expect((await launchStore(storage)).getState().board).toMatchObject({ modules: MODULES, isEditing: false, undoStack: [] });
    });

    test('does not restore a deleted layout from its backup', async () => {
        const { storage, layouts } = await createSavedStorage();
        const app = await launchStore(storage);
        app.dispatch(deleteLayout(app.findLayout('Reel 1').id));
        await app.flush();
        await expectLayoutsAtNextLaunch(storage, layouts.filter(({ name }) => name !== 'Reel 1'));
    });

    test('opens 300 layouts that together exceed the 2 MB that Android reads in one value', async () => {
        const storage = new MemoryStorage();
        const app = await launchStore(storage);
        const createStrip = (index) => ({ sourceId: `stem-${index}`, sourceLabel: 'x'.repeat(600), label: 'DX', colourIdx: 1, scale: null });
        app.dispatch(editModules([createModule('a', [0, 0, 6, 6], { strips: Array.from({ length: 12 }, (_, index) => createStrip(index)) })]));
        for (let index = 0; index < 300; index += 1) {
            app.dispatch(saveBoardAs(`Reel ${index}`));
        }
        await app.flush();
        expect(JSON.stringify(app.getState().layouts).length).toBeGreaterThan(2.5e6);
        expect((await launchStore(storage)).getState().layouts).toHaveLength(310);
    });
});

test('a read that takes a minute loses nothing', async () => {
    const { storage, layouts } = await createSavedStorage();
    const keys = await storage.getAllKeys();
    jest.useFakeTimers();
    jest.spyOn(storage, 'getAllKeys').mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 60000, keys)));
    const launch = launchStore(storage);
    await jest.advanceTimersByTimeAsync(61000);
    expect(new Set((await launch).getState().layouts)).toEqual(new Set(layouts));
});

describe('a failed read', () => {
    test.each(['getAllKeys', 'getMany'])('in %s is reported, and the layouts open at the next launch', async (method) => {
        const { storage, layouts } = await createSavedStorage();
        jest.spyOn(storage, method).mockRejectedValue(new Error('database is locked'));
        jest.useFakeTimers({ now: Date.now() + 1000, advanceTimers: true });
        const app = await launchAndEdit(storage);
        expect(app.getState().persistence.loadFailures).toEqual(['readFailed']);
        await expectLayoutsAtNextLaunch(storage, layouts);
    });

    test('leaves the stored board as it was', async () => {
        const { storage } = await createSavedStorage();
        jest.spyOn(storage, 'getMany').mockRejectedValue(new Error('database is locked'));
        await launchAndEdit(storage);
        expect((await launchStore(new MemoryStorage(storage.entries))).getState().board.modules).toEqual(MODULES);
    });

    test('still lets a new layout be saved, even under a stored name', async () => {
        const { storage } = await createSavedStorage();
        jest.spyOn(storage, 'getMany').mockRejectedValue(new Error('database is locked'));
        const app = await launchStore(storage);
        app.dispatch(saveBoardAs('Reel 1'));
        await app.flush();
        const { layouts } = (await launchStore(new MemoryStorage(storage.entries))).getState();
        expect(layouts.filter(({ origin }) => origin === 'user').map(({ name }) => name).sort()).toEqual(['Reel 1', 'Reel 1 (2)', 'Reel 2']);
    });

    test('of a primary copy opens the layout from its backup', async () => {
        const { storage, reelKeys: [primaryKey] } = await createSavedStorage();
        editStoredText(storage, [primaryKey], (text) => text.padEnd(3e6));
        expect((await launchStore(storage)).findLayout('Reel 1').modules).toEqual(MODULES);
    });

    test('of one oversized value does not hide the other layouts', async () => {
        const { storage, reelKeys } = await createSavedStorage();
        editStoredText(storage, reelKeys, (text) => text.padEnd(3e6));
        expect((await launchStore(storage)).findLayout('Reel 2').modules).toEqual(MODULES);
    });
});

describe('corrupt JSON', () => {
    test.each(['primary', 'backup'])('in every %s copy loses nothing, and is repaired from the other copy', async (copy) => {
        const { storage, layouts } = await createSavedStorage();
        editStoredText(storage, [...storage.entries.keys()].filter((key) => key.startsWith(`cupola/${copy}/`)), truncateText);
        const app = await launchStore(storage);
        expect(new Set(app.getState().layouts)).toEqual(new Set(layouts));
        expect(() => storage.entries.forEach((text) => JSON.parse(text))).not.toThrow();
    });

    test('in both copies of one layout is reported, and the others open', async () => {
        const { storage, layouts, reelKeys } = await createSavedStorage();
        editStoredText(storage, reelKeys, truncateText);
        const app = await launchAndEdit(storage);
        expect(app.getState().persistence.loadFailures).toEqual(['corrupt']);
        await expectLayoutsAtNextLaunch(storage, layouts.filter(({ name }) => name !== 'Reel 1'));
    });

    test('in both copies of the board is kept after a new board is saved', async () => {
        const { storage } = await createSavedStorage();
        editStoredText(storage, getRecordKeys('board'), truncateText);
        const corruptText = storage.entries.get('cupola/primary/board');
        await launchAndEdit(storage);
        expect([...storage.entries.values()]).toContain(corruptText);
        expect((await launchStore(storage)).getState()).toMatchObject({ board: { standardId: 'spotify' }, persistence: { loadFailures: [] } });
    });
});

describe('a migration', () => {
    test('converts records of the previous version', async () => {
        const { storage } = await createSavedStorage();
        const app = await launchStore(storage, [(data, name) => (name === 'settings' ? { ...data, theme: 'system' } : data)]);
        expect(app.getState().settings.theme).toBe('system');
    });

    test('that throws is reported, and the layouts open at the next launch', async () => {
        const { storage, layouts } = await createSavedStorage();
        const app = await launchAndEdit(storage, [(data) => data.missing.field]);
        expect(app.getState().persistence.loadFailures).toEqual(['migrationFailed']);
        await expectLayoutsAtNextLaunch(storage, layouts);
    });
});

describe('data from a newer release', () => {
    test('in a newer format is reported and left byte for byte', async () => {
        const { storage } = await createSavedStorage();
        editStoredText(storage, [...storage.entries.keys()], (text) => text.replace('"version":1', '"version":99'));
        const storedEntries = Object.fromEntries(storage.entries);
        const app = await launchAndEdit(storage);
        expect(app.getState().persistence.loadFailures).toEqual(['newerVersion']);
        expect(Object.fromEntries(storage.entries)).toMatchObject(storedEntries);
    });

    test('keeps an unknown module type and setting through recall and overwrite', async () => {
        const { storage, reelKeys } = await createSavedStorage();
        editStoredText(storage, reelKeys, (text) => text.replace('"scope"', '"hologram"').replace('"label"', '"depth":3,"label"'));
        const app = await launchStore(storage);
        app.dispatch(recallLayout(app.findLayout('Reel 1')));
        app.dispatch(overwriteLayout(app.findLayout('Reel 1')));
        await app.flush();
        expect((await launchStore(storage)).findLayout('Reel 1').modules).toMatchObject([{ type: 'hologram', settings: { depth: 3 } }]);
    });

    test('gives an unknown value of a setting its default, and keeps the other settings', async () => {
        const { storage, reelKeys } = await createSavedStorage();
        editStoredText(storage, reelKeys, (text) => text.replace('"label"', '"ballistics":"nordic","label"'));
        expect((await launchStore(storage)).findLayout('Reel 1').modules[0].settings).toMatchObject({ ballistics: 'iec', label: 'Mine' });
    });

    test('keeps an unknown standard in its layout, and puts the board on the default', async () => {
        const { storage, reelKeys } = await createSavedStorage();
        editStoredText(storage, [...reelKeys, ...getRecordKeys('board')], (text) => text.replace('ebu-r128', 'ebu-r999'));
        const app = await launchStore(storage);
        expect([app.findLayout('Reel 1').standardId, app.getState().board.standardId]).toEqual(['ebu-r999', 'ebu-r128']);
    });
});

describe('a failed write', () => {
    async function launchWithFailedWrite() {
        const { storage, layouts } = await createSavedStorage();
        const app = await launchStore(storage);
        jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('database or disk is full'));
        app.dispatch(saveBoardAs('Reel 3'));
        await app.flush();
        return { storage, layouts, app };
    }

    test('is reported, and the stored layouts stay', async () => {
        const { storage, layouts, app } = await launchWithFailedWrite();
        expect(app.getState().persistence.hasWriteFailed).toBe(true);
        await expectLayoutsAtNextLaunch(storage, layouts);
    });

    test.each([
        ['a retry', retryWrite()],
        ['the next change', setStandard('spotify')],
    ])('is completed by %s', async (_description, action) => {
        const { storage, app } = await launchWithFailedWrite();
        await app.dispatch(action);
        await app.flush();
        expect(app.getState().persistence.hasWriteFailed).toBe(false);
        await expectLayoutsAtNextLaunch(storage, app.getState().layouts);
    });
});
