import { openApp, retryAssertion, startSender } from './support';
import { createStoredBoard } from './support/storedBoard';

async function openOverflowingBridge() {
    await startSender({ stemCount: 6, speed: 0 });
    const page = await openApp({ storage: createStoredBoard([{ type: 'bridge', x: 0, y: 0, w: 6, h: 4 }]) });
    await page.getByTestId('strip').nth(6).waitFor({ state: 'attached' });
    return page;
}

async function getRightEdge(locator) {
    const { x, width } = await locator.boundingBox();
    return x + width;
}

test('a bridge that is wider than its module scrolls to its last strip', async () => {
    const page = await openOverflowingBridge();
    const lastStrip = page.getByTestId('strip').last();
    const moduleRightEdge = await getRightEdge(page.getByTestId('module-bridge'));
    expect(await getRightEdge(lastStrip)).toBeGreaterThan(moduleRightEdge);

    await page.getByTestId('module-bridge').hover();
    await page.mouse.wheel(2000, 0);

    await retryAssertion(async () => expect(await getRightEdge(lastStrip)).toBeLessThanOrEqual(moduleRightEdge));
});

test('a tap on a strip of a scrolling bridge opens the module settings', async () => {
    const page = await openOverflowingBridge();

    await page.getByTestId('strip').first().click();

    expect(await page.getByRole('dialog').innerText()).toContain('Meter bridge');
});
