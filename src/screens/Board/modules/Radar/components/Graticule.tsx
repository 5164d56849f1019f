import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { t } from '@/localisation';
import { clamp } from '@/utility/clamp';
import { formatDuration } from '@/utility/formatDuration';
import Layer from '../../shared/Layer';
import { createLoudnessScale, getScaleFraction, listLoudnessTicks } from '../../shared/loudness/scale';
import TargetTag from '../../shared/loudness/TargetTag';
import ScaleLabel from '../../shared/ScaleLabel';
import type { ModuleContext } from '../../types';
import { formatPolarPoint, getRadius, getRimTurns, type RadarGeometry } from '../geometry';

const SPOKE_COUNT = 12;
const MIN_DIAMETER_FOR_LONG_PERIOD = 220;

/** Rings, spokes, the target ring with its value, the target's mark on the rim, and the revolution time. */
export default function Graticule({ context, geometry }: { context: ModuleContext; geometry: RadarGeometry }): ReactElement {
    const { colours } = useTheme();
    const { detail, settings } = context;
    const { diameter, centre, rimWidth, plotRadius, hubRadius } = geometry;
    const scale = createLoudnessScale(context);
    const fontSize = Math.round(clamp(diameter / 40, 10, 16));
    const targetFraction = getScaleFraction(scale, scale.targetLufs);
    const targetRadius = getRadius(geometry, targetFraction);
    const rings = listLoudnessTicks(scale, (plotRadius - hubRadius) / (fontSize * 2), detail)
        .map(({ fraction, label }) => ({ radius: getRadius(geometry, fraction), label }))
        .filter(({ radius }) => radius > hubRadius + fontSize / 2 && radius < plotRadius - fontSize / 2);
    const period = formatDuration(settings.radarPeriodS);

    const formatRay = (innerRadius: number, outerRadius: number, turns: number): string => {
        return `M${formatPolarPoint(geometry, innerRadius, turns)}L${formatPolarPoint(geometry, outerRadius, turns)}`;
    };
    const spokes = Array.from({ length: SPOKE_COUNT }, (_value, index) => formatRay(hubRadius, plotRadius, index / SPOKE_COUNT));
    const gridLine = { fill: 'none', stroke: colours.text, strokeOpacity: 0.09 };

    return (
        <Layer width={diameter} height={diameter}>
            <Path d={spokes.join('')} {...gridLine} />
            {rings.map(({ radius }) => <Circle key={radius} cx={centre} cy={centre} r={radius} {...gridLine} />)}
            <Circle cx={centre} cy={centre} r={plotRadius} {...gridLine} />
            <Circle cx={centre} cy={centre} r={hubRadius} fill={colours.surface} stroke={colours.gridStrong} />
            <Circle testID="target-guide" cx={centre} cy={centre} r={targetRadius} fill="none" stroke={colours.text} strokeOpacity={0.85} />
            <Path d={formatRay(plotRadius, centre, getRimTurns(targetFraction))} stroke={colours.text} strokeWidth={2} />
            {rings.filter(({ label }) => label).map(({ radius, label }) => (
                <ScaleLabel key={radius} x={centre} y={centre - radius} fontSize={fontSize} fill={colours.text}>{label}</ScaleLabel>
            ))}
            {detail !== 'minimal' && (
                <>
                    <TargetTag x={centre} y={centre - targetRadius} fontSize={fontSize} scale={scale} />
                    <ScaleLabel x={centre} y={diameter - Math.max(rimWidth, fontSize + 2) / 2} fontSize={fontSize}>
                        {diameter >= MIN_DIAMETER_FOR_LONG_PERIOD ? t('radar-period', { period }) : period}
                    </ScaleLabel>
                </>
            )}
        </Layer>
    );
}
