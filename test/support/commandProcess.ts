import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createTemporaryDirectory, registerCleanUp } from './cleanUp';
import { waitUntil } from './waitUntil';

/** Starts a command of this package, given by its path from the root. It is stopped when the current test ends. */
export function startCommand(scriptPath: string, args: string[], env: Record<string, string> = {}) {
    const child = spawn(process.execPath, ['companion/cli/runBundled.js', scriptPath, ...args], {
        cwd: resolve(__dirname, '../..'),
        env: { ...process.env, XDG_CONFIG_HOME: createTemporaryDirectory(), ...env },
    });
    const exitCode = once(child, 'close').then(([code]) => code);
    const output = { stdout: '', stderr: '' };
    for (const name of ['stdout', 'stderr'] as const) {
        child[name].setEncoding('utf8').on('data', (text) => {
            output[name] += text;
        });
    }

    async function stop() {
        child.kill();
        await exitCode;
    }

    /** Returns the first match of `pattern` in standard output. */
    async function waitForOutput(pattern: RegExp) {
        await waitUntil(() => pattern.test(output.stdout) || child.stdout.closed);
        const match = pattern.exec(output.stdout);
        if (!match) {
            throw new Error(`${scriptPath} ended without printing ${pattern}:\n${output.stdout}${output.stderr}`);
        }
        return match;
    }

    registerCleanUp(stop);
    return { stdin: child.stdin, output, exitCode, stop, waitForOutput };
}
