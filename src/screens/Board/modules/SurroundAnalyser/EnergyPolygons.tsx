import { type ReactElement, useId } from 'react';
import { Defs, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import LivePath from '../shared/LivePath';
import type { Marks } from '../shared/useMarks';
import type { AnalyserLayout } from './geometry';

interface EnergyPolygonsProps {
    marks: Marks;
    layout: AnalyserLayout;
    colour: string;
}

/** A polygon for each speaker layer, and the centroid of both. They go in a moving Layer. */
export default function EnergyPolygons({ marks, layout: { centre, unitRadius }, colour }: EnergyPolygonsProps): ReactElement {
    const { text } = useTheme().colours;
    const gradientId = useId();
    const strokeWidth = unitRadius > 120 ? 2 : 1.5;
    return (
        <>
            <Defs>
                <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={centre.x} cy={centre.y} r={unitRadius}>
                    <Stop offset={0} stopColor={colour} stopOpacity={0.04} />
                    <Stop offset={0.4} stopColor={colour} stopOpacity={0.2} />
                    <Stop offset={1} stopColor={colour} stopOpacity={0.7} />
                </RadialGradient>
            </Defs>
            <LivePath
                marks={marks}
                name="ear-level-polygon"
                fill={`url(#${gradientId})`}
                stroke={colour}
                strokeWidth={strokeWidth}
                strokeLinejoin="round"
            />
            <LivePath marks={marks} name="height-polygon" fill="none" stroke={text} strokeOpacity={0.8} strokeLinejoin="round" />
            <LivePath marks={marks} name="centroid" fill={text} stroke={text} strokeOpacity={0.25} strokeWidth={4 * strokeWidth} />
        </>
    );
}
