const WASM_PAGE_BYTES = 65536;

/** HEADER_BYTES in FlatArray.as. */
const ARRAY_HEADER_BYTES = 16;

/** Runs the kernels' start-up, which is deterministic, to learn how much it allocates and where each exported array lies. */
async function measureLayout(binary, kernelExports) {
    const abort = (_message, _file, line) => {
        throw new Error(`A kernel aborted during start-up, at line ${line} of its source.`);
    };
    const { instance } = await global.WebAssembly.instantiate(binary, { env: { abort } });
    const heapEnd = instance.exports.__new(0, 0);
    const memory = new DataView(instance.exports.memory.buffer);

    const arrays = kernelExports.filter(({ arrayType }) => arrayType).map(({ name, arrayType }) => {
        const byteOffset = instance.exports[name].value;
        const byteLength = memory.getInt32(byteOffset - ARRAY_HEADER_BYTES, true);
        return { name, type: arrayType, byteOffset, length: byteLength / global[arrayType].BYTES_PER_ELEMENT };
    });
    return { arrays, memoryBytes: Math.ceil(heapEnd / WASM_PAGE_BYTES) * WASM_PAGE_BYTES };
}

function generateInvoker({ name, parameterTypes, returnType }) {
    const parameters = parameterTypes.map((type, index) => (type === 'i32' ? `kernel_to_i32(arguments[${index}])` : `arguments[${index}]`));
    const call = `w2c_kernels_${name}(${['instance', ...parameters].join(', ')})`;
    const body = { void: `${call}; return 0;`, i32: `return (s32)${call};`, f64: `return ${call};` }[returnType];
    return `static double invoke_${name}(KernelInstance* instance, const double* arguments) { ${body} }`;
}

/** Returns the C definitions of the tables that kernel_runtime.h declares. */
function generateExportTable(kernelExports, arrays) {
    const functions = kernelExports.filter(({ parameterTypes }) => parameterTypes);
    const rows = functions.map(({ name, parameterTypes, returnType }) => (
        `    {"${name}", ${parameterTypes.length}, ${returnType !== 'void'}, invoke_${name}},`
    ));
    const maxParameterCount = Math.max(0, ...functions.map(({ parameterTypes }) => parameterTypes.length));

    return [
        '#include "kernel_runtime.h"',
        `_Static_assert(${maxParameterCount} <= KERNEL_MAX_PARAMETERS, "A kernel has more than KERNEL_MAX_PARAMETERS parameters.");`,
        ...functions.map(generateInvoker),
        'const KernelFunction kernel_functions[] = {', ...rows, '};',
        `const size_t kernel_function_count = ${functions.length};`,
        `const char kernel_array_table[] = ${JSON.stringify(JSON.stringify(arrays))};`,
        '',
    ].join('\n');
}

module.exports = { generateExportTable, measureLayout };
