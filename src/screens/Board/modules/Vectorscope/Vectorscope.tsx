import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import LiveText from '@/components/LiveText';
import { Label } from '@/components/Typography';
import { t } from '@/localisation';
import { getVectorscopeGains } from '@/metering/spectral/vectorscope';
import ModuleMessage from '../shared/ModuleMessage';
import useMarks from '../shared/useMarks';
import type { ModuleContext, ModuleViewProps } from '../types';
import Graticule, { LABEL_MARGIN } from './Graticule';
import { startPainter, TRACE_NAMES } from './painter';
import Pictogram from './pictogram.svg';
import Trace from './Trace';

const FOOTER_HEIGHT = 28;
/** Narrower than this, the corners beside the circle are too small for the footer's text. */
const MIN_WIDTH_FOR_CORNERS = 280;

const Traces = styled.View`
    position: absolute;
    pointer-events: none;
`;

const Corner = styled.View<{ $side: 'left' | 'right' }>`
    position: absolute;
    bottom: 0px;
    ${({ $side }) => $side}: 0px;
    align-items: ${({ $side }) => ($side === 'left' ? 'flex-start' : 'flex-end')};
    pointer-events: none;
`;

const CornerText = styled(Label).attrs({ allowFontScaling: false })`
    font-size: 11px;
    line-height: 14px;
`;

function getInputName({ source, settings: { vectorscopePair } }: ModuleContext): string {
    if (source.format === 'mono') {
        return t('vectorscope-mono');
    }
    return vectorscopePair === 'downmix' ? t('vectorscope-downmix') : t(`speaker-pair-${vectorscopePair}`);
}

function Display({ context }: ModuleViewProps): ReactElement {
    const { palette } = useTheme();
    const marks = useMarks(startPainter, context);
    const { width, height, detail, settings } = context;

    const margin = detail === 'full' ? LABEL_MARGIN : 1;
    const isFooterBelow = detail !== 'minimal' && width < MIN_WIDTH_FOR_CORNERS && width < 1.5 * height;
    const circleHeight = height - margin - (isFooterBelow ? FOOTER_HEIGHT / 2 : 1);
    const radius = Math.max(1, Math.floor(Math.min(width - 2 * margin, circleHeight) / 2));
    const centreX = Math.floor(width / 2);
    const centreY = margin + Math.floor(circleHeight / 2);

    return (
        <>
            <Graticule context={context} centreX={centreX} centreY={centreY} radius={radius} />
            <Traces aria-hidden style={{ left: centreX - radius, top: centreY - radius, width: 2 * radius, height: 2 * radius }}>
                {TRACE_NAMES.map((name, slot) => (
                    <Trace key={name} marks={marks} slot={slot} radius={radius} colour={palette[settings.colourIdx]} />
                ))}
            </Traces>
            {detail !== 'minimal' && (
                <>
                    <Corner $side="left">
                        <CornerText $colour="textSecondary">{t('vectorscope-pair')}</CornerText>
                        <CornerText>{getInputName(context)}</CornerText>
                    </Corner>
                    <Corner $side="right">
                        <CornerText $colour="textSecondary" aria-hidden>{t('vectorscope-gain')}</CornerText>
                        <LiveText text={marks.get('gain')} label={t('vectorscope-gain-label')} fontSize={11} width={44} align="right" />
                    </Corner>
                </>
            )}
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
