import { createModule } from '../../../test/support/appStore';
import { applyFactoryCheck, createFromFactory } from './factoryCheck';

const VERSION_1 = { key: 'film', version: 1, name: 'Film', description: '', standardId: 'netflix', modules: [] };
const VERSION_2 = { ...VERSION_1, version: 2, modules: [createModule('a', [0, 0, 24, 16])] };
const INSTALLED = createFromFactory(VERSION_1);
const MODIFIED = { ...INSTALLED, userModified: true };

test('a missing factory layout is inserted', () => {
    expect(applyFactoryCheck([], [VERSION_1])).toMatchObject([
        { name: 'Film', origin: 'factory', factoryKey: 'film', factoryVersion: 1, userModified: false },
    ]);
});

test('an unmodified older layout is replaced, and keeps its id', () => {
    expect(applyFactoryCheck([INSTALLED], [VERSION_2])).toMatchObject([
        { id: INSTALLED.id, factoryVersion: 2, modules: VERSION_2.modules },
    ]);
});

test('a modified older layout is left untouched', () => {
    expect(applyFactoryCheck([MODIFIED], [VERSION_2])).toEqual([MODIFIED]);
});

test('a layout of a newer version is not downgraded', () => {
    const newer = createFromFactory(VERSION_2);
    expect(applyFactoryCheck([newer], [VERSION_1])).toEqual([newer]);
});

test('a layout that is no longer bundled stays', () => {
    expect(applyFactoryCheck([INSTALLED], [])).toEqual([INSTALLED]);
});

test('a user layout keeps a name that an inserted factory layout also has', () => {
    const userLayout = { ...INSTALLED, name: 'FILM', origin: 'user', factoryKey: undefined };
    expect(applyFactoryCheck([userLayout], [VERSION_1])).toMatchObject([userLayout, { name: 'Film (2)', origin: 'factory' }]);
});

test('of two modified copies, the later becomes a user layout', () => {
    const later = { ...MODIFIED, id: 'later', createdAt: '2999-01-01T00:00:00.000Z' };
    expect(applyFactoryCheck([later, MODIFIED], [VERSION_1])).toMatchObject([MODIFIED, { id: 'later', origin: 'user', name: 'Film (2)' }]);
});
