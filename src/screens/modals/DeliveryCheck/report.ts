import { t } from '@/localisation';
import { type Assessment, assessDelivery } from '@/metering/delivery/assessment';
import type { MeasurementState } from '@/metering/delivery/MeasurementControl';
import type { MixInput } from '@/metering/delivery/mix';
import type { Standard } from '@/metering/delivery/standards';
import { isLraSettled, type Verdict } from '@/metering/delivery/verdict';
import type { ProgrammeFigures } from '@/metering/loudness/types';
import { describeSource } from '@/screens/Standards/standardText';
import { getSourceName } from '@/utility/connectionText';
import { formatDuration } from '@/utility/formatDuration';
import { formatTruePeak } from '@/utility/formatLoudness';
import { formatLevel } from '@/utility/formatNumber';
import { describeCheck, describeRange } from './checkText';
import { describeOverLevel, listOverNotes } from './overText';
import { describeAdvice, describeVerdict, listCaveats, type RoleNames } from './verdictText';

interface ReportOptions {
    input: MixInput;
    standard: Standard;
    measurement: MeasurementState;
    roleNames: RoleNames;
    date: Date;
}

function listLimitLines({ checks, basis }: Verdict): string[] {
    const rows = checks.map((check) => describeCheck(check, basis));
    return [t('delivery-limits'), ...rows.map(({ name, value, limit, status }) => `[${status}] ${name}: ${value} (${limit})`)];
}

function listFigureLines(figures: ProgrammeFigures): string[] {
    return [
        t('report-figures'),
        `${t('loudness-i')}: ${formatLevel(figures.integrated)} LUFS`,
        `${t(isLraSettled(figures) ? 'delivery-check-lra' : 'delivery-check-lra-unsettled')}: ${formatLevel(figures.lra)} LU`,
        `${t('loudness-maxM')}: ${formatLevel(figures.maxM)} LUFS`,
        `${t('loudness-maxS')}: ${formatLevel(figures.maxS)} LUFS`,
        `${t('loudness-truePeak')}: ${formatTruePeak(figures)} dBTP`,
        `${t('loudness-measured-time')}: ${formatDuration(figures.measuredSeconds)}`,
    ];
}

function listOverLines(assessment: Assessment): string[] {
    return [
        t('delivery-overs', { ceiling: formatLevel(assessment.ceilingDbtp) }),
        ...assessment.overs.map((over) => `${over.time}  ${over.speaker}  ${describeOverLevel(over)}`),
        ...listOverNotes(assessment),
    ];
}

/** The delivery check as plain text, measured at the time of the call. */
export function createReport({ input, standard, measurement, roleNames, date }: ReportOptions): string {
    const { session, source } = input;
    const assessment = assessDelivery(input, standard, measurement);
    const { verdict } = assessment;
    const { title, reasons } = describeVerdict(verdict);
    const advice = describeAdvice(verdict);
    const sections = [
        [t('report-title')],
        [
            `${t('report-date')}: ${date.toLocaleString(undefined, { dateStyle: 'long', timeStyle: 'short' })}`,
            `${t('report-sender')}: ${session.senderName}`,
            `${t('report-source')}: ${getSourceName(source)}, ${source.format}, ${session.sampleRate / 1000} kHz`,
            `${t('report-standard')}: ${standard.name}`,
            `${t('report-reference')}: ${describeSource(standard)}`,
            `${t('delivery-mode')}: ${t(`delivery-mode-${measurement.mode}`)}`,
            `${t('delivery-range')}: ${describeRange(measurement, session)}`,
        ],
        [
            `${t('report-verdict')}: ${title}. ${reasons.join('. ')}.`,
            ...(advice ? [`${advice.gain} ${advice.headroom}`] : []),
            ...listCaveats(verdict.basis, roleNames),
        ],
        listLimitLines(verdict),
        listFigureLines(assessment.figures),
        listOverLines(assessment),
    ];
    return `${sections.map((lines) => lines.join('\n')).join('\n\n')}\n`;
}
