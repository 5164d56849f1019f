import type { Speaker } from '@/stream/formats';
import type { ProgrammeFigures, TruePeakOver } from '../loudness/types';
import { getCeiling, getOverThreshold } from './checks';
import type { MeasurementState } from './MeasurementControl';
import { createMix, type MixInput } from './mix';
import { formatRecordTime } from './recordTime';
import type { Standard } from './standards';
import { judgeMix, type Verdict } from './verdict';

const MAX_LISTED_OVERS = 100;

export interface LocatedOver extends TruePeakOver {
    time: string;
    speaker: Speaker;
}

/** Everything that the delivery check and its report say about a source at one moment. */
export interface Assessment {
    figures: ProgrammeFigures;
    verdict: Verdict;
    ceilingDbtp: number;
    overs: LocatedOver[];
    hasMoreOvers: boolean;
}

export function assessDelivery(input: MixInput, standard: Standard, { mode, reRenderSourceId }: MeasurementState): Assessment {
    const { loudness, session, source } = input;
    const { figures } = loudness.getReading(source.id);
    const verdict = judgeMix(standard, createMix(input, figures, reRenderSourceId));
    const ceilingDbtp = getCeiling(standard, verdict.basis.loudness);

    const isJudgedOnReRender = verdict.basis.method === 'reRender' && !verdict.basis.missingInput;
    const judgedSource = session.sources.find(({ id }) => isJudgedOnReRender && id === reRenderSourceId) ?? source;
    const overs = loudness.listOvers(judgedSource.id, getOverThreshold(ceilingDbtp), MAX_LISTED_OVERS + 1).map((over) => ({
        ...over,
        time: formatRecordTime(over.record, session, mode),
        speaker: judgedSource.speakers[over.channel],
    }));
    return { figures, verdict, ceilingDbtp, overs: overs.slice(0, MAX_LISTED_OVERS), hasMoreOvers: overs.length > MAX_LISTED_OVERS };
}
