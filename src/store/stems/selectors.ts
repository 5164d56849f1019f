import { createSelector } from '@reduxjs/toolkit';
import { themes } from '@/components/theme';
import type { Source } from '@/stream/session';
import { getPaletteIndex, type PaletteName, parseHexColour } from '@/utility/palette';
import type { RootState } from '..';
import type { DisplayedSource } from './types';

/** For sources with no host colour: neighbours get distant hues. */
const DEFAULT_COLOURS: PaletteName[] = [
    'silver', 'amber', 'violet', 'orange', 'green', 'pink', 'sky', 'lime', 'magenta', 'cyan', 'sand', 'indigo', 'yellow', 'blue',
];

function findNearestPaletteIndex(colour: string): number {
    const components = parseHexColour(colour);
    const distances = themes.dark.palette.map((candidate) => {
        return Math.hypot(...parseHexColour(candidate).map((component, index) => component - components[index]));
    });
    return distances.indexOf(Math.min(...distances));
}

function getDefaultColourIndex(source: Source, sourceIndex: number): number {
    return source.colour ? findNearestPaletteIndex(source.colour) : getPaletteIndex(DEFAULT_COLOURS[sourceIndex % DEFAULT_COLOURS.length]);
}

export const selectDisplayedSources = createSelector(
    [(state: RootState) => state.connection.session, (state: RootState) => state.stems.preferences],
    (session, preferences): DisplayedSource[] => (session?.sources ?? []).map((source, index) => {
        const preference = preferences.find(({ label }) => label === source.label);
        return {
            ...source,
            colourIdx: preference?.colourIdx ?? getDefaultColourIndex(source, index),
            group: preference?.group ?? source.group,
            // The first source is what the others are nudged against.
            delayMs: index === 0 ? 0 : preference?.delayMs ?? 0,
        };
    }),
);
