import styled from 'styled-components/native';

export const ROW_PADDING = 12;
export const RADIO_SIZE = 18;

export const FigureCell = styled.View`
    width: 15%;
`;

export const VerdictCell = styled.View`
    width: 26%;
`;
