import { amplitudeToDb, powerToDb } from '@/dsp/decibels';
import { requireHandle } from '@/dsp/kernelInterface';
import { VECTORSCOPE_INTERVAL_MS, VECTORSCOPE_TRACE_COUNT } from '@/dsp/kernels/spectral/constants';
import type { Speaker } from '@/stream/formats';
import { findSpeakerPairs, type SpeakerPairName } from '@/stream/speakerPairs';
import type { AnalysisDefinition } from '../Analysis';
import { getDownmixGains, type StereoGains } from '../listen/downmix';
import { readPathText } from './readPathText';

type VectorscopeInput = SpeakerPairName | 'downmix';

interface VectorscopeReading {
    /** Readings before this one. Its own trace is at `index % VECTORSCOPE_TRACE_COUNT`. */
    index: number;
    /** A ring of the latest traces: path data of dots within VECTORSCOPE_RADIUS of the origin. Silence has no dots. */
    traces: readonly string[];
    gainDb: number;
    /** Right over left, and side over mid, for the audio of `traces`. NaN in silence. */
    balanceDb: number;
    widthDb: number;
}

/** Returns the gains that take `input` from each channel, or null if `speakers` lack that pair. Mono feeds both fronts. */
export function getVectorscopeGains(speakers: readonly Speaker[], input: VectorscopeInput): StereoGains[] | null {
    if (input === 'downmix' || (input === 'front' && speakers.length === 1)) {
        return speakers.map(getDownmixGains);
    }
    const pair = findSpeakerPairs(speakers).find(({ name }) => name === input);
    if (!pair) {
        return null;
    }
    return speakers.map((_speaker, channel) => ({
        left: channel === pair.leftChannel ? 1 : 0,
        right: channel === pair.rightChannel ? 1 : 0,
    }));
}

export function defineVectorscope(input: VectorscopeInput): AnalysisDefinition<VectorscopeReading> {
    return {
        key: `vectorscope ${input}`,
        intervalMs: VECTORSCOPE_INTERVAL_MS,
        create({ kernels, sampleRate, speakers }) {
            const handle = requireHandle(kernels.acquireVectorscope(sampleRate * VECTORSCOPE_INTERVAL_MS / 1000), 'vectorscope');
            getVectorscopeGains(speakers, input)?.forEach(({ left, right }) => kernels.appendVectorscopeChannel(handle, left, right));
            const traces = new Array<string>(VECTORSCOPE_TRACE_COUNT).fill('');
            let readingCount = 0;

            return {
                process: (firstChannel, offset, sampleCount) => kernels.processVectorscope(handle, firstChannel, offset, sampleCount),
                read(): VectorscopeReading {
                    const index = readingCount++;
                    traces[index % VECTORSCOPE_TRACE_COUNT] = readPathText(kernels, kernels.readVectorscope(handle));
                    const [left, right, mid, side] = kernels.vectorscopeEnergyOutput;
                    return {
                        index,
                        traces: traces.slice(),
                        gainDb: amplitudeToDb(kernels.getVectorscopeGain(handle)),
                        balanceDb: powerToDb(right / left),
                        widthDb: powerToDb(side / mid),
                    };
                },
                release: () => kernels.releaseVectorscope(handle),
            };
        },
    };
}
