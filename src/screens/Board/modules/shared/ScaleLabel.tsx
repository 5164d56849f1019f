import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { FONTS } from '@/components/theme';

interface ScaleLabelProps {
    x: number;
    /** The vertical centre of the text. */
    y: number;
    anchor?: 'start' | 'middle' | 'end';
    fontSize?: number;
    fill?: string;
    children: string;
}

/** Half of Inter's cap height, in em. */
const BASELINE_OFFSET = 0.364;
/** On iOS, react-native-svg chooses the face by weight, even when `fontFamily` names one. */
const MEDIUM_FONT_WEIGHT = '500';

/** Static text inside a Layer. */
export default function ScaleLabel({ x, y, anchor = 'middle', fontSize = 11, fill, children }: ScaleLabelProps): ReactElement {
    const { colours } = useTheme();
    return (
        <Text
            x={x}
            y={y + fontSize * BASELINE_OFFSET}
            textAnchor={anchor}
            fontFamily={FONTS.medium}
            fontWeight={MEDIUM_FONT_WEIGHT}
            fontSize={fontSize}
            fill={fill ?? colours.textSecondary}
        >
            {children}
        </Text>
    );
}
