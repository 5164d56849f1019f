/** Slightly above the mean advance of Inter Medium in the panel's captions. */
const CHARACTER_WIDTH_EM = 0.6;

/** An estimate, to choose between a long and a short wording without a layout pass. */
export function isTextFitting(text: string, fontSize: number, width: number): boolean {
    return text.length * fontSize * CHARACTER_WIDTH_EM <= width;
}
