/** The part of AsyncStorage that the store uses. */
export interface KeyValueStorage {
    getAllKeys(): Promise<readonly string[]>;
    getMany(keys: string[]): Promise<Record<string, string | null>>;
    setMany(entries: Record<string, string>): Promise<void>;
    removeMany(keys: string[]): Promise<void>;
}

/** A key is one of these prefixes followed by a record's name. */
export const PRIMARY_PREFIX = 'cupola/primary/';
export const BACKUP_PREFIX = 'cupola/backup/';
export const CORRUPT_PREFIX = 'cupola/corrupt/';

/** Returns the keys of the record `name`: its primary copy, then its backup. */
export function getRecordKeys(name: string): string[] {
    return [PRIMARY_PREFIX + name, BACKUP_PREFIX + name];
}

export async function listRecordNames(storage: KeyValueStorage): Promise<string[]> {
    const keys = await storage.getAllKeys();
    const names = [PRIMARY_PREFIX, BACKUP_PREFIX].flatMap((prefix) => (
        keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length))
    ));
    return [...new Set(names)];
}

/**
 * Returns the text of each key, or null for an absent key. A key whose read fails is left out. One such key rejects
 * its whole batch, so a rejected batch is read again key by key.
 */
export async function readTexts(storage: KeyValueStorage, keys: string[]): Promise<Map<string, string | null>> {
    try {
        const texts = await storage.getMany(keys);
        return new Map(keys.map((key) => [key, texts[key] ?? null]));
    } catch {
        const singleReads = keys.length > 1 ? await Promise.all(keys.map((key) => readTexts(storage, [key]))) : [];
        return new Map(singleReads.flatMap((texts) => [...texts]));
    }
}
