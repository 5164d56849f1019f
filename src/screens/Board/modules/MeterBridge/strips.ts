import type { DisplayedSource } from '@/store/stems/types';
import { SPEAKERS } from '@/stream/formats';
import { findSource } from '@/utility/findSource';
import type { ModuleContext } from '../types';
import type { LevelRange } from './scale';

/** One source on the bridge, with the user's overrides applied. */
export interface Strip {
    source: DisplayedSource;
    range: LevelRange;
    /** Indexes into the source's channels, in display order. */
    channels: number[];
}

export function getStrips({ settings, source: input, sources }: ModuleContext): Strip[] {
    return (settings.bridgeSources === 'all' ? sources : [input]).map((source) => {
        const overrides = settings.strips.find(({ sourceId, sourceLabel }) => findSource(sources, sourceId, sourceLabel) === source);
        return {
            source: { ...source, label: overrides?.label || source.label, colourIdx: overrides?.colourIdx ?? source.colourIdx },
            range: overrides?.scale ?? { minDb: settings.scaleMinDb, maxDb: settings.scaleMaxDb },
            channels: SPEAKERS.map((speaker) => source.speakers.indexOf(speaker)).filter((channel) => channel >= 0),
        };
    });
}
