import type { AnalysisDefinition } from '../Analysis';

/** Short-term loudness alone, without the cost of the programme figures. */
export const shortTermAnalysis: AnalysisDefinition<number> = {
    key: 'short-term',
    intervalMs: 100,
    create: ({ loudness, sourceId }) => ({
        process: () => undefined,
        read: () => loudness.getShortTerm(sourceId),
        release: () => undefined,
    }),
};
