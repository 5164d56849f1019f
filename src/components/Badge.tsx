import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { applyOpacity, type ColourRole, FONTS, MAX_FONT_SCALE } from './theme';
import { Text } from './Typography';

interface BadgeProps {
    title: string;
    colour?: ColourRole;
    testID?: string;
}

const Container = styled.View<{ $colour: ColourRole }>`
    padding: 3px 8px;
    border-radius: 6px;
    background-color: ${({ theme, $colour }) => applyOpacity(theme.colours[$colour], 0.12)};
`;

const BadgeText = styled(Text)`
    font-family: ${FONTS.semiBold};
    font-size: 12px;
`;

export default function Badge({ title, colour = 'textSecondary', testID }: BadgeProps): ReactElement {
    return (
        <Container $colour={colour} testID={testID}>
            <BadgeText $colour={colour} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>{title}</BadgeText>
        </Container>
    );
}
