import type { ReactElement } from 'react';
import EditIcon from '@/assets/icons/edit.svg';
import LockIcon from '@/assets/icons/lock.svg';
import UnlockIcon from '@/assets/icons/unlock.svg';
import Button from '@/components/Button';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { setEditing, setLocked } from '@/store/board';

/** The header's lock and edit buttons. */
export default function BoardActions(): ReactElement {
    const dispatch = useAppDispatch();
    const isLocked = useAppSelector((state) => state.board.isLocked);
    const isEditing = useAppSelector((state) => state.board.isEditing);

    return (
        <>
            <Button
                title={t(isLocked ? 'board-unlock' : 'board-lock')}
                icon={isLocked ? LockIcon : UnlockIcon}
                isIconOnly
                variant={isLocked ? 'tinted' : 'plain'}
                onPress={() => dispatch(setLocked(!isLocked))}
            />
            <Button
                title={t(isEditing ? 'board-stop-editing' : 'board-edit')}
                icon={EditIcon}
                isIconOnly
                variant={isEditing ? 'tinted' : 'plain'}
                disabled={isLocked}
                onPress={() => dispatch(setEditing(!isEditing))}
            />
        </>
    );
}
