import type { Page } from 'playwright-core';
import { createTone } from '../support/signals';
import { openApp, retryAssertion, startSender } from './support';
import { createStoredBoard, type StoredBoardModule } from './support/storedBoard';

const VIEWPORT = { width: 1024, height: 700 };

async function openBoard(modules: StoredBoardModule[]) {
    await startSender({ format: 'stereo', signals: { master: { L: createTone(1000, -12) } } });
    return openApp({ storage: createStoredBoard(modules), viewport: VIEWPORT });
}

async function expectVectorSide(page: Page, expectedSide: 'left' | 'right') {
    await retryAssertion(async () => {
        const [, listenerX, tipX] = /^M(\S+) [^L]+L(\S+) /.exec(await page.getByTestId('vector').getAttribute('d') ?? '')!;
        expect(Number(tipX) < Number(listenerX) ? 'left' : 'right').toBe(expectedSide);
    });
}

test('dragging turns the room without opening its settings, until the view is reset', async () => {
    const page = await openBoard([{ type: 'spatial', x: 0, y: 0, w: 14, h: 8 }]);
    await expectVectorSide(page, 'left');

    const { x, y, height } = (await page.getByRole('slider', { name: 'Turn the room' }).boundingBox())!;
    await page.mouse.move(x + 40, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + 420, y + height / 2, { steps: 12 });
    await page.mouse.up();
    await expectVectorSide(page, 'right');
    expect(await page.getByRole('dialog').count()).toBe(0);

    await page.getByRole('button', { name: 'Reset the view' }).click();
    await expectVectorSide(page, 'left');
});

test('each part of the surround analyser has its own transparency, and can be hidden', async () => {
    const page = await openBoard([
        { type: 'surround', x: 0, y: 0, w: 6, h: 6, settings: { partAlpha: { lines: 'hidden', glyphs: 0.5, phase: 0.25 } } },
        { type: 'surround', x: 6, y: 0, w: 6, h: 6, settings: { partAlpha: { lines: 0.75, glyphs: 'hidden', phase: 'hidden' } } },
    ]);

    await retryAssertion(async () => {
        const opacities = await page.getByTestId('module-surround').evaluateAll((modules) => modules.map((module) => (
            ['lines', 'glyphs', 'phase'].map((part) => module.querySelector(`[data-testid=${part}]`)?.getAttribute('opacity') ?? 'hidden')
        )));
        expect(opacities).toEqual([['hidden', '0.5', '0.25'], ['0.75', 'hidden', 'hidden']]);
    });
});

test('the ceiling says so when the format has no height speakers', async () => {
    const page = await openBoard([{ type: 'ceiling', x: 0, y: 0, w: 8, h: 6 }]);

    await retryAssertion(async () => {
        expect(await page.getByTestId('module-ceiling').innerText()).toContain('This source is stereo, which has no height speakers.');
    });
});
