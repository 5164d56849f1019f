import { memo, type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { createLayerHint } from '../createLayerHint';
import type { Marks } from '../useMarks';
import type { Point } from './shapes';

interface GlowProps {
    marks: Marks;
    /** The mark that holds the brightness, from 0 to 1. */
    name: string;
    centre: Point;
    diameter: number;
    colour: string;
}

/** Offset and opacity of a falloff that looks like light. */
const FALLOFF = [[0, 0.95], [0.12, 0.7], [0.3, 0.36], [0.5, 0.16], [0.75, 0.04], [1, 0]];

/** A soft gradient loses nothing by being enlarged, so a glow of any size takes little memory. */
const BITMAP_SIZE = 128;

const styles = StyleSheet.create({ glow: { position: 'absolute', pointerEvents: 'none', ...createLayerHint('transform') } });

const Light = memo(({ colour }: { colour: string }): ReactElement => {
    const gradientId = useId();
    return (
        <Svg width={BITMAP_SIZE} height={BITMAP_SIZE}>
            <Defs>
                <RadialGradient id={gradientId}>
                    {FALLOFF.map(([offset, opacity]) => <Stop key={offset} offset={offset} stopColor={colour} stopOpacity={opacity} />)}
                </RadialGradient>
            </Defs>
            <Rect width={BITMAP_SIZE} height={BITMAP_SIZE} fill={`url(#${gradientId})`} />
        </Svg>
    );
});

/** A pool of light. It is drawn once, and only its View's opacity and scale change, which costs a tablet no redraw. */
export default function Glow({ marks, name, centre, diameter, colour }: GlowProps): ReactElement {
    const brightness = marks.get(name);
    const animatedStyle = useAnimatedStyle(() => {
        const opacity = Number(brightness.get());
        return { opacity, transform: [{ scale: (1 + opacity) / 2 * diameter / BITMAP_SIZE }] };
    });
    const position = { left: centre.x - BITMAP_SIZE / 2, top: centre.y - BITMAP_SIZE / 2 };
    return (
        <Animated.View aria-hidden testID={name} style={[styles.glow, position, animatedStyle]}>
            <Light colour={colour} />
        </Animated.View>
    );
}
