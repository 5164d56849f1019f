import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import LiveText from '@/components/LiveText';
import { Caption } from '@/components/Typography';
import { t } from '@/localisation';
import type { Marks } from '../shared/useMarks';
import type { CeilingLayout } from './geometry';
import { HEIGHT_SHARE_MARK } from './painter';

interface HeightShareProps {
    summary: NonNullable<CeilingLayout['summary']>;
    marks: Marks;
}

const MIN_WIDTH_FOR_LONG_CAPTION = 210;

const Container = styled.View<{ $isBesidePanel: boolean }>`
    flex-direction: ${({ $isBesidePanel }) => ($isBesidePanel ? 'column' : 'row')};
    align-items: ${({ $isBesidePanel }) => ($isBesidePanel ? 'flex-start' : 'center')};
    justify-content: ${({ $isBesidePanel }) => ($isBesidePanel ? 'center' : 'space-between')};
    padding-bottom: 4px;
`;

/** The height speakers' share of the source's energy. */
export default function HeightShare({ summary: { bounds, fontSize, isBesidePanel }, marks }: HeightShareProps): ReactElement {
    const hasLongCaption = isBesidePanel || bounds.width >= MIN_WIDTH_FOR_LONG_CAPTION;
    return (
        <Container $isBesidePanel={isBesidePanel} style={{ width: bounds.width, height: bounds.height }}>
            <Caption allowFontScaling={false}>{t(hasLongCaption ? 'ceiling-share-caption' : 'ceiling-share-caption-short')}</Caption>
            <LiveText
                text={marks.get(HEIGHT_SHARE_MARK)}
                label={t('ceiling-share')}
                fontSize={fontSize}
                width={fontSize * 3.1}
                align={isBesidePanel ? 'left' : 'right'}
                testID={HEIGHT_SHARE_MARK}
            />
        </Container>
    );
}
