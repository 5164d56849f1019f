import { type ReactElement, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import styled from 'styled-components/native';
import { Swatch } from '@/components/ColourPicker';
import Field from '@/components/Field';
import { Column, Fill, Hairline } from '@/components/Layout';
import { TOUCH_TARGET } from '@/components/theme';
import Toggle from '@/components/Toggle';
import Touchable from '@/components/Touchable';
import { Label, Text } from '@/components/Typography';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectDisplayedSources } from '@/store/stems/selectors';
import { getSourceName } from '@/utility/connectionText';
import type { FormValues } from '../formSchema';
import ColourControl from './ColourControl';
import { ScaleControls, TextControl } from './controls';

const Summary = styled(Touchable)`
    flex-direction: row;
    align-items: center;
    gap: 15px;
    min-height: ${TOUCH_TARGET}px;
    padding-left: 7px;
`;

const Details = styled(Column)`
    padding: 6px 0px 8px;
`;

function StripRow({ index, strip }: { index: number; strip: FormValues['strips'][number] }): ReactElement {
    const { getValues, setValue } = useFormContext<FormValues>();
    const { errors } = useFormState<FormValues>({ name: 'strips' });
    const source = useAppSelector(selectDisplayedSources).find(({ id }) => id === strip.sourceId);
    const [isExpanded, setExpanded] = useState(false);
    const sourceName = source ? getSourceName(source) : t('setting-source-absent', { label: strip.sourceLabel });
    const sourceColourIdx = source?.colourIdx ?? 0;

    if (errors.strips?.[index] && !isExpanded) {
        setExpanded(true);
    }

    const setOwnColour = (isOn: boolean): void => {
        setValue(`strips.${index}.colourIdx`, isOn ? sourceColourIdx : null, { shouldDirty: true });
    };
    const setOwnScale = (isOn: boolean): void => {
        const [minDb, maxDb] = getValues(['scaleMinDb', 'scaleMaxDb']);
        setValue(`strips.${index}.scale`, isOn ? { minDb, maxDb } : null, { shouldDirty: true });
    };

    return (
        <Column $gap={4}>
            <Summary aria-expanded={isExpanded} onPress={() => setExpanded(!isExpanded)}>
                <Swatch $colourIdx={strip.colourIdx ?? sourceColourIdx} />
                <Fill><Text numberOfLines={1}>{sourceName}</Text></Fill>
                <Label $colour="accent">{t(isExpanded ? 'setting-collapse' : 'setting-change')}</Label>
            </Summary>
            {isExpanded && (
                <Details role="group" aria-label={sourceName}>
                    <TextControl name={`strips.${index}.label`} label={t('setting-strip-label')} placeholder={sourceName} />
                    <Toggle label={t('setting-strip-own-colour')} value={strip.colourIdx !== null} onChange={setOwnColour} />
                    {strip.colourIdx !== null && <ColourControl name={`strips.${index}.colourIdx`} label={t('setting-strip-colour')} />}
                    <Toggle label={t('setting-strip-own-scale')} value={strip.scale !== null} onChange={setOwnScale} />
                    {strip.scale && <ScaleControls minimumName={`strips.${index}.scale.minDb`} maximumName={`strips.${index}.scale.maxDb`} />}
                    <Hairline />
                </Details>
            )}
        </Column>
    );
}

export default function StripsField(): ReactElement {
    const strips = useWatch<FormValues, 'strips'>({ name: 'strips' });
    return (
        <Field label={t('setting-strips')} hint={strips.length === 0 ? t('setting-strips-hint') : undefined}>
            {strips.map((strip, index) => <StripRow key={strip.sourceId} index={index} strip={strip} />)}
        </Field>
    );
}
