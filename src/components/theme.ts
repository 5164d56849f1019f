import { parseHexColour } from '@/utility/palette';

export const FONTS = { regular: 'Inter-Regular', medium: 'Inter-Medium', semiBold: 'Inter-SemiBold' } as const;
export const CORNER_RADIUS = 8;
export const TOUCH_TARGET = 44;
/** Windows narrower than this get the one-column layouts. */
export const COMPACT_WIDTH = 700;
/** Limits the system's text size, which reaches 3.5 times on iOS, where text has a fixed space. */
export const MAX_FONT_SCALE = 1.5;

const DARK_COLOURS = {
    background: '#0B0D10',
    surface: '#14171C',
    /** Inputs and resting buttons. */
    control: '#1E232A',
    /** The ground that a meter is drawn on. */
    plot: '#0D1014',
    divider: '#272D36',
    grid: '#242A33',
    gridStrong: '#434C5A',
    text: '#F2F4F7',
    textSecondary: '#9AA4B2',
    accent: '#3DDBC4',
    onAccent: '#04201C',
    pass: '#4ADE80',
    warning: '#FBBF3C',
    danger: '#FF7474',
    scrim: '#000000',
};

export type ColourRole = keyof typeof DARK_COLOURS;

/** Every colour is `#RRGGBB`. */
export interface Theme {
    isDark: boolean;
    colours: Record<ColourRole, string>;
    /** In the order of PALETTE_NAMES. */
    palette: readonly string[];
    /** Sixteen steps from no energy to the most, monotonic in lightness. */
    heatMap: readonly string[];
}

const dark: Theme = {
    isDark: true,
    colours: DARK_COLOURS,
    palette: [
        '#3DDBC4', '#3CCDEB', '#58B2FA', '#4C86F5', '#8088FA', '#AC84FA', '#E07AF0', '#FA7CB4',
        '#FA5C5C', '#FB8E48', '#FBBF3C', '#F2E35A', '#AEE34E', '#4ADE80', '#D4B48C', '#D5DBE4',
    ],
    heatMap: [
        '#0D1014', '#141230', '#22154E', '#37166A', '#4F1879', '#671E7F', '#7F2681', '#992E7F',
        '#B23779', '#CB426F', '#E15463', '#F26E5D', '#FA8E65', '#FDAE79', '#FECF93', '#FCF3B8',
    ],
};

const light: Theme = {
    isDark: false,
    colours: {
        background: '#F2F4F6',
        surface: '#FFFFFF',
        control: '#E7EAEE',
        plot: '#F3F5F7',
        divider: '#D8DDE3',
        grid: '#DCE1E7',
        gridStrong: '#A3ACB9',
        text: '#12151A',
        textSecondary: '#566070',
        accent: '#006E61',
        onAccent: '#FFFFFF',
        pass: '#12702F',
        warning: '#855400',
        danger: '#BD1E24',
        scrim: '#12151A',
    },
    palette: [
        '#089E8B', '#0A93B4', '#1A86D9', '#2A5FDB', '#5558DB', '#8450DE', '#B83CCB', '#D93F86',
        '#DC2F33', '#E0640F', '#CC8A00', '#A89A00', '#649E0E', '#1A9E4B', '#99774A', '#5E6877',
    ],
    heatMap: [
        '#F3F5F7', '#FAEFCB', '#FDDDA6', '#FDC488', '#FCA972', '#F98C63', '#F16F5D', '#E15463',
        '#CB426F', '#B23779', '#992E7F', '#7F2681', '#671E7F', '#4F1879', '#37166A', '#1C1340',
    ],
};

export const themes = { dark, light };

function convertToGrey(colour: string): string {
    const [red, green, blue] = parseHexColour(colour);
    const luma = Math.round(0.2126 * red + 0.7152 * green + 0.0722 * blue);
    return `#${luma.toString(16).padStart(2, '0').repeat(3)}`;
}

function createGreyTheme(theme: Theme): Theme {
    const colours = { ...theme.colours, text: theme.colours.textSecondary };
    for (const role of Object.keys(colours) as ColourRole[]) {
        colours[role] = convertToGrey(colours[role]);
    }
    return { ...theme, colours, palette: theme.palette.map(convertToGrey), heatMap: theme.heatMap.map(convertToGrey) };
}

/** The themes of frozen meters. */
export const greyThemes = { dark: createGreyTheme(dark), light: createGreyTheme(light) };

/** Returns `colour` (`#RRGGBB`) with `opacity` from 0 to 1. */
export function applyOpacity(colour: string, opacity: number): string {
    return colour + Math.round(opacity * 255).toString(16).padStart(2, '0');
}
