import type { ReactElement } from 'react';
import Icon from '@/components/Icon';
import { Column, Fill, Row } from '@/components/Layout';
import { Caption, Label } from '@/components/Typography';
import { OUTCOME_STYLES } from '@/screens/modals/DeliveryCheck/components/outcomeStyles';
import type { VerdictText } from '@/screens/modals/DeliveryCheck/verdictText';

export default function MixVerdict({ outcome, title, reasons }: VerdictText): ReactElement {
    const { icon, colour } = OUTCOME_STYLES[outcome];
    return (
        <Column $gap={3}>
            <Row $gap={6}>
                <Icon source={icon} colour={colour} size={18} />
                <Fill><Label $colour={colour}>{title}</Label></Fill>
            </Row>
            <Caption>{reasons.join('\n')}</Caption>
        </Column>
    );
}
