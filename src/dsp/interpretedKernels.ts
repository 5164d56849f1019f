import type { Kernels } from './kernelInterface';
import * as kernelExports from './kernels';

const encoder = new TextEncoder();

/** The kernels run as plain TypeScript, for runtimes with a JIT. */
export const interpretedKernels: Kernels = {
    ...kernelExports,
    writeText(text: string): void {
        encoder.encodeInto(text, kernelExports.textInput);
    },
};
