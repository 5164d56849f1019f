import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { t } from '@/localisation';
import { formatSignedNumber } from '@/utility/formatNumber';
import { selectLabelledTicks } from '../shared/detail';
import { formatDisc } from '../shared/room/shapes';
import ScaleLabel from '../shared/ScaleLabel';
import type { ModuleViewProps } from '../types';
import { type AnalyserLayout, formatSpokes, getLevelRings } from './geometry';

/** The level rings with their labels, which run down the back where no speaker stands, and a line to each speaker. */
export default function LayoutLines({ context, layout }: ModuleViewProps & { layout: AnalyserLayout }): ReactElement {
    const { colours } = useTheme();
    const { centre, unitRadius, bounds, fontSize } = layout;
    const rings = getLevelRings(context, layout);
    const labelWidth = fontSize * 2.4;

    return (
        <>
            <Path d={formatSpokes(layout) + rings.map(({ radius }) => formatDisc(centre, radius)).join('')} fill="none" stroke={colours.grid} />
            {selectLabelledTicks(rings, context.detail).map(({ levelDb, radius }) => (
                <G key={levelDb}>
                    <Rect x={centre.x - labelWidth / 2} y={centre.y + radius - fontSize / 2} width={labelWidth} height={fontSize} fill={colours.plot} />
                    <ScaleLabel x={centre.x} y={centre.y + radius} fontSize={fontSize}>{formatSignedNumber(levelDb)}</ScaleLabel>
                </G>
            ))}
            <Circle cx={centre.x} cy={centre.y} r={unitRadius} fill="none" stroke={colours.gridStrong} />
            {context.detail !== 'minimal' && (
                <ScaleLabel x={bounds.x + bounds.width} y={bounds.y + fontSize / 2 + 1} anchor="end" fontSize={fontSize}>{t('surround-unit')}</ScaleLabel>
            )}
        </>
    );
}
