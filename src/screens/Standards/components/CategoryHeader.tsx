import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Fill, Row } from '@/components/Layout';
import { Caption, Heading } from '@/components/Typography';
import { t } from '@/localisation';
import type { Standard } from '@/metering/delivery/standards';
import { COLUMNS } from '../standardText';
import { FigureCell, RADIO_SIZE, ROW_PADDING, VerdictCell } from './cells';

interface CategoryHeaderProps {
    category: Standard['category'];
    hasColumns: boolean;
}

const Container = styled(Row)`
    padding: 0px ${ROW_PADDING}px 10px;
`;

/** As wide as the same part of a row, which also has a radio button, so that the columns line up. */
const Columns = styled(Row)`
    flex: 1;
    margin-left: ${RADIO_SIZE + ROW_PADDING}px;
`;

const Name = styled(Fill)`
    margin-left: ${-RADIO_SIZE - 2 * ROW_PADDING}px;
`;

function CategoryHeader({ category, hasColumns }: CategoryHeaderProps): ReactElement {
    return (
        <Container $gap={ROW_PADDING}>
            <Columns>
                <Name><Heading>{t(`standards-category-${category}`)}</Heading></Name>
                {hasColumns && COLUMNS.map((column) => <FigureCell key={column}><Caption>{t(`standards-${column}`)}</Caption></FigureCell>)}
            </Columns>
            {hasColumns && <VerdictCell><Caption>{t('standards-mix')}</Caption></VerdictCell>}
        </Container>
    );
}

export default memo(CategoryHeader);
