import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import MoveIcon from '@/assets/icons/move.svg';
import PlusIcon from '@/assets/icons/plus.svg';
import UndoIcon from '@/assets/icons/undo.svg';
import Button from '@/components/Button';
import { Fill, Row } from '@/components/Layout';
import { Caption } from '@/components/Typography';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { setEditing, undoEdit } from '@/store/board';
import useIsCompact from '@/utility/useIsCompact';
import { MODULE_GAP } from '../arrangement/frames';
import { needsReflow } from '../arrangement/reflow';
import ArrangeSheet from './ArrangeSheet';

const Container = styled(Row)`
    padding: ${MODULE_GAP}px ${MODULE_GAP}px 0px;
`;

const Hint = styled(Caption)`
    text-align: center;
`;

export default function EditToolbar({ onAddModule }: { onAddModule(): void }): ReactElement {
    const dispatch = useAppDispatch();
    const canUndo = useAppSelector((state) => state.board.undoStack.length > 0);
    const isEmpty = useAppSelector((state) => state.board.modules.length === 0);
    const isCompact = useIsCompact();
    const hint = t(needsReflow(useWindowDimensions()) ? 'board-edit-hint-small' : 'board-edit-hint');
    const [isArrangeOpen, setArrangeOpen] = useState(false);

    return (
        <Container>
            <Button title={t('board-add')} icon={PlusIcon} isIconOnly={isCompact} onPress={onAddModule} />
            <Button
                title={t('board-arrange')}
                icon={MoveIcon}
                isIconOnly={isCompact}
                variant="neutral"
                disabled={isEmpty}
                onPress={() => setArrangeOpen(true)}
            />
            <Button
                title={t('undo')}
                icon={UndoIcon}
                isIconOnly={isCompact}
                variant="neutral"
                disabled={!canUndo}
                onPress={() => dispatch(undoEdit())}
            />
            <Fill><Hint numberOfLines={2}>{hint}</Hint></Fill>
            <Button title={t('done')} variant="filled" onPress={() => dispatch(setEditing(false))} />
            {isArrangeOpen && <ArrangeSheet onClose={() => setArrangeOpen(false)} />}
        </Container>
    );
}
