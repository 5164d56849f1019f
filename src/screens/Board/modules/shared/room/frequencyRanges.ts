import { getPaletteIndex } from '@/utility/palette';

/** The centre and the colour of each of the kernel's frequency ranges, in the order of the rainbow. */
export const FREQUENCY_RANGES = [
    { label: '63', colourIdx: getPaletteIndex('red') },
    { label: '250', colourIdx: getPaletteIndex('amber') },
    { label: '1k', colourIdx: getPaletteIndex('green') },
    { label: '4k', colourIdx: getPaletteIndex('sky') },
    { label: '16k', colourIdx: getPaletteIndex('violet') },
] as const;
