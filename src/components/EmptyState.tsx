import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import Icon, { type IconSource } from './Icon';
import { Row } from './Layout';
import { Heading, Text } from './Typography';

interface EmptyStateProps {
    icon: IconSource;
    title: string;
    description?: string;
}

const Container = styled.View`
    align-items: center;
    gap: 12px;
    padding: 32px 16px;
`;

const CentredHeading = styled(Heading)`
    text-align: center;
`;

const Description = styled(Text)`
    max-width: 440px;
    line-height: 22px;
    text-align: center;
`;

const Actions = styled(Row)`
    justify-content: center;
    margin-top: 8px;
`;

/** Says why there is nothing to show. The children are the buttons for what to do next. */
export default function EmptyState({ icon, title, description, children }: PropsWithChildren<EmptyStateProps>): ReactElement {
    return (
        <Container>
            <Icon source={icon} size={40} />
            <CentredHeading>{title}</CentredHeading>
            {description ? <Description $colour="textSecondary">{description}</Description> : null}
            <Actions $wrap>{children}</Actions>
        </Container>
    );
}
