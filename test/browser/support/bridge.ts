import type { Page } from 'playwright-core';
import { openApp, retryAssertion } from '.';
import type { AppOptions } from './BrowserFixture';
import { createStoredBoard, type StoredBoardModule } from './storedBoard';

export const BRIDGE: StoredBoardModule = { type: 'bridge', x: 0, y: 0, w: 24, h: 6 };

/** Opens the app on a small board, which is cheap to draw. */
export function openBoard(modules = [BRIDGE], options: AppOptions = {}) {
    return openApp({ storage: createStoredBoard(modules), viewport: { width: 1024, height: 768 }, ...options });
}

export async function expectStripLoudness(page: Page, expected: unknown) {
    const readouts = page.getByTestId('strip-short-term');
    await retryAssertion(async () => {
        expect(await readouts.evaluateAll((inputs: HTMLInputElement[]) => inputs.map(({ value }) => value))).toEqual(expected);
    });
}
