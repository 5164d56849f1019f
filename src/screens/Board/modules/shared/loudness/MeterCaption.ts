import styled from 'styled-components/native';
import { FONTS } from '@/components/theme';
import { Caption } from '@/components/Typography';

/** One line of text in a module. The module's size decides its font size, so the system's text size does not. */
const MeterCaption = styled(Caption).attrs({ numberOfLines: 1, allowFontScaling: false })<{ $fontSize: number }>`
    font-family: ${FONTS.medium};
    font-size: ${({ $fontSize }) => $fontSize}px;
    line-height: ${({ $fontSize }) => Math.ceil($fontSize * 1.25)}px;
`;

export default MeterCaption;
