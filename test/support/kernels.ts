import { interpretedKernels } from '@/dsp/interpretedKernels';
import type { Kernels } from '@/dsp/kernelInterface';

/** The kernel build under test: compiled in the `native` Jest project, interpreted in the others. */
export const kernels: Kernels = 'kernelBuild' in globalThis ? require('../native/compiledKernels').loadCompiledKernels() : interpretedKernels;
