import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const cleanUps: Array<() => unknown> = [];

afterEach(async () => {
    for (const cleanUp of cleanUps.splice(0).reverse()) {
        await cleanUp();
    }
});

/** Runs `cleanUp` when the current test ends, before those registered earlier. */
export function registerCleanUp(cleanUp: () => unknown) {
    cleanUps.push(cleanUp);
}

/** The directory is removed when the current test ends. */
export function createTemporaryDirectory() {
    const directory = mkdtempSync(join(tmpdir(), 'cupola-'));
    registerCleanUp(() => rmSync(directory, { recursive: true, force: true }));
    return directory;
}
