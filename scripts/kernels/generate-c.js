const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { compileWasm } = require('./compile-wasm');
const { generateExportTable, measureLayout } = require('./export-table');

/** Macros and helper functions of wasm2c's output that native/kernels/wasm-rt.h defines instead. */
const REPLACED_DEFINITIONS = [
    'MEMCHECK_DEFAULT32', 'FORCE_READ_INT', 'FORCE_READ_FLOAT', 'FMIN', 'FMAX', 'I32_TRUNC_SAT_S_F64',
    'wasm_quiet', 'wasm_quietf', 'wasm_floor', 'wasm_ceil', 'wasm_trunc', 'wasm_fabs', 'wasm_sqrt',
];

function renameDefinition(source, name) {
    const renamed = source.replace(new RegExp(`^(#define|static double|static float) ${name}\\(`, 'gm'), `$1 replaced_${name}(`);
    if (renamed === source) {
        throw new Error(`wasm2c's output has no definition of ${name}. Update REPLACED_DEFINITIONS and wasm-rt.h.`);
    }
    return renamed;
}

function runWasm2c(binary) {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'cupola-wasm2c-'));
    try {
        fs.writeFileSync(path.join(directory, 'kernels.wasm'), binary);
        const wasm2c = require.resolve('wabt/bin/wasm2c');
        execFileSync(process.execPath, [wasm2c, 'kernels.wasm', '--module-name', 'kernels', '--output', 'kernels.c'], { cwd: directory });
        return {
            header: fs.readFileSync(path.join(directory, 'kernels.h'), 'utf8'),
            source: fs.readFileSync(path.join(directory, 'kernels.c'), 'utf8'),
        };
    } finally {
        fs.rmSync(directory, { recursive: true });
    }
}

/** Leaves an unchanged file's modification time alone, so that incremental builds skip it. */
function writeIfChanged(file, contents) {
    if (!fs.existsSync(file) || fs.readFileSync(file, 'utf8') !== contents) {
        fs.writeFileSync(file, contents);
    }
}

/** Translates the TypeScript kernels in `sourceDirectory` to the C that native/kernels/kernel_runtime.c includes. */
async function generateC(sourceDirectory, outputDirectory) {
    const { binary, kernelExports } = await compileWasm(sourceDirectory);
    const { arrays, memoryBytes } = await measureLayout(binary, kernelExports);
    const { header, source } = runWasm2c(binary);

    fs.mkdirSync(outputDirectory, { recursive: true });
    writeIfChanged(path.join(outputDirectory, 'kernels.h'), `#define KERNEL_MEMORY_BYTES ${memoryBytes}u\n${header}`);
    writeIfChanged(
        path.join(outputDirectory, 'kernels.inc'),
        REPLACED_DEFINITIONS.reduce(renameDefinition, source) + generateExportTable(kernelExports, arrays),
    );
}

module.exports = { generateC };
