/** The sixteen colours that users choose from. A stored `colourIdx` is an index into this list, so its order is fixed. */
export const PALETTE_NAMES = [
    'teal', 'cyan', 'sky', 'blue', 'indigo', 'violet', 'magenta', 'pink',
    'red', 'orange', 'amber', 'yellow', 'lime', 'green', 'sand', 'silver',
] as const;

export type PaletteName = typeof PALETTE_NAMES[number];

export function getPaletteIndex(name: PaletteName): number {
    return PALETTE_NAMES.indexOf(name);
}

/** Splits `#rrggbb` into red, green and blue, each 0 to 255. */
export function parseHexColour(colour: string): number[] {
    return [1, 3, 5].map((offset) => parseInt(colour.slice(offset, offset + 2), 16));
}
