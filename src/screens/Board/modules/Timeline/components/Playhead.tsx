import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { READING_TIMING } from '../../shared/loudness/readingTiming';
import type { Marks } from '../../shared/useMarks';

const styles = StyleSheet.create({
    line: { position: 'absolute', top: 0, bottom: 0, left: -1, width: 2, borderRadius: 1 },
});

function Playhead({ marks }: { marks: Marks }): ReactElement {
    const backgroundColor = useTheme().colours.text;
    const offset = marks.get('playhead');
    const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: withTiming(Number(offset.get()), READING_TIMING) }] }));
    return <Animated.View testID="playhead" style={[styles.line, { backgroundColor }, offsetStyle]} />;
}

export default memo(Playhead);
