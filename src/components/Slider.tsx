import { type ReactElement, useState } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { clamp } from '@/utility/clamp';
import { Fill, Row } from './Layout';
import { TOUCH_TARGET } from './theme';
import { Caption, Figure } from './Typography';

interface SliderProps {
    label: string;
    value: number;
    minimum: number;
    maximum: number;
    step: number;
    /** Returns the value with its unit, as it is shown and spoken. */
    formatValue(value: number): string;
    onChange(value: number): void;
}

const THUMB_SIZE = 24;
/** A drag is the slider's once it has moved this far sideways. A vertical one scrolls the parent. */
const ACTIVATION_DISTANCE = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const Container = styled.View`
    align-self: stretch;
`;

const TouchArea = styled.View`
    justify-content: center;
    height: ${TOUCH_TARGET}px;
`;

const Track = styled.View`
    height: 4px;
    border-radius: 2px;
    background-color: ${({ theme }) => theme.colours.gridStrong};
`;

const FilledTrack = styled(Track)`
    background-color: ${({ theme }) => theme.colours.accent};
`;

const Thumb = styled.View`
    position: absolute;
    width: ${THUMB_SIZE}px;
    height: ${THUMB_SIZE}px;
    border-radius: ${THUMB_SIZE / 2}px;
    background-color: ${({ theme }) => theme.colours.accent};
`;

export default function Slider({ label, value, minimum, maximum, step, formatValue, onChange }: SliderProps): ReactElement {
    const [width, setWidth] = useState(0);
    const travel = Math.max(1, width - THUMB_SIZE);
    const thumbOffset = travel * clamp((value - minimum) / (maximum - minimum), 0, 1);

    const selectValue = (unsnapped: number): void => {
        onChange(clamp(minimum + Math.round((unsnapped - minimum) / step) * step, minimum, maximum));
    };
    const handleTouch = ({ x }: { x: number }): void => selectValue(minimum + (maximum - minimum) * (x - THUMB_SIZE / 2) / travel);
    const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
        selectValue(nativeEvent.actionName === 'increment' ? value + step : value - step);
    };

    const pan = usePanGesture({
        runOnJS: true,
        activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
        onActivate: handleTouch,
        onUpdate: handleTouch,
    });
    const tap = useTapGesture({ runOnJS: true, onActivate: handleTouch });
    const gesture = useCompetingGestures(pan, tap);

    return (
        <Container>
            <Row aria-hidden>
                <Fill><Caption>{label}</Caption></Fill>
                <Figure>{formatValue(value)}</Figure>
            </Row>
            <GestureDetector gesture={gesture} touchAction="pan-y">
                <TouchArea
                    accessible
                    role="slider"
                    aria-label={label}
                    aria-valuemin={minimum}
                    aria-valuemax={maximum}
                    aria-valuenow={Math.round(value)}
                    aria-valuetext={formatValue(value)}
                    accessibilityActions={ACCESSIBILITY_ACTIONS}
                    onAccessibilityAction={handleAccessibilityAction}
                    onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                >
                    <Track><FilledTrack style={{ width: thumbOffset + THUMB_SIZE / 2 }} /></Track>
                    <Thumb style={{ left: thumbOffset }} />
                </TouchArea>
            </GestureDetector>
        </Container>
    );
}
