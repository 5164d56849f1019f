import { t } from '@/localisation';
import { type Basis, SPARSE_DIALOGUE_PERCENT } from '@/metering/delivery/basis';
import type { Check } from '@/metering/delivery/checks';
import type { Outcome, Verdict } from '@/metering/delivery/verdict';
import { formatDuration } from '@/utility/formatDuration';
import { formatLevel, formatSignedNumber, roundToTenth } from '@/utility/formatNumber';

export interface VerdictText {
    outcome: Outcome;
    title: string;
    /** Never empty, and the most important first. */
    reasons: string[];
}

/** The names of the sources that the user nominated; empty when there is none. */
export interface RoleNames {
    dialogue: string;
    reRender: string;
}

function formatAmount(difference: number): string {
    return formatLevel(Math.abs(difference));
}

function describeOutcome({ outcome, advice }: Verdict): string {
    if (outcome !== 'playback') {
        return t(`verdict-${outcome}`);
    }
    const gainDb = advice?.playbackGainDb ?? 0;
    if (gainDb === 0) {
        return t('verdict-unchanged');
    }
    return t(gainDb > 0 ? 'verdict-turned-up' : 'verdict-turned-down', { amount: formatAmount(gainDb) });
}

function describeExcess({ name, excess }: Check, { basis, advice }: Verdict): string {
    switch (name) {
        case 'truePeak':
            return basis.figures.isClipped ? t('verdict-clipped') : t('verdict-over-truePeak', { amount: formatAmount(excess) });
        case 'maxShortTerm':
        case 'maxProgramme':
            return t(`verdict-over-${name}`, { amount: formatAmount(excess) });
        case 'lra':
        case 'duration':
            return t(`verdict-advice-${name}`);
        case 'loudness':
            return t(excess > 0 ? 'verdict-too-loud' : 'verdict-too-quiet', { amount: formatAmount(advice?.gainDb ?? excess) });
    }
}

function describeState({ outcome, basis, advice }: Verdict): string {
    if (basis.missingInput) {
        return t(`verdict-missing-${basis.missingInput}`, { threshold: SPARSE_DIALOGUE_PERCENT });
    }
    const { gapCount, integrated } = basis.figures;
    switch (outcome) {
        case 'empty':
            return t('verdict-detail-empty');
        case 'playback':
            return t('verdict-detail-playback', { loudness: formatLevel(roundToTenth(integrated) + (advice?.playbackGainDb ?? 0)) });
        case 'incomplete':
            return gapCount > 0 ? t('verdict-detail-gaps', { count: gapCount }) : t('verdict-detail-unplayed');
        default:
            return t('verdict-detail-pass');
    }
}

function listReasons(verdict: Verdict): string[] {
    const describeChecks = (status: Check['status']): string[] => {
        return verdict.checks.filter((check) => check.status === status).map((check) => describeExcess(check, verdict));
    };
    switch (verdict.outcome) {
        case 'fail':
            return verdict.basis.missingInput ? [...describeChecks('fail'), describeState(verdict)] : describeChecks('fail');
        case 'pass':
        case 'playback':
            return [describeState(verdict), ...describeChecks('advisory')];
        default:
            return [describeState(verdict)];
    }
}

export function describeVerdict(verdict: Verdict): VerdictText {
    const { outcome, basis } = verdict;
    const title = describeOutcome(verdict);
    const isEstimate = basis.isEstimate && outcome !== 'empty';
    return { outcome, title: isEstimate ? t('verdict-estimate', { title }) : title, reasons: listReasons(verdict) };
}

/** The gain that reaches the target, and what it leaves for true peak. */
export function describeAdvice({ advice }: Verdict): { gain: string; headroom: string } | null {
    if (!advice) {
        return null;
    }
    const { targetLufs, gainDb, headroomDb } = advice;
    const values = { amount: formatAmount(gainDb), target: formatSignedNumber(targetLufs) };
    const gain = gainDb === 0 ? t('delivery-gain-none', values) : t(gainDb > 0 ? 'delivery-gain-up' : 'delivery-gain-down', values);
    if (headroomDb === null) {
        return { gain, headroom: t('delivery-headroom-unknown') };
    }
    return { gain, headroom: t(headroomDb < 0 ? 'delivery-headroom-over' : 'delivery-headroom', { amount: formatAmount(headroomDb) }) };
}

function describeMethod({ method, missingInput, loudness, dialoguePercent = 0 }: Basis, roleNames: RoleNames): string | null {
    if (missingInput === 'dialogueStem') {
        return t('delivery-method-missing-dialogueStem');
    }
    if (missingInput || method === 'programme' || loudness === -Infinity) {
        return null;
    }
    const stem = method === 'reRender' ? roleNames.reRender : roleNames.dialogue;
    return t(`delivery-method-${method}`, { stem, percent: dialoguePercent });
}

/** Sentences on what makes the figures an estimate or incomplete. */
export function listCaveats(basis: Basis, roleNames: RoleNames): string[] {
    const { gapCount, gapSeconds, unplayedSeconds } = basis.figures;
    return [
        describeMethod(basis, roleNames),
        gapCount > 0 ? t('delivery-coverage-gaps', { count: gapCount, duration: formatDuration(gapSeconds) }) : null,
        unplayedSeconds > 0 ? t('delivery-coverage-unplayed', { duration: formatDuration(unplayedSeconds) }) : null,
    ].filter((caveat) => caveat !== null);
}
