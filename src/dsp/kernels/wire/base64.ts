import { textInput } from '../text';
import { textWords, wireWords } from './buffers';

/** The padding character is at index 64, whose low six bits are zero. */
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/=';
const PADDING_CODE: i32 = 61;

/** ASCII leaves bit 7 of a table index free, so it selects the entries for the last pair of a quad. */
const LAST_PAIR_OFFSET: i32 = 128;

/**
 * Maps two characters, read as a little-endian 16-bit value, to their 12 bits in little-endian byte order. The first pair of
 * a quad holds a byte and the high half of the next; the last pair holds the low half of that byte and one more.
 */
function createPairTable(): Uint16Array {
    const table = new Uint16Array(32768);
    for (let first: i32 = 0; first < ALPHABET.length; first++) {
        for (let second: i32 = 0; second < ALPHABET.length; second++) {
            const index: i32 = ALPHABET.charCodeAt(first) | (ALPHABET.charCodeAt(second) << 8);
            const bits: i32 = ((first & 63) << 6) | (second & 63);
            table[index] = (bits >> 4) | ((bits & 0xf) << 12);
            table[index + LAST_PAIR_OFFSET] = (bits >> 8) | ((bits & 0xff) << 8);
        }
    }
    return table;
}

const pairTable: Uint16Array = createPairTable();

/** Returns the three bytes that the four characters in `word` encode, with the first byte lowest. */
function decodeQuad(word: i32): i32 {
    const firstPair: i32 = pairTable[word & 0xffff];
    const lastPair: i32 = pairTable[(word >>> 16) + LAST_PAIR_OFFSET];
    return firstPair | (lastPair << 8);
}

/** Decodes `textLength` characters of valid base64 from `textInput` to the start of `wireBytes`. Returns the byte count. */
export function decodeBase64(textLength: i32): i32 {
    const input = textWords;
    const output = wireWords;

    // Sixteen characters make twelve bytes. The last block may run past the text; its surplus is not counted.
    const blockCount: i32 = (textLength + 15) >> 4;
    for (let block: i32 = 0; block < blockCount; block++) {
        const first: i32 = decodeQuad(input[block * 4]);
        const second: i32 = decodeQuad(input[block * 4 + 1]);
        const third: i32 = decodeQuad(input[block * 4 + 2]);
        const fourth: i32 = decodeQuad(input[block * 4 + 3]);
        output[block * 3] = first | (second << 24);
        output[block * 3 + 1] = (second >> 8) | (third << 16);
        output[block * 3 + 2] = (third >> 16) | (fourth << 8);
    }

    let digitCount: i32 = textLength;
    while (digitCount > 0 && (textInput[digitCount - 1] as i32) === PADDING_CODE) {
        digitCount--;
    }
    return (digitCount * 3) >> 2;
}
