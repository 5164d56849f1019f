import { roundToTenth } from '@/utility/formatNumber';
import type { Basis } from './basis';
import type { Standard } from './standards';

export type CheckName = 'loudness' | 'truePeak' | 'maxShortTerm' | 'maxProgramme' | 'lra' | 'duration';

interface Limit {
    minimum?: number;
    maximum?: number;
    /** An advisory limit never fails a mix. */
    isAdvisory?: boolean;
}

/** One limit of a standard, applied to a figure as it is displayed. */
export interface Check extends Limit {
    name: CheckName;
    /** Null when the figure cannot be measured. */
    value: number | null;
    /** Distance above the maximum (positive) or below the minimum (negative); zero within the limit. */
    excess: number;
    status: 'pass' | 'fail' | 'advisory' | 'unknown';
}

function applyLimit(name: CheckName, figure: number | null, limit: Limit): Check {
    if (figure === null) {
        return { ...limit, name, value: null, excess: 0, status: 'unknown' };
    }
    const { minimum = -Infinity, maximum = Infinity, isAdvisory } = limit;
    const value = roundToTenth(figure);
    if (value >= minimum && value <= maximum) {
        return { ...limit, name, value, excess: 0, status: 'pass' };
    }
    const excess = roundToTenth(value - (value > maximum ? maximum : minimum));
    return { ...limit, name, value, excess, status: isAdvisory ? 'advisory' : 'fail' };
}

export function getCeiling(standard: Standard, loudness: number | null): number {
    const isLoud = loudness !== null && roundToTenth(loudness) > standard.targetLufs;
    return isLoud ? standard.loudMixCeilingDbtp ?? standard.tpCeilingDbtp : standard.tpCeilingDbtp;
}

/** The unrounded true peak above which the displayed figure exceeds `ceilingDbtp`. */
export function getOverThreshold(ceilingDbtp: number): number {
    return ceilingDbtp + 0.05;
}

function checkLoudness(standard: Standard, { loudness }: Basis): Check {
    const { targetLufs, toleranceLu } = standard;
    const minimum = standard.kind === 'window' ? roundToTenth(targetLufs - toleranceLu) : undefined;
    // Without a block above the absolute gate there is no loudness to judge.
    const figure = loudness === -Infinity ? null : loudness;
    return applyLimit('loudness', figure, { minimum, maximum: roundToTenth(targetLufs + toleranceLu) });
}

function checkTruePeak(standard: Standard, { loudness, figures }: Basis): Check {
    const isAdvisory = standard.kind === 'playback';
    const check = applyLimit('truePeak', figures.truePeak, { maximum: getCeiling(standard, loudness), isAdvisory });
    // The real peak of clipped input is unknown, so no measured figure can pass it.
    return figures.isClipped ? { ...check, status: isAdvisory ? 'advisory' : 'fail' } : check;
}

export function listChecks(standard: Standard, basis: Basis): Check[] {
    const { figures } = basis;
    const checks = standard.kind === 'playback' ? [] : [checkLoudness(standard, basis)];
    checks.push(checkTruePeak(standard, basis));
    if (standard.maxShortTermLufs !== undefined) {
        checks.push(applyLimit('maxShortTerm', figures.maxS, { maximum: standard.maxShortTermLufs }));
    }
    if (standard.maxProgrammeLufs !== undefined && basis.method === 'dialogue') {
        checks.push(applyLimit('maxProgramme', figures.integrated, { maximum: standard.maxProgrammeLufs }));
    }
    if (standard.lraGuideLu) {
        checks.push(applyLimit('lra', figures.lra, { ...standard.lraGuideLu, isAdvisory: true }));
    }
    if (standard.minimumDurationSeconds !== undefined) {
        checks.push(applyLimit('duration', figures.measuredSeconds, { minimum: standard.minimumDurationSeconds, isAdvisory: true }));
    }
    const hasSignal = figures.truePeak > -Infinity;
    return hasSignal ? checks : checks.map((check) => applyLimit(check.name, null, check));
}
