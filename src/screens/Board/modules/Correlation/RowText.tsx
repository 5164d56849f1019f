import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import LiveText from '@/components/LiveText';
import { t } from '@/localisation';
import { getSourceName } from '@/utility/connectionText';
import SmallLabel from '../shared/SmallLabel';
import type { Marks } from '../shared/useMarks';
import type { CorrelationLayout } from './geometry';
import { getFigureMark } from './painter';
import type { CorrelationRow } from './rows';

interface RowTextProps {
    row: CorrelationRow;
    rowIndex: number;
    layout: CorrelationLayout;
    marks: Marks;
}

const Container = styled.View`
    position: absolute;
    flex-direction: row;
    align-items: center;
    justify-content: space-between;
`;

function getRowName(row: CorrelationRow): string {
    return 'name' in row ? t(`speaker-pair-${row.name}`) : row.group || getSourceName(row.sources[0]);
}

export default function RowText({ row, rowIndex, layout, marks }: RowTextProps): ReactElement {
    const { text: { x, y, width, height }, nameWidth } = layout.rows[rowIndex];
    const name = getRowName(row);
    const figureMark = getFigureMark(rowIndex);
    return (
        <Container style={{ left: x, top: y, width, height }}>
            <SmallLabel style={{ width: nameWidth, fontSize: layout.nameFontSize }}>{name}</SmallLabel>
            <LiveText
                text={marks.get(figureMark)}
                label={t('name' in row ? 'correlation-of-pair' : 'correlation-of-downmix', { name })}
                fontSize={layout.figureFontSize}
                width={layout.figureWidth}
                align="right"
                testID={figureMark}
            />
        </Container>
    );
}
