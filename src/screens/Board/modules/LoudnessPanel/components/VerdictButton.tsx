import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import ChevronIcon from '@/assets/icons/chevron-right.svg';
import Icon from '@/components/Icon';
import { Fill } from '@/components/Layout';
import { applyOpacity, type ColourRole, CORNER_RADIUS, FONTS } from '@/components/theme';
import Touchable from '@/components/Touchable';
import { t } from '@/localisation';
import type { Verdict } from '@/metering/delivery/verdict';
import { OUTCOME_STYLES } from '@/screens/modals/DeliveryCheck/components/outcomeStyles';
import { describeVerdict } from '@/screens/modals/DeliveryCheck/verdictText';
import MeterCaption from '../../shared/loudness/MeterCaption';

interface VerdictButtonProps {
    verdict: Verdict;
    width: number;
    zoom: number;
    onPress(): void;
}

const MIN_WIDTH_FOR_ICONS = 210;

const Container = styled(Touchable)<{ $colour: ColourRole; $spacing: number }>`
    flex: 1;
    flex-direction: row;
    align-items: center;
    gap: ${({ $spacing }) => $spacing}px;
    padding: 0px ${({ $spacing }) => $spacing}px;
    border-radius: ${CORNER_RADIUS}px;
    background-color: ${({ theme, $colour }) => applyOpacity(theme.colours[$colour], 0.1)};
`;

const VerdictTitle = styled(MeterCaption)`
    font-family: ${FONTS.semiBold};
`;

export default function VerdictButton({ verdict, width, zoom, onPress }: VerdictButtonProps): ReactElement {
    const { title, detail } = describeVerdict(verdict);
    const { icon, colour } = OUTCOME_STYLES[verdict.outcome];
    const hasIcons = width >= MIN_WIDTH_FOR_ICONS;
    return (
        <Container aria-label={t('delivery-open', { title, detail })} testID="verdict" $colour={colour} $spacing={8 * zoom} onPress={onPress}>
            {hasIcons && <Icon source={icon} colour={colour} size={28 * zoom} />}
            <Fill>
                <VerdictTitle $fontSize={Math.round((hasIcons ? 16 : 13) * zoom)} $colour={colour}>{title}</VerdictTitle>
                <MeterCaption $fontSize={Math.round((hasIcons ? 12 : 11) * zoom)}>{detail}</MeterCaption>
            </Fill>
            {hasIcons && <Icon source={ChevronIcon} size={14 * zoom} />}
        </Container>
    );
}
