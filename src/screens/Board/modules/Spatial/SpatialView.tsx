import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import resetIcon from '@/assets/icons/reset.svg';
import Button from '@/components/Button';
import { t } from '@/localisation';
import useMarks from '../shared/useMarks';
import type { ModuleViewProps } from '../types';
import { DEFAULT_ORIENTATION, turnCamera } from './camera';
import DirectionReadout from './DirectionReadout';
import { layOutRoom } from './geometry';
import { startPainter } from './painter';
import RoomScene from './RoomScene';

const DEGREES_PER_POINT = 0.5;
const HORIZONTAL_ACTIVATION_DISTANCE = 6;
/** More than a scroll view needs, so that a vertical drag scrolls the board wherever it can scroll. */
const VERTICAL_ACTIVATION_DISTANCE = 24;
const ACCESSIBILITY_STEP_DEGREES = 30;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const ResetCorner = styled.View`
    position: absolute;
    top: 0px;
    right: 0px;
`;

export default function SpatialView({ context }: ModuleViewProps): ReactElement {
    const { width, height } = context;
    const [orientation, setOrientation] = useState(DEFAULT_ORIENTATION);
    const marks = useMarks(startPainter, context, orientation);
    const room = layOutRoom(context, orientation);

    const pan = usePanGesture({
        runOnJS: true,
        activeOffsetX: [-HORIZONTAL_ACTIVATION_DISTANCE, HORIZONTAL_ACTIVATION_DISTANCE],
        activeOffsetY: [-VERTICAL_ACTIVATION_DISTANCE, VERTICAL_ACTIVATION_DISTANCE],
        onUpdate: ({ changeX, changeY }) => {
            setOrientation((current) => turnCamera(current, changeX * DEGREES_PER_POINT, changeY * DEGREES_PER_POINT));
        },
    });
    const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
        setOrientation(turnCamera(orientation, (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_DEGREES, 0));
    };

    return (
        <>
            <GestureDetector gesture={pan} touchAction="pan-y">
                <View
                    accessible
                    role="slider"
                    aria-label={t('spatial-turn')}
                    aria-valuemin={0}
                    aria-valuemax={360}
                    aria-valuenow={Math.round(orientation.yaw)}
                    accessibilityActions={ACCESSIBILITY_ACTIONS}
                    onAccessibilityAction={handleAccessibilityAction}
                    style={{ width, height }}
                >
                    <RoomScene context={context} room={room} marks={marks} />
                </View>
            </GestureDetector>
            {room.readoutFontSize !== null && (
                <>
                    <DirectionReadout marks={marks} angle="azimuth" side="left" fontSize={room.readoutFontSize} />
                    <DirectionReadout marks={marks} angle="elevation" side="right" fontSize={room.readoutFontSize} />
                </>
            )}
            {orientation !== DEFAULT_ORIENTATION && (
                <ResetCorner>
                    <Button isIconOnly variant="plain" icon={resetIcon} title={t('spatial-reset')} onPress={() => setOrientation(DEFAULT_ORIENTATION)} />
                </ResetCorner>
            )}
        </>
    );
}
