import { roundToTenth } from '@/utility/formatNumber';
import type { ProgrammeFigures } from '../loudness/types';
import { type Basis, selectBasis } from './basis';
import { type Check, listChecks } from './checks';
import type { Mix } from './mix';
import type { Standard } from './standards';

/** EBU Tech 3341 §2. */
const LRA_SETTLING_SECONDS = 60;

/**
 * `incomplete`: within the limits, but part of the range is missing. `unjudged`: see `Basis.missingInput`.
 * `playback`: the standard is a normalisation level. `empty`: no signal has been measured.
 */
export type Outcome = 'pass' | 'fail' | 'incomplete' | 'unjudged' | 'playback' | 'empty';

interface GainAdvice {
    targetLufs: number;
    /** The gain that puts the judged loudness on the target. */
    gainDb: number;
    /** True peak's distance below the ceiling after that gain, negative when over. Null for clipped input. */
    headroomDb: number | null;
    /** The gain that a playback service applies: it raises a quiet mix no further than the ceiling allows, if at all. */
    playbackGainDb: number;
}

export interface Verdict {
    outcome: Outcome;
    basis: Basis;
    checks: Check[];
    /** Null without a judged loudness. */
    advice: GainAdvice | null;
}

export function isLraSettled(figures: ProgrammeFigures): boolean {
    return figures.measuredSeconds >= LRA_SETTLING_SECONDS;
}

export function isComplete(figures: ProgrammeFigures): boolean {
    return figures.gapCount === 0 && figures.unplayedSeconds === 0;
}

function getGainAdvice(standard: Standard, { loudness, figures }: Basis): GainAdvice | null {
    if (loudness === null || loudness === -Infinity) {
        return null;
    }
    const { targetLufs } = standard;
    const gainDb = roundToTenth(targetLufs - roundToTenth(loudness));
    const currentHeadroomDb = roundToTenth(standard.tpCeilingDbtp - roundToTenth(figures.truePeak));
    const maxPlaybackGainDb = standard.isAttenuationOnly ? 0 : Math.max(0, currentHeadroomDb);
    return {
        targetLufs,
        gainDb,
        headroomDb: figures.isClipped ? null : roundToTenth(currentHeadroomDb - gainDb),
        playbackGainDb: Math.min(gainDb, maxPlaybackGainDb),
    };
}

function getOutcome(standard: Standard, { figures, missingInput }: Basis, checks: Check[]): Outcome {
    if (checks.some(({ status }) => status === 'fail')) {
        return 'fail';
    }
    if (figures.integrated === -Infinity) {
        return 'empty';
    }
    if (standard.kind === 'playback') {
        return 'playback';
    }
    if (missingInput) {
        return 'unjudged';
    }
    return isComplete(figures) ? 'pass' : 'incomplete';
}

export function judgeMix(standard: Standard, mix: Mix): Verdict {
    const basis = selectBasis(standard, mix);
    const checks = listChecks(standard, basis);
    return { outcome: getOutcome(standard, basis, checks), basis, checks, advice: getGainAdvice(standard, basis) };
}
