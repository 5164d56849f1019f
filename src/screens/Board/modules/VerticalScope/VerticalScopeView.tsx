import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { t } from '@/localisation';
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
import { formatGrid, formatOutline, getLevelLine, layOutDome } from './geometry';
import { startPainter } from './painter';

const LEVELS = [
    { heightFraction: 0, name: 'room-layer-ear' },
    { heightFraction: 0.5, name: 'room-layer-middle' },
    { heightFraction: 1, name: 'room-layer-top' },
] as const;

/** Between two level lines. */
const NOTE_HEIGHT_FRACTION = 0.375;
const MIN_WIDTH_FOR_NOTE = 120;

export default function VerticalScopeView({ context }: ModuleViewProps): ReactElement {
    const { colours, palette } = useTheme();
    const marks = useMarks(startPainter, context);
    const dome = layOutDome(context);
    const colour = palette[context.settings.colourIdx];

    return (
        <>
            <Layer width={context.width} height={context.height}>
                <TintedPlot outline={formatOutline(dome)} centre={dome.origin} radius={dome.bounds.width / 2} colour={colour} />
                <Path d={formatGrid(dome)} fill="none" stroke={colours.grid} />
                <Path d={formatPolyline(getLevelLine(dome, 0))} stroke={colours.gridStrong} />
                {selectLabelledTicks(LEVELS, context.detail).map(({ heightFraction, name }) => {
                    const [{ x, y }] = getLevelLine(dome, heightFraction);
                    const labelX = x - 5 - 5 * heightFraction;
                    return <ScaleLabel key={name} x={labelX} y={y} anchor="end" fontSize={dome.fontSize}>{t(name)}</ScaleLabel>;
                })}
                {!dome.hasHeightSpeakers && context.detail !== 'minimal' && dome.bounds.width >= MIN_WIDTH_FOR_NOTE && (
                    <ScaleLabel x={dome.origin.x} y={getLevelLine(dome, NOTE_HEIGHT_FRACTION)[0].y} fontSize={dome.fontSize}>
                        {t('vertical-scope-no-heights')}
                    </ScaleLabel>
                )}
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
