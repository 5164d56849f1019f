import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { t } from '@/localisation';
import { selectLabelledTicks } from '../shared/detail';
import Layer from '../shared/Layer';
import ScaleLabel from '../shared/ScaleLabel';
import type { ModuleViewProps } from '../types';
import { LABEL_MARGIN, type VectorscopeGeometry } from './geometry';

/** Degrees clockwise from the top. */
const AXIS_LABELS = [
    { key: 'vectorscope-left', angle: -45 },
    { key: 'vectorscope-mid', angle: 0 },
    { key: 'vectorscope-right', angle: 45 },
    { key: 'vectorscope-side', angle: 90 },
] as const;

const RIM_TICK_ANGLES = Array.from({ length: 24 }, (_value, index) => 15 * index);
const RIM_TICK_START = 0.965;

interface GraticuleProps extends ModuleViewProps {
    geometry: VectorscopeGeometry;
}

export default function Graticule({ context: { width, height, detail }, geometry }: GraticuleProps): ReactElement {
    const { colours } = useTheme();
    const { centreX, centreY, radius } = geometry;
    const getPoint = (angle: number, distance: number): { x: number; y: number } => ({
        x: centreX + distance * Math.sin(angle * Math.PI / 180),
        y: centreY - distance * Math.cos(angle * Math.PI / 180),
    });
    /** Lines to the rim from `startFraction` of the radius. At -1 they are diameters. */
    const formatRadialLines = (angles: readonly number[], startFraction: number): string => angles.map((angle) => {
        const start = getPoint(angle, startFraction * radius);
        const end = getPoint(angle, radius);
        return `M${start.x} ${start.y}L${end.x} ${end.y}`;
    }).join('');

    return (
        <Layer width={width} height={height}>
            <Circle cx={centreX} cy={centreY} r={radius} fill={colours.plot} stroke={colours.gridStrong} strokeOpacity={0.6} />
            <Circle cx={centreX} cy={centreY} r={radius / 2} fill="none" stroke={colours.grid} />
            <Path d={formatRadialLines([0, 90], -1)} stroke={colours.grid} />
            <Path d={formatRadialLines([-45, 45], -1)} stroke={colours.gridStrong} strokeOpacity={0.6} />
            <Path d={formatRadialLines(RIM_TICK_ANGLES, RIM_TICK_START)} stroke={colours.gridStrong} />
            {selectLabelledTicks(AXIS_LABELS, detail).map(({ key, angle }) => (
                <ScaleLabel key={key} {...getPoint(angle, radius + LABEL_MARGIN - 6)}>{t(key)}</ScaleLabel>
            ))}
        </Layer>
    );
}
