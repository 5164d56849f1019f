import { FACTORY_LAYOUTS } from '@/store/layouts/factoryLayouts';
import { openApp, openTab, retryAssertion, startSender } from './support';
import { getOption, pressButton, pressRow, readStoredRecords } from './support/board';
import { createStoredBoard } from './support/storedBoard';

const [LAYOUT_1, LAYOUT_2, LAYOUT_3] = FACTORY_LAYOUTS;
const VIEWPORT = { width: 1024, height: 768 };
const UNSAVED_BOARD = createStoredBoard([{ type: 'vectorscope', x: 0, y: 0, w: 8, h: 8 }]);

async function openLayouts() {
    const page = await openApp({ storage: UNSAVED_BOARD, viewport: VIEWPORT });
    await openTab(page, 'Layouts');
    return page;
}

function getCard(page, name) {
    return page.getByTestId('layout-card').and(page.getByLabel(name, { exact: true }));
}

async function runLayoutAction(page, name, action) {
    await pressButton(page, `More actions for ${name}`);
    await pressRow(page, action);
}

async function submitName(page, name) {
    await page.getByLabel('Layout name').fill(name);
    await pressButton(page, 'Save');
}

function waitForStoredLayouts(page, expected) {
    return retryAssertion(async () => expect(await readStoredRecords(page, 'layout/')).toEqual(expected));
}

async function relaunchOnLayouts(page) {
    await page.reload();
    await openTab(page, 'Layouts');
}

test('acceptance 7: a deleted factory layout is back after a relaunch', async () => {
    const page = await openLayouts();
    await runLayoutAction(page, LAYOUT_3.name, 'Delete');
    await waitForStoredLayouts(page, expect.not.arrayContaining([expect.objectContaining({ name: LAYOUT_3.name })]));

    await relaunchOnLayouts(page);

    expect(await getCard(page, LAYOUT_3.name).innerText()).toContain('Factory');
});

test('acceptance 7: an update keeps a factory layout that was saved over, and replaces the others', async () => {
    const page = await openLayouts();
    await runLayoutAction(page, LAYOUT_1.name, 'Overwrite');
    await waitForStoredLayouts(page, expect.arrayContaining([expect.objectContaining({ userModified: true })]));

    // Lowering every stored version makes the bundled layouts an update.
    await page.evaluate(() => Object.entries(localStorage).forEach(([key, text]) => {
        localStorage.setItem(key, text.replace(/"factoryVersion":\d+/, '"factoryVersion":0'));
    }));
    await relaunchOnLayouts(page);

    const updatedLayout = expect.objectContaining({ name: LAYOUT_2.name, factoryVersion: LAYOUT_2.version });
    await waitForStoredLayouts(page, expect.arrayContaining([updatedLayout]));
    expect(await getCard(page, LAYOUT_1.name).innerText()).toMatch(/1 module.*Modified/s);
});

test('acceptance 8: a module keeps stem 4 as its source when another layout is recalled', async () => {
    const sender = await startSender({ stemCount: 4, format: 'stereo' });
    const stemLabel = sender.session.sources[4].label;
    const storage = createStoredBoard([{ id: 'radar', type: 'radar', x: 0, y: 0, w: 8, h: 8 }]);
    const page = await openApp({ storage, viewport: VIEWPORT });
    await pressButton(page, 'Set up Radar');
    await getOption(page, 'Input source', stemLabel).click();
    await pressButton(page, 'Save');

    await openTab(page, 'Layouts');
    await pressButton(page, 'Recall Broadcast delivery');
    await pressButton(page, 'Discard changes');

    await page.getByTestId('module-timeline').getByText('Master').waitFor();
    expect(await page.getByTestId('module-radar').innerText()).toContain(stemLabel);
});

test('recall says when it changes the standard, and Undo brings the unsaved board back', async () => {
    const page = await openLayouts();
    await pressButton(page, 'Recall Film stems');
    await pressButton(page, 'Discard changes');
    expect(await page.getByTestId('toast').innerText()).toContain('The standard is now Netflix.');

    await pressButton(page, 'Undo');

    await page.getByTestId('module-vectorscope').waitFor();
    expect(await page.getByRole('banner').innerText()).toContain('EBU R128');
});

test('a layout is saved, duplicated, renamed, deleted and restored', async () => {
    const page = await openLayouts();
    await pressButton(page, 'Save current as…');
    await submitName(page, ' Reel 1 ');
    await runLayoutAction(page, 'Reel 1', 'Duplicate');
    await runLayoutAction(page, 'Reel 1 (2)', 'Rename');
    await submitName(page, 'Reel 2');
    await runLayoutAction(page, 'Reel 1', 'Delete');
    await getCard(page, 'Reel 1').waitFor({ state: 'detached' });
    await pressButton(page, 'Undo');

    await waitForStoredLayouts(page, expect.arrayContaining(['Reel 1', 'Reel 2'].map((name) => expect.objectContaining({ name }))));
});

test('an empty, long or duplicate name is refused beside the field', async () => {
    const page = await openLayouts();
    await pressButton(page, 'Save current as…');
    const cases = [['  ', 'Enter a name.'], ['x'.repeat(41), 'Use at most 40 characters.'], [' OVERVIEW ', 'Another layout has this name.']];
    for (const [name, expected] of cases) {
        await submitName(page, name);
        await retryAssertion(async () => expect(await page.getByRole('dialog').getByRole('alert').innerText()).toBe(expected));
    }
});

test('a failed write is shown, and Try again saves the layout', async () => {
    const page = await openLayouts();
    const setItem = await page.evaluateHandle(() => Storage.prototype.setItem);
    await page.evaluate(() => {
        Storage.prototype.setItem = () => {
            throw new Error('QuotaExceededError');
        };
    });
    await runLayoutAction(page, 'Overview', 'Duplicate');
    await page.getByText('Your latest changes are not saved').waitFor();

    await setItem.evaluate((original) => {
        Storage.prototype.setItem = original;
    });
    await pressButton(page, 'Try again');

    await waitForStoredLayouts(page, expect.arrayContaining([expect.objectContaining({ name: 'Overview (2)' })]));
});
