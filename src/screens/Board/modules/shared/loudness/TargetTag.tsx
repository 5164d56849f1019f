import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import ScaleLabel from '../ScaleLabel';
import { formatTarget, type LoudnessScale } from './scale';

interface TargetTagProps {
    /** The centre of the tag. */
    x: number;
    y: number;
    fontSize: number;
    scale: LoudnessScale;
}

const WIDTH_EM = 2.6;
const HEIGHT_EM = 1.4;

/** The target's value, drawn where its guide meets the scale. */
export default function TargetTag({ x, y, fontSize, scale }: TargetTagProps): ReactElement {
    const { colours } = useTheme();
    const width = fontSize * WIDTH_EM;
    const height = fontSize * HEIGHT_EM;
    return (
        <G testID="target-value">
            <Rect x={x - width / 2} y={y - height / 2} width={width} height={height} rx={height / 4} fill={colours.text} />
            <ScaleLabel x={x} y={y} fontSize={fontSize} fill={colours.background}>{formatTarget(scale)}</ScaleLabel>
        </G>
    );
}
