import type { ColourRole } from '@/components/theme';
import { t } from '@/localisation';
import type { Basis } from '@/metering/delivery/basis';
import type { Check, CheckName } from '@/metering/delivery/checks';
import { hasPoints, type MeasurementState } from '@/metering/delivery/MeasurementControl';
import { formatRecordTime } from '@/metering/delivery/recordTime';
import { isComplete, isLraSettled } from '@/metering/delivery/verdict';
import type { Session } from '@/stream/session';
import { formatDuration } from '@/utility/formatDuration';
import { formatTruePeak } from '@/utility/formatLoudness';
import { formatLevel } from '@/utility/formatNumber';

interface CheckText {
    name: string;
    value: string;
    limit: string;
    status: string;
    colour: ColourRole;
}

const UNITS = { loudness: 'LUFS', truePeak: 'dBTP', maxShortTerm: 'LUFS', maxProgramme: 'LUFS', lra: 'LU' };

const STATUS_COLOURS = {
    'pass': 'pass',
    'fail': 'danger',
    'advisory': 'warning',
    'provisional': 'warning',
    'advice-met': 'textSecondary',
    'unknown': 'textSecondary',
} satisfies Record<string, ColourRole>;

function formatFigure(name: CheckName, value: number): string {
    return name === 'duration' ? formatDuration(value) : `${formatLevel(value)} ${UNITS[name]}`;
}

function describeLimit({ name, minimum, maximum, isAdvisory }: Check): string {
    let limit: string;
    if (maximum === undefined) {
        limit = t('delivery-limit-minimum', { minimum: formatFigure(name, minimum ?? 0) });
    } else if (minimum === undefined) {
        limit = t('delivery-limit-maximum', { maximum: formatFigure(name, maximum) });
    } else {
        limit = t('delivery-limit-between', { minimum: formatLevel(minimum), maximum: formatFigure(name, maximum) });
    }
    return isAdvisory ? t('delivery-limit-advised', { limit }) : limit;
}

function describeName({ name }: Check, { method, figures }: Basis): string {
    if (name === 'lra' && !isLraSettled(figures)) {
        return t('delivery-check-lra-unsettled');
    }
    return t(`delivery-check-${name === 'loudness' ? method : name}`);
}

function describeValue({ name, value }: Check, { figures }: Basis): string {
    if (value === null) {
        return t('delivery-not-measured');
    }
    return name === 'truePeak' ? `${formatTruePeak(figures)} ${UNITS.truePeak}` : formatFigure(name, value);
}

/** Only a binding limit on a complete measurement is shown as passed. */
function getDisplayedStatus({ status, isAdvisory }: Check, { figures }: Basis): keyof typeof STATUS_COLOURS {
    if (status !== 'pass') {
        return status;
    }
    if (isAdvisory) {
        return 'advice-met';
    }
    return isComplete(figures) && figures.integrated > -Infinity ? 'pass' : 'provisional';
}

export function describeCheck(check: Check, basis: Basis): CheckText {
    const status = getDisplayedStatus(check, basis);
    return {
        name: describeName(check, basis),
        value: describeValue(check, basis),
        limit: describeLimit(check),
        status: t(`delivery-status-${status}`),
        colour: STATUS_COLOURS[status],
    };
}

export function describeRange(measurement: MeasurementState, session: Session): string {
    const { inRecord, outRecord, mode } = measurement;
    if (!hasPoints(measurement)) {
        return t('delivery-range-whole');
    }
    return t('delivery-range-value', {
        start: inRecord === null ? t('delivery-range-start') : formatRecordTime(inRecord, session, mode),
        end: outRecord === null ? t('delivery-range-end') : formatRecordTime(outRecord, session, mode),
    });
}
