// Usage: node scripts/kernels/build-addon.js [SOURCE_DIRECTORY]
// Builds the kernels as a Node addon, from the C and the flags that the tablets use, and prints the addon's path.
const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const which = require('which');
const { generateC } = require('./generate-c');

const ROOT = path.resolve(__dirname, '../..');
const RUNTIME_DIRECTORY = path.join(ROOT, 'native/kernels');
const CACHE_DIRECTORY = path.join(ROOT, 'build/kernel-addons');

const COMPILER_FLAGS = [
    ...fs.readFileSync(path.join(RUNTIME_DIRECTORY, 'compiler-flags.txt'), 'utf8').trim().split(/\s+/),
    // The baseline of Android's x86-64 ABI. Without it `floor` is a library call, which it is on no 64-bit tablet.
    ...(process.arch === 'x64' ? ['-msse4.2'] : []),
    ...(process.platform === 'darwin' ? ['-undefined', 'dynamic_lookup'] : []),
    '-shared',
    '-fPIC',
];

function hashInputs(compiler, directories) {
    const hash = createHash('sha256').update(compiler);
    for (const directory of directories) {
        const files = fs.readdirSync(directory, { recursive: true }).sort().map((name) => path.join(directory, name));
        for (const file of files.filter((candidate) => !candidate.endsWith('.test.ts') && fs.statSync(candidate).isFile())) {
            hash.update(file).update(fs.readFileSync(file));
        }
    }
    return hash.digest('hex').slice(0, 16);
}

async function buildAddon(sourceDirectory) {
    // Xcode and the Android NDK both compile with Clang.
    const compiler = process.env.CC ?? which.sync('clang', { nothrow: true }) ?? 'cc';
    const addonFile = path.join(CACHE_DIRECTORY, `${hashInputs(compiler, [sourceDirectory, RUNTIME_DIRECTORY, __dirname])}.node`);
    if (fs.existsSync(addonFile)) {
        return addonFile;
    }

    // Concurrent builds each use a directory of their own, and publish with an atomic rename.
    const workDirectory = `${addonFile}.${process.pid}`;
    const workFile = path.join(workDirectory, 'kernels.node');
    const includeDirectories = [workDirectory, RUNTIME_DIRECTORY, path.resolve(process.execPath, '../../include/node')];
    try {
        await generateC(sourceDirectory, workDirectory);
        execFileSync(compiler, [
            ...COMPILER_FLAGS,
            ...includeDirectories.map((directory) => `-I${directory}`),
            path.join(RUNTIME_DIRECTORY, 'kernel_runtime.c'),
            path.join(__dirname, 'addon.c'),
            '-lm', '-o', workFile,
        ], { stdio: 'inherit' });
        fs.renameSync(workFile, addonFile);
    } finally {
        fs.rmSync(workDirectory, { recursive: true, force: true });
    }
    return addonFile;
}

buildAddon(path.resolve(process.argv[2] ?? path.join(ROOT, 'src/dsp/kernels'))).then(console.log, (error) => {
    console.error(error.message);
    process.exitCode = 1;
});
