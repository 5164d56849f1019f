/** A record covers 100 ms. In timecode mode record `n` starts at session position `n / 10` seconds, and `n` may be negative. */
export const RECORDS_PER_SECOND = 10;

/** Records `start` to `end`, with `end` excluded. */
export interface RecordRange {
    start: number;
    end: number;
}

/** In continuous mode records are numbered from 0 as audio arrives, whatever the transport does. */
export type MeasurementMode = 'timecode' | 'continuous';

export interface MeasurementOptions {
    mode: MeasurementMode;
    isPaused: boolean;
    /** The first record measured, or null for the start of the programme. */
    inRecord: number | null;
    /** The first record no longer measured, or null for the end of the programme. */
    outRecord: number | null;
    dialogueSourceId: string | null;
    /** Whether the first source's 5.1 fold-down is recorded too. */
    hasFoldDown: boolean;
}

export const DEFAULT_MEASUREMENT_OPTIONS: MeasurementOptions = {
    mode: 'timecode',
    isPaused: false,
    inRecord: null,
    outRecord: null,
    dialogueSourceId: null,
    hasFoldDown: false,
};

/** Figures of the stored programme between the in and out points. Loudness is in LUFS, and -Infinity without signal. */
export interface ProgrammeFigures {
    integrated: number;
    /** LU. */
    lra: number;
    maxM: number;
    maxS: number;
    /** dBTP. */
    truePeak: number;
    measuredSeconds: number;
    /** Runs of audio lost on the way, or recorded while the source was absent. An earlier pass under a gap still counts. */
    gapCount: number;
    gapSeconds: number;
    /** Time in the measured range that was never played. Without an in or out point the range includes the first source's programme. */
    unplayedSeconds: number;
    /** The sender saturated a sample, so the real peak is higher than `truePeak`. */
    isClipped: boolean;
}

export interface LoudnessReading {
    momentary: number;
    shortTerm: number;
    figures: ProgrammeFigures;
    /** `stopped`: timecode mode with the transport stopped. */
    recordState: 'recording' | 'paused' | 'stopped';
    /** The record at the playback position. */
    playheadRecord: number;
}

export interface HistoryColumn {
    /** Extremes of short-term loudness in the column; null when it has no complete 3 s window. */
    shortTerm: { minimum: number; maximum: number } | null;
    truePeak: number;
    hasGap: boolean;
}

export const HISTOGRAM_FLOOR_LUFS = -70;
export const HISTOGRAM_BIN_LU = 0.5;

/** A run of adjacent records above a ceiling, described by its highest peak. */
export interface TruePeakOver {
    record: number;
    truePeak: number;
    /** Index into the source's `speakers`. */
    channel: number;
    isClipped: boolean;
}

export interface DialogueEstimate {
    loudness: number;
    /** Share of the measured time that holds dialogue, 0 to 1. */
    share: number;
    /** Measured time of which the dialogue source has no record, or only a gap. The estimate is incomplete unless this is 0. */
    unkeyedSeconds: number;
}

/** What screens may ask of the loudness measurement. An unknown `sourceId` answers as an empty programme. */
export interface LoudnessQueries {
    getReading(sourceId: string): LoudnessReading;
    /** Cheaper than `getReading` when the programme figures are not needed. */
    getShortTerm(sourceId: string): number;
    /** The stored records, whatever the in and out points; null while there are none. */
    getExtent(sourceId: string): RecordRange | null;
    /** Summarises records `start` to `end`, `end` excluded. Cheapest for an aligned power-of-two span. */
    getHistoryColumn(sourceId: string, start: number, end: number): HistoryColumn;
    /**
     * Changes when stored records change anywhere but in the 3 s around the playhead: on a reset, an undo, a jump, a gap, or a new
     * mode or session. Records dropped after 24 hours show only in `getExtent`.
     */
    getHistoryRevision(): number;
    /** Counts of short-term values between the in and out points, in bins of HISTOGRAM_BIN_LU from HISTOGRAM_FLOOR_LUFS. */
    getHistogram(sourceId: string): ArrayLike<number>;
    /** The first `limit` overs between the in and out points, in time order. */
    listOvers(sourceId: string, ceilingDbtp: number, limit: number): TruePeakOver[];
    /** Loudness of the blocks of `sourceId` that dialogue spans; null when no dialogue source is set or present. */
    getDialogueEstimate(sourceId: string): DialogueEstimate | null;
    /** Figures of the first source folded down to 5.1; null when it is no wider than 5.1 or `hasFoldDown` is off. */
    getFoldDownFigures(): ProgrammeFigures | null;
}
