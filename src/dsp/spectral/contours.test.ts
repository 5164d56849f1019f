import fc from 'fast-check';
import { kernels } from '../../../test/support/kernels';
import { getRunParameters } from '../../../test/support/propertyRuns';
import { CONTOUR_CELL_SIZE, MAX_CONTOUR_COLUMNS, SPECTROGRAM_ROW_COUNT } from '../kernels/spectral/constants';

type Point = [x: number, y: number];

/** Traces a grid whose points are half a step above or below step 1, and returns the path's length. */
function traceGrid(columnCount: number, isAbove: (column: number, row: number) => boolean) {
    kernels.contourFloorInput.fill(0);
    kernels.contourLevelInput.forEach((_level, index, levels) => {
        levels[index] = isAbove(Math.floor(index / SPECTROGRAM_ROW_COUNT), index % SPECTROGRAM_ROW_COUNT) ? 1.5 : 0.5;
    });
    kernels.loadContourGrid(columnCount, 1, 1);
    return kernels.traceContours(1, 0);
}

function readPolygons(length: number) {
    return new TextDecoder().decode(kernels.pathTextOutput.subarray(0, length)).split('z').map((polygon) => {
        let point: Point = [0, 0];
        return [...polygon.matchAll(/[Ml](-?\d+) ?(-?\d+)/g)].map(([, x, y]) => (point = [point[0] + Number(x), point[1] + Number(y)]));
    });
}

/** SVG's default fill rule: a winding number other than zero. */
function isFilled(polygons: Point[][], [x, y]: Point) {
    let winding = 0;
    for (const polygon of polygons) {
        polygon.forEach(([x1, y1], index) => {
            const [x2, y2] = polygon[(index + 1) % polygon.length];
            if ((y1 < y) !== (y2 < y) && x1 + (x2 - x1) * (y - y1) / (y2 - y1) > x) {
                winding += Math.sign(y2 - y1);
            }
        });
    }
    return winding !== 0;
}

test('a contour fills exactly the points above its step, whatever their holes and saddles', () => {
    const size = 7;
    fc.assert(fc.property(fc.array(fc.boolean(), { minLength: size * size, maxLength: size * size }), (pattern) => {
        const polygons = readPolygons(traceGrid(size + 1, (column, row) => row < size && pattern[column * size + row]));

        // Half a unit inwards, because the outermost points lie on the outline itself.
        const filled = pattern.map((_isAbove, index) => {
            return isFilled(polygons, [Math.floor(index / size) * CONTOUR_CELL_SIZE + 0.5, -(index % size) * CONTOUR_CELL_SIZE - 0.5]);
        });
        expect(filled).toEqual(pattern);
    }), getRunParameters(100));
});

test('the longest path, that of a chequerboard, fits the output', () => {
    const length = traceGrid(MAX_CONTOUR_COLUMNS, (column, row) => (column + row) % 2 === 0);

    expect(length).toBeLessThanOrEqual(kernels.pathTextOutput.length);
});
