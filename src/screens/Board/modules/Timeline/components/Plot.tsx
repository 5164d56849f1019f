import type { PropsWithChildren, ReactElement } from 'react';
import { GestureDetector, useCompetingGestures, usePanGesture, usePinchGesture } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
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

const Container = styled.View`
    position: absolute;
    overflow: hidden;
`;

/** Clips the tiles and takes the gestures. The viewport decides which history is read, so the handlers run on the JS thread. */
export default function Plot({ geometry, actions, children }: PropsWithChildren<PlotProps>): ReactElement {
    const { plotLeft, plotWidth, plotHeight } = geometry;
    const pan = usePanGesture({
        runOnJS: true,
        maxPointers: 1,
        activeOffsetX: [-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE],
        onUpdate: ({ changeX }) => actions.pan(-changeX / plotWidth),
    });
    const pinch = usePinchGesture({ runOnJS: true, onUpdate: ({ scaleChange }) => actions.magnify(scaleChange) });
    const gesture = useCompetingGestures(pinch, pan);

    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <Container
                accessible
                role="img"
                aria-label={t('timeline-plot')}
                accessibilityActions={[{ name: 'earlier', label: t('timeline-earlier') }, { name: 'later', label: t('timeline-later') }]}
                onAccessibilityAction={({ nativeEvent }) => actions.pan(nativeEvent.actionName === 'later' ? PAN_STEP : -PAN_STEP)}
                style={{ left: plotLeft, width: plotWidth, height: plotHeight }}
            >
                {children}
            </Container>
        </GestureDetector>
    );
}
