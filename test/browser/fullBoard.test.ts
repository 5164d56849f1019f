import { FORMAT_SPEAKERS } from '@/stream/formats';
import { createNoise } from '../support/signals';
import { openApp, recallLayout, retryAssertion, runDemo, startSender } from './support';
import { BRIDGE, openBoard } from './support/bridge';

const MODULE_TYPE_COUNT = 13;
/** These draw a history, which keeps moving through silence. */
const HISTORY_MODULES = ['module-loudness', 'module-radar', 'module-spectrogram', 'module-timeline'];

/** Returns each module's path data and transforms, keyed by its test id. */
async function readDrawings(page) {
    return Object.fromEntries(await page.getByTestId(/^module-/).evaluateAll((modules) => modules.map((module) => [
        module.dataset.testid,
        [...module.querySelectorAll('path, div')].map((element) => element.getAttribute('d') ?? element.style.transform).join(),
    ])));
}

async function listChangedModules(page, before) {
    const after = await readDrawings(page);
    return Object.keys(after).filter((id) => after[id] !== before[id]);
}

test('acceptance 1: on a fresh install with no network, RUN DEMO animates every module with 12 channels', async () => {
    const page = await openApp();
    await recallLayout(page, 'All modules');
    await runDemo(page);
    await page.getByTestId('strip').first().waitFor();
    const timecode = await page.getByTestId('timecode').inputValue();

    // The second round shows motion, and not only a first drawing.
    for (let round = 0; round < 2; round++) {
        const before = await readDrawings(page);
        await retryAssertion(async () => expect(await listChangedModules(page, before)).toHaveLength(MODULE_TYPE_COUNT));
    }
    expect((await page.getByTestId('module-bridge').getByTestId('peak-0').getAttribute('d')).match(/z/g)).toHaveLength(12);
    expect(await page.getByTestId('timecode').inputValue() > timecode).toBe(true);
});

test('live marks settle on silence', async () => {
    const master = Object.fromEntries(FORMAT_SPEAKERS['7.1.4'].map((speaker, index) => [speaker, createNoise(index, -20)]));
    const sender = await startSender({ signals: { master }, speed: 3 });
    const page = await openApp({ viewport: { width: 1024, height: 768 } });
    await recallLayout(page, 'All modules');
    await retryAssertion(async () => expect(await page.getByTestId('readout-m').inputValue()).toMatch(/^−\d/));

    sender.setMuted('master', true);
    await retryAssertion(async () => expect(await page.getByTestId('readout-s').inputValue()).toBe('−∞'));
    await retryAssertion(async () => {
        const before = await readDrawings(page);
        await page.waitForTimeout(500);
        expect(HISTORY_MODULES).toEqual(expect.arrayContaining(await listChangedModules(page, before)));
    });
});

test('a module is not drawn until it is scrolled into view', async () => {
    await startSender({ format: 'stereo' });
    const page = await openBoard([BRIDGE, { type: 'loudness', x: 0, y: 30, w: 10, h: 10 }]);
    const readout = page.getByTestId('readout-m');
    await retryAssertion(async () => expect(await page.getByTestId('strip-short-term').inputValue()).toMatch(/^−\d/));
    expect(await readout.inputValue()).toBe('');

    await readout.scrollIntoViewIfNeeded();
    await retryAssertion(async () => expect(await readout.inputValue()).toMatch(/^−\d/));
});

test('a module that throws says so, and the others keep metering', async () => {
    await startSender({ format: 'stereo' });
    const page = await openBoard([BRIDGE, { type: 'loudness', x: 0, y: 6, w: 10, h: 10 }]);
    await page.getByTestId('strip').waitFor();

    // Only the bridge's analysis copies an Int16Array. React logs the error that the boundary catches.
    await page.evaluate('Int16Array.prototype.slice = () => { throw new Error("injected"); }; console.error = () => {}; 0');

    await page.getByTestId('module-bridge').getByText('This module stopped working').waitFor();
    await retryAssertion(async () => expect(await page.getByTestId('readout-maxS').inputValue()).toMatch(/^−\d/));
});
