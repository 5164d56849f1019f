import { z } from 'zod';
import type { LoadFailure } from '.';

/** Converts the data of the record `name` from one format version to the next. */
export type Migration = (data: unknown, name: string) => unknown;

/** The migration at index N converts version N + 1 to N + 2, so appending one raises the format version. */
export const MIGRATIONS: readonly Migration[] = [];

export type ReadResult = { value: unknown } | { failure: LoadFailure };

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown().optional() });

function getFormatVersion(migrations: readonly Migration[]): number {
    return migrations.length + 1;
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | null {
    try {
        return envelopeSchema.parse(JSON.parse(text));
    } catch {
        return null;
    }
}

export function serialiseRecord(data: unknown, migrations: readonly Migration[]): string {
    return JSON.stringify({ version: getFormatVersion(migrations), data });
}

/** Returns the data in `text`, migrated to the current format version. */
export function deserialiseRecord(text: string, name: string, migrations: readonly Migration[]): ReadResult {
    const envelope = parseEnvelope(text);
    if (!envelope) {
        return { failure: 'corrupt' };
    }
    if (envelope.version > getFormatVersion(migrations)) {
        return { failure: 'newerVersion' };
    }
    try {
        return { value: migrations.slice(envelope.version - 1).reduce((data, migrate) => migrate(data, name), envelope.data) };
    } catch {
        return { failure: 'migrationFailed' };
    }
}
