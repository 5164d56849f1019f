import { t } from '@/localisation';
import { hasPoints, type MeasurementState } from '@/metering/delivery/MeasurementControl';
import { isLraSettled } from '@/metering/delivery/verdict';
import type { RoleNames } from '@/screens/modals/DeliveryCheck/verdictText';
import { formatLevel } from '@/utility/formatNumber';
import type { PanelStatus } from './painter';

/** What is being stored and what the figures leave out, in the long or the short wording. */
export function describeRecording({ reading, verdict }: PanelStatus, measurement: MeasurementState, suffix: '' | '-short'): string {
    const { gapCount, unplayedSeconds } = verdict.basis.figures;
    const notes = [
        reading.recordState !== 'recording' && t(`loudness-note-${reading.recordState}${suffix}`),
        measurement.mode === 'continuous' && t(`loudness-note-continuous${suffix}`),
        gapCount > 0 && t('loudness-note-gaps', { count: gapCount }),
        hasPoints(measurement) && t(`loudness-note-points${suffix}`),
        unplayedSeconds > 0 && t(`loudness-note-unplayed${suffix}`),
        !isLraSettled(reading.figures) && t('loudness-lra-unsettled'),
    ];
    return notes.filter(Boolean).join(' · ') || t('loudness-note-timecode');
}

/** The judged loudness when it is not the integrated readout, with the dialogue share; otherwise empty. */
export function describeBasis({ verdict: { basis, outcome } }: PanelStatus, roleNames: RoleNames): string {
    const { method, loudness, dialoguePercent = 0 } = basis;
    if (method === 'programme' || loudness === null || outcome === 'empty') {
        return '';
    }
    const stem = method === 'reRender' ? roleNames.reRender : roleNames.dialogue;
    return t(`loudness-basis-${method}`, { stem, loudness: formatLevel(loudness), percent: dialoguePercent });
}
