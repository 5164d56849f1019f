import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import useMeasurement from '@/store/loudness/useMeasurement';
import useMarks from '../shared/useMarks';
import type { ModuleViewProps } from '../types';
import CornerReadouts from './components/CornerReadouts';
import Graticule from './components/Graticule';
import Sweep from './components/Sweep';
import Trace from './components/Trace';
import { createGeometry } from './geometry';
import { startPainter } from './painter';

const Dial = styled.View`
    position: absolute;
    overflow: hidden;
`;

export default function Radar({ context }: ModuleViewProps): ReactElement {
    const { measurement } = useMeasurement();
    const marks = useMarks(startPainter, context, measurement);
    const geometry = createGeometry(context);
    const { left, top, diameter } = geometry;

    return (
        <>
            <Dial style={{ left, top, width: diameter, height: diameter }}>
                <Trace context={context} geometry={geometry} marks={marks} />
                <Sweep geometry={geometry} marks={marks} />
                <Graticule context={context} geometry={geometry} />
            </Dial>
            {context.detail !== 'minimal' && <CornerReadouts context={context} geometry={geometry} marks={marks} />}
        </>
    );
}
