import type { ModuleContext } from '../../types';

/** A row under the drawing, starting at `top`, or a column in the bottom right corner. */
export interface LegendPlacement {
    direction: 'row' | 'column';
    top: number;
}

export const LEGEND_ROW_HEIGHT = 20;
const MIN_ROW_WIDTH = 145;
const COLUMN_WIDTH = 56;
const COLUMN_HEIGHT = 74;
/** In a lower module, the drawing needs the row's space more. */
const MIN_HEIGHT_FOR_ROW = 170;

/** `drawingWidth` is the width of the centred drawing when it has the module's whole height. Returns null if no legend fits. */
export function chooseLegendDirection({ width, height, detail }: ModuleContext, drawingWidth: number): LegendPlacement['direction'] | null {
    if (detail === 'minimal') {
        return null;
    }
    if ((width - drawingWidth) / 2 >= COLUMN_WIDTH && height >= COLUMN_HEIGHT) {
        return 'column';
    }
    return width >= MIN_ROW_WIDTH && height >= MIN_HEIGHT_FOR_ROW ? 'row' : null;
}
