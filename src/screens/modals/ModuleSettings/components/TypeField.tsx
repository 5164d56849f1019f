import { type ReactElement, useState } from 'react';
import Button from '@/components/Button';
import { Column } from '@/components/Layout';
import OptionGroup from '@/components/OptionGroup';
import { t } from '@/localisation';
import TypeSummary from '@/screens/Board/components/TypeSummary';
import { MODULE_DEFINITIONS, MODULE_TYPES } from '@/screens/Board/modules/registry';

export default function TypeField({ type, onChange }: { type: string; onChange(type: string): void }): ReactElement {
    const [isExpanded, setExpanded] = useState(false);
    return (
        <Column $gap={12}>
            <TypeSummary type={type}>
                <Button
                    title={t('setting-change')}
                    aria-label={t('setting-type-change')}
                    aria-expanded={isExpanded}
                    onPress={() => setExpanded(!isExpanded)}
                />
            </TypeSummary>
            {isExpanded && (
                <OptionGroup
                    label={t('setting-type')}
                    options={MODULE_TYPES.map((value) => ({ value, title: t(MODULE_DEFINITIONS[value].name) }))}
                    value={type}
                    onChange={onChange}
                />
            )}
        </Column>
    );
}
