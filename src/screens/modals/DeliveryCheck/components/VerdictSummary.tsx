import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import Icon from '@/components/Icon';
import { Column, Fill, Row } from '@/components/Layout';
import { applyOpacity, type ColourRole, CORNER_RADIUS } from '@/components/theme';
import { Caption, Label, Text, Title } from '@/components/Typography';
import type { Verdict } from '@/metering/delivery/verdict';
import { describeAdvice, describeVerdict } from '../verdictText';
import { OUTCOME_STYLES } from './outcomeStyles';

interface VerdictSummaryProps {
    verdict: Verdict;
    /** Names the standard and the source. */
    subject: string;
}

const Card = styled(Column)<{ $colour: ColourRole }>`
    padding: 14px 16px 16px;
    border-radius: ${CORNER_RADIUS}px;
    background-color: ${({ theme, $colour }) => applyOpacity(theme.colours[$colour], 0.08)};
`;

export default function VerdictSummary({ verdict, subject }: VerdictSummaryProps): ReactElement {
    const { title, reasons } = describeVerdict(verdict);
    const { icon, colour } = OUTCOME_STYLES[verdict.outcome];
    const advice = describeAdvice(verdict);
    return (
        <Column $gap={14} testID="delivery-verdict">
            <Card $colour={colour}>
                <Caption>{subject}</Caption>
                <Row $gap={12}>
                    <Icon source={icon} colour={colour} size={44} />
                    <Fill>
                        <Title $colour={colour}>{title}</Title>
                        <Text>{reasons.join(' · ')}</Text>
                    </Fill>
                </Row>
            </Card>
            {advice && (
                <Column $gap={2}>
                    <Label>{advice.gain}</Label>
                    <Caption>{advice.headroom}</Caption>
                </Column>
            )}
        </Column>
    );
}
