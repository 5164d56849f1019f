import type { PropsWithChildren, ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Fill, Row } from '@/components/Layout';
import { applyOpacity, CORNER_RADIUS } from '@/components/theme';
import { Caption, Label } from '@/components/Typography';
import { t } from '@/localisation';
import { getDefinition } from './moduleTypes';

const PictogramTile = styled.View`
    padding: 10px;
    border-radius: ${CORNER_RADIUS}px;
    background-color: ${({ theme }) => applyOpacity(theme.colours.accent, 0.08)};
    pointer-events: none;
`;

/** A module type's pictogram, name and description. */
export default function TypeSummary({ type, children }: PropsWithChildren<{ type: string }>): ReactElement {
    const { colours } = useTheme();
    const { name, description, pictogram: Pictogram } = getDefinition(type);
    return (
        <Row $gap={14}>
            <PictogramTile aria-hidden><Pictogram width={66} height={44} color={colours.accent} /></PictogramTile>
            <Fill>
                <Label>{t(name)}</Label>
                <Caption>{t(description)}</Caption>
            </Fill>
            {children}
        </Row>
    );
}
