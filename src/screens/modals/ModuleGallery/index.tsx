import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import Sheet from '@/components/Sheet';
import Touchable from '@/components/Touchable';
import { t } from '@/localisation';
import TypeSummary from '@/screens/Board/components/TypeSummary';
import { MODULE_TYPES, type ModuleType } from '@/screens/Board/modules/registry';
import useIsCompact from '@/utility/useIsCompact';

interface ModuleGalleryProps {
    onSelect(type: ModuleType): void;
    onClose(): void;
}

const List = styled.View`
    flex-direction: row;
    flex-wrap: wrap;
    margin: -8px;
`;

const Item = styled(Touchable)<{ $isFullWidth: boolean }>`
    width: ${({ $isFullWidth }) => ($isFullWidth ? 100 : 50)}%;
    padding: 8px;
`;

export default function ModuleGallery({ onSelect, onClose }: ModuleGalleryProps): ReactElement {
    const isCompact = useIsCompact();
    return (
        <Sheet title={t('board-add')} maxWidth={920} onClose={onClose}>
            <List>
                {MODULE_TYPES.map((type) => (
                    <Item key={type} $isFullWidth={isCompact} onPress={() => onSelect(type)}>
                        <TypeSummary type={type} />
                    </Item>
                ))}
            </List>
        </Sheet>
    );
}
