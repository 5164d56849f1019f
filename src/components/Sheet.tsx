import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import CloseIcon from '@/assets/icons/close.svg';
import { t } from '@/localisation';
import useIsCompact from '@/utility/useIsCompact';
import Button from './Button';
import { Fill, Hairline, Row } from './Layout';
import { applyOpacity } from './theme';
import { Heading } from './Typography';

interface SheetProps {
    title: string;
    /** Called by the close button and the system's back action. A tap outside does nothing, so that it cannot lose input. */
    onClose(): void;
    /** Buttons that stay in view below the scrolling content. */
    footer?: ReactNode;
    /** Stays in view to the left of the scrolling content. */
    aside?: ReactNode;
    maxWidth?: number;
}

const Scrim = styled.KeyboardAvoidingView`
    flex: 1;
    background-color: ${({ theme }) => applyOpacity(theme.colours.scrim, 0.6)};
`;

const SafeArea = styled.View<{ $isCompact: boolean; $insets: EdgeInsets }>`
    flex: 1;
    align-items: center;
    justify-content: ${({ $isCompact }) => ($isCompact ? 'flex-end' : 'center')};
    margin: ${({ $insets: { top, right, bottom, left } }) => `${top}px ${right}px ${bottom}px ${left}px`};
    padding: ${({ $isCompact }) => ($isCompact ? '16px 0px 0px' : '24px')};
`;

const Panel = styled.View<{ $maxWidth: number }>`
    flex-shrink: 1;
    width: 100%;
    max-width: ${({ $maxWidth }) => $maxWidth}px;
    border-radius: 14px;
    border-width: ${StyleSheet.hairlineWidth}px;
    border-color: ${({ theme }) => theme.colours.divider};
    background-color: ${({ theme }) => theme.colours.surface};
    overflow: hidden;
`;

const TitleBar = styled(Row)`
    padding: 8px 8px 8px 18px;
`;

const Body = styled.View`
    flex-direction: row;
    flex-shrink: 1;
`;

const Content = styled.View`
    gap: 20px;
    padding: 18px;
`;

const Footer = styled(Row)`
    justify-content: flex-end;
    padding: 12px 18px;
`;

/** A modal sheet. It is open while it is mounted. */
export default function Sheet({ title, onClose, footer, aside, maxWidth = 600, children }: PropsWithChildren<SheetProps>): ReactElement {
    const insets = useSafeAreaInsets();
    const isCompact = useIsCompact();

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label={title}
            supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
            onRequestClose={onClose}
        >
            <GestureHandlerRootView>
                <Scrim behavior="padding">
                    <SafeArea $isCompact={isCompact} $insets={insets}>
                        <Panel $maxWidth={maxWidth}>
                            <TitleBar>
                                <Fill><Heading numberOfLines={1}>{title}</Heading></Fill>
                                <Button title={t('close')} icon={CloseIcon} isIconOnly variant="plain" onPress={onClose} />
                            </TitleBar>
                            <Hairline />
                            <Body>
                                {aside}
                                <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
                                    <Content>{children}</Content>
                                </ScrollView>
                            </Body>
                            {footer ? <><Hairline /><Footer $wrap>{footer}</Footer></> : null}
                        </Panel>
                    </SafeArea>
                </Scrim>
            </GestureHandlerRootView>
        </Modal>
    );
}
