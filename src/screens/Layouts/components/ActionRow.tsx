import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import Icon, { type IconSource } from '@/components/Icon';
import { Fill } from '@/components/Layout';
import { TOUCH_TARGET } from '@/components/theme';
import Touchable from '@/components/Touchable';
import { Caption, Label } from '@/components/Typography';

interface ActionRowProps {
    icon: IconSource;
    title: string;
    description?: string;
    isDestructive?: boolean;
    onPress(): void;
}

const Container = styled(Touchable)`
    flex-direction: row;
    align-items: center;
    gap: 14px;
    min-height: ${TOUCH_TARGET}px;
`;

export default function ActionRow({ icon, title, description, isDestructive = false, onPress }: ActionRowProps): ReactElement {
    return (
        <Container onPress={onPress}>
            <Icon source={icon} size={22} colour={isDestructive ? 'danger' : 'accent'} />
            <Fill>
                <Label $colour={isDestructive ? 'danger' : 'text'}>{title}</Label>
                {description ? <Caption>{description}</Caption> : null}
            </Fill>
        </Container>
    );
}
