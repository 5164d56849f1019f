import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { VECTORSCOPE_RADIUS, VECTORSCOPE_TRACE_COUNT } from '@/dsp/kernels/spectral/constants';
import { clamp } from '@/utility/clamp';
import { createLayerHint } from '../shared/createLayerHint';
import LivePath from '../shared/LivePath';
import type { Marks } from '../shared/useMarks';
import { TRACE_NAMES } from './painter';

interface TraceProps {
    marks: Marks;
    slot: number;
    radius: number;
    colour: string;
}

const VIEW_BOX = [-VECTORSCOPE_RADIUS, -VECTORSCOPE_RADIUS, 2 * VECTORSCOPE_RADIUS, 2 * VECTORSCOPE_RADIUS].join(' ');
/** The share of its opacity that a trace keeps from one reading to the next. */
const PERSISTENCE = 0.76;

const styles = StyleSheet.create({
    trace: { position: 'absolute', ...createLayerHint('opacity') },
});

/** The dots of one reading. They are drawn once, and then fade by the opacity of their View. */
export default function Trace({ marks, slot, radius, colour }: TraceProps): ReactElement {
    const newestSlot = marks.get('newest-trace');
    const fadeStyle = useAnimatedStyle(() => {
        const age = (Number(newestSlot.get()) - slot + VECTORSCOPE_TRACE_COUNT) % VECTORSCOPE_TRACE_COUNT;
        return { opacity: PERSISTENCE ** age };
    });
    const dotSize = clamp(Math.sqrt(radius) / 7, 1, 3);

    return (
        <Animated.View style={[styles.trace, fadeStyle]}>
            <Svg width={2 * radius} height={2 * radius} viewBox={VIEW_BOX}>
                <LivePath
                    marks={marks}
                    name={TRACE_NAMES[slot]}
                    fill="none"
                    stroke={colour}
                    strokeWidth={dotSize * VECTORSCOPE_RADIUS / radius}
                    strokeLinecap="round"
                />
            </Svg>
        </Animated.View>
    );
}
