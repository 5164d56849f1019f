import { HOPS_PER_RECORD, HOPS_PER_SECOND, MOMENTARY_HOP_COUNT } from './constants';
import { EnergyWindow } from './EnergyWindow';
import { KWeightingFilter } from './KWeightingFilter';
import { TruePeakDetector } from './TruePeakDetector';

/** Measures one source: its sliding loudness windows, and the energy, Max M and true peak of the record being played. */
export class LoudnessMeter {
    filter: KWeightingFilter = new KWeightingFilter();
    truePeak: TruePeakDetector = new TruePeakDetector();
    window: EnergyWindow = new EnergyWindow();
    /** The next block does not continue the previous one. */
    isSpliced: boolean = false;

    private sampleRate: f64 = 0;
    private sampleInSecond: i32 = 0;
    private hopEnergy: f64 = 0;
    private hopSampleCount: i32 = 0;
    /** Finished hops of this pass, counted up to the length of a momentary window. */
    private passHopCount: i32 = 0;
    private recordEnergy: f64 = 0;
    private maxMomentaryEnergy: f64 = 0;

    reset(sampleRate: i32, channelCount: i32): void {
        this.sampleRate = sampleRate;
        this.filter.reset(channelCount);
        this.truePeak.reset(channelCount);
        this.isSpliced = false;
        this.startPass(0);
        this.window.reset(this.sampleRate / HOPS_PER_SECOND);
    }

    startPass(sampleInSecond: i32): void {
        if (this.hopSampleCount > 0) {
            this.finishHop();
        }
        this.sampleInSecond = sampleInSecond;
        this.passHopCount = 0;
        this.truePeak.discardHistory();
        this.startRecord();
    }

    startRecord(): void {
        this.recordEnergy = 0;
        this.maxMomentaryEnergy = 0;
        this.truePeak.startRecord();
    }

    process(samples: Float32Array, flags: Uint8Array, firstChannel: i32, offset: i32, sampleCount: i32): void {
        if (this.isSpliced) {
            this.filter.prime(samples, firstChannel, offset);
            this.isSpliced = false;
        }
        this.truePeak.process(samples, flags, firstChannel, offset, sampleCount);

        for (let doneCount: i32 = 0; doneCount < sampleCount;) {
            const remainingInHop: i32 = this.getHopEnd() - this.sampleInSecond;
            const count: i32 = Math.min(remainingInHop, sampleCount - doneCount) as i32;
            const energy: f64 = this.filter.process(samples, flags, firstChannel, offset + doneCount, count);
            this.hopEnergy += energy;
            this.recordEnergy += energy;
            this.hopSampleCount += count;
            this.sampleInSecond = (this.sampleInSecond + count) % (this.sampleRate as i32);
            doneCount += count;
            if (count === remainingInHop) {
                this.finishHop();
            }
        }
    }

    /** The part of the record that has not been played counts as silence. */
    getRecordPower(): f64 {
        return this.recordEnergy * HOPS_PER_SECOND / (this.sampleRate * HOPS_PER_RECORD);
    }

    /** Includes the window that ends in the unfinished hop, whose remainder counts as silence. */
    getMaxMomentaryPower(): f64 {
        const energy: f64 = Math.max(this.maxMomentaryEnergy, this.getOpenWindowEnergy());
        return energy * HOPS_PER_SECOND / (this.sampleRate * MOMENTARY_HOP_COUNT);
    }

    private getHopEnd(): i32 {
        const hop: f64 = Math.floor((this.sampleInSecond as f64) * HOPS_PER_SECOND / this.sampleRate);
        return Math.ceil((hop + 1) * this.sampleRate / HOPS_PER_SECOND) as i32;
    }

    /** The energy of the momentary window that ends with the current hop; zero if it would begin before this pass. */
    private getOpenWindowEnergy(): f64 {
        const earlierHopCount: i32 = MOMENTARY_HOP_COUNT - 1;
        if (this.hopSampleCount === 0 || this.passHopCount < earlierHopCount) {
            return 0;
        }
        return this.window.getEnergy(earlierHopCount) + this.hopEnergy;
    }

    private finishHop(): void {
        this.maxMomentaryEnergy = Math.max(this.maxMomentaryEnergy, this.getOpenWindowEnergy());
        this.window.addHop(this.hopEnergy, this.hopSampleCount);
        this.hopEnergy = 0;
        this.hopSampleCount = 0;
        if (this.passHopCount < MOMENTARY_HOP_COUNT) {
            this.passHopCount++;
        }
        this.filter.flushDecayedState();
    }
}
