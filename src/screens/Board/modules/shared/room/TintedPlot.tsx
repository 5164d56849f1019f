import { type ReactElement, useId } from 'react';
import { Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Point } from './shapes';

interface TintedPlotProps {
    outline: string;
    /** The listener. */
    centre: Point;
    radius: number;
    colour: string;
}

/** The ground of a room, faintly lit around the listener in the module's colour. It goes in a static Layer. */
export default function TintedPlot({ outline, centre, radius, colour }: TintedPlotProps): ReactElement {
    const { colours } = useTheme();
    const gradientId = useId();
    return (
        <>
            <Defs>
                <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={centre.x} cy={centre.y} r={radius}>
                    <Stop offset={0} stopColor={colour} stopOpacity={0.09} />
                    <Stop offset={1} stopColor={colour} stopOpacity={0} />
                </RadialGradient>
            </Defs>
            <Path d={outline} fill={colours.plot} />
            <Path d={outline} fill={`url(#${gradientId})`} stroke={colours.gridStrong} strokeLinejoin="round" />
        </>
    );
}
