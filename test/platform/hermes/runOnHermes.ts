import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { transformSync } from '@babel/core';
import { build } from 'esbuild';

export const HERMES_BINARY_DIRECTORY = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform as string];

/** Bundles `entryFile` into one script for Hermes. The script sees `input`, which must be JSON, as the constant `HERMES_INPUT`. */
async function bundleForHermes(entryFile: string, input: unknown = null): Promise<string> {
    const { outputFiles } = await build({
        stdin: { contents: `import './globals.js'; import ${JSON.stringify(path.resolve(entryFile))};`, resolveDir: __dirname },
        bundle: true,
        write: false,
        format: 'iife',
        platform: 'neutral',
        target: 'es2021',
        // Metro's resolution, and the React Native preset's treatment of class fields.
        mainFields: ['react-native', 'browser', 'main'],
        conditions: ['react-native'],
        tsconfigRaw: { compilerOptions: { useDefineForClassFields: false, alwaysStrict: true } },
        alias: { '@': path.resolve(__dirname, '../../../src') },
        supported: { 'logical-assignment': false },
        define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"', HERMES_INPUT: JSON.stringify(input) },
    });

    // The default profile also lowers classes, which Hermes 0.12 lacks.
    const presetOptions = { unstable_transformProfile: 'default', enableBabelRuntime: false, disableImportExportTransform: true, dev: false };
    const result = transformSync(outputFiles[0].text, {
        filename: 'bundle.js',
        configFile: false,
        presets: [[require.resolve('@react-native/babel-preset'), presetOptions]],
    });
    return result!.code!;
}

/**
 * Runs `entryFile` on npm's Hermes VM until no timer is left, and returns what it logged.
 * Rejects with Hermes' message if the script throws.
 */
export async function runOnHermes(entryFile: string, input: unknown = null): Promise<string> {
    const hermes = path.join(path.dirname(require.resolve('hermes-engine-cli/package.json')), `${HERMES_BINARY_DIRECTORY}/hermes`);
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'cupola-hermes-'));
    try {
        const bundleFile = path.join(directory, 'bundle.js');
        fs.writeFileSync(bundleFile, await bundleForHermes(entryFile, input));
        return execFileSync(hermes, ['-O', '-w', '-Xmicrotask-queue', bundleFile], { encoding: 'utf8', stdio: 'pipe', timeout: 600_000 });
    } finally {
        fs.rmSync(directory, { recursive: true });
    }
}
