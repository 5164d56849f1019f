import type { PropsWithChildren, ReactElement } from 'react';
import ErrorMessage from './ErrorMessage';
import { Column } from './Layout';
import { Caption } from './Typography';

export interface FieldProps {
    label: string;
    hint?: string;
    error?: string;
}

/** A control with its label above, and its error or hint below. */
export default function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactElement {
    return (
        <Column $gap={6}>
            <Caption>{label}</Caption>
            {children}
            {error ? <ErrorMessage>{error}</ErrorMessage> : null}
            {hint && !error ? <Caption>{hint}</Caption> : null}
        </Column>
    );
}
