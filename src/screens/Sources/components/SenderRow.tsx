import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import ChevronIcon from '@/assets/icons/chevron-right.svg';
import CloseIcon from '@/assets/icons/close.svg';
import DesktopIcon from '@/assets/icons/desktop.svg';
import Badge from '@/components/Badge';
import Button from '@/components/Button';
import Icon from '@/components/Icon';
import { Fill, Hairline, Row } from '@/components/Layout';
import Touchable from '@/components/Touchable';
import { Caption, Label } from '@/components/Typography';
import { t } from '@/localisation';
import type { SenderTarget } from '@/metering/connection/types';
import type { SourceState } from '@/stream/AudioSource';
import { describeLink } from '@/utility/connectionText';
import { useConnectionManager } from '@/utility/services';

interface SenderRowProps {
    target: SenderTarget;
    description: string;
    /** Null unless this sender is connected or being dialled. */
    link: SourceState | null;
    isFull?: boolean;
}

const ConnectArea = styled(Touchable)`
    flex: 1;
    flex-direction: row;
    align-items: center;
    gap: 12px;
    min-height: 68px;
    padding: 8px 0px;
`;

export default function SenderRow({ target, description, link, isFull = false }: SenderRowProps): ReactElement {
    const connectionManager = useConnectionManager();
    const linkDescription = link && describeLink(link, target);
    const handleDisconnect = (): void => connectionManager.disconnect();

    return (
        <>
            <Row $gap={4} testID="sender-row">
                <ConnectArea onPress={() => connectionManager.connect(target)}>
                    <Icon source={DesktopIcon} size={26} colour={link ? 'accent' : 'textSecondary'} />
                    <Fill>
                        <Label numberOfLines={1}>{target.name}</Label>
                        <Caption numberOfLines={2}>{`${target.host} · ${description}`}</Caption>
                    </Fill>
                    {linkDescription && <Badge title={linkDescription.status} colour={linkDescription.colour} />}
                    {!link && isFull && <Badge title={t('link-full')} colour="warning" />}
                    {!link && <Icon source={ChevronIcon} />}
                </ConnectArea>
                {link && <Button title={t('sender-disconnect')} icon={CloseIcon} isIconOnly variant="plain" onPress={handleDisconnect} />}
            </Row>
            <Hairline />
        </>
    );
}
