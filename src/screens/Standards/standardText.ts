import { t } from '@/localisation';
import { SPARSE_DIALOGUE_PERCENT } from '@/metering/delivery/basis';
import type { Standard } from '@/metering/delivery/standards';
import { describeLimit } from '@/screens/modals/DeliveryCheck/checkText';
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
        lraGuideLu && t('standards-rule-lra', { limit: describeLimit({ name: 'lra', ...lraGuideLu, isAdvisory: true }) }),
        minimumDurationSeconds && t('standards-rule-duration', { duration: formatDuration(minimumDurationSeconds) }),
        standard.usesReRender && t('standards-rule-reRender'),
        standard.isAttenuationOnly && t('standards-rule-attenuationOnly'),
        standard.note,
    ].filter(Boolean).join(' ');
}
