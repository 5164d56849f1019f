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
import { isTextFitting } from '../textFit';

interface VerdictButtonProps {
    verdict: Verdict;
    width: number;
    zoom: number;
    onPress(): void;
}

const MIN_WIDTH_FOR_ICON = 165;
const MIN_WIDTH_FOR_CHEVRON = 220;
const SPACING = 8;
const ICON_SIZE = 28;
const CHEVRON_SIZE = 14;
const TITLE_SIZES = [16, 14, 13, 12, 11];
const SMALLEST_TITLE_SIZE = 10;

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
    const { title, reasons } = describeVerdict(verdict);
    const { icon, colour } = OUTCOME_STYLES[verdict.outcome];
    const detail = reasons.join(' · ');
    const hasIcon = width >= MIN_WIDTH_FOR_ICON;
    const hasChevron = width >= MIN_WIDTH_FOR_CHEVRON;
    const textWidth = width / zoom - 2 * SPACING - (hasIcon ? ICON_SIZE + SPACING : 0) - (hasChevron ? CHEVRON_SIZE + SPACING : 0);
    const titleSize = TITLE_SIZES.find((size) => isTextFitting(title, size, textWidth)) ?? SMALLEST_TITLE_SIZE;
    const detailSize = hasChevron ? 12 : 11;

    return (
        <Container
            aria-label={t('delivery-open', { title, detail })}
            testID="verdict"
            $colour={colour}
            $spacing={SPACING * zoom}
            onPress={onPress}
        >
            {hasIcon && <Icon source={icon} colour={colour} size={ICON_SIZE * zoom} />}
            <Fill>
                <VerdictTitle $fontSize={Math.floor(titleSize * zoom)} $colour={colour}>{title}</VerdictTitle>
                <MeterCaption $fontSize={Math.floor(detailSize * zoom)}>
                    {isTextFitting(detail, detailSize, textWidth) ? detail : reasons[0]}
                </MeterCaption>
            </Fill>
            {hasChevron && <Icon source={ChevronIcon} size={CHEVRON_SIZE * zoom} />}
        </Container>
    );
}
