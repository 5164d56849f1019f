import type { Kernels } from '@/dsp/kernelInterface';
import type { AudioFrame } from '@/stream/AudioSource';
import type { Session } from '@/stream/session';
import { FOLD_DOWN, MeasuredSources, type SourceKey } from './MeasuredSources';
import { DialogueGate } from './record/DialogueGate';
import { ProgrammeRecord } from './record/ProgrammeRecord';
import { computeFigures, getExtent, getHistoryColumn, listOvers } from './record/queries';
import { Recorder } from './Recorder';
import {
    DEFAULT_MEASUREMENT_OPTIONS, type DialogueEstimate, type HistoryColumn, type LoudnessQueries, type LoudnessReading,
    type MeasurementOptions, type ProgrammeFigures, type RecordRange, type TruePeakOver,
} from './types';

function isSameProgramme(first: Session, second: Session): boolean {
    return first.senderId === second.senderId && first.sampleRate === second.sampleRate && first.sources[0].id === second.sources[0].id;
}

/** Loudness, true peak and the programme record of every source of a session. docs/measurement.md states the rules. */
export class SessionLoudness implements LoudnessQueries {
    private session: Session | null = null;
    private options = DEFAULT_MEASUREMENT_OPTIONS;
    private readonly sources: MeasuredSources;
    private recorder: Recorder | null = null;
    private historyRevision = 0;
    /** Answers for a source that is unknown or absent. */
    private readonly emptyProgramme = new ProgrammeRecord();
    /** Several modules ask for the same figures after one frame. */
    private readonly figuresCache = new Map<SourceKey, ProgrammeFigures>();
    private readonly dialogueGates = new Map<string, DialogueGate>();

    constructor(kernels: Kernels) {
        this.sources = new MeasuredSources(kernels);
    }

    /** With another sender, sample rate or master, every record starts empty. */
    setSession(session: Session): void {
        if (!this.session || !isSameProgramme(this.session, session)) {
            this.release();
            this.recorder = new Recorder(this.sources, session.sampleRate, () => this.historyRevision++);
            this.recorder.configure(this.options);
        }
        this.session = session;
        this.updateSources();
        this.handleRecordChange();
    }

    configure(options: MeasurementOptions): void {
        const isNewMode = options.mode !== this.options.mode;
        this.options = options;
        this.recorder?.configure(options);
        this.updateSources();
        if (isNewMode) {
            this.historyRevision++;
        }
        this.dropStaleResults();
    }

    processFrame(frame: AudioFrame): void {
        if (frame.session !== this.session) {
            this.setSession(frame.session);
        }
        this.recorder?.processFrame(frame);
        this.figuresCache.clear();
    }

    /** Empties every source's record, in both modes. M and S carry on. */
    reset(): void {
        this.recorder?.reset();
        this.handleRecordChange();
    }

    /** Restores the records as if the last reset had not happened. Does nothing once ten more minutes have been recorded. */
    undoReset(): void {
        this.recorder?.undoReset();
        this.handleRecordChange();
    }

    /** Returns every kernel handle and forgets every record. */
    release(): void {
        this.sources.release();
        this.recorder = null;
        this.session = null;
        this.handleRecordChange();
    }

    getReading(sourceId: string): LoudnessReading {
        return {
            momentary: this.sources.find(sourceId)?.meter?.getMomentary() ?? -Infinity,
            shortTerm: this.getShortTerm(sourceId),
            figures: this.getFigures(sourceId),
            recordState: this.recorder?.getState() ?? 'stopped',
            playheadRecord: this.recorder?.getPlayheadRecord() ?? 0,
        };
    }

    getShortTerm(sourceId: string): number {
        return this.sources.find(sourceId)?.meter?.getShortTerm() ?? -Infinity;
    }

    getExtent(sourceId: string): RecordRange | null {
        return getExtent(this.readProgramme(sourceId));
    }

    getHistoryColumn(sourceId: string, start: number, end: number): HistoryColumn {
        return getHistoryColumn(this.readProgramme(sourceId), start, end);
    }

    getHistoryRevision(): number {
        return this.historyRevision;
    }

    getHistogram(sourceId: string): ArrayLike<number> {
        return this.readProgramme(sourceId).windows.select(this.getRange()).shortTerms.getCounts();
    }

    listOvers(sourceId: string, ceilingDbtp: number, limit: number): TruePeakOver[] {
        return listOvers(this.readProgramme(sourceId), this.getRange(), ceilingDbtp, limit);
    }

    getDialogueEstimate(sourceId: string): DialogueEstimate | null {
        const dialogue = this.readDialogueProgramme();
        if (!dialogue) {
            return null;
        }
        const gate = this.dialogueGates.get(sourceId) ?? new DialogueGate(this.readProgramme(sourceId), dialogue);
        this.dialogueGates.set(sourceId, gate);
        return gate.getEstimate(this.getRange());
    }

    getFoldDownFigures(): ProgrammeFigures | null {
        return this.sources.find(FOLD_DOWN) ? this.getFigures(FOLD_DOWN) : null;
    }

    private getRange(): RecordRange {
        return { start: this.options.inRecord ?? -Infinity, end: this.options.outRecord ?? Infinity };
    }

    private readProgramme(key: SourceKey): ProgrammeRecord {
        const source = this.sources.find(key);
        return source && this.recorder ? this.recorder.readProgramme(source) : this.emptyProgramme;
    }

    private readDialogueProgramme(): ProgrammeRecord | null {
        const { dialogueSourceId } = this.options;
        return dialogueSourceId !== null && this.sources.find(dialogueSourceId) ? this.readProgramme(dialogueSourceId) : null;
    }

    private getFigures(key: SourceKey): ProgrammeFigures {
        let figures = this.figuresCache.get(key);
        if (!figures) {
            const masterKey = this.session && this.sources.find(key) ? this.session.sources[0].id : key;
            figures = computeFigures(this.readProgramme(key), this.getRange(), this.readProgramme(masterKey));
            this.figuresCache.set(key, figures);
        }
        return figures;
    }

    private updateSources(): void {
        if (this.session) {
            const newMeters = this.sources.update(this.session, this.options.hasFoldDown);
            this.recorder?.addMetersToPass(newMeters);
        }
    }

    private handleRecordChange(): void {
        this.historyRevision++;
        this.dropStaleResults();
    }

    private dropStaleResults(): void {
        this.figuresCache.clear();
        this.dialogueGates.forEach((gate, sourceId) => {
            if (gate.programme !== this.readProgramme(sourceId) || gate.dialogue !== this.readDialogueProgramme()) {
                gate.release();
                this.dialogueGates.delete(sourceId);
            }
        });
    }
}
