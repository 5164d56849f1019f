import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { MAX_FONT_SCALE } from '@/components/theme';
import { Caption } from '@/components/Typography';

const Container = styled.View`
    flex: 1;
    align-items: center;
    justify-content: center;
    gap: 8px;
`;

const CentredCaption = styled(Caption)`
    text-align: center;
`;

/** Fills a module that has nothing to draw, and says why. */
export default function ModuleMessage({ message, children }: PropsWithChildren<{ message: string }>): ReactElement {
    return (
        <Container>
            {children}
            <CentredCaption numberOfLines={3} maxFontSizeMultiplier={MAX_FONT_SCALE}>{message}</CentredCaption>
        </Container>
    );
}
