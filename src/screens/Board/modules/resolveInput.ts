import { DEMO_SOURCE_ID, MASTER_SOURCE_ID } from '@/store/board/defaults';
import type { ModuleSettings } from '@/store/board/types';
import type { DisplayedSource } from '@/store/stems/types';
import { findSource } from '@/utility/findSource';

/** Returns the source that a module shows, or undefined when it is absent. The demo feeds every module, whatever its source. */
export function resolveInput(
    { sourceId, sourceLabel }: Pick<ModuleSettings, 'sourceId' | 'sourceLabel'>,
    sources: readonly DisplayedSource[],
    isDemo: boolean,
): DisplayedSource | undefined {
    if (sourceId === MASTER_SOURCE_ID) {
        return sources[0];
    }
    const stem = sourceId === DEMO_SOURCE_ID ? undefined : findSource(sources, sourceId, sourceLabel);
    return stem ?? (isDemo ? sources[0] : undefined);
}
