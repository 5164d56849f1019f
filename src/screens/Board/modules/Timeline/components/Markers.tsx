import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { applyOpacity } from '@/components/theme';
import { t } from '@/localisation';
import type { MeasurementState } from '@/metering/delivery/MeasurementControl';
import { clamp } from '@/utility/clamp';
import MeterCaption from '../../shared/loudness/MeterCaption';
import { getRecordX, type Projection, type TimelineGeometry } from '../geometry';

interface MarkersProps {
    geometry: TimelineGeometry;
    projection: Projection;
    measurement: MeasurementState;
    /** Null while the timeline follows the playhead. */
    cursor: { record: number; time: string } | null;
}

/** A marker further outside the plot than this is drawn at this distance, where its flag is still out of sight. */
const OVERSCAN = 60;
const CURSOR_WIDTH = 160;

const Container = styled.View`
    position: absolute;
    overflow: hidden;
    pointer-events: none;
`;

const Strip = styled.View`
    position: absolute;
    top: 0px;
    bottom: 0px;
`;

/** Runs from an edge of the plot to the point. `$direction` is from that edge towards the measured range. */
const Point = styled(Strip)<{ $direction: 'row' | 'row-reverse' }>`
    left: ${-OVERSCAN}px;
    right: ${-OVERSCAN}px;
    flex-direction: ${({ $direction }) => $direction};
`;

const Shade = styled.View`
    background-color: ${({ theme }) => applyOpacity(theme.colours.surface, 0.72)};
`;

const PointLine = styled.View`
    width: 2px;
    background-color: ${({ theme }) => theme.colours.accent};
`;

const Flag = styled.View`
    align-self: flex-end;
    padding: 1px 5px;
    background-color: ${({ theme }) => theme.colours.accent};
`;

const Cursor = styled(Strip)`
    align-items: center;
    width: ${CURSOR_WIDTH}px;
`;

const CursorTag = styled.View`
    padding: 2px 7px;
    border-radius: 5px;
    border-width: 1px;
    border-color: ${({ theme }) => theme.colours.textSecondary};
    background-color: ${({ theme }) => theme.colours.surface};
`;

const CursorTime = styled(MeterCaption)`
    font-variant: tabular-nums;
`;

const CursorLine = styled.View`
    flex: 1;
    width: 1px;
    background-color: ${({ theme }) => theme.colours.textSecondary};
`;

/** The in and out points, which shade what is not measured, and the cursor. The children are drawn between the two. */
export default function Markers({ geometry, projection, measurement, cursor, children }: PropsWithChildren<MarkersProps>): ReactElement {
    const { plotLeft, plotWidth, plotHeight, fontSize } = geometry;
    const { inRecord, outRecord } = measurement;

    const renderPoint = (name: 'in' | 'out', shadeWidth: number): ReactElement => (
        <Point $direction={name === 'in' ? 'row' : 'row-reverse'}>
            <Shade style={{ width: clamp(shadeWidth + OVERSCAN - 1, 0, plotWidth + OVERSCAN) }} />
            <PointLine testID={`${name}-point`} />
            <Flag><MeterCaption $fontSize={fontSize} $colour="onAccent">{t(`timeline-${name}`)}</MeterCaption></Flag>
        </Point>
    );

    return (
        <Container style={{ left: plotLeft, width: plotWidth, height: plotHeight }}>
            {inRecord !== null && renderPoint('in', getRecordX(projection, inRecord))}
            {outRecord !== null && renderPoint('out', plotWidth - getRecordX(projection, outRecord))}
            {children}
            {cursor && (
                <Cursor style={{ left: getRecordX(projection, cursor.record) - CURSOR_WIDTH / 2 }}>
                    <CursorTag>
                        <CursorTime testID="timeline-cursor" $fontSize={fontSize + 1} $colour="text">{cursor.time}</CursorTime>
                    </CursorTag>
                    <CursorLine />
                </Cursor>
            )}
        </Container>
    );
}
