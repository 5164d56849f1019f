import { nanoid } from 'nanoid/non-secure';
import type { AppThunk } from '..';
import { type BoardSnapshot, replaceBoard, setActiveLayout } from '../board';
import { DEFAULT_MODULE_SETTINGS } from '../board/defaults';
import { isKnownStandard } from '../board/isKnownStandard';
import type { BoardContent, BoardModule } from '../board/types';
import { setLayouts, upsertLayout } from '.';
import { applyFactoryCheck, createFromFactory } from './factoryCheck';
import { FACTORY_LAYOUTS, FIRST_LAUNCH_LAYOUT } from './factoryLayouts';
import { collectNameKeys, createUniqueName } from './names';
import type { FactoryLayout, Layout } from './types';

function createUserLayout(name: string, { modules, standardId }: BoardContent): Layout {
    const now = new Date().toISOString();
    return { id: nanoid(), name, origin: 'user', userModified: false, modules, standardId, createdAt: now, updatedAt: now };
}

function applyUserChanges(layout: Layout, changes: Partial<Layout>): Layout {
    return { ...layout, ...changes, userModified: layout.origin === 'factory', updatedAt: new Date().toISOString() };
}

/** The recall rule: a module with the same id and type on the board keeps its source, and any other gets the master. */
function keepCurrentSource(recalled: BoardModule, boardModules: readonly BoardModule[]): BoardModule {
    const current = boardModules.find(({ id, type }) => id === recalled.id && type === recalled.type);
    const { sourceId, sourceLabel } = current?.settings ?? DEFAULT_MODULE_SETTINGS;
    return { ...recalled, settings: { ...recalled.settings, sourceId, sourceLabel } };
}

/** Adds or replaces `layout`. If another layout has its name, it gets a numbered one. */
export const storeLayout = (layout: Layout): AppThunk<Layout> => (dispatch, getState) => {
    const usedKeys = collectNameKeys(getState().layouts.filter(({ id }) => id !== layout.id));
    return dispatch(upsertLayout({ ...layout, name: createUniqueName(layout.name, usedKeys) })).payload;
};

/** Returns the board that it replaced. A standard that this release does not have leaves the active one as it is. */
export const recallLayout = (layout: Layout): AppThunk<BoardSnapshot> => (dispatch, getState) => {
    const { board } = getState();
    dispatch(replaceBoard({
        modules: layout.modules.map((module) => keepCurrentSource(module, board.modules)),
        standardId: isKnownStandard(layout.standardId) ? layout.standardId : board.standardId,
        activeLayoutId: layout.id,
    }));
    return board;
};

export const saveBoardAs = (name: string): AppThunk => (dispatch, getState) => {
    const { id } = dispatch(storeLayout(createUserLayout(name, getState().board)));
    dispatch(setActiveLayout(id));
};

export const overwriteLayout = (layout: Layout): AppThunk => (dispatch, getState) => {
    const { modules, standardId } = getState().board;
    dispatch(storeLayout(applyUserChanges(layout, { modules, standardId })));
    dispatch(setActiveLayout(layout.id));
};

export const renameLayout = (layout: Layout, name: string): AppThunk<Layout> => storeLayout(applyUserChanges(layout, { name }));

/** The copy keeps the module ids, so recalling it keeps each module's source. */
export const duplicateLayout = (layout: Layout): AppThunk<Layout> => storeLayout(createUserLayout(layout.name, layout));

export const resetLayout = (layout: Layout, factory: FactoryLayout): AppThunk<Layout> => storeLayout(createFromFactory(factory, layout));

/** Runs once at launch, after rehydration. */
export const installFactoryLayouts = (): AppThunk => (dispatch, getState) => {
    const layouts = applyFactoryCheck(getState().layouts, FACTORY_LAYOUTS);
    dispatch(setLayouts(layouts));

    const isInitialBoard = getState().board.modules === FIRST_LAUNCH_LAYOUT.modules;
    const firstLaunchLayout = layouts.find(({ factoryKey }) => factoryKey === FIRST_LAUNCH_LAYOUT.key);
    if (isInitialBoard && firstLaunchLayout) {
        dispatch(recallLayout(firstLaunchLayout));
    }
};
