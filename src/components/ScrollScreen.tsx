import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import useIsCompact from '@/utility/useIsCompact';
import { Row } from './Layout';
import { TOUCH_TARGET } from './theme';
import { Title } from './Typography';

interface ScrollScreenProps {
    title: string;
    /** The screen's main button, drawn beside the title. */
    action?: ReactNode;
}

const Content = styled.View<{ $isCompact: boolean }>`
    align-self: center;
    width: 100%;
    max-width: 1180px;
    gap: 24px;
    padding: ${({ $isCompact }) => ($isCompact ? '20px 16px' : '28px 32px')};
`;

const TitleRow = styled(Row)`
    justify-content: space-between;
    min-height: ${TOUCH_TARGET}px;
`;

export default function ScrollScreen({ title, action, children }: PropsWithChildren<ScrollScreenProps>): ReactElement {
    const isCompact = useIsCompact();
    return (
        <ScrollView automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled">
            <Content $isCompact={isCompact}>
                <TitleRow $wrap>
                    <Title>{title}</Title>
                    {action}
                </TitleRow>
                {children}
            </Content>
        </ScrollView>
    );
}
