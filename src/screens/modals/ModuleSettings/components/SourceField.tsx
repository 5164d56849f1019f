import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import OptionGroup, { type Option } from '@/components/OptionGroup';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { DEMO_SOURCE_ID, MASTER_SOURCE_ID } from '@/store/board/defaults';
import { selectDisplayedSources } from '@/store/stems/selectors';
import { getSourceName } from '@/utility/connectionText';
import { findSource } from '@/utility/findSource';
import type { FormValues } from '../formSchema';

export default function SourceField({ onSelectStem }: { onSelectStem(): void }): ReactElement {
    const stems = useAppSelector(selectDisplayedSources).filter(({ role }) => role === 'stem');
    const { field: idField } = useController<FormValues, 'sourceId'>({ name: 'sourceId' });
    const { field: labelField } = useController<FormValues, 'sourceLabel'>({ name: 'sourceLabel' });
    const selectedId = findSource(stems, idField.value, labelField.value)?.id ?? idField.value;

    const options: Array<Option<string>> = [
        { value: MASTER_SOURCE_ID, title: t('master') },
        ...stems.map((stem) => ({ value: stem.id, title: getSourceName(stem) })),
        { value: DEMO_SOURCE_ID, title: t('demo') },
    ];
    if (!options.some(({ value }) => value === selectedId)) {
        options.push({ value: selectedId, title: t('setting-source-absent', { label: labelField.value || t('unnamed-stem') }) });
    }

    const selectSource = (sourceId: string): void => {
        if (sourceId === selectedId) {
            return;
        }
        const stem = stems.find(({ id }) => id === sourceId);
        idField.onChange(sourceId);
        labelField.onChange(stem?.label ?? '');
        if (stem) {
            onSelectStem();
        }
    };

    return (
        <OptionGroup
            label={t('setting-source')}
            hint={stems.length === 0 ? t('setting-source-hint') : undefined}
            options={options}
            value={selectedId}
            onChange={selectSource}
        />
    );
}
