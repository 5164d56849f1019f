import { MODULE_GAP } from '@/screens/Board/arrangement/frames';
import { DEFAULT_MODULE_SETTINGS } from '@/store/board/defaults';
import { SCREEN_ROW_COUNT } from '@/store/board/grid';
import { loadModuleDefinitions } from '../support/moduleDefinitions';
import { openApp, retryAssertion } from './support';
import { pressButton } from './support/board';
import { createStoredBoard } from './support/storedBoard';

const COMMON_SETTINGS = ['sourceId', 'label', 'colourIdx', 'autoScale'];
const MASTER_STRIP = { sourceId: 'demo-master', sourceLabel: 'Master', label: '', colourIdx: null, scale: null };
const OPAQUE_PARTS = DEFAULT_MODULE_SETTINGS.partAlpha;

/** Values of each setting that differ from the baseline. */
const CHANGED_VALUES = {
    sourceId: ['demo-music'],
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

const DEFINITIONS = loadModuleDefinitions();
/** Several types share a board, because launching the app takes most of the time. */
const GROUP_COUNT = 4;
const TYPE_GROUPS = Array.from({ length: GROUP_COUNT }, (_, group) => (
    { types: Object.keys(DEFINITIONS).filter((_type, index) => index % GROUP_COUNT === group) }
));

/** Holds 48 modules, each 232 pt wide, which is narrow enough for auto scale to apply. */
const VIEWPORT = { width: 2888, height: 1480 };
const MODULE_SIZE = { w: 2, h: 4 };
const MODULES_PER_ROW = 12;
const MIN_VISIBLE_PIXEL_COUNT = 8;
const AUDIO_STEP_MS = 400;

/** Runs in the page. Counts the pixels that clearly differ between the two boxes of each pair, in the screenshot `png`. */
async function countDifferentPixels({ png, boxPairs }) {
    const MIN_CHANNEL_DIFFERENCE = 12;
    const image = await createImageBitmap(await (await fetch(`data:image/png;base64,${png}`)).blob());
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d', { willReadFrequently: true });
    context.drawImage(image, 0, 0);

    return boxPairs.map((boxes) => {
        const [first, second] = boxes.map(({ x, y, width, height }) => context.getImageData(x, y, width, height).data);
        const isDifferent = (offset) => Math.abs(first[offset] - second[offset]) >= MIN_CHANNEL_DIFFERENCE;
        let pixelCount = 0;
        for (let offset = 0; offset < first.length; offset += 4) {
            if (isDifferent(offset) || isDifferent(offset + 1) || isDifferent(offset + 2)) {
                pixelCount += 1;
            }
        }
        return pixelCount;
    });
}

/** Returns the baseline, a variant for each changed value, and a control: a second baseline, which must look like the first. */
function listVariants(type) {
    const settingNames = [...COMMON_SETTINGS, ...DEFINITIONS[type].settings];
    const changes = settingNames.flatMap((name) => CHANGED_VALUES[name].map((value) => ({ [name]: value })));
    return [null, ...changes, null].map((change) => ({ type, change }));
}

function measureModules(page) {
    return page.getByTestId(/^module-/).evaluateAll((nodes) => nodes.map((node) => node.getBoundingClientRect()));
}

/** Returns each module's markup, without the SVG ids that are unique to it. */
async function readMarkups(page) {
    const markups = await page.getByTestId(/^module-/).evaluateAll((nodes) => nodes.map((node) => node.innerHTML));
    return markups.map((markup) => markup.replace(/ (id|href)="[^"]*"|url\([^)]*\)/g, ''));
}

/** Runs the demo into one module for each of `variants`, all of the same size in pixels, and then pauses the page's clock. */
async function openSideBySide(variants) {
    const modules = variants.map(({ type, change }, index) => ({
        type,
        settings: { ...DEFINITIONS[type].defaultSettings, bridgeSources: 'input', ...change },
        x: MODULE_SIZE.w * (index % MODULES_PER_ROW),
        y: MODULE_SIZE.h * Math.floor(index / MODULES_PER_ROW),
        ...MODULE_SIZE,
    }));
    const page = await openApp({ storage: createStoredBoard(modules), viewport: VIEWPORT, preparePage: ({ clock }) => clock.install() });
    await pressButton(page, 'RUN DEMO');
    await page.getByTestId('demo-badge').waitFor();
    const { height: boardHeight } = await page.getByTestId('board').boundingBox();
    await page.setViewportSize({ ...VIEWPORT, height: VIEWPORT.height - (Math.floor(boardHeight) - MODULE_GAP) % SCREEN_ROW_COUNT });
    await retryAssertion(async () => {
        const sizes = (await measureModules(page)).map(({ width, height }) => `${width}x${height}`);
        expect(new Set(sizes).size).toBe(1);
    });
    await page.clock.pauseAt(Date.now() + 60000);
    return page;
}

test.each(TYPE_GROUPS)('every setting visibly changes its module: $types', async ({ types }) => {
    const variants = types.flatMap(listVariants);
    const baselineIndexes = variants.map(({ type }) => variants.findIndex((variant) => variant.type === type));
    const page = await openSideBySide(variants);

    await retryAssertion(async () => {
        await page.clock.runFor(AUDIO_STEP_MS);
        const markups = await readMarkups(page);
        const boxes = await measureModules(page);
        const boxPairs = boxes.map((box, index) => [boxes[baselineIndexes[index]], box]);
        const clip = { x: 0, y: 0, width: VIEWPORT.width, height: boxes.at(-1).bottom };
        const png = (await page.screenshot({ clip })).toString('base64');
        const pixelCounts = await page.evaluate(countDifferentPixels, { png, boxPairs });

        // Both must differ: markup can be invisible, and anti-aliasing varies with the position on the page.
        const isUnchanged = (index) => markups[index] === markups[baselineIndexes[index]] || pixelCounts[index] < MIN_VISIBLE_PIXEL_COUNT;
        expect(variants.filter((_variant, index) => isUnchanged(index))).toEqual(variants.filter(({ change }) => change === null));
    });
});
