import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Column } from '@/components/Layout';
import { Caption } from '@/components/Typography';
import { t } from '@/localisation';
import ModuleView from '@/screens/Board/components/ModuleView';
import type { BoardModule } from '@/store/board/types';
import { applyFormOutput, formSchema, type FormValues } from '../formSchema';

const PREVIEW_WIDTH = 400;
const MAX_PREVIEW_HEIGHT = 560;
/** The sheet's margins, title bar and footer, and the preview's own caption and padding. */
const RESERVED_HEIGHT = 250;

const Container = styled(Column)`
    padding: 18px;
    background-color: ${({ theme }) => theme.colours.background};
    overflow: hidden;
    pointer-events: none;
`;

/** The module, live, with the form's last valid values. */
export default function ModulePreview({ module }: { module: BoardModule }): ReactElement {
    const { subscribe } = useFormContext<FormValues>();
    const height = Math.min(MAX_PREVIEW_HEIGHT, useWindowDimensions().height - RESERVED_HEIGHT);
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
            <ModuleView module={deferredDraft} width={PREVIEW_WIDTH} height={height} />
        </Container>
    );
}
