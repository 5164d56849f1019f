import type { ReactElement } from 'react';
import { Stop } from 'react-native-svg';
import type { Theme } from '@/components/theme';
import { getPaletteIndex } from '@/utility/palette';
import { getScaleFraction, type LoudnessScale } from './scale';

interface ZoneStopOptions {
    scale: LoudnessScale;
    theme: Theme;
    colourIdx: number;
    /** The opacity rises from `floorOpacity` at the quiet end to `opacity` at the target. */
    floorOpacity: number;
    opacity: number;
    /** The gradient offset of the scale's quiet end. */
    startOffset?: number;
}

/** The module's colour up to the target, then amber, then red. */
export function getZoneColours({ palette }: Theme, colourIdx: number): Record<'normal' | 'warning' | 'danger', string> {
    return { normal: palette[colourIdx], warning: palette[getPaletteIndex('amber')], danger: palette[getPaletteIndex('red')] };
}

/** Gradient stops for the loudness zones. A gradient reads its children's props, so this cannot be a component. */
export function renderZoneStops({ scale, theme, colourIdx, floorOpacity, opacity, startOffset = 0 }: ZoneStopOptions): ReactElement[] {
    const { normal, warning, danger } = getZoneColours(theme, colourIdx);
    const stops = [
        { lufs: scale.minimumLufs, colour: normal },
        { lufs: scale.warningLufs, colour: normal },
        { lufs: scale.warningLufs, colour: warning },
        { lufs: scale.dangerLufs, colour: warning },
        { lufs: scale.dangerLufs, colour: danger },
        { lufs: scale.maximumLufs, colour: danger },
    ];
    return stops.map(({ lufs, colour }, index) => (
        <Stop
            key={index}
            offset={startOffset + (1 - startOffset) * getScaleFraction(scale, lufs)}
            stopColor={colour}
            stopOpacity={index === 0 ? floorOpacity : opacity}
        />
    ));
}
