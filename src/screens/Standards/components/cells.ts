import styled from 'styled-components/native';

export const ROW_PADDING = 12;

export const FigureCell = styled.View`
    width: 88px;
`;

export const VerdictCell = styled.View`
    width: 230px;
`;
