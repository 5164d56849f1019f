import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { MAX_FONT_SCALE, TOUCH_TARGET } from '@/components/theme';
import Touchable from '@/components/Touchable';
import { Caption, Label } from '@/components/Typography';

interface HeaderItemProps {
    title: string;
    caption: string;
    onPress(): void;
    testID: string;
}

const Container = styled(Touchable)`
    flex-direction: row;
    flex-shrink: 1;
    align-items: center;
    gap: 8px;
    max-width: 300px;
    min-height: ${TOUCH_TARGET}px;
`;

const Lines = styled.View`
    flex-shrink: 1;
`;

/** Two lines of header text that lead to a tab. The children are drawn before them. */
export default function HeaderItem({ title, caption, children, ...props }: PropsWithChildren<HeaderItemProps>): ReactElement {
    return (
        <Container {...props}>
            {children}
            <Lines>
                <Label numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>{title}</Label>
                <Caption numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>{caption}</Caption>
            </Lines>
        </Container>
    );
}
