import type { Kernels } from '@/dsp/kernelInterface';

/** One instance of the compiled kernels, as a binding returns it. */
export interface KernelInstance {
    memory: ArrayBuffer;
    /** JSON of `ArrayTableRow[]`. */
    arrayTable: string;
    functions: Record<string, (...parameters: number[]) => number | undefined>;
}

const ARRAY_CONSTRUCTORS = { Int8Array, Uint8Array, Int16Array, Uint16Array, Int32Array, Float32Array, Float64Array };

interface ArrayTableRow {
    name: string;
    type: keyof typeof ARRAY_CONSTRUCTORS;
    byteOffset: number;
    length: number;
}

/** Returns the kernels of `instance`. Their arrays are views of native memory, not copies. */
export function bindKernels(instance: KernelInstance, copyText: (text: string, target: Uint8Array) => void): Kernels {
    const rows: ArrayTableRow[] = JSON.parse(instance.arrayTable);
    const arrays = rows.map((row) => [row.name, new ARRAY_CONSTRUCTORS[row.type](instance.memory, row.byteOffset, row.length)]);

    const kernels: Kernels = {
        ...instance.functions,
        ...Object.fromEntries(arrays),
        writeText: (text: string): void => copyText(text, kernels.textInput),
    };
    return kernels;
}
