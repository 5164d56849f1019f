import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import Badge from '@/components/Badge';
import type { ColourRole } from '@/components/theme';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { describeLink, describeSession } from '@/utility/connectionText';
import useIsCompact from '@/utility/useIsCompact';
import HeaderItem from './HeaderItem';

const Lamp = styled.View<{ $colour: ColourRole }>`
    width: 10px;
    height: 10px;
    border-radius: 5px;
    background-color: ${({ theme, $colour }) => theme.colours[$colour]};
`;

export default function ConnectionStatus({ onPress }: { onPress(): void }): ReactElement {
    const { isDemo, link, session, target } = useAppSelector((state) => state.connection);
    const isCompact = useIsCompact();
    const itemProps = { onPress, hasFixedWidth: !isCompact, testID: 'connection-status' };

    if (isDemo && session) {
        const title = isCompact ? session.sources[0].format : t('header-demo-programme');
        return (
            <HeaderItem title={title} caption={isCompact ? t('header-built-in') : describeSession(session)} {...itemProps}>
                <Badge title={t('header-demo-badge')} colour="warning" testID="demo-badge" />
            </HeaderItem>
        );
    }
    if (!target) {
        return (
            <HeaderItem title={t('header-not-connected')} caption={t('header-choose-sender')} {...itemProps}>
                <Lamp $colour="gridStrong" />
            </HeaderItem>
        );
    }

    const { status, colour } = describeLink(link, target);
    const caption = link.status === 'live' && session && !isCompact ? `${status} · ${describeSession(session)}` : status;
    return (
        <HeaderItem title={target.name} caption={caption} {...itemProps}>
            <Lamp $colour={colour} />
        </HeaderItem>
    );
}
