import type { ReactElement } from 'react';
import { LinearGradient } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { createLoudnessScale } from '../../shared/loudness/scale';
import { renderZoneStops } from '../../shared/loudness/zoneStops';
import type { ModuleContext } from '../../types';

interface ZoneGradientProps {
    id: string;
    context: ModuleContext;
    laneHeight: number;
    floorOpacity: number;
    opacity: number;
}

/** The loudness zones from the bottom of the lane to its top. */
export default function ZoneGradient({ id, context, laneHeight, floorOpacity, opacity }: ZoneGradientProps): ReactElement {
    const theme = useTheme();
    return (
        <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={laneHeight} y2={0}>
            {renderZoneStops({ scale: createLoudnessScale(context), theme, colourIdx: context.settings.colourIdx, floorOpacity, opacity })}
        </LinearGradient>
    );
}
