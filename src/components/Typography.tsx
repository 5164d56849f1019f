import styled from 'styled-components/native';
import { type ColourRole, FONTS } from './theme';

export const Text = styled.Text<{ $colour?: ColourRole }>`
    color: ${({ theme, $colour = 'text' }) => theme.colours[$colour]};
    font-family: ${FONTS.regular};
    font-size: 15px;
`;

export const Label = styled(Text)`
    font-family: ${FONTS.medium};
`;

export const Figure = styled(Label)`
    font-variant: tabular-nums;
`;

export const Caption = styled(Text)`
    color: ${({ theme, $colour = 'textSecondary' }) => theme.colours[$colour]};
    font-size: 13px;
    line-height: 18px;
`;

export const Heading = styled(Text).attrs({ role: 'heading' })`
    font-family: ${FONTS.semiBold};
    font-size: 17px;
`;

export const Title = styled(Heading)`
    font-size: 28px;
    letter-spacing: -0.5px;
`;
