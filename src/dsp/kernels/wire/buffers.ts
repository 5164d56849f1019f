import { textInput } from '../text';
import { MAX_PACKED_BYTES } from './constants';

/** Scratch space: the output of `decodeBase64`, and the input of `unpackFrame`. */
export const wireBytes: Uint8Array = new Uint8Array(MAX_PACKED_BYTES);

// Little-endian 32-bit views of the same memory, so that one access moves four bytes.
export const wireWords: Int32Array = new Int32Array(wireBytes.buffer);
export const textWords: Int32Array = new Int32Array(textInput.buffer);
