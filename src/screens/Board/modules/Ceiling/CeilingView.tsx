import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { t } from '@/localisation';
import Layer from '../shared/Layer';
import ModuleMessage from '../shared/ModuleMessage';
import FrequencyLegend from '../shared/room/FrequencyLegend';
import Particles from '../shared/room/Particles';
import SpeakerGlyphs from '../shared/room/SpeakerGlyphs';
import SpeakerLamps from '../shared/room/SpeakerLamps';
import useMarks from '../shared/useMarks';
import type { ModuleViewProps } from '../types';
import CeilingTile from './CeilingTile';
import { getHeightSpeakers, layOutCeiling } from './geometry';
import HeightShare from './HeightShare';
import { startPainter } from './painter';
import Pictogram from './pictogram.svg';

function CeilingMeter({ context }: ModuleViewProps): ReactElement {
    const { palette } = useTheme();
    const marks = useMarks(startPainter, context);
    const { summary, panel, tiles, legend } = layOutCeiling(context);
    const colour = palette[context.settings.colourIdx];

    return (
        <>
            {summary && <HeightShare summary={summary} marks={marks} />}
            {tiles.map((tile) => <CeilingTile key={tile.speaker} tile={tile} marks={marks} colour={colour} hasLabels={summary !== null} />)}
            <Layer {...panel}>
                <SpeakerGlyphs glyphs={tiles.map(({ glyph }) => glyph)} />
            </Layer>
            <Layer {...panel}>
                <Particles marks={marks} />
                <SpeakerLamps marks={marks} colour={colour} />
            </Layer>
            {legend && <FrequencyLegend placement={legend} width={context.width} />}
        </>
    );
}

export default function CeilingView({ context }: ModuleViewProps): ReactElement {
    const { colours } = useTheme();
    if (getHeightSpeakers(context).length > 0) {
        return <CeilingMeter context={context} />;
    }
    return (
        <ModuleMessage message={t('ceiling-no-heights', { format: context.source.format })}>
            <Pictogram aria-hidden width={60} height={40} color={colours.gridStrong} />
        </ModuleMessage>
    );
}
