import { TOUCH_TARGET } from '@/components/theme';

/** A low, wide timeline keeps its height for the plot, and has its nine buttons in a square beside it. */
const BESIDE_PLOT = { maxHeight: 220, minWidth: 520, side: 3 * TOUCH_TARGET };
/** The widths from which each optional part fits in a row. The delivery check can also clear the points. */
const MIN_ROW_WIDTHS = { clear: 6 * TOUCH_TARGET, fit: 7 * TOUCH_TARGET, pan: 9 * TOUCH_TARGET, span: 510, titles: 720 };

export interface ToolbarLayout {
    isBesidePlot: boolean;
    width: number;
    height: number;
    hasClear: boolean;
    hasFit: boolean;
    hasPan: boolean;
    hasSpan: boolean;
    hasTitles: boolean;
}

export function createToolbarLayout(moduleWidth: number, moduleHeight: number): ToolbarLayout {
    const { maxHeight, minWidth, side } = BESIDE_PLOT;
    const isBesidePlot = moduleWidth >= minWidth && moduleHeight >= side && moduleHeight <= maxHeight;
    return {
        isBesidePlot,
        width: isBesidePlot ? side : moduleWidth,
        height: isBesidePlot ? moduleHeight : TOUCH_TARGET,
        hasClear: moduleWidth >= MIN_ROW_WIDTHS.clear,
        hasFit: moduleWidth >= MIN_ROW_WIDTHS.fit,
        hasPan: moduleWidth >= MIN_ROW_WIDTHS.pan,
        hasSpan: !isBesidePlot && moduleWidth >= MIN_ROW_WIDTHS.span,
        hasTitles: !isBesidePlot && moduleWidth >= MIN_ROW_WIDTHS.titles,
    };
}
