import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { selectLabelledTicks } from '../../shared/detail';
import { formatRectangle } from '../../shared/pathData';
import ScaleLabel from '../../shared/ScaleLabel';
import { getLevelY, LABELLED_PITCH, UPRIGHT_LABEL_PITCH } from '../layout';
import { getLevelScale } from '../scale';
import type { StripProps } from './types';

const MINIMUM_TICK_SPACING = 14;

function ChannelLabels({ layout: { pitch, barWidth }, strip: { bars, channels, source } }: StripProps): ReactElement {
    const top = bars.y + bars.height + 4;
    const labelStep = pitch >= LABELLED_PITCH ? 1 : 2;
    const labels = channels
        .map((channel, index) => ({ speaker: source.speakers[channel], x: bars.x + index * pitch + barWidth / 2 }))
        .filter((_label, index) => index % labelStep === 0);

    if (pitch >= UPRIGHT_LABEL_PITCH) {
        return <G>{labels.map(({ speaker, x }) => <ScaleLabel key={speaker} x={x} y={top + 7}>{speaker}</ScaleLabel>)}</G>;
    }
    // Inside the rotation, x runs up the screen and y runs to the right.
    const fontSize = Math.min(10.5, pitch * labelStep);
    return (
        <G transform="rotate(-90)">
            {labels.map(({ speaker, x }) => (
                <ScaleLabel key={speaker} x={-top} y={x} anchor="end" fontSize={fontSize}>{speaker}</ScaleLabel>
            ))}
        </G>
    );
}

/** The parts of a strip that do not move: its colour, the bars' tracks, the scale and the speaker labels. */
export default function StripBackground(props: StripProps): ReactElement {
    const { context, layout, strip } = props;
    const { bars, range } = strip;
    const { colours, palette } = useTheme();
    const stripColour = palette[strip.source.colourIdx];
    const scale = getLevelScale(context.settings, range, (range.maxDb - range.minDb) * MINIMUM_TICK_SPACING / bars.height);

    const formatLine = (levelDb: number): string => `M${bars.x} ${Math.round(getLevelY(strip, levelDb)) + 0.5}h${bars.width}`;
    const tracks = strip.channels.map((_channel, index) => {
        const left = bars.x + index * layout.pitch;
        return formatRectangle(left, bars.y, left + layout.barWidth, bars.y + bars.height);
    }).join('');
    const labelX = strip.left - 6;

    return (
        <>
            <Rect x={strip.left} y={bars.y - 7} width={strip.width} height={3} rx={1.5} fill={stripColour} />
            <Path d={tracks} fill={colours.plot} />
            <Path d={scale.ticks.map(({ levelDb }) => formatLine(levelDb)).join('')} stroke={colours.grid} />
            {scale.referenceDb !== null && <Path d={formatLine(scale.referenceDb)} stroke={colours.textSecondary} />}
            {strip.hasScale && context.detail !== 'minimal' && (
                <ScaleLabel x={labelX} y={strip.top + 10} anchor="end" fontSize={10}>{scale.unit}</ScaleLabel>
            )}
            {strip.hasScale && selectLabelledTicks(scale.ticks, context.detail).map(({ levelDb, label }) => (
                <ScaleLabel key={levelDb} x={labelX} y={getLevelY(strip, levelDb)} anchor="end">{label}</ScaleLabel>
            ))}
            {layout.channelLabelHeight > 0 && <ChannelLabels {...props} />}
        </>
    );
}
