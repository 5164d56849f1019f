import type { Kernels } from '@/dsp/kernelInterface';
import NativeKernels from '../specs/NativeKernels';
import { bindKernels, type KernelInstance } from './bindKernels';

export function createNativeKernels(): Kernels {
    const instance = NativeKernels.createInstance() as KernelInstance;
    return bindKernels(instance, (text, target) => NativeKernels.copyText(text, instance.memory, target.byteOffset, target.length));
}
