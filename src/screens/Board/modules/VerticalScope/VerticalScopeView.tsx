import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { selectLabelledTicks } from '../shared/detail';
import Layer from '../shared/Layer';
import FrequencyLegend from '../shared/room/FrequencyLegend';
import Particles from '../shared/room/Particles';
import { formatPolyline } from '../shared/room/shapes';
import SpeakerGlyphs from '../shared/room/SpeakerGlyphs';
import SpeakerLamps from '../shared/room/SpeakerLamps';
import TintedPlot from '../shared/room/TintedPlot';
import ScaleLabel from '../shared/ScaleLabel';
import useMarks from '../shared/useMarks';
import type { ModuleViewProps } from '../types';
import { createDomeGlyphs } from './domeGlyphs';
import { formatGrid, formatOutline, getElevationLine, GRID_ELEVATIONS, layOutDome } from './geometry';
import { startPainter } from './painter';

/** On a lower dome, the labels of neighbouring elevations would touch. */
const MIN_SCALE_FOR_ALL_ELEVATIONS = 85;

export default function VerticalScopeView({ context }: ModuleViewProps): ReactElement {
    const { colours, palette } = useTheme();
    const marks = useMarks(startPainter, context);
    const dome = layOutDome(context);
    const colour = palette[context.settings.colourIdx];
    const detail = context.detail === 'full' && dome.verticalScale < MIN_SCALE_FOR_ALL_ELEVATIONS ? 'reduced' : context.detail;

    return (
        <>
            <Layer width={context.width} height={context.height}>
                <TintedPlot outline={formatOutline(dome)} centre={dome.origin} radius={dome.bounds.width / 2} colour={colour} />
                <Path d={formatGrid(dome)} fill="none" stroke={colours.grid} />
                <Path d={formatPolyline(getElevationLine(dome, 0))} stroke={colours.gridStrong} />
                {selectLabelledTicks(GRID_ELEVATIONS, detail).map((elevation) => {
                    const [{ x, y }] = getElevationLine(dome, elevation);
                    return <ScaleLabel key={elevation} x={x - 5 - elevation / 12} y={y} anchor="end" fontSize={dome.fontSize}>{`${elevation}°`}</ScaleLabel>;
                })}
                <SpeakerGlyphs glyphs={createDomeGlyphs(context, dome)} fontSize={dome.fontSize} />
            </Layer>
            <Layer {...dome.bounds}>
                <Particles marks={marks} />
                <SpeakerLamps marks={marks} colour={colour} />
            </Layer>
            {dome.legend && <FrequencyLegend placement={dome.legend} width={context.width} />}
        </>
    );
}
