import { createAppStore } from '@/store';
import { DEFAULT_MODULE_SETTINGS } from '@/store/board/defaults';
import type { BoardModule, ModuleSettings } from '@/store/board/types';
import type { Migration } from '@/store/persistence/envelope';
import type { KeyValueStorage } from '@/store/persistence/keyValueStorage';

const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024;

/** AsyncStorage in memory. As on Android, a value over 2 MB can be written but not read. */
export class MemoryStorage implements KeyValueStorage {
    readonly entries: Map<string, string>;

    constructor(entries: Iterable<[string, string]> = []) {
        this.entries = new Map(entries);
    }

    async getAllKeys() {
        return [...this.entries.keys()];
    }

    async getMany(keys: string[]) {
        if (keys.some((key) => Buffer.byteLength(this.entries.get(key) ?? '') > ANDROID_VALUE_LIMIT_BYTES)) {
            throw new Error('Row too big to fit into CursorWindow');
        }
        return Object.fromEntries(keys.map((key) => [key, this.entries.get(key) ?? null]));
    }

    async setMany(entries: Record<string, string>) {
        Object.entries(entries).forEach(([key, text]) => this.entries.set(key, text));
    }

    async removeMany(keys: string[]) {
        keys.forEach((key) => this.entries.delete(key));
    }
}

/** Creates the store as the app does, and waits for rehydration and the first write. */
export async function launchStore(storage: KeyValueStorage = new MemoryStorage(), migrations?: Migration[]) {
    const { store, persistor } = createAppStore(storage, migrations);
    await new Promise<void>((resolve) => persistor.subscribe(() => persistor.getState().bootstrapped && resolve()));
    await persistor.flush();
    return {
        dispatch: store.dispatch,
        getState: store.getState,
        flush: () => persistor.flush(),
        findLayout: (name: string) => store.getState().layouts.find((layout) => layout.name === name)!,
    };
}

export function createModule(id: string, [x, y, w, h]: number[], settings: Partial<ModuleSettings> = {}, type = 'scope'): BoardModule {
    return { id, type, x, y, w, h, settings: { ...DEFAULT_MODULE_SETTINGS, ...settings } };
}
