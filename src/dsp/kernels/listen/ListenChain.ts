import { MAX_CHANNELS } from '../limits';
import { MAX_OUTPUT_FRAMES } from './constants';
import { DriftResampler } from './DriftResampler';
import { Limiter } from './Limiter';
import { StereoMixer } from './StereoMixer';

/** Time constant of a gain change, and so of the fade in. */
const GAIN_SMOOTHING_SECONDS: f64 = 0.01;
const INT16_SCALE: f64 = 32768;

/** Interleaved 16-bit stereo. */
export const listenOutput: Int16Array = new Int16Array(2 * MAX_OUTPUT_FRAMES);

const samples = new Float64Array(2 * MAX_OUTPUT_FRAMES);

function writeOutput(frameCount: i32): i32 {
    for (let index: i32 = 0; index < 2 * frameCount; index++) {
        listenOutput[index] = Math.floor(INT16_SCALE * samples[index] + 0.5) as i32;
    }
    return frameCount;
}

/** Downmix, drift correction, gain and limiter, in that order. */
export class ListenChain {
    readonly mixer: StereoMixer = new StereoMixer(MAX_CHANNELS);
    private resampler: DriftResampler = new DriftResampler();
    private limiter: Limiter = new Limiter();
    /** The square root is what is smoothed, so that a fade in starts with no corner. */
    private gainRoot: f64 = 0;
    private smoothingRate: f64 = 0;

    /** Leaves the mixer with no channels. The audio that follows fades in. */
    reset(sampleRate: f64): void {
        this.mixer.removeChannels();
        this.resampler.reset();
        this.limiter.setSampleRate(sampleRate);
        this.gainRoot = 0;
        this.smoothingRate = 1 / (GAIN_SMOOTHING_SECONDS * sampleRate);
    }

    process(sampleCount: i32, targetGain: f64, speed: f64): i32 {
        this.mixer.mix(0, 0, sampleCount);
        const frameCount: i32 = this.resampler.process(sampleCount, speed, samples);

        const smoothingRate: f64 = this.smoothingRate;
        const targetRoot: f64 = Math.sqrt(targetGain);
        let gainRoot: f64 = this.gainRoot;
        for (let index: i32 = 0; index < 2 * frameCount; index += 2) {
            gainRoot += (targetRoot - gainRoot) * smoothingRate;
            samples[index] *= gainRoot * gainRoot;
            samples[index + 1] *= gainRoot * gainRoot;
        }
        this.gainRoot = gainRoot;

        this.limiter.process(samples, frameCount);
        return writeOutput(frameCount);
    }

    /** The fade needs no further input, because it is applied to what the limiter still holds. */
    fadeOut(): i32 {
        const frameCount: i32 = this.limiter.drain(samples);
        for (let frame: i32 = 0; frame < frameCount; frame++) {
            const remaining: f64 = ((frameCount - 1 - frame) as f64) / (frameCount as f64);
            const gain: f64 = remaining * remaining * (3 - 2 * remaining);
            samples[2 * frame] *= gain;
            samples[2 * frame + 1] *= gain;
        }
        return writeOutput(frameCount);
    }
}
