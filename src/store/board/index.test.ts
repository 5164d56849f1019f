import { createModule } from '../../../test/support/appStore';
import board, { editModules, setEditing, setLocked, switchDemoSourcesToMaster, undoEdit } from '.';

const DEMO_AND_STEM = [createModule('a', [0, 0, 6, 6], { sourceId: 'demo' }), createModule('b', [6, 0, 6, 6], { sourceId: 'stem-1' })];

function reduceActions(...actions) {
    return actions.reduce(board.reducer, undefined);
}

function getSourceIds(state) {
    return state.modules.map(({ settings }) => settings.sourceId);
}

test('undo reverts one edit at a time', () => {
    expect(reduceActions(editModules(DEMO_AND_STEM), editModules([]), undoEdit()).modules).toEqual(DEMO_AND_STEM);
});

test('undo with no history changes nothing', () => {
    expect(reduceActions(undoEdit())).toEqual(board.getInitialState());
});

test('locking ends edit mode', () => {
    expect(reduceActions(setEditing(true), setLocked(true))).toMatchObject({ isEditing: false, isLocked: true });
});

test('only demo sources switch to the master', () => {
    expect(getSourceIds(reduceActions(editModules(DEMO_AND_STEM), switchDemoSourcesToMaster()))).toEqual(['master', 'stem-1']);
});

test('undo does not restore a demo source that has switched to the master', () => {
    const state = reduceActions(editModules(DEMO_AND_STEM), editModules([]), switchDemoSourcesToMaster(), undoEdit());
    expect(getSourceIds(state)).toEqual(['master', 'stem-1']);
});
