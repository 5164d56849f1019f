const MINUS_SIGNS = /[\u2010-\u2015\u2212]/g;
const NUMBER_WITH_SUFFIX = /^([+-]?)\s*(\d+[.,]?\d*|[.,]\d+)\s*(.*)$/;
/** `1,000` and `1.000` are one in some countries and a thousand in others. */
const AMBIGUOUS_GROUPING = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Parses a number as people type it: a decimal point or comma, any minus sign, spaces, and optionally one of `units`
 * in any case. Returns null for anything else.
 */
export function parseNumber(text: string, units: readonly string[] = []): number | null {
    const normalised = text.normalize('NFKC').replace(MINUS_SIGNS, '-').replace(/(\d)\s(?=\d{3}(?!\d))/g, '$1').trim();
    const match = NUMBER_WITH_SUFFIX.exec(normalised);
    if (!match) {
        return null;
    }
    const [, sign, digits, suffix] = match;
    const hasKnownSuffix = suffix === '' || units.some((unit) => unit.toLowerCase() === suffix.toLowerCase());
    if (!hasKnownSuffix || AMBIGUOUS_GROUPING.test(digits)) {
        return null;
    }
    // Adding zero turns -0 into 0.
    return Number(sign + digits.replace(',', '.')) + 0;
}
