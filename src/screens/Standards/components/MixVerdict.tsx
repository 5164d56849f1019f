import type { ReactElement } from 'react';
import Icon from '@/components/Icon';
import { Fill, Row } from '@/components/Layout';
import { Caption, Label } from '@/components/Typography';
import { OUTCOME_STYLES } from '@/screens/modals/DeliveryCheck/components/outcomeStyles';
import type { VerdictText } from '@/screens/modals/DeliveryCheck/verdictText';

export default function MixVerdict({ outcome, title, detail }: VerdictText): ReactElement {
    const { icon, colour } = OUTCOME_STYLES[outcome];
    return (
        <Row>
            <Icon source={icon} colour={colour} />
            <Fill>
                <Label $colour={colour} numberOfLines={1}>{title}</Label>
                <Caption numberOfLines={1}>{detail}</Caption>
            </Fill>
        </Row>
    );
}
