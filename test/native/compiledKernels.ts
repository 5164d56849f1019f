import { execFileSync } from 'node:child_process';
import path from 'node:path';
import type { Kernels } from '@/dsp/kernelInterface';
import { bindKernels } from '../../native/kernels/bindKernels';

const BUILD_SCRIPT = path.resolve(__dirname, '../../scripts/kernels/build-addon.js');
const KERNEL_DIRECTORY = path.resolve(__dirname, '../../src/dsp/kernels');

const encoder = new TextEncoder();

/** Returns a new instance of the kernels in `sourceDirectory`, compiled to C. Builds the addon if it is out of date. */
export function loadCompiledKernels(sourceDirectory = KERNEL_DIRECTORY): Kernels {
    const addonFile = execFileSync(process.execPath, [BUILD_SCRIPT, sourceDirectory], { encoding: 'utf8', stdio: 'pipe' }).trim();
    return bindKernels(require(addonFile).createInstance(), (text, target) => encoder.encodeInto(text, target));
}
