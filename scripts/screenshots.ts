import path from 'node:path';
import type { Page } from 'playwright-core';
import { openTab, recallLayout } from '../test/browser/support/actions';
import { BrowserFixture } from '../test/browser/support/BrowserFixture';
import buildPage from '../test/browser/support/buildPage';

const OUTPUT_DIRECTORY = path.join(__dirname, '../docs/images');
/** Far enough into the programme for the radar and the timeline to have a history. */
const HISTORY_MS = 61000;
const SETTLE_MS = 5000;

async function saveScreenshot(page: Page, name: string): Promise<void> {
    await page.waitForTimeout(SETTLE_MS);
    await page.getByTestId('toast').waitFor({ state: 'detached' });
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}

/** Writes the documentation's pictures, from the running app. */
async function saveScreenshots(fixture: BrowserFixture): Promise<void> {
    await buildPage();
    await fixture.startProgrammeSender();
    const page = await fixture.openApp();

    await page.waitForTimeout(HISTORY_MS);
    await saveScreenshot(page, 'board');
    await recallLayout(page, 'All modules');
    await saveScreenshot(page, 'all-modules');
    await recallLayout(page, 'Broadcast delivery');
    await saveScreenshot(page, 'delivery');
    await openTab(page, 'Sources');
    await saveScreenshot(page, 'sources');
}

const browserFixture = new BrowserFixture();
saveScreenshots(browserFixture).finally(() => browserFixture.close());
