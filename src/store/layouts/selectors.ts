import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '..';
import { DEFAULT_MODULE_SETTINGS } from '../board/defaults';
import { sortInReadingOrder } from '../board/grid';
import { encodeModule } from '../board/storedModule';
import type { BoardModule } from '../board/types';
import type { Layout } from './types';

/** Sources are left out, because recall does not restore them. */
function serialiseWithoutSources(modules: readonly BoardModule[]): string {
    const { sourceId, sourceLabel } = DEFAULT_MODULE_SETTINGS;
    const withoutSources = modules.map((module) => ({ ...module, settings: { ...module.settings, sourceId, sourceLabel } }));
    return JSON.stringify(sortInReadingOrder(withoutSources).map(encodeModule));
}

export function selectActiveLayout(state: RootState): Layout | undefined {
    return state.layouts.find(({ id }) => id === state.board.activeLayoutId);
}

/** Whether recalling a layout would discard work on the board's modules. */
export const selectHasUnsavedEdits = createSelector(
    [(state: RootState) => state.board.modules, selectActiveLayout],
    (modules, layout) => modules.length > 0 && serialiseWithoutSources(modules) !== serialiseWithoutSources(layout?.modules ?? []),
);
