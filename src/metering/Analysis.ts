import type { Kernels } from '@/dsp/kernelInterface';
import type { Source } from '@/stream/session';
import type { LoudnessQueries } from './loudness/types';

export interface AnalysisContext {
    kernels: Kernels;
    sampleRate: number;
    sourceId: string;
    speakers: Source['speakers'];
    loudness: LoudnessQueries;
}

/** One running measurement of one source. It is recreated when the source's speakers or the sample rate change. */
export interface Analysis<Reading> {
    /** Consumes `sampleCount` samples from `offset` of each of the source's channels, which start at `firstChannel` of `pcm`. */
    process(firstChannel: number, offset: number, sampleCount: number): void;
    /** Called after each interval. A nudge may hold the result for a second, so later calls must not overwrite it. */
    read(): Reading;
    /** Returns kernel handles to their pools. */
    release(): void;
}

export interface AnalysisDefinition<Reading> {
    /** Subscribers with the same key and source share one analysis, so the key includes every parameter. */
    key: string;
    intervalMs: number;
    create(context: AnalysisContext): Analysis<Reading>;
}
