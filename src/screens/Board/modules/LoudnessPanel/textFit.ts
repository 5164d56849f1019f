/** Approximate advances of Inter Medium, in em. */
function getCharacterWidth(character: string): number {
    if (' .·:-/Ifilrt'.includes(character)) {
        return 0.35;
    }
    return 'Mmw%'.includes(character) ? 0.92 : 0.63;
}

/** An estimate, to choose between a long and a short wording without a layout pass. */
export function isTextFitting(text: string, fontSize: number, width: number): boolean {
    return fontSize * [...text].reduce((total, character) => total + getCharacterWidth(character), 0) <= width;
}
