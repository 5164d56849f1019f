import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, TextInput, type TextStyle } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { FONTS } from './theme';

interface LiveTextProps {
    text: SharedValue<string | number>;
    /** What a screen reader says with the value. It names the unit. */
    label: string;
    fontSize: number;
    /** The text changes without a layout pass, so it needs a fixed width. A tabular digit is 0.65 em wide. */
    width: number;
    align?: 'left' | 'center' | 'right';
    /** The first colour is used unless `colourIndex` holds another index. */
    colours?: readonly string[];
    colourIndex?: SharedValue<string | number>;
    style?: StyleProp<TextStyle>;
    testID?: string;
}

const LINE_HEIGHT_EM = 1.25;

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

const styles = StyleSheet.create({
    text: {
        padding: 0,
        fontFamily: FONTS.medium,
        fontVariant: ['tabular-nums'],
        includeFontPadding: false,
        pointerEvents: 'none',
    },
});

/** A figure that follows a shared value with no render. As an input it has both a label and a value for screen readers. */
export default function LiveText(props: LiveTextProps): ReactElement {
    const { text, label, fontSize, width, align = 'left', colours, colourIndex, style, testID } = props;
    const defaultColour = useTheme().colours.text;

    const animatedProps = useAnimatedProps(() => {
        const value = String(text.get());
        return { text: value, defaultValue: value };
    });
    const colourStyle = useAnimatedStyle(() => ({ color: colours?.[Number(colourIndex?.get() ?? 0)] ?? defaultColour }));

    return (
        <AnimatedInput
            readOnly
            tabIndex={-1}
            allowFontScaling={false}
            importantForAutofill="no"
            underlineColorAndroid="transparent"
            aria-label={label}
            testID={testID}
            animatedProps={animatedProps}
            style={[styles.text, { fontSize, width, height: Math.ceil(fontSize * LINE_HEIGHT_EM), textAlign: align }, style, colourStyle]}
        />
    );
}
