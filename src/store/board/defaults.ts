import { getPaletteIndex } from '@/utility/palette';
import { type ModuleSettings, READOUTS } from './types';

export const MASTER_SOURCE_ID = 'master';
export const DEMO_SOURCE_ID = 'demo';

/** Part of the stored format, which omits these values: changing one needs a migration. */
export const DEFAULT_MODULE_SETTINGS: ModuleSettings = {
    sourceId: MASTER_SOURCE_ID,
    sourceLabel: '',
    label: '',
    colourIdx: getPaletteIndex('teal'),
    autoScale: true,
    ballistics: 'iec',
    rmsWindowMs: 300,
    weighting: 'none',
    kSystem: 'off',
    zones: [
        { fromDb: -60, colourIdx: getPaletteIndex('blue') },
        { fromDb: -42, colourIdx: getPaletteIndex('cyan') },
        { fromDb: -30, colourIdx: getPaletteIndex('teal') },
        { fromDb: -18, colourIdx: getPaletteIndex('amber') },
        { fromDb: -6, colourIdx: getPaletteIndex('red') },
    ],
    scaleMinDb: -60,
    scaleMaxDb: 0,
    peakHold: true,
    bridgeSources: 'all',
    strips: [],
    partAlpha: { lines: 1, glyphs: 1, phase: 1 },
    readoutOrder: [...READOUTS],
    lraLarge: false,
    loudnessUnit: 'lufs',
    loudnessScale: 'ebu9',
    radarPeriodS: 60,
    rtaFraction: 3,
    rtaRefDb: -30,
    vectorscopePair: 'front',
    correlationRows: 'pairs',
};
