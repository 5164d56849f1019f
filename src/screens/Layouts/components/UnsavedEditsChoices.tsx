import type { ReactElement } from 'react';
import OverwriteIcon from '@/assets/icons/overwrite.svg';
import PlusIcon from '@/assets/icons/plus.svg';
import TrashIcon from '@/assets/icons/trash.svg';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Typography';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { overwriteLayout } from '@/store/layouts/actions';
import { selectActiveLayout } from '@/store/layouts/selectors';
import type { Layout } from '@/store/layouts/types';
import ActionRow from './ActionRow';

interface UnsavedEditsChoicesProps {
    recalledName: string;
    onSaveAs(): void;
    onRecall(): void;
}

export default function UnsavedEditsChoices({ recalledName, onSaveAs, onRecall }: UnsavedEditsChoicesProps): ReactElement {
    const dispatch = useAppDispatch();
    const activeLayout = useAppSelector(selectActiveLayout);

    const overwriteAndRecall = (layout: Layout): void => {
        dispatch(overwriteLayout(layout));
        onRecall();
    };

    return (
        <Column>
            <Text>{t('layouts-unsaved-explanation', { name: recalledName })}</Text>
            <ActionRow icon={PlusIcon} title={t('layouts-unsaved-save-as')} onPress={onSaveAs} />
            {activeLayout && activeLayout.name !== recalledName && (
                <ActionRow
                    icon={OverwriteIcon}
                    title={t('layouts-unsaved-overwrite', { name: activeLayout.name })}
                    onPress={() => overwriteAndRecall(activeLayout)}
                />
            )}
            <ActionRow icon={TrashIcon} title={t('layouts-unsaved-discard')} isDestructive onPress={onRecall} />
        </Column>
    );
}
