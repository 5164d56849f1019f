import type { Page } from 'playwright-core';
import { getCellSize, MODULE_GAP } from '@/screens/Board/arrangement/frames';
import { PRIMARY_PREFIX } from '@/store/persistence/keyValueStorage';

export async function pressButton(page: Page, name: string) {
    await page.getByRole('button', { name, exact: true }).click();
}

/** Presses the row of a sheet that has `title`, whatever description follows it. */
export async function pressRow(page: Page, title: string) {
    await page.getByRole('dialog').getByRole('button').getByText(title, { exact: true }).click();
}

export function getOption(page: Page, groupName: string, name: string) {
    return page.getByRole('radiogroup', { name: groupName, exact: true }).getByRole('radio', { name, exact: true });
}

export async function measureCell(page: Page) {
    return getCellSize((await page.getByTestId('board').boundingBox())!);
}

/** Returns where the module of `type` is drawn, as [x, y, w, h] in cells. */
export async function measureRect(page: Page, type: string) {
    const cell = await measureCell(page);
    const origin = (await page.getByTestId('board').locator('> *').boundingBox())!;
    const { x, y, width, height } = (await page.getByTestId(`tile-${type}`).boundingBox())!;
    return [
        (x - origin.x - MODULE_GAP) / cell.width,
        (y - origin.y - MODULE_GAP) / cell.height,
        (width + MODULE_GAP) / cell.width,
        (height + MODULE_GAP) / cell.height,
    ].map((cells) => Math.abs(Math.round(cells * 10) / 10));
}

/** Returns the data of each stored record whose name starts with `namePrefix`. */
export function readStoredRecords(page: Page, namePrefix: string) {
    return page.evaluate((keyPrefix) => (
        Object.entries(localStorage).filter(([key]) => key.startsWith(keyPrefix)).map(([, text]) => JSON.parse(text).data)
    ), PRIMARY_PREFIX + namePrefix);
}
