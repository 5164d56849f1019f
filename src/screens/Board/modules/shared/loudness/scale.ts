import { clamp } from '@/utility/clamp';
import { formatReadout } from '@/utility/formatLoudness';
import { formatSignedNumber, roundToTenth } from '@/utility/formatNumber';
import type { Detail, ModuleContext } from '../../types';

/**
 * The EBU Mode scales (Tech 3341 §2). They stay fixed while the target moves along them, except that
 * targets above `HIGHEST_BROADCAST_TARGET_LUFS` would leave no room above, and so get a raised top.
 */
const SCALE_RANGES = {
    ebu9: { spanLu: 27, maximumLufs: -14, raisedMaximumLufs: -5 },
    ebu18: { spanLu: 54, maximumLufs: -5, raisedMaximumLufs: 0 },
};
const HIGHEST_BROADCAST_TARGET_LUFS = -23;

/** Zone boundaries above the target. The upper one is the short-term limit of EBU R 128 s1. */
const MIN_WARNING_OFFSET_LU = 1;
const DANGER_OFFSET_LU = 5;

const TICK_STEPS_LU = [3, 6, 9];
const WIDEST_TICK_STEP_LU = 18;

/** The loudness axis that the panel, the timeline and the radar share. */
export interface LoudnessScale {
    minimumLufs: number;
    maximumLufs: number;
    targetLufs: number;
    toleranceBelowLu: number;
    toleranceAboveLu: number;
    warningLufs: number;
    dangerLufs: number;
    unit: 'LUFS' | 'LU';
    /** The loudness that is displayed as zero. */
    zeroLufs: number;
}

interface LoudnessTick {
    fraction: number;
    /** Empty when auto scale hides it. */
    label: string;
}

export function createLoudnessScale({ settings, standard }: ModuleContext): LoudnessScale {
    const { targetLufs, toleranceLu, kind } = standard;
    const range = SCALE_RANGES[settings.loudnessScale];
    const maximumLufs = targetLufs > HIGHEST_BROADCAST_TARGET_LUFS ? range.raisedMaximumLufs : range.maximumLufs;
    const isRelative = settings.loudnessUnit === 'lu';
    return {
        minimumLufs: maximumLufs - range.spanLu,
        maximumLufs,
        targetLufs,
        toleranceBelowLu: kind === 'window' ? toleranceLu : 0,
        toleranceAboveLu: toleranceLu,
        warningLufs: targetLufs + Math.max(MIN_WARNING_OFFSET_LU, toleranceLu),
        dangerLufs: targetLufs + DANGER_OFFSET_LU,
        unit: isRelative ? 'LU' : 'LUFS',
        zeroLufs: isRelative ? targetLufs : 0,
    };
}

/** 0 at the quiet end of the scale and 1 at the loud end. */
export function getScaleFraction({ minimumLufs, maximumLufs }: LoudnessScale, lufs: number): number {
    return clamp((lufs - minimumLufs) / (maximumLufs - minimumLufs), 0, 1);
}

export function formatLoudness(scale: LoudnessScale, lufs: number): string {
    return formatReadout(roundToTenth(lufs) - scale.zeroLufs);
}

export function formatTarget(scale: LoudnessScale): string {
    return formatSignedNumber(scale.targetLufs - scale.zeroLufs);
}

/** Ticks counted from the target, which has its own guide and is left out. At most `maxCount` steps fit the scale. */
export function listLoudnessTicks(scale: LoudnessScale, maxCount: number, detail: Detail): LoudnessTick[] {
    const { minimumLufs, maximumLufs, targetLufs, zeroLufs } = scale;
    const stepLu = TICK_STEPS_LU.find((step) => (maximumLufs - minimumLufs) / step <= maxCount) ?? WIDEST_TICK_STEP_LU;
    const ticks: LoudnessTick[] = [];
    for (let index = Math.ceil((minimumLufs - targetLufs) / stepLu); targetLufs + index * stepLu <= maximumLufs; index++) {
        const lufs = targetLufs + index * stepLu;
        const hasLabel = detail === 'full' || (detail === 'reduced' && index % 2 === 0);
        if (index !== 0) {
            ticks.push({ fraction: getScaleFraction(scale, lufs), label: hasLabel ? formatSignedNumber(lufs - zeroLufs) : '' });
        }
    }
    return ticks;
}
