import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Row } from '@/components/Layout';
import LiveText from '@/components/LiveText';
import { Label } from '@/components/Typography';
import { t } from '@/localisation';
import { getSourceName } from '@/utility/connectionText';
import type { Marks } from '../../shared/useMarks';
import type { StripProps } from './types';

/** A narrower strip has no room for the unit, which then stands once at the start of its row. */
const UNIT_STRIP_WIDTH = 90;

const Container = styled.View`
    position: absolute;
    justify-content: space-between;
`;

const Name = styled(Label).attrs({ numberOfLines: 1, allowFontScaling: false })`
    font-size: 13px;
    line-height: 18px;
`;

const Unit = styled(Label).attrs({ $colour: 'textSecondary', allowFontScaling: false })`
    font-size: 10px;
`;

const RowUnit = styled(Unit)`
    position: absolute;
    left: -32px;
`;

/** A strip's name above its bars, and its short-term loudness below. */
export default function StripText({ layout, strip, marks, index }: StripProps & { marks: Marks; index: number }): ReactElement {
    const { left, top, width, height } = strip;
    const name = getSourceName(strip.source);
    const hasUnit = width >= UNIT_STRIP_WIDTH;

    return (
        <Container style={{ left, top, width, height }} testID="strip">
            <Name testID="strip-name">{name}</Name>
            {layout.readoutHeight > 0 && (
                <Row $gap={2}>
                    <Unit>{t('bridge-short-term-mark')}</Unit>
                    {!hasUnit && strip.hasScale && <RowUnit>{t('bridge-loudness-unit')}</RowUnit>}
                    <LiveText
                        text={marks.get(`short-term-${index}`)}
                        label={t('bridge-short-term', { name })}
                        fontSize={15}
                        width={54}
                        align="right"
                        testID="strip-short-term"
                    />
                    {hasUnit && <Unit>{t('bridge-loudness-unit')}</Unit>}
                </Row>
            )}
        </Container>
    );
}
