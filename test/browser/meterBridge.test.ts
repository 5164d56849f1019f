import { createTone } from '../support/signals';
import { openTab, retryAssertion, startSender } from './support';
import { BRIDGE, expectStripLoudness, openBoard } from './support/bridge';

const STREAM_FRAME_MS = 10;

async function typeNudge(page, label, text) {
    await openTab(page, 'Sources');
    const input = page.getByLabel(`Delay nudge of ${label}`);
    await input.fill(text);
    await input.press('Enter');
    return input;
}

test.each(['L', 'Ltf'])('acceptance 6: a 1 kHz tone at -23 dBFS on %s alone reads -26.0 LUFS momentary', async (speaker) => {
    await startSender({ signals: { master: { [speaker]: createTone(1000, -23) } } });
    const page = await openBoard([{ type: 'loudness', x: 0, y: 0, w: 10, h: 10 }]);
    await retryAssertion(async () => expect(await page.getByTestId('readout-m').inputValue()).toBe('−26.0'));
});

test('acceptance 9: a muted stem keeps its meter, which reads minus infinity', async () => {
    const tone = { M: createTone(1000, -20) };
    const signals = { 'master': tone, 'stem-1': tone, 'stem-2': tone };
    const sender = await startSender({ format: 'mono', stemCount: 2, signals, speed: 3 });
    const page = await openBoard();
    await expectStripLoudness(page, ['−23.0', '−23.0', '−23.0']);
    sender.setMuted('stem-2', true);
    await expectStripLoudness(page, ['−23.0', '−23.0', '−∞']);
});

describe('a nudge', () => {
    /**
     * Plays a click, then one stream frame at a time, and returns the stream time at which each strip first draws its bar.
     * Stepping the sender keeps the result independent of the machine's load. The timecode counts the stream frames.
     */
    async function measureBarOnsetsMs(page, sender) {
        const onsetsMs = [];
        sender.playClick();
        for (let frameCount = 1; frameCount <= 8; frameCount++) {
            await sender.advance(STREAM_FRAME_MS / 1000);
            await retryAssertion(async () => expect(Number((await page.getByTestId('timecode').inputValue()).slice(-2))).toBe(frameCount));
            await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
            for (const index of [0, 1]) {
                if ((await page.getByTestId(`peak-${index}`).getAttribute('d')).includes('z')) {
                    onsetsMs[index] ??= frameCount * STREAM_FRAME_MS;
                }
            }
        }
        return onsetsMs;
    }

    test.each([
        ['acceptance 10: +40 ms draws a click on the stem 40 ms after the master', '+40', 40],
        ['of -40 ms delays the master instead', '−40 ms', -40],
    ])('%s', async (_name, text, expectedDelayMs) => {
        const frameRate = { numerator: 1000 / STREAM_FRAME_MS, denominator: 1, dropFrame: false };
        const sender = await startSender({ format: 'mono', stemCount: 1, signals: {}, speed: 0, frameRate });
        const page = await openBoard();
        await typeNudge(page, 'Dialogue', text);
        await openTab(page, 'Board');
        const [masterOnsetMs, stemOnsetMs] = await measureBarOnsetsMs(page, sender);
        expect(stemOnsetMs - masterOnsetMs).toBe(expectedDelayMs);
    });

    test('follows its stem\'s label across a restart and a new stem id', async () => {
        const createSources = (id) => [{ format: 'mono' }, { format: 'mono', id, label: 'Music' }];
        const sender = await startSender({ sources: createSources('first-id') });
        const page = await openBoard();
        const input = await typeNudge(page, 'Music', '25');
        await page.waitForFunction(() => Object.values(localStorage).some((value) => value.includes('delayMs')));

        sender.changeSession({ sources: createSources('second-id') });
        await page.reload();
        await openTab(page, 'Sources');
        expect(await input.inputValue()).toBe('+25');
    });

    test('outside the range gets an error beside its field', async () => {
        await startSender({ format: 'mono', stemCount: 1 });
        const page = await openBoard();
        await typeNudge(page, 'Dialogue', '501');
        expect(await page.getByTestId('stem-row').getByRole('alert').innerText()).toBe('Enter a whole number from −500 to +500.');
    });
});

test('an over that happens behind another tab stays lit until it is tapped', async () => {
    const sender = await startSender({ format: 'stereo', signals: { master: { R: createTone(1000, 1) } }, speed: 0 });
    const page = await openBoard([BRIDGE]);
    await page.getByTestId('strip').waitFor();
    await openTab(page, 'Sources');
    await sender.advance(0.1);
    await retryAssertion(async () => expect(await page.getByTestId('timecode').inputValue()).toMatch(/:02$/));
    await openTab(page, 'Board');

    const lamp = page.getByRole('button', { name: 'Over on Master: R.' });
    await lamp.click();
    await retryAssertion(async () => expect(await lamp.count()).toBe(0));
});
