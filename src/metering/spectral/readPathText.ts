import type { Kernels } from '@/dsp/kernelInterface';

const decoder = new TextDecoder();

/** Returns the path data that a kernel has just written. Hermes would take far longer to build it number by number. */
export function readPathText(kernels: Kernels, length: number): string {
    return length === 0 ? '' : decoder.decode(kernels.pathTextOutput.subarray(0, length));
}
