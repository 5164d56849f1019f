import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { FIRST_LAUNCH_LAYOUT } from '../layouts/factoryLayouts';
import { DEMO_SOURCE_ID, MASTER_SOURCE_ID } from './defaults';
import type { BoardContent, BoardModule } from './types';

const MAX_UNDO_DEPTH = 100;

export interface BoardSnapshot extends BoardContent {
    /** The layout that the board was last recalled from or saved to. */
    activeLayoutId: string | null;
}

export interface BoardState extends BoardSnapshot {
    isLocked: boolean;
    isEditing: boolean;
    /** Earlier values of `modules`, oldest first. It is not persisted. */
    undoStack: BoardModule[][];
}

const initialState: BoardState = {
    modules: FIRST_LAUNCH_LAYOUT.modules,
    standardId: FIRST_LAUNCH_LAYOUT.standardId,
    activeLayoutId: null,
    isLocked: false,
    isEditing: false,
    undoStack: [],
};

const board = createSlice({
    name: 'board',
    initialState,
    reducers: {
        /** Replaces the modules as one undoable step. */
        editModules(state, { payload }: PayloadAction<BoardModule[]>) {
            state.undoStack = [...state.undoStack, state.modules].slice(-MAX_UNDO_DEPTH);
            state.modules = payload;
        },
        undoEdit(state) {
            state.modules = state.undoStack.pop() ?? state.modules;
        },
        replaceBoard(state, { payload }: PayloadAction<BoardSnapshot>) {
            state.modules = payload.modules;
            state.standardId = payload.standardId;
            state.activeLayoutId = payload.activeLayoutId;
            state.isEditing = false;
            state.undoStack = [];
        },
        setActiveLayout(state, { payload }: PayloadAction<string>) {
            state.activeLayoutId = payload;
        },
        setStandard(state, { payload }: PayloadAction<string>) {
            state.standardId = payload;
        },
        setLocked(state, { payload }: PayloadAction<boolean>) {
            state.isLocked = payload;
            state.isEditing = false;
        },
        setEditing(state, { payload }: PayloadAction<boolean>) {
            state.isEditing = payload;
            state.isLocked = false;
        },
        switchDemoSourcesToMaster(state) {
            for (const { settings } of [state.modules, ...state.undoStack].flat()) {
                if (settings.sourceId === DEMO_SOURCE_ID) {
                    settings.sourceId = MASTER_SOURCE_ID;
                }
            }
        },
    },
});

export const {
    editModules, undoEdit, replaceBoard, setActiveLayout, setStandard, setLocked, setEditing, switchDemoSourcesToMaster,
} = board.actions;

export default board;
