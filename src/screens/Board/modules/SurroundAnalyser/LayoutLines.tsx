import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { t } from '@/localisation';
import { formatSignedNumber } from '@/utility/formatNumber';
import { selectLabelledTicks } from '../shared/detail';
import { estimateLabelWidth } from '../shared/room/glyphs';
import { formatCircle } from '../shared/room/shapes';
import ScaleLabel from '../shared/ScaleLabel';
import type { ModuleViewProps } from '../types';
import { type AnalyserLayout, formatSpokes, getLevelRings } from './geometry';

const MIN_RADIUS_FOR_LABELS = 40;

/** The level rings with their labels, which run down the back where no speaker stands, and a line to each speaker. */
export default function LayoutLines({ context, layout }: ModuleViewProps & { layout: AnalyserLayout }): ReactElement {
    const { colours } = useTheme();
    const { centre, unitRadius, fontSize } = layout;
    const rings = getLevelRings(context, layout);
    const detail = unitRadius < MIN_RADIUS_FOR_LABELS ? 'minimal' : context.detail;
    const grid = formatSpokes(layout) + rings.map(({ radius }) => formatCircle(centre, radius)).join('');

    return (
        <>
            <Path d={grid} fill="none" stroke={colours.gridStrong} strokeOpacity={0.55} />
            {selectLabelledTicks(rings, detail).map(({ levelDb, radius }, index) => {
                const level = formatSignedNumber(levelDb);
                const text = index === 0 ? t('surround-level', { level }) : level;
                const width = estimateLabelWidth(text, fontSize) + fontSize;
                const y = centre.y + radius;
                return (
                    <G key={levelDb}>
                        <Rect x={centre.x - width / 2} y={y - fontSize * 0.7} width={width} height={fontSize * 1.2} fill={colours.plot} />
                        <ScaleLabel x={centre.x} y={y} fontSize={fontSize}>{text}</ScaleLabel>
                    </G>
                );
            })}
            <Circle cx={centre.x} cy={centre.y} r={unitRadius} fill="none" stroke={colours.gridStrong} />
        </>
    );
}
