import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import LiveText from '@/components/LiveText';
import { t } from '@/localisation';
import SmallLabel from '../shared/SmallLabel';
import type { Marks } from '../shared/useMarks';
import { READOUT_WIDTH_EM } from './geometry';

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

/** One angle of the energy vector, in a bottom corner of the module. */
export default function DirectionReadout({ marks, angle, side, fontSize }: DirectionReadoutProps): ReactElement {
    return (
        <Corner $side={side}>
            <SmallLabel aria-hidden>{t(`spatial-${angle}`)}</SmallLabel>
            <LiveText
                text={marks.get(angle)}
                label={t(`spatial-${angle}-spoken`)}
                fontSize={fontSize}
                width={fontSize * READOUT_WIDTH_EM}
                align={side}
                testID={angle}
            />
        </Corner>
    );
}
