import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import { createTone } from '../support/signals';
import { openApp, openTab, retryAssertion, runDemo, startSender } from './support';
import type { AppOptions } from './support/BrowserFixture';
import { createStoredBoard, type StoredBoardModule } from './support/storedBoard';

const PANEL: StoredBoardModule = { type: 'loudness', x: 0, y: 0, w: 16, h: 8 };
const RADAR: StoredBoardModule = { type: 'radar', x: 16, y: 0, w: 8, h: 8 };
const TIMELINE: StoredBoardModule = { type: 'timeline', x: 0, y: 8, w: 24, h: 8 };

/** Opens `modules` on a stereo sender whose timecode starts at one hour, and which plays only when told to. */
async function openBoard(modules: StoredBoardModule[], options: AppOptions = {}) {
    const sender = await startSender({ format: 'stereo', speed: 0, startOffset: 3600 * 48000 });
    const page = await openApp({ storage: createStoredBoard(modules), viewport: { width: 1024, height: 768 }, ...options });
    await page.getByTestId('target-guide').first().waitFor();

    /** Plays from the sender's position to `endSeconds`, and waits until the page has measured it. */
    const playTone = async (levelDbfs: number, endSeconds: number) => {
        const tone = createTone(1000, levelDbfs);
        sender.setSignals({ master: { L: tone, R: tone } });
        await sender.advance(endSeconds - sender.position / 48000);
        await expectValue(page, 'timecode', `01:00:${String(endSeconds).padStart(2, '0')}:00`);
    };
    return { page, playTone };
}

function expectValue(page: Page, testId: string, expected: string) {
    return retryAssertion(async () => expect(await page.getByTestId(testId).inputValue()).toBe(expected));
}

function expectText(page: Page, testId: string, expected: string | RegExp) {
    return retryAssertion(async () => expect(await page.getByTestId(testId).textContent()).toMatch(expected));
}

function pressButton(page: Page, name: string) {
    return page.getByRole('button', { name }).click();
}

async function readTargetGuides(page: Page) {
    const getGuideBox = async (type: string) => (await page.getByTestId(`module-${type}`).getByTestId('target-guide').boundingBox())!;
    return {
        values: await page.getByTestId('target-value').allTextContents(),
        panelX: (await getGuideBox('loudness')).x,
        timelineY: (await getGuideBox('timeline')).y,
        radarDiameter: (await getGuideBox('radar')).width,
        ceilingY: Number(await page.getByTestId('ceiling-guide').getAttribute('y1')),
    };
}

test('acceptance 5: a −24 standard moves the target guide on the panel, timeline and radar together', async () => {
    const { page } = await openBoard([PANEL, RADAR, TIMELINE]);
    const before = await readTargetGuides(page);

    await openTab(page, 'Standards');
    await page.getByRole('radio', { name: 'ATSC A/85' }).click();
    await openTab(page, 'Board');
    await page.getByTestId('target-guide').first().waitFor();
    const after = await readTargetGuides(page);

    expect(before.values).toEqual(['−23', '−23', '−23']);
    expect(after.values).toEqual(['−24', '−24', '−24']);
    expect(after.panelX).toBeLessThan(before.panelX);
    expect(after.timelineY).toBeGreaterThan(before.timelineY);
    expect(after.radarDiameter).toBeLessThan(before.radarDiameter);
    expect(after.ceilingY).toBeGreaterThan(before.ceilingY);
});

test('Pause keeps audio out of the programme', async () => {
    const { page, playTone } = await openBoard([PANEL]);
    await playTone(-23, 2);
    await pressButton(page, 'Pause measurement');
    await expectText(page, 'loudness-notes', 'Paused');
    await playTone(-10, 4);
    await pressButton(page, 'Continue measurement');
    await expectValue(page, 'readout-i', '−23.0');

    await playTone(-10, 6);
    await expectValue(page, 'readout-maxM', '−10.0');
});

test('Reset empties the figures, and Undo brings them back', async () => {
    const { page, playTone } = await openBoard([PANEL]);
    await playTone(-23, 2);
    await pressButton(page, 'Reset measurement');
    await expectValue(page, 'readout-i', '−∞');
    await pressButton(page, 'Undo');
    await expectValue(page, 'readout-i', '−23.0');
});

test('in and out points leave out what is before and after them', async () => {
    const { page, playTone } = await openBoard([PANEL, TIMELINE]);
    await playTone(-18, 2);
    await pressButton(page, 'Set in');
    await playTone(-23, 5);
    await pressButton(page, 'Set out');
    await playTone(-18, 7);
    await expectValue(page, 'readout-i', '−23.0');
    await expectText(page, 'verdict', 'Pass');

    await pressButton(page, 'Clear in and out');
    await expectText(page, 'verdict', 'Fail');
});

test('Pause and the in point of the demo do not reach a live session', async () => {
    const page = await openApp({ storage: createStoredBoard([PANEL, TIMELINE]), viewport: { width: 1024, height: 768 } });
    await runDemo(page);
    await pressButton(page, 'Set in');
    await pressButton(page, 'Pause measurement');
    await expectText(page, 'loudness-notes', /Paused.*In\/out/);

    await startSender({ format: 'stereo' });
    await page.getByTestId('demo-badge').waitFor({ state: 'detached' });
    await expectText(page, 'loudness-notes', /^LRA unsettled$/);
});

test('tapping an over takes the timeline to it', async () => {
    const { page, playTone } = await openBoard([PANEL, TIMELINE]);
    await playTone(-23, 2);
    await playTone(-0.5, 3);
    await playTone(-23, 6);
    await page.getByTestId('verdict').click();
    await page.getByRole('button', { name: /^Show 01:00:02:\d\d on the timeline: L, −0.5 dBTP$/ }).click();

    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await expectText(page, 'timeline-cursor', '01:00:02:');
    await expectText(page, 'timeline-span', '10 s');
});

test('dragging the timeline brings an earlier time under the cursor', async () => {
    const { page } = await openBoard([TIMELINE]);
    const { x, y, width } = (await page.getByRole('img', { name: 'Loudness history' }).boundingBox())!;
    await page.mouse.move(x + width / 4, y + 50);
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + 50, { steps: 20 });
    await page.mouse.up();

    // The centre of the one-minute page was at 30 s. The drag's first points only activate it.
    await expectText(page, 'timeline-cursor', /^01:00:1[56]:00$/);
    expect(await page.getByRole('dialog').count()).toBe(0);
});

test('pinching the timeline zooms in as far as 10 s', async () => {
    const { page } = await openBoard([TIMELINE], { hasTouch: true });
    const { x, y, width } = (await page.getByRole('img', { name: 'Loudness history' }).boundingBox())!;
    const devTools = await page.context().newCDPSession(page);
    for (const [index, distance] of [10, 20, 30, 40, 80, 160, 320, 400].entries()) {
        const touchPoints = [-distance, distance].map((offset) => ({ x: x + width / 2 + offset, y: y + 50 }));
        await devTools.send('Input.dispatchTouchEvent', { type: index === 0 ? 'touchStart' : 'touchMove', touchPoints });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expectText(page, 'timeline-span', /^10 s$/);
});

test('Standards judges the mix against all sixteen', async () => {
    const { page, playTone } = await openBoard([PANEL]);
    await playTone(-23, 2);
    await openTab(page, 'Standards');
    await expectText(page, 'standard-ebu-r128', 'Pass');
    await expectText(page, 'standard-apple-podcasts', /Fail7\.0 LU under target/);
    await expectText(page, 'standard-netflix', 'Choose a dialogue stem');
    await expectText(page, 'standard-spotify', 'Turned up 9.0 dB');
    expect(await page.getByRole('radio').count()).toBe(16);
});

test('the delivery check shares its report', async () => {
    const { page, playTone } = await openBoard([PANEL]);
    await playTone(-20, 2);
    await page.getByTestId('verdict').click();
    const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share report')]);
    expect(await readFile(await download.path(), 'utf8')).toContain('[Fail] Integrated loudness: −20.0 LUFS');
});
