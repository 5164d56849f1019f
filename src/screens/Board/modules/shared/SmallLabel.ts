import styled from 'styled-components/native';
import { Figure } from '@/components/Typography';

/** Text that looks like a ScaleLabel, for use outside a Layer. The drawing leaves it a fixed space, so it does not scale. */
const SmallLabel = styled(Figure).attrs({ numberOfLines: 1, allowFontScaling: false })`
    color: ${({ theme }) => theme.colours.textSecondary};
    font-size: 11px;
`;

export default SmallLabel;
