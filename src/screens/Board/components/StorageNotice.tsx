import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import CloseIcon from '@/assets/icons/close.svg';
import Button from '@/components/Button';
import { Column } from '@/components/Layout';
import Notice from '@/components/Notice';
import { t } from '@/localisation';
import { retryWrite, useAppDispatch, useAppSelector } from '@/store';
import { setLoadFailures } from '@/store/persistence';
import { MODULE_GAP } from '../arrangement/frames';

const Container = styled(Column)`
    padding: ${MODULE_GAP}px ${MODULE_GAP}px 0px;
`;

/** Tells the user what storage could not open or save. */
export default function StorageNotice(): ReactElement | null {
    const dispatch = useAppDispatch();
    const { loadFailures, hasWriteFailed } = useAppSelector((state) => state.persistence);
    const [failure, ...remainingFailures] = loadFailures;

    if (!failure && !hasWriteFailed) {
        return null;
    }
    return (
        <Container>
            {hasWriteFailed && (
                <Notice colour="danger" title={t('storage-writeFailed')} description={t('storage-writeFailed-advice')}>
                    <Button title={t('try-again')} variant="neutral" onPress={() => dispatch(retryWrite())} />
                </Notice>
            )}
            {failure && (
                <Notice title={t(`storage-${failure}`)} description={t(`storage-${failure}-advice`)}>
                    <Button
                        title={t('storage-dismiss')}
                        icon={CloseIcon}
                        isIconOnly
                        variant="plain"
                        onPress={() => dispatch(setLoadFailures(remainingFailures))}
                    />
                </Notice>
            )}
        </Container>
    );
}
