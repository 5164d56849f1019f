const MINUS = '−';

/** Rounds half away from zero to one decimal. A verdict compares this value, because it is what the screen shows. */
export function roundToTenth(value: number): number {
    return Math.sign(value) * Math.round(Math.abs(value) * 10) / 10;
}

/** One decimal with a real minus sign; -Infinity is `−∞`. Built from integers, which Hermes prints much faster. */
export function formatLevel(value: number): string {
    if (value === -Infinity) {
        return `${MINUS}∞`;
    }
    const tenths = Math.round(Math.abs(value) * 10);
    const sign = value < 0 && tenths > 0 ? MINUS : '';
    return `${sign}${Math.floor(tenths / 10)}.${tenths % 10}`;
}

/** As `formatLevel`, with a plus sign above zero. */
export function formatSignedLevel(value: number): string {
    return (roundToTenth(value) > 0 ? '+' : '') + formatLevel(value);
}

/** A scale mark or setting: no trailing zeros, a real minus sign, and a plus sign above zero. */
export function formatSignedNumber(value: number): string {
    if (value === 0) {
        return '0';
    }
    return (value < 0 ? MINUS : '+') + Math.abs(value);
}
