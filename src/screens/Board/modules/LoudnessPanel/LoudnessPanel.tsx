import { type ReactElement, useMemo, useState } from 'react';
import styled from 'styled-components/native';
import { isLraSettled } from '@/metering/delivery/verdict';
import DeliveryCheck from '@/screens/modals/DeliveryCheck';
import useMeasurement from '@/store/loudness/useMeasurement';
import useMarks from '../shared/useMarks';
import type { ModuleViewProps } from '../types';
import Bars from './components/Bars';
import MeasurementButtons from './components/MeasurementButtons';
import Notes from './components/Notes';
import Readouts from './components/Readouts';
import VerdictButton from './components/VerdictButton';
import { createPanelLayout } from './layout';
import { type PanelStatus, startPainter } from './painter';

const Region = styled.View`
    position: absolute;
`;

export default function LoudnessPanel({ context }: ModuleViewProps): ReactElement {
    const { measurement } = useMeasurement();
    const [status, setStatus] = useState<PanelStatus | null>(null);
    const [isCheckOpen, setIsCheckOpen] = useState(false);
    const viewState = useMemo(() => ({ measurement, onStatusChange: setStatus }), [measurement]);
    const marks = useMarks(startPainter, context, viewState);

    const hasBasisLine = status !== null && status.verdict.basis.method !== 'programme' && status.verdict.basis.loudness !== null;
    const { readouts, bars, notes, verdict, buttons, zoom } = createPanelLayout(context.width, context.height, hasBasisLine ? 2 : 1);

    return (
        <>
            <Readouts
                context={context}
                marks={marks}
                width={readouts.width}
                height={readouts.height}
                isLraSettled={status !== null && isLraSettled(status.reading.figures)}
            />
            {bars && (
                <Region style={bars}>
                    <Bars context={context} marks={marks} width={bars.width} height={bars.height} zoom={zoom} />
                </Region>
            )}
            {status && (
                <>
                    <Region style={notes}><Notes status={status} marks={marks} width={notes.width} zoom={zoom} /></Region>
                    <Region style={verdict}>
                        <VerdictButton verdict={status.verdict} width={verdict.width} zoom={zoom} onPress={() => setIsCheckOpen(true)} />
                    </Region>
                </>
            )}
            <Region style={buttons}><MeasurementButtons /></Region>
            {isCheckOpen && <DeliveryCheck input={context} onClose={() => setIsCheckOpen(false)} />}
        </>
    );
}
