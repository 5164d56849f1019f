import fc from 'fast-check';
import { getOverlapArea } from '@/store/board/grid';
import { FACTORY_LAYOUTS } from '@/store/layouts/factoryLayouts';
import { createModule } from '../../../../test/support/appStore';
import { getRunParameters } from '../../../../test/support/propertyRuns';
import { applyDrag, CORNERS, findSpace } from './placement';

const MINIMUM_SIZE = { w: 3, h: 3 };
const FULL_BOARD = [[0, 0, 10, 8], [10, 0, 14, 8], [0, 8, 24, 8]];

function createModules(rects) {
    return rects.map((rect, index) => createModule(String(index), rect));
}

/** Drags the first of `rects`, each given as [x, y, w, h]. */
function dragFirst(rects, handle, columnDelta, rowDelta) {
    const arranged = applyDrag(createModules(rects), { moduleId: '0', handle, columnDelta, rowDelta }, () => MINIMUM_SIZE);
    return arranged.map(({ x, y, w, h }) => [x, y, w, h]);
}

describe('a move', () => {
    test('into free space changes no other module', () => {
        expect(dragFirst([[0, 0, 6, 6], [18, 0, 6, 6]], 'body', 5, 7)).toEqual([[5, 7, 6, 6], [18, 0, 6, 6]]);
    });

    test('stops at the top and the sides', () => {
        expect(dragFirst([[4, 4, 6, 6]], 'body', 99, -99)).toEqual([[18, 0, 6, 6]]);
    });

    test('onto a module of similar size swaps their cells, so a full board stays full', () => {
        expect(dragFirst(FULL_BOARD, 'body', 12, 0)).toEqual([[10, 0, 14, 8], [0, 0, 10, 8], [0, 8, 24, 8]]);
    });

    test('over the edge of a neighbour with free space behind it slides the neighbour', () => {
        expect(dragFirst([[0, 0, 6, 6], [6, 0, 6, 6]], 'body', 2, 0)).toEqual([[2, 0, 6, 6], [8, 0, 6, 6]]);
    });

    test('of a full row onto another exchanges the rows', () => {
        expect(dragFirst([[0, 8, 24, 8], [0, 0, 8, 8], [8, 0, 8, 8], [16, 0, 8, 8]], 'body', 0, -8))
            .toEqual([[0, 0, 24, 8], [0, 8, 8, 8], [8, 8, 8, 8], [16, 8, 8, 8]]);
    });

    test.each([[12, 10], [14, 14]])('by %d rows lands at row %d: the bottom edge holds until half is past it', (rowDelta, expectedRow) => {
        expect(dragFirst([[0, 0, 6, 6]], 'body', 0, rowDelta)).toEqual([[0, expectedRow, 6, 6]]);
    });
});

describe('a resize', () => {
    test.each([
        ['topLeft', [5, 6, 7, 6]],
        ['topRight', [4, 6, 9, 6]],
        ['bottomLeft', [5, 4, 7, 10]],
        ['bottomRight', [4, 4, 9, 10]],
    ])('from %s keeps the opposite corner', (corner, expected) => {
        expect(dragFirst([[4, 4, 8, 8]], corner, 1, 2)).toEqual([expected]);
    });

    test('stops at the minimum size', () => {
        expect(dragFirst([[4, 4, 8, 8]], 'topLeft', 99, 99)).toEqual([[9, 9, 3, 3]]);
    });

    test('on a full board shrinks the neighbour', () => {
        expect(dragFirst(FULL_BOARD, 'bottomRight', 4, 0)).toEqual([[0, 0, 14, 8], [14, 0, 10, 8], [0, 8, 24, 8]]);
    });

    test('moves a neighbour that cannot shrink enough below the board, at its full size', () => {
        expect(dragFirst(FULL_BOARD, 'bottomRight', 14, 0)).toEqual([[0, 0, 24, 8], [10, 16, 14, 8], [0, 8, 24, 8]]);
    });
});

describe('a new module', () => {
    test.each([
        ['takes the nearest free space', [[0, 0, 6, 16]], { x: 6, y: 0, w: 8, h: 6 }],
        ['shrinks to fit the only hole', [[0, 0, 20, 16], [20, 5, 4, 11]], { x: 20, y: 0, w: 4, h: 5 }],
        ['goes below a full board', FULL_BOARD, { x: 0, y: 16, w: 8, h: 6 }],
    ])('%s', (_description, rects, expected) => {
        expect(findSpace({ x: 0, y: 0, w: 8, h: 6 }, MINIMUM_SIZE, createModules(rects))).toEqual(expected);
    });
});

test('no sequence of drags on a factory board makes a module overlap, leave the grid or fall below its minimum size', () => {
    const delta = fc.integer({ min: -26, max: 26 });
    const drags = fc.array(fc.record({ index: fc.nat(), handle: fc.constantFrom('body', ...CORNERS), columnDelta: delta, rowDelta: delta }));

    fc.assert(fc.property(fc.constantFrom(...FACTORY_LAYOUTS), drags, (layout, sequence) => {
        const modules = sequence.reduce((current, { index, ...drag }) => (
            applyDrag(current, { ...drag, moduleId: current[index % current.length].id }, () => MINIMUM_SIZE)
        ), layout.modules);

        const isInvalid = (module) => module.x < 0 || module.y < 0 || module.x + module.w > 24 || module.w < 3 || module.h < 3
            || module.h > 16 || modules.some((other) => other !== module && getOverlapArea(module, other) > 0);
        expect(modules.filter(isInvalid)).toEqual([]);
    }), getRunParameters(300));
});
