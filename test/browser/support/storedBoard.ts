import type { ModuleType } from '@/screens/Board/modules/registry';
import type { GridRect, ModuleSettings } from '@/store/board/types';
import { MIGRATIONS, serialiseRecord } from '@/store/persistence/envelope';
import { PRIMARY_PREFIX } from '@/store/persistence/keyValueStorage';
import type { AppSettings } from '@/store/settings';

export interface StoredBoardModule extends GridRect {
    type: ModuleType;
    id?: string;
    /** Differences from DEFAULT_MODULE_SETTINGS. */
    settings?: Partial<ModuleSettings>;
}

interface StoredBoardOverrides extends Partial<AppSettings> {
    standardId?: string;
}

/** Returns the localStorage entries that make the app open on a board of `modules`. */
export function createStoredBoard(modules: StoredBoardModule[], overrides: StoredBoardOverrides = {}): Record<string, string> {
    const { standardId = 'ebu-r128', ...settings } = overrides;
    const board = {
        modules: modules.map((module, index) => ({ id: `${module.type}-${index}`, settings: {}, ...module })),
        standardId,
        activeLayoutId: null,
        isLocked: false,
    };
    return {
        [`${PRIMARY_PREFIX}board`]: serialiseRecord(board, MIGRATIONS),
        [`${PRIMARY_PREFIX}settings`]: serialiseRecord(settings, MIGRATIONS),
    };
}
