import { powerToDb } from '@/dsp/decibels';
import type { ModuleSettings } from '@/store/board/types';
import { clamp } from '@/utility/clamp';

export type LevelScale = Pick<ModuleSettings, 'scaleMinDb' | 'scaleMaxDb'>;

export const LEVEL_SCALE_SETTINGS = ['scaleMinDb', 'scaleMaxDb'] as const;

/** One speaker or one band of a mix sits well below the whole programme's level. */
export const DEFAULT_LEVEL_SCALE: LevelScale = { scaleMinDb: -72, scaleMaxDb: -12 };

const BRIGHTNESS_STEP_COUNT = 32;

/** Returns 0 at or below the bottom of the scale, and 1 at or above its top. */
export function getLevelFraction(power: number, { scaleMinDb, scaleMaxDb }: LevelScale): number {
    return clamp((powerToDb(power) - scaleMinDb) / (scaleMaxDb - scaleMinDb), 0, 1);
}

export function isOnScale(power: number, scale: LevelScale): boolean {
    return powerToDb(power) > scale.scaleMinDb;
}

/** How brightly a speaker is lit, from 0 to 1. Squaring makes loud speakers stand out, and the steps spare invisible updates. */
export function getBrightness(power: number, scale: LevelScale): number {
    return Math.ceil(getLevelFraction(power, scale) ** 2 * BRIGHTNESS_STEP_COUNT) / BRIGHTNESS_STEP_COUNT;
}
