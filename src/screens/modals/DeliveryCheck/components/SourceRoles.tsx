import { memo, type ReactElement } from 'react';
import type { FieldProps } from '@/components/Field';
import { Column } from '@/components/Layout';
import OptionGroup from '@/components/OptionGroup';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { type SourceReference, updateLoudnessSettings } from '@/store/loudness';
import { selectDialogueCandidates, selectDialogueSource, selectReRenderCandidates, selectReRenderSource } from '@/store/loudness/selectors';
import type { Source } from '@/stream/session';
import { getSourceName } from '@/utility/connectionText';

interface StemChoiceProps extends FieldProps {
    stems: readonly Source[];
    chosenStem?: Source;
    /** The option that chooses no stem. */
    emptyTitle: string;
    onChange(stem: SourceReference | null): void;
}

function StemChoice({ stems, chosenStem, emptyTitle, onChange, ...field }: StemChoiceProps): ReactElement {
    const options = [{ value: -1, title: emptyTitle }, ...stems.map((stem, index) => ({ value: index, title: getSourceName(stem) }))];
    return (
        <OptionGroup
            {...field}
            options={options}
            value={stems.findIndex((stem) => stem === chosenStem)}
            onChange={(index) => onChange(index < 0 ? null : { id: stems[index].id, label: stems[index].label })}
        />
    );
}

/** Chooses the dialogue stem and the 5.1 re-render. */
function SourceRoles(): ReactElement {
    const dispatch = useAppDispatch();
    const dialogueCandidates = useAppSelector(selectDialogueCandidates);
    const reRenderCandidates = useAppSelector(selectReRenderCandidates);
    const dialogueSource = useAppSelector(selectDialogueSource);
    const reRenderSource = useAppSelector(selectReRenderSource);

    return (
        <Column $gap={16}>
            <StemChoice
                label={t('delivery-dialogue-stem')}
                hint={t('delivery-dialogue-hint')}
                emptyTitle={t('delivery-dialogue-none')}
                stems={dialogueCandidates}
                chosenStem={dialogueSource}
                onChange={(stem) => dispatch(updateLoudnessSettings({ dialogueSource: stem ?? 'none' }))}
            />
            <StemChoice
                label={t('delivery-re-render')}
                hint={t('delivery-re-render-hint')}
                emptyTitle={t('delivery-re-render-fold-down')}
                stems={reRenderCandidates}
                chosenStem={reRenderSource}
                onChange={(stem) => dispatch(updateLoudnessSettings({ reRenderSource: stem }))}
            />
        </Column>
    );
}

export default memo(SourceRoles);
