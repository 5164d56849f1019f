import { requireHandle } from '@/dsp/kernelInterface';
import { computeEnergyVector, getDirectionalSpeakers, sumSpeakerPowers, type Vector } from '@/dsp/spatial/directions';
import type { Analysis, AnalysisContext, AnalysisDefinition } from '../Analysis';

const INTERVAL_MS = 40;
export const SNAPSHOT_COUNT = 2000 / INTERVAL_MS;

const POWER_TIME_CONSTANT_MS = 120;
const POWER_SMOOTHING = 1 - Math.exp(-INTERVAL_MS / POWER_TIME_CONSTANT_MS);
/** A smoothed power below this, -130 dBFS, becomes zero. */
const SILENCE_POWER = 1e-13;

/** The sound field at one moment. Powers are scaled so that a full-scale sine is 1. */
export interface FieldSnapshot {
    /** Counts up by one for each snapshot. */
    sequence: number;
    /** Of every speaker but the LFE. */
    totalPower: number;
    energyVector: Vector;
    /** PARTICLE_STRIDE numbers for each particle. */
    particles: Float32Array;
    /** As `particles`, from the height speakers alone. */
    heightParticles: Float32Array;
}

export interface FieldReading {
    /** Audio time since the analysis started. */
    timeMs: number;
    /** In the order of the source's `speakers`. */
    channelPowers: readonly number[];
    /** The last 2 s, newest first. A painter needs no history of its own, so a skipped reading or a resize loses nothing. */
    snapshots: readonly FieldSnapshot[];
}

function createSoundFieldAnalysis({ kernels, sampleRate, speakers }: AnalysisContext): Analysis<FieldReading> {
    const handle = requireHandle(kernels.acquireSoundField(speakers.length, sampleRate), 'sound field');
    const directionalSpeakers = getDirectionalSpeakers(speakers);
    for (const { channel, direction } of directionalSpeakers) {
        kernels.setSoundFieldDirection(handle, channel, direction.x, direction.y, direction.z);
    }

    let sequence = 0;
    let channelPowers = speakers.map(() => 0);
    let snapshots: FieldSnapshot[] = [];

    return {
        process(firstChannel, offset, sampleCount) {
            kernels.processSoundField(handle, firstChannel, offset, sampleCount);
        },
        read() {
            sequence++;
            kernels.readSoundField(handle, sequence);
            channelPowers = channelPowers.map((previousPower, channel) => {
                const power = previousPower + POWER_SMOOTHING * (kernels.fieldPowersOutput[channel] - previousPower);
                return power < SILENCE_POWER ? 0 : power;
            });
            snapshots = snapshots.slice(0, SNAPSHOT_COUNT - 1);
            snapshots.unshift({
                sequence,
                totalPower: sumSpeakerPowers(directionalSpeakers, channelPowers),
                energyVector: computeEnergyVector(directionalSpeakers, channelPowers),
                particles: kernels.fieldParticlesOutput.slice(),
                heightParticles: kernels.heightParticlesOutput.slice(),
            });
            return { timeMs: sequence * INTERVAL_MS, channelPowers, snapshots };
        },
        release() {
            kernels.releaseSoundField(handle);
        },
    };
}

/** Where a source's energy is, by speaker and by frequency. Every spatial module on one source shares it. */
export const soundFieldAnalysis: AnalysisDefinition<FieldReading> = {
    key: 'sound-field',
    intervalMs: INTERVAL_MS,
    create: createSoundFieldAnalysis,
};
