import { type ReactElement, useId } from 'react';
import { Circle, Defs, Path, RadialGradient } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import Layer from '../../shared/Layer';
import LivePath from '../../shared/LivePath';
import { createLoudnessScale } from '../../shared/loudness/scale';
import { TRACE_STROKE } from '../../shared/loudness/traceStroke';
import { getZoneColours, renderZoneStops } from '../../shared/loudness/zoneStops';
import type { Marks } from '../../shared/useMarks';
import type { ModuleContext } from '../../types';
import { listRimSegments, type RadarGeometry } from '../geometry';

interface TraceProps {
    context: ModuleContext;
    geometry: RadarGeometry;
    marks: Marks;
}

/** The short-term history and the momentary rim, on their ground. */
export default function Trace({ context, geometry, marks }: TraceProps): ReactElement {
    const theme = useTheme();
    const id = useId();
    const { diameter, centre, plotRadius, hubRadius } = geometry;
    const { colourIdx } = context.settings;
    const zoneColours = getZoneColours(theme, colourIdx);
    const zones = { scale: createLoudnessScale(context), theme, colourIdx, startOffset: hubRadius / plotRadius };
    const gradient = { gradientUnits: 'userSpaceOnUse', cx: centre, cy: centre, fx: centre, fy: centre, r: plotRadius } as const;

    return (
        <>
            <Layer width={diameter} height={diameter}>
                <Circle cx={centre} cy={centre} r={plotRadius} fill={theme.colours.plot} />
                <Path d={listRimSegments(geometry).join('')} fill={theme.colours.grid} />
            </Layer>
            <Layer width={diameter} height={diameter}>
                <Defs>
                    <RadialGradient id={`${id}area`} {...gradient}>
                        {renderZoneStops({ ...zones, floorOpacity: 0.05, opacity: 0.7 })}
                    </RadialGradient>
                    <RadialGradient id={`${id}edge`} {...gradient}>
                        {renderZoneStops({ ...zones, floorOpacity: 0.2, opacity: 1 })}
                    </RadialGradient>
                </Defs>
                <LivePath marks={marks} name="history" fill={`url(#${id}area)`} stroke={`url(#${id}edge)`} {...TRACE_STROKE} />
                <LivePath marks={marks} name="rim-normal" fill={zoneColours.normal} />
                <LivePath marks={marks} name="rim-warning" fill={zoneColours.warning} />
                <LivePath marks={marks} name="rim-danger" fill={zoneColours.danger} />
            </Layer>
        </>
    );
}
