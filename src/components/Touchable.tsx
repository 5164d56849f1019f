import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.35 },
});

/** A button that dims while pressed or disabled. Every tappable part is built on it. */
export default function Touchable({ style, ...props }: TouchableProps): ReactElement {
    return (
        <Pressable
            role="button"
            {...props}
            style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
        />
    );
}
