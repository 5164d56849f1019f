import type { Source } from '@/stream/session';

/** Finds a source by its stable id, or else by the label that it had. */
export function findSource<Candidate extends Source>(sources: readonly Candidate[], id: string, label: string): Candidate | undefined {
    return sources.find((source) => source.id === id) ?? sources.find((source) => label !== '' && source.label === label);
}
