import { t } from '@/localisation';
import type { Assessment, LocatedOver } from '@/metering/delivery/assessment';
import { formatSignedLevel } from '@/utility/formatNumber';

export function describeOverLevel({ truePeak, isClipped }: LocatedOver): string {
    return isClipped ? t('delivery-over-clipped') : `${formatSignedLevel(truePeak)} dBTP`;
}

/** Sentences that follow the list of overs. */
export function listOverNotes({ overs, hasMoreOvers, verdict }: Assessment): string[] {
    return [
        overs.length === 0 ? t('delivery-overs-none') : null,
        hasMoreOvers ? t('delivery-overs-truncated', { count: overs.length }) : null,
        verdict.basis.method === 'foldDown' ? t('delivery-overs-fold-down') : null,
    ].filter((note) => note !== null);
}
