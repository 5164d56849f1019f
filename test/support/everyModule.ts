import { DEFAULT_STANDARD_ID, getStandard } from '@/metering/delivery/standards';
import type { MeterEngine } from '@/metering/MeterEngine';
import type { MarkValue, ModuleContext } from '@/screens/Board/modules/types';
import { DEFAULT_MODULE_SETTINGS } from '@/store/board/defaults';
import type { ModuleSettings } from '@/store/board/types';
import { PAINTERS } from '../../bench/workload/painters';

type MarkListener = (moduleType: string, value: MarkValue) => void;

/** Runs every type of module on the first source of `engine`, and with them every analysis. */
export function startEveryModule(engine: MeterEngine, onMark: MarkListener, settings: Partial<ModuleSettings> = {}) {
    const session = engine.session!;
    const sources = session.sources.map((source) => ({ ...source, colourIdx: 0, delayMs: 0 }));
    const context: ModuleContext = {
        session,
        sources,
        source: sources[0],
        settings: { ...DEFAULT_MODULE_SETTINGS, ...settings },
        standard: getStandard(DEFAULT_STANDARD_ID),
        width: 800,
        height: 400,
        detail: 'full',
        loudness: engine.loudness,
        subscribe: (sourceId, definition, listener) => engine.subscribe(sourceId, definition, listener),
    };
    Object.entries(PAINTERS).forEach(([type, startPainter]) => startPainter(context, (_name, value) => onMark(type, value)));
}
