import { createTone } from '../support/signals';
import { openApp, openTab, retryAssertion, runDemo, startSender } from './support';
import { BRIDGE, expectStripLoudness, openBoard } from './support/bridge';

const STEREO_TONE = { L: createTone(1000, -30), R: createTone(1000, -30) };
const STEREO_SENDER = { format: 'stereo', signals: { master: STEREO_TONE }, speed: 2 };
const FULL_MESSAGE = 'This sender already serves four receivers.';

async function waitForConnection(page) {
    await page.getByTestId('connection-status').getByText(/^Connected/).waitFor();
}

async function expectTimecodeToAdvance(page) {
    const timecode = page.getByTestId('timecode');
    const initial = await timecode.inputValue();
    await retryAssertion(async () => expect(await timecode.inputValue() > initial).toBe(true));
}

function getBarColours(page) {
    return page.locator('stop').evaluateAll((stops) => stops.map((stop) => stop.getAttribute('stop-color')));
}

test('with no sender, Sources says so and offers the demo', async () => {
    const page = await openBoard();
    await openTab(page, 'Sources');
    await page.getByText('No senders found on this network').waitFor();
    await page.getByRole('button', { name: 'Try the demo' }).click();
    expect(await page.getByTestId('demo-badge').innerText()).toBe('DEMO');
});

test('acceptance 2: within 3 s of a sender starting, the demo badge clears and modules show live data', async () => {
    const page = await openBoard();
    await runDemo(page);
    await startSender(STEREO_SENDER);
    await page.getByTestId('demo-badge').waitFor({ state: 'detached', timeout: 3000 });
    await expectStripLoudness(page, ['−30.0']);
});

test('a module set to the demo switches to the master at the hand-over', async () => {
    const page = await openBoard([{ ...BRIDGE, settings: { sourceId: 'demo', bridgeSources: 'input' } }]);
    await runDemo(page);
    await startSender(STEREO_SENDER);
    await expectStripLoudness(page, ['−30.0']);
});

test('acceptance 3: a master with six stems lists six stems and shows seven labelled meters', async () => {
    const { session } = await startSender({ stemCount: 6 });
    const page = await openApp();
    const labels = session.sources.map(({ label }) => label);
    await retryAssertion(async () => expect(await page.getByTestId('strip-name').allInnerTexts()).toEqual(labels));
    await openTab(page, 'Sources');
    expect(await page.getByTestId('stem-row').allInnerTexts()).toEqual(labels.slice(1).map((label) => expect.stringContaining(label)));
});

test('acceptance 4: a fifth tablet is refused and the other four are unaffected', async () => {
    await startSender({ ...STEREO_SENDER, speed: 1 });
    const pages = await Promise.all([1, 2, 3, 4].map(() => openBoard([])));
    await Promise.all(pages.map(waitForConnection));

    const fifthPage = await openBoard([]);
    await fifthPage.getByText(FULL_MESSAGE).waitFor();

    for (const page of pages) {
        await expectTimecodeToAdvance(page);
        expect(await page.getByTestId('connection-banner').count()).toBe(0);
    }
});

test('acceptance 11: with local-network permission denied, Sources explains it and the demo still runs', async () => {
    await startSender(STEREO_SENDER);
    const page = await openBoard([BRIDGE], { isNetworkDenied: true });
    await openTab(page, 'Sources');
    await page.getByText('Cupola is not allowed to use the local network').waitFor();
    expect(await page.getByRole('button', { name: 'Open system settings' }).isVisible()).toBe(true);
    await runDemo(page);
    await expectStripLoudness(page, expect.arrayContaining([expect.stringMatching(/^−\d+\.\d$/)]));
});

test('a lost connection freezes the meters grey under a banner until it is back', async () => {
    const sender = await startSender(STEREO_SENDER);
    const page = await openBoard();
    await expectStripLoudness(page, ['−30.0']);
    const liveColours = await getBarColours(page);

    sender.setStalled(true);
    await page.getByText('Connection lost — retrying').waitFor();
    await expectStripLoudness(page, ['−30.0']);
    expect(await getBarColours(page)).toEqual(liveColours.map(() => expect.stringMatching(/^#(..)\1\1$/)));

    sender.setStalled(false);
    await waitForConnection(page);
    expect(await getBarColours(page)).toEqual(liveColours);
});

test('frozen meters keep their readings across a visit to another tab', async () => {
    const sender = await startSender(STEREO_SENDER);
    const page = await openBoard();
    await expectStripLoudness(page, ['−30.0']);
    await sender.close();
    await page.getByTestId('connection-banner').waitFor();

    await openTab(page, 'Sources');
    await openTab(page, 'Board');
    await page.setViewportSize({ width: 1180, height: 820 });
    await expectStripLoudness(page, ['−30.0']);
});

test('a host that stops processing stays connected, and its meters fall to silence', async () => {
    const sender = await startSender({ ...STEREO_SENDER, speed: 0 });
    const page = await openBoard();
    await waitForConnection(page);
    await sender.advance(3);
    await expectStripLoudness(page, [expect.stringMatching(/^−3\d/)]);
    await expectStripLoudness(page, ['−∞']);
    expect(await page.getByTestId('connection-banner').count()).toBe(0);
});

test('a tablet says that it is waiting until the desk allows it', async () => {
    const sender = await startSender({ ...STEREO_SENDER, name: 'Studio A', requiresApproval: true });
    const page = await openBoard();
    await page.getByText('Waiting for Studio A to allow this tablet').waitFor();
    sender.allowWaitingReceivers();
    await expectStripLoudness(page, ['−30.0']);
});

describe('a typed address', () => {
    async function typeAddress(page, text) {
        await openTab(page, 'Sources');
        await page.getByLabel('Workstation address').fill(text);
        await page.getByRole('button', { name: 'Connect', exact: true }).click();
    }

    test('reaches a sender that discovery cannot see, also after a restart', async () => {
        const { address } = await startSender(STEREO_SENDER, { isDiscoverable: false });
        const page = await openBoard();
        await typeAddress(page, ` ${address.host}:${address.port} `);
        await openTab(page, 'Board');
        await expectStripLoudness(page, ['−30.0']);
        await page.reload();
        await expectStripLoudness(page, ['−30.0']);
    });

    test('that is invalid gets a message naming the cause', async () => {
        const page = await openBoard();
        await typeAddress(page, '127.0.0.1:99999');
        expect(await page.getByRole('alert').innerText()).toBe('The port must be a whole number from 1 to 65535.');
    });
});

test('a module whose stem is absent says so and shows no meter', async () => {
    await startSender(STEREO_SENDER);
    const page = await openBoard([{ ...BRIDGE, settings: { sourceId: 'stem-4', sourceLabel: 'Ambience', bridgeSources: 'input' } }]);
    await page.getByText('“Ambience” is not in this session').waitFor();
    expect(await page.getByTestId('strip').count()).toBe(0);
});

test('odd labels stay text and keep to their strips', async () => {
    const labels = ['', 'W'.repeat(255), '🎻🎺 Orchestra', 'حوار', '<b>bold</b> %{name} $&', '__proto__'];
    await startSender({ sources: [{ format: 'stereo', label: 'Master' }, ...labels.map((label) => ({ format: 'mono', label }))] });
    const page = await openBoard();
    const names = page.getByTestId('strip-name');
    await retryAssertion(async () => expect(await names.allTextContents()).toEqual(['Master', 'Unnamed stem', ...labels.slice(1)]));

    const boxes = await Promise.all((await names.all()).map((name) => name.boundingBox()));
    boxes.slice(1).forEach((box, index) => expect(box.x).toBeGreaterThanOrEqual(boxes[index].x + boxes[index].width));
});
