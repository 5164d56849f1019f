import type { ReactElement } from 'react';
import { Column } from '@/components/Layout';
import OptionGroup, { type Option } from '@/components/OptionGroup';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { updateLoudnessSettings } from '@/store/loudness';
import { selectDialogueCandidates, selectDialogueSource, selectReRenderCandidates, selectReRenderSource } from '@/store/loudness/selectors';
import type { Source } from '@/stream/session';
import { getSourceName } from '@/utility/connectionText';

function listOptions(defaultTitle: string, stems: readonly Source[]): Array<Option<Source | undefined>> {
    return [{ value: undefined, title: defaultTitle }, ...stems.map((stem) => ({ value: stem, title: getSourceName(stem) }))];
}

/** Chooses the dialogue stem and the 5.1 re-render. */
export default function SourceRoles(): ReactElement {
    const dispatch = useAppDispatch();
    const dialogueCandidates = useAppSelector(selectDialogueCandidates);
    const reRenderCandidates = useAppSelector(selectReRenderCandidates);
    const dialogueSource = useAppSelector(selectDialogueSource);
    const reRenderSource = useAppSelector(selectReRenderSource);

    const handleDialogueChange = (stem?: Source): void => {
        dispatch(updateLoudnessSettings({ dialogueSource: stem ? { id: stem.id, label: stem.label } : 'none' }));
    };

    const handleReRenderChange = (stem?: Source): void => {
        dispatch(updateLoudnessSettings({ reRenderSource: stem ? { id: stem.id, label: stem.label } : null }));
    };

    return (
        <Column $gap={16}>
            <OptionGroup
                label={t('delivery-dialogue-stem')}
                hint={t('delivery-dialogue-hint')}
                options={listOptions(t('delivery-dialogue-none'), dialogueCandidates)}
                value={dialogueSource}
                onChange={handleDialogueChange}
            />
            <OptionGroup
                label={t('delivery-re-render')}
                hint={t('delivery-re-render-hint')}
                options={listOptions(t('delivery-re-render-fold-down'), reRenderCandidates)}
                value={reRenderSource}
                onChange={handleReRenderChange}
            />
        </Column>
    );
}
