import { RECORDS_PER_SECOND, type RecordRange } from '../types';
import { joinRanges } from './RangeSet';
import { IS_STORED, NO_POWER, PAGE_LENGTH, RecordPage } from './RecordPage';

const MAX_RECORD_COUNT = 24 * 3600 * RECORDS_PER_SECOND;
/** Records are dropped five seconds at a time. */
const EVICTION_BATCH_LENGTH = 50;
/** 24 contiguous hours take 845 pages. This limit bounds a programme that is scattered over partly filled ones. */
export const MAX_PAGE_COUNT = 880;

/** The pages of one programme record, allocated as they are written. Record numbers may be negative or far apart. */
export class RecordStore {
    extent: RecordRange | null = null;
    /** By page number, from the least to the most recently written. */
    private readonly pages = new Map<number, RecordPage>();
    private latestPage: RecordPage | null = null;
    private recordCount = 0;

    get pageCount(): number {
        return this.pages.size;
    }

    findPage(record: number): RecordPage | undefined {
        return this.pages.get(Math.floor(record / PAGE_LENGTH));
    }

    /** Marks `record` as stored and returns its page. */
    allocate(record: number): RecordPage {
        const pageNumber = Math.floor(record / PAGE_LENGTH);
        const page = this.pages.get(pageNumber) ?? new RecordPage(pageNumber * PAGE_LENGTH);
        if (page !== this.latestPage) {
            this.pages.delete(pageNumber);
            this.pages.set(pageNumber, page);
            this.latestPage = page;
        }
        const index = record - page.start;
        if ((page.flags[index] & IS_STORED) === 0) {
            page.flags[index] = IS_STORED;
            page.firstIndex = Math.min(page.firstIndex, index);
            page.endIndex = Math.max(page.endIndex, index + 1);
            this.recordCount++;
            this.extent = joinRanges(this.extent, { start: record, end: record + 1 });
        }
        return page;
    }

    /** The powers of records `start` to `end`, with NO_POWER where none was measured. */
    readPowers(start: number, end: number): number[] {
        const powers: number[] = [];
        let page: RecordPage | undefined;
        for (let record = start; record < end; record++) {
            if (record === start || record % PAGE_LENGTH === 0) {
                page = this.findPage(record);
            }
            powers[record - start] = page ? page.powers[record - page.start] : NO_POWER;
        }
        return powers;
    }

    /** Calls `visit` with the used part of each page between `start` and `end`, in no particular order. */
    visitPages(start: number, end: number, visit: (partStart: number, partEnd: number, page: RecordPage) => void): void {
        this.pages.forEach((page) => {
            const partStart = Math.max(start, page.start + page.firstIndex);
            const partEnd = Math.min(end, page.start + page.endIndex);
            if (partStart < partEnd) {
                visit(partStart, partEnd, page);
            }
        });
    }

    /** Drops the oldest records once a limit is exceeded. `onEvict` is called for each, and must clear its power. */
    evictOldest(onEvict: (record: number, page: RecordPage) => void): void {
        if (this.recordCount < MAX_RECORD_COUNT + EVICTION_BATCH_LENGTH && this.pages.size <= MAX_PAGE_COUNT) {
            return;
        }
        let start = Infinity;
        let end = -Infinity;
        this.pages.forEach((page, pageNumber) => {
            while (page.firstIndex < page.endIndex && (this.recordCount > MAX_RECORD_COUNT || this.pages.size > MAX_PAGE_COUNT)) {
                const record = page.start + page.firstIndex;
                this.deleteFirstRecord(page);
                onEvict(record, page);
            }
            if (page.firstIndex === page.endIndex) {
                this.pages.delete(pageNumber);
            } else {
                start = Math.min(start, page.start + page.firstIndex);
                end = Math.max(end, page.start + page.endIndex);
            }
        });
        this.extent = { start, end };
    }

    private deleteFirstRecord(page: RecordPage): void {
        page.flags[page.firstIndex] = 0;
        page.peaks[page.firstIndex] = 0;
        this.recordCount--;
        while (page.firstIndex < page.endIndex && page.flags[page.firstIndex] === 0) {
            page.firstIndex++;
        }
    }
}
