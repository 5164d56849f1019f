import type { Locator } from 'playwright-core';
import type { ModuleType } from '@/screens/Board/modules/registry';
import type { ModuleSettings } from '@/store/board/types';
import { createTone } from '../support/signals';
import { openApp, retryAssertion, startSender } from './support';
import { createStoredBoard } from './support/storedBoard';

/** The sender plays 1 kHz at -20 dBFS on the left of a stereo master. */
async function openModule(type: ModuleType, settings: Partial<ModuleSettings> = {}) {
    const sender = await startSender({ format: 'stereo', signals: { master: { L: createTone(1000, -20) } } });
    const storage = createStoredBoard([{ type, x: 0, y: 0, w: 16, h: 16, settings }]);
    const page = await openApp({ storage, viewport: { width: 1024, height: 700 } });
    return { sender, module: page.getByTestId(`module-${type}`) };
}

function getBounds(locator: Locator) {
    return locator.evaluate((element) => {
        const { left, top, right, width, height } = element.getBoundingClientRect();
        return { top, right, width, centreX: left + width / 2, centreY: top + height / 2 };
    });
}

test('the RTA draws a tone over its frequency and beside its level, and empties on silence', async () => {
    const { sender, module } = await openModule('rta', { rtaRefDb: -30 });

    await retryAssertion(async () => {
        const bar = await getBounds(module.getByTestId('crossing-bands'));
        expect(Math.abs(bar.centreX - (await getBounds(module.getByText('1k', { exact: true }))).centreX)).toBeLessThan(2);
        expect(Math.abs(bar.top - (await getBounds(module.getByText('−20', { exact: true }))).centreY)).toBeLessThan(2);
    });

    sender.setMuted('master', true);
    await retryAssertion(async () => expect((await getBounds(module.getByTestId('crossing-bands'))).right).toBeLessThan(0));
});

test('the spectrogram draws a tone beside its frequency, and scrolls it to the left', async () => {
    const { module } = await openModule('spectrogram', { scaleMinDb: -80, scaleMaxDb: 0 });

    await retryAssertion(async () => {
        const line = await getBounds(module.getByTestId('tile-1-step-11'));
        expect(Math.abs(line.centreY - (await getBounds(module.getByText('1k', { exact: true }))).centreY)).toBeLessThan(2);
        expect(line.right).toBeLessThan((await getBounds(module.getByText('−1 s', { exact: true }))).centreX);
    });
});

test('the vectorscope shows a left-only tone, and empties on silence', async () => {
    const { sender, module } = await openModule('vectorscope');

    await retryAssertion(async () => {
        expect(await module.getByLabel('Balance between left and right').inputValue()).toBe('L +∞ dB');
        expect((await getBounds(module.getByTestId('trace-0'))).width).toBeGreaterThan(200);
    });

    sender.setMuted('master', true);
    await retryAssertion(async () => expect((await getBounds(module.getByTestId('trace-0'))).right).toBeLessThan(0));
});

test('the vectorscope says when the format lacks its pair', async () => {
    const { module } = await openModule('vectorscope', { vectorscopePair: 'topRear' });

    await retryAssertion(async () => expect(await module.textContent()).toContain('No top rear pair in stereo'));
});
