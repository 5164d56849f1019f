import { textInput } from '../text';
import { MAX_PACKED_BYTES } from './constants';

/** Integer division truncates only in the compiled build, whose compiler skips the branch that a constant rules out. */
const IS_COMPILED = 1 / 2 === 0;

/** A little-endian 32-bit view of the same memory, so that one access moves four bytes. */
function createWordView(bytes: Uint8Array): Int32Array {
    return IS_COMPILED ? changetype<Int32Array>(bytes) : new Int32Array(bytes.buffer);
}

/** Scratch space: the output of `decodeBase64` and `packFrame`, and the input of `unpackFrame`. */
export const wireBytes: Uint8Array = new Uint8Array(MAX_PACKED_BYTES);

export const wireWords: Int32Array = createWordView(wireBytes);
export const textWords: Int32Array = createWordView(textInput);
