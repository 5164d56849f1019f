import { createModule, launchStore } from '../../../test/support/appStore';
import { editModules, setStandard } from '../board';
import { deleteLayout } from '.';
import { duplicateLayout, overwriteLayout, recallLayout, renameLayout, resetLayout, saveBoardAs, storeLayout } from './actions';
import { findFactoryLayout } from './factoryLayouts';
import { selectActiveLayout, selectHasUnsavedEdits } from './selectors';

const STEM_4 = { sourceId: 'stem-4', sourceLabel: 'Stem 4' };
const MASTER = { sourceId: 'master', sourceLabel: '' };

let app;

beforeEach(async () => {
    app = await launchStore();
});

afterEach(() => app.flush());

function saveLayout(name, modules) {
    app.dispatch(editModules(modules));
    app.dispatch(saveBoardAs(name));
    return app.findLayout(name);
}

test('the first launch opens on the Overview layout', () => {
    expect(selectActiveLayout(app.getState())).toMatchObject({ name: 'Overview', modules: app.getState().board.modules });
});

describe('recall', () => {
    test('keeps the source of a module with the same id and type, and restores its other settings', () => {
        const layout = saveLayout('Saved', [createModule('a', [0, 0, 6, 6], { label: 'Saved' })]);
        app.dispatch(editModules([createModule('a', [6, 6, 8, 8], STEM_4)]));
        app.dispatch(recallLayout(layout));
        expect(app.getState().board.modules).toEqual([createModule('a', [0, 0, 6, 6], { label: 'Saved', ...STEM_4 })]);
    });

    test.each([['id', 'b', 'scope'], ['type', 'a', 'rta']])('gives the master to a module whose %s differs', (_field, id, type) => {
        const layout = saveLayout('Saved', [createModule('a', [0, 0, 6, 6], STEM_4)]);
        app.dispatch(editModules([createModule(id, [0, 0, 6, 6], STEM_4, type)]));
        app.dispatch(recallLayout(layout));
        expect(app.getState().board.modules[0].settings).toMatchObject(MASTER);
    });

    test('restores the standard', () => {
        app.dispatch(recallLayout({ ...app.findLayout('Overview'), standardId: 'netflix' }));
        expect(app.getState().board.standardId).toBe('netflix');
    });

    test('keeps the active standard when the layout names an unknown one', () => {
        app.dispatch(setStandard('spotify'));
        app.dispatch(recallLayout({ ...app.findLayout('Overview'), standardId: 'ebu-r999' }));
        expect(app.getState().board.standardId).toBe('spotify');
    });
});

describe('a factory layout', () => {
    test.each([
        ['saved over', overwriteLayout],
        ['renamed', (layout) => renameLayout(layout, 'Mine')],
    ])('is modified once it is %s', (_description, createAction) => {
        app.dispatch(createAction(app.findLayout('Overview')));
        expect(selectActiveLayout(app.getState())).toMatchObject({ origin: 'factory', userModified: true });
    });

    test('is reset to its bundled name and modules', () => {
        const factory = findFactoryLayout('overview');
        const modified = app.dispatch(storeLayout({ ...app.findLayout('Overview'), name: 'Mine', modules: [], userModified: true }));
        app.dispatch(resetLayout(modified, factory));
        expect(app.findLayout('Overview')).toMatchObject({ id: modified.id, modules: factory.modules, userModified: false });
    });

    test('is duplicated as a user layout with the same module ids', () => {
        const original = app.findLayout('Overview');
        app.dispatch(duplicateLayout(original));
        expect(app.findLayout('Overview (2)')).toMatchObject({ origin: 'user', modules: original.modules });
    });
});

test('a deleted layout whose name has been reused is restored under a numbered name', () => {
    const deleted = saveLayout('Reel', []);
    app.dispatch(deleteLayout(deleted.id));
    saveLayout('reel', []);
    expect(app.dispatch(storeLayout(deleted)).name).toBe('Reel (2)');
});

describe('unsaved edits', () => {
    test.each([
        ['a move', createModule('a', [1, 0, 6, 6]), true],
        ['a changed setting', createModule('a', [0, 0, 6, 6], { colourIdx: 3 }), true],
        ['a changed source, which recall keeps', createModule('a', [0, 0, 6, 6], STEM_4), false],
    ])('after %s', (_description, editedModule, expected) => {
        saveLayout('Saved', [createModule('a', [0, 0, 6, 6])]);
        app.dispatch(editModules([editedModule]));
        expect(selectHasUnsavedEdits(app.getState())).toBe(expected);
    });

    test('include a board whose layout has been deleted', () => {
        app.dispatch(deleteLayout(saveLayout('Saved', [createModule('a', [0, 0, 6, 6])]).id));
        expect(selectHasUnsavedEdits(app.getState())).toBe(true);
    });
});
