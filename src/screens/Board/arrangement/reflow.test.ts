import { getOverlapArea } from '@/store/board/grid';
import { FACTORY_LAYOUTS } from '@/store/layouts/factoryLayouts';
import { needsReflow, reflowModules } from './reflow';

const VIEWPORTS = [
    { name: 'portrait tablet', width: 820, height: 1070 },
    { name: 'half split view', width: 507, height: 620 },
    { name: 'slide over', width: 320, height: 620 },
    { name: 'portrait phone', width: 390, height: 690 },
    { name: 'landscape phone', width: 844, height: 280 },
];

test.each([
    [1366, 1024, false],
    [1024, 768, false],
    [1024, 1366, true],
    [678, 1024, true],
    [932, 430, true],
])('a window of %d by %d needs reflow: %s', (width, height, expected) => {
    expect(needsReflow({ width, height })).toBe(expected);
});

test('a phone shows the modules in reading order', () => {
    const rects = [{ x: 0, y: 8, w: 24, h: 8 }, { x: 12, y: 0, w: 12, h: 8 }, { x: 0, y: 0, w: 12, h: 8 }];
    const [bottom, right, left] = reflowModules(rects, { width: 390, height: 690 }).map(({ top }) => top);
    expect(left).toBeLessThan(right);
    expect(right).toBeLessThan(bottom);
});

describe.each(VIEWPORTS)('every factory layout in a $name', (viewport) => {
    const boards = FACTORY_LAYOUTS.map(({ modules }) => reflowModules(modules, viewport));

    test('has no module that is clipped, taller than the viewport or too narrow for its labels', () => {
        const isUnreadable = ({ left, width, height }) => left + width > viewport.width || height > viewport.height || width < 160;
        expect(boards.flat().filter(isUnreadable)).toEqual([]);
    });

    test('has no overlap', () => {
        for (const frames of boards) {
            const rects = frames.map(({ left, top, width, height }) => ({ x: left, y: top, w: width, h: height }));
            expect(rects.filter((rect) => rects.some((other) => other !== rect && getOverlapArea(rect, other) > 0))).toEqual([]);
        }
    });
});
