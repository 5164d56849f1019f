import type { ReactElement } from 'react';
import Button from '@/components/Button';
import ColourPicker from '@/components/ColourPicker';
import Sheet from '@/components/Sheet';
import TextField from '@/components/TextField';
import { t } from '@/localisation';
import { useAppDispatch } from '@/store';
import { type StemPreference, updateStem } from '@/store/stems';
import type { DisplayedSource } from '@/store/stems/types';
import { getSourceName } from '@/utility/connectionText';

const MAX_GROUP_LENGTH = 24;

/** A source's colour and group. Changes apply at once. */
export default function StemSettings({ source, onClose }: { source: DisplayedSource; onClose(): void }): ReactElement {
    const dispatch = useAppDispatch();
    const applyChanges = (changes: Omit<StemPreference, 'label'>): void => {
        dispatch(updateStem({ label: source.label, ...changes }));
    };

    const restoreSenderValues = (): void => {
        applyChanges({ colourIdx: undefined, group: undefined });
        onClose();
    };

    const footer = (
        <>
            <Button title={t('stem-use-sender-values')} variant="neutral" onPress={restoreSenderValues} />
            <Button title={t('done')} variant="filled" onPress={onClose} />
        </>
    );

    return (
        <Sheet title={getSourceName(source)} maxWidth={420} footer={footer} onClose={onClose}>
            <ColourPicker label={t('stem-colour')} value={source.colourIdx} onChange={(colourIdx) => applyChanges({ colourIdx })} />
            <TextField
                label={t('stem-group')}
                hint={t('stem-group-hint')}
                maxLength={MAX_GROUP_LENGTH}
                defaultValue={source.group}
                onChangeText={(text) => applyChanges({ group: text.trim() })}
            />
        </Sheet>
    );
}
