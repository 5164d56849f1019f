import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Fill, Row } from '@/components/Layout';
import { Caption, Heading } from '@/components/Typography';
import { t } from '@/localisation';
import type { Standard } from '@/metering/delivery/standards';
import { COLUMNS } from '../standardText';
import { FigureCell, ROW_PADDING, VerdictCell } from './cells';

interface CategoryHeaderProps {
    category: Standard['category'];
    hasColumns: boolean;
}

const Container = styled(Row)`
    padding: 0px ${ROW_PADDING}px 10px 0px;
`;

function CategoryHeader({ category, hasColumns }: CategoryHeaderProps): ReactElement {
    return (
        <Container $gap={12}>
            <Fill><Heading>{t(`standards-category-${category}`)}</Heading></Fill>
            {hasColumns && COLUMNS.map((column) => <FigureCell key={column}><Caption>{t(`standards-${column}`)}</Caption></FigureCell>)}
            {hasColumns && <VerdictCell><Caption>{t('standards-mix')}</Caption></VerdictCell>}
        </Container>
    );
}

export default memo(CategoryHeader);
