import type { ReactElement } from 'react';
import StandardsIcon from '@/assets/icons/standards.svg';
import Icon from '@/components/Icon';
import { t } from '@/localisation';
import { getStandard } from '@/metering/delivery/standards';
import { useAppSelector } from '@/store';
import { formatSignedNumber } from '@/utility/formatNumber';
import useIsCompact from '@/utility/useIsCompact';
import HeaderItem from './HeaderItem';

export default function ActiveStandard({ onPress }: { onPress(): void }): ReactElement {
    const standard = useAppSelector((state) => getStandard(state.board.standardId));
    const isCompact = useIsCompact();
    const caption = t(isCompact ? 'header-target' : 'header-target-and-ceiling', {
        target: formatSignedNumber(standard.targetLufs),
        ceiling: formatSignedNumber(standard.tpCeilingDbtp),
    });

    return (
        <HeaderItem title={standard.name} caption={caption} onPress={onPress} testID="active-standard">
            {!isCompact && <Icon source={StandardsIcon} />}
        </HeaderItem>
    );
}
