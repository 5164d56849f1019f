import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { Fill } from './Layout';
import { TOUCH_TARGET } from './theme';
import Touchable from './Touchable';
import { Caption, Text } from './Typography';

interface ToggleProps {
    label: string;
    hint?: string;
    value: boolean;
    onChange(value: boolean): void;
}

const THUMB_TRAVEL = 20;
const ANIMATION_MS = 140;

const Container = styled(Touchable)`
    flex-direction: row;
    align-items: center;
    gap: 12px;
    min-height: ${TOUCH_TARGET}px;
`;

const Track = styled.View<{ $isOn: boolean }>`
    align-items: flex-start;
    width: 50px;
    padding: 3px;
    border-radius: 15px;
    background-color: ${({ theme, $isOn }) => ($isOn ? theme.colours.accent : theme.colours.gridStrong)};
`;

const Thumb = styled.View`
    width: 24px;
    height: 24px;
    border-radius: 12px;
    background-color: ${({ theme }) => (theme.isDark ? theme.colours.text : theme.colours.surface)};
`;

/** A labelled switch. The whole row is its touch target. */
export default function Toggle({ label, hint, value, onChange }: ToggleProps): ReactElement {
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: ANIMATION_MS }) }],
    }));

    return (
        <Container role="switch" aria-label={label} aria-checked={value} accessibilityHint={hint} onPress={() => onChange(!value)}>
            <Fill>
                <Text>{label}</Text>
                {hint ? <Caption>{hint}</Caption> : null}
            </Fill>
            <Track $isOn={value}>
                <Animated.View style={thumbStyle}><Thumb /></Animated.View>
            </Track>
        </Container>
    );
}
