import type { Source } from '@/stream/session';
import { findSpeakerPairs, type SpeakerPair } from '@/stream/speakerPairs';
import type { ModuleContext } from '../types';

/** Sources that are summed and downmixed to stereo: the stems of `group`, or one source when `group` is empty. */
interface DownmixRow {
    group: string;
    sources: Source[];
}

export type CorrelationRow = SpeakerPair | DownmixRow;

/** The module's input, then each stem group. A stem in no group has a row of its own. */
export function getDownmixRows(input: Source, sources: readonly Source[]): DownmixRow[] {
    const rows: DownmixRow[] = [{ group: '', sources: [input] }];
    for (const stem of sources.filter(({ role }) => role === 'stem')) {
        const groupRow = rows.find(({ group }) => group !== '' && group === stem.group);
        if (groupRow) {
            groupRow.sources.push(stem);
        } else if (stem.group !== '' || stem.id !== input.id) {
            rows.push({ group: stem.group, sources: [stem] });
        }
    }
    return rows;
}

export function getRows({ settings, source, sources }: ModuleContext): CorrelationRow[] {
    return settings.correlationRows === 'groups' ? getDownmixRows(source, sources) : findSpeakerPairs(source.speakers);
}
