import type { MeasuredSource } from './MeasuredSources';
import { ProgrammeRecord } from './record/ProgrammeRecord';
import { MAX_PAGE_COUNT } from './record/RecordStore';
import type { PlayedSpan, RecordMeasurement } from './SourceMeter';
import type { MeasurementMode, RecordRange } from './types';

/** Everything that one Reset clears: each source's programme record in each mode. A forgotten source's records go with it. */
export class RecordSet {
    isEmpty = true;
    private readonly programmes = {
        timecode: new WeakMap<MeasuredSource, ProgrammeRecord>(),
        continuous: new WeakMap<MeasuredSource, ProgrammeRecord>(),
    };

    /** `continuousOrigin` is the record of the continuous clock that this set numbers 0. */
    constructor(private readonly continuousOrigin: number) {}

    /** The number that this set gives to `clockRecord` of the mode's clock. */
    getRecordNumber(mode: MeasurementMode, clockRecord: number): number {
        return mode === 'continuous' ? clockRecord - this.continuousOrigin : clockRecord;
    }

    getProgramme(mode: MeasurementMode, source: MeasuredSource): ProgrammeRecord {
        let programme = this.programmes[mode].get(source);
        if (!programme) {
            programme = new ProgrammeRecord();
            this.programmes[mode].set(source, programme);
        }
        return programme;
    }

    write(mode: MeasurementMode, source: MeasuredSource, clockRecord: number, span: PlayedSpan, measurement: RecordMeasurement): void {
        const programme = this.getProgramme(mode, source);
        programme.write(this.getRecordNumber(mode, clockRecord), span, measurement);
        this.isEmpty = false;

        // The two modes share one source's memory limit, and the mode in use comes first.
        const idleProgrammes = this.programmes[mode === 'timecode' ? 'continuous' : 'timecode'];
        if (programme.store.pageCount + (idleProgrammes.get(source)?.store.pageCount ?? 0) > MAX_PAGE_COUNT) {
            idleProgrammes.delete(source);
        }
    }

    raiseMaxima(mode: MeasurementMode, source: MeasuredSource, clockRecord: number, measurement: RecordMeasurement): void {
        this.getProgramme(mode, source).raiseMaxima(this.getRecordNumber(mode, clockRecord), measurement);
    }

    markGap(mode: MeasurementMode, source: MeasuredSource, { start, end }: RecordRange): void {
        this.getProgramme(mode, source).markGap(this.getRecordNumber(mode, start), this.getRecordNumber(mode, end));
    }
}
