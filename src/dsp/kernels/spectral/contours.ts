// Marching squares. A contour is followed from edge to edge of the grid, where an edge joins a point at or above
// the step (inside) to a neighbour below it (outside).
import { CONTOUR_CELL_SIZE, MAX_CONTOUR_COLUMNS, SPECTROGRAM_ROW_COUNT } from './constants';
import { PolygonWriter } from './PolygonWriter';

/** A point's index is its column shifted by this, plus its row. A border of one point surrounds the data. */
const COLUMN_SHIFT: i32 = 9;
const COLUMN_STRIDE: i32 = 1 << COLUMN_SHIFT;
/** So far below every step that a contour closes exactly on the outermost data points. */
const BORDER_HEIGHT: f64 = -1e9;

/** Levels in dBFS, one column after another, each from its lowest row up. */
export const contourLevelInput: Float32Array = new Float32Array(MAX_CONTOUR_COLUMNS * SPECTROGRAM_ROW_COUNT);
/** For each row, the level of step 0 in dBFS. */
export const contourFloorInput: Float32Array = new Float32Array(SPECTROGRAM_ROW_COUNT);

/** Levels in steps. */
const heights = new Float32Array((MAX_CONTOUR_COLUMNS + 2) * COLUMN_STRIDE);
/** For each point, bit `s` is set if the edge from the point below rises through step `s` and is not traced yet. */
const untracedSteps = new Int32Array((MAX_CONTOUR_COLUMNS + 2) * COLUMN_STRIDE);
/** The points that have such an edge. Every contour crosses at least one. */
const seeds = new Int32Array(MAX_CONTOUR_COLUMNS * SPECTROGRAM_ROW_COUNT);
let seedCount: i32 = 0;

const writer = new PolygonWriter();

/** Prepares `columnCount` columns of the inputs for `traceContours`, with steps `stepDb` apart up to `topStep` (29 at most). */
export function loadContourGrid(columnCount: i32, stepDb: f64, topStep: i32): void {
    const stepsPerDb: f64 = 1 / stepDb;
    const rightBorder: i32 = (columnCount + 1) * COLUMN_STRIDE;
    heights.fill(BORDER_HEIGHT, 0, COLUMN_STRIDE);
    heights.fill(BORDER_HEIGHT, rightBorder, rightBorder + COLUMN_STRIDE);
    seedCount = 0;

    for (let column: i32 = 0; column < columnCount; column++) {
        const firstPoint: i32 = (column + 1) * COLUMN_STRIDE + 1;
        heights[firstPoint - 1] = BORDER_HEIGHT;
        heights[firstPoint + SPECTROGRAM_ROW_COUNT] = BORDER_HEIGHT;
        let stepsBelow: i32 = 1;
        for (let row: i32 = 0; row < SPECTROGRAM_ROW_COUNT; row++) {
            const point: i32 = firstPoint + row;
            heights[point] = (contourLevelInput[column * SPECTROGRAM_ROW_COUNT + row] - contourFloorInput[row]) * stepsPerDb;
            const highestStep: i32 = Math.floor(Math.max(0, Math.min(heights[point], topStep as f64))) as i32;
            const steps: i32 = (2 << highestStep) - 1;
            if (steps > stepsBelow) {
                untracedSteps[point] = steps - stepsBelow;
                seeds[seedCount] = point;
                seedCount++;
            }
            stepsBelow = steps;
        }
    }
}

/** Turns the offset to a neighbouring point by a quarter turn: down, right, up, left. */
function rotateOffset(offset: i32): i32 {
    return (offset & 1) === 1 ? -offset << COLUMN_SHIFT : offset >> COLUMN_SHIFT;
}

/** Path coordinate at `fraction` of the way between two columns or two rows of the bordered grid. */
function interpolateCoordinate(from: i32, to: i32, fraction: f64): i32 {
    return (from - 1) * CONTOUR_CELL_SIZE + (to - from) * (Math.floor(fraction * (CONTOUR_CELL_SIZE as f64) + 0.5) as i32);
}

function traceContour(seed: i32, step: i32): void {
    const threshold: f64 = step as f64;
    let inside: i32 = seed;
    let outside: i32 = seed - 1;
    do {
        const fraction: f64 = (heights[inside] - threshold) / (heights[inside] - heights[outside]);
        const x: i32 = interpolateCoordinate(inside >> COLUMN_SHIFT, outside >> COLUMN_SHIFT, fraction);
        const y: i32 = interpolateCoordinate(inside & (COLUMN_STRIDE - 1), outside & (COLUMN_STRIDE - 1), fraction);
        const isRisingEdge = outside === inside - 1;
        if (isRisingEdge) {
            untracedSteps[inside] &= ~(1 << step);
        }
        if (isRisingEdge && inside === seed) {
            writer.moveTo(x, -y);
        } else {
            writer.lineTo(x, -y);
        }

        // Where the two points ahead make a saddle, the inside points are joined, so that a glide stays one line.
        const forward: i32 = rotateOffset(outside - inside);
        if (heights[outside + forward] >= threshold) {
            inside = outside + forward;
        } else if (heights[inside + forward] >= threshold) {
            inside += forward;
            outside += forward;
        } else {
            outside = inside + forward;
        }
    } while (inside !== seed || outside !== seed - 1);
    writer.close();
}

/**
 * Writes the outline of everything at or above `step` (1 to `topStep`) to `pathTextOutput`, and returns its length.
 * The origin is the lowest row of the first column, and higher rows have negative y. Each step can be traced once per load.
 */
export function traceContours(step: i32, areaTolerance: f64): i32 {
    writer.length = 0;
    writer.areaTolerance = areaTolerance;
    for (let index: i32 = 0; index < seedCount; index++) {
        const seed: i32 = seeds[index];
        if ((untracedSteps[seed] & (1 << step)) !== 0) {
            traceContour(seed, step);
        }
    }
    return writer.length;
}
