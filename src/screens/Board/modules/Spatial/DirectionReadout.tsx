import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import LiveText from '@/components/LiveText';
import { Label } from '@/components/Typography';
import { t } from '@/localisation';
import type { Marks } from '../shared/useMarks';

interface DirectionReadoutProps {
    marks: Marks;
    angle: 'azimuth' | 'elevation';
    side: 'left' | 'right';
    fontSize: number;
}

const Corner = styled.View<{ $side: 'left' | 'right' }>`
    position: absolute;
    bottom: 0px;
    ${({ $side }) => $side}: 0px;
    align-items: ${({ $side }) => ($side === 'left' ? 'flex-start' : 'flex-end')};
    pointer-events: none;
`;

const AngleName = styled(Label).attrs({ allowFontScaling: false })`
    font-size: 11px;
    line-height: 14px;
`;

/** One angle of the energy vector, in a bottom corner of the module. */
export default function DirectionReadout({ marks, angle, side, fontSize }: DirectionReadoutProps): ReactElement {
    return (
        <Corner $side={side}>
            <AngleName aria-hidden $colour="textSecondary">{t(`spatial-${angle}`)}</AngleName>
            <LiveText text={marks.get(angle)} label={t(`spatial-${angle}-spoken`)} fontSize={fontSize} width={fontSize * 3.6} align={side} testID={angle} />
        </Corner>
    );
}
