import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Hairline } from '@/components/Layout';
import { Heading } from '@/components/Typography';

const SectionHeading = styled(Heading)`
    margin-bottom: 12px;
`;

export default function ListSection({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
    return (
        <View>
            <SectionHeading>{title}</SectionHeading>
            <Hairline />
            {children}
        </View>
    );
}
