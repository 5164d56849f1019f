/** ASCII bytes of the socket's base64 text, filled by `Kernels.writeText`. The length is a multiple of four. */
export const textInput: Uint8Array = new Uint8Array(262144);
