import type { AudioFrame } from '@/stream/AudioSource';
import { findLostRanges, getTouchedRecords, type Transport } from './findLostRanges';
import type { MeasuredSource, MeasuredSources } from './MeasuredSources';
import type { ProgrammeRecord } from './record/ProgrammeRecord';
import { getRecordAt, RecordCursor } from './RecordCursor';
import { RecordSet } from './RecordSet';
import type { SourceMeter } from './SourceMeter';
import { RECORDS_PER_SECOND, type LoudnessReading, type MeasurementMode, type MeasurementOptions, type RecordRange } from './types';

/** A reset can be undone until ten more minutes have been recorded. */
const UNDO_RECORD_COUNT = 600 * RECORDS_PER_SECOND;

/** Follows the transport, cuts frames at record boundaries and writes what the meters measured. A pass is a run with no jump. */
export class Recorder {
    private mode: MeasurementMode = 'timecode';
    private isPaused = false;
    private transport: Transport | null = null;
    /** The clock of continuous mode: the samples recorded or lost in that mode. */
    private continuousPosition = 0;
    /** Null between passes. */
    private cursor: RecordCursor | null = null;
    private records = new RecordSet(0);
    /** Still written to, so that an undo leaves no hole. */
    private recordsBeforeReset: RecordSet | null = null;
    private recordCountSinceReset = 0;

    /** `onDiscontinuity` is called when stored records may change away from the playhead. */
    constructor(
        private readonly sources: MeasuredSources,
        private readonly sampleRate: number,
        private readonly onDiscontinuity: () => void,
    ) {}

    configure({ mode, isPaused }: MeasurementOptions): void {
        if (mode !== this.mode || isPaused) {
            this.endPass();
        }
        this.mode = mode;
        this.isPaused = isPaused;
    }

    processFrame(frame: AudioFrame): void {
        const { position, sampleCount, isPlaying, lostSampleCount } = frame;
        const previous = this.transport;
        this.transport = { position: isPlaying ? position + sampleCount : position, isPlaying };

        if (previous && (lostSampleCount > 0 || this.isJump(previous, frame))) {
            this.endPass();
            this.sources.meters.forEach((meter) => meter.markSplice());
            if (lostSampleCount > 0 && !this.isPaused) {
                this.markLostAudio(previous, frame);
            }
        }
        if (this.getState() === 'recording') {
            this.recordFrame(this.cursor ?? this.startPass(position), sampleCount);
        } else {
            this.endPass();
            this.processMeters(0, sampleCount);
        }
    }

    /** Lets the meters of newly arrived sources join the pass in progress, without disturbing the others. */
    addMetersToPass(meters: SourceMeter[]): void {
        const { cursor } = this;
        if (cursor) {
            meters.forEach((meter) => meter.startPass(cursor));
        }
    }

    /** Resetting an empty measurement keeps the earlier one available to undo. */
    reset(): void {
        this.endPass();
        if (!this.records.isEmpty) {
            this.recordsBeforeReset = this.records;
            this.recordCountSinceReset = 0;
        }
        this.records = new RecordSet(getRecordAt(this.continuousPosition, this.sampleRate));
    }

    undoReset(): void {
        this.records = this.recordsBeforeReset ?? this.records;
        this.recordsBeforeReset = null;
    }

    getState(): LoudnessReading['recordState'] {
        if (this.isPaused) {
            return 'paused';
        }
        return this.mode === 'continuous' || this.transport?.isPlaying ? 'recording' : 'stopped';
    }

    getPlayheadRecord(): number {
        const position = this.mode === 'continuous' ? this.continuousPosition : this.transport?.position ?? 0;
        return this.records.getRecordNumber(this.mode, getRecordAt(position, this.sampleRate));
    }

    /** The source's programme, with the peak and Max M of the record being played, since the stream may end inside that record. */
    readProgramme(source: MeasuredSource): ProgrammeRecord {
        const programme = this.records.getProgramme(this.mode, source);
        if (this.cursor && source.meter?.hasUnreadSamples) {
            const measurement = source.meter.readRecord();
            this.records.raiseMaxima(this.mode, source, this.cursor.record, measurement);
            this.recordsBeforeReset?.raiseMaxima(this.mode, source, this.cursor.record, measurement);
        }
        return programme;
    }

    /** Continuous mode ignores the transport, because a host with no clock reports no usable position. */
    private isJump(previous: Transport, { position, isPlaying }: AudioFrame): boolean {
        return this.mode === 'timecode' && isPlaying && (!previous.isPlaying || position !== previous.position);
    }

    private startPass(transportPosition: number): RecordCursor {
        this.cursor = new RecordCursor(this.mode === 'continuous' ? this.continuousPosition : transportPosition, this.sampleRate);
        this.addMetersToPass(this.sources.meters);
        this.onDiscontinuity();
        return this.cursor;
    }

    private endPass(): void {
        if (this.cursor) {
            this.writeRecord(this.cursor);
            this.cursor = null;
        }
    }

    private recordFrame(cursor: RecordCursor, sampleCount: number): void {
        for (let offset = 0; offset < sampleCount;) {
            const count = Math.min(cursor.length - cursor.offset, sampleCount - offset);
            this.processMeters(offset, count);
            offset += count;
            cursor.offset += count;
            if (cursor.offset === cursor.length) {
                this.writeRecord(cursor);
                this.startNextRecord(cursor);
            }
        }
        if (this.mode === 'continuous') {
            this.continuousPosition += sampleCount;
        }
    }

    private processMeters(offset: number, sampleCount: number): void {
        this.sources.meters.forEach((meter) => meter.process(offset, sampleCount));
    }

    private startNextRecord(cursor: RecordCursor): void {
        cursor.moveToNextRecord();
        this.sources.meters.forEach((meter) => meter.startRecord());
        this.recordCountSinceReset++;
        if (this.recordCountSinceReset >= UNDO_RECORD_COUNT) {
            this.recordsBeforeReset = null;
        }
    }

    private writeRecord(cursor: RecordCursor): void {
        this.sources.all.forEach((source) => {
            if (source.meter) {
                const span = source.meter.getPlayedSpan(cursor);
                const measurement = source.meter.readRecord();
                this.records.write(this.mode, source, cursor.record, span, measurement);
                this.recordsBeforeReset?.write(this.mode, source, cursor.record, span, measurement);
            } else if (cursor.offset > 0) {
                this.markGap(source, { start: cursor.record, end: cursor.record + 1 });
            }
        });
    }

    private markLostAudio(previous: Transport, frame: AudioFrame): void {
        let ranges: RecordRange[];
        if (this.mode === 'continuous') {
            ranges = [getTouchedRecords(this.continuousPosition, this.continuousPosition + frame.lostSampleCount, this.sampleRate)];
            this.continuousPosition += frame.lostSampleCount;
        } else {
            const master = this.sources.find(frame.session.sources[0].id);
            ranges = findLostRanges(previous, frame, master ? this.readProgramme(master).played.getExtent() : null);
        }
        ranges.forEach((range) => this.sources.all.forEach((source) => this.markGap(source, range)));
        this.onDiscontinuity();
    }

    private markGap(source: MeasuredSource, range: RecordRange): void {
        this.records.markGap(this.mode, source, range);
        this.recordsBeforeReset?.markGap(this.mode, source, range);
    }
}
