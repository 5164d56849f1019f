import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { t } from '@/localisation';
import { selectLabelledTicks } from '../shared/detail';
import Layer from '../shared/Layer';
import ScaleLabel from '../shared/ScaleLabel';
import type { ModuleViewProps } from '../types';

/** Degrees clockwise from the top. */
const AXIS_LABELS = [
    { key: 'vectorscope-left', angle: -45 },
    { key: 'vectorscope-mid', angle: 0 },
    { key: 'vectorscope-right', angle: 45 },
    { key: 'vectorscope-side', angle: 90 },
] as const;

/** Room outside the rim for the labels. */
export const LABEL_MARGIN = 16;

interface GraticuleProps extends ModuleViewProps {
    centreX: number;
    centreY: number;
    radius: number;
}

export default function Graticule({ context: { width, height, detail }, centreX, centreY, radius }: GraticuleProps): ReactElement {
    const { colours } = useTheme();
    const getPoint = (angle: number, distance: number): { x: number; y: number } => ({
        x: centreX + distance * Math.sin(angle * Math.PI / 180),
        y: centreY - distance * Math.cos(angle * Math.PI / 180),
    });
    const formatDiameter = (angle: number): string => {
        const start = getPoint(angle, radius);
        const end = getPoint(angle, -radius);
        return `M${start.x} ${start.y}L${end.x} ${end.y}`;
    };

    return (
        <Layer width={width} height={height}>
            <Circle cx={centreX} cy={centreY} r={radius} fill={colours.plot} stroke={colours.gridStrong} strokeOpacity={0.6} />
            <Circle cx={centreX} cy={centreY} r={radius / 2} fill="none" stroke={colours.grid} />
            <Path d={[0, 90].map(formatDiameter).join('')} stroke={colours.grid} />
            <Path d={[-45, 45].map(formatDiameter).join('')} stroke={colours.gridStrong} strokeOpacity={0.6} />
            {selectLabelledTicks(AXIS_LABELS, detail).map(({ key, angle }) => (
                <ScaleLabel key={key} {...getPoint(angle, radius + LABEL_MARGIN - 6)}>{t(key)}</ScaleLabel>
            ))}
        </Layer>
    );
}
