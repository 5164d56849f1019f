import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Column, Row } from '@/components/Layout';
import SmallLabel from '../SmallLabel';
import { LEGEND_ROW_HEIGHT, type LegendPlacement } from './legendPlacement';

interface LegendProps {
    placement: LegendPlacement;
    /** An empty label leaves only the swatch. */
    items: ReadonlyArray<{ colour: string; label: string; isOutline?: boolean }>;
}

const BottomRow = styled(Row)`
    position: absolute;
    left: 0px;
    right: 0px;
    height: ${LEGEND_ROW_HEIGHT}px;
    padding-top: 6px;
    justify-content: center;
`;

const CornerColumn = styled(Column)`
    position: absolute;
    right: 0px;
    bottom: 0px;
    flex-direction: column-reverse;
`;

const Swatch = styled.View<{ $colour: string; $isOutline: boolean }>`
    width: 7px;
    height: 7px;
    border-radius: ${({ $isOutline }) => ($isOutline ? 1 : 4)}px;
    border: 1px solid ${({ $colour }) => $colour};
    background-color: ${({ $colour, $isOutline }) => ($isOutline ? 'transparent' : $colour)};
`;

export default function Legend({ placement, items }: LegendProps): ReactElement {
    const children = items.map(({ colour, label, isOutline = false }, index) => (
        <Row key={index} $gap={4}>
            <Swatch $colour={colour} $isOutline={isOutline} />
            {label !== '' && <SmallLabel>{label}</SmallLabel>}
        </Row>
    ));
    if (placement.direction === 'column') {
        return <CornerColumn $gap={1}>{children}</CornerColumn>;
    }
    return <BottomRow style={{ top: placement.top }}>{children}</BottomRow>;
}
