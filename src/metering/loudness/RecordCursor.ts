import { RECORDS_PER_SECOND } from './types';

/** The record that holds the sample at `position`. */
export function getRecordAt(position: number, sampleRate: number): number {
    return Math.floor(position * RECORDS_PER_SECOND / sampleRate);
}

/** A position as a record and an offset in it. At a rate that ten does not divide, records differ in length by one sample. */
export class RecordCursor {
    record: number;
    /** Samples from the start of the record. */
    offset: number;
    /** Samples in the record. */
    length: number;
    private recordInSecond: number;

    constructor(position: number, private readonly sampleRate: number) {
        // Whole seconds are split off first, so that the arithmetic is exact at any position.
        const sampleInSecond = (position % sampleRate + sampleRate) % sampleRate;
        this.recordInSecond = getRecordAt(sampleInSecond, sampleRate);
        this.record = Math.round((position - sampleInSecond) / sampleRate) * RECORDS_PER_SECOND + this.recordInSecond;
        this.offset = sampleInSecond - this.getRecordStart(this.recordInSecond);
        this.length = this.getRecordLength();
    }

    getSampleInSecond(): number {
        return this.getRecordStart(this.recordInSecond) + this.offset;
    }

    moveToNextRecord(): void {
        this.record++;
        this.recordInSecond = (this.recordInSecond + 1) % RECORDS_PER_SECOND;
        this.offset = 0;
        this.length = this.getRecordLength();
    }

    private getRecordStart(recordInSecond: number): number {
        return Math.ceil(recordInSecond * this.sampleRate / RECORDS_PER_SECOND);
    }

    private getRecordLength(): number {
        return this.getRecordStart(this.recordInSecond + 1) - this.getRecordStart(this.recordInSecond);
    }
}
