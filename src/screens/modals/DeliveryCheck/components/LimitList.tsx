import { Fragment, type ReactElement } from 'react';
import styled from 'styled-components/native';
import Badge from '@/components/Badge';
import { Column, Fill, Hairline, Row } from '@/components/Layout';
import { Caption, Figure, Heading, Label } from '@/components/Typography';
import { t } from '@/localisation';
import type { Verdict } from '@/metering/delivery/verdict';
import { describeCheck } from '../checkText';
import { listCaveats, type RoleNames } from '../verdictText';

interface LimitListProps {
    verdict: Verdict;
    roleNames: RoleNames;
}

const Status = styled.View`
    align-items: flex-end;
    min-width: 58px;
`;

export default function LimitList({ verdict: { checks, basis }, roleNames }: LimitListProps): ReactElement {
    return (
        <Column $gap={10}>
            <Heading>{t('delivery-limits')}</Heading>
            {checks.map((check) => {
                const { name, value, limit, status, colour } = describeCheck(check, basis);
                return (
                    <Fragment key={check.name}>
                        <Row testID={`check-${check.name}`}>
                            <Fill>
                                <Label>{name}</Label>
                                <Caption>{limit}</Caption>
                            </Fill>
                            <Figure>{value}</Figure>
                            <Status><Badge title={status} colour={colour} /></Status>
                        </Row>
                        <Hairline />
                    </Fragment>
                );
            })}
            {listCaveats(basis, roleNames).map((caveat) => <Caption key={caveat}>{caveat}</Caption>)}
        </Column>
    );
}
