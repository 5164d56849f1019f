import { MODULE_GAP } from '@/screens/Board/arrangement/frames';
import { DEFAULT_MODULE_SETTINGS } from '@/store/board/defaults';
import { SCREEN_ROW_COUNT } from '@/store/board/grid';
import { loadModuleDefinitions } from '../support/moduleDefinitions';
import { createNoise, createTone } from '../support/signals';
import { openApp, retryAssertion, startSender } from './support';
import { createStoredBoard } from './support/storedBoard';

const COMMON_SETTINGS = ['sourceId', 'label', 'colourIdx', 'autoScale'];
const MASTER_STRIP = { sourceId: 'master', sourceLabel: 'Master', label: '', colourIdx: null, scale: null };
const OPAQUE_PARTS = DEFAULT_MODULE_SETTINGS.partAlpha;

/** Values of each setting that differ from the baseline. */
const CHANGED_VALUES = {
    sourceId: ['stem-1'],
    label: ['Reel 3'],
    colourIdx: [7],
    autoScale: [false],
    ballistics: ['bbc'],
    rmsWindowMs: [10],
    weighting: ['a'],
    kSystem: ['k14'],
    zones: [DEFAULT_MODULE_SETTINGS.zones.map((zone) => ({ ...zone, fromDb: zone.fromDb - 20 }))],
    scaleMinDb: [-110],
    scaleMaxDb: [-30],
    peakHold: [false],
    bridgeSources: ['all'],
    strips: [{ label: 'Mix' }, { colourIdx: 7 }, { scale: { minDb: -90, maxDb: -10 } }].map((strip) => [{ ...MASTER_STRIP, ...strip }]),
    partAlpha: Object.keys(OPAQUE_PARTS).flatMap((part) => [0.4, 'hidden'].map((alpha) => ({ ...OPAQUE_PARTS, [part]: alpha }))),
    readoutOrder: [['lra', 'm', 's', 'i', 'maxM', 'maxS']],
    lraLarge: [true],
    loudnessUnit: ['lu'],
    loudnessScale: ['ebu18'],
    radarPeriodS: [600],
    rtaFraction: [12],
    rtaRefDb: [-50],
    vectorscopePair: ['topFront'],
    correlationRows: ['groups'],
};

/** A module of 4 by 5 cells is 232 pt wide here, which is narrow enough for auto scale to apply. */
const VIEWPORT = { width: 1448, height: 1200 };
const MODULES_PER_ROW = 6;
const MIN_VISIBLE_PIXEL_COUNT = 8;

const AUDIO_SECONDS = 0.8;
/** The level drops just before the end, so that fall times, RMS windows and peak hold all show. */
const DROP_SECONDS = 0.6;
const bass = createTone(80, -14);

function createChannelSignal(seed) {
    const noise = createNoise(seed, -14 - 3 * seed);
    return (seconds) => (noise(seconds) + bass(seconds) / (seed + 1)) * (seconds < DROP_SECONDS ? 0.5 : 0.1);
}

const SIGNALS = {
    master: Object.fromEntries(['L', 'R', 'Ltf', 'Rtr', 'Ls', 'Rs'].map((speaker, index) => [speaker, createChannelSignal(index)])),
    'stem-1': { L: createTone(1000, -30) },
};

/** Runs in the page. Counts the pixels in which each of `boxes` clearly differs from the first, in the screenshot `png`. */
async function countDifferentPixels({ png, boxes }) {
    const MIN_CHANNEL_DIFFERENCE = 12;
    const image = await createImageBitmap(await (await fetch(`data:image/png;base64,${png}`)).blob());
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d', { willReadFrequently: true });
    context.drawImage(image, 0, 0);
    const [baseline, ...pictures] = boxes.map(({ x, y, width, height }) => context.getImageData(x, y, width, height).data);

    return pictures.map((picture) => {
        const isDifferent = (offset) => Math.abs(picture[offset] - baseline[offset]) >= MIN_CHANNEL_DIFFERENCE;
        let pixelCount = 0;
        for (let offset = 0; offset < baseline.length; offset += 4) {
            if (isDifferent(offset) || isDifferent(offset + 1) || isDifferent(offset + 2)) {
                pixelCount += 1;
            }
        }
        return pixelCount;
    });
}

function measureModules(page, type) {
    return page.getByTestId(`module-${type}`).evaluateAll((nodes) => nodes.map((node) => node.getBoundingClientRect()));
}

/** Plays the audio into one module for each of `settingsList`, all of the same size in pixels. */
async function openSideBySide(type, settingsList) {
    const modules = settingsList.map((settings, index) => (
        { type, settings, x: 4 * (index % MODULES_PER_ROW), y: 5 * Math.floor(index / MODULES_PER_ROW), w: 4, h: 5 }
    ));
    const sender = await startSender({ sources: [{ format: '5.1.4' }, { format: 'stereo', group: 'Music' }], signals: SIGNALS, speed: 0 });
    const page = await openApp({ storage: createStoredBoard(modules), viewport: VIEWPORT });
    await page.getByTestId('board').getByText('Master').first().waitFor();
    const { height: boardHeight } = await page.getByTestId('board').boundingBox();
    await page.setViewportSize({ ...VIEWPORT, height: VIEWPORT.height - (Math.floor(boardHeight) - MODULE_GAP) % SCREEN_ROW_COUNT });
    await retryAssertion(async () => {
        const sizes = (await measureModules(page, type)).map(({ width, height }) => `${width}x${height}`);
        expect(new Set(sizes).size).toBe(1);
    });
    await sender.advance(AUDIO_SECONDS);
    return page;
}

test.each(Object.entries(loadModuleDefinitions()))('every setting visibly changes its module: %s', async (type, definition) => {
    const baseline = { ...definition.defaultSettings, bridgeSources: 'input' };
    const settingNames = [...COMMON_SETTINGS, ...definition.settings];
    const changes = settingNames.flatMap((name) => CHANGED_VALUES[name].map((value) => ({ [name]: value })));
    // The control shows that equal settings give equal pictures.
    const control = {};
    const cases = [...changes, control];
    const page = await openSideBySide(type, [baseline, ...cases.map((change) => ({ ...baseline, ...change }))]);

    await retryAssertion(async () => {
        const boxes = await measureModules(page, type);
        const clip = { x: 0, y: 0, width: VIEWPORT.width, height: boxes.at(-1).bottom };
        const png = (await page.screenshot({ clip })).toString('base64');
        const pixelCounts = await page.evaluate(countDifferentPixels, { png, boxes });
        expect(cases.filter((_change, index) => pixelCounts[index] < MIN_VISIBLE_PIXEL_COUNT)).toEqual([control]);
    });
});
