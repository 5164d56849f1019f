const { spawnSync } = require('node:child_process');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const LOCK_MESSAGE = 'Found another Vite build process';
const LOCK_TIMEOUT_MS = 180000;

function runViteBuild(mode, outputDirectory) {
    const viteArguments = ['build', 'dev', '--mode', mode, '--outDir', outputDirectory, '--logLevel', 'error'];
    return spawnSync(process.execPath, ['node_modules/vite/bin/vite.js', ...viteArguments], {
        cwd: path.join(__dirname, '../../..'),
        env: { ...process.env, NODE_ENV: mode },
        encoding: 'utf8',
    });
}

/** Jest global setup: builds the page once into CUPOLA_PAGE_DIRECTORY, so that each test only serves static files. */
module.exports = async function buildPage() {
    const mode = process.env.CUPOLA_PAGE_MODE ?? 'production';
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'cupola-page-'));
    process.on('exit', () => rmSync(outputDirectory, { recursive: true }));
    process.env.CUPOLA_PAGE_DIRECTORY = outputDirectory;

    // Vite runs one build of a project at a time, so a concurrent test run waits for its turn.
    const deadline = Date.now() + LOCK_TIMEOUT_MS;
    let result = runViteBuild(mode, outputDirectory);
    while (result.stderr.includes(LOCK_MESSAGE) && Date.now() < deadline) {
        await sleep(2000);
        result = runViteBuild(mode, outputDirectory);
    }
    if (result.status !== 0) {
        throw new Error(`The page did not build:\n${result.stderr}`);
    }
};
