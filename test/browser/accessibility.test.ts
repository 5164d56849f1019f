import { source as axeSource } from 'axe-core';
import { openApp, openTab, recallLayout, startSender } from './support';
import { getOption, pressButton } from './support/board';

async function listViolations(page) {
    await page.evaluate(() => Promise.all(document.getAnimations().map(({ finished }) => finished)));
    const { violations } = await page.evaluate(() => window.axe.run(document.querySelector('[role=dialog]') ?? document, {
        runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
        resultTypes: ['violations'],
    }));
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

const SHEET_OPENERS = {
    'Settings': (page) => pressButton(page, 'Settings'),
    'Listen': (page) => pressButton(page, 'Listen settings'),
    'Module Settings': (page) => pressButton(page, 'Set up Meter bridge'),
    'Delivery check': (page) => page.getByTestId('verdict').click(),
};

test.each(['Dark', 'Light'])('every screen and sheet passes the WCAG AA scan in the %s theme', async (theme) => {
    // A sender with no audio flowing leaves the processor to the scan.
    const sender = await startSender({ stemCount: 2, speed: 0 });
    const page = await openApp({ preparePage: (newPage) => newPage.addInitScript(axeSource) });
    await pressButton(page, 'Settings');
    await getOption(page, 'Theme', theme).click();
    await pressButton(page, 'Close');
    await page.getByTestId('strip').first().waitFor();
    await sender.advance(1);

    const violations = {};
    for (const tab of ['Sources', 'Standards', 'Layouts']) {
        await openTab(page, tab);
        violations[tab] = await listViolations(page);
    }
    await recallLayout(page, 'All modules');
    await page.getByTestId('toast').waitFor({ state: 'detached' });
    violations.Board = await listViolations(page);
    for (const [name, openSheet] of Object.entries(SHEET_OPENERS)) {
        await openSheet(page);
        await page.getByRole('dialog').waitFor();
        violations[name] = await listViolations(page);
        await pressButton(page, 'Close');
    }
    await pressButton(page, 'Edit board');
    violations['Edit mode'] = await listViolations(page);
    await pressButton(page, 'Add module');
    await page.getByRole('dialog').waitFor();
    violations.Gallery = await listViolations(page);

    expect(Object.entries(violations).filter(([, found]) => found.length > 0)).toEqual([]);
});
