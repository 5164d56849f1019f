import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from 'playwright-core';

export async function openTab(page: Page, name: 'Board' | 'Sources' | 'Layouts' | 'Standards') {
    await page.getByRole('tab', { name }).click();
}

/** Starts the demo, which opens the board. */
export async function runDemo(page: Page) {
    await openTab(page, 'Sources');
    await page.getByRole('button', { name: 'RUN DEMO' }).click();
    await page.getByTestId('demo-badge').waitFor();
}

/** Recalls a layout, which opens the board. */
export async function recallLayout(page: Page, name: string) {
    await openTab(page, 'Layouts');
    await page.getByRole('button', { name: `Recall ${name}`, exact: true }).click();
}

/** Runs `assertion` until it stops throwing. After `timeoutMs` its last error is thrown. */
export async function retryAssertion(assertion: () => unknown, timeoutMs = 30000) {
    const deadline = Date.now() + timeoutMs;
    for (;;) {
        try {
            await assertion();
            return;
        } catch (error) {
            if (Date.now() > deadline) {
                throw error;
            }
            await sleep(50);
        }
    }
}
