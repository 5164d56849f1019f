export const NO_HANDLE: i32 = -1;

/** Hands out indexes into a preallocated array. The compiled runtime never frees, so kernels allocate only at start-up. */
export class HandlePool {
    private inUse: Uint8Array;

    constructor(capacity: i32) {
        this.inUse = new Uint8Array(capacity);
    }

    /** Returns the lowest free handle, or NO_HANDLE when the pool is exhausted. */
    acquire(): i32 {
        const handle: i32 = this.inUse.indexOf(0);
        if (handle !== NO_HANDLE) {
            this.inUse[handle] = 1;
        }
        return handle;
    }

    release(handle: i32): void {
        this.inUse[handle] = 0;
    }
}
