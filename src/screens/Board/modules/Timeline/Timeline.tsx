import { type ReactElement, useMemo } from 'react';
import { formatRecordTime, getRecordClock } from '@/metering/delivery/recordTime';
import useMeasurement from '@/store/loudness/useMeasurement';
import useMarks from '../shared/useMarks';
import type { ModuleViewProps } from '../types';
import Guides from './components/Guides';
import Histogram from './components/Histogram';
import Lanes from './components/Lanes';
import Markers from './components/Markers';
import Playhead from './components/Playhead';
import Plot from './components/Plot';
import Ruler from './components/Ruler';
import Tile from './components/Tile';
import Toolbar from './components/Toolbar';
import { createGeometry, createProjection } from './geometry';
import { startPainter } from './painter';
import { getCursorRecord } from './ruler';
import useViewport from './useViewport';

export default function Timeline({ context }: ModuleViewProps): ReactElement {
    const { session, loudness, source } = context;
    const { measurement } = useMeasurement();
    const [viewport, actions] = useViewport(context, measurement.mode);
    const viewState = useMemo(() => ({ viewport, measurement, onViewportChange: actions.set }), [viewport, measurement, actions]);
    const marks = useMarks(startPainter, context, viewState);

    const geometry = useMemo(() => createGeometry(context), [context]);
    const projection = createProjection(viewport, geometry.plotWidth);
    const clock = getRecordClock(session, measurement.mode);
    const minimumRecord = measurement.mode === 'continuous' ? 0 : -Infinity;
    const cursorRecord = Math.max(minimumRecord, getCursorRecord(viewport, clock));
    const cursor = viewport.isFollowing ? null : { record: cursorRecord, time: formatRecordTime(cursorRecord, session, measurement.mode) };

    return (
        <>
            <Lanes context={context} geometry={geometry} />
            <Plot geometry={geometry} actions={actions}>
                {Array.from({ length: projection.tileCount }, (_value, slot) => (
                    <Tile key={slot} slot={slot} width={projection.tileWidth} context={context} geometry={geometry} marks={marks} />
                ))}
            </Plot>
            <Histogram context={context} geometry={geometry} marks={marks} />
            <Guides context={context} geometry={geometry} />
            <Markers geometry={geometry} projection={projection} measurement={measurement} cursor={cursor}>
                <Playhead marks={marks} />
            </Markers>
            <Ruler geometry={geometry} projection={projection} viewport={viewport} clock={clock} minimumRecord={minimumRecord} />
            <Toolbar
                layout={geometry.toolbar}
                span={viewport.span}
                isFollowing={viewport.isFollowing}
                actions={actions}
                getPointRecord={() => cursor?.record ?? loudness.getReading(source.id).playheadRecord}
            />
        </>
    );
}
