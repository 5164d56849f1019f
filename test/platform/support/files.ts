import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../../..');

export function readText(file: string): string {
    return fs.readFileSync(path.resolve(ROOT, file), 'utf8');
}

/** Returns the files under `directory` that match `pattern`, relative to the repository and sorted. */
export function listFiles(directory: string, pattern: RegExp): string[] {
    const names = fs.readdirSync(path.join(ROOT, directory), { recursive: true, encoding: 'utf8' });
    return names.filter((name) => pattern.test(name)).map((name) => path.join(directory, name)).sort();
}

/** Returns a directory that is removed after the calling test file. */
export function createTemporaryDirectory(): string {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'cupola-platform-'));
    afterAll(() => fs.rmSync(directory, { recursive: true }));
    return directory;
}

/** Runs `command` in the repository and returns its output. Throws, with its error output, if it fails. */
export function runCommand(command: string, commandArguments: string[]): string {
    return execFileSync(command, commandArguments, { cwd: ROOT, encoding: 'utf8', stdio: 'pipe' });
}
