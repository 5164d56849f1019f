import { MAX_SOURCE_CHANNELS } from '../limits';
import { PowerSpectrum } from './PowerSpectrum';
import { SampleRing } from './SampleRing';

/** The power spectrum of a source at one resolution. */
export class SpectrumStage {
    private rings: SampleRing[] = [];
    private ringCount: i32 = 0;
    private spectrum: PowerSpectrum;
    private binPowers: Float32Array;

    constructor(spectrum: PowerSpectrum) {
        this.spectrum = spectrum;
        this.binPowers = new Float32Array((spectrum.silence.samples.length >> 1) + 1);
        for (let channel: i32 = 0; channel < MAX_SOURCE_CHANNELS; channel++) {
            this.rings.push(spectrum.silence);
        }
    }

    reset(): void {
        this.ringCount = 0;
        this.binPowers.fill(0);
    }

    addChannel(ring: SampleRing): void {
        this.rings[this.ringCount] = ring;
        this.ringCount++;
    }

    /** Transforms the latest window of each channel that is not silent. A `windowCount` of 1 starts a new average. */
    transform(windowCount: i32): void {
        const spectrum = this.spectrum;
        let unpaired = spectrum.silence;
        for (let channel: i32 = 0; channel < this.ringCount; channel++) {
            const ring = this.rings[channel];
            if (unpaired.isSilent()) {
                unpaired = ring;
            } else if (!ring.isSilent()) {
                spectrum.addPair(unpaired, ring);
                unpaired = spectrum.silence;
            }
        }
        if (!unpaired.isSilent()) {
            spectrum.addPair(unpaired, spectrum.silence);
        }
        spectrum.averageInto(this.binPowers, windowCount);
    }

    /** Power between two fractional bins. Bin `k` spans `k - 0.5` to `k + 0.5`, and counts for the part that is in range. */
    getBandPower(lowerBin: f64, upperBin: f64): f64 {
        const binPowers = this.binPowers;
        const lastBin: i32 = Math.min(Math.floor(upperBin + 0.5), (binPowers.length - 1) as f64) as i32;
        let power: f64 = 0;
        for (let bin: i32 = Math.floor(lowerBin + 0.5) as i32; bin <= lastBin; bin++) {
            const centre: f64 = bin as f64;
            power += binPowers[bin] * (Math.min(upperBin, centre + 0.5) - Math.max(lowerBin, centre - 0.5));
        }
        return power;
    }
}
