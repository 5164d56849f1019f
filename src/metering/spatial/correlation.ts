import type { Kernels } from '@/dsp/kernelInterface';
import { SUM_LEFT, SUM_LEFT_SQUARED, SUM_PRODUCT, SUM_RIGHT, SUM_RIGHT_SQUARED, SUM_STRIDE } from '@/dsp/kernels/spatial/constants';
import { type Correlation, CORRELATION_INTERVAL_MS, CorrelationWindow } from '@/dsp/spatial/CorrelationWindow';
import type { Source } from '@/stream/session';
import type { Analysis, AnalysisDefinition } from '../Analysis';
import { getDownmixGains } from '../listen/downmix';

export interface CorrelationReading {
    /** Audio time since the analysis started. */
    timeMs: number;
    /** One for each pair. Null while either side is silent. */
    correlations: ReadonlyArray<Correlation | null>;
}

type SumBlock = (firstChannel: number, offset: number, sampleCount: number) => void;

/** `sumBlock` must leave the sums of `pairCount` pairs in `correlationSumsOutput`. */
function createCorrelationAnalysis(pairCount: number, kernels: Kernels, sumBlock: SumBlock): Analysis<CorrelationReading> {
    const blockSums = kernels.correlationSumsOutput;
    const windows = Array.from({ length: pairCount }, () => new CorrelationWindow());
    const sumCount = pairCount * SUM_STRIDE;
    const sums = new Array<number>(sumCount).fill(0);
    let summedSampleCount = 0;
    let timeMs = 0;

    return {
        process(firstChannel, offset, sampleCount) {
            sumBlock(firstChannel, offset, sampleCount);
            for (let index = 0; index < sumCount; index++) {
                sums[index] += blockSums[index];
            }
            summedSampleCount += sampleCount;
        },
        read() {
            const correlations = windows.map((window, pair) => {
                // The means are taken out, so that a DC offset is not mistaken for correlated sound.
                const start = pair * SUM_STRIDE;
                const leftMean = sums[start + SUM_LEFT] / summedSampleCount;
                const rightMean = sums[start + SUM_RIGHT] / summedSampleCount;
                return window.addInterval(
                    sums[start + SUM_LEFT_SQUARED] / summedSampleCount - leftMean * leftMean,
                    sums[start + SUM_RIGHT_SQUARED] / summedSampleCount - rightMean * rightMean,
                    sums[start + SUM_PRODUCT] / summedSampleCount - leftMean * rightMean,
                );
            });
            sums.fill(0);
            summedSampleCount = 0;
            timeMs += CORRELATION_INTERVAL_MS;
            return { timeMs, correlations };
        },
        // The kernels keep no state between blocks, so there is no handle.
        release() {},
    };
}

/** The correlation of each pair of a source's channels. A pair holds two indexes into the source's `speakers`. */
export function definePairCorrelation(pairs: ReadonlyArray<readonly [number, number]>): AnalysisDefinition<CorrelationReading> {
    const channels = Int32Array.from(pairs.flat());
    return {
        key: `pair-correlation ${channels.join()}`,
        intervalMs: CORRELATION_INTERVAL_MS,
        create: ({ kernels }) => createCorrelationAnalysis(pairs.length, kernels, (firstChannel, offset, sampleCount) => {
            kernels.channelPairsInput.set(channels);
            kernels.sumChannelPairs(pairs.length, firstChannel, offset, sampleCount);
        }),
    };
}

/** Returns a left and a right gain for each channel of `pcm`, up to the last one that `sources` use. */
function getMixGains(sources: readonly Source[]): Float64Array {
    const gains = new Float64Array(2 * Math.max(...sources.map(({ firstChannel, speakers }) => firstChannel + speakers.length)));
    for (const { firstChannel, speakers } of sources) {
        gains.set(speakers.map(getDownmixGains).flatMap(({ left, right }) => [left, right]), 2 * firstChannel);
    }
    return gains;
}

/**
 * For each group, the correlation between left and right once its sources are summed and downmixed to stereo.
 * The source that it is subscribed on only decides its delay.
 */
export function defineDownmixCorrelation(groups: ReadonlyArray<readonly Source[]>): AnalysisDefinition<CorrelationReading> {
    const groupGains = groups.map(getMixGains);
    const members = groups.map((sources) => sources.map(({ id, firstChannel, speakers }) => [id, firstChannel, speakers]));
    return {
        key: `downmix-correlation ${JSON.stringify(members)}`,
        intervalMs: CORRELATION_INTERVAL_MS,
        create: ({ kernels }) => createCorrelationAnalysis(groups.length, kernels, (_firstChannel, offset, sampleCount) => {
            groupGains.forEach((gains, pair) => {
                kernels.downmixPairGainsInput.set(gains);
                kernels.sumDownmixPair(pair, gains.length / 2, offset, sampleCount);
            });
        }),
    };
}
