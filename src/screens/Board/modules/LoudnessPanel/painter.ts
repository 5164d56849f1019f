import { type CheckName, getOverThreshold } from '@/metering/delivery/checks';
import { INITIAL_MEASUREMENT_STATE, type MeasurementState } from '@/metering/delivery/MeasurementControl';
import { createMix } from '@/metering/delivery/mix';
import { isLraSettled, judgeMix, type Verdict } from '@/metering/delivery/verdict';
import type { LoudnessReading } from '@/metering/loudness/types';
import { formatTruePeak } from '@/utility/formatLoudness';
import { formatLevel } from '@/utility/formatNumber';
import { formatClockTime } from '@/utility/timecode';
import { createLoudnessScale, formatLoudness, getScaleFraction } from '../shared/loudness/scale';
import { subscribeToLoudness } from '../shared/loudness/subscribeToLoudness';
import type { StartPainter } from '../types';

/** What the panel puts into words. */
export interface PanelStatus {
    reading: LoudnessReading;
    verdict: Verdict;
}

interface PanelViewState {
    measurement: MeasurementState;
    /** Called when the wording changes, which needs a render. */
    onStatusChange?(status: PanelStatus): void;
}

/** Statuses with equal keys have the same wording. */
function getWordingKey({ reading: { recordState, figures }, verdict: { outcome, basis, checks, advice } }: PanelStatus): string {
    return [
        recordState,
        isLraSettled(figures),
        outcome,
        basis.method,
        basis.missingInput,
        basis.dialoguePercent,
        basis.figures.gapCount,
        basis.figures.unplayedSeconds > 0,
        basis.figures.isClipped,
        advice?.gainDb,
        advice?.playbackGainDb,
        // Advice on range and duration is worded without an amount.
        ...checks.map(({ name, status, excess }) => (name === 'lra' || name === 'duration' ? status : excess)),
    ].join();
}

export const startPainter: StartPainter<PanelViewState> = (context, setMark, viewState = { measurement: INITIAL_MEASUREMENT_STATE }) => {
    const scale = createLoudnessScale(context);
    let wordingKey = '';

    return subscribeToLoudness(context, (reading) => {
        const { momentary, shortTerm, figures } = reading;
        setMark('m', formatLoudness(scale, momentary));
        setMark('s', formatLoudness(scale, shortTerm));
        setMark('i', formatLoudness(scale, figures.integrated));
        setMark('maxM', formatLoudness(scale, figures.maxM));
        setMark('maxS', formatLoudness(scale, figures.maxS));
        setMark('lra', formatLevel(figures.lra));
        setMark('truePeak', formatTruePeak(figures));
        setMark('measured-time', formatClockTime(Math.floor(figures.measuredSeconds)));
        setMark('m-bar', getScaleFraction(scale, momentary));
        setMark('s-bar', getScaleFraction(scale, shortTerm));

        const verdict = judgeMix(context.standard, createMix(context, figures, viewState.measurement.reRenderSourceId));
        // The readouts show the source's own figures, which differ from the judged ones on a 5.1 re-render.
        const isOver = (name: CheckName, value: number): boolean => {
            return verdict.checks.some((check) => check.name === name && value > getOverThreshold(check.maximum ?? Infinity));
        };
        setMark('truePeak-over', Number(figures.isClipped || isOver('truePeak', figures.truePeak)));
        setMark('maxS-over', Number(isOver('maxShortTerm', figures.maxS)));

        const status = { reading, verdict };
        const nextWordingKey = getWordingKey(status);
        if (nextWordingKey !== wordingKey) {
            wordingKey = nextWordingKey;
            viewState.onStatusChange?.(status);
        }
    });
};
