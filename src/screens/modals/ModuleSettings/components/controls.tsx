import type { ReactElement } from 'react';
import { type FieldPath, type FieldPathByValue, useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import styled from 'styled-components/native';
import type { FieldProps } from '@/components/Field';
import { Fill, Row } from '@/components/Layout';
import OptionGroup, { type Option } from '@/components/OptionGroup';
import TextField, { SIGNED_NUMBER_KEYBOARD } from '@/components/TextField';
import Toggle from '@/components/Toggle';
import { t } from '@/localisation';
import type { FormValues } from '../formSchema';

type TextPath = FieldPathByValue<FormValues, string | undefined>;
type TextControlProps = { name: TextPath } & FieldProps & TextInputProps;

const TopAlignedRow = styled(Row)`
    align-items: flex-start;
`;

export function TextControl({ name, ...props }: TextControlProps): ReactElement {
    const { field: { ref, value, onChange, onBlur }, fieldState } = useController<FormValues, TextPath>({ name });
    return <TextField {...{ ref, value, onBlur }} error={fieldState.error?.message} returnKeyType="done" onChangeText={onChange} {...props} />;
}

export function NumberControl(props: TextControlProps): ReactElement {
    return <TextControl keyboardType={SIGNED_NUMBER_KEYBOARD} selectTextOnFocus {...props} />;
}

export function ScaleControls({ minimumName, maximumName }: { minimumName: TextPath; maximumName: TextPath }): ReactElement {
    return (
        <TopAlignedRow $gap={12}>
            <Fill><NumberControl name={minimumName} label={t('setting-scale-minimum')} /></Fill>
            <Fill><NumberControl name={maximumName} label={t('setting-scale-maximum')} /></Fill>
        </TopAlignedRow>
    );
}

interface ChoiceControlProps extends FieldProps {
    name: FieldPath<FormValues>;
    options: ReadonlyArray<Option<unknown>>;
}

export function ChoiceControl({ name, ...props }: ChoiceControlProps): ReactElement {
    const { field } = useController<FormValues>({ name });
    return <OptionGroup value={field.value} onChange={field.onChange} {...props} />;
}

export function ToggleControl({ name }: { name: 'autoScale' | 'peakHold' | 'lraLarge' }): ReactElement {
    const { field } = useController<FormValues, typeof name>({ name });
    return <Toggle label={t(`setting-${name}`)} hint={t(`setting-${name}-hint`)} value={field.value} onChange={field.onChange} />;
}
