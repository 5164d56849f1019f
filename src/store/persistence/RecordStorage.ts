import type { LoadFailure } from '.';
import { deserialiseRecord, type Migration, type ReadResult, serialiseRecord } from './envelope';
import {
    BACKUP_PREFIX, CORRUPT_PREFIX, getRecordKeys, type KeyValueStorage, listRecordNames, PRIMARY_PREFIX, readTexts,
} from './keyValueStorage';
import { decodeRecord, isLayoutRecord, joinRecords, type PersistedSlices, SLICE_RECORD_NAMES, splitIntoRecords } from './records';

/** The text of a record's primary copy or backup, or undefined if reading it failed. */
type Copy = string | undefined;

/** Marks a record whose two copies may differ, so that the next write includes it. */
const OUT_OF_SYNC = Symbol('out of sync');

/**
 * Stores the persisted slices as separate records, each with a backup copy, and never overwrites a record that it
 * could not open. See docs/storage.md.
 */
export default class RecordStorage {
    readonly loadFailures = new Set<LoadFailure>();
    /** The value that both copies of each record hold, or OUT_OF_SYNC. */
    private readonly storedValues = new Map<string, unknown>();
    /** Records that may be intact but could not be opened. */
    private readonly readOnlyNames = new Set<string>();
    private lastWrite: Promise<unknown> = Promise.resolve();

    constructor(private readonly storage: KeyValueStorage, private readonly migrations: readonly Migration[]) {}

    /** Returns every slice that could be opened. It never rejects: failures are collected in `loadFailures`. */
    async loadState(): Promise<Record<string, unknown>> {
        const names = [...SLICE_RECORD_NAMES, ...await this.listLayoutNames()];
        const texts = await readTexts(this.storage, names.flatMap(getRecordKeys));
        const valuesByName = new Map<string, unknown>();

        for (const name of names) {
            const copies = getRecordKeys(name).map((key) => texts.get(key)).filter((text) => text !== null);
            if (copies.length === 0) {
                continue;
            }
            const result = this.decodeCopies(name, copies);
            if ('failure' in result) {
                await this.protectRecord(name, copies, result.failure);
                continue;
            }
            const needsRepair = copies[0] !== copies[1] && !copies.includes(undefined);
            this.storedValues.set(name, needsRepair ? OUT_OF_SYNC : result.value);
            valuesByName.set(name, result.value);
        }
        return joinRecords(valuesByName);
    }

    /** Writes the records that differ from storage, after any earlier write. What a rejected call left unwritten, the next call writes. */
    saveState(state: PersistedSlices): Promise<void> {
        const write = this.lastWrite.then(() => this.writeChanges(state));
        this.lastWrite = Promise.allSettled([write]);
        return write;
    }

    private async listLayoutNames(): Promise<string[]> {
        try {
            return (await listRecordNames(this.storage)).filter(isLayoutRecord);
        } catch {
            this.loadFailures.add('readFailed');
            return [];
        }
    }

    private decodeCopy(name: string, text: Copy): ReadResult {
        if (text === undefined) {
            return { failure: 'readFailed' };
        }
        const result = deserialiseRecord(text, name, this.migrations);
        if ('failure' in result) {
            return result;
        }
        const value = decodeRecord(name, result.value);
        return value === undefined ? { failure: 'corrupt' } : { value };
    }

    /** The backup replaces a primary copy that is corrupt or unreadable. A record is corrupt only if every copy is. */
    private decodeCopies(name: string, copies: readonly Copy[]): ReadResult {
        const primary = this.decodeCopy(name, copies[0]);
        if ('value' in primary || copies.length === 1) {
            return primary;
        }
        const backup = this.decodeCopy(name, copies[1]);
        return primary.failure === 'corrupt' || (primary.failure === 'readFailed' && 'value' in backup) ? backup : primary;
    }

    private async protectRecord(name: string, copies: readonly Copy[], failure: LoadFailure): Promise<void> {
        this.loadFailures.add(failure);
        const isQuarantined = failure === 'corrupt' && await this.quarantineRecord(name, copies);
        if (!isQuarantined) {
            this.readOnlyNames.add(name);
        }
    }

    /** Moves the copies of a corrupt record to keys that are never written again. Returns whether that succeeded. */
    private async quarantineRecord(name: string, copies: readonly Copy[]): Promise<boolean> {
        const entries = copies.map((text = '', index) => [`${CORRUPT_PREFIX}${name}/${Date.now()}-${index}`, text]);
        try {
            await this.storage.setMany(Object.fromEntries(entries));
            await this.storage.removeMany(getRecordKeys(name));
            return true;
        } catch {
            return false;
        }
    }

    private async writeChanges(state: PersistedSlices): Promise<void> {
        const records = splitIntoRecords(state).filter(({ name }) => !this.readOnlyNames.has(name));
        const changedRecords = records.filter(({ name, value }) => this.storedValues.get(name) !== value);
        if (changedRecords.length > 0) {
            const texts = changedRecords.map(({ name, encode }) => [name, serialiseRecord(encode(), this.migrations)]);
            changedRecords.forEach(({ name }) => this.storedValues.set(name, OUT_OF_SYNC));
            for (const prefix of [PRIMARY_PREFIX, BACKUP_PREFIX]) {
                await this.storage.setMany(Object.fromEntries(texts.map(([name, text]) => [prefix + name, text])));
            }
            changedRecords.forEach(({ name, value }) => this.storedValues.set(name, value));
        }

        const names = new Set(records.map(({ name }) => name));
        const deletedNames = [...this.storedValues.keys()].filter((name) => !names.has(name));
        if (deletedNames.length > 0) {
            await this.storage.removeMany(deletedNames.flatMap(getRecordKeys));
            deletedNames.forEach((name) => this.storedValues.delete(name));
        }
    }
}
