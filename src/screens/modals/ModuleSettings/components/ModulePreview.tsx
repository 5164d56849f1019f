import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import styled from 'styled-components/native';
import { Column } from '@/components/Layout';
import { Caption } from '@/components/Typography';
import { t } from '@/localisation';
import ModuleView from '@/screens/Board/components/ModuleView';
import type { BoardModule } from '@/store/board/types';
import { applyFormOutput, formSchema, type FormValues } from '../formSchema';

const PREVIEW_SIZE = 400;

const Container = styled(Column)`
    padding: 18px;
    background-color: ${({ theme }) => theme.colours.background};
    overflow: hidden;
    pointer-events: none;
`;

/** The module, live, with the form's last valid values. */
export default function ModulePreview({ module }: { module: BoardModule }): ReactElement {
    const { subscribe } = useFormContext<FormValues>();
    const [draft, setDraft] = useState(module);
    // Redrawing a module is slow enough to delay typing.
    const deferredDraft = useDeferredValue(draft);

    useEffect(() => subscribe({
        formState: { values: true },
        callback: ({ values }) => {
            const { data: output } = formSchema.safeParse(values);
            if (output) {
                setDraft(applyFormOutput(module, output));
            }
        },
    }), [subscribe, module]);

    return (
        <Container testID="settings-preview">
            <Caption>{t('setting-preview')}</Caption>
            <ModuleView module={deferredDraft} width={PREVIEW_SIZE} height={PREVIEW_SIZE} />
        </Container>
    );
}
