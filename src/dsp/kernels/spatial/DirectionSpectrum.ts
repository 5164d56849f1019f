import {
    FIELD_BIN_COUNT, FIELD_WINDOW_SIZE, FREQUENCY_RANGE_COUNT,
    PARTICLE_POWER, PARTICLE_RANGE, PARTICLE_STRIDE, PARTICLE_X, PARTICLE_Y, PARTICLE_Z,
} from './constants';

/** Bands are half an octave wide, so four make a frequency range. */
const BAND_COUNT: i32 = FREQUENCY_RANGE_COUNT * 4;
const LOWEST_EDGE_HZ: f64 = 31.25;
const HIGHEST_EDGE_HZ: f64 = 20000;

/** Steps of the R2 sequence. Any run of its points covers the unit square evenly, so a small module can draw only the first few. */
const BAND_STEP: f64 = 0.7548776662466927;
const BIN_STEP: f64 = 0.5698402909980532;

/** Diffuseness is judged from this many bins on each side of a particle's bin. */
const NEIGHBOUR_BIN_COUNT: i32 = 3;
/** The variance of those bins' energy vectors at which sound counts as fully diffuse. */
const DIFFUSE_VARIANCE: f64 = 0.04;

/** For each FFT bin, the power summed over speakers and its energy vector: the power-weighted mean of the speakers' directions. */
export class DirectionSpectrum {
    private power: Float64Array = new Float64Array(FIELD_BIN_COUNT);
    private weightedX: Float64Array = new Float64Array(FIELD_BIN_COUNT);
    private weightedY: Float64Array = new Float64Array(FIELD_BIN_COUNT);
    private weightedZ: Float64Array = new Float64Array(FIELD_BIN_COUNT);
    /** The first bin of each band, then the end of the last band. */
    private bandEdges: Int32Array = new Int32Array(BAND_COUNT + 1);
    private bandPowers: Float64Array = new Float64Array(BAND_COUNT);
    private bandWeights: Float64Array = new Float64Array(BAND_COUNT);

    reset(sampleRate: f64): void {
        this.power.fill(0);
        this.weightedX.fill(0);
        this.weightedY.fill(0);
        this.weightedZ.fill(0);

        // The first band reaches down to the bin above DC.
        this.bandEdges[0] = 1;
        let edgeHz: f64 = LOWEST_EDGE_HZ;
        for (let band: i32 = 1; band <= BAND_COUNT; band++) {
            edgeHz = Math.min(edgeHz * Math.SQRT2, HIGHEST_EDGE_HZ);
            this.bandEdges[band] = Math.min(Math.ceil(edgeHz * (FIELD_WINDOW_SIZE as f64) / sampleRate), FIELD_BIN_COUNT as f64) as i32;
        }
    }

    /** Adds the power spectrum of a speaker in the direction (`x`, `y`, `z`). */
    addSpeaker(binPowers: Float64Array, x: f64, y: f64, z: f64): void {
        const power = this.power;
        const weightedX = this.weightedX;
        const weightedY = this.weightedY;
        const weightedZ = this.weightedZ;
        const endBin: i32 = this.bandEdges[BAND_COUNT];
        for (let bin: i32 = 1; bin < endBin; bin++) {
            const binPower: f64 = binPowers[bin];
            power[bin] += binPower;
            weightedX[bin] += binPower * x;
            weightedY[bin] += binPower * y;
            weightedZ[bin] += binPower * z;
        }
    }

    /** Fills `particles`, each from one bin. Different values of `seed` choose different bins. */
    sampleParticles(particles: Float32Array, seed: i32): void {
        const totalWeight: f64 = this.weighBands();
        if (totalWeight === 0) {
            particles.fill(0);
            return;
        }
        let sequenceIndex: f64 = (seed as f64) * (particles.length as f64);
        for (let offset: i32 = 0; offset < particles.length; offset += PARTICLE_STRIDE) {
            sequenceIndex++;
            const band: i32 = findWeightedIndex(this.bandWeights, 0, BAND_COUNT, totalWeight * getFraction(sequenceIndex * BAND_STEP));
            const bandPower: f64 = this.bandPowers[band];
            const targetPower: f64 = bandPower * getFraction(sequenceIndex * BIN_STEP);
            const bin: i32 = findWeightedIndex(this.power, this.bandEdges[band], this.bandEdges[band + 1], targetPower);
            this.writePosition(particles, offset, bin);
            particles[offset + PARTICLE_POWER] = bandPower;
            particles[offset + PARTICLE_RANGE] = (band >> 2) as f64;
        }
    }

    /** A band's share of the particles is the fourth root of its power, roughly its loudness, so quiet sounds show beside loud ones. */
    private weighBands(): f64 {
        const power = this.power;
        let totalWeight: f64 = 0;
        for (let band: i32 = 0; band < BAND_COUNT; band++) {
            const endBin: i32 = this.bandEdges[band + 1];
            let bandPower: f64 = 0;
            for (let bin: i32 = this.bandEdges[band]; bin < endBin; bin++) {
                bandPower += power[bin];
            }
            this.bandPowers[band] = bandPower;
            this.bandWeights[band] = Math.sqrt(Math.sqrt(bandPower));
            totalWeight += this.bandWeights[band];
        }
        return totalWeight;
    }

    /**
     * A panned sound stays at its energy vector, between its speakers. Diffuse sound has short vectors in random directions,
     * which would look like a source in the middle, so they are pushed out towards the wall. Their height is kept.
     */
    private writePosition(particles: Float32Array, offset: i32, bin: i32): void {
        const x: f64 = this.weightedX[bin] / this.power[bin];
        const y: f64 = this.weightedY[bin] / this.power[bin];
        const z: f64 = this.weightedZ[bin] / this.power[bin];
        const wallFraction: f64 = Math.sqrt((x * x + y * y) / (1 - z * z));
        const diffuseWallFraction: f64 = Math.cbrt(wallFraction);
        const scale: f64 = wallFraction > 0 ? 1 + this.getDiffuseness(bin) * (diffuseWallFraction / wallFraction - 1) : 1;
        particles[offset + PARTICLE_X] = x * scale;
        particles[offset + PARTICLE_Y] = y * scale;
        particles[offset + PARTICLE_Z] = z;
    }

    /** Returns 0 when the bins around `centreBin` agree on a direction, rising to 1 as they scatter. */
    private getDiffuseness(centreBin: i32): f64 {
        let power: f64 = 0;
        let sumX: f64 = 0;
        let sumY: f64 = 0;
        let sumZ: f64 = 0;
        let sumOfSquares: f64 = 0;
        for (let bin: i32 = centreBin - NEIGHBOUR_BIN_COUNT; bin <= centreBin + NEIGHBOUR_BIN_COUNT; bin++) {
            if (bin < 0 || bin >= FIELD_BIN_COUNT || this.power[bin] === 0) {
                continue;
            }
            const x: f64 = this.weightedX[bin];
            const y: f64 = this.weightedY[bin];
            const z: f64 = this.weightedZ[bin];
            power += this.power[bin];
            sumX += x;
            sumY += y;
            sumZ += z;
            sumOfSquares += (x * x + y * y + z * z) / this.power[bin];
        }
        const variance: f64 = sumOfSquares / power - (sumX * sumX + sumY * sumY + sumZ * sumZ) / (power * power);
        return Math.min(Math.max(variance / DIFFUSE_VARIANCE, 0), 1);
    }
}

function getFraction(value: f64): f64 {
    return value - Math.floor(value);
}

/** Returns the index, from `start` to before `end`, at which the running sum of `weights` passes `target`. Its weight is never zero. */
function findWeightedIndex(weights: Float64Array, start: i32, end: i32, target: f64): i32 {
    let foundIndex: i32 = start;
    let sum: f64 = 0;
    for (let index: i32 = start; index < end && sum <= target; index++) {
        const weight: f64 = weights[index];
        if (weight > 0) {
            foundIndex = index;
            sum += weight;
        }
    }
    return foundIndex;
}
