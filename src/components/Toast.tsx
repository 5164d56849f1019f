import { createContext, type PropsWithChildren, type ReactElement, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { t } from '@/localisation';
import Button from './Button';
import { Row } from './Layout';
import { Text } from './Typography';

export interface Toast {
    message: string;
    /** Adds an Undo button. */
    onUndo?(): void;
}

const DURATION_MS = 4000;
const UNDO_DURATION_MS = 10000;
const TAB_BAR_CLEARANCE = 72;

const Anchor = styled.View<{ $bottom: number }>`
    position: absolute;
    left: 16px;
    right: 16px;
    bottom: ${({ $bottom }) => $bottom}px;
    align-items: center;
`;

const Bar = styled(Row)`
    max-width: 100%;
    min-height: 56px;
    padding: 6px;
    border-radius: 12px;
    border-width: 1px;
    border-color: ${({ theme }) => theme.colours.gridStrong};
    background-color: ${({ theme }) => theme.colours.surface};
`;

const Message = styled(Text)`
    flex-shrink: 1;
    padding: 4px 12px;
`;

const styles = StyleSheet.create({
    passThrough: { pointerEvents: 'box-none' },
});

const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

/** Returns the function that shows a toast, replacing the current one. */
export function useShowToast(): (toast: Toast) => void {
    return useContext(ToastContext);
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
    const [toast, setToast] = useState<Toast | null>(null);
    const insets = useSafeAreaInsets();

    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(() => setToast(null), toast.onUndo ? UNDO_DURATION_MS : DURATION_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    const handleUndo = (): void => {
        setToast(null);
        toast?.onUndo?.();
    };

    return (
        <ToastContext value={setToast}>
            {children}
            {toast && (
                <Anchor $bottom={insets.bottom + TAB_BAR_CLEARANCE} style={styles.passThrough}>
                    <Bar role="status" testID="toast">
                        <Message>{toast.message}</Message>
                        {toast.onUndo && <Button title={t('undo')} onPress={handleUndo} />}
                    </Bar>
                </Anchor>
            )}
        </ToastContext>
    );
}
