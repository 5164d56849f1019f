export const LEGEND_ROW_HEIGHT = 20;
export const LEGEND_COLUMN_WIDTH = 64;

/** A row under the drawing, starting at `top`, or a column in the bottom right corner. */
export type LegendPlacement = { direction: 'row'; top: number } | { direction: 'column' };
