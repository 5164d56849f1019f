import { DEFAULT_STANDARD_ID, getStandard } from '@/metering/delivery/standards';
import type { MeterEngine } from '@/metering/MeterEngine';
import type { ModuleContext } from '@/screens/Board/modules/types';
import { DEFAULT_MODULE_SETTINGS } from '@/store/board/defaults';
import type { ModuleSettings } from '@/store/board/types';
import type { Session } from '@/stream/session';

/** The context of an 800 by 600 module on the first source of `session`. */
export function createModuleContext(engine: MeterEngine, session: Session, settings: Partial<ModuleSettings> = {}): ModuleContext {
    const sources = session.sources.map((source) => ({ ...source, colourIdx: 0, delayMs: 0 }));
    return {
        session,
        sources,
        source: sources[0],
        settings: { ...DEFAULT_MODULE_SETTINGS, ...settings },
        standard: getStandard(DEFAULT_STANDARD_ID),
        width: 800,
        height: 600,
        detail: 'full',
        loudness: engine.loudness,
        subscribe: (sourceId, definition, listener) => engine.subscribe(sourceId, definition, listener),
    };
}
