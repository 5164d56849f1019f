import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import styled from 'styled-components/native';
import { z } from 'zod';
import Button from '@/components/Button';
import { Row } from '@/components/Layout';
import TextField from '@/components/TextField';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { collectNameKeys, getNameKey, MAX_NAME_LENGTH } from '@/store/layouts/names';
import type { Layout } from '@/store/layouts/types';

interface NameFormProps {
    /** The layout that is being renamed, if any. It may keep its own name. */
    layout?: Layout;
    onSubmit(name: string): void;
    onCancel(): void;
}

interface NameValues {
    name: string;
}

const Buttons = styled(Row)`
    justify-content: flex-end;
`;

function createNameSchema(otherLayouts: readonly Layout[]): z.ZodType<NameValues, NameValues> {
    return z.object({
        name: z.string().trim().normalize()
            .min(1, t('layouts-error-empty'))
            .max(MAX_NAME_LENGTH, t('setting-error-length', { maximum: MAX_NAME_LENGTH }))
            .refine((name) => !collectNameKeys(otherLayouts).has(getNameKey(name)), t('layouts-error-duplicate')),
    });
}

export default function NameForm({ layout, onSubmit, onCancel }: NameFormProps): ReactElement {
    const layouts = useAppSelector((state) => state.layouts);
    const { control, handleSubmit } = useForm<NameValues>({
        defaultValues: { name: layout?.name ?? '' },
        resolver: zodResolver(createNameSchema(layouts.filter(({ id }) => id !== layout?.id))),
    });
    const { field, fieldState } = useController({ control, name: 'name' });
    const submitName = (): Promise<void> => handleSubmit(({ name }) => onSubmit(name))();

    return (
        <>
            <TextField
                label={t('layouts-name')}
                error={fieldState.error?.message}
                autoFocus
                selectTextOnFocus
                returnKeyType="done"
                submitBehavior="submit"
                value={field.value}
                onChangeText={field.onChange}
                onSubmitEditing={submitName}
            />
            <Buttons>
                <Button title={t('cancel')} variant="neutral" onPress={onCancel} />
                <Button title={t('save')} variant="filled" onPress={submitName} />
            </Buttons>
        </>
    );
}
