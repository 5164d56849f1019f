import { clamp } from '@/utility/clamp';
import type { Plot } from '../shared/plot';
import type { ModuleContext } from '../types';

export interface RowLayout {
    bar: Plot;
    /** The name is at its left end, and the figure at its right. */
    text: Plot;
    nameWidth: number;
}

interface Footer {
    hasScale: boolean;
    hasFootnote: boolean;
    /** The footnote explains the marker of the recent minimum. */
    hasKey: boolean;
}

export interface CorrelationLayout {
    /** Fewer than were asked for when the module is too small for them all. */
    rows: RowLayout[];
    /** The last bar of each column, under which the scale goes. */
    lastBars: Plot[];
    footer: Footer;
    nameFontSize: number;
    figureFontSize: number;
    figureWidth: number;
}

export const SCALE_HEIGHT = 16;
const FOOTNOTE_HEIGHT = 18;
const MIN_WIDTH_FOR_KEY = 210;
const COLUMN_GAP = 20;
const MIN_COLUMN_WIDTH = 200;
const MAX_ROW_HEIGHT = 150;
const MIN_ROW_HEIGHT = 12;
const MIN_UNLABELLED_ROW_HEIGHT = 4;
/** Rows move to another column, if there is room for one, before they get lower than this. */
const PREFERRED_ROW_HEIGHT = 20;
/** From these heights, a row's text goes above its bar, and the bar takes the whole width. A narrow column needs that sooner. */
const MIN_STACKED_ROW_HEIGHTS = { narrow: 26, wide: 34 };
const MIN_WIDE_COLUMN_WIDTH = 260;
const FIGURE_WIDTH_EM = 3.1;
const NAME_WIDTH_EM = 5.8;

function layOutStackedRow(cell: Plot, figureFontSize: number): RowLayout {
    const textHeight = Math.ceil(figureFontSize * 1.25);
    const barHeight = Math.max(7, Math.round((cell.height - textHeight) * 0.42));
    const barY = cell.y + cell.height - barHeight;
    return {
        text: { ...cell, y: barY - textHeight - Math.round(cell.height / 20), height: textHeight },
        bar: { ...cell, y: barY, height: barHeight },
        nameWidth: cell.width - figureFontSize * FIGURE_WIDTH_EM,
    };
}

function layOutInlineRow(cell: Plot, nameWidth: number, figureWidth: number): RowLayout {
    const barHeight = Math.min(Math.round(cell.height * 0.55), 28);
    const bar = {
        x: cell.x + nameWidth,
        y: cell.y + Math.round((cell.height - barHeight) / 2),
        width: Math.max(8, cell.width - nameWidth - figureWidth),
        height: barHeight,
    };
    return { text: cell, bar, nameWidth: nameWidth - 2 };
}

/** Divides `width` by `height` into cells for as many of `rowCount` rows as fit. */
function layOutCells(width: number, height: number, rowCount: number, minRowHeight: number): Plot[] {
    const maxColumnCount = Math.max(1, Math.floor((width + COLUMN_GAP) / (MIN_COLUMN_WIDTH + COLUMN_GAP)));
    const preferredColumnCount = clamp(Math.ceil(rowCount * PREFERRED_ROW_HEIGHT / height), 1, maxColumnCount);
    const rowsPerColumn = Math.max(1, Math.min(Math.ceil(rowCount / preferredColumnCount), Math.floor(height / minRowHeight)));
    const columnCount = Math.min(preferredColumnCount, Math.ceil(rowCount / rowsPerColumn));
    const cellWidth = Math.floor((width + COLUMN_GAP) / columnCount) - COLUMN_GAP;
    const cellHeight = Math.min(Math.floor(height / rowsPerColumn), MAX_ROW_HEIGHT, Math.round(cellWidth / 2.5));
    const top = Math.round((height - rowsPerColumn * cellHeight) / 2);

    return Array.from({ length: Math.min(rowCount, rowsPerColumn * columnCount) }, (_value, index) => ({
        x: Math.floor(index / rowsPerColumn) * (cellWidth + COLUMN_GAP),
        y: top + (index % rowsPerColumn) * cellHeight,
        width: cellWidth,
        height: cellHeight,
    }));
}

/** Rows come first: when space runs short the key goes, then the scale. Rows that still do not fit are counted in the footnote. */
function chooseFooter({ width, height, detail, settings }: ModuleContext, rowCount: number): Footer {
    if (detail === 'minimal') {
        return { hasScale: false, hasFootnote: false, hasKey: false };
    }
    const fitsAbove = (footerHeight: number, rowHeight: number): boolean => (
        layOutCells(width, height - footerHeight, rowCount, rowHeight).length === rowCount
    );
    const isGrouped = settings.correlationRows === 'groups';
    const hasKey = detail === 'full' && width >= MIN_WIDTH_FOR_KEY && fitsAbove(SCALE_HEIGHT + FOOTNOTE_HEIGHT, PREFERRED_ROW_HEIGHT);
    const hasFootnote = hasKey || isGrouped || !fitsAbove(0, MIN_ROW_HEIGHT);
    return { hasScale: fitsAbove(SCALE_HEIGHT + (hasFootnote ? FOOTNOTE_HEIGHT : 0), MIN_ROW_HEIGHT), hasFootnote, hasKey };
}

/** `rowCount` must be at least 1. */
export function layOutCorrelation(context: ModuleContext, rowCount: number): CorrelationLayout {
    const hasLabels = context.detail !== 'minimal';
    const footer = chooseFooter(context, rowCount);
    const rowsHeight = context.height - (footer.hasScale ? SCALE_HEIGHT : 0) - (footer.hasFootnote ? FOOTNOTE_HEIGHT : 0);
    const cells = layOutCells(context.width, rowsHeight, rowCount, hasLabels ? MIN_ROW_HEIGHT : MIN_UNLABELLED_ROW_HEIGHT);
    const { width: columnWidth, height: rowHeight } = cells[0];

    const isWide = columnWidth >= MIN_WIDE_COLUMN_WIDTH;
    const isStacked = hasLabels && rowHeight >= MIN_STACKED_ROW_HEIGHTS[isWide ? 'wide' : 'narrow'];
    const inlineFontSize = isWide && rowHeight >= PREFERRED_ROW_HEIGHT ? 13 : 11;
    const nameFontSize = isStacked ? clamp(Math.round(rowHeight / 5), 12, 17) : inlineFontSize;
    const figureFontSize = isStacked ? clamp(Math.round(rowHeight * 0.3), 12, 40) : inlineFontSize;
    const figureWidth = Math.ceil(figureFontSize * FIGURE_WIDTH_EM);
    const nameWidth = Math.round(Math.min(nameFontSize * NAME_WIDTH_EM, columnWidth * 0.38));

    const rows = cells.map((cell) => {
        if (isStacked) {
            return layOutStackedRow(cell, figureFontSize);
        }
        return hasLabels ? layOutInlineRow(cell, nameWidth, figureWidth + 4) : layOutInlineRow(cell, 0, 0);
    });
    const lastBars = rows.map(({ bar }) => bar).filter((bar, index, bars) => bars[index + 1]?.x !== bar.x);
    return { rows, lastBars, footer, nameFontSize, figureFontSize, figureWidth };
}

/** Returns the x of `correlation`, from -1 to 1, on `bar`. */
export function getCorrelationX(bar: Plot, correlation: number): number {
    return bar.x + bar.width * (correlation + 1) / 2;
}
