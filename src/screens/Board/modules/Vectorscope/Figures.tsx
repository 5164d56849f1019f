import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import LiveText from '@/components/LiveText';
import { Label } from '@/components/Typography';
import { t } from '@/localisation';
import SmallLabel from '../shared/SmallLabel';
import type { Marks } from '../shared/useMarks';
import type { ModuleContext, ModuleViewProps } from '../types';
import type { VectorscopeGeometry } from './geometry';

interface FiguresProps extends ModuleViewProps {
    marks: Marks;
    geometry: VectorscopeGeometry;
}

interface LiveFigureProps extends Omit<FiguresProps, 'context'> {
    name: 'balance' | 'width' | 'gain';
    edge: 'top' | 'bottom';
    side: 'left' | 'right';
}

const Corner = styled.View<{ $edge: LiveFigureProps['edge']; $side: LiveFigureProps['side'] }>`
    position: absolute;
    ${({ $edge }) => $edge}: 0px;
    ${({ $side }) => $side}: 0px;
    align-items: ${({ $side }) => ($side === 'left' ? 'flex-start' : 'flex-end')};
    pointer-events: none;
`;

const InputName = styled(Label).attrs({ allowFontScaling: false })<{ $fontSize: number }>`
    font-size: ${({ $fontSize }) => $fontSize}px;
    line-height: ${({ $fontSize }) => Math.ceil(1.25 * $fontSize)}px;
`;

function getInputName({ source, settings: { vectorscopePair } }: ModuleContext): string {
    if (source.format === 'mono') {
        return t('vectorscope-mono');
    }
    return vectorscopePair === 'downmix' ? t('vectorscope-downmix') : t(`speaker-pair-${vectorscopePair}`);
}

function LiveFigure({ marks, geometry, name, edge, side }: LiveFigureProps): ReactElement {
    return (
        <Corner $edge={edge} $side={side}>
            <SmallLabel aria-hidden>{t(`vectorscope-${name}`)}</SmallLabel>
            <LiveText
                text={marks.get(name)}
                label={t(`vectorscope-${name}-label`)}
                fontSize={geometry.figureFontSize}
                width={geometry.figureWidth}
                align={side}
            />
        </Corner>
    );
}

/** The text in the corners around the circle. */
export default function Figures({ context, marks, geometry }: FiguresProps): ReactElement {
    return (
        <>
            {geometry.hasUpperFigures && <LiveFigure marks={marks} geometry={geometry} name="balance" edge="top" side="left" />}
            {geometry.hasUpperFigures && <LiveFigure marks={marks} geometry={geometry} name="width" edge="top" side="right" />}
            <Corner $edge="bottom" $side="left">
                <SmallLabel>{t('vectorscope-pair')}</SmallLabel>
                <InputName $fontSize={geometry.figureFontSize}>{getInputName(context)}</InputName>
            </Corner>
            <LiveFigure marks={marks} geometry={geometry} name="gain" edge="bottom" side="right" />
        </>
    );
}
