import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Row } from '@/components/Layout';
import { t } from '@/localisation';
import SmallLabel from '../shared/SmallLabel';

interface FootnoteProps {
    hiddenRowCount: number;
    isGrouped: boolean;
    hasKey: boolean;
}

const Container = styled(Row)`
    position: absolute;
    left: 0px;
    right: 0px;
    bottom: 0px;
    justify-content: center;
`;

const Note = styled(SmallLabel)`
    flex-shrink: 1;
`;

const MinimumMarker = styled.View`
    width: 2px;
    height: 11px;
    background-color: ${({ theme }) => theme.colours.text};
`;

export default function Footnote({ hiddenRowCount, isGrouped, hasKey }: FootnoteProps): ReactElement {
    return (
        <Container $gap={12}>
            {hiddenRowCount > 0 && <SmallLabel>{t('correlation-hidden-rows', { hiddenRowCount })}</SmallLabel>}
            {isGrouped && <Note>{t('correlation-downmix')}</Note>}
            {hasKey && (
                <Row $gap={5}>
                    <MinimumMarker />
                    <SmallLabel>{t('correlation-minimum')}</SmallLabel>
                </Row>
            )}
        </Container>
    );
}
