import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { t } from '@/localisation';
import { clamp } from '@/utility/clamp';
import { formatSignedNumber } from '@/utility/formatNumber';
import { selectLabelledTicks } from '../shared/detail';
import Layer from '../shared/Layer';
import ScaleLabel from '../shared/ScaleLabel';
import type { ModuleViewProps } from '../types';
import { getFrequencyTicks, getLevelTicks, type RtaGeometry } from './geometry';

interface ScalesProps extends ModuleViewProps {
    geometry: RtaGeometry;
    /** Null when the reference level is off the scale. */
    referenceY: number | null;
    referenceColour: string;
}

const LABEL_HEIGHT = 12;
const TAG_HEIGHT = 16;

/** Everything behind the bars: the grid, both axes, and the reference level's tag. */
export default function Scales({ context, geometry, referenceY, referenceColour }: ScalesProps): ReactElement {
    const { colours } = useTheme();
    const { width, height, detail, settings } = context;
    const { plot } = geometry;
    const levelTicks = getLevelTicks(geometry, context);
    const frequencyTicks = getFrequencyTicks(geometry, context);

    const tagY = referenceY === null || detail === 'minimal' ? null : clamp(referenceY, TAG_HEIGHT / 2, plot.height - TAG_HEIGHT / 2);
    const tagText = formatSignedNumber(settings.rtaRefDb);
    const levelLabels = selectLabelledTicks(levelTicks, detail)
        .map(({ position, label }) => ({ label, y: clamp(position, LABEL_HEIGHT / 2, plot.height - LABEL_HEIGHT / 2) }))
        .filter(({ y }) => tagY === null || Math.abs(y - tagY) > (LABEL_HEIGHT + TAG_HEIGHT) / 2);
    const frequencyLabelY = height - LABEL_HEIGHT / 2;

    const gridLines = [
        ...levelTicks.filter(({ position }) => position > 0).map(({ position }) => `M${plot.x} ${Math.round(position) + 0.5}H${width}`),
        ...frequencyTicks.map(({ position }) => `M${Math.floor(position) + 0.5} 0V${plot.height}`),
    ];

    return (
        <Layer width={width} height={height}>
            <Rect {...plot} rx={3} fill={colours.plot} />
            <Path d={gridLines.join('')} stroke={colours.grid} strokeOpacity={0.7} />
            {levelLabels.map(({ label, y }) => <ScaleLabel key={label} x={plot.x - 7} y={y} anchor="end">{label}</ScaleLabel>)}
            {selectLabelledTicks(frequencyTicks, detail).map(({ position, label }) => (
                <ScaleLabel key={label} x={Math.min(position, width - 10)} y={frequencyLabelY}>{label}</ScaleLabel>
            ))}
            {detail !== 'minimal' && <ScaleLabel x={plot.x - 7} y={frequencyLabelY} anchor="end">{t('spectrum-unit-hertz')}</ScaleLabel>}
            {tagY !== null && (
                <>
                    <Rect x={0} y={tagY - TAG_HEIGHT / 2} width={plot.x - 2} height={TAG_HEIGHT} rx={4} fill={referenceColour} />
                    <ScaleLabel x={plot.x / 2 - 1} y={tagY} fontSize={tagText.length > 4 ? 9 : 11} fill={colours.surface}>
                        {tagText}
                    </ScaleLabel>
                </>
            )}
        </Layer>
    );
}
