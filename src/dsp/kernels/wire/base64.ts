import { textInput } from '../text';
import { textWords, wireWords } from './buffers';

/** The padding character is at index 64, whose low six bits are zero. */
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/=';
const PADDING_CODE: i32 = 61;

/** Maps two characters, read as a little-endian 16-bit value, to the 12 bits that they encode. */
function createPairTable(): Uint16Array {
    const table = new Uint16Array(65536);
    for (let first: i32 = 0; first < ALPHABET.length; first++) {
        for (let second: i32 = 0; second < ALPHABET.length; second++) {
            table[ALPHABET.charCodeAt(first) | (ALPHABET.charCodeAt(second) << 8)] = ((first & 63) << 6) | (second & 63);
        }
    }
    return table;
}

const pairTable: Uint16Array = createPairTable();

/** Returns the 24 bits that the four characters in `word` encode, with the first byte highest. */
function decodeQuad(word: i32): i32 {
    const high: i32 = pairTable[word & 0xffff];
    const low: i32 = pairTable[word >>> 16];
    return (high << 12) | low;
}

function swapBytes(word: i32): i32 {
    return (word << 24) | ((word & 0xff00) << 8) | ((word >>> 8) & 0xff00) | (word >>> 24);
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
        output[block * 3] = swapBytes((first << 8) | (second >> 16));
        output[block * 3 + 1] = swapBytes((second << 16) | (third >> 8));
        output[block * 3 + 2] = swapBytes((third << 24) | fourth);
    }

    let digitCount: i32 = textLength;
    while (digitCount > 0 && (textInput[digitCount - 1] as i32) === PADDING_CODE) {
        digitCount--;
    }
    return (digitCount * 3) >> 2;
}
