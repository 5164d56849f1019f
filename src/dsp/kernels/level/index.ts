import { MAX_ENGINES, MAX_SOURCE_CHANNELS, MAX_SOURCES } from '../limits';
import { HandlePool, NO_HANDLE } from '../pool';
import {
    AMPLITUDE_FLOOR, LEVEL_FIELD_COUNT, LEVEL_HOLD, LEVEL_PEAK, LEVEL_RMS, LEVEL_SILENT, LEVEL_STEPS_PER_DB, RMS_BIN_COUNT,
} from './constants';
import { LevelMeter } from './LevelMeter';

/** Bridges with different settings do not share meters. */
const METERS_PER_SOURCE: i32 = 2;
const METER_COUNT: i32 = MAX_ENGINES * MAX_SOURCES * METERS_PER_SOURCE;

const pool: HandlePool = new HandlePool(METER_COUNT);
const meters: LevelMeter[] = [];
for (let handle: i32 = 0; handle < METER_COUNT; handle++) {
    meters.push(new LevelMeter());
}

/** Filled by `readLevels`: LEVEL_FIELD_COUNT values for each channel. */
export const levelOutput: Int16Array = new Int16Array(MAX_SOURCE_CHANNELS * LEVEL_FIELD_COUNT);

function convertToLevel(amplitude: f64): i32 {
    return amplitude < AMPLITUDE_FLOOR ? LEVEL_SILENT : Math.floor(20 * LEVEL_STEPS_PER_DB * Math.log10(amplitude) + 0.5) as i32;
}

/** Returns an unweighted sample-peak meter whose RMS window is RMS_BIN_COUNT bins of `binSampleCount` samples, or NO_HANDLE. */
export function acquireLevelMeter(channelCount: i32, binSampleCount: i32): i32 {
    const handle: i32 = pool.acquire();
    if (handle !== NO_HANDLE) {
        meters[handle].reset(channelCount, binSampleCount);
    }
    return handle;
}

export function releaseLevelMeter(handle: i32): void {
    pool.release(handle);
}

export function addLevelWeightingStage(handle: i32, b0: f64, b1: f64, b2: f64, a1: f64, a2: f64): void {
    meters[handle].weighting.addStage(b0, b1, b2, a1, a2);
}

/** The attacks and `decay` are factors for one sample. */
export function enableLevelQuasiPeak(handle: i32, fastAttack: f64, slowAttack: f64, decay: f64, gain: f64): void {
    meters[handle].quasiPeak.enable(fastAttack, slowAttack, decay, gain);
}

export function processLevels(handle: i32, firstChannel: i32, offset: i32, sampleCount: i32): void {
    meters[handle].process(firstChannel, offset, sampleCount);
}

/**
 * Writes the levels to `levelOutput`, and returns a bit for each channel that had an over since `clearLevelOvers`.
 * `fallFactor` is the peak's fall between two calls, which must be at least one RMS bin apart.
 */
export function readLevels(handle: i32, fallFactor: f64, holdReadingCount: i32): i32 {
    const meter = meters[handle];
    const windowSampleCount: f64 = meter.binSampleCount * RMS_BIN_COUNT;
    for (let channel: i32 = 0; channel < meter.channelCount; channel++) {
        const level = meter.channels[channel];
        // AES17 doubles the power, so that a sine's RMS and peak read alike.
        const rms: f64 = Math.sqrt(2 * level.intervalWindowEnergy / windowSampleCount);
        level.finishInterval(fallFactor, holdReadingCount);
        levelOutput[channel * LEVEL_FIELD_COUNT + LEVEL_PEAK] = convertToLevel(level.fallingPeak);
        levelOutput[channel * LEVEL_FIELD_COUNT + LEVEL_RMS] = convertToLevel(rms);
        levelOutput[channel * LEVEL_FIELD_COUNT + LEVEL_HOLD] = convertToLevel(level.heldPeak);
    }
    return meter.overMask;
}

export function clearLevelOvers(handle: i32): void {
    meters[handle].overMask = 0;
}
