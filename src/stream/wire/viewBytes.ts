/** `bytes.subarray(start, end)` in constant time. On Hermes, `subarray` takes time in proportion to its length. */
export function viewBytes(bytes: Uint8Array, start: number, end: number): Uint8Array {
    return new Uint8Array(bytes.buffer, bytes.byteOffset + start, end - start);
}
