import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { CORNER_RADIUS } from '@/components/theme';
import { t } from '@/localisation';
import type { BoardModule } from '@/store/board/types';
import type { Size } from '../arrangement/frames';
import ModuleHost from '../modules/ModuleHost';
import ModuleMessage from '../modules/shared/ModuleMessage';
import { isKnownModule } from './moduleTypes';

const UnknownFrame = styled.View`
    border-radius: ${CORNER_RADIUS}px;
    background-color: ${({ theme }) => theme.colours.surface};
`;

/** Draws a module, or explains that its type needs a newer release. */
export default function ModuleView({ module, width, height }: { module: BoardModule } & Size): ReactElement {
    if (isKnownModule(module)) {
        return <ModuleHost module={module} width={width} height={height} />;
    }
    return (
        <UnknownFrame style={{ width, height }}>
            <ModuleMessage message={t('board-unknown-module-description')} />
        </UnknownFrame>
    );
}
