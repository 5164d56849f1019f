import { loadModuleDefinitions } from '../../../test/support/moduleDefinitions';
import { isKnownStandard } from '../board/isKnownStandard';
import { FACTORY_LAYOUTS, findFactoryLayout } from './factoryLayouts';

const DEFINITIONS = loadModuleDefinitions();

function listCells({ x, y, w, h }) {
    return Array.from({ length: w * h }, (_, index) => `${x + (index % w)},${y + Math.floor(index / w)}`);
}

test('there are ten, each with its own key', () => {
    expect(new Set(FACTORY_LAYOUTS.map(({ key }) => key)).size).toBe(10);
});

test('all-modules has every type', () => {
    expect(findFactoryLayout('all-modules').modules.map(({ type }) => type).sort()).toEqual(Object.keys(DEFINITIONS).sort());
});

describe.each(FACTORY_LAYOUTS)('$key', ({ key, modules, standardId }) => {
    test('covers each cell of the 24 by 16 grid once', () => {
        expect(modules.flatMap(listCells).sort()).toEqual(listCells({ x: 0, y: 0, w: 24, h: 16 }).sort());
    });

    test('uses each type as its module id, so that recall keeps sources', () => {
        expect(modules.map(({ id }) => id)).toEqual(modules.map(({ type }) => type));
    });

    test('gives each module at least its minimum size', () => {
        const isTooSmall = ({ type, w, h }) => w < DEFINITIONS[type].minimumSize.w || h < DEFINITIONS[type].minimumSize.h;
        expect(modules.filter(isTooSmall)).toEqual([]);
    });

    test('names a bundled standard', () => {
        expect(isKnownStandard(standardId)).toBe(true);
    });

    test('loses no setting to validation', () => {
        expect(modules).toMatchObject(require(`@/assets/layouts/${key}.json`).modules);
    });
});
