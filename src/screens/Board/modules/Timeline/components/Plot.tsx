import type { PropsWithChildren, ReactElement } from 'react';
import { GestureDetector, useCompetingGestures, usePanGesture, usePinchGesture } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { Fill } from '@/components/Layout';
import { t } from '@/localisation';
import type { TimelineGeometry } from '../geometry';
import type { ViewportActions } from '../useViewport';
import { PAN_STEP } from '../viewport';

interface PlotProps {
    geometry: TimelineGeometry;
    actions: ViewportActions;
}

/** A vertical drag is left to the board, which may scroll. */
const PAN_ACTIVATION_DISTANCE = 8;
const PAN_ACTIONS = ['earlier', 'later'] as const;

const Container = styled.View`
    position: absolute;
    overflow: hidden;
`;

/** Clips the tiles and takes the gestures. The viewport decides which history is read, so the handlers run on the JS thread. */
export default function Plot({ geometry, actions, children }: PropsWithChildren<PlotProps>): ReactElement {
    const { plotLeft, plotWidth, plotHeight } = geometry;
    const pan = usePanGesture({
        disableReanimated: true,
        maxPointers: 1,
        activeOffsetX: [-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE],
        onUpdate: ({ changeX }) => actions.pan(-changeX / plotWidth),
    });
    const pinch = usePinchGesture({ disableReanimated: true, onUpdate: ({ scaleChange }) => actions.magnify(scaleChange) });
    const gesture = useCompetingGestures(pinch, pan);

    return (
        <Container style={{ left: plotLeft, width: plotWidth, height: plotHeight }}>
            <GestureDetector gesture={gesture} touchAction="pan-y">
                <Fill
                    accessible
                    role="img"
                    aria-label={t('timeline-plot')}
                    accessibilityActions={PAN_ACTIONS.map((name) => ({ name, label: t(`timeline-${name}`) }))}
                    onAccessibilityAction={({ nativeEvent }) => actions.pan(nativeEvent.actionName === 'later' ? PAN_STEP : -PAN_STEP)}
                >
                    {children}
                </Fill>
            </GestureDetector>
        </Container>
    );
}
