import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { createLayerHint } from '../../shared/createLayerHint';
import useInterpolatedMark from '../../shared/loudness/useInterpolatedMark';
import type { Marks } from '../../shared/useMarks';

const styles = StyleSheet.create({
    line: { position: 'absolute', top: 0, bottom: 0, left: -1, width: 2, borderRadius: 1, ...createLayerHint('transform') },
});

function Playhead({ marks }: { marks: Marks }): ReactElement {
    const backgroundColor = useTheme().colours.text;
    const offset = useInterpolatedMark(marks, 'playhead');
    const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
    return <Animated.View testID="playhead" style={[styles.line, { backgroundColor }, offsetStyle]} />;
}

export default memo(Playhead);
