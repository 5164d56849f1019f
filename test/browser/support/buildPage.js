const { execFileSync } = require('node:child_process');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

/** Jest global setup: builds the page once into CUPOLA_PAGE_DIRECTORY, so that each test only serves static files. */
module.exports = async function buildPage() {
    const mode = process.env.CUPOLA_PAGE_MODE ?? 'production';
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'cupola-page-'));
    process.on('exit', () => rmSync(outputDirectory, { recursive: true }));
    process.env.CUPOLA_PAGE_DIRECTORY = outputDirectory;

    const viteArguments = ['build', 'dev', '--mode', mode, '--outDir', outputDirectory, '--logLevel', 'error'];
    execFileSync(process.execPath, ['node_modules/vite/bin/vite.js', ...viteArguments], {
        cwd: path.join(__dirname, '../../..'),
        env: { ...process.env, NODE_ENV: mode },
        stdio: 'inherit',
    });
};
