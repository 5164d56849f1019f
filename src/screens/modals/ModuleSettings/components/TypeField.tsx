import { type ReactElement, useState } from 'react';
import { Column } from '@/components/Layout';
import OptionGroup from '@/components/OptionGroup';
import Touchable from '@/components/Touchable';
import { Label } from '@/components/Typography';
import { t } from '@/localisation';
import TypeSummary from '@/screens/Board/components/TypeSummary';
import { MODULE_DEFINITIONS, MODULE_TYPES } from '@/screens/Board/modules/registry';

export default function TypeField({ type, onChange }: { type: string; onChange(type: string): void }): ReactElement {
    const [isExpanded, setExpanded] = useState(false);
    return (
        <Column $gap={12}>
            <Touchable aria-label={t('setting-type-change')} aria-expanded={isExpanded} onPress={() => setExpanded(!isExpanded)}>
                <TypeSummary type={type}><Label $colour="accent">{t('setting-change')}</Label></TypeSummary>
            </Touchable>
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
