import { clamp } from '@/utility/clamp';
import type { Rectangle } from '../shared/room/shapes';
import type { ModuleContext } from '../types';

export interface RowLayout {
    bar: Rectangle;
    /** The name is at its left end, and the figure at its right. */
    text: Rectangle;
    nameWidth: number;
}

export interface CorrelationLayout {
    /** Fewer than were asked for when the module is too small for them all. */
    rows: RowLayout[];
    /** The last bar of each column, under which the scale goes. */
    lastBars: Rectangle[];
    nameFontSize: number;
    figureFontSize: number;
    figureWidth: number;
}

export const SCALE_HEIGHT = 16;
const COLUMN_GAP = 20;
const MIN_COLUMN_WIDTH = 200;
const MAX_ROW_HEIGHT = 110;
const MIN_ROW_HEIGHT = 12;
const MIN_UNLABELLED_ROW_HEIGHT = 4;
/** Rows move to another column, if there is room for one, before they get lower than this. */
const PREFERRED_ROW_HEIGHT = 20;
/** From this height, a row's text goes above its bar, and the bar takes the whole width. */
const MIN_STACKED_ROW_HEIGHT = 34;
const FIGURE_WIDTH_EM = 3.1;

function layOutStackedRow(cell: Rectangle, figureFontSize: number): RowLayout {
    const textHeight = Math.ceil(figureFontSize * 1.25);
    const barHeight = Math.round((cell.height - textHeight) * 0.48);
    const barY = cell.y + cell.height - barHeight;
    return {
        text: { ...cell, y: barY - textHeight - Math.round(cell.height / 20), height: textHeight },
        bar: { ...cell, y: barY, height: barHeight },
        nameWidth: cell.width - figureFontSize * FIGURE_WIDTH_EM,
    };
}

function layOutInlineRow(cell: Rectangle, nameWidth: number, figureWidth: number): RowLayout {
    const barHeight = Math.min(Math.round(cell.height * 0.55), 28);
    const bar = {
        x: cell.x + nameWidth,
        y: cell.y + Math.round((cell.height - barHeight) / 2),
        width: Math.max(8, cell.width - nameWidth - figureWidth),
        height: barHeight,
    };
    return { text: cell, bar, nameWidth: nameWidth - 2 };
}

export function layOutCorrelation({ width, height, detail }: ModuleContext, rowCount: number): CorrelationLayout {
    const hasLabels = detail !== 'minimal';
    const rowsHeight = height - (hasLabels ? SCALE_HEIGHT : 0);
    const maxColumnCount = Math.max(1, Math.floor((width + COLUMN_GAP) / (MIN_COLUMN_WIDTH + COLUMN_GAP)));
    const columnCount = clamp(Math.ceil(rowCount * PREFERRED_ROW_HEIGHT / rowsHeight), 1, maxColumnCount);
    const columnWidth = Math.floor((width + COLUMN_GAP) / columnCount) - COLUMN_GAP;
    const maxRowsPerColumn = Math.max(1, Math.floor(rowsHeight / (hasLabels ? MIN_ROW_HEIGHT : MIN_UNLABELLED_ROW_HEIGHT)));
    const rowsPerColumn = clamp(Math.ceil(rowCount / columnCount), 1, maxRowsPerColumn);
    const rowHeight = Math.min(Math.floor(rowsHeight / rowsPerColumn), MAX_ROW_HEIGHT, Math.round(columnWidth / 3));
    const top = Math.round((rowsHeight - rowsPerColumn * rowHeight) / 2);

    const isStacked = hasLabels && rowHeight >= MIN_STACKED_ROW_HEIGHT;
    const isRoomy = rowHeight >= PREFERRED_ROW_HEIGHT && columnWidth >= 260;
    const nameFontSize = isStacked ? clamp(Math.round(rowHeight / 5), 12, 17) : 11 + Number(isRoomy) * 2;
    const figureFontSize = isStacked ? clamp(Math.round(rowHeight * 0.32), 13, 34) : nameFontSize;
    const figureWidth = Math.ceil(figureFontSize * FIGURE_WIDTH_EM);

    const rows = Array.from({ length: Math.min(rowCount, rowsPerColumn * columnCount) }, (_value, index) => {
        const x = Math.floor(index / rowsPerColumn) * (columnWidth + COLUMN_GAP);
        const cell = { x, y: top + (index % rowsPerColumn) * rowHeight, width: columnWidth, height: rowHeight };
        if (isStacked) {
            return layOutStackedRow(cell, figureFontSize);
        }
        return hasLabels ? layOutInlineRow(cell, Math.round(nameFontSize * 5.8), figureWidth + 4) : layOutInlineRow(cell, 0, 0);
    });
    const lastBars = rows.filter((_row, index) => (index + 1) % rowsPerColumn === 0 || index === rows.length - 1).map(({ bar }) => bar);
    return { rows, lastBars, nameFontSize, figureFontSize, figureWidth };
}

/** Returns the x of `correlation`, from -1 to 1, on `bar`. */
export function getCorrelationX(bar: Rectangle, correlation: number): number {
    return bar.x + bar.width * (correlation + 1) / 2;
}
