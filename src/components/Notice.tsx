import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import InfoIcon from '@/assets/icons/info.svg';
import WarningIcon from '@/assets/icons/warning.svg';
import Icon from './Icon';
import { Fill, Row } from './Layout';
import { applyOpacity, CORNER_RADIUS } from './theme';
import { Caption, Label } from './Typography';
import useAnnouncement from './useAnnouncement';

type NoticeColour = 'accent' | 'warning' | 'danger';

interface NoticeProps {
    title: string;
    description?: string;
    colour?: NoticeColour;
}

const Container = styled(Row)<{ $colour: NoticeColour }>`
    padding: 8px 12px;
    border-radius: ${CORNER_RADIUS}px;
    background-color: ${({ theme, $colour }) => applyOpacity(theme.colours[$colour], 0.12)};
`;

/** A tinted message that stays while its cause lasts. The children are its buttons. */
export default function Notice({ title, description, colour = 'warning', children }: PropsWithChildren<NoticeProps>): ReactElement {
    useAnnouncement(title);
    return (
        <Container $gap={12} $colour={colour} role="alert">
            <Icon source={colour === 'accent' ? InfoIcon : WarningIcon} colour={colour} />
            <Fill>
                <Label>{title}</Label>
                {description ? <Caption>{description}</Caption> : null}
            </Fill>
            {children}
        </Container>
    );
}
