import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import styled from 'styled-components/native';
import { Swatch, SwatchButton } from '@/components/ColourPicker';
import Field from '@/components/Field';
import { Column, Fill, Row } from '@/components/Layout';
import { SIGNED_NUMBER_KEYBOARD, TextBox } from '@/components/TextField';
import { Caption, Text } from '@/components/Typography';
import { t } from '@/localisation';
import type { FormValues } from '../formSchema';
import ColourControl from './ColourControl';

const LevelBox = styled(TextBox)`
    width: 96px;
    text-align: right;
`;

function ZoneRow({ index, colourIdx }: { index: number; colourIdx: number }): ReactElement {
    const { field, fieldState: { error } } = useController<FormValues, `zones.${number}.fromDb`>({ name: `zones.${index}.fromDb` });
    const [isPaletteOpen, setPaletteOpen] = useState(false);
    const levelLabel = t('setting-zone-level', { number: index + 1 });
    const colourLabel = t('setting-zone-colour', { number: index + 1 });

    return (
        <Column $gap={4}>
            <Row>
                <SwatchButton aria-label={colourLabel} aria-expanded={isPaletteOpen} onPress={() => setPaletteOpen(!isPaletteOpen)}>
                    <Swatch $colourIdx={colourIdx} />
                </SwatchButton>
                <Fill><Text>{levelLabel}</Text></Fill>
                <LevelBox
                    ref={field.ref}
                    aria-label={levelLabel}
                    $hasError={Boolean(error)}
                    keyboardType={SIGNED_NUMBER_KEYBOARD}
                    returnKeyType="done"
                    selectTextOnFocus
                    value={field.value}
                    onChangeText={field.onChange}
                    onBlur={field.onBlur}
                />
                <Caption>{t('setting-zone-unit')}</Caption>
            </Row>
            {error && <Caption $colour="danger" role="alert">{error.message}</Caption>}
            {isPaletteOpen && <ColourControl name={`zones.${index}.colourIdx`} label={colourLabel} />}
        </Column>
    );
}

export default function ZonesField(): ReactElement {
    const [zones, kSystem] = useWatch<FormValues, ['zones', 'kSystem']>({ name: ['zones', 'kSystem'] });
    return (
        <Field label={t('setting-zones')} hint={kSystem === 'off' ? undefined : t('setting-zones-k-system-hint')}>
            {zones.map(({ colourIdx }, index) => <ZoneRow key={index} index={index} colourIdx={colourIdx} />)}
        </Field>
    );
}
