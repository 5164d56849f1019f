import { openApp, retryAssertion, startSender } from './support';
import { getOption, pressButton, pressRow, readStoredRecords } from './support/board';
import { createStoredBoard } from './support/storedBoard';

/** Too narrow for the sheet's preview, which would double the drawing. */
const VIEWPORT = { width: 760, height: 720 };

async function openSettings(type, viewport = VIEWPORT) {
    const page = await openApp({ storage: createStoredBoard([{ type, x: 0, y: 0, w: 10, h: 10 }]), viewport });
    await page.getByTestId(`tile-${type}`).click({ position: { x: 100, y: 60 } });
    return page;
}

function expectStoredModule(page, expected) {
    return retryAssertion(async () => expect(await readStoredRecords(page, 'board')).toMatchObject([{ modules: [expected] }]));
}

async function fillField(page, name, text) {
    await page.getByRole('textbox', { name, exact: true }).last().fill(text);
}

test('acceptance 12: LRA first and large LRA persist after a restart', async () => {
    await startSender({ format: 'stereo' });
    const page = await openSettings('loudness');
    await pressButton(page, 'Put Range (LRA) first');
    await page.getByRole('switch', { name: 'Large LRA' }).click();
    await pressButton(page, 'Save');
    await expectStoredModule(page, { settings: { lraLarge: true } });

    await page.reload();

    const getFontSize = (readout) => page.getByTestId(`readout-${readout}`).evaluate((node) => parseFloat(getComputedStyle(node).fontSize));
    expect(await page.getByTestId(/^readout-/).first().getAttribute('data-testid')).toBe('readout-lra');
    expect(await getFontSize('lra')).toBeGreaterThan(await getFontSize('maxM'));
});

test('Save stores every field of the bridge, with numbers as people type them', async () => {
    await startSender({ stemCount: 1, format: 'stereo' });
    const page = await openApp({ storage: createStoredBoard([{ type: 'bridge', x: 0, y: 0, w: 10, h: 10 }]), viewport: VIEWPORT });
    await page.getByTestId('strip-name').first().waitFor();
    await pressButton(page, 'Set up Meter bridge');

    await getOption(page, 'Input source', 'Dialogue').click();
    await getOption(page, 'Ballistics', 'BBC').click();
    await fillField(page, 'RMS window (ms)', '50 ms');
    await getOption(page, 'Weighting', 'RLB').click();
    await page.getByRole('switch', { name: 'Peak hold' }).click();
    await getOption(page, 'K-System', 'K-14').click();
    await fillField(page, 'Scale minimum (dBFS)', '− 48,5 dB');
    await fillField(page, 'Zone 5 starts at', '-3');
    await pressButton(page, 'Zone 5 colour');
    await getOption(page, 'Zone 5 colour', 'Pink').click();
    await pressRow(page, 'Dialogue');
    await fillField(page, 'Strip label', 'DX');
    await page.getByRole('switch', { name: 'Own colour' }).click();
    await getOption(page, 'Strip colour', 'Lime').click();
    await page.getByRole('switch', { name: 'Own scale' }).click();
    await fillField(page, 'Scale maximum (dBFS)', '-10');
    await fillField(page, 'Label', ' Stems ');
    await getOption(page, 'Colour', 'Sand').click();
    await page.getByRole('switch', { name: 'Auto scale' }).click();
    await pressButton(page, 'Save');

    await expectStoredModule(page, {
        settings: {
            sourceId: 'stem-1',
            bridgeSources: 'input',
            ballistics: 'bbc',
            rmsWindowMs: 50,
            weighting: 'rlb',
            peakHold: false,
            kSystem: 'k14',
            scaleMinDb: -48.5,
            zones: [{}, {}, {}, {}, { fromDb: -3, colourIdx: 7 }],
            strips: [{ sourceId: 'stem-1', label: 'DX', colourIdx: 12, scale: { minDb: -48.5, maxDb: -10 } }],
            label: 'Stems',
            colourIdx: 14,
            autoScale: false,
        },
    });
});

test('changing the type shows and saves the fields of the new type', async () => {
    const page = await openSettings('bridge');
    await fillField(page, 'RMS window (ms)', 'invalid, and about to be hidden');
    await pressButton(page, 'Change type');
    await getOption(page, 'Type', 'Surround analyser').click();
    await page.getByRole('switch', { name: 'Speaker glyphs' }).click();
    const slider = page.getByRole('slider', { name: 'Line transparency' });
    await slider.click({ position: { x: (await slider.boundingBox()).width - 2, y: 20 } });
    await pressButton(page, 'Save');

    await expectStoredModule(page, { type: 'surround', settings: { partAlpha: { lines: 0.05, glyphs: 'hidden', phase: 1 } } });
});

test('the preview follows the form, and Cancel discards the change', async () => {
    const page = await openSettings('rta', { width: 1180, height: 820 });
    await fillField(page, 'Label', 'Low end');
    await page.getByTestId('settings-preview').getByText('Low end').waitFor();
    await pressButton(page, 'Cancel');

    expect(await page.getByTestId('module-rta').getAttribute('aria-label')).toBe('RTA');
});

test('an error stops Save and appears beside its field, until either field corrects it', async () => {
    const page = await openSettings('rta');
    await fillField(page, 'Scale minimum (dBFS)', '3');
    await pressButton(page, 'Save');
    const error = page.getByLabel('Scale minimum (dBFS)').locator('..').getByRole('alert');
    expect(await error.innerText()).toBe('The minimum must be less than the maximum.');

    await fillField(page, 'Scale maximum (dBFS)', '+12');

    await error.waitFor({ state: 'detached' });
});

test('closing the sheet with changes asks first, and keeps them on request', async () => {
    const page = await openSettings('rta');
    await fillField(page, 'Label', 'Low end');
    await pressButton(page, 'Close');
    await pressButton(page, 'Keep editing');

    expect(await page.getByRole('textbox', { name: 'Label' }).inputValue()).toBe('Low end');
});

test('a module that is removed from its settings comes back with Undo', async () => {
    const page = await openSettings('rta');
    await pressButton(page, 'Remove module');
    await page.getByText('Add a module or recall a layout').waitFor();
    await pressButton(page, 'Undo');

    expect(await page.getByTestId('module-rta').getAttribute('aria-label')).toBe('RTA');
});
