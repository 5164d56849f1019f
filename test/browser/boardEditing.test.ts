import { openApp, retryAssertion, runDemo } from './support';
import { getOption, measureCell, measureRect, pressButton, pressRow, readStoredRecords } from './support/board';
import { createStoredBoard } from './support/storedBoard';

const TABLET = { width: 1180, height: 820 };
const PHONE = { width: 390, height: 844 };
const FULL_BOARD = [
    { type: 'scope', x: 0, y: 0, w: 10, h: 8 },
    { type: 'rta', x: 10, y: 0, w: 14, h: 8 },
    { type: 'bridge', x: 0, y: 8, w: 24, h: 8 },
];
const TALL_BOARD = [...FULL_BOARD, { type: 'radar', x: 0, y: 16, w: 10, h: 8 }];

async function openEditor(modules, options = {}) {
    const page = await openApp({ storage: createStoredBoard(modules), viewport: TABLET, ...options });
    await pressButton(page, 'Edit board');
    await expectRects(page, Object.fromEntries(modules.map(({ type, x, y, w, h }) => [type, [x, y, w, h]])));
    return page;
}

function expectRects(page, expectedByType) {
    return retryAssertion(async () => {
        for (const [type, expected] of Object.entries(expectedByType)) {
            expect({ [type]: await measureRect(page, type) }).toEqual({ [type]: expected });
        }
    });
}

/** Presses a handle and moves it by whole cells, without releasing it. */
async function startDrag(page, type, handleId, columnDelta, rowDelta) {
    const cell = await measureCell(page);
    const handle = await page.getByTestId(`tile-${type}`).getByTestId(handleId).boundingBox();
    const [x, y] = [handle.x + handle.width / 2, handle.y + handle.height / 2];
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + columnDelta * cell.width, y + rowDelta * cell.height, { steps: 3 });
}

async function dragHandle(page, ...drag) {
    await startDrag(page, ...drag);
    await page.mouse.up();
}

test('a board is built from nothing by adding, dragging and resizing, and is there after a restart', async () => {
    const page = await openApp({ storage: createStoredBoard([]), viewport: TABLET });
    await pressButton(page, 'Add a module');
    await pressRow(page, 'RTA');
    await page.getByTestId('move-handle').hover();
    const [, , rtaWidth, rtaHeight] = await measureRect(page, 'rta');
    await dragHandle(page, 'rta', 'resize-handle-bottomRight', 12 - rtaWidth, 8 - rtaHeight);
    await expectRects(page, { rta: [0, 0, 12, 8] });
    await dragHandle(page, 'rta', 'move-handle', 12, 8);
    await expectRects(page, { rta: [12, 8, 12, 8] });

    await pressButton(page, 'Add module');
    await pressRow(page, 'Scope');
    const [, , scopeWidth, scopeHeight] = await measureRect(page, 'scope');
    await dragHandle(page, 'scope', 'resize-handle-bottomRight', 14 - scopeWidth, 15 - scopeHeight);

    await retryAssertion(async () => expect(await readStoredRecords(page, 'board')).toMatchObject([{ modules: [{ w: 10 }, { w: 14 }] }]));
    await page.reload();
    await expectRects(page, { scope: [0, 0, 14, 15], rta: [14, 8, 10, 8] });
});

test('during a drag the landing rectangle is outlined and the neighbour has already given way', async () => {
    const page = await openEditor(FULL_BOARD);
    const rtaBox = await page.getByTestId('tile-rta').boundingBox();
    await startDrag(page, 'scope', 'move-handle', 12, 0);
    await expectRects(page, { rta: [0, 0, 10, 8] });
    expect(await page.getByTestId('landing-preview').boundingBox()).toEqual(rtaBox);
});

test('Undo reverts a removal and then a resize', async () => {
    const page = await openEditor(FULL_BOARD);
    await startDrag(page, 'rta', 'resize-handle-topLeft', -4, 5);
    await expectRects(page, { rta: [6, 5, 18, 3] });
    await page.mouse.up();
    await pressButton(page, 'Remove Meter bridge');
    await pressButton(page, 'Undo');
    await expectRects(page, { rta: [6, 5, 18, 3], bridge: [0, 8, 24, 8] });
    await pressButton(page, 'Undo');
    await expectRects(page, { scope: [0, 0, 10, 8], rta: [10, 0, 14, 8] });
});

test('holding a module at the bottom edge scrolls a tall board', async () => {
    const page = await openEditor(TALL_BOARD);
    await startDrag(page, 'rta', 'move-handle', 0, 11.8);
    await retryAssertion(async () => expect(await page.getByTestId('board').evaluate((node) => node.scrollTop)).toBeGreaterThan(100));
});

test('a module that is added to a full board goes below it, and is scrolled into view', async () => {
    const page = await openEditor(FULL_BOARD);
    await pressButton(page, 'Add module');
    await pressRow(page, 'Radar');
    await retryAssertion(async () => {
        const { y, height } = await page.getByTestId('tile-radar').boundingBox();
        expect((await measureRect(page, 'radar'))[1]).toBe(16);
        expect(y + height).toBeLessThan(TABLET.height);
    });
});

test('the Arrange sheet moves and resizes a module without dragging', async () => {
    const page = await openEditor(FULL_BOARD);
    await pressButton(page, 'Arrange');
    await getOption(page, 'Module', 'RTA').click();
    await pressButton(page, 'Move left');
    await pressButton(page, 'Make wider');
    await expectRects(page, { scope: [0, 0, 9, 8], rta: [9, 0, 15, 8] });
});

test('a phone edits the saved grid, and reflows it without changing it', async () => {
    const page = await openEditor(FULL_BOARD, { viewport: PHONE });
    await dragHandle(page, 'scope', 'move-handle', 12, 0);
    await pressButton(page, 'Done');
    await retryAssertion(async () => expect((await measureRect(page, 'rta'))[2]).toBe(24));
    await page.setViewportSize(TABLET);
    await expectRects(page, { rta: [0, 0, 10, 8], scope: [10, 0, 14, 8], bridge: [0, 8, 24, 8] });
});

test('the empty board says what to do, and its button opens Layouts', async () => {
    const page = await openApp({ storage: createStoredBoard([]), viewport: PHONE });
    await page.getByText('Add a module or recall a layout').waitFor();
    await pressButton(page, 'Open Layouts');
    expect(await page.getByRole('tab', { selected: true }).innerText()).toBe('Layouts');
});

test('a tap on a locked board opens no settings, and says why', async () => {
    const page = await openApp({ storage: createStoredBoard(FULL_BOARD), viewport: TABLET, hasTouch: true });
    await pressButton(page, 'Lock board');
    await page.getByTestId('tile-scope').tap();
    await page.getByText('The board is locked').waitFor();
    expect(await page.getByText('Module Settings').count()).toBe(0);
});

test('buttons and drags inside a module do not open its settings', async () => {
    const modules = [{ type: 'spatial', x: 0, y: 0, w: 8, h: 8 }, { type: 'loudness', x: 8, y: 0, w: 8, h: 8 }];
    const page = await openApp({ storage: createStoredBoard(modules), viewport: TABLET });
    await runDemo(page);
    await page.getByTestId('tile-spatial').dragTo(page.getByTestId('tile-spatial'), { targetPosition: { x: 60, y: 120 }, steps: 6 });
    await page.getByRole('button', { name: 'Pause' }).click();
    await page.getByText('Paused').waitFor();
    expect(await page.getByText('Module Settings').count()).toBe(0);
});

test('a module of an unknown type keeps its cells, and says what it needs', async () => {
    const page = await openApp({ storage: createStoredBoard([{ type: 'hologram', x: 6, y: 0, w: 8, h: 8 }]), viewport: TABLET });
    await page.getByText('This module needs a newer version of Cupola').waitFor();
    await expectRects(page, { hologram: [6, 0, 8, 8] });
});
