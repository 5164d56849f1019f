const fs = require('node:fs');
const path = require('node:path');

/** The typed arrays that kernels may use: the type that each stores, and the type that a read gives. */
const ARRAY_TYPES = {
    Int8Array: { element: 'i8', value: 'i32' },
    Uint8Array: { element: 'u8', value: 'i32' },
    Int16Array: { element: 'i16', value: 'i32' },
    Uint16Array: { element: 'u16', value: 'i32' },
    Int32Array: { element: 'i32', value: 'i32' },
    Float32Array: { element: 'f32', value: 'f64' },
    Float64Array: { element: 'f64', value: 'f64' },
};

const ARRAY_MODULE = 'flatArrays';

function generateArrayModule() {
    const subclasses = Object.entries(ARRAY_TYPES).map(([name, { element, value }]) => `
        @final @unmanaged
        class ${name} extends FlatArray<${element}, ${value}> {
            constructor(source: i32) {
                super();
                return changetype<${name}>(resolveElements<${element}>(source));
            }

            fill(value: ${value}, start: i32 = 0, end: i32 = i32.MAX_VALUE): ${name} {
                this.fillRange(value, start, end);
                return this;
            }
        }`);
    return fs.readFileSync(path.join(__dirname, 'FlatArray.as'), 'utf8') + subclasses.join('\n');
}

function collectExports(file) {
    return [...(file.exports ?? []), ...(file.exportsStar ?? []).flatMap(collectExports)];
}

/** Returns the name and types of one export of the entry file, or throws if the bindings cannot pass it. */
function describeExport([name, element]) {
    const arrayType = element.type?.classReference?.name;
    if (arrayType in ARRAY_TYPES) {
        return { name, arrayType };
    }

    const signature = element.instances?.get('')?.signature;
    const parameterTypes = signature?.parameterTypes.map(String);
    const returnType = signature?.returnType.toString();
    if (!signature || ![...parameterTypes, returnType].every((type) => ['i32', 'f64', 'void'].includes(type))) {
        throw new TypeError(`Kernel export "${name}" must be a typed array, or a function of i32 and f64 that returns i32, f64 or void.`);
    }
    return { name, parameterTypes, returnType };
}

/** Compiles `index.ts` in `sourceDirectory`. Returns the WebAssembly binary and a description of each export. */
async function compileWasm(sourceDirectory) {
    const asc = await import('assemblyscript/asc');
    let binary;
    let entryFile;

    const { error, stderr } = await asc.main([
        'index.ts', `${ARRAY_MODULE}.ts`,
        '--outFile', 'kernels.wasm',
        '--optimizeLevel', '3',
        '--shrinkLevel', '0',
        '--runtime', 'stub',
        '--exportRuntime',
        // The C checks every access against the bounds of kernel memory.
        '--uncheckedBehavior', 'always',
        // Keeps function names, for profilers and crash reports.
        '--debug',
        ...Object.keys(ARRAY_TYPES).flatMap((name) => ['--use', `${name}=${ARRAY_MODULE}/${name}`]),
    ], {
        readFile(name) {
            if (name === `${ARRAY_MODULE}.ts`) {
                return generateArrayModule();
            }
            const file = path.resolve(sourceDirectory, name);
            return fs.existsSync(file) ? fs.readFileSync(file, 'utf8') : null;
        },
        writeFile(_name, contents) {
            binary = contents;
        },
        transforms: [{
            afterInitialize(program) {
                entryFile = program.filesByName.get('index');
            },
        }],
    });
    if (error) {
        throw new Error(`AssemblyScript rejected the kernels in ${sourceDirectory}:\n${stderr.toString()}`);
    }
    return { binary, kernelExports: collectExports(entryFile).map(describeExport) };
}

module.exports = { compileWasm };
