import { pcm } from '../frame';
import { MAX_SOURCE_CHANNELS } from '../limits';
import { AMPLITUDE_FLOOR } from './constants';

/** The rectifier of a DIN or BBC meter: two integrators that charge at different rates and discharge at one. */
export class QuasiPeakDetector {
    isEnabled: boolean = false;
    private fastAttack: f64 = 0;
    private slowAttack: f64 = 0;
    private decay: f64 = 0;
    private gain: f64 = 0;
    private fastCharges: Float64Array = new Float64Array(MAX_SOURCE_CHANNELS);
    private slowCharges: Float64Array = new Float64Array(MAX_SOURCE_CHANNELS);

    enable(fastAttack: f64, slowAttack: f64, decay: f64, gain: f64): void {
        this.isEnabled = true;
        this.fastAttack = fastAttack;
        this.slowAttack = slowAttack;
        this.decay = decay;
        this.gain = gain;
        this.fastCharges.fill(0);
        this.slowCharges.fill(0);
    }

    /** Returns the highest reading over `count` samples from `start` of `pcm`. */
    measurePeak(channel: i32, start: i32, count: i32): f64 {
        const fastAttack: f64 = this.fastAttack;
        const slowAttack: f64 = this.slowAttack;
        const decay: f64 = this.decay;
        const fastRetention: f64 = decay * (1 - fastAttack);
        const slowRetention: f64 = decay * (1 - slowAttack);
        let fast: f64 = this.fastCharges[channel];
        let slow: f64 = this.slowCharges[channel];
        let highestSum: f64 = 0;
        for (let index: i32 = start; index < start + count; index++) {
            const sample: f64 = pcm[index];
            const magnitude: f64 = Math.abs(sample);
            fast = Math.max(fast * decay, fast * fastRetention + magnitude * fastAttack);
            slow = Math.max(slow * decay, slow * slowRetention + magnitude * slowAttack);
            highestSum = Math.max(highestSum, fast + slow);
        }
        this.fastCharges[channel] = highestSum < AMPLITUDE_FLOOR ? 0 : fast;
        this.slowCharges[channel] = highestSum < AMPLITUDE_FLOOR ? 0 : slow;
        return highestSum * 0.5 * this.gain;
    }
}
