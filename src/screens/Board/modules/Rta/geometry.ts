import { type Band, getNominalFrequencyHz, getOctaveBands } from '@/dsp/spectral/octaveBands';
import { formatSignedNumber } from '@/utility/formatNumber';
import { type AxisTick, formatFrequencyTick, getRoundLevels, type Plot } from '../shared/plot';
import type { ModuleContext } from '../types';

export interface RtaGeometry {
    plot: Plot;
    bands: Band[];
    getX(frequencyHz: number): number;
    getY(levelDb: number): number;
}

const LEVEL_AXIS_WIDTH = 34;
const FREQUENCY_AXIS_HEIGHT = 18;
const MIN_LEVEL_SPACING = 22;
const MAX_LEVEL_DIVISIONS = 14;
const MIN_FREQUENCY_SPACING = 36;

const THIRD_OCTAVES = getOctaveBands(3);
const INDEX_OF_1_KHZ = THIRD_OCTAVES.findIndex(({ centreHz }) => centreHz === 1000);
/** In third-octaves: every band, every octave, every second octave. */
const FREQUENCY_STRIDES = [1, 3, 6];
const DECADE_STRIDE = 10;

export function getRtaGeometry({ width, height, detail, settings }: ModuleContext): RtaGeometry {
    const x = detail === 'minimal' ? 0 : LEVEL_AXIS_WIDTH;
    const plot = { x, y: 0, width: width - x, height: detail === 'minimal' ? height : height - FREQUENCY_AXIS_HEIGHT };
    const bands = getOctaveBands(settings.rtaFraction);
    const minHz = bands[0].lowerHz;
    const pointsPerLogHz = plot.width / Math.log(bands[bands.length - 1].upperHz / minHz);
    const pointsPerDb = plot.height / (settings.scaleMaxDb - settings.scaleMinDb);
    const { scaleMaxDb } = settings;
    return {
        plot,
        bands,
        getX: (frequencyHz) => x + pointsPerLogHz * Math.log(frequencyHz / minHz),
        getY: (levelDb) => (levelDb > scaleMaxDb ? 0 : (scaleMaxDb - levelDb) * pointsPerDb),
    };
}

export function getFrequencyTicks({ plot, getX }: RtaGeometry, { settings }: ModuleContext): AxisTick[] {
    const thirdOctaveWidth = plot.width / THIRD_OCTAVES.length;
    const strides = FREQUENCY_STRIDES.filter((stride) => stride * settings.rtaFraction >= 3);
    const stride = strides.find((candidate) => candidate * thirdOctaveWidth >= MIN_FREQUENCY_SPACING) ?? DECADE_STRIDE;
    return THIRD_OCTAVES
        .map(({ centreHz }) => ({ position: getX(centreHz), label: formatFrequencyTick(getNominalFrequencyHz(centreHz)) }))
        .filter((_tick, index) => (index - INDEX_OF_1_KHZ) % stride === 0);
}

export function getLevelTicks({ plot, getY }: RtaGeometry, { settings }: ModuleContext): AxisTick[] {
    const minSpacing = Math.max(MIN_LEVEL_SPACING, plot.height / MAX_LEVEL_DIVISIONS);
    return getRoundLevels(settings.scaleMinDb, settings.scaleMaxDb, plot.height, minSpacing)
        .map((levelDb) => ({ position: getY(levelDb), label: formatSignedNumber(levelDb) }));
}
