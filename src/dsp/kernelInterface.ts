import { NO_HANDLE } from './kernels/pool';

/** The per-sample code, in either build: interpreted TypeScript, or the same files compiled to C. */
export type Kernels = typeof import('./kernels') & {
    /** Copies ASCII `text`, at most `textInput.length` characters, to the start of `textInput`. */
    writeText(text: string): void;
};

/** Returns `handle`, or throws if the pool named `poolName` had none left. */
export function requireHandle(handle: number, poolName: string): number {
    if (handle === NO_HANDLE) {
        throw new RangeError(`The ${poolName} kernel pool is exhausted.`);
    }
    return handle;
}
