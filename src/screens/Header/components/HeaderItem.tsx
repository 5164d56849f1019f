import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { MAX_FONT_SCALE, TOUCH_TARGET } from '@/components/theme';
import Touchable from '@/components/Touchable';
import { Caption, Label } from '@/components/Typography';

interface HeaderItemProps {
    title: string;
    caption: string;
    /** For an item whose text changes, so that its neighbour does not move. */
    hasFixedWidth?: boolean;
    onPress(): void;
    testID: string;
}

const Container = styled(Touchable)<{ $hasFixedWidth: boolean }>`
    flex-direction: row;
    flex-shrink: 1;
    align-items: center;
    gap: 8px;
    width: ${({ $hasFixedWidth }) => ($hasFixedWidth ? '220px' : 'auto')};
    min-height: ${TOUCH_TARGET}px;
`;

const Lines = styled.View`
    flex-shrink: 1;
`;

/** Two lines of header text that lead to a tab. The children are drawn before them. */
export default function HeaderItem(props: PropsWithChildren<HeaderItemProps>): ReactElement {
    const { title, caption, hasFixedWidth = false, children, ...touchableProps } = props;
    return (
        <Container $hasFixedWidth={hasFixedWidth} {...touchableProps}>
            {children}
            <Lines>
                <Label numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>{title}</Label>
                <Caption numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>{caption}</Caption>
            </Lines>
        </Container>
    );
}
