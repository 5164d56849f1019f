import type { RecordRange } from '../types';
import { GatingHistogram } from './GatingHistogram';
import type { RecordPage } from './RecordPage';
import type { RecordStore } from './RecordStore';

/** Records in a 400 ms gating block and in a 3 s short-term window. */
export const BLOCK_LENGTH = 4;
export const SHORT_TERM_LENGTH = 30;

/** Bounds the work that a query can inherit from earlier writes. */
const MAX_PENDING_CHANGE_COUNT = 64;

/** The mean of `length` powers from `start`. It is summed afresh: a sliding sum would bury a quiet window after a loud one. */
export function getMeanPower(powers: number[], start: number, length: number): number {
    let sum = 0;
    for (let index = start; index < start + length; index++) {
        sum += powers[index];
    }
    return sum / length;
}

/**
 * Keeps the blocks and short-term windows of a store in step with its records' powers, and gates those that lie wholly between
 * the in and out points. A window is numbered by its last record.
 */
export class LoudnessWindows {
    private readonly blocks = new GatingHistogram();
    private readonly shortTerms = new GatingHistogram();
    private range: RecordRange = { start: -Infinity, end: Infinity };
    /** Each change touches thirty short-term windows, so changes are collected and their windows recomputed together. */
    private changedRecords: number[] = [];

    /** `onShortTermChange` is told which stored short-term powers were recomputed. */
    constructor(private readonly store: RecordStore, private readonly onShortTermChange: (start: number, end: number) => void) {}

    setPower(record: number, page: RecordPage, power: number): void {
        const powers = this.store.readPowers(record - BLOCK_LENGTH + 1, record + BLOCK_LENGTH);
        this.countBlocks(record, powers, -1);
        page.powers[record - page.start] = power;
        powers[BLOCK_LENGTH - 1] = page.powers[record - page.start];
        this.countBlocks(record, powers, 1);

        this.changedRecords.push(record);
        if (this.changedRecords.length >= MAX_PENDING_CHANGE_COUNT) {
            this.refreshShortTerms();
        }
    }

    /** Brings every stored short-term power up to date. */
    refreshShortTerms(): void {
        if (this.changedRecords.length === 0) {
            return;
        }
        const records = this.changedRecords;
        this.changedRecords = [];
        let runStart = records[0];
        records.forEach((record, index) => {
            if (records[index + 1] !== record + 1) {
                this.recomputeShortTerms(runStart, record + SHORT_TERM_LENGTH);
                runStart = records[index + 1];
            }
        });
    }

    /** The gated windows of `range`. Moving a bound costs one step for each record that it passes. */
    select(range: RecordRange): { blocks: GatingHistogram; shortTerms: GatingHistogram } {
        this.refreshShortTerms();
        const { start, end } = this.range;
        if (range.start !== start) {
            this.moveRange({ start: range.start, end }, Math.min(start, range.start), Math.max(start, range.start) + SHORT_TERM_LENGTH);
        }
        if (range.end !== end) {
            this.moveRange(range, Math.min(end, range.end), Math.max(end, range.end));
        }
        return { blocks: this.blocks, shortTerms: this.shortTerms };
    }

    /** Only windows `affectedStart` to `affectedEnd` may enter or leave the range. */
    private moveRange(range: RecordRange, affectedStart: number, affectedEnd: number): void {
        this.countWindows(affectedStart, affectedEnd, -1);
        this.range = range;
        this.countWindows(affectedStart, affectedEnd, 1);
    }

    private countWindows(start: number, end: number, count: 1 | -1): void {
        this.store.visitPages(Math.max(start, this.range.start), Math.min(end, this.range.end), (partStart, partEnd, page) => {
            this.countBlocks(partStart, this.store.readPowers(partStart - BLOCK_LENGTH + 1, partEnd), count);
            for (let record = partStart; record < partEnd; record++) {
                if (this.isInRange(record, SHORT_TERM_LENGTH)) {
                    this.shortTerms.add(page.shortTermPowers[record - page.start], count);
                }
            }
        });
    }

    /** Adds or removes every block of `powers`, the first of which ends with `firstRecord`. */
    private countBlocks(firstRecord: number, powers: number[], count: 1 | -1): void {
        for (let index = 0; index + BLOCK_LENGTH <= powers.length; index++) {
            if (this.isInRange(firstRecord + index, BLOCK_LENGTH)) {
                this.blocks.add(getMeanPower(powers, index, BLOCK_LENGTH), count);
            }
        }
    }

    private recomputeShortTerms(start: number, end: number): void {
        const storedEnd = Math.min(end, this.store.extent?.end ?? start);
        const powers = this.store.readPowers(start - SHORT_TERM_LENGTH + 1, storedEnd);
        for (let record = start; record < storedEnd; record++) {
            const page = this.store.findPage(record);
            if (!page) {
                continue;
            }
            const previousPower = page.shortTermPowers[record - page.start];
            const power = Math.fround(getMeanPower(powers, record - start, SHORT_TERM_LENGTH));
            page.shortTermPowers[record - page.start] = power;
            if (power !== previousPower && this.isInRange(record, SHORT_TERM_LENGTH)) {
                this.shortTerms.add(previousPower, -1);
                this.shortTerms.add(power, 1);
            }
        }
        this.onShortTermChange(start, storedEnd);
    }

    private isInRange(lastRecord: number, length: number): boolean {
        return lastRecord - length + 1 >= this.range.start && lastRecord < this.range.end;
    }
}
