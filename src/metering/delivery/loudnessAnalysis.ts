import type { AnalysisDefinition } from '../Analysis';
import { type LoudnessReading, RECORDS_PER_SECOND } from '../loudness/types';

/** Delivers a source's loudness once a record. The engine measures loudness at all times, so there is nothing to process. */
export const loudnessAnalysis: AnalysisDefinition<LoudnessReading> = {
    key: 'loudness',
    intervalMs: 1000 / RECORDS_PER_SECOND,
    create: ({ loudness, sourceId }) => ({
        process: () => undefined,
        read: () => loudness.getReading(sourceId),
        release: () => undefined,
    }),
};
