import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { CORNER_RADIUS } from '@/components/theme';

const MAX_TAP_DISTANCE = 10;

const PressedOutline = styled.View`
    border-radius: ${CORNER_RADIUS}px;
    border-width: 1px;
    border-color: ${({ theme }) => theme.colours.gridStrong};
    pointer-events: none;
`;

/**
 * Fills its parent and reports taps that no control inside it has taken; a drag is not a tap. It is no accessibility
 * element, because one would hide its children from screen readers.
 */
export default function TapArea({ onTap, children }: PropsWithChildren<{ onTap(): void }>): ReactElement {
    const pressStart = useRef<{ pageX: number; pageY: number } | null>(null);

    const handlePressIn = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void => {
        pressStart.current = { pageX, pageY };
    };
    const handlePress = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void => {
        const start = pressStart.current;
        pressStart.current = null;
        if (start && Math.hypot(pageX - start.pageX, pageY - start.pageY) <= MAX_TAP_DISTANCE) {
            onTap();
        }
    };

    return (
        <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPressIn={handlePressIn} onPress={handlePress}>
            {({ pressed }) => (
                <>
                    {children}
                    {pressed && <PressedOutline style={StyleSheet.absoluteFill} />}
                </>
            )}
        </Pressable>
    );
}
