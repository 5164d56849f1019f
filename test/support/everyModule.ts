import type { MeterEngine } from '@/metering/MeterEngine';
import type { MarkValue } from '@/screens/Board/modules/types';
import type { ModuleSettings } from '@/store/board/types';
import { PAINTERS } from '../../bench/workload/painters';
import { createModuleContext } from './moduleContext';

type MarkListener = (moduleType: string, value: MarkValue) => void;

/** Runs every type of module on the first source of `engine`, and with them every analysis. */
export function startEveryModule(engine: MeterEngine, onMark: MarkListener, settings: Partial<ModuleSettings> = {}) {
    const context = createModuleContext(engine, engine.session!, settings);
    Object.entries(PAINTERS).forEach(([type, startPainter]) => startPainter(context, (_name, value) => onMark(type, value)));
}
