import { t } from '@/localisation';
import { SPARSE_DIALOGUE_PERCENT } from '@/metering/delivery/basis';
import type { Standard } from '@/metering/delivery/standards';
import type { Verdict } from '@/metering/delivery/verdict';
import { describeVerdict, type VerdictText } from '@/screens/modals/DeliveryCheck/verdictText';
import { formatDuration } from '@/utility/formatDuration';
import { formatSignedNumber } from '@/utility/formatNumber';

export const COLUMNS = ['target', 'tolerance', 'ceiling', 'gating'] as const;

function describeTolerance({ kind, toleranceLu }: Standard): string {
    if (kind === 'window') {
        return `±${toleranceLu} LU`;
    }
    return toleranceLu > 0 ? `+${toleranceLu} LU` : t(`standards-tolerance-${kind}`);
}

export function describeColumns(standard: Standard): Record<typeof COLUMNS[number], string> {
    return {
        target: `${formatSignedNumber(standard.targetLufs)} LUFS`,
        tolerance: describeTolerance(standard),
        ceiling: `${formatSignedNumber(standard.tpCeilingDbtp)} dBTP`,
        gating: t(`standards-gating-${standard.gating}`),
    };
}

export function describeSource({ evidence, source, sourceDate }: Standard): string {
    return t(`standards-source-${evidence}`, { source, date: sourceDate });
}

/** The verdict's wording, with the dialogue share where it depends on one. */
export function describeMixVerdict(verdict: Verdict): VerdictText {
    const text = describeVerdict(verdict);
    const percent = verdict.basis.dialoguePercent;
    if (percent === undefined || verdict.outcome === 'empty') {
        return text;
    }
    return { ...text, reasons: [...text.reasons, t('standards-dialogue-share', { percent })] };
}

function describeExtraLimit(rule: 'maxShortTerm' | 'maxProgramme' | 'loudMix', limit?: number): string | undefined {
    return limit === undefined ? undefined : t(`standards-rule-${rule}`, { limit: formatSignedNumber(limit) });
}

function describeOtherTarget(rule: 'sparseDialogue' | 'stereo', target: Standard['stereoTarget']): string | undefined {
    return target && t(`standards-rule-${rule}`, {
        target: formatSignedNumber(target.targetLufs),
        tolerance: target.toleranceLu,
        threshold: SPARSE_DIALOGUE_PERCENT,
    });
}

/** The rules that have no column, as one paragraph. Empty when there are none. */
export function describeExtraRules(standard: Standard): string {
    const { lraGuideLu, minimumDurationSeconds } = standard;
    return [
        describeExtraLimit('maxShortTerm', standard.maxShortTermLufs),
        describeExtraLimit('maxProgramme', standard.maxProgrammeLufs),
        describeExtraLimit('loudMix', standard.loudMixCeilingDbtp),
        describeOtherTarget('sparseDialogue', standard.sparseDialogueTarget),
        describeOtherTarget('stereo', standard.stereoTarget),
        lraGuideLu && t(lraGuideLu.minimum === undefined ? 'standards-rule-lra-maximum' : 'standards-rule-lra', lraGuideLu),
        minimumDurationSeconds && t('standards-rule-duration', { duration: formatDuration(minimumDurationSeconds) }),
        standard.usesReRender && t('standards-rule-reRender'),
        standard.isAttenuationOnly && t('standards-rule-attenuationOnly'),
        standard.note,
    ].filter(Boolean).join(' ');
}
