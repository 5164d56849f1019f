import { Fragment, type ReactElement } from 'react';
import { Line } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { TimecodeClock } from '@/utility/timecode';
import Layer from '../../shared/Layer';
import ScaleLabel from '../../shared/ScaleLabel';
import { getRecordX, type Projection, type TimelineGeometry } from '../geometry';
import { listRulerTicks } from '../ruler';
import type { Viewport } from '../viewport';

interface RulerProps {
    geometry: TimelineGeometry;
    projection: Projection;
    viewport: Viewport;
    clock: TimecodeClock;
    /** Earlier times do not exist, and get no tick. */
    minimumRecord: number;
}

const TICK_SPACING_EM = 7;
const TICK_LENGTH = 4;

export default function Ruler({ geometry, projection, viewport, clock, minimumRecord }: RulerProps): ReactElement {
    const { colours } = useTheme();
    const { width, fontSize, plotLeft, plotWidth, plotHeight, rulerHeight } = geometry;
    const ticks = listRulerTicks(viewport, clock, plotWidth / (fontSize * TICK_SPACING_EM));
    return (
        <Layer y={plotHeight} width={width} height={rulerHeight}>
            {ticks.filter(({ record }) => record >= minimumRecord).map(({ record, label }) => {
                const x = plotLeft + getRecordX(projection, record);
                return (
                    <Fragment key={record}>
                        <Line x1={x} x2={x} y1={plotHeight} y2={plotHeight + TICK_LENGTH} stroke={colours.gridStrong} />
                        <ScaleLabel x={x} y={plotHeight + TICK_LENGTH + fontSize * 0.7} fontSize={fontSize}>{label}</ScaleLabel>
                    </Fragment>
                );
            })}
        </Layer>
    );
}
