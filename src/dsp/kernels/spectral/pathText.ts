import { MAX_CONTOUR_COLUMNS, SPECTROGRAM_ROW_COUNT } from './constants';

export const MOVE_TO: i32 = 0x4d;
export const RELATIVE_LINE_TO: i32 = 0x6c;
export const RELATIVE_HORIZONTAL_LINE_TO: i32 = 0x68;
export const CLOSE_PATH: i32 = 0x7a;
export const DECIMAL_POINT: i32 = 0x2e;

const SPACE: i32 = 0x20;
const MINUS: i32 = 0x2d;
const DIGIT_ZERO: i32 = 0x30;

/** The longest path is a contour of a chequerboard: every other cell has a closed outline of at most 32 characters. */
const MAX_CHARACTERS_PER_CELL: i32 = 16;

/** SVG path data in ASCII. Each function below writes at `offset`, and returns the offset after what it wrote. */
export const pathTextOutput: Uint8Array = new Uint8Array(MAX_CONTOUR_COLUMNS * SPECTROGRAM_ROW_COUNT * MAX_CHARACTERS_PER_CELL);

export function writeCharacter(offset: i32, code: i32): i32 {
    pathTextOutput[offset] = code;
    return offset + 1;
}

function writeDigits(offset: i32, value: i32): i32 {
    if (value < 10) {
        return writeCharacter(offset, DIGIT_ZERO + value);
    }
    const lastDigit: i32 = value % 10;
    return writeCharacter(writeDigits(offset, (value - lastDigit) / 10), DIGIT_ZERO + lastDigit);
}

export function writeInteger(offset: i32, value: i32): i32 {
    return value < 0 ? writeDigits(writeCharacter(offset, MINUS), -value) : writeDigits(offset, value);
}

export function writeCommand(offset: i32, command: i32, x: i32, y: i32): i32 {
    const end: i32 = writeInteger(writeCharacter(offset, command), x);
    return writeInteger(y < 0 ? end : writeCharacter(end, SPACE), y);
}
