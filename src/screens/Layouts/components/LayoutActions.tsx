import type { ReactElement } from 'react';
import DuplicateIcon from '@/assets/icons/duplicate.svg';
import EditIcon from '@/assets/icons/edit.svg';
import OverwriteIcon from '@/assets/icons/overwrite.svg';
import ResetIcon from '@/assets/icons/reset.svg';
import TrashIcon from '@/assets/icons/trash.svg';
import { Column } from '@/components/Layout';
import { useShowToast } from '@/components/Toast';
import { type MessageKey, t } from '@/localisation';
import { useAppDispatch } from '@/store';
import { deleteLayout } from '@/store/layouts';
import { duplicateLayout, overwriteLayout, resetLayout, storeLayout } from '@/store/layouts/actions';
import { findFactoryLayout } from '@/store/layouts/factoryLayouts';
import type { FactoryLayout, Layout } from '@/store/layouts/types';
import ActionRow from './ActionRow';

interface LayoutActionsProps {
    layout: Layout;
    onRename(): void;
    onDone(): void;
}

export default function LayoutActions({ layout, onRename, onDone }: LayoutActionsProps): ReactElement {
    const dispatch = useAppDispatch();
    const showToast = useShowToast();
    const factory = findFactoryLayout(layout.factoryKey);

    const finishWithUndo = (message: MessageKey): void => {
        showToast({ message: t(message, { name: layout.name }), onUndo: () => dispatch(storeLayout(layout)) });
        onDone();
    };
    const handleOverwrite = (): void => {
        dispatch(overwriteLayout(layout));
        finishWithUndo('layouts-overwritten');
    };
    const handleDuplicate = (): void => {
        const { name } = dispatch(duplicateLayout(layout));
        showToast({ message: t('layouts-saved', { name }) });
        onDone();
    };
    const handleReset = (original: FactoryLayout): void => {
        dispatch(resetLayout(layout, original));
        finishWithUndo('layouts-was-reset');
    };
    const handleDelete = (): void => {
        dispatch(deleteLayout(layout.id));
        finishWithUndo('layouts-deleted');
    };

    return (
        <Column>
            <ActionRow icon={OverwriteIcon} title={t('layouts-overwrite')} description={t('layouts-overwrite-hint')} onPress={handleOverwrite} />
            <ActionRow icon={EditIcon} title={t('layouts-rename')} onPress={onRename} />
            <ActionRow icon={DuplicateIcon} title={t('layouts-duplicate')} onPress={handleDuplicate} />
            {factory && layout.userModified && (
                <ActionRow icon={ResetIcon} title={t('layouts-reset')} description={t('layouts-reset-hint')} onPress={() => handleReset(factory)} />
            )}
            <ActionRow
                icon={TrashIcon}
                title={t('layouts-delete')}
                description={factory && t('layouts-delete-factory-hint')}
                isDestructive
                onPress={handleDelete}
            />
        </Column>
    );
}
