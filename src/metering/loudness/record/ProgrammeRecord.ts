import { TRUE_PEAK_DELAY } from '@/dsp/kernels/loudness/constants';
import { Emitter } from '@/utility/Emitter';
import type { PlayedSpan, RecordMeasurement } from '../SourceMeter';
import { BLOCK_LENGTH, getMeanPower, LoudnessWindows } from './LoudnessWindows';
import { RangeSet } from './RangeSet';
import { encodeLevel, IS_CLIPPED, IS_PEAK_DELAYED, IS_STORED, NO_POWER, PEAK_CHANNEL_MASK, type RecordPage } from './RecordPage';
import { RecordStore } from './RecordStore';
import { createRecordSummaries } from './recordSummary';

/** A replayed record whose power is within 1% (0.04 LU) of the stored one is taken to hold the same audio. */
const UNCHANGED_POWER_TOLERANCE = 0.01;

/** One source's stored programme, and the rules by which a pass changes it. `queries.ts` reads it. */
export class ProgrammeRecord {
    readonly store = new RecordStore();
    readonly summaries = createRecordSummaries(this.store);
    readonly windows = new LoudnessWindows(this.store, (start, end) => this.summaries.invalidate(start, end));
    readonly gaps = new RangeSet();
    /** The records that were fully played, whether their audio was measured or lost. */
    readonly played = new RangeSet();
    /** Emits the number of each record whose power was written or dropped. */
    readonly powerChanges = new Emitter<number>();

    /** The start of a record in which a pass ended. A pass that resumes at the same sample completes it. */
    private partialRecord: { record: number; to: number; power: number } | null = null;
    /** The delayed peak of the record just replaced by the same audio, kept until the pass has measured that peak again. */
    private displacedPeak: { amplitude: number; flags: number } | null = null;

    /** Stores a record that a pass has left, by reaching its end or by ending. */
    write(record: number, span: PlayedSpan, measurement: RecordMeasurement): void {
        const { from, to } = span;
        if (this.displacedPeak && to < TRUE_PEAK_DELAY) {
            this.raisePeak(record - 1, this.displacedPeak.amplitude, this.displacedPeak.flags);
        }
        this.displacedPeak = null;
        if (from === to) {
            return;
        }

        const earlierPart = this.partialRecord?.record === record && this.partialRecord.to === from ? this.partialRecord : null;
        const isPlayedFromStart = from === 0 || earlierPart !== null;
        const power = measurement.power + (earlierPart?.power ?? 0);
        this.partialRecord = isPlayedFromStart && to < span.length ? { record, to, power } : null;
        if (isPlayedFromStart && to === span.length) {
            this.writeWholeRecord(record, power, span.preRollRecordCount);
        } else if (this.isGapAtProgrammeEnd(record, span)) {
            this.gaps.delete(record, record + 1);
            this.played.delete(record, record + 1);
        }
        this.raiseMaxima(record, measurement);
        this.store.evictOldest(this.handleEviction);
    }

    /** All that a partly played record may do. Repeating it as the record grows gives the same result as doing it once. */
    raiseMaxima(record: number, measurement: RecordMeasurement): void {
        if (measurement.delayedPeak > 0) {
            this.raisePeak(record - 1, measurement.delayedPeak, measurement.delayedPeakChannel | IS_PEAK_DELAYED);
        }
        const page = this.raisePeak(record, measurement.peak, measurement.peakChannel);
        const index = record - page.start;
        const maxMomentaryCode = Math.max(page.maxMomentaryCodes[index], encodeLevel(measurement.maxMomentaryPower));
        const flags = page.flags[index] | (measurement.isClipped ? IS_CLIPPED : 0);
        if (maxMomentaryCode !== page.maxMomentaryCodes[index] || flags !== page.flags[index]) {
            page.maxMomentaryCodes[index] = maxMomentaryCode;
            page.flags[index] = flags;
            this.summaries.invalidate(record, record + 1);
        }
    }

    /** An earlier pass's records stay under the gap, because only a fully played record replaces another. */
    markGap(start: number, end: number): void {
        this.gaps.add(start, end);
        this.played.add(start, end);
    }

    /** A programme can start or end inside a record. No replay covers that record in full, so playing its inner part heals it. */
    private isGapAtProgrammeEnd(record: number, { from, to, length }: PlayedSpan): boolean {
        const extent = this.played.getExtent();
        const [storedPower] = this.store.readPowers(record, record + 1);
        if (!extent || extent.end - extent.start === 1 || !Number.isNaN(storedPower)) {
            return false;
        }
        return (record === extent.start && to === length) || (record === extent.end - 1 && from === 0);
    }

    private writeWholeRecord(record: number, power: number, preRollRecordCount: number): void {
        const page = this.store.allocate(record);
        const index = record - page.start;
        const storedPower = page.powers[index];
        const areFiltersSettled = preRollRecordCount >= 1;
        const isMissing = Number.isNaN(storedPower) || this.gaps.findRun(record, record + 1) !== null;
        if (!areFiltersSettled && !isMissing) {
            return;
        }

        const isUnchanged = Math.abs(power - storedPower) <= UNCHANGED_POWER_TOLERANCE * storedPower;
        this.setPower(record, page, power);
        if (!isUnchanged) {
            this.recomputeMaxMomentary(record);
        }
        if (preRollRecordCount >= BLOCK_LENGTH) {
            // The pass has measured every window that ends in this record.
            page.maxMomentaryCodes[index] = 0;
        }
        if (areFiltersSettled) {
            if (isUnchanged && page.flags[index] & IS_PEAK_DELAYED) {
                this.displacedPeak = { amplitude: page.peaks[index], flags: page.flags[index] & (PEAK_CHANNEL_MASK | IS_PEAK_DELAYED) };
            }
            page.peaks[index] = 0;
            page.flags[index] = IS_STORED;
        }
        this.gaps.delete(record, record + 1);
        this.played.add(record, record + 1);
        this.summaries.invalidate(record, record + 1);
    }

    private setPower(record: number, page: RecordPage, power: number): void {
        this.windows.setPower(record, page, power);
        this.powerChanges.emit(record);
    }

    /** The stored 10 ms windows that touch `changedRecord` are void. The stored powers still give one window in every 100 ms. */
    private recomputeMaxMomentary(changedRecord: number): void {
        const end = Math.min(changedRecord + BLOCK_LENGTH + 1, this.store.extent?.end ?? changedRecord);
        const powers = this.store.readPowers(changedRecord - BLOCK_LENGTH + 1, end);
        for (let record = changedRecord; record < end; record++) {
            const page = this.store.findPage(record);
            if (page) {
                page.maxMomentaryCodes[record - page.start] = encodeLevel(getMeanPower(powers, record - changedRecord, BLOCK_LENGTH));
            }
        }
        this.summaries.invalidate(changedRecord, end);
    }

    /** `peakFlags` holds the channel and IS_PEAK_DELAYED. Returns the record's page. */
    private raisePeak(record: number, amplitude: number, peakFlags: number): RecordPage {
        const page = this.store.allocate(record);
        const index = record - page.start;
        if (Math.fround(amplitude) > page.peaks[index]) {
            page.peaks[index] = amplitude;
            page.flags[index] = (page.flags[index] & (IS_STORED | IS_CLIPPED)) | peakFlags;
            this.summaries.invalidate(record, record + 1);
        }
        return page;
    }

    /** Removes an evicted record from every window, along with the gap that leads up to it. */
    private readonly handleEviction = (record: number, page: RecordPage): void => {
        this.setPower(record, page, NO_POWER);
        this.recomputeMaxMomentary(record);
        if (page.firstIndex === page.endIndex) {
            // The page is about to be freed, and its short-term windows must leave the gate first.
            this.windows.refreshShortTerms();
        }
        const start = this.gaps.findRun(record - 1, record)?.start ?? record;
        this.gaps.delete(start, record + 1);
        this.played.delete(start, record + 1);
    };
}
