import { MAX_SOURCE_CHANNELS } from '../limits';
import { mixedLeft, mixedRight, StereoMixer } from '../listen/StereoMixer';
import { VECTORSCOPE_RADIUS } from './constants';
import { DECIMAL_POINT, MOVE_TO, RELATIVE_HORIZONTAL_LINE_TO, writeCharacter, writeCommand, writeInteger } from './pathText';
import { StereoEnergy } from './StereoEnergy';

const DOTS_PER_INTERVAL: i32 = 400;
/** The spacing is random, so an interval can have a few more dots than the mean. */
const MAX_DOTS: i32 = 512;

/** Automatic gain puts the recent peak at this fraction of the radius. */
const PEAK_RADIUS: f64 = 0.94;
/** 6 dB a second at 25 readings a second. */
const PEAK_RELEASE: f64 = 0.9727;
const MAX_GAIN: f64 = 1000;
/** -120 dBFS. A quieter interval draws nothing. */
const SILENCE_AMPLITUDE: f64 = 1e-6;

/** Catmull-Rom interpolation at `fraction` of the way from `b` to `c`. */
function interpolate(a: f64, b: f64, c: f64, d: f64, fraction: f64): f64 {
    return b + 0.5 * fraction * (c - a + fraction * (2 * a - 5 * b + 4 * c - d + fraction * (3 * (b - c) + d - a)));
}

/** A line a tenth of a unit long, which a round line cap turns into a dot. */
function writeDot(offset: i32, x: i32, y: i32): i32 {
    const end: i32 = writeCharacter(writeCommand(offset, MOVE_TO, x, y), RELATIVE_HORIZONTAL_LINE_TO);
    return writeInteger(writeCharacter(end, DECIMAL_POINT), 1);
}

/**
 * Plots mid, (L + R) / 2, against side, (R - L) / 2. Dots are taken at random times between samples: a fixed stride
 * would draw a tone whose period is a multiple of it as a few isolated points.
 */
export class Vectorscope {
    readonly mixer: StereoMixer = new StereoMixer(MAX_SOURCE_CHANNELS);
    /** The magnification of the latest reading. At 1, full scale on both channels reaches the rim. */
    gain: f64 = 1;
    private energy: StereoEnergy = new StereoEnergy();
    private dotMids: Float32Array = new Float32Array(MAX_DOTS);
    private dotSides: Float32Array = new Float32Array(MAX_DOTS);
    /** Dot 0 is always the interval's peak, so that no click goes undrawn. */
    private dotCount: i32 = 1;
    /** The last three mids, oldest first, then the last three sides. */
    private history: Float64Array = new Float64Array(6);
    private meanSpacing: f64 = 1;
    private samplesUntilDot: f64 = 0;
    private randomState: i32 = 1;
    private intervalPeakPower: f64 = 0;
    private recentPeak: f64 = 0;

    reset(intervalSampleCount: f64): void {
        this.mixer.removeChannels();
        this.energy.reset();
        this.history.fill(0);
        this.meanSpacing = intervalSampleCount / (DOTS_PER_INTERVAL as f64);
        this.dotCount = 1;
        this.samplesUntilDot = 0;
        this.randomState = 1;
        this.intervalPeakPower = 0;
        this.recentPeak = 0;
    }

    process(firstChannel: i32, offset: i32, sampleCount: i32): void {
        this.mixer.mix(firstChannel, offset, sampleCount);
        this.energy.addMix(sampleCount);
        const history = this.history;
        let mid0: f64 = history[0], mid1: f64 = history[1], mid2: f64 = history[2];
        let side0: f64 = history[3], side1: f64 = history[4], side2: f64 = history[5];
        let samplesUntilDot: f64 = this.samplesUntilDot;

        for (let index: i32 = 0; index < sampleCount; index++) {
            const mid: f64 = 0.5 * (mixedLeft[index] + mixedRight[index]);
            const side: f64 = 0.5 * (mixedRight[index] - mixedLeft[index]);
            this.trackPeak(mid, side);
            for (; samplesUntilDot < 1; samplesUntilDot += this.getRandomSpacing()) {
                this.addDot(interpolate(mid0, mid1, mid2, mid, samplesUntilDot), interpolate(side0, side1, side2, side, samplesUntilDot));
            }
            samplesUntilDot -= 1;
            mid0 = mid1;
            mid1 = mid2;
            mid2 = mid;
            side0 = side1;
            side1 = side2;
            side2 = side;
        }

        this.samplesUntilDot = samplesUntilDot;
        history[0] = mid0;
        history[1] = mid1;
        history[2] = mid2;
        history[3] = side0;
        history[4] = side1;
        history[5] = side2;
    }

    /** Ends an interval, writes its dots to `pathTextOutput`, and returns the text's length. */
    read(): i32 {
        this.energy.read();
        const peak: f64 = Math.sqrt(this.intervalPeakPower);
        const dotCount: i32 = peak < SILENCE_AMPLITUDE ? 0 : this.dotCount;
        this.recentPeak = Math.max(Math.max(peak, this.recentPeak * PEAK_RELEASE), PEAK_RADIUS / MAX_GAIN);
        this.gain = PEAK_RADIUS / this.recentPeak;
        this.intervalPeakPower = 0;
        this.dotCount = 1;

        const scale: f64 = this.gain * (VECTORSCOPE_RADIUS as f64);
        let length: i32 = 0;
        for (let dot: i32 = 0; dot < dotCount; dot++) {
            const x: i32 = Math.floor(0.5 + scale * this.dotSides[dot]) as i32;
            const y: i32 = Math.floor(0.5 - scale * this.dotMids[dot]) as i32;
            length = writeDot(length, x, y);
        }
        return length;
    }

    private trackPeak(mid: f64, side: f64): void {
        const power: f64 = mid * mid + side * side;
        if (power > this.intervalPeakPower) {
            this.intervalPeakPower = power;
            this.dotMids[0] = mid;
            this.dotSides[0] = side;
        }
    }

    private addDot(mid: f64, side: f64): void {
        this.trackPeak(mid, side);
        if (this.dotCount < MAX_DOTS) {
            this.dotMids[this.dotCount] = mid;
            this.dotSides[this.dotCount] = side;
            this.dotCount++;
        }
    }

    /** Uniform from 0.5 to 1.5 times the mean, by xorshift32. */
    private getRandomSpacing(): f64 {
        let state: i32 = this.randomState;
        state ^= state << 13;
        state ^= state >>> 17;
        state ^= state << 5;
        this.randomState = state;
        return this.meanSpacing * (1 + (state as f64) / 4294967296);
    }
}
