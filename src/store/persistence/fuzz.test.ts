import fc from 'fast-check';
import { z } from 'zod';
import { launchStore, MemoryStorage } from '../../../test/support/appStore';
import { getRunParameters } from '../../../test/support/propertyRuns';
import { SETTING_SCHEMAS } from '../board/settingsSchema';
import version1 from './fixtures/version-1.json';

const LAYOUT_KEYS = Object.keys(version1).filter((key) => key.includes('/layout/'));

const validModuleSchema = z.object({ x: z.int().min(0), y: z.int().min(0), w: z.int().min(1), settings: z.object(SETTING_SCHEMAS) })
    .refine(({ x, w, settings }) => x + w <= 24 && settings.scaleMinDb < settings.scaleMaxDb);

function listPaths(value) {
    const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
    return [[], ...children.flatMap(([name, child]) => listPaths(child).map((path) => [name, ...path]))];
}

function replaceAtPath(value, [name, ...remainingPath], replacement) {
    if (name === undefined) {
        return replacement;
    }
    const copy = Array.isArray(value) ? [...value] : { ...value };
    return Object.assign(copy, { [name]: replaceAtPath(value[name], remainingPath, replacement) });
}

async function expectLaunchToSurvive(damagedKey, damagedText) {
    const storage = new MemoryStorage(Object.entries(version1).map(([key, record]) => [key, JSON.stringify(record)]));
    storage.entries.set(damagedKey, damagedText);

    const { board, layouts, persistence } = (await launchStore(storage)).getState();

    const modules = [board, ...layouts].flatMap((content) => content.modules);
    expect(modules.filter((module) => !validModuleSchema.safeParse(module).success)).toEqual([]);
    LAYOUT_KEYS.filter((key) => key !== damagedKey).forEach((key) => expect(layouts).toContainEqual(version1[key].data));
    if (persistence.loadFailures.length > 0) {
        expect([...storage.entries.values()]).toContain(damagedText);
    }
}

test('any JSON value at any path of a record gives a valid state, and destroys no stored data', () => {
    const paths = listPaths(version1).filter((path) => path.length > 0);
    const replacements = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.integer({ min: -200, max: 200 }), fc.constant(undefined));
    return fc.assert(fc.asyncProperty(fc.constantFrom(...paths), replacements, ([key, ...path], replacement) => (
        expectLaunchToSurvive(key, JSON.stringify(replaceAtPath(version1[key], path, replacement)) ?? '')
    )), getRunParameters(150));
});

test('any splice in the text of a record gives a valid state, and destroys no stored data', () => {
    const keys = fc.constantFrom(...Object.keys(version1));
    return fc.assert(fc.asyncProperty(keys, fc.nat(), fc.nat(30), fc.string({ maxLength: 3 }), (key, offset, deleteCount, insertion) => {
        const text = JSON.stringify(version1[key]);
        const index = offset % text.length;
        return expectLaunchToSurvive(key, text.slice(0, index) + insertion + text.slice(index + deleteCount));
    }), getRunParameters(150));
});
