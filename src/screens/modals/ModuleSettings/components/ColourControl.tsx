import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import ColourPicker from '@/components/ColourPicker';
import type { FormValues } from '../formSchema';

type ColourPath = 'colourIdx' | `zones.${number}.colourIdx` | `strips.${number}.colourIdx`;

export default function ColourControl({ name, label }: { name: ColourPath; label: string }): ReactElement {
    const { field } = useController<FormValues, ColourPath>({ name });
    return <ColourPicker label={label} value={field.value} onChange={field.onChange} />;
}
