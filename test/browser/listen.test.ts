import type { Page } from 'playwright-core';
import { amplitudeToDb } from '@/dsp/decibels';
import type { AppSettings } from '@/store/settings';
import { createTone } from '../support/signals';
import { openApp, retryAssertion, runDemo, startSender } from './support';
import { createStoredBoard } from './support/storedBoard';

declare global {
    interface Window {
        /** What the left and the right speaker of the latest AudioContext are playing. */
        outputAnalysers?: AnalyserNode[];
    }
}

/** Runs in the page. Whatever is connected to the speakers is also connected to `outputAnalysers`. */
function captureAudioOutput() {
    const connect: (this: AudioNode, target: AudioNode, output?: number) => AudioNode = AudioNode.prototype.connect;
    let splitter: ChannelSplitterNode | undefined;
    Object.assign(AudioNode.prototype, {
        connect(this: AudioNode, target: AudioNode) {
            if (splitter?.context !== this.context) {
                splitter = new ChannelSplitterNode(this.context);
                window.outputAnalysers = [0, 1].map(() => new AnalyserNode(this.context));
                window.outputAnalysers.forEach((analyser, channel) => connect.call(splitter!, analyser, channel));
            }
            if (target === this.context.destination) {
                connect.call(this, splitter);
            }
            return connect.call(this, target);
        },
    });
}

function openListeningApp(settings: Partial<AppSettings> = {}) {
    return openApp({
        storage: createStoredBoard([], settings),
        viewport: { width: 1000, height: 700 },
        preparePage: (page) => page.addInitScript(captureAudioOutput),
    });
}

/** The latest 2048 samples of each speaker. */
function readOutput(page: Page) {
    return page.evaluate(() => window.outputAnalysers!.map((analyser) => {
        const samples = new Float32Array(analyser.fftSize);
        analyser.getFloatTimeDomainData(samples);
        return Array.from(samples);
    }));
}

async function readPeaksDb(page: Page) {
    return (await readOutput(page)).map((samples) => Math.round(amplitudeToDb(Math.max(...samples))));
}

function expectPeaksDb(page: Page, expected: number[]) {
    return retryAssertion(async () => expect(await readPeaksDb(page)).toEqual(expected));
}

function waitUntilOutputCloses(page: Page) {
    return page.waitForFunction(() => window.outputAnalysers![0].context.state === 'closed');
}

/** Dialogue is a tone on the left at -12 dBFS, Music one on the right at -24 dBFS, and the master is their sum. */
async function listenToSender() {
    const dialogue = { L: createTone(1000, -12) };
    const music = { R: createTone(440, -24) };
    const signals = { 'master': { ...dialogue, ...music }, 'stem-1': dialogue, 'stem-2': music };
    const sender = await startSender({ format: 'stereo', stemCount: 2, signals });
    const page = await openListeningApp();
    const listenSwitch = page.getByRole('switch', { name: 'Listen' });
    await listenSwitch.click();
    await expectPeaksDb(page, [-12, -24]);
    return { sender, page, listenSwitch };
}

test('a sender\'s tone reaches the speakers unbroken, until Listen is switched off', async () => {
    const { page, listenSwitch } = await listenToSender();

    await retryAssertion(async () => {
        const [left] = await readOutput(page);
        const coefficient = 2 * Math.cos(2 * Math.PI * 1000 / 48000);
        const residue = left.slice(2).map((sample, index) => Math.abs(sample - coefficient * left[index + 1] + left[index]));
        expect(amplitudeToDb(Math.max(...residue) / Math.max(...left))).toBeLessThan(-60);
    });

    await listenSwitch.click();
    await waitUntilOutputCloses(page);
});

test('the sheet narrows Listen to one stem and sets its gain', async () => {
    const { page } = await listenToSender();
    await page.getByRole('button', { name: 'Listen settings' }).click();

    await page.getByRole('radio', { name: 'Music' }).click();
    await expectPeaksDb(page, [-Infinity, -24]);

    await page.getByRole('slider', { name: 'Gain' }).click({ position: { x: 2, y: 22 } });
    await expectPeaksDb(page, [-Infinity, -64]);
});

test('the speakers fall silent while the stream stalls, and play again when it resumes', async () => {
    const { sender, page } = await listenToSender();

    sender.setStalled(true);
    await expectPeaksDb(page, [-Infinity, -Infinity]);

    sender.setStalled(false);
    await expectPeaksDb(page, [-12, -24]);
});

test('an interruption switches Listen off, and says why', async () => {
    const { page, listenSwitch } = await listenToSender();

    await page.evaluate(() => (window.outputAnalysers![0].context as AudioContext).suspend());

    await page.getByTestId('toast').getByText('the audio output was interrupted').waitFor();
    expect(await listenSwitch.isChecked()).toBe(false);
    await waitUntilOutputCloses(page);
});

test('the demo is audible when the app was left with Listen on', async () => {
    const page = await openListeningApp({ listenOn: true });

    await runDemo(page);

    await retryAssertion(async () => expect(Math.min(...await readPeaksDb(page))).toBeGreaterThan(-40));
});
