import { nanoid } from 'nanoid/non-secure';
import type { AppThunk } from '@/store';
import { editModules } from '@/store/board';
import { isSameRect } from '@/store/board/grid';
import type { BoardModule } from '@/store/board/types';
import { applyDrag, type Drag, findSpace, growToMinimum, placeModule } from '../arrangement/placement';
import type { ModuleType } from '../modules/registry';
import { getDefaultSettings, getDefinition, getMinimumSize } from './moduleTypes';

/** Puts `module` into the free space that is closest to its rectangle, unless it is on the board already. */
export const insertModule = (module: BoardModule): AppThunk => (dispatch, getState) => {
    const { modules } = getState().board;
    if (!modules.some(({ id }) => id === module.id)) {
        dispatch(editModules([...modules, { ...module, ...findSpace(module, getMinimumSize(module.type), modules) }]));
    }
};

export const addModule = (type: ModuleType): AppThunk => insertModule({
    id: nanoid(), type, x: 0, y: 0, ...getDefinition(type).defaultSize, settings: getDefaultSettings(type),
});

export const removeModule = (moduleId: string): AppThunk => (dispatch, getState) => {
    dispatch(editModules(getState().board.modules.filter(({ id }) => id !== moduleId)));
};

/** A module whose new type needs more cells grows, and its neighbours give way. */
export const updateModule = (module: BoardModule): AppThunk => (dispatch, getState) => {
    const rect = growToMinimum(module, getMinimumSize(module.type));
    dispatch(editModules(placeModule(getState().board.modules, { ...module, ...rect }, getMinimumSize)));
};

/** A drag that changes nothing adds no undo step. */
export const commitDrag = (drag: Drag): AppThunk => (dispatch, getState) => {
    const { modules } = getState().board;
    const arranged = applyDrag(modules, drag, getMinimumSize);
    if (arranged.some((module, index) => !isSameRect(module, modules[index]))) {
        dispatch(editModules(arranged));
    }
};
