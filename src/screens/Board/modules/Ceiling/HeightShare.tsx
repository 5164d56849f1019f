import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import LiveText from '@/components/LiveText';
import { Caption } from '@/components/Typography';
import { t } from '@/localisation';
import type { Marks } from '../shared/useMarks';
import { type CeilingLayout, SHARE_WIDTH_EM } from './geometry';
import { HEIGHT_SHARE_MARK } from './painter';

interface HeightShareProps {
    summary: NonNullable<CeilingLayout['summary']>;
    marks: Marks;
}

const LONG_CAPTION_WIDTH = 110;

const Container = styled.View<{ $isBesidePanel: boolean }>`
    flex-direction: ${({ $isBesidePanel }) => ($isBesidePanel ? 'column' : 'row')};
    align-items: ${({ $isBesidePanel }) => ($isBesidePanel ? 'flex-start' : 'center')};
    justify-content: ${({ $isBesidePanel }) => ($isBesidePanel ? 'center' : 'space-between')};
    padding-bottom: 4px;
`;

/** The height speakers' share of the source's energy. */
export default function HeightShare({ summary: { bounds, fontSize, isBesidePanel }, marks }: HeightShareProps): ReactElement {
    const figureWidth = fontSize * SHARE_WIDTH_EM;
    const hasLongCaption = bounds.width - (isBesidePanel ? 0 : figureWidth) >= LONG_CAPTION_WIDTH;
    return (
        <Container $isBesidePanel={isBesidePanel} style={{ width: bounds.width, height: bounds.height }}>
            <Caption allowFontScaling={false}>{t(hasLongCaption ? 'ceiling-share-caption' : 'ceiling-share-caption-short')}</Caption>
            <LiveText
                text={marks.get(HEIGHT_SHARE_MARK)}
                label={t('ceiling-share')}
                fontSize={fontSize}
                width={figureWidth}
                align={isBesidePanel ? 'left' : 'right'}
                testID={HEIGHT_SHARE_MARK}
            />
        </Container>
    );
}
