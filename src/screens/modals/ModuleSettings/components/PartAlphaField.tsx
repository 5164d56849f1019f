import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Column } from '@/components/Layout';
import Slider from '@/components/Slider';
import Toggle from '@/components/Toggle';
import { t } from '@/localisation';
import { SETTING_SCHEMAS } from '@/store/board/settingsSchema';
import type { FormValues } from '../formSchema';

const PARTS = SETTING_SCHEMAS.partAlpha.keyof().options;
const MAX_TRANSPARENCY_PERCENT = 95;

function PartControls({ part }: { part: typeof PARTS[number] }): ReactElement {
    const { field: { value: alpha, onChange } } = useController<FormValues, `partAlpha.${typeof part}`>({ name: `partAlpha.${part}` });
    return (
        <Column $gap={0}>
            <Toggle label={t(`setting-part-${part}`)} value={alpha !== 'hidden'} onChange={(isShown) => onChange(isShown ? 1 : 'hidden')} />
            {alpha !== 'hidden' && (
                <Slider
                    label={t(`setting-part-${part}-transparency`)}
                    value={Math.round(100 * (1 - alpha))}
                    minimum={0}
                    maximum={MAX_TRANSPARENCY_PERCENT}
                    step={5}
                    formatValue={(percent) => t('setting-percent', { percent })}
                    onChange={(percent) => onChange((100 - percent) / 100)}
                />
            )}
        </Column>
    );
}

export default function PartAlphaField(): ReactElement {
    return <Column>{PARTS.map((part) => <PartControls key={part} part={part} />)}</Column>;
}
