import { getPaletteIndex } from '@/utility/palette';

/** The centre and the colour of each of the kernel's frequency ranges, from warm to cool. */
export const FREQUENCY_RANGES = [
    { label: '63', colourIdx: getPaletteIndex('pink') },
    { label: '250', colourIdx: getPaletteIndex('orange') },
    { label: '1k', colourIdx: getPaletteIndex('yellow') },
    { label: '4k', colourIdx: getPaletteIndex('cyan') },
    { label: '16k', colourIdx: getPaletteIndex('indigo') },
] as const;
