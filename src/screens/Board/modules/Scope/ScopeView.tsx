import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import Layer from '../shared/Layer';
import FrequencyLegend from '../shared/room/FrequencyLegend';
import Particles from '../shared/room/Particles';
import { formatCircle } from '../shared/room/shapes';
import SpeakerGlyphs from '../shared/room/SpeakerGlyphs';
import SpeakerLamps from '../shared/room/SpeakerLamps';
import TintedPlot from '../shared/room/TintedPlot';
import useMarks from '../shared/useMarks';
import type { ModuleViewProps } from '../types';
import { formatGrid, formatListener, formatWallTicks, layOutScope } from './geometry';
import { startPainter } from './painter';

export default function ScopeView({ context }: ModuleViewProps): ReactElement {
    const { colours, palette } = useTheme();
    const marks = useMarks(startPainter, context);
    const view = layOutScope(context);
    const { centre, wallRadius } = view;
    const colour = palette[context.settings.colourIdx];

    return (
        <>
            <Layer width={context.width} height={context.height}>
                <TintedPlot outline={formatCircle(centre, wallRadius)} centre={centre} radius={wallRadius} colour={colour} />
                <Path d={formatGrid(view)} fill="none" stroke={colours.grid} />
                {context.detail === 'full' && <Path d={formatWallTicks(view)} stroke={colours.gridStrong} />}
                <Path d={formatListener(view)} fill="none" stroke={colours.gridStrong} strokeLinejoin="round" />
                <SpeakerGlyphs glyphs={view.glyphs} fontSize={view.fontSize} />
            </Layer>
            <Layer {...view.bounds}>
                <Particles marks={marks} />
                <SpeakerLamps marks={marks} colour={colour} />
            </Layer>
            {view.legend && <FrequencyLegend placement={view.legend} width={context.width} />}
        </>
    );
}
