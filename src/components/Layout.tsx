import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';

export const Row = styled.View<{ $gap?: number; $wrap?: boolean }>`
    flex-direction: row;
    align-items: center;
    flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
    gap: ${({ $gap = 8 }) => $gap}px;
`;

export const Column = styled.View<{ $gap?: number }>`
    gap: ${({ $gap = 8 }) => $gap}px;
`;

/** Takes the remaining space of its parent, and lets text inside it truncate. */
export const Fill = styled.View`
    flex: 1;
    min-width: 0px;
`;

export const Hairline = styled.View`
    height: ${StyleSheet.hairlineWidth}px;
    background-color: ${({ theme }) => theme.colours.divider};
`;
