import { createContext, type PropsWithChildren, type ReactElement, useContext, useRef } from 'react';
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

const TapContext = createContext<() => void>(() => undefined);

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
                    <TapContext value={onTap}>{children}</TapContext>
                    {pressed && <PressedOutline style={StyleSheet.absoluteFill} />}
                </>
            )}
        </Pressable>
    );
}

/**
 * Wraps the content of a scroll view that is inside a TapArea, and passes taps to that area's `onTap`. On iOS and Android
 * a scroll view does not scroll while one of its ancestors is the touch responder.
 */
export function NestedTapArea({ children }: PropsWithChildren): ReactElement {
    const onTap = useContext(TapContext);
    return <TapArea onTap={onTap}>{children}</TapArea>;
}
