import { type ReactElement, useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Fill } from '@/components/Layout';
import { useShowToast } from '@/components/Toast';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { setEditing } from '@/store/board';
import { MAX_MODULE_COUNT } from '@/store/board/grid';
import type { BoardModule } from '@/store/board/types';
import ModuleGallery from '../modals/ModuleGallery';
import ModuleSettings from '../modals/ModuleSettings';
import type { Size } from './arrangement/frames';
import { addModule, insertModule, removeModule, updateModule } from './components/boardEdits';
import EditToolbar from './components/EditToolbar';
import EmptyBoard from './components/EmptyBoard';
import ModuleGrid from './components/ModuleGrid';
import { getModuleTitle } from './components/moduleTypes';
import type { ModuleType } from './modules/registry';

export default function Board(): ReactElement {
    const dispatch = useAppDispatch();
    const showToast = useShowToast();
    const { modules, isEditing, isLocked } = useAppSelector((state) => state.board);
    const [viewport, setViewport] = useState<Size | null>(null);
    const [isGalleryOpen, setGalleryOpen] = useState(false);
    const [openModuleId, setOpenModuleId] = useState<string | null>(null);
    const openModule = modules.find(({ id }) => id === openModuleId);

    const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
        // A hidden tab can report an empty frame.
        if (layout.width > 0 && layout.height > 0) {
            setViewport({ width: Math.floor(layout.width), height: Math.floor(layout.height) });
        }
    };
    const openGallery = (): void => {
        if (modules.length >= MAX_MODULE_COUNT) {
            showToast({ message: t('board-full', { maximum: MAX_MODULE_COUNT }) });
            return;
        }
        setGalleryOpen(true);
    };
    const handleAdd = (type: ModuleType): void => {
        setGalleryOpen(false);
        dispatch(setEditing(true));
        dispatch(addModule(type));
    };
    const handleSave = (module: BoardModule): void => {
        setOpenModuleId(null);
        dispatch(updateModule(module));
    };
    const handleTap = useCallback((module: BoardModule) => {
        if (isLocked) {
            showToast({ message: t('board-locked') });
            return;
        }
        setOpenModuleId(module.id);
    }, [isLocked, showToast]);
    const handleRemove = useCallback((module: BoardModule) => {
        setOpenModuleId(null);
        dispatch(removeModule(module.id));
        // Edit mode has its own Undo button.
        if (!isEditing) {
            showToast({ message: t('board-removed', { name: getModuleTitle(module) }), onUndo: () => dispatch(insertModule(module)) });
        }
    }, [dispatch, isEditing, showToast]);

    return (
        <Fill>
            {isEditing && <EditToolbar onAddModule={openGallery} />}
            <Fill onLayout={handleLayout}>
                {modules.length === 0 && <EmptyBoard onAddModule={openGallery} />}
                {modules.length > 0 && viewport && <ModuleGrid viewport={viewport} onTapModule={handleTap} onRemoveModule={handleRemove} />}
            </Fill>
            {isGalleryOpen && <ModuleGallery onSelect={handleAdd} onClose={() => setGalleryOpen(false)} />}
            {openModule && (
                <ModuleSettings
                    module={openModule}
                    onSave={handleSave}
                    onRemove={() => handleRemove(openModule)}
                    onClose={() => setOpenModuleId(null)}
                />
            )}
        </Fill>
    );
}
