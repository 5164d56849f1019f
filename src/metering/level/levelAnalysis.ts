import { dbToAmplitude } from '@/dsp/decibels';
import { requireHandle } from '@/dsp/kernelInterface';
import { LEVEL_FIELD_COUNT, RMS_BIN_COUNT } from '@/dsp/kernels/level/constants';
import { type Ballistics, BALLISTICS_DESIGNS } from '@/dsp/level/ballistics';
import type { Weighting } from '@/dsp/level/weightingCurves';
import { designWeightingFilter } from '@/dsp/level/weightingFilters';
import type { AnalysisContext, AnalysisDefinition } from '../Analysis';

interface LevelOptions {
    ballistics: Ballistics;
    rmsWindowMs: number;
    weighting: Weighting;
}

export interface LevelReading {
    /** A copy of the kernel's `levelOutput`. */
    levels: Int16Array;
    /** Bit `c` stays set from an over on channel `c` until `clearOvers`. */
    overMask: number;
    clearOvers(): void;
}

/** Short enough that a 40 ms nudge is visible, and no shorter than one bin of the longest RMS window. */
export const LEVEL_INTERVAL_MS = 20;
const PEAK_HOLD_MS = 2000;

function acquireMeter({ kernels, sampleRate, speakers }: AnalysisContext, { ballistics, rmsWindowMs, weighting }: LevelOptions): number {
    const binSampleCount = Math.round(sampleRate * rmsWindowMs / 1000 / RMS_BIN_COUNT);
    const handle = requireHandle(kernels.acquireLevelMeter(speakers.length, binSampleCount), 'level');
    for (const { b0, b1, b2, a1, a2 } of designWeightingFilter(weighting, sampleRate)) {
        kernels.addLevelWeightingStage(handle, b0, b1, b2, a1, a2);
    }

    const { fallDbPerSecond, quasiPeak } = BALLISTICS_DESIGNS[ballistics];
    if (quasiPeak) {
        const getAttackFactor = (timeConstantMs: number): number => 1 - Math.exp(-1000 / (timeConstantMs * sampleRate));
        kernels.enableLevelQuasiPeak(
            handle,
            getAttackFactor(quasiPeak.fastAttackMs),
            getAttackFactor(quasiPeak.slowAttackMs),
            dbToAmplitude(-fallDbPerSecond / sampleRate),
            dbToAmplitude(quasiPeak.makeUpDb),
        );
    }
    return handle;
}

export function defineLevelAnalysis(options: LevelOptions): AnalysisDefinition<LevelReading> {
    const fallFactor = dbToAmplitude(-BALLISTICS_DESIGNS[options.ballistics].fallDbPerSecond * LEVEL_INTERVAL_MS / 1000);
    return {
        key: `level ${options.ballistics} ${options.rmsWindowMs} ${options.weighting}`,
        intervalMs: LEVEL_INTERVAL_MS,
        create(context) {
            const { kernels } = context;
            const handle = acquireMeter(context, options);
            const valueCount = context.speakers.length * LEVEL_FIELD_COUNT;
            const clearOvers = (): void => kernels.clearLevelOvers(handle);
            return {
                process: (firstChannel, offset, sampleCount) => kernels.processLevels(handle, firstChannel, offset, sampleCount),
                read() {
                    const overMask = kernels.readLevels(handle, fallFactor, PEAK_HOLD_MS / LEVEL_INTERVAL_MS);
                    return { levels: kernels.levelOutput.slice(0, valueCount), overMask, clearOvers };
                },
                release: () => kernels.releaseLevelMeter(handle),
            };
        },
    };
}
