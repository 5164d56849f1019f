import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Line, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import Layer from '../../shared/Layer';
import type { Marks } from '../../shared/useMarks';
import { formatSector, type RadarGeometry } from '../geometry';

const FADE_STEP_COUNT = 48;
const FADE_STEP_OPACITY = 0.035;
/** The share of the revolution that is faded, from its oldest end. */
const FADE_TURNS = 0.8;

/**
 * The sweep line and the fade ahead of it. SVG has no conic gradient, so the fade is a stack of faint sectors.
 * They are drawn once and turned by a transform.
 */
export default function Sweep({ geometry, marks }: { geometry: RadarGeometry; marks: Marks }): ReactElement {
    const { colours } = useTheme();
    const { diameter, centre, plotRadius } = geometry;
    const turns = marks.get('sweep');
    const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${Number(turns.get()) * 360}deg` }] }));

    return (
        <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
            <Layer width={diameter} height={diameter}>
                {Array.from({ length: FADE_STEP_COUNT }, (_value, step) => (
                    <Path
                        key={step}
                        d={formatSector(geometry, FADE_TURNS * (step + 1) / FADE_STEP_COUNT)}
                        fill={colours.plot}
                        fillOpacity={FADE_STEP_OPACITY}
                    />
                ))}
                <Line x1={centre} x2={centre} y1={centre} y2={centre - plotRadius} stroke={colours.text} strokeWidth={1.5} />
            </Layer>
        </Animated.View>
    );
}
