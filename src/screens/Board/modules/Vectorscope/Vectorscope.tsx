import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { t } from '@/localisation';
import { getVectorscopeGains } from '@/metering/spectral/vectorscope';
import ModuleMessage from '../shared/ModuleMessage';
import useMarks from '../shared/useMarks';
import type { ModuleViewProps } from '../types';
import Figures from './Figures';
import { getVectorscopeGeometry } from './geometry';
import Graticule from './Graticule';
import { startPainter, TRACE_NAMES } from './painter';
import Pictogram from './pictogram.svg';
import Trace from './Trace';

const Traces = styled.View`
    position: absolute;
    pointer-events: none;
`;

function Display({ context }: ModuleViewProps): ReactElement {
    const colour = useTheme().palette[context.settings.colourIdx];
    const marks = useMarks(startPainter, context);
    const geometry = getVectorscopeGeometry(context);
    const { centreX, centreY, radius } = geometry;

    return (
        <>
            <Graticule context={context} geometry={geometry} />
            <Traces aria-hidden style={{ left: centreX - radius, top: centreY - radius, width: 2 * radius, height: 2 * radius }}>
                {TRACE_NAMES.map((name, slot) => <Trace key={name} marks={marks} slot={slot} radius={radius} colour={colour} />)}
            </Traces>
            {context.detail !== 'minimal' && <Figures context={context} marks={marks} geometry={geometry} />}
        </>
    );
}

export default function Vectorscope({ context }: ModuleViewProps): ReactElement {
    const { colours } = useTheme();
    const { source, settings: { vectorscopePair: pair } } = context;
    if (pair === 'downmix' || getVectorscopeGains(source.speakers, pair)) {
        return <Display context={context} />;
    }
    return (
        <ModuleMessage message={t('vectorscope-pair-absent', { format: source.format, pair: t(`speaker-pair-${pair}`).toLowerCase() })}>
            <Pictogram aria-hidden width={60} height={40} color={colours.gridStrong} />
        </ModuleMessage>
    );
}
